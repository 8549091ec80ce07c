// The ledger is everything that the app stores. docs/storage-format.md lists
// the fields of each record.
import {countRecords} from './partitions';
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

/** Counts each collection's records that belong to the people in `staffIds`. */
export function countLedgerRecords(ledger, staffIds) {
  const countList = records =>
    records.filter(record => staffIds.includes(record.staffId)).length;
  const countPartitioned = collection =>
    staffIds.reduce((sum, id) => sum + countRecords(collection[id]), 0);
  return {
    deadlines: countList(ledger.deadlines),
    workEntries: countPartitioned(ledger.workEntries),
    leaveEntries: countList(ledger.leaveEntries),
    evaluationNotes: countPartitioned(ledger.evaluationNotes),
  };
}
