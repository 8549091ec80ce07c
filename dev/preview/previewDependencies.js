import {createFakeBilling} from '../fakeBilling';
import {createFakeDependencies} from '../fakeDependencies';
import {createFakeFileSystem} from '../fakeFileSystem';
import {createFakeI18nManager} from '../fakeLayoutDirection';
import {createFakeLocale} from '../fakeLocale';
import {createFakeNotifications} from '../fakeNotifications';
import {chooseFile, downloadFiles} from './browserFiles';
import {readPhoneState, updatePhoneState} from './phoneState';

const PLATFORM = 'ios';

/** A running clock whose offset from real time survives a reload. */
function createPreviewClock(initialOffsetMs) {
  let clockOffsetMs = initialOffsetMs;
  return {
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    setCurrentTime(time) {
      clockOffsetMs = time === null ? 0 : time.getTime() - Date.now();
      updatePhoneState({clockOffsetMs});
    },
  };
}

function createPreviewBilling({entitlement, connection, purchaseOutcome}) {
  const billing = createFakeBilling({state: entitlement});
  const storeEntitlement = () =>
    updatePhoneState({entitlement: billing.getState()});
  billing.setConnection(connection);
  billing.setPurchaseOutcome(purchaseOutcome);
  billing.subscribeToUpdates(storeEntitlement);
  return {
    ...billing,
    purchase: productId =>
      billing.purchase(productId).finally(storeEntitlement),
    setState(state) {
      billing.setState(state);
      storeEntitlement();
    },
  };
}

/** Creates the fakes from their stored state, and stores their changes. */
export function createPreviewDependencies(snapshotStore) {
  const state = readPhoneState();
  const clock = createPreviewClock(state.clockOffsetMs);
  const locale = createFakeLocale({languageTag: state.systemLocale});
  const fileSystem = createFakeFileSystem({
    platform: PLATFORM,
    clock,
    snapshot: snapshotStore.initialSnapshot,
    onChange: snapshotStore.saveSnapshot,
  });
  fileSystem.setDiskFull(state.isDiskFull);

  return createFakeDependencies({
    clock,
    locale,
    fileSystem,
    billing: createPreviewBilling(state),
    notifications: createFakeNotifications({
      platform: PLATFORM,
      clock,
      snapshot: state.notifications,
      onChange: notifications => updatePhoneState({notifications}),
    }),
    i18nManager: createFakeI18nManager({
      locale,
      preferences: state.directionPreferences,
      onChange: directionPreferences =>
        updatePhoneState({directionPreferences}),
    }),
    onRestart: () => location.reload(),
    onShare: downloadFiles,
    chooseFile,
  });
}
