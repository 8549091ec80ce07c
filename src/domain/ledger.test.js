import {
  createDeadline,
  createLeaveEntry,
  createShiftEntry,
  STAFF_ID,
} from '../../tests/support/factories';
import {countLedgerRecords, createEmptyLedger} from './ledger';
import {insertRecords} from './partitions';

test('a new ledger is free, follows the system language and starts weeks on Monday', () => {
  expect(createEmptyLedger()).toMatchObject({
    entitlement: {state: 'free'},
    settings: {language: 'system', weekStartDay: 1, firstLaunchDone: false},
  });
});

test('countLedgerRecords counts only the given people', () => {
  const ledger = {
    ...createEmptyLedger(),
    deadlines: [createDeadline(), createDeadline({staffId: 'other'})],
    leaveEntries: [createLeaveEntry('2027-03-03', '2027-03-07')],
    workEntries: insertRecords({}, [
      createShiftEntry('2026-12-31'),
      createShiftEntry('2027-01-01'),
      createShiftEntry('2027-01-01', '08:00-17:00', {staffId: 'other'}),
    ]),
  };

  expect(countLedgerRecords(ledger, [STAFF_ID])).toEqual({
    deadlines: 1,
    workEntries: 2,
    leaveEntries: 1,
    evaluationNotes: 0,
  });
});
