import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import {ANIMATION_DURATION_MS, COLOR_SCHEMES} from '@constants/theme';
import {useServices} from './ServicesProvider';

const ThemeContext = createContext(null);

function useReduceMotion() {
  const [reducesMotion, setReducesMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducesMotion,
    );
    return () => subscription.remove();
  }, []);
  return reducesMotion;
}

export function ThemeProvider({children}) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const direction = useServices().layoutDirection.getDirection();
  const {fontScale} = useWindowDimensions();
  const reducesMotion = useReduceMotion();

  const theme = useMemo(
    () => ({
      scheme,
      colors: COLOR_SCHEMES[scheme],
      direction,
      fontScale,
      // react-native-animatable replaces a duration of 0 with its default.
      animationDuration: reducesMotion ? 1 : ANIMATION_DURATION_MS,
    }),
    [scheme, direction, fontScale, reducesMotion],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of `defineStyles(theme)`, built once per theme. */
export function createThemedStyles(defineStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
