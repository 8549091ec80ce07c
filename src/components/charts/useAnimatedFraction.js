import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

/** Returns an Animated.Value that moves from 0 to `fraction`, within 0 to 1. */
export function useAnimatedFraction(fraction) {
  const {animationDuration} = useTheme();
  const [animatedFraction] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(animatedFraction, {
      toValue: Math.min(1, Math.max(0, fraction)),
      duration: animationDuration,
      // Widths, heights and SVG props cannot use the native driver.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedFraction, fraction, animationDuration]);

  return animatedFraction;
}
