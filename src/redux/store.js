import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {toLocalDate} from '@domain/calendar';
import {applyBundledDefaults} from '@domain/referenceValues';
import {createListeners} from './listeners';
import {entitlementSlice} from './slices/entitlementSlice';
import {ledgerLoaded, ledgerReplaced} from './slices/ledgerActions';
import {recordSlices} from './slices/recordSlices';
import {referenceValuesSlice} from './slices/referenceValuesSlice';
import {createSessionState, sessionSlice} from './slices/sessionSlice';
import {settingsSlice} from './slices/settingsSlice';
import {staffSlice} from './slices/staffSlice';

const reduceCollections = combineReducers({
  staff: staffSlice.reducer,
  deadlines: recordSlices.deadlines.reducer,
  leaveEntries: recordSlices.leaveEntries.reducer,
  workEntries: recordSlices.workEntries.reducer,
  evaluationNotes: recordSlices.evaluationNotes.reducer,
  referenceValues: referenceValuesSlice.reducer,
  entitlement: entitlementSlice.reducer,
  settings: settingsSlice.reducer,
});

function reduceLedger(ledger, action) {
  if (ledgerLoaded.match(action) || ledgerReplaced.match(action)) {
    const referenceValues = applyBundledDefaults(
      action.payload.referenceValues,
    );
    return {...action.payload, referenceValues};
  }
  return reduceCollections(ledger, action);
}

/** `state.ledger` has exactly the shape that storage saves and loads. */
export function createAppStore(services) {
  const session = createSessionState({
    today: toLocalDate(services.clock.getCurrentTime()),
    systemLocale: services.getSystemLocale(),
  });
  return configureStore({
    reducer: {ledger: reduceLedger, session: sessionSlice.reducer},
    preloadedState: {session},
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners().middleware),
  });
}
