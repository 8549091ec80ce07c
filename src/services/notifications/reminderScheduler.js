import {Platform} from 'react-native';
import {toLocalDate} from '@domain/calendar';
import {
  getReminderId,
  listReminderDates,
  MAX_SCHEDULED_REMINDERS,
  planReminders,
  REMINDER_OFFSET_DAYS,
} from '@domain/reminders';
import {createNotificationPermission} from './notificationPermission';
import {subscribeToPresses} from './notificationPresses';
import {
  areNotificationsEqual,
  createChannelOptions,
  createNotification,
  createTrigger,
  getDeadlineSignature,
} from './reminderNotification';

function listReminderIds(deadline) {
  return REMINDER_OFFSET_DAYS.map(offsetDays =>
    getReminderId(deadline.id, offsetDays),
  );
}

/** Lists today's reminders that Android has not delivered although due. */
function listDelayedIds({deadlines, pendingById, now}) {
  const today = toLocalDate(now);
  return deadlines.flatMap(deadline =>
    listReminderDates(deadline.expiryDate, now)
      .filter(({date, isPast}) => isPast && date === today)
      .map(({offsetDays}) => getReminderId(deadline.id, offsetDays))
      .filter(
        id =>
          pendingById.get(id)?.data?.deadlineSignature ===
          getDeadlineSignature(deadline),
      ),
  );
}

/** `notifications` is the module namespace of @notifee/react-native. */
export function createReminderScheduler({
  notifications,
  clock,
  platform = Platform.OS,
}) {
  const notifee = notifications.default;
  const permission = createNotificationPermission({notifications, platform});
  // Android lists triggers from a database that can outlive their alarms, so
  // the listing is trusted only after one complete reconciliation.
  let isListingTrusted = false;
  let queue = Promise.resolve();

  async function getPendingById() {
    const triggers = await notifee.getTriggerNotifications();
    return new Map(
      triggers.map(({notification}) => [notification.id, notification]),
    );
  }

  async function cancelTriggersExcept(pendingById, retainedIds) {
    const staleIds = [...pendingById.keys()].filter(
      id => !retainedIds.includes(id),
    );
    if (staleIds.length > 0) {
      await notifee.cancelTriggerNotifications(staleIds);
    }
  }

  async function cancelDisplayedExcept(retainedIds) {
    const displayed = await notifee.getDisplayedNotifications();
    const staleIds = displayed
      .map(({notification}) => notification.id)
      .filter(id => !retainedIds.includes(id));
    if (staleIds.length > 0) {
      await notifee.cancelDisplayedNotifications(staleIds);
    }
  }

  /** Resolves false when `timestamp` has passed since it was planned. */
  async function scheduleNotification(notification, timestamp) {
    try {
      const trigger = createTrigger(notifications, timestamp);
      await notifee.createTriggerNotification(notification, trigger);
      return true;
    } catch (error) {
      if (timestamp <= clock.getCurrentTime().getTime()) {
        return false;
      }
      throw error;
    }
  }

  async function applyPlan({deadlines, describeReminder, channelName}) {
    const pendingById = await getPendingById();
    const now = clock.getCurrentTime();
    const enabledDeadlines = deadlines.filter(({remindersOn}) => remindersOn);
    const delayedIds = listDelayedIds({
      deadlines: enabledDeadlines,
      pendingById,
      now,
    });
    const plan = planReminders({deadlines, now}).slice(
      0,
      MAX_SCHEDULED_REMINDERS - delayedIds.length,
    );

    // Cancelling first keeps the count under the limit throughout.
    const plannedIds = plan.map(({id}) => id);
    await cancelTriggersExcept(pendingById, [...delayedIds, ...plannedIds]);
    await cancelDisplayedExcept(enabledDeadlines.flatMap(listReminderIds));
    if (plan.length > 0) {
      await notifee.createChannel(
        createChannelOptions(notifications, channelName),
      );
    }

    const scheduledIds = new Set(delayedIds);
    for (const reminder of plan) {
      const deadline = deadlines.find(({id}) => id === reminder.deadlineId);
      const text = describeReminder(deadline, reminder.offsetDays);
      const expected = createNotification({reminder, deadline, text, platform});
      const pending = pendingById.get(reminder.id);
      const isCurrent =
        isListingTrusted && pending && areNotificationsEqual(pending, expected);
      if (
        isCurrent ||
        (await scheduleNotification(expected, reminder.timestamp))
      ) {
        scheduledIds.add(reminder.id);
      }
    }
    isListingTrusted = true;

    return Object.fromEntries(
      deadlines.map(deadline => [
        deadline.id,
        listReminderIds(deadline).filter(id => scheduledIds.has(id)),
      ]),
    );
  }

  /**
   * Makes the system's triggers equal the plan for `deadlines`, and removes the
   * delivered notifications of all other deadlines. Resolves the scheduled
   * notification ids by deadline id. Calls run one at a time, in order.
   */
  function reconcileReminders(options) {
    const result = queue.then(() => applyPlan(options));
    // The caller receives the rejection through `result`.
    queue = result.catch(() => {});
    return result;
  }

  return {
    ...permission,
    reconcileReminders,
    subscribeToPresses: listener => subscribeToPresses(notifications, listener),
  };
}
