import {createDeadline} from '../../tests/support/factories';
import {addDays, toLocalInstant} from './calendar';
import {listReminderDates, planReminders} from './reminders';

const NOW = toLocalInstant('2027-01-10', '12:00');

function createRemindedDeadline(overrides) {
  return createDeadline({
    expiryDate: '2027-04-10',
    remindersOn: true,
    ...overrides,
  });
}

function listOffsets(expiryDate, now) {
  const deadlines = [createRemindedDeadline({expiryDate})];
  return planReminders({deadlines, now}).map(({offsetDays}) => offsetDays);
}

describe('planReminders', () => {
  test('plans 09:00 local time 60, 30 and 7 days before the expiry', () => {
    const plan = planReminders({
      deadlines: [createRemindedDeadline()],
      now: NOW,
    });

    expect(plan.map(({timestamp}) => new Date(timestamp))).toEqual([
      new Date(2027, 1, 9, 9),
      new Date(2027, 2, 11, 9),
      new Date(2027, 3, 3, 9),
    ]);
  });

  test.each([
    ['90 days out', '2027-04-10', '12:00', [60, 30, 7]],
    ['30 days out before 09:00', '2027-02-09', '08:59', [30, 7]],
    ['30 days out at 09:00', '2027-02-09', '09:00', [7]],
    ['20 days out', '2027-01-30', '12:00', [7]],
    ['5 days out', '2027-01-15', '12:00', []],
    ['already expired', '2026-12-01', '12:00', []],
  ])('skips past reminders: %s', (_, expiryDate, time, expectedOffsets) => {
    const now = toLocalInstant('2027-01-10', time);

    expect(listOffsets(expiryDate, now)).toEqual(expectedOffsets);
  });

  test('ignores a deadline with reminders off', () => {
    const deadlines = [createRemindedDeadline({remindersOn: false})];

    expect(planReminders({deadlines, now: NOW})).toEqual([]);
  });

  test.each([
    [null, [60, 30, 7]],
    ['2027-04-03', [60, 30, 7]],
    ['2027-04-02', [60, 30]],
    ['2027-02-09', [60]],
    ['2027-02-08', []],
  ])(
    'with lastReminderDate %s plans offsets %j',
    (lastReminderDate, expectedOffsets) => {
      const deadlines = [createRemindedDeadline({lastReminderDate})];

      const plan = planReminders({deadlines, now: NOW});

      expect(plan.map(({offsetDays}) => offsetDays)).toEqual(expectedOffsets);
    },
  );

  test('keeps the ids when the expiry date changes', () => {
    const listIds = expiryDate =>
      planReminders({
        deadlines: [createRemindedDeadline({expiryDate})],
        now: NOW,
      }).map(({id}) => id);

    expect(listIds('2029-04-10')).toEqual(listIds('2027-04-10'));
  });

  test('keeps the 50 soonest reminders, ascending', () => {
    const deadlines = Array.from({length: 55}, (_, index) =>
      createRemindedDeadline({
        id: `deadline${index}`,
        expiryDate: addDays('2027-04-10', index * 100),
      }),
    ).reverse();

    const plan = planReminders({deadlines, now: NOW});

    expect(plan).toHaveLength(50);
    expect(plan[0]).toMatchObject({deadlineId: 'deadline0', offsetDays: 60});
    expect(plan[49]).toMatchObject({deadlineId: 'deadline16', offsetDays: 30});
  });
});

describe('listReminderDates', () => {
  test('lists all three dates and marks the past ones', () => {
    expect(listReminderDates('2027-01-30', NOW)).toMatchObject([
      {offsetDays: 60, date: '2026-12-01', isPast: true},
      {offsetDays: 30, date: '2026-12-31', isPast: true},
      {offsetDays: 7, date: '2027-01-23', isPast: false},
    ]);
  });
});
