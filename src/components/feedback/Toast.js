import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import * as Animatable from 'react-native-animatable';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import IconCircle from '@components/cards/IconCircle';
import SplitRow from '@components/layout/SplitRow';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {HEADER_HEIGHT, RADII, SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles, useTheme} from '@providers/ThemeProvider';

const BRIEF_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 8000;

const TONE_ICONS = {
  success: 'check',
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export default function Toast({
  title,
  message,
  tone = 'success',
  action,
  onHide,
}) {
  const styles = useStyles();
  const {t} = useLocalizer();
  const {animationDuration} = useTheme();
  // Below the header, so that Back stays within reach.
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;

  useEffect(() => {
    const announcement = [title, message].filter(Boolean).join('\n');
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeoutMs = action || message ? LONG_TIMEOUT_MS : BRIEF_TIMEOUT_MS;
    const timer = setTimeout(onHide, timeoutMs);
    return () => clearTimeout(timer);
  }, [title, message, action, onHide]);

  const handleAction = () => {
    onHide();
    action.onPress();
  };

  return (
    <Animatable.View
      animation="fadeInDown"
      duration={animationDuration}
      useNativeDriver
      role="alert"
      style={[styles.toast, {top}]}>
      <IconCircle icon={TONE_ICONS[tone]} tone={tone} size={32} />
      <Stack isFlexible>
        <SplitRow
          trailing={
            action && (
              <Button
                variant="text"
                title={action.label}
                onPress={handleAction}
              />
            )
          }>
          <AppText variant="caption" weight="semiBold">
            {title}
          </AppText>
          {message && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </SplitRow>
      </Stack>
      <IconButton
        icon="close"
        size={18}
        color="textSecondary"
        label={t('actions.dismiss')}
        onPress={onHide}
      />
    </Animatable.View>
  );
}

const useStyles = createThemedStyles(({colors, scheme}) => ({
  toast: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    // The shadow does not show on a dark page.
    borderColor: scheme === 'dark' ? colors.inputBorder : colors.divider,
    backgroundColor: colors.groupedSurface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
