// Validates a parsed backup file and builds the ledger's collections from it.
import {compareAscending, doRangesOverlap} from '@domain/calendar';
import {insertRecords, listRecords} from '@domain/partitions';
import {applyBundledDefaults, REFERENCE_KEYS} from '@domain/referenceValues';
import {doWorkEntriesOverlap} from '@domain/workHours';
import {mapInChunks} from '../mapInChunks';
import {createBackupError} from './backupError';
import {
  checkField,
  createWorkEntryReader,
  isDate,
  isTimestamp,
  isUuid,
  readDeadline,
  readEvaluationNote,
  readLeaveEntry,
  readReferenceValue,
  readSettings,
  readStaff,
} from './recordReaders';

const CHUNK_SIZE = 500;
// In reading order.
const COLLECTIONS = [
  'staff',
  'deadlines',
  'leaveEntries',
  'evaluationNotes',
  'workEntries',
];

/** Returns the error details for the record at `index` of `collection`. */
function describeRecord(backup, collection, index) {
  const values = backup[collection][index] ?? {};
  const {name} =
    collection === 'staff'
      ? values
      : (backup.staff.find(({id}) => id === values.staffId) ?? {});
  return {
    collection,
    recordNumber: index + 1,
    staffName: (typeof name === 'string' && name) || undefined,
    date: [values.date, values.expiryDate, values.startDate].find(isDate),
  };
}

function addErrorDetails(error, details) {
  return createBackupError(
    error.code ?? 'invalidRecord',
    {...details, ...error.details},
    error,
  );
}

/** `staffIds` is null for the staff collection itself. */
function readCollection(backup, collection, options) {
  const {readRecord, staffIds, onProgress} = options;
  const ids = new Set();

  function readIdentifiedRecord(values, index) {
    try {
      checkField('id', isUuid(values?.id));
      if (ids.has(values.id)) {
        throw createBackupError('duplicateId', {field: 'id'});
      }
      ids.add(values.id);
      if (staffIds && !staffIds.has(values.staffId)) {
        throw createBackupError('missingStaff', {field: 'staffId'});
      }
      return readRecord(values);
    } catch (error) {
      throw addErrorDetails(error, describeRecord(backup, collection, index));
    }
  }

  return mapInChunks(backup[collection], readIdentifiedRecord, {
    chunkSize: CHUNK_SIZE,
    onProgress,
  });
}

/** In one person's records in start order, any overlap shows between neighbours. */
function checkOverlaps(backup, collection, sortedRecords, doRecordsOverlap) {
  const conflict = sortedRecords.find((record, index) => {
    const previousRecord = sortedRecords[index - 1];
    return (
      previousRecord?.staffId === record.staffId &&
      doRecordsOverlap(previousRecord, record)
    );
  });
  if (conflict) {
    const index = backup[collection].findIndex(({id}) => id === conflict.id);
    throw createBackupError(
      'overlap',
      describeRecord(backup, collection, index),
    );
  }
}

function sortByStaffAndStart(leaveEntries) {
  return [...leaveEntries].sort(
    (first, second) =>
      compareAscending(first.staffId, second.staffId) ||
      compareAscending(first.startDate, second.startDate),
  );
}

function readReferenceValues(values) {
  return applyBundledDefaults(
    Object.fromEntries(
      REFERENCE_KEYS.map(key => [key, readReferenceValue(key, values[key])]),
    ),
  );
}

function readSection(backup, collection, readValues) {
  try {
    return readValues(backup[collection] ?? {});
  } catch (error) {
    throw addErrorDetails(error, {collection});
  }
}

/** Resolves `{createdAt, records}`, or rejects at the first invalid record. */
export async function readBackupRecords(backup, onProgress) {
  checkField('createdAt', isTimestamp(backup.createdAt));
  for (const collection of COLLECTIONS) {
    if (!Array.isArray(backup[collection])) {
      throw createBackupError('incomplete', {collection});
    }
  }
  const settings = readSection(backup, 'settings', readSettings);
  const referenceValues = readSection(
    backup,
    'referenceValues',
    readReferenceValues,
  );

  const totalCount = COLLECTIONS.reduce(
    (sum, collection) => sum + backup[collection].length,
    0,
  );
  let finishedCount = 0;
  async function readRecords(collection, readRecord, staffIds) {
    const recordCount = backup[collection].length;
    const records = await readCollection(backup, collection, {
      readRecord,
      staffIds,
      onProgress: fraction =>
        onProgress((finishedCount + fraction * recordCount) / totalCount),
    });
    finishedCount += recordCount;
    return records;
  }

  const staff = await readRecords('staff', readStaff, null);
  const ids = new Set(staff.map(({id}) => id));
  const deadlines = await readRecords('deadlines', readDeadline, ids);
  const leaveEntries = await readRecords('leaveEntries', readLeaveEntry, ids);
  const evaluationNotes = insertRecords(
    {},
    await readRecords('evaluationNotes', readEvaluationNote, ids),
  );
  const workEntries = insertRecords(
    {},
    await readRecords('workEntries', createWorkEntryReader(), ids),
  );

  const sortedLeave = sortByStaffAndStart(leaveEntries);
  checkOverlaps(backup, 'leaveEntries', sortedLeave, doRangesOverlap);
  const sortedWork = Object.values(workEntries).flatMap(listRecords);
  checkOverlaps(backup, 'workEntries', sortedWork, doWorkEntriesOverlap);

  onProgress(1);
  return {
    createdAt: backup.createdAt,
    records: {
      staff,
      deadlines,
      leaveEntries,
      workEntries,
      evaluationNotes,
      referenceValues,
      settings,
    },
  };
}
