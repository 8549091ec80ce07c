import {createSelector} from '@reduxjs/toolkit';
import {selectSettings} from './session';

export const selectReferenceValues = state => state.ledger.referenceValues;

export const selectAnnualLeaveDays = state =>
  selectReferenceValues(state).annualLeaveDays.value;

export const selectRestRules = createSelector(
  [
    state => selectReferenceValues(state).dailyRestHours.value,
    state => selectReferenceValues(state).weeklyRestDays.value,
    state => selectSettings(state).weekStartDay,
  ],
  (dailyRestHours, weeklyRestDays, weekStartDay) => ({
    dailyRestHours,
    weeklyRestDays,
    weekStartDay,
  }),
);
