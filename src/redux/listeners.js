// The side effects of state changes: saving, reconciling reminders and
// applying a postponed layout direction.
import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {
  selectHasRecoveryNotice,
  selectIsLedgerOpen,
  selectLocalizer,
} from './selectors/session';
import {ledgerLoaded, ledgerReplaced} from './slices/ledgerActions';
import {notificationIdsChanged, recordSlices} from './slices/recordSlices';
import {applyLayoutDirection} from './thunks/language';
import {reconcileReminders, remindersInvalidated} from './thunks/reminders';
import {persistLedger} from './thunks/storage';

const RECONCILIATION_RETRY_DELAYS_MS = [2000, 15000, 60000];

// Storage detects a deleted person by itself.
const isDataRemoval = isAnyOf(
  ledgerReplaced,
  ...Object.values(recordSlices).map(slice => slice.actions.recordsRemoved),
);

const REMINDER_INPUT_SELECTORS = [
  state => state.ledger.deadlines,
  state => state.ledger.staff,
  state => state.ledger.entitlement.state,
  state => state.session.notificationPermission,
  state => state.session.today,
  selectLocalizer,
];

function needsSave(action, state, previousState) {
  return (
    state.ledger !== previousState.ledger &&
    !ledgerLoaded.match(action) &&
    selectIsLedgerOpen(state)
  );
}

function needsReconciliation(action, state, previousState) {
  // The permission is first read after the ledger opens, which starts the
  // launch reconciliation.
  if (!selectIsLedgerOpen(state)) {
    return false;
  }
  return (
    remindersInvalidated.match(action) ||
    (!notificationIdsChanged.match(action) &&
      REMINDER_INPUT_SELECTORS.some(
        selectInput => selectInput(state) !== selectInput(previousState),
      ))
  );
}

function dismissesRecoveryNotice(action, state, previousState) {
  return (
    selectHasRecoveryNotice(previousState) && !selectHasRecoveryNotice(state)
  );
}

export function createListeners() {
  const listeners = createListenerMiddleware();

  listeners.startListening({
    predicate: needsSave,
    effect: (action, {dispatch}) =>
      dispatch(persistLedger({removesData: isDataRemoval(action)})),
  });

  listeners.startListening({
    predicate: needsReconciliation,
    async effect(action, {cancelActiveListeners, delay, dispatch}) {
      cancelActiveListeners();
      let hasSucceeded = await dispatch(reconcileReminders());
      for (const delayMs of RECONCILIATION_RETRY_DELAYS_MS) {
        if (!hasSucceeded) {
          await delay(delayMs);
          hasSucceeded = await dispatch(reconcileReminders());
        }
      }
    },
  });

  listeners.startListening({
    predicate: dismissesRecoveryNotice,
    effect: (action, {dispatch}) =>
      dispatch(applyLayoutDirection({returnsToSettings: false})),
  });

  return listeners;
}
