import {Linking} from 'react-native';
import {createFakeNotifications} from '../../../dev/fakeNotifications';
import {createNotificationPermission} from './notificationPermission';
import {CHANNEL_ID} from './reminderNotification';

function createHarness(options) {
  const notifications = createFakeNotifications(options);
  const {platform} = options;
  return {
    notifications,
    ...createNotificationPermission({notifications, platform}),
  };
}

function createChannel(notifications) {
  return notifications.default.createChannel({
    id: CHANNEL_ID,
    name: 'Reminders',
  });
}

describe.each(['ios', 'android'])('permission on %s', platform => {
  test('is undetermined before the first prompt', async () => {
    const {getPermission} = createHarness({platform});

    expect(await getPermission()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])(
    'follows the answer %s',
    async promptAnswer => {
      const {getPermission, requestPermission} = createHarness({
        platform,
        promptAnswer,
      });

      expect(await requestPermission()).toBe(promptAnswer);
      expect(await getPermission()).toBe(promptAnswer);
    },
  );

  test('stays denied at a later launch', async () => {
    const {notifications, getPermission} = createHarness({
      platform,
      permission: 'denied',
    });
    await createChannel(notifications);

    expect(await getPermission()).toBe('denied');
  });
});

describe('a blocked Android channel', () => {
  let harness;
  beforeEach(async () => {
    harness = createHarness({platform: 'android', permission: 'granted'});
    await createChannel(harness.notifications);
    harness.notifications.setChannelBlocked(true);
  });

  test('counts as denied', async () => {
    expect(await harness.getPermission()).toBe('denied');
  });

  test('opens the settings of the channel', async () => {
    await harness.openSettings();

    expect(harness.notifications.listSettingsRequests()).toEqual([
      {channelId: CHANNEL_ID},
    ]);
  });
});

test("opens the app's notification settings on Android", async () => {
  const {notifications, openSettings} = createHarness({platform: 'android'});

  await openSettings();

  expect(notifications.listSettingsRequests()).toEqual([{channelId: null}]);
});

test('opens the system settings through Linking on iOS', async () => {
  await createHarness({platform: 'ios'}).openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
