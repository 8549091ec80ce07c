// Immutable ledger edits for the storage tests.
import {insertRecords, listRecords, removeRecords} from '@domain/partitions';

let createdEntryCount = 0;

export function createWorkEntry(overrides) {
  createdEntryCount += 1;
  return {
    id: `entry-${createdEntryCount}`,
    date: '2027-01-10',
    start: '08:00',
    end: '17:00',
    breakMinutes: 60,
    note: null,
    ...overrides,
  };
}

/** Adds an entry for the first person, unless `overrides` names another. */
export function addWorkEntry(ledger, overrides) {
  const entry = createWorkEntry({staffId: ledger.staff[0].id, ...overrides});
  return {...ledger, workEntries: insertRecords(ledger.workEntries, [entry])};
}

/** Moves the first person's latest entry to `date`. */
export function moveWorkEntry(ledger, date) {
  const entry = listRecords(ledger.workEntries[ledger.staff[0].id]).at(-1);
  const otherEntries = removeRecords(ledger.workEntries, [entry]);
  return {
    ...ledger,
    workEntries: insertRecords(otherEntries, [{...entry, date}]),
  };
}

export function deleteStaffMember(ledger, staffId) {
  const isRetained = record => record.staffId !== staffId;
  const omitStaffId = collection =>
    Object.fromEntries(
      Object.entries(collection).filter(([id]) => id !== staffId),
    );
  return {
    ...ledger,
    staff: ledger.staff.filter(person => person.id !== staffId),
    deadlines: ledger.deadlines.filter(isRetained),
    leaveEntries: ledger.leaveEntries.filter(isRetained),
    workEntries: omitStaffId(ledger.workEntries),
    evaluationNotes: omitStaffId(ledger.evaluationNotes),
  };
}
