// Records for the acceptance tests, whose today is Sunday 10 January 2027. The
// ids are UUIDs, as a backup file requires. Records belong to MARIA by default.
import {randomUUID} from 'node:crypto';
import {createEmptyLedger} from '@domain/ledger';
import {insertRecords} from '@domain/partitions';
import {
  createDeadline,
  createLeaveEntry,
  createShiftEntry,
  createStaff,
} from './factories';

export const MARIA = createStaff({id: randomUUID(), name: 'Maria Santos'});

export const RAVI = createStaff({
  id: randomUUID(),
  name: 'Ravi Kumar',
  role: 'driver',
  startDate: '2026-03-01',
  payType: 'hourly',
  rate: 25,
  createdAt: '2026-03-01T08:00:00.000Z',
  updatedAt: '2026-03-01T08:00:00.000Z',
});

function addIds(overrides) {
  return {id: randomUUID(), staffId: MARIA.id, ...overrides};
}

export function buildDeadline(expiryDate, overrides) {
  return createDeadline(addIds({expiryDate, ...overrides}));
}

/** `times` is like '08:00-17:00'. */
export function buildShift(date, times, overrides) {
  return createShiftEntry(date, times, addIds(overrides));
}

export function buildLeave(startDate, endDate, overrides) {
  return createLeaveEntry(startDate, endDate, addIds(overrides));
}

export function buildNote(date, text, overrides) {
  return addIds({date, text, ...overrides});
}

/** Every collection is a plain list. */
export function buildLedger({
  staff = [MARIA],
  deadlines = [],
  leaveEntries = [],
  workEntries = [],
  evaluationNotes = [],
  settings,
} = {}) {
  const emptyLedger = createEmptyLedger();
  return {
    ...emptyLedger,
    staff,
    deadlines,
    leaveEntries,
    workEntries: insertRecords({}, workEntries),
    evaluationNotes: insertRecords({}, evaluationNotes),
    settings: {...emptyLedger.settings, firstLaunchDone: true, ...settings},
  };
}

/** MARIA and RAVI, each with one record of every kind. */
export function buildFullHousehold() {
  const ravi = {staffId: RAVI.id};
  return {
    staff: [MARIA, RAVI],
    deadlines: [
      buildDeadline('2027-04-10', {remindersOn: true}),
      buildDeadline('2027-06-01', {
        ...ravi,
        type: 'contract',
        remindersOn: true,
      }),
    ],
    leaveEntries: [
      buildLeave('2026-12-03', '2026-12-07'),
      buildLeave('2026-11-01', '2026-11-02', ravi),
    ],
    workEntries: [
      buildShift('2027-01-08', '08:00-17:00'),
      buildShift('2027-01-07', '09:00-13:00', ravi),
    ],
    evaluationNotes: [
      buildNote('2027-01-05', 'Patient with the children'),
      buildNote('2027-01-06', 'Always punctual', ravi),
    ],
  };
}
