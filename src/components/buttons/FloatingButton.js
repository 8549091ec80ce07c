import Icon from '@components/text/Icon';
import {GUTTER, RADII, SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';
import Touchable from './Touchable';

const SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * SPACING.xl;

export default function FloatingButton({label, onPress}) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    position: 'absolute',
    end: GUTTER,
    bottom: SPACING.xl,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
}));
