/**
 * The background handler while no listener is subscribed. Android starts the
 * JavaScript runtime for background events, and notifee requires a handler
 * then. A press is not lost: it is also the initial notification.
 */
export async function ignoreBackgroundEvent() {}

/** Calls `listener({staffId})` once per press. Returns `unsubscribe`. */
export function subscribeToPresses(notifications, listener) {
  const {default: notifee, EventType} = notifications;
  const sourceByPressKey = new Map();
  let isSubscribed = true;

  // A press that launches the app can arrive from both sources, 'event' and
  // 'initial', in either order.
  function reportPress(notification, source) {
    if (!isSubscribed || !notification?.data?.staffId) {
      return;
    }
    const pressKey = `${notification.id}@${notification.data.timestamp}`;
    const previousSource = sourceByPressKey.get(pressKey);
    if (previousSource && previousSource !== source) {
      sourceByPressKey.delete(pressKey);
      return;
    }
    sourceByPressKey.set(pressKey, source);
    listener({staffId: notification.data.staffId});
  }

  function consumeInitialNotification() {
    // Without it the app opens on its first screen, so a failure is harmless.
    return notifee.getInitialNotification().catch(() => null);
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification, 'event');
      // Android stores every press as the initial notification, which would
      // be reported again when the activity is recreated.
      await consumeInitialNotification();
    }
  }

  const removeForegroundListener = notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  consumeInitialNotification().then(initial =>
    reportPress(initial?.notification, 'initial'),
  );

  return function unsubscribe() {
    isSubscribed = false;
    removeForegroundListener();
    notifee.onBackgroundEvent(ignoreBackgroundEvent);
  };
}
