import AppText from '@components/text/AppText';
import {RADII, SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';
import Touchable from './Touchable';

export default function Chip({
  title,
  label = title,
  isSelected,
  onPress,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}>
      <AppText
        variant="caption"
        weight="medium"
        color={isSelected ? 'infoText' : 'textPrimary'}
        isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.infoBackground,
  },
}));
