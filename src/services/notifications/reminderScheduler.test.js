import {addDays, toLocalInstant} from '@domain/calendar';
import {createFakeClock} from '../../../dev/fakeClock';
import {createFakeNotifications} from '../../../dev/fakeNotifications';
import {createReminderScheduler} from './reminderScheduler';

const VISA = {
  id: 'visa',
  staffId: 'maria',
  type: 'visa',
  label: '',
  expiryDate: '2027-04-10',
  remindersOn: true,
};
const VISA_IDS = ['visa-60', 'visa-30', 'visa-7'];

function createHarness(platform) {
  const clock = createFakeClock(toLocalInstant('2027-01-10', '12:00'));
  const notifications = createFakeNotifications({
    platform,
    clock,
    permission: 'granted',
  });
  const createScheduler = () =>
    createReminderScheduler({notifications, clock, platform});
  let scheduler = createScheduler();
  return {
    notifications,
    setTime: (date, time) => clock.setCurrentTime(toLocalInstant(date, time)),
    relaunch: () => {
      scheduler = createScheduler();
    },
    listIds: () => notifications.listScheduled().map(({id}) => id),
    reconcile: (deadlines, title = 'Maria') =>
      scheduler.reconcileReminders({
        deadlines,
        describeReminder: (_, offsetDays) => ({
          title,
          body: `${offsetDays} days left`,
        }),
        channelName: 'Reminders',
      }),
  };
}

function createDeadlines(deadlineCount) {
  return Array.from({length: deadlineCount}, (_, index) => ({
    ...VISA,
    id: `deadline${index}`,
    expiryDate: addDays('2027-06-01', index),
  }));
}

describe.each(['ios', 'android'])('reconcileReminders on %s', platform => {
  let harness;
  beforeEach(async () => {
    harness = createHarness(platform);
    await harness.reconcile([VISA]);
  });

  test('schedules each reminder with its text and time', () => {
    expect(harness.notifications.listScheduled()).toMatchObject([
      {
        title: 'Maria',
        body: '60 days left',
        timestamp: +new Date(2027, 1, 9, 9),
      },
      {
        title: 'Maria',
        body: '30 days left',
        timestamp: +new Date(2027, 2, 11, 9),
      },
      {
        title: 'Maria',
        body: '7 days left',
        timestamp: +new Date(2027, 3, 3, 9),
      },
    ]);
  });

  test('resolves the notification ids of each deadline', async () => {
    const imminent = {...VISA, id: 'imminent', expiryDate: '2027-01-15'};

    expect(await harness.reconcile([VISA, imminent])).toEqual({
      visa: VISA_IDS,
      imminent: [],
    });
  });

  test('creates nothing when the plan is unchanged', async () => {
    const createSpy = jest.spyOn(
      harness.notifications.default,
      'createTriggerNotification',
    );

    await harness.reconcile([VISA]);

    expect(createSpy).not.toHaveBeenCalled();
  });

  test('recreates every trigger after a launch', async () => {
    const createSpy = jest.spyOn(
      harness.notifications.default,
      'createTriggerNotification',
    );
    harness.relaunch();

    await harness.reconcile([VISA]);

    expect(createSpy).toHaveBeenCalledTimes(3);
  });

  test('replaces a trigger whose text changed', async () => {
    await harness.reconcile([VISA], 'ماريا');

    expect(harness.notifications.listScheduled()[0].title).toBe('ماريا');
  });

  test('follows a changed expiry date', async () => {
    await harness.reconcile([{...VISA, expiryDate: '2027-01-30'}]);

    expect(harness.notifications.listScheduled()).toMatchObject([
      {id: 'visa-7', timestamp: +new Date(2027, 0, 23, 9)},
    ]);
  });

  test('replaces a trigger that was scheduled in another time zone', async () => {
    const notifee = harness.notifications.default;
    const [{notification, trigger}] = await notifee.getTriggerNotifications();
    const timestamp = trigger.timestamp + 5 * 3600000;
    await notifee.createTriggerNotification(
      {
        ...notification,
        data: {...notification.data, timestamp: `${timestamp}`},
      },
      {...trigger, timestamp},
    );

    await harness.reconcile([VISA]);

    expect(harness.notifications.listScheduled()[0].timestamp).toBe(
      trigger.timestamp,
    );
  });

  test('cancels every trigger when no deadline remains', async () => {
    await harness.reconcile([]);

    expect(harness.listIds()).toEqual([]);
  });

  test('schedules at most 50 triggers', async () => {
    await harness.reconcile(createDeadlines(20));

    expect(harness.listIds()).toHaveLength(50);
  });

  test.each([
    ['keeps', 'a remaining', [VISA], 1],
    ['removes', 'a deleted', [], 0],
  ])(
    '%s the delivered notification of %s deadline',
    async (_, __, deadlines, expectedCount) => {
      harness.setTime('2027-02-09', '10:00');
      harness.notifications.deliverDueNotifications();

      await harness.reconcile(deadlines);

      expect(harness.notifications.listDisplayed()).toHaveLength(expectedCount);
    },
  );

  test('continues when a timestamp passes during the call', async () => {
    harness.relaunch();
    harness.setTime('2027-02-09', '08:59');
    jest
      .spyOn(harness.notifications.default, 'createChannel')
      .mockImplementation(async () => harness.setTime('2027-02-09', '09:00'));

    expect(await harness.reconcile([VISA])).toEqual({
      visa: ['visa-30', 'visa-7'],
    });
  });

  test('rejects on a failure and succeeds on a retry', async () => {
    harness.notifications.setFailure(
      'cancelTriggerNotifications',
      new Error('Unavailable'),
    );
    await expect(harness.reconcile([])).rejects.toThrow('Unavailable');

    harness.notifications.setFailure('cancelTriggerNotifications', null);
    await harness.reconcile([]);

    expect(harness.listIds()).toEqual([]);
  });

  test('rejects when a future trigger cannot be created', async () => {
    harness.notifications.setFailure(
      'createTriggerNotification',
      new Error('Unavailable'),
    );

    await expect(harness.reconcile([VISA], 'Ana')).rejects.toThrow(
      'Unavailable',
    );
  });

  test('applies concurrent calls in order', async () => {
    await Promise.all([
      harness.reconcile(createDeadlines(5)),
      harness.reconcile([]),
    ]);

    expect(harness.listIds()).toEqual([]);
  });
});

describe('a trigger that Android delivers late', () => {
  let harness;
  beforeEach(async () => {
    harness = createHarness('android');
    await harness.reconcile([VISA]);
    harness.setTime('2027-02-09', '09:20');
    harness.relaunch();
  });

  test('is kept on the day that it was due', async () => {
    await harness.reconcile([VISA]);

    expect(harness.listIds()).toEqual(VISA_IDS);
  });

  test('is cancelled on the next day', async () => {
    harness.setTime('2027-02-10', '08:00');

    await harness.reconcile([VISA]);

    expect(harness.listIds()).toEqual(['visa-30', 'visa-7']);
  });

  test('is cancelled when its deadline changes', async () => {
    await harness.reconcile([{...VISA, label: 'Residence visa'}]);

    expect(harness.listIds()).toEqual(['visa-30', 'visa-7']);
  });

  test('counts toward the limit of 50', async () => {
    await harness.reconcile([VISA, ...createDeadlines(20)]);

    expect(harness.listIds()).toHaveLength(50);
    expect(harness.listIds()).toContain('visa-60');
  });
});

test.each([
  ['android', 'Ana &amp; &lt;Bo&gt;'],
  ['ios', 'Ana & <Bo>'],
])('encodes HTML characters for %s', async (platform, expectedTitle) => {
  const harness = createHarness(platform);

  await harness.reconcile([VISA], 'Ana & <Bo>');

  expect(harness.notifications.listScheduled()[0].title).toBe(expectedTitle);
});
