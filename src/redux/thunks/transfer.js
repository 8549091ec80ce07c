// Moving records out of and into the app: exports and backup files.
import {createLocalizer} from '@translations/localizer';
import {selectLedger} from '../selectors/records';
import {
  selectIsLedgerOpen,
  selectSystemLocale,
  selectToday,
} from '../selectors/session';
import {selectIsAllowed} from '../selectors/staff';
import {ledgerReplaced} from '../slices/ledgerActions';
import {startFreshLedger} from './lifecycle';
import {persistLedger} from './storage';

/** Resolves to `{paths, type}` for the share sheet. */
export const createExportFiles =
  ({language, ...options}) =>
  (dispatch, getState, {exporter}) => {
    const state = getState();
    return exporter.createExportFiles({
      ...options,
      ledger: selectLedger(state),
      today: selectToday(state),
      includesPay: selectIsAllowed(state, 'estimatePay'),
      localizer: createLocalizer(language, selectSystemLocale(state)),
    });
  };

export const createBackupFile =
  () =>
  (dispatch, getState, {backupFiles}) =>
    backupFiles.createBackupFile(selectLedger(getState()));

/**
 * Replaces every record with `records`. The entitlement belongs to this phone's
 * store account, so it is kept. Rejects, and changes nothing, if the save fails.
 */
export const replaceRecords = records => async (dispatch, getState) => {
  if (!selectIsLedgerOpen(getState())) {
    await dispatch(startFreshLedger());
  }
  const previousLedger = selectLedger(getState());
  const {entitlement, settings} = previousLedger;
  dispatch(
    ledgerReplaced({
      ...records,
      entitlement,
      settings: {...settings, ...records.settings, firstLaunchDone: true},
    }),
  );
  if (!(await dispatch(persistLedger()))) {
    dispatch(ledgerReplaced(previousLedger));
    throw new Error('The restored ledger could not be saved.');
  }
};
