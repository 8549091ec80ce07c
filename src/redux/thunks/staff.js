import uuid from 'react-native-uuid';
import {staffSchema, validateFields} from '@domain/schemas';
import {selectStaff} from '../selectors/staff';
import {staffDeleted} from '../slices/ledgerActions';
import {staffSaved} from '../slices/staffSlice';
import {requireAccess} from './access';

const writeStaff =
  (values, staffId) =>
  (dispatch, getState, {clock}) => {
    const now = clock.getCurrentTime().toISOString();
    const previous = selectStaff(getState(), staffId) ?? {
      id: uuid.v4(),
      createdAt: now,
    };
    const {fields, errors} = validateFields(staffSchema, {
      ...previous,
      ...values,
    });
    if (errors) {
      return {errors};
    }
    const record = {...previous, ...fields, updatedAt: now};
    dispatch(staffSaved(record));
    return {record};
  };

/** Adds a person when `staffId` is undefined. */
export const saveStaff = (values, staffId) =>
  requireAccess(
    staffId ? 'editRecords' : 'addStaff',
    staffId,
    writeStaff(values, staffId),
  );

/** A null `endDate` resumes the employment. */
export const setEmploymentEnd = (staffId, endDate) =>
  writeStaff({endDate}, staffId);

export const deleteStaff =
  staffId =>
  (dispatch, getState, {sharedFiles, storage}) => {
    dispatch(staffDeleted(staffId));
    // Exported and quarantined files can hold this person's data too.
    return Promise.allSettled([
      sharedFiles.clearFiles(),
      storage.eraseQuarantine(),
    ]);
  };
