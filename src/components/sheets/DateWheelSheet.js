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

/** Plain `en` would put the month first, and give iOS an AM/PM wheel. */
function getWheelLocale(mode, {language, localeTag, uses24HourClock}) {
  if (language !== 'en') {
    return language;
  }
  const isBritishStyle =
    mode === 'date' ? localeTag !== 'en-US' : uses24HourClock;
  return isBritishStyle ? 'en-GB' : 'en-US';
}

/** `mode` is `date` or `time`. Values are stored strings, not Date objects. */
export default function DateWheelSheet({mode, ...sheetProps}) {
  const {DatePicker} = useServices();
  const localizer = useLocalizer();
  const {scheme} = useTheme();
  const {toInstant, fromInstant, getLimits} = MODES[mode];

  const renderWheel = (value, setValue) => (
    <View style={styles.wheel}>
      <DatePicker
        testID="date-picker"
        mode={mode}
        date={toInstant(value)}
        onDateChange={instant => setValue(fromInstant(instant))}
        locale={getWheelLocale(mode, localizer)}
        is24hourSource="device"
        theme={scheme}
        {...getLimits()}
      />
    </View>
  );

  return <WheelSheet {...sheetProps} renderWheel={renderWheel} />;
}

const styles = StyleSheet.create({wheel: {alignItems: 'center'}});
