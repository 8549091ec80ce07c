import {StyleSheet, View} from 'react-native';
import {MAX_DATE, MIN_DATE} from '@constants/limits';
import {toLocalDate, toLocalInstant, toLocalTime} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import WheelSheet from './WheelSheet';

// The picker works on instants. Noon is clear of clock changes on any date, and
// no time zone changed its clocks on this date.
const NOON = '12:00';
const TIME_ANCHOR_DATE = '2021-01-12';

const MODES = {
  date: {
    toInstant: date => toLocalInstant(date, NOON),
    fromInstant: toLocalDate,
    getLimits: () => ({
      minimumDate: toLocalInstant(MIN_DATE, NOON),
      maximumDate: toLocalInstant(MAX_DATE, NOON),
    }),
  },
  time: {
    toInstant: time => toLocalInstant(TIME_ANCHOR_DATE, time),
    fromInstant: toLocalTime,
    getLimits: () => ({}),
  },
};

/** `mode` is `date` or `time`. Values are stored strings, not Date objects. */
export default function DateWheelSheet({mode, ...sheetProps}) {
  const {DatePicker} = useServices();
  const {language} = useLocalizer();
  const {scheme} = useTheme();
  const {toInstant, fromInstant, getLimits} = MODES[mode];

  const renderWheel = (value, setValue) => (
    <View style={styles.wheel}>
      <DatePicker
        testID="date-picker"
        mode={mode}
        date={toInstant(value)}
        onDateChange={instant => setValue(fromInstant(instant))}
        locale={language}
        is24hourSource="device"
        theme={scheme}
        {...getLimits()}
      />
    </View>
  );

  return <WheelSheet {...sheetProps} renderWheel={renderWheel} />;
}

const styles = StyleSheet.create({wheel: {alignItems: 'center'}});
