import {Text} from 'react-native';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useTheme} from '@providers/ThemeProvider';
import {getFontStyle} from './fonts';

// Large variants are legible at any setting, and would break words at 200%.
const MAX_FONT_SCALES = {display: 1.3, statistic: 1.5, title: 1.6};

/**
 * `variant` is a key of TYPE_SCALE and `color` a key of the theme's colours.
 * `isUserText` lets the text decide its own direction; it keeps its alignment.
 */
export default function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isCentered = false,
  isUserText = false,
  style,
  children,
  ...textProps
}) {
  const {colors} = useTheme();
  const {language, direction} = useLocalizer();

  const textStyle = {
    ...getFontStyle({text: children, language, variant, weight}),
    color: colors[color],
    flexShrink: 1,
    // React Native mirrors `left` in a right-to-left layout.
    textAlign: isCentered ? 'center' : 'left',
    writingDirection: isUserText ? 'auto' : direction,
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[textStyle, style]}>
      {children}
    </Text>
  );
}
