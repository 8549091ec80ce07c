import {StyleSheet, Switch, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import IconCircle from '@components/cards/IconCircle';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {useTheme} from '@providers/ThemeProvider';

/** The whole row is the control, so the switch itself only shows the state. */
export default function SwitchRow({icon, title, caption, value, onChange}) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <IconCircle icon={icon} />
      <Stack isFlexible>
        <AppText weight="medium">{title}</AppText>
        {caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Stack>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{false: colors.inputBorder, true: colors.primary}}
          thumbColor={colors.onPrimary}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  indicator: {pointerEvents: 'none'},
});
