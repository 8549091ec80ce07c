import {MINUTES_PER_DAY, toDayNumber, toMinuteOfDay} from './calendar';

export function isOvernight({start, end}) {
  return end < start;
}

/** Returns the minutes from `start` to `end`, the break included. */
export function calculateSpanMinutes({start, end}) {
  const minutes = toMinuteOfDay(end) - toMinuteOfDay(start);
  return minutes < 0 ? minutes + MINUTES_PER_DAY : minutes;
}

export function calculateWorkMinutes(entry) {
  return calculateSpanMinutes(entry) - entry.breakMinutes;
}

export function sumWorkMinutes(entries) {
  return entries.reduce((sum, entry) => sum + calculateWorkMinutes(entry), 0);
}

/** Returns the start and end of `entry` in minutes since 1970-01-01 00:00. */
export function getEntryInterval(entry) {
  const startMinute =
    toDayNumber(entry.date) * MINUTES_PER_DAY + toMinuteOfDay(entry.start);
  return {startMinute, endMinute: startMinute + calculateSpanMinutes(entry)};
}

/** An entry that starts in the minute in which another ends does not overlap it. */
export function doWorkEntriesOverlap(firstEntry, secondEntry) {
  const first = getEntryInterval(firstEntry);
  const second = getEntryInterval(secondEntry);
  return (
    first.startMinute < second.endMinute && second.startMinute < first.endMinute
  );
}

/** Returns a Map from each date to its entries, in the order of `entries`. */
export function groupEntriesByDate(entries) {
  const entriesByDate = new Map();
  for (const entry of entries) {
    if (!entriesByDate.has(entry.date)) {
      entriesByDate.set(entry.date, []);
    }
    entriesByDate.get(entry.date).push(entry);
  }
  return entriesByDate;
}

/** Returns what one date's `entries` leave of 24 hours, breaks included. */
export function calculateTimeOffMinutes(entries) {
  return Math.max(0, MINUTES_PER_DAY - sumWorkMinutes(entries));
}
