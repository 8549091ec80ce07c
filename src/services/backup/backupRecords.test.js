import {createSampleLedger} from '../../../dev/sampleLedger';
import {parseBackup, serializeBackup} from './backupFormat';
import {readBackupRecords} from './backupRecords';

const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

function createBackup(workEntryCount = 20) {
  const ledger = createSampleLedger({
    staffCount: 2,
    workEntryCount,
    today: '2027-01-10',
  });
  return parseBackup(serializeBackup(ledger, '2027-01-10T09:00:00.000Z'));
}

const readBackup = backup => readBackupRecords(backup, () => {});

test.each([
  ['staff', 'id', '../manifest'],
  ['staff', 'name', ' '],
  ['staff', 'rate', -1],
  ['staff', 'createdAt', '2027-02-30T00:00:00.000Z'],
  ['deadlines', 'type', 'passport'],
  ['deadlines', 'previousExpiryDates', ['soon']],
  ['leaveEntries', 'endDate', '1999-01-01'],
  ['evaluationNotes', 'text', 'a'.repeat(4001)],
  ['workEntries', 'date', '2027-02-30'],
  ['workEntries', 'start', ['08:00']],
  ['workEntries', 'end', '24:00'],
  ['workEntries', 'breakMinutes', 600],
  ['workEntries', 'note', {}],
])(
  'an invalid %s %s is named with its record',
  async (collection, field, value) => {
    const backup = createBackup();
    backup[collection][1][field] = value;
    await expect(readBackup(backup)).rejects.toMatchObject({
      code: 'invalidRecord',
      details: {collection, recordNumber: 2, field},
    });
  },
);

test('an error names the person and the date', async () => {
  const backup = createBackup();
  backup.workEntries[0].end = 'late';
  await expect(readBackup(backup)).rejects.toMatchObject({
    details: {staffName: 'Maria Santos', date: backup.workEntries[0].date},
  });
});

test('a null record is invalid', async () => {
  const backup = createBackup();
  backup.staff[1] = null;
  await expect(readBackup(backup)).rejects.toMatchObject({
    code: 'invalidRecord',
    details: {collection: 'staff', recordNumber: 2},
  });
});

test('a repeated id rejects with code duplicateId', async () => {
  const backup = createBackup();
  backup.workEntries[3].id = backup.workEntries[0].id;
  await expect(readBackup(backup)).rejects.toMatchObject({
    code: 'duplicateId',
    details: {recordNumber: 4},
  });
});

test('a record without its person rejects with code missingStaff', async () => {
  const backup = createBackup();
  backup.deadlines[0].staffId = UNUSED_ID;
  await expect(readBackup(backup)).rejects.toMatchObject({
    code: 'missingStaff',
  });
});

test('an overnight overlap across the new year rejects with code overlap', async () => {
  const backup = createBackup();
  const [entry] = backup.workEntries;
  backup.workEntries = [
    {...entry, date: '2027-01-01', start: '05:00', end: '09:00'},
    {...entry, id: UNUSED_ID, date: '2026-12-31', start: '22:00', end: '06:00'},
  ];
  await expect(readBackup(backup)).rejects.toMatchObject({
    code: 'overlap',
    details: {collection: 'workEntries', recordNumber: 1, date: '2027-01-01'},
  });
});

test('overlapping leave rejects with code overlap', async () => {
  const backup = createBackup();
  backup.leaveEntries.push({...backup.leaveEntries[0], id: UNUSED_ID});
  await expect(readBackup(backup)).rejects.toMatchObject({
    code: 'overlap',
    details: {collection: 'leaveEntries'},
  });
});

test('a missing collection rejects with code incomplete', async () => {
  await expect(
    readBackup({...createBackup(), workEntries: undefined}),
  ).rejects.toMatchObject({code: 'incomplete'});
});

test('a week start outside 0 to 6 is invalid', async () => {
  const backup = createBackup();
  backup.settings.weekStartDay = 7;
  await expect(readBackup(backup)).rejects.toMatchObject({
    details: {collection: 'settings', field: 'weekStartDay'},
  });
});

test('a reference value outside its range is invalid', async () => {
  const backup = createBackup();
  backup.referenceValues.dailyRestHours.value = 25;
  await expect(readBackup(backup)).rejects.toMatchObject({
    details: {collection: 'referenceValues', field: 'value'},
  });
});

test('leave days are counted from the dates', async () => {
  const backup = createBackup();
  const {days} = backup.leaveEntries[0];
  backup.leaveEntries[0].days = 99;
  expect((await readBackup(backup)).records.leaveEntries[0].days).toBe(days);
});

test('unknown fields are dropped', async () => {
  const backup = createBackup();
  Object.assign(backup.staff[0], {nickname: 'M', constructor: 'x'});
  expect((await readBackup(backup)).records.staff).toEqual(
    createBackup().staff,
  );
});

test('a long file reports rising progress up to 1', async () => {
  const fractions = [];
  await readBackupRecords(createBackup(1200), fraction =>
    fractions.push(fraction),
  );
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});
