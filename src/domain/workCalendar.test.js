import {
  createLeaveEntry,
  createPartitions,
  createShiftEntry,
  createStaff,
} from '../../tests/support/factories';
import {getMonthRange} from './calendar';
import {
  changeWorkLog,
  getCalendarDay,
  getCalendarWeek,
  listCalendarWeeks,
  listSuggestedDates,
} from './workCalendar';

function createWorkLog({entries = [], ...overrides} = {}) {
  return {
    staff: createStaff(),
    partitionsByYear: createPartitions(entries),
    leaveEntries: [],
    restRules: {dailyRestHours: 12, weeklyRestDays: 1, weekStartDay: 1},
    today: '2027-01-17',
    ...overrides,
  };
}

describe('getCalendarWeek', () => {
  test('gives each day its status', () => {
    const workLog = createWorkLog({
      staff: createStaff({startDate: '2027-01-05'}),
      entries: [
        createShiftEntry('2027-01-05', '08:00-22:00'),
        createShiftEntry('2027-01-06', '06:00-14:00'),
      ],
      leaveEntries: [createLeaveEntry('2027-01-07', '2027-01-07')],
      today: '2027-01-09',
    });

    expect(
      getCalendarWeek(workLog, '2027-01-06').days.map(day => day.status),
    ).toEqual([
      'notEmployed',
      'worked',
      'shortRest',
      'leave',
      'off',
      'off',
      'future',
    ]);
  });

  test('shows work on a leave day as worked', () => {
    const workLog = createWorkLog({
      entries: [createShiftEntry('2027-01-07')],
      leaveEntries: [createLeaveEntry('2027-01-07', '2027-01-07')],
    });

    expect(getCalendarDay(workLog, '2027-01-07').status).toBe('worked');
  });

  test('has no workedWeek with no entry', () => {
    expect(
      getCalendarWeek(createWorkLog(), '2027-01-06').workedWeek,
    ).toBeNull();
  });

  test.each([
    ['2027-01-10', false],
    ['2027-01-11', true],
  ])('on 17 January, the week of %s is current: %s', (date, expected) => {
    expect(getCalendarWeek(createWorkLog(), date).isCurrent).toBe(expected);
  });
});

describe('listCalendarWeeks', () => {
  function listJanuaryWeekStarts(overrides) {
    const weeks = listCalendarWeeks(
      createWorkLog(overrides),
      getMonthRange('2027-01-01'),
    );
    return weeks.map(week => week.startDate);
  }

  test('lists the weeks up to today, latest first', () => {
    expect(listJanuaryWeekStarts()).toEqual([
      '2027-01-11',
      '2027-01-04',
      '2026-12-28',
    ]);
  });

  test('leaves out empty weeks outside the employment dates', () => {
    const staff = createStaff({startDate: '2027-01-05', endDate: '2027-01-08'});

    expect(listJanuaryWeekStarts({staff})).toEqual(['2027-01-04']);
  });

  test('includes a future week that has an entry', () => {
    const entries = [createShiftEntry('2027-01-26')];

    expect(listJanuaryWeekStarts({entries})[0]).toBe('2027-01-25');
  });
});

describe('changeWorkLog', () => {
  test('previews the first entry of a person', () => {
    const added = [
      {date: '2027-01-05', start: '08:00', end: '12:00', breakMinutes: 0},
    ];

    const preview = changeWorkLog(createWorkLog(), {added});

    expect(getCalendarDay(preview, '2027-01-05').workedDay.workMinutes).toBe(
      240,
    );
  });

  test('removes an entry from the copy only', () => {
    const entries = [createShiftEntry('2027-01-05')];
    const workLog = createWorkLog({entries});

    const preview = changeWorkLog(workLog, {removed: entries});

    expect(getCalendarDay(preview, '2027-01-05').status).toBe('off');
    expect(getCalendarDay(workLog, '2027-01-05').status).toBe('worked');
  });
});

describe('listSuggestedDates after work on Monday, Wednesday and Friday', () => {
  const history = ['2027-01-04', '2027-01-06', '2027-01-08'].map(date =>
    createShiftEntry(date),
  );

  function listSuggestions(overrides, date = '2027-01-11') {
    const workLog = createWorkLog({entries: history, ...overrides});
    return listSuggestedDates(workLog, getCalendarWeek(workLog, date));
  }

  test('suggests the same weekdays', () => {
    expect(listSuggestions()).toEqual([
      '2027-01-11',
      '2027-01-13',
      '2027-01-15',
    ]);
  });

  test.each([
    ['in the future', {today: '2027-01-13'}],
    ['logged', {entries: [...history, createShiftEntry('2027-01-15')]}],
    [
      'on leave',
      {leaveEntries: [createLeaveEntry('2027-01-15', '2027-01-20')]},
    ],
    [
      'after the last working day',
      {staff: createStaff({endDate: '2027-01-14'})},
    ],
  ])('leaves out a Friday that is %s', (_, overrides) => {
    expect(listSuggestions(overrides)).toEqual(['2027-01-11', '2027-01-13']);
  });

  test('applies the pattern to a week before the first entry', () => {
    expect(listSuggestions({}, '2026-12-28')).toEqual([
      '2026-12-28',
      '2026-12-30',
      '2027-01-01',
    ]);
  });

  test('suggests nothing once the history is gone', () => {
    expect(listSuggestions({entries: []})).toEqual([]);
  });
});
