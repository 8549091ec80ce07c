import {addDays, getYear, toLocalDate, toLocalTime} from '@domain/calendar';

const DATE_STYLES = {
  date: {day: 'numeric', month: 'short', year: 'numeric'},
  weekdayDate: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  weekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'short'},
  weekdayDay: {weekday: 'short', day: 'numeric'},
  dayMonth: {day: 'numeric', month: 'short'},
  day: {day: 'numeric'},
  monthYear: {month: 'long', year: 'numeric'},
  shortMonthYear: {month: 'short', year: 'numeric'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  narrowWeekday: {weekday: 'narrow'},
};

const TIME_STYLES = {
  time12: {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'},
  // Japanese counts from 0: half past noon is 午後0:30.
  time12FromZero: {hour: 'numeric', minute: '2-digit', hourCycle: 'h11'},
};

const FIRST_SUNDAY = '1970-01-04';

export function createDateFormatters({t, localeTag, uses24HourClock}) {
  // Constructing an Intl formatter is slow, so each style is built once.
  const intlFormatters = new Map();
  const isJapanese = localeTag.startsWith('ja');

  function formatWallClock(date, time, style) {
    if (!intlFormatters.has(style)) {
      const options = DATE_STYLES[style] ?? TIME_STYLES[style];
      intlFormatters.set(
        style,
        new Intl.DateTimeFormat(localeTag, {
          ...options,
          calendar: 'gregory',
          // Stored values have no time zone. UTC on both sides leaves them as is.
          timeZone: 'UTC',
        }),
      );
    }
    return intlFormatters.get(style).format(new Date(`${date}T${time}:00Z`));
  }

  /** `style` is a key of DATE_STYLES. */
  function formatDate(date, style = 'date') {
    return formatWallClock(date, '12:00', style);
  }

  function formatTime(time) {
    const style = isJapanese ? 'time12FromZero' : 'time12';
    // A stored time is already in 24-hour form. Hermes can print 00:30 as 24:30.
    return uses24HourClock ? time : formatWallClock(FIRST_SUNDAY, time, style);
  }

  /** Returns the styles of both ends, which share their month or year. */
  function getRangeStyles({startDate, endDate}, style) {
    if (getYear(startDate) !== getYear(endDate)) {
      return [style, style];
    }
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    const shortStyle = isSameMonth ? 'day' : 'dayMonth';
    if (isJapanese) {
      return [style, shortStyle];
    }
    const isDayFirst = /^\d/.test(formatDate(startDate, 'dayMonth'));
    return [isDayFirst ? shortStyle : 'dayMonth', style];
  }

  /** `style` is `date` or `dayMonth`. */
  function formatDateRange(range, style = 'date') {
    if (range.startDate === range.endDate) {
      return formatDate(range.startDate, style);
    }
    const [startStyle, endStyle] = getRangeStyles(range, style);
    return t(startStyle === 'day' ? 'format.range' : 'format.spacedRange', {
      start: formatDate(range.startDate, startStyle),
      end: formatDate(range.endDate, endStyle),
    });
  }

  return {
    formatDate,
    formatDateRange,
    formatTime,
    formatTimeRange: ({start, end}) =>
      t('format.range', {start: formatTime(start), end: formatTime(end)}),
    /** Shows the ISO instant `timestamp` in the phone's time zone. */
    formatTimestamp: timestamp =>
      t('format.dateTime', {
        date: formatDate(toLocalDate(timestamp)),
        time: formatTime(toLocalTime(timestamp)),
      }),
    /** `weekday` 0 is Sunday. */
    formatWeekday: weekday =>
      formatDate(addDays(FIRST_SUNDAY, weekday), 'weekday'),
  };
}
