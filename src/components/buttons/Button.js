import {ActivityIndicator} from 'react-native';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII, SPACING} from '@constants/theme';
import {createThemedStyles, useTheme} from '@providers/ThemeProvider';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {color: 'onPrimary', textVariant: 'heading'},
  outline: {color: 'primaryText', textVariant: 'heading'},
  danger: {color: 'onDangerFill', textVariant: 'heading'},
  // Sits on a grey card.
  inset: {color: 'primaryText', textVariant: 'caption'},
  text: {color: 'primaryText', textVariant: 'caption'},
};

export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  color = VARIANTS[variant].color,
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const contentColor = isDisabled ? 'textSecondary' : color;

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled &&
          (variant === 'text' ? styles.disabledText : styles.disabled),
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant={VARIANTS[variant].textVariant}
        weight="semiBold"
        color={contentColor}
        isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: {minHeight: 48, backgroundColor: colors.primary},
  outline: {minHeight: 48, borderWidth: 1, borderColor: colors.primaryText},
  danger: {minHeight: 48, backgroundColor: colors.dangerFill},
  inset: {backgroundColor: colors.background},
  text: {paddingHorizontal: 0},
  disabledText: {opacity: 0.55},
  disabled: {backgroundColor: colors.neutralBackground, borderWidth: 0},
}));
