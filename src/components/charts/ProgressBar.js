import {Animated, View} from 'react-native';
import {RADII} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';
import {useAnimatedFraction} from './useAnimatedFraction';

/** Without a `label`, the bar repeats nearby text and screen readers skip it. */
export default function ProgressBar({fraction, label, isDanger = false}) {
  const styles = useStyles();
  const width = useAnimatedFraction(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}>
      <Animated.View
        style={[styles.fill, isDanger && styles.danger, {width}]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: {borderRadius: RADII.pill, backgroundColor: colors.primaryText},
  danger: {backgroundColor: colors.dangerText},
}));
