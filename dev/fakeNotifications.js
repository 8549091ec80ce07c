// Stands in for the module namespace of @notifee/react-native. `default` and
// the enums are the library's; the other members are controls.
import {createFakeClock} from './fakeClock';

const ENUMS = {
  AlarmType: {SET: 0, SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT: 2},
  AndroidImportance: {NONE: 0, MIN: 1, LOW: 2, DEFAULT: 3, HIGH: 4},
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
  EventType: {DISMISSED: 0, PRESS: 1, DELIVERED: 3},
  TriggerType: {TIMESTAMP: 0, INTERVAL: 1},
};
const TRIGGER_LIMITS = {android: 50, ios: 64};

function excludeIds(entries, ids) {
  return entries.filter(({notification}) => !ids.includes(notification.id));
}

function toSummary({notification: {id, title, body, data}, trigger}) {
  return {id, title, body, data, timestamp: trigger.timestamp};
}

/**
 * `permission` is 'undetermined', 'granted' or 'denied'. `snapshot` is a value
 * that `getSnapshot` returned or that `onChange` received.
 */
export function createFakeNotifications({
  platform = 'ios',
  clock = createFakeClock(),
  permission = 'undetermined',
  promptAnswer = 'granted',
  snapshot,
  onChange,
} = {}) {
  const isAndroid = platform === 'android';
  const foregroundObservers = new Set();
  const errorByMethod = new Map();
  const settingsRequests = [];
  let backgroundObserver = null;
  let initialNotification = null;
  let launchEvent = null;
  let state = {
    permission,
    promptAnswer,
    isChannelBlocked: false,
    channelIds: [],
    triggers: [],
    displayed: [],
    ...snapshot,
  };

  function updateState(changes) {
    state = {...state, ...changes};
    onChange?.(state);
  }

  function isDue({trigger}) {
    return trigger.timestamp <= clock.getCurrentTime().getTime();
  }

  function deliverDueNotifications() {
    const due = state.triggers.filter(isDue);
    if (due.length > 0) {
      const dueIds = due.map(({notification}) => notification.id);
      const isShown = state.permission === 'granted' && !state.isChannelBlocked;
      updateState({
        triggers: excludeIds(state.triggers, dueIds),
        displayed: [
          ...excludeIds(state.displayed, dueIds),
          ...(isShown ? due : []),
        ],
      });
    }
  }

  // iOS delivers on time. Android waits for deliverDueNotifications.
  function getCurrentState() {
    if (!isAndroid) {
      deliverDueNotifications();
    }
    return state;
  }

  function getNotificationSettings() {
    const {AUTHORIZED, DENIED, NOT_DETERMINED} = ENUMS.AuthorizationStatus;
    const statusByPermission = {
      granted: AUTHORIZED,
      denied: DENIED,
      undetermined: isAndroid ? DENIED : NOT_DETERMINED,
    };
    return {authorizationStatus: statusByPermission[state.permission]};
  }

  function createTriggerNotification(notification, trigger) {
    if (isDue({trigger})) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    if (isAndroid && !notification.android?.channelId) {
      throw new Error("'notification.android.channelId' expected a string.");
    }
    const alarmType = trigger.alarmManager?.type ?? ENUMS.AlarmType.SET_EXACT;
    if (
      isAndroid &&
      trigger.alarmManager &&
      alarmType >= ENUMS.AlarmType.SET_EXACT
    ) {
      // Without the exact-alarm permission, Android schedules nothing.
      return notification.id;
    }
    const triggers = [
      ...excludeIds(state.triggers, [notification.id]),
      {notification, trigger},
    ];
    if (isAndroid && triggers.length > TRIGGER_LIMITS.android) {
      throw new Error(`More than ${TRIGGER_LIMITS.android} pending triggers.`);
    }
    updateState({triggers: triggers.slice(-TRIGGER_LIMITS[platform])});
    return notification.id;
  }

  const nativeMethods = {
    getNotificationSettings,
    createTriggerNotification,
    requestPermission() {
      if (state.permission === 'undetermined') {
        updateState({permission: state.promptAnswer});
      }
      return getNotificationSettings();
    },
    openNotificationSettings(channelId = null) {
      settingsRequests.push({channelId});
    },
    createChannel({id, name}) {
      if (!name) {
        throw new Error("'channel.name' expected a valid channel name.");
      }
      updateState({channelIds: [...new Set([...state.channelIds, id])]});
      return isAndroid ? id : '';
    },
    isChannelCreated: id => !isAndroid || state.channelIds.includes(id),
    isChannelBlocked: id =>
      isAndroid && state.isChannelBlocked && state.channelIds.includes(id),
    getTriggerNotifications: () => getCurrentState().triggers,
    getDisplayedNotifications: () => getCurrentState().displayed,
    cancelTriggerNotifications: ids =>
      updateState({triggers: excludeIds(state.triggers, ids)}),
    cancelDisplayedNotifications: ids =>
      updateState({displayed: excludeIds(state.displayed, ids)}),
    getInitialNotification() {
      const notification = initialNotification;
      initialNotification = null;
      return notification && {notification, pressAction: {id: 'default'}};
    },
  };

  const notifee = {
    onBackgroundEvent(observer) {
      backgroundObserver = observer;
    },
    onForegroundEvent(observer) {
      foregroundObservers.add(observer);
      if (launchEvent) {
        Promise.resolve(launchEvent).then(observer);
        launchEvent = null;
      }
      return () => foregroundObservers.delete(observer);
    },
  };
  for (const [methodName, runMethod] of Object.entries(nativeMethods)) {
    notifee[methodName] = async (...parameters) => {
      if (errorByMethod.get(methodName)) {
        throw errorByMethod.get(methodName);
      }
      return runMethod(...parameters);
    };
  }

  function findNotification(id) {
    const entry = [...state.displayed, ...state.triggers].find(
      ({notification}) => notification.id === id,
    );
    if (!entry) {
      throw new Error(`No scheduled or displayed notification has id ${id}.`);
    }
    return entry.notification;
  }

  /**
   * `target` is a notification, or the id of a scheduled or displayed one.
   * `appState` is 'foreground', 'background' or 'closed' (before launch).
   */
  async function pressNotification(target, {appState = 'foreground'} = {}) {
    const notification =
      typeof target === 'string' ? findNotification(target) : target;
    const event = {type: ENUMS.EventType.PRESS, detail: {notification}};
    updateState({displayed: excludeIds(state.displayed, [notification.id])});
    if (isAndroid || appState === 'closed') {
      initialNotification = notification;
    }
    if (appState === 'closed') {
      launchEvent = isAndroid ? null : event;
    } else if (isAndroid && appState === 'background') {
      await backgroundObserver?.(event);
    } else {
      await Promise.all([...foregroundObservers].map(notify => notify(event)));
    }
  }

  return {
    ...ENUMS,
    default: notifee,
    deliverDueNotifications,
    pressNotification,
    getSnapshot: () => state,
    listScheduled: () =>
      getCurrentState()
        .triggers.map(toSummary)
        .sort((first, second) => first.timestamp - second.timestamp),
    listDisplayed: () => getCurrentState().displayed.map(toSummary),
    listSettingsRequests: () => settingsRequests,
    setPermission: value => updateState({permission: value}),
    setPromptAnswer: value => updateState({promptAnswer: value}),
    setChannelBlocked: isChannelBlocked => updateState({isChannelBlocked}),
    /** Makes `methodName` reject with `error` until it is set to `null`. */
    setFailure: (methodName, error) => errorByMethod.set(methodName, error),
  };
}
