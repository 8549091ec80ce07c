import {createSelector} from '@reduxjs/toolkit';
import {isActionAllowed} from '@domain/access';
import {isFormerStaff} from '@domain/employment';
import {selectToday} from './session';

export const selectStaffId = (state, staffId) => staffId;
export const selectAllStaff = state => state.ledger.staff;
export const selectEntitlement = state => state.ledger.entitlement;

export const selectStaff = (state, staffId) =>
  selectAllStaff(state).find(member => member.id === staffId);

export const selectCurrentStaff = createSelector(
  [selectAllStaff, selectToday],
  (staff, today) => staff.filter(member => !isFormerStaff(member, today)),
);

export const selectFormerStaff = createSelector(
  [selectAllStaff, selectToday],
  (staff, today) => staff.filter(member => isFormerStaff(member, today)),
);

/** `action` is a rule name from domain/access.js. */
export const selectIsAllowed = (state, action, staffId) =>
  isActionAllowed(
    {
      entitlementState: selectEntitlement(state).state,
      staff: selectAllStaff(state),
      today: selectToday(state),
    },
    action,
    staffId,
  );
