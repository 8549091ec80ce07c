import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';

export default function HouseIllustration({size = 184, showsAddSign = false}) {
  const {colors, direction} = useTheme();
  const rows = [
    {y: 94, length: 46, color: colors.illustrationGreen},
    {y: 116, length: 36, color: colors.illustrationYellow},
    {y: 138, length: 42, color: colors.illustrationBlue},
  ];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 184 184">
        <G
          transform={direction === 'rtl' ? 'matrix(-1 0 0 1 184 0)' : undefined}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Circle cx={92} cy={92} r={88} fill={colors.infoBackground} />
          <Path
            d="M30 86 92 32l62 54v62a10 10 0 0 1-10 10H40a10 10 0 0 1-10-10z"
            fill={colors.background}
            stroke={colors.primaryText}
            strokeWidth={5}
          />
          <Path
            d="M18 94 92 31l74 63"
            fill="none"
            stroke={colors.primaryText}
            strokeWidth={8}
          />
          {rows.map(({y, length, color}) => (
            <G key={y}>
              <Circle cx={60} cy={y} r={7} fill={color} />
              <Path
                d={`M79 ${y}h${length}`}
                stroke={colors.divider}
                strokeWidth={8}
              />
            </G>
          ))}
          {showsAddSign && (
            <G>
              <Circle
                cx={158}
                cy={148}
                r={22}
                fill={colors.primary}
                stroke={colors.background}
                strokeWidth={4}
              />
              <Path
                d="M148 148h20M158 138v20"
                stroke={colors.onPrimary}
                strokeWidth={4}
              />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}
