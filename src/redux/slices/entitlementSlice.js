import {createSlice} from '@reduxjs/toolkit';
import {applyStoreAnswer} from '@domain/entitlement';
import {createEmptyLedger} from '@domain/ledger';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: createEmptyLedger().entitlement,
  reducers: {
    storeAnswered: (entitlement, {payload: {answer, checkedAt}}) =>
      applyStoreAnswer(entitlement, answer, checkedAt),
  },
});

export const {storeAnswered} = entitlementSlice.actions;
