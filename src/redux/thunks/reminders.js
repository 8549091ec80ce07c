import {createAction} from '@reduxjs/toolkit';
import {
  selectDeadlinesWithReminders,
  selectReminderBlocker,
} from '../selectors/deadlines';
import {selectLocalizer} from '../selectors/session';
import {selectStaff} from '../selectors/staff';
import {notificationIdsChanged} from '../slices/recordSlices';
import {sessionChanged} from '../slices/sessionSlice';

/** Starts a reconciliation after a change outside the store, such as time zone. */
export const remindersInvalidated = createAction('reminders/invalidated');

function describeReminder(state, deadline, offsetDays) {
  const {t, formatDate, formatDeadlineLabel} = selectLocalizer(state);
  return {
    title: t('reminders.notificationTitle', {
      name: selectStaff(state, deadline.staffId).name,
      label: formatDeadlineLabel(deadline),
    }),
    body: t('reminders.notificationBody', {
      count: offsetDays,
      date: formatDate(deadline.expiryDate),
    }),
  };
}

/** Resolves to whether the system's notifications now equal the plan. */
export const reconcileReminders =
  () =>
  async (dispatch, getState, {reminders}) => {
    const state = getState();
    const deadlines = selectReminderBlocker(state)
      ? []
      : selectDeadlinesWithReminders(state);
    try {
      const idsByDeadlineId = await reminders.reconcileReminders({
        deadlines: deadlines.map(deadline => ({
          ...deadline,
          lastReminderDate: selectStaff(state, deadline.staffId).endDate,
        })),
        describeReminder: (deadline, offsetDays) =>
          describeReminder(state, deadline, offsetDays),
        channelName: selectLocalizer(state).t('reminders.channelName'),
      });
      dispatch(notificationIdsChanged(idsByDeadlineId));
      return true;
    } catch {
      return false;
    }
  };

const storePermission = permissionPromise => async dispatch => {
  try {
    dispatch(sessionChanged({notificationPermission: await permissionPromise}));
  } catch {
    // The last known permission stands until the next foreground. At launch
    // there is none, and reminders must still be reconciled.
    dispatch(remindersInvalidated());
  }
};

export const refreshNotificationPermission =
  () =>
  (dispatch, getState, {reminders}) =>
    dispatch(storePermission(reminders.getPermission()));

/** The system shows its prompt only while the user has not refused for good. */
export const requestNotificationPermission =
  () =>
  (dispatch, getState, {reminders}) =>
    dispatch(storePermission(reminders.requestPermission()));

/** Shows the system's prompt when it can, and its settings otherwise. */
export const changeNotificationPermission =
  () =>
  (dispatch, getState, {reminders}) =>
    getState().session.notificationPermission === 'undetermined'
      ? dispatch(requestNotificationPermission())
      : reminders.openSettings();
