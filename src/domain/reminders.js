import {addDays, compareAscending, toLocalInstant} from './calendar';

export const REMINDER_TIME = '09:00';
export const REMINDER_OFFSET_DAYS = [60, 30, 7];
// Android's limit on pending triggers. iOS allows 64.
export const MAX_SCHEDULED_REMINDERS = 50;

export function getReminderId(deadlineId, offsetDays) {
  return `${deadlineId}-${offsetDays}`;
}

/** Lists the reminders for `expiryDate`, past ones included, earliest first. */
export function listReminderDates(expiryDate, now) {
  return REMINDER_OFFSET_DAYS.map(offsetDays => {
    const date = addDays(expiryDate, -offsetDays);
    const timestamp = toLocalInstant(date, REMINDER_TIME).getTime();
    return {offsetDays, date, timestamp, isPast: timestamp <= now.getTime()};
  });
}

function listFutureReminders(deadline, now) {
  return listReminderDates(deadline.expiryDate, now)
    .filter(
      ({date, isPast}) =>
        !isPast && date <= (deadline.lastReminderDate ?? date),
    )
    .map(({offsetDays, timestamp}) => ({
      id: getReminderId(deadline.id, offsetDays),
      deadlineId: deadline.id,
      offsetDays,
      timestamp,
    }));
}

/**
 * Lists the soonest reminders after the `Date` object `now`, ascending. A
 * deadline's optional `lastReminderDate` is the person's last working day.
 */
export function planReminders({deadlines, now}) {
  return deadlines
    .filter(deadline => deadline.remindersOn)
    .flatMap(deadline => listFutureReminders(deadline, now))
    .sort(
      (first, second) =>
        first.timestamp - second.timestamp ||
        compareAscending(first.id, second.id),
    )
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
