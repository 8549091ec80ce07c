// Saving and deleting a person's deadlines, hours, leave and notes. A thunk
// returns what it stored, `{errors}` or `{deniedAction}`.
import uuid from 'react-native-uuid';
import {removeRecords} from '@domain/partitions';
import {
  validateLeaveEntry,
  validateWorkEntries,
  validateWorkEntry,
} from '@domain/recordValidation';
import {
  deadlineSchema,
  evaluationNoteSchema,
  validateFields,
} from '@domain/schemas';
import {selectLeaveEntries} from '../selectors/leave';
import {selectStaff} from '../selectors/staff';
import {selectWorkPartitions} from '../selectors/work';
import {recordSlices} from '../slices/recordSlices';
import {requireAccess} from './access';

const VALIDATORS = {
  deadlines: (state, values) => validateFields(deadlineSchema, values),
  evaluationNotes: (state, values) =>
    validateFields(evaluationNoteSchema, values),
  leaveEntries: (state, values, {id, staffId}) =>
    validateLeaveEntry(
      values,
      selectLeaveEntries(state, staffId).filter(entry => entry.id !== id),
    ),
  workEntries: (state, values, base) =>
    validateWorkEntry(
      values,
      removeRecords(state.ledger.workEntries, base.date ? [base] : [])[
        base.staffId
      ],
    ),
};

/** Stores `base` with the validated `values`. `base` may be a stored record. */
export const writeRecord =
  (collection, base, values) => (dispatch, getState) => {
    // A tapped reminder opens its person above a form, where they can be deleted.
    if (!selectStaff(getState(), base.staffId)) {
      return {errors: {staffId: {code: 'invalid'}}};
    }
    const {fields, errors} = VALIDATORS[collection](getState(), values, base);
    if (errors) {
      return {errors};
    }
    const record = {id: uuid.v4(), ...base, ...fields};
    dispatch(
      recordSlices[collection].actions.recordsSaved({
        records: [record],
        previousRecords: base.id ? [base] : [],
      }),
    );
    return {record};
  };

/** `base` is the record being edited, or `{staffId}` for a new one. */
export const saveRecord = (collection, base, values) =>
  requireAccess(
    collection === 'evaluationNotes' ? 'writeNotes' : 'editRecords',
    base.staffId,
    writeRecord(collection, base, values),
  );

/** Adds all of `valuesList` or, when one is invalid, none. */
export const addWorkEntries = (staffId, valuesList) =>
  requireAccess('editRecords', staffId, (dispatch, getState) => {
    const {fieldsList, errors} = validateWorkEntries(
      valuesList,
      selectWorkPartitions(getState(), staffId),
    );
    if (errors) {
      return {errors};
    }
    const records = fieldsList.map(fields => ({
      id: uuid.v4(),
      staffId,
      ...fields,
    }));
    dispatch(recordSlices.workEntries.actions.recordsSaved({records}));
    return {records};
  });

/** `records` belong to one person. */
export function deleteRecords(collection, records) {
  const removeFromLedger = dispatch => {
    dispatch(recordSlices[collection].actions.recordsRemoved(records));
    return {records};
  };
  return collection === 'evaluationNotes'
    ? removeFromLedger
    : requireAccess('editRecords', records[0].staffId, removeFromLedger);
}

/** Validates `record` again, since another may have taken its time or dates. */
export const undoDeletion = (collection, record) => (dispatch, getState) =>
  selectStaff(getState(), record.staffId)
    ? dispatch(writeRecord(collection, record, record))
    : {};
