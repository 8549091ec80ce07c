import {createSelector} from '@reduxjs/toolkit';
import {resolveLanguage} from '@translations/language';
import {createLocalizer} from '@translations/localizer';

export const selectToday = state => state.session.today;
export const selectSystemLocale = state => state.session.systemLocale;
export const selectSettings = state => state.ledger.settings;
export const selectRecoveryStatus = state => state.session.recoveryStatus;
export const selectHasSaveFailed = state => state.session.hasSaveFailed;
export const selectNotificationPermission = state =>
  state.session.notificationPermission;

/** False before storage is read and while the recovery screen stops the app. */
export const selectIsLedgerOpen = state =>
  selectRecoveryStatus(state)?.stopReason === null;

const selectLanguage = state =>
  resolveLanguage(
    selectSettings(state).language,
    selectSystemLocale(state).locales,
  );

export const selectLocalizer = createSelector(
  [selectLanguage, selectSystemLocale],
  createLocalizer,
);

/** True when the ledger opened, but older or with a partition missing. */
export function selectHasRecoveryNotice(state) {
  const status = selectRecoveryStatus(state);
  return (
    selectIsLedgerOpen(state) &&
    (status.restoredCopySavedAt !== null || status.damagedPartitions.length > 0)
  );
}
