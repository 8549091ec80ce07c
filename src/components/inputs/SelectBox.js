import {StyleSheet} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useInputStyles} from './inputStyles';

/** An outlined box that shows a value and opens its picker. */
export default function SelectBox({
  label,
  text,
  suffix,
  icon,
  isPlaceholder,
  isInvalid,
  onPress,
}) {
  const inputStyles = useInputStyles();
  const {t} = useLocalizer();
  return (
    <Touchable
      label={t('format.labelledValue', {label, value: text})}
      accessibilityHint={suffix}
      onPress={onPress}
      style={[inputStyles.box, isInvalid && inputStyles.invalid, styles.box]}>
      <Row gap="xs" style={styles.value}>
        <AppText
          weight="input"
          color={isPlaceholder ? 'textPlaceholder' : 'textPrimary'}>
          {text}
        </AppText>
        {suffix && (
          <AppText variant="caption" color="textSecondary">
            {suffix}
          </AppText>
        )}
      </Row>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  value: {flex: 1, flexWrap: 'wrap', rowGap: 0},
});
