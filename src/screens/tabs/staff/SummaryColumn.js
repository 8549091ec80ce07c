import {StyleSheet, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';

/** One column of a staff card. `spokenValue` is what a screen reader says. */
export default function SummaryColumn({
  caption,
  spokenValue,
  indicator,
  onPress,
  children,
}) {
  const {t} = useLocalizer();
  return (
    <Touchable
      label={t('format.labelledValue', {label: caption, value: spokenValue})}
      onPress={onPress}>
      <AppText variant="label" color="textSecondary">
        {caption}
      </AppText>
      {children}
      <View style={styles.indicator}>{indicator}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {minHeight: 24, justifyContent: 'center', marginTop: SPACING.xs},
});
