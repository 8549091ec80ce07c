import {createRenewedDeadline} from '@domain/deadlines';
import {selectDeadline} from '../selectors/deadlines';
import {requireAccess} from './access';
import {saveRecord, writeRecord} from './records';

/** Adds a deadline when `deadlineId` is undefined. */
export const saveDeadline =
  (staffId, deadlineId, values) => (dispatch, getState) => {
    const base = selectDeadline(getState(), deadlineId) ?? {
      staffId,
      scheduledNotificationIds: [],
      previousExpiryDates: [],
    };
    const save = saveRecord('deadlines', base, values);
    const enablesReminders = values.remindersOn && !base.remindersOn;
    return dispatch(
      enablesReminders ? requireAccess('enableReminders', staffId, save) : save,
    );
  };

export const renewDeadline =
  (deadlineId, expiryDate) => (dispatch, getState) => {
    const deadline = selectDeadline(getState(), deadlineId);
    if (!expiryDate) {
      return {errors: {expiryDate: {code: 'dateRequired'}}};
    }
    if (expiryDate <= deadline.expiryDate) {
      return {errors: {expiryDate: {code: 'renewalNotLater'}}};
    }
    const renewed = createRenewedDeadline(deadline, expiryDate);
    return dispatch(saveRecord('deadlines', renewed, renewed));
  };

/** Undoes the last renewal. Does nothing once the deadline is deleted. */
export const undoRenewal = deadlineId => (dispatch, getState) => {
  const deadline = selectDeadline(getState(), deadlineId);
  if (deadline) {
    const reverted = {
      ...deadline,
      expiryDate: deadline.previousExpiryDates.at(-1),
      previousExpiryDates: deadline.previousExpiryDates.slice(0, -1),
    };
    dispatch(saveRecord('deadlines', reverted, reverted));
  }
};

/** Allowed on every plan, for a read-only person too. */
export const disableReminders = deadlineId => (dispatch, getState) => {
  const deadline = selectDeadline(getState(), deadlineId);
  return dispatch(
    writeRecord('deadlines', deadline, {...deadline, remindersOn: false}),
  );
};
