// The ledger is everything that the app stores. docs/storage-format.md lists
// the fields of each record.
import {applyBundledDefaults} from './referenceValues';

const MONDAY = 1;

export function createEmptyLedger() {
  return {
    staff: [],
    deadlines: [],
    leaveEntries: [],
    // Partitioned collections. See partitions.js.
    workEntries: {},
    evaluationNotes: {},
    referenceValues: applyBundledDefaults({}),
    entitlement: {
      state: 'free',
      productId: null,
      expiresAt: null,
      lastCheckedAt: null,
    },
    settings: {
      language: 'system',
      weekStartDay: MONDAY,
      firstLaunchDone: false,
      // Set just before the app restarts to change its layout direction.
      directionRestart: null,
    },
  };
}
