import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';
import {useAnimatedFraction} from './useAnimatedFraction';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {cx: 50, cy: 50, r: RADIUS, strokeWidth: 10, fill: 'none'};

/** `label` is the text equivalent; `children` are drawn inside the ring. */
export default function ProgressRing({fraction, label, isDanger, children}) {
  const {colors, direction, fontScale} = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const [drawnFraction, setDrawnFraction] = useState(0);
  const size = 116 * Math.min(Math.max(1, fontScale), 1.7);

  useEffect(() => {
    const id = animatedFraction.addListener(({value}) =>
      setDrawnFraction(value),
    );
    return () => animatedFraction.removeListener(id);
  }, [animatedFraction]);

  return (
    <View accessible role="img" aria-label={label}>
      <View style={direction === 'rtl' && styles.mirrored}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.divider} />
          {drawnFraction > 0 && (
            <Circle
              {...RING}
              stroke={isDanger ? colors.dangerText : colors.primaryText}
              strokeLinecap="round"
              strokeDasharray={[drawnFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
  center: {alignItems: 'center', justifyContent: 'center', padding: 14},
});
