import {createEmptyLedger} from '@domain/ledger';
import {ledgerLoaded} from '../slices/ledgerActions';
import {sessionChanged} from '../slices/sessionSlice';

export const readLedger =
  () =>
  async (dispatch, getState, {storage}) => {
    const {ledger, recoveryStatus} = await storage.loadLedger();
    dispatch(ledgerLoaded(ledger ?? createEmptyLedger()));
    dispatch(sessionChanged({recoveryStatus}));
  };

/** Resolves to whether the current ledger is on disk. */
export const persistLedger =
  options =>
  async (dispatch, getState, {storage}) => {
    const hasSaved = await storage.saveLedger(getState().ledger, options).then(
      () => true,
      () => false,
    );
    dispatch(sessionChanged({hasSaveFailed: !hasSaved}));
    return hasSaved;
  };
