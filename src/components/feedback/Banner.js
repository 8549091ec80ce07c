import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Button from '@components/buttons/Button';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII, SPACING} from '@constants/theme';
import {useTheme} from '@providers/ThemeProvider';

const TONE_ICONS = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/**
 * `action` is `{label, onPress}`. `isAnnounced` reads the text out, for a banner
 * that answers what the user just did.
 */
export default function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  isAnnounced = tone === 'danger',
}) {
  const {colors} = useTheme();
  const color = `${tone}Text`;

  useEffect(() => {
    if (isAnnounced) {
      AccessibilityInfo.announceForAccessibility(
        [title, message].filter(Boolean).join('\n'),
      );
    }
  }, [isAnnounced, title, message]);

  return (
    <View
      style={[styles.banner, {backgroundColor: colors[`${tone}Background`]}]}>
      <Icon name={icon} color={color} />
      <Stack isFlexible>
        {title && (
          <AppText weight="semiBold" color={color}>
            {title}
          </AppText>
        )}
        <AppText color={color}>{message}</AppText>
        {action && (
          <Button
            variant="text"
            color={color}
            title={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
  },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -SPACING.md,
    marginTop: -SPACING.xs,
  },
});
