import {createShiftEntry} from '../../tests/support/factories';
import {addDays, getWeekday, listDates} from './calendar';
import {
  DEFAULT_SHIFT,
  findFrequentWeekdays,
  findMostFrequentShifts,
  suggestNextShift,
} from './shiftPattern';

const MORNING = {start: '06:30', end: '10:00', breakMinutes: 0};
const EVENING = {start: '15:00', end: '20:00', breakMinutes: 0};

/** Returns the entries of consecutive dates. Each of `days` is a list of shifts. */
function createHistory(days) {
  return days.flatMap((shifts, index) =>
    shifts.map(shift =>
      createShiftEntry(addDays('2027-01-04', index), undefined, shift),
    ),
  );
}

describe('findMostFrequentShifts', () => {
  test('returns no shifts with no history', () => {
    expect(findMostFrequentShifts([])).toEqual([]);
  });

  test('returns the most frequent whole day, in start order', () => {
    const entries = createHistory([
      [EVENING, MORNING],
      [MORNING, EVENING],
      [MORNING],
    ]);

    expect(findMostFrequentShifts(entries)).toEqual([MORNING, EVENING]);
  });

  test('gives a tie to the most recent day, for reversed input', () => {
    const entries = createHistory([[EVENING], [MORNING], [MORNING], [EVENING]]);

    expect(findMostFrequentShifts(entries.reverse())).toEqual([EVENING]);
  });

  test('tells days apart by their break', () => {
    const withBreak = {...EVENING, breakMinutes: 30};
    const entries = createHistory([[withBreak], [withBreak], [EVENING]]);

    expect(findMostFrequentShifts(entries)).toEqual([withBreak]);
  });

  test('counts only the last 14 worked dates', () => {
    const entries = createHistory([
      ...Array(20).fill([MORNING]),
      ...Array(7).fill([EVENING]),
    ]);

    expect(findMostFrequentShifts(entries)).toEqual([EVENING]);
  });
});

describe('findFrequentWeekdays', () => {
  test('returns no weekdays with no history', () => {
    expect(findFrequentWeekdays([])).toEqual([]);
  });

  test('leaves out a weekday that was worked once in four weeks', () => {
    const entries = listDates({startDate: '2027-01-04', endDate: '2027-01-31'})
      .filter(
        date => [1, 3, 5].includes(getWeekday(date)) || date === '2027-01-17',
      )
      .map(date => createShiftEntry(date));

    expect(findFrequentWeekdays(entries)).toEqual([1, 3, 5]);
  });
});

describe('suggestNextShift', () => {
  test('offers the default shift with no history', () => {
    expect(suggestNextShift([], [])).toEqual(DEFAULT_SHIFT);
  });

  test('offers the first usual shift on an empty day', () => {
    expect(suggestNextShift([MORNING, EVENING], [])).toEqual(MORNING);
  });

  test.each([
    [MORNING, EVENING],
    [EVENING, MORNING],
  ])(
    'offers the usual shift that is free beside %j',
    (loggedShift, expected) => {
      expect(
        suggestNextShift([MORNING, EVENING], createHistory([[loggedShift]])),
      ).toEqual(expected);
    },
  );

  test('offers the two hours after the last entry when no usual shift is free', () => {
    const dayEntries = createHistory([[MORNING, EVENING]]);

    expect(suggestNextShift([MORNING, EVENING], dayEntries)).toEqual({
      start: '20:00',
      end: '22:00',
      breakMinutes: 0,
    });
  });

  test.each(['18:00-01:30', '18:00-00:00'])(
    'offers the two hours before %s, which ends on the next date',
    times => {
      const dayEntries = [createShiftEntry('2027-01-04', times)];

      expect(suggestNextShift([], dayEntries)).toEqual({
        start: '16:00',
        end: '18:00',
        breakMinutes: 0,
      });
    },
  );
});
