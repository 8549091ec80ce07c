// Wall-clock arithmetic on `YYYY-MM-DD` dates and `HH:mm` times. Day numbers
// and minutes are integers, so loops over entries create no moment objects.
import moment from 'moment';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86400000;
const EPOCH_WEEKDAY = 4;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date) {
  // ECMAScript parses a date-only ISO string as UTC.
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the minutes from midnight to `time`. */
export function toMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Returns the date of the `Date` object `instant` in the phone's time zone. */
export function toLocalDate(instant) {
  return moment(instant).format(DATE_FORMAT);
}

export function toLocalTime(instant) {
  return moment(instant).format('HH:mm');
}

/** Returns the `Date` object for `date` at `time` in the phone's time zone. */
export function toLocalInstant(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function isValidDate(value) {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    !Number.isNaN(toDayNumber(value)) &&
    fromDayNumber(toDayNumber(value)) === value
  );
}

export function isValidTime(value) {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

/** Wraps around midnight. */
export function addHours(time, hourCount) {
  return moment.utc(time, 'HH:mm').add(hourCount, 'hours').format('HH:mm');
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date, monthCount) {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function addYears(date, yearCount) {
  return addMonths(date, yearCount * 12);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Counts both ends. An inverted range has 0 days. */
export function countDaysInRange({startDate, endDate}) {
  return Math.max(0, countDaysBetween(startDate, endDate) + 1);
}

export function countFullMonthsBetween(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'months');
}

export function isInRange(date, {startDate, endDate}) {
  return date >= startDate && date <= endDate;
}

export function doRangesOverlap(first, second) {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** The result is inverted when the ranges do not overlap. */
export function intersectRanges(first, second) {
  return {
    startDate: getLaterDate(first.startDate, second.startDate),
    endDate: getEarlierDate(first.endDate, second.endDate),
  };
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function clampDate(date, {startDate, endDate}) {
  return getEarlierDate(getLaterDate(date, startDate), endDate);
}

export function getYear(date) {
  return date.slice(0, 4);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return countDaysIntoWeek(toDayNumber(date), 0);
}

/** Returns 0 to 6: the offset of `dayNumber` from the start of its week. */
export function countDaysIntoWeek(dayNumber, weekStartDay) {
  const remainder = (dayNumber + EPOCH_WEEKDAY - weekStartDay) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getWeekRange(date, weekStartDay) {
  const offset = countDaysIntoWeek(toDayNumber(date), weekStartDay);
  const startDate = addDays(date, -offset);
  return {startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1)};
}

export function getMonthRange(date) {
  return {
    startDate: `${date.slice(0, 7)}-01`,
    endDate: moment.utc(date).endOf('month').format(DATE_FORMAT),
  };
}

export function listDates(range) {
  return Array.from({length: countDaysInRange(range)}, (_, dayOffset) =>
    addDays(range.startDate, dayOffset),
  );
}

/** Lists the whole calendar months that `range` touches, ascending. */
export function listMonthRanges({startDate, endDate}) {
  const months = [];
  let month = getMonthRange(startDate);
  while (month.startDate <= endDate) {
    months.push(month);
    month = getMonthRange(addDays(month.endDate, 1));
  }
  return months;
}

/** Orders ASCII strings, such as dates, times and timestamps, ascending. */
export function compareAscending(first, second) {
  return Number(first > second) - Number(first < second);
}
