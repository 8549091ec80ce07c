import {StyleSheet, TextInput} from 'react-native';
import {getFontStyle} from '@components/text/fonts';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useTheme} from '@providers/ThemeProvider';
import {useInputStyles} from './inputStyles';

/** The bare outlined text input. TextField adds the label and the error. */
export default function TextBox({
  label,
  value,
  onChange,
  isFocused,
  onFocusChange,
  isInvalid,
  style,
  ...inputProps
}) {
  const inputStyles = useInputStyles();
  const {language} = useLocalizer();
  const {colors, direction} = useTheme();

  // A line height would push a single line off centre on iOS.
  const {fontFamily, fontSize} = getFontStyle({
    text: value,
    language,
    variant: 'body',
    weight: 'input',
  });
  // TextInput, unlike Text, does not mirror `left`.
  const textAlign = direction === 'rtl' ? 'right' : 'left';

  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      placeholderTextColor={colors.textPlaceholder}
      style={[
        inputStyles.box,
        {fontFamily, fontSize, textAlign, color: colors.textPrimary},
        inputProps.multiline && styles.multiline,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 84,
    maxHeight: 220,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
});
