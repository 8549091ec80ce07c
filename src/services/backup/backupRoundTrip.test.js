import fc from 'fast-check';
import {
  DEADLINE_TYPES,
  LANGUAGE_SETTINGS,
  LEAVE_TYPES,
  PAY_TYPES,
  ROLES,
} from '@constants/options';
import {fromDayNumber} from '@domain/calendar';
import {createEmptyLedger} from '@domain/ledger';
import {insertRecords} from '@domain/partitions';
import {validateLeaveEntry, validateWorkEntry} from '@domain/recordValidation';
import {
  deadlineSchema,
  evaluationNoteSchema,
  staffSchema,
  validateFields,
} from '@domain/schemas';
import {parseBackup, serializeBackup} from './backupFormat';
import {readBackupRecords} from './backupRecords';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';

const text = fc.string({
  unit: fc.oneof(
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    fc.constantFrom(...'مريم田中 "\\\n%', '\ud83d', '\ufeff'),
  ),
});
// Sixty days around a new year, so that entries meet and span partitions.
const date = fc.integer({min: 20790, max: 20850}).map(fromDayNumber);
const time = fc
  .nat(1439)
  .map(minutes => new Date(minutes * 60000).toISOString().slice(11, 16));
const hundredths = max => fc.nat(max * 100).map(number => number / 100);
const list = fields => fc.array(fc.record(fields));

// What a user could type into the forms, valid or not.
const personInput = fc.record({
  profile: fc.record({
    name: text,
    role: fc.constantFrom(...ROLES),
    roleOther: text,
    startDate: date,
    endDate: fc.constantFrom(null, '2030-01-01'),
    payType: fc.constantFrom(...PAY_TYPES),
    rate: fc.option(hundredths(9999999)),
    currency: fc.constantFrom('AED', 'jpy'),
    annualEntitlementDays: fc.option(fc.nat(365)),
  }),
  deadlines: list({
    type: fc.constantFrom(...DEADLINE_TYPES),
    label: text,
    expiryDate: date,
    notes: text,
    remindersOn: fc.boolean(),
    previousExpiryDates: fc.array(date),
  }),
  work: list({
    date,
    start: time,
    end: time,
    breakMinutes: fc.nat(90),
    note: text,
  }),
  leave: list({
    type: fc.constantFrom(...LEAVE_TYPES),
    startDate: date,
    endDate: date,
    note: text,
  }),
  notes: list({date, text}),
});

/** Builds a ledger from the input that the forms' validation accepts. */
function createRecords(people, settings, dailyRestHours) {
  const {entitlement, ...records} = {...createEmptyLedger(), settings};
  Object.assign(records.referenceValues.dailyRestHours, {
    value: dailyRestHours,
    userEdited: true,
  });
  let idCount = 0;
  const createId = () =>
    `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;

  for (const person of people) {
    const {fields: profile} = validateFields(staffSchema, person.profile);
    if (!profile) {
      continue;
    }
    const staffId = createId();
    const listAccepted = ({fields}, otherFields) =>
      fields ? [{id: createId(), staffId, ...fields, ...otherFields}] : [];
    records.staff.push({
      id: staffId,
      ...profile,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    });
    for (const {previousExpiryDates, ...values} of person.deadlines) {
      const result = validateFields(deadlineSchema, values);
      records.deadlines.push(
        ...listAccepted(result, {
          previousExpiryDates,
          scheduledNotificationIds: [],
        }),
      );
    }
    for (const values of person.leave) {
      const ownLeave = records.leaveEntries.filter(
        entry => entry.staffId === staffId,
      );
      records.leaveEntries.push(
        ...listAccepted(validateLeaveEntry(values, ownLeave)),
      );
    }
    for (const values of person.work) {
      const result = validateWorkEntry(values, records.workEntries[staffId]);
      records.workEntries = insertRecords(
        records.workEntries,
        listAccepted(result),
      );
    }
    for (const values of person.notes) {
      const result = validateFields(evaluationNoteSchema, values);
      records.evaluationNotes = insertRecords(
        records.evaluationNotes,
        listAccepted(result),
      );
    }
  }
  return records;
}

test('save then restore gives the same records', async () => {
  const settings = fc.record({
    language: fc.constantFrom(...LANGUAGE_SETTINGS),
    weekStartDay: fc.nat(6),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(personInput, {maxLength: 3}),
      settings,
      hundredths(24),
      async (...input) => {
        const records = createRecords(...input);
        const backup = parseBackup(serializeBackup(records, TIMESTAMP));
        expect(await readBackupRecords(backup, () => {})).toEqual({
          createdAt: TIMESTAMP,
          records,
        });
      },
    ),
  );
});
