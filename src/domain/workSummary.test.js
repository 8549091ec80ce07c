import {
  createPartitions,
  createShiftEntry,
} from '../../tests/support/factories';
import {listDates} from './calendar';
import {countRestDaysUntil, summarizeWork} from './workSummary';

const JANUARY = {startDate: '2027-01-01', endDate: '2027-01-31'};
const REST_RULES = {dailyRestHours: 12, weeklyRestDays: 1, weekStartDay: 1};

function summarizeJanuary(entries) {
  return summarizeWork(createPartitions(entries), JANUARY, REST_RULES);
}

test('a person with no entries has an empty summary', () => {
  expect(summarizeJanuary([])).toEqual({
    days: [],
    weeks: [],
    workMinutes: 0,
    shortRestCount: 0,
  });
});

test('a day holds its entries, their total and the entry before them', () => {
  const [firstMorning, firstEvening, ...secondDayEntries] = [
    '2027-01-04',
    '2027-01-05',
  ].flatMap(date => [
    createShiftEntry(date, '06:30-10:00'),
    createShiftEntry(date, '15:00-20:00'),
  ]);

  const {days} = summarizeJanuary([
    firstMorning,
    firstEvening,
    ...secondDayEntries,
  ]);

  expect(days[1]).toEqual({
    date: '2027-01-05',
    restMinutes: 630,
    isShortRest: true,
    entries: secondDayEntries,
    workMinutes: 510,
    previousEntry: firstEvening,
  });
});

test('the first day of the range rests from an entry months earlier', () => {
  const earlierEntry = createShiftEntry('2026-10-31', '08:00-17:00');

  const {days} = summarizeJanuary([
    earlierEntry,
    createShiftEntry('2027-01-01', '17:00-20:00'),
  ]);

  expect(days).toMatchObject([
    {restMinutes: 62 * 24 * 60, previousEntry: earlierEntry},
  ]);
});

test('each week holds its own days', () => {
  const dates = ['2027-01-04', '2027-01-10', '2027-01-25'];

  const {weeks} = summarizeJanuary(dates.map(date => createShiftEntry(date)));

  expect(weeks.map(week => week.days.map(day => day.date))).toEqual([
    ['2027-01-04', '2027-01-10'],
    ['2027-01-25'],
  ]);
});

describe('with 13-hour days from 28 December to 3 January', () => {
  const week = {startDate: '2026-12-28', endDate: '2027-01-03'};
  const entries = listDates(week).map(date =>
    createShiftEntry(date, '07:00-20:00'),
  );

  test('the week is judged on all seven days', () => {
    expect(summarizeJanuary(entries).weeks).toMatchObject([
      {
        ...week,
        restDayCount: 0,
        meetsWeeklyRestMinimum: false,
        workMinutes: 7 * 780,
      },
    ]);
  });

  test('the totals cover January only', () => {
    expect(summarizeJanuary(entries)).toMatchObject({
      workMinutes: 3 * 780,
      shortRestCount: 3,
    });
  });
});

test.each([
  ['2027-01-03', 0],
  ['2027-01-04', 0],
  ['2027-01-06', 2],
  ['2027-02-01', 6],
])(
  'until %s, a week worked on Monday 4 January has %i days off',
  (today, expected) => {
    const {weeks} = summarizeJanuary([createShiftEntry('2027-01-04')]);

    expect(countRestDaysUntil(weeks[0], today)).toBe(expected);
  },
);
