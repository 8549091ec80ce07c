import {RADII, SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';

export const useInputStyles = createThemedStyles(({colors}) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputBackground,
  },
  focused: {borderColor: colors.primaryText},
  invalid: {borderColor: colors.dangerText},
}));
