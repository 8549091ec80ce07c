import {createSlice} from '@reduxjs/toolkit';
import {createEmptyLedger} from '@domain/ledger';
import {createDefaultReferenceValue} from '@domain/referenceValues';

export const referenceValuesSlice = createSlice({
  name: 'referenceValues',
  initialState: createEmptyLedger().referenceValues,
  reducers: {
    referenceValueEdited(values, {payload: {key, value, today}}) {
      Object.assign(values[key], {
        value,
        lastReviewed: today,
        userEdited: true,
      });
    },
    referenceValueReset(values, {payload: key}) {
      values[key] = createDefaultReferenceValue(key);
    },
  },
});

export const {referenceValueEdited, referenceValueReset} =
  referenceValuesSlice.actions;
