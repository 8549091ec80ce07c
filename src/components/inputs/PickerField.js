import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, View} from 'react-native';
import WheelSheet from '@components/sheets/WheelSheet';
import {getFontStyle} from '@components/text/fonts';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles, useTheme} from '@providers/ThemeProvider';
import Field from './Field';
import {useInputStyles} from './inputStyles';
import SelectBox from './SelectBox';

function OptionPicker({label, options, value, onChange}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {language} = useLocalizer();
  const {fontFamily, fontSize} = getFontStyle({
    language,
    variant: 'body',
    weight: 'input',
  });
  return (
    <Picker
      testID="option-picker"
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{fontFamily}}
      style={[styles.picker, {fontFamily, fontSize}]}>
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.title}
          value={option.value}
          color={colors.textPrimary}
          style={{fontFamily, fontSize}}
        />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a wheel, which opens in a sheet. */
function WheelPicker({label, options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);

  const renderWheel = (wheelValue, setWheelValue) => (
    <OptionPicker
      label={label}
      options={options}
      value={wheelValue}
      onChange={setWheelValue}
    />
  );

  return (
    <>
      <SelectBox
        label={label}
        text={options.find(option => option.value === value).title}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WheelSheet
          title={label}
          initialValue={value}
          renderWheel={renderWheel}
          onDone={onChange}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** On Android the picker is a field that opens its own dialog. */
function DialogPicker(pickerProps) {
  const styles = useStyles();
  return (
    <View style={[useInputStyles().box, styles.dialogBox]}>
      <OptionPicker {...pickerProps} />
    </View>
  );
}

/** `options` are `{value, title}`. */
export default function PickerField({error, ...pickerProps}) {
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  return (
    <Field label={pickerProps.label} error={error}>
      <PlatformPicker {...pickerProps} />
    </Field>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  dialogBox: {paddingHorizontal: 10, paddingVertical: 0},
  picker: {
    minHeight: 46,
    borderWidth: 0,
    color: colors.textPrimary,
    backgroundColor: colors.transparent,
  },
}));
