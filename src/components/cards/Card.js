import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import {RADII, SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';

/**
 * `variant` is filled, outlined or grouped. With `onPress` and `label`, the whole
 * card is one button.
 */
export default function Card({variant = 'filled', style, ...containerProps}) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      {...containerProps}
      style={[styles.card, styles[variant], style]}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card},
  filled: {backgroundColor: colors.surface},
  outlined: {padding: 14, borderWidth: 1, borderColor: colors.divider},
  grouped: {backgroundColor: colors.groupedSurface},
}));
