import {createSelector} from '@reduxjs/toolkit';
import {compareAscending} from '@domain/calendar';
import {calculateLeaveBalance} from '@domain/leaveBalance';
import {selectAnnualLeaveDays} from './reference';
import {selectStaff, selectStaffId} from './staff';

/** Latest first. */
export const selectLeaveEntries = createSelector(
  [state => state.ledger.leaveEntries, selectStaffId],
  (entries, staffId) =>
    entries
      .filter(entry => entry.staffId === staffId)
      .sort((first, second) =>
        compareAscending(second.startDate, first.startDate),
      ),
);

export const selectLeaveBalance = createSelector(
  [
    selectStaff,
    selectLeaveEntries,
    selectAnnualLeaveDays,
    (state, staffId, referenceDate) => referenceDate,
  ],
  (staff, leaveEntries, annualLeaveDays, referenceDate) =>
    calculateLeaveBalance({
      staff,
      leaveEntries,
      annualLeaveDays,
      referenceDate,
    }),
);
