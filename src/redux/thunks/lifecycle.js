import {toLocalDate} from '@domain/calendar';
import {
  selectHasSaveFailed,
  selectIsLedgerOpen,
  selectSettings,
  selectSystemLocale,
} from '../selectors/session';
import {NORMAL_RECOVERY_STATUS, sessionChanged} from '../slices/sessionSlice';
import {refreshEntitlement} from './entitlement';
import {applyLayoutDirection} from './language';
import {refreshNotificationPermission, remindersInvalidated} from './reminders';
import {persistLedger, readLedger} from './storage';

/** Nothing waits for these, so a slow store never delays a screen. */
const startSystemQueries = () => dispatch => {
  dispatch(refreshNotificationPermission());
  dispatch(refreshEntitlement());
};

/** Resolves to whether the ledger opened. Also serves Retry after it did not. */
export const launchApp =
  () =>
  async (dispatch, getState, {sharedFiles}) => {
    sharedFiles.clearFiles();
    await dispatch(readLedger());
    const {directionRestart} = selectSettings(getState());
    const opensOnSettings = directionRestart?.returnsToSettings ?? false;
    if (selectIsLedgerOpen(getState())) {
      if (await dispatch(applyLayoutDirection({returnsToSettings: false}))) {
        return true;
      }
      dispatch(startSystemQueries());
    }
    dispatch(sessionChanged({isLaunched: true, opensOnSettings}));
    return selectIsLedgerOpen(getState());
  };

/** Leaves the recovery screen with an empty ledger. The old files are kept. */
export const startFreshLedger =
  () =>
  async (dispatch, getState, {storage}) => {
    await storage.quarantineLedger();
    dispatch(sessionChanged({recoveryStatus: NORMAL_RECOVERY_STATUS}));
    dispatch(startSystemQueries());
  };

export const refreshToday =
  () =>
  (dispatch, getState, {clock}) =>
    dispatch(sessionChanged({today: toLocalDate(clock.getCurrentTime())}));

export const handleForeground =
  () =>
  (dispatch, getState, {getSystemLocale, storage}) => {
    dispatch(refreshToday());
    if (!selectIsLedgerOpen(getState())) {
      return;
    }
    const systemLocale = getSystemLocale();
    const knownLocale = selectSystemLocale(getState());
    if (JSON.stringify(systemLocale) !== JSON.stringify(knownLocale)) {
      dispatch(sessionChanged({systemLocale}));
      dispatch(applyLayoutDirection({returnsToSettings: false}));
    }
    if (selectHasSaveFailed(getState())) {
      dispatch(persistLedger());
    }
    storage.pruneFiles();
    dispatch(remindersInvalidated());
    dispatch(startSystemQueries());
  };

/** Does not restart while a change cannot be saved, since that would lose it. */
export const restartAfterSave =
  () =>
  async (dispatch, getState, {restartApp}) => {
    if (!selectIsLedgerOpen(getState()) || (await dispatch(persistLedger()))) {
      restartApp();
    }
  };
