import {StyleSheet} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Badge from '@components/feedback/Badge';
import {useLocalizer} from '@providers/LocalizationProvider';

/** A rest badge that opens its explanation. `subject` is its day or week. */
export default function BadgeButton({badge, subject, onPress}) {
  const {t, formatList} = useLocalizer();
  return (
    <Touchable
      label={formatList([badge.text, subject])}
      accessibilityHint={t('rest.explainHint')}
      onPress={onPress}
      style={styles.button}>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {maxWidth: '100%', justifyContent: 'center'},
});
