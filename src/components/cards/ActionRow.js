import {ActivityIndicator, StyleSheet} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import SplitRow from '@components/layout/SplitRow';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useTheme} from '@providers/ThemeProvider';
import IconCircle from './IconCircle';

export default function ActionRow({icon, tone, title, value, isBusy, onPress}) {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  return (
    <Touchable
      label={value ? t('format.labelledValue', {label: title, value}) : title}
      isDisabled={isBusy}
      onPress={onPress}
      style={styles.row}>
      <IconCircle icon={icon} tone={tone} size={32} />
      <Stack isFlexible>
        <SplitRow
          trailing={
            value && (
              <AppText variant="caption" color="textSecondary">
                {value}
              </AppText>
            )
          }>
          <AppText
            weight="medium"
            color={tone === 'danger' ? 'dangerText' : 'textPrimary'}>
            {title}
          </AppText>
        </SplitRow>
      </Stack>
      {isBusy ? (
        <ActivityIndicator color={colors.primaryText} />
      ) : (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 11,
  },
});
