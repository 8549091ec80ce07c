// Converts a planned reminder to the arguments of notifee's functions.

export const CHANNEL_ID = 'deadline-reminders';

const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

function escapeHtml(text) {
  return text.replace(/[&<>]/g, character => HTML_ENTITIES[character]);
}

/** Changes whenever a field that a reminder depends on changes. */
export function getDeadlineSignature({staffId, type, label, expiryDate}) {
  return JSON.stringify([staffId, type, label, expiryDate]);
}

export function createChannelOptions(notifications, channelName) {
  return {
    id: CHANNEL_ID,
    name: channelName,
    importance: notifications.AndroidImportance.HIGH,
    sound: 'default',
  };
}

export function createNotification({reminder, deadline, text, platform}) {
  // Notifee renders the title and the body as HTML on Android.
  const encodeText = platform === 'android' ? escapeHtml : String;
  return {
    id: reminder.id,
    title: encodeText(text.title),
    body: encodeText(text.body),
    data: {
      staffId: deadline.staffId,
      deadlineSignature: getDeadlineSignature(deadline),
      timestamp: String(reminder.timestamp),
    },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

export function createTrigger(notifications, timestamp) {
  return {
    type: notifications.TriggerType.TIMESTAMP,
    timestamp,
    // An inexact alarm needs no permission, but Android may deliver it late.
    alarmManager: {type: notifications.AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  };
}

export function areNotificationsEqual(first, second) {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.data?.timestamp === second.data?.timestamp &&
    first.data?.deadlineSignature === second.data?.deadlineSignature
  );
}
