import fc from 'fast-check';
import {dateArbitrary} from '../../tests/support/arbitraries';
import {
  addDays,
  addHours,
  addMonths,
  countDaysBetween,
  countDaysInRange,
  getMonthRange,
  getWeekday,
  getWeekRange,
  isValidDate,
  isValidTime,
  listMonthRanges,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
} from './calendar';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['٢٠٢٧-٠١-١٠', false],
  [null, false],
])('isValidDate(%j) is %s', (value, expected) => {
  expect(isValidDate(value)).toBe(expected);
});

test.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['08:60', false],
  ['8:00', false],
])('isValidTime(%j) is %s', (value, expected) => {
  expect(isValidTime(value)).toBe(expected);
});

// Clocks change in London on 28 March and 31 October, and in Santiago on
// 4 April and 5 September.
describe.each(['2027-03-28', '2027-04-04', '2027-09-05', '2027-10-31'])(
  'on the clock change of %s',
  date => {
    test('each day counts once', () => {
      expect(countDaysBetween(addDays(date, -1), addDays(date, 1))).toBe(2);
    });

    test('a local instant keeps its date and time', () => {
      const instant = toLocalInstant(date, '09:00');

      expect([toLocalDate(instant), toLocalTime(instant)]).toEqual([
        date,
        '09:00',
      ]);
    });
  },
);

test('the local date changes at local midnight', () => {
  expect(toLocalDate(new Date(2027, 0, 10, 23, 59))).toBe('2027-01-10');
  expect(toLocalDate(new Date(2027, 0, 11, 0, 0))).toBe('2027-01-11');
});

test('addHours wraps around midnight', () => {
  expect(addHours('23:30', 2)).toBe('01:30');
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('an inverted range has no days', () => {
  expect(
    countDaysInRange({startDate: '2027-01-10', endDate: '2027-01-05'}),
  ).toBe(0);
});

test.each([
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-04', '2027-01-10'],
  [6, '2027-01-09', '2027-01-15'],
])(
  'with weekStartDay %i, Sunday 10 January is in %s to %s',
  (weekStartDay, startDate, endDate) => {
    expect(getWeekRange('2027-01-10', weekStartDay)).toEqual({
      startDate,
      endDate,
    });
  },
);

test('the week of the earliest date starts before 1970', () => {
  expect(getWeekRange('1970-01-01', 5).startDate).toBe('1969-12-26');
});

test('getWeekday agrees with Date', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(getWeekday(date)).toBe(new Date(date).getUTCDay());
    }),
  );
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10').endDate).toBe('2028-02-29');
});

test('listMonthRanges lists the whole months that a range touches', () => {
  expect(
    listMonthRanges({startDate: '2026-12-31', endDate: '2027-01-01'}),
  ).toEqual([
    {startDate: '2026-12-01', endDate: '2026-12-31'},
    {startDate: '2027-01-01', endDate: '2027-01-31'},
  ]);
});
