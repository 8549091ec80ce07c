// State that describes this run of the app. None of it is stored.
import {createSlice} from '@reduxjs/toolkit';

export const NORMAL_RECOVERY_STATUS = {
  stopReason: null,
  restoredCopySavedAt: null,
  damagedPartitions: [],
};

export function createSessionState({today, systemLocale}) {
  return {
    today,
    systemLocale,
    isLaunched: false,
    opensOnSettings: false,
    // null until storage has been read.
    recoveryStatus: null,
    hasSaveFailed: false,
    // null until the system has been asked.
    notificationPermission: null,
    purchaseResultCount: 0,
  };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {},
  reducers: {
    sessionChanged(session, {payload: changes}) {
      Object.assign(session, changes);
    },
    purchaseResultReceived(session) {
      session.purchaseResultCount += 1;
    },
  },
});

export const {sessionChanged, purchaseResultReceived} = sessionSlice.actions;
