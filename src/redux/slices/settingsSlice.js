import {createSlice} from '@reduxjs/toolkit';
import {createEmptyLedger} from '@domain/ledger';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createEmptyLedger().settings,
  reducers: {
    settingsChanged(settings, {payload: changes}) {
      Object.assign(settings, changes);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
