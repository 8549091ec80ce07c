// fast-check generators. They use no domain code, so that a fault in it cannot
// also change the input of a property test.
import fc from 'fast-check';
import {createShiftEntry} from './factories';

export function toIsoDate(year, monthIndex, day) {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

/** Returns the date and time that lie `minute` minutes after 2026-12-20 00:00. */
function toWallClock(minute) {
  const timestamp = new Date(Date.UTC(2026, 11, 20, 0, minute)).toISOString();
  return {date: timestamp.slice(0, 10), time: timestamp.slice(11, 16)};
}

/** Dates from 2023 to 2029, which include two leap days. */
export const dateArbitrary = fc
  .integer({min: 1, max: 7 * 365})
  .map(day => toIsoDate(2023, 0, day));

/**
 * One person's entries from late December 2026, ascending and with no overlap,
 * as `{entry, startMinute, endMinute}`.
 */
export const timelineArbitrary = fc
  .array(
    fc.record({
      gapMinutes: fc.integer({min: 0, max: 2000}),
      spanMinutes: fc.integer({min: 1, max: 1439}),
    }),
    {maxLength: 40, size: 'max'},
  )
  .map(steps => {
    let endMinute = 0;
    return steps.map(({gapMinutes, spanMinutes}) => {
      const startMinute = endMinute + gapMinutes;
      endMinute = startMinute + spanMinutes;
      const {date, time} = toWallClock(startMinute);
      const times = `${time}-${toWallClock(endMinute).time}`;
      return {entry: createShiftEntry(date, times), startMinute, endMinute};
    });
  });
