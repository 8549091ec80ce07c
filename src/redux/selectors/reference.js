import {createSelector} from '@reduxjs/toolkit';
import {createRestRules} from '@domain/referenceValues';
import {selectSettings} from './session';

export const selectReferenceValues = state => state.ledger.referenceValues;

export const selectAnnualLeaveDays = state =>
  selectReferenceValues(state).annualLeaveDays.value;

export const selectRestRules = createSelector(
  [selectReferenceValues, state => selectSettings(state).weekStartDay],
  createRestRules,
);
