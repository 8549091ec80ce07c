import {createFakeNotifications} from '../../../dev/fakeNotifications';
import {subscribeToPresses} from './notificationPresses';

const NOTIFICATION = {id: 'visa-7', data: {staffId: 'maria', timestamp: '1'}};
const EXPECTED_CALLS = [[{staffId: 'maria'}]];

function flushEvents() {
  return new Promise(resolve => setImmediate(resolve));
}

describe.each(['ios', 'android'])('presses on %s', platform => {
  let notifications;
  let listener;

  async function createPressListener() {
    const unsubscribe = subscribeToPresses(notifications, listener);
    await flushEvents();
    return unsubscribe;
  }

  beforeEach(() => {
    notifications = createFakeNotifications({platform});
    listener = jest.fn();
  });

  test.each(['foreground', 'background'])(
    'reports a press from the %s once',
    async appState => {
      await createPressListener();

      await notifications.pressNotification(NOTIFICATION, {appState});

      expect(listener.mock.calls).toEqual(EXPECTED_CALLS);
    },
  );

  test('reports the press that launched the app once', async () => {
    await notifications.pressNotification(NOTIFICATION, {appState: 'closed'});

    await createPressListener();

    expect(listener.mock.calls).toEqual(EXPECTED_CALLS);
  });

  test('reports a later press after the one that launched the app', async () => {
    await notifications.pressNotification(NOTIFICATION, {appState: 'closed'});
    await createPressListener();

    await notifications.pressNotification({
      id: 'contract-7',
      data: {staffId: 'ana', timestamp: '2'},
    });

    expect(listener).toHaveBeenLastCalledWith({staffId: 'ana'});
  });

  test('does not repeat a press for a later subscription', async () => {
    const unsubscribe = await createPressListener();
    await notifications.pressNotification(NOTIFICATION);
    unsubscribe();

    await createPressListener();

    expect(listener.mock.calls).toEqual(EXPECTED_CALLS);
  });

  test.each(['foreground', 'background'])(
    'ignores the %s after unsubscribe',
    async appState => {
      const unsubscribe = await createPressListener();
      unsubscribe();

      await notifications.pressNotification(NOTIFICATION, {appState});

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
