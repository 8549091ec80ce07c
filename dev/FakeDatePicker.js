// Stands in for the inline component of react-native-date-picker. A tap on a
// row turns its wheel, and the field below the wheels takes an ISO value.
import {useState} from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  useColorScheme,
  View,
} from 'react-native';
import moment from 'moment';

const ROW_HEIGHT = 34;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const OPACITY_BY_DISTANCE = [1, 0.5, 0.22];
const COLORS = {
  light: {text: '#1C1C1E', selection: '#7676801F'},
  dark: {text: '#FFFFFF', selection: '#7676803D'},
};
const MODES = {
  date: {
    isoFormat: 'YYYY-MM-DD',
    wheels: [
      {unit: 'date', flex: 2, options: {day: 'numeric'}},
      {unit: 'month', flex: 4, options: {month: 'long'}},
      {unit: 'year', flex: 3, options: {year: 'numeric'}},
    ],
  },
  time: {
    isoFormat: 'HH:mm',
    wheels: [
      {unit: 'hour', flex: 1, pattern: 'HH'},
      {unit: 'minute', flex: 1, pattern: 'mm'},
    ],
  },
};

/** Returns `date` with the field `unit` moved by `offset`, wrapping around. */
function turnWheel(date, unit, offset) {
  const value = moment(date);
  if (unit === 'year') {
    return value.add(offset, 'years').toDate();
  }
  const first = unit === 'date' ? 1 : 0;
  const size = {date: value.daysInMonth(), month: 12, hour: 24, minute: 60}[
    unit
  ];
  const index = (value.get(unit) - first + offset + size) % size;
  return value.set(unit, first + index).toDate();
}

function Wheel({wheel, date, locale, color, onSelect}) {
  const formatRow = rowDate =>
    wheel.pattern
      ? moment(rowDate).format(wheel.pattern)
      : rowDate.toLocaleDateString(locale, {
          ...wheel.options,
          calendar: 'gregory',
        });

  return (
    <View style={{flex: wheel.flex}}>
      {ROW_OFFSETS.map(offset => {
        const rowDate = turnWheel(date, wheel.unit, offset);
        const opacity = OPACITY_BY_DISTANCE[Math.abs(offset)];
        return (
          <Pressable
            key={offset}
            style={styles.row}
            onPress={() => onSelect(rowDate)}>
            <Text style={[styles.rowText, {color, opacity}]}>
              {formatRow(rowDate)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export default function FakeDatePicker({
  date,
  mode = 'date',
  onDateChange,
  minimumDate,
  maximumDate,
  locale = 'en',
  theme,
  testID,
}) {
  const systemTheme = useColorScheme();
  const [typedText, setTypedText] = useState(null);
  const colors = COLORS[theme] ?? COLORS[systemTheme] ?? COLORS.light;
  const {isoFormat, wheels} = MODES[mode];

  function selectDate(selectedDate) {
    const time = Math.max(selectedDate, minimumDate ?? -Infinity);
    onDateChange(new Date(Math.min(time, maximumDate ?? Infinity)));
  }

  function handleChangeText(text) {
    setTypedText(text);
    const current = moment(date);
    const dateText = mode === 'date' ? text : current.format('YYYY-MM-DD');
    const timeText = mode === 'time' ? text : current.format('HH:mm');
    const parsed = moment(`${dateText} ${timeText}`, 'YYYY-MM-DD HH:mm', true);
    if (parsed.isValid()) {
      selectDate(parsed.toDate());
    }
  }

  return (
    <View testID={testID} onDateChange={onDateChange} style={styles.picker}>
      <View
        aria-hidden
        dir={mode === 'time' ? 'ltr' : undefined}
        style={[styles.wheels, mode === 'time' && styles.timeWheels]}>
        <View style={[styles.selection, {backgroundColor: colors.selection}]} />
        {wheels.map(wheel => (
          <Wheel
            key={wheel.unit}
            wheel={wheel}
            date={date}
            locale={locale}
            color={colors.text}
            onSelect={selectDate}
          />
        ))}
      </View>
      <TextInput
        testID="date-picker-input"
        aria-label={isoFormat}
        value={typedText ?? moment(date).format(isoFormat)}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        selectTextOnFocus
        style={[styles.input, {color: colors.text}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {width: 310, maxWidth: '100%', height: 216, justifyContent: 'center'},
  wheels: {flexDirection: 'row'},
  timeWheels: {paddingHorizontal: 85},
  selection: {
    position: 'absolute',
    top: 2 * ROW_HEIGHT,
    start: 0,
    end: 0,
    height: ROW_HEIGHT,
    borderRadius: 8,
  },
  row: {height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center'},
  rowText: {fontSize: 21},
  input: {height: 32, fontSize: 13, opacity: 0.6, textAlign: 'center'},
});
