import {addHours, getWeekday} from './calendar';
import {compareRecords} from './partitions';
import {
  doWorkEntriesOverlap,
  groupEntriesByDate,
  isOvernight,
} from './workHours';

export const SHIFT_SAMPLE_DATE_COUNT = 14;
export const WEEKDAY_SAMPLE_DATE_COUNT = 24;
const EXTRA_SHIFT_HOURS = 2;

/** Offered for a person with no history. */
export const DEFAULT_SHIFT = {start: '08:00', end: '17:00', breakMinutes: 60};

function listLastWorkedDays(entries, dateCount) {
  const sortedEntries = [...entries].sort(compareRecords);
  return [...groupEntriesByDate(sortedEntries).values()].slice(-dateCount);
}

function countOccurrences(keys) {
  const counts = new Map();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return counts;
}

function getShift({start, end, breakMinutes}) {
  return {start, end, breakMinutes};
}

/**
 * Returns the most frequent set of shifts among the last 14 worked dates, in
 * start order. The most recent set wins a tie.
 */
export function findMostFrequentShifts(entries) {
  const shiftSets = listLastWorkedDays(entries, SHIFT_SAMPLE_DATE_COUNT).map(
    dayEntries => dayEntries.map(getShift),
  );
  const keys = shiftSets.map(shifts => JSON.stringify(shifts));
  const counts = countOccurrences(keys);
  const highestCount = Math.max(...counts.values());
  const index = keys.findLastIndex(key => counts.get(key) === highestCount);
  return shiftSets[index] ?? [];
}

/**
 * Returns the weekdays (0 is Sunday) that occur at least half as often as the
 * most frequent one among the last 24 worked dates.
 */
export function findFrequentWeekdays(entries) {
  const counts = countOccurrences(
    listLastWorkedDays(entries, WEEKDAY_SAMPLE_DATE_COUNT).map(([entry]) =>
      getWeekday(entry.date),
    ),
  );
  const highestCount = Math.max(...counts.values());
  return [...counts.keys()]
    .filter(weekday => counts.get(weekday) * 2 >= highestCount)
    .sort();
}

/** Returns a shift that adjoins `dayEntries` and starts on their date. */
function createAdjacentShift(dayEntries) {
  const {start} = dayEntries[0];
  const {end} = dayEntries.at(-1);
  // The time after an overnight entry belongs to the next date.
  return isOvernight(dayEntries.at(-1))
    ? {start: addHours(start, -EXTRA_SHIFT_HOURS), end: start, breakMinutes: 0}
    : {start: end, end: addHours(end, EXTRA_SHIFT_HOURS), breakMinutes: 0};
}

/**
 * Returns the times to prefill for a new entry beside `dayEntries`, which are in
 * start order: the first of `usualShifts` that is still free, or else two
 * adjacent hours.
 */
export function suggestNextShift(usualShifts, dayEntries) {
  if (dayEntries.length === 0) {
    return usualShifts[0] ?? DEFAULT_SHIFT;
  }
  const {date} = dayEntries[0];
  const freeShift = usualShifts.find(shift =>
    dayEntries.every(entry => !doWorkEntriesOverlap(entry, {...shift, date})),
  );
  return freeShift ?? createAdjacentShift(dayEntries);
}
