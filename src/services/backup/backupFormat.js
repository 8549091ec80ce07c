// The backup file's outer structure. docs/export-and-backup.md describes it.
import {PARTITIONED_COLLECTIONS} from '@domain/partitions';
import {decodeUtf8, encodeUtf8} from '../utf8';
import {createBackupError} from './backupError';

const BACKUP_FORMAT = 'sijil-backup';
const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 25 * 1024 * 1024;

/** Returns the JSON of the object or array `value`, without its brackets. */
function encodeContents(value) {
  // UTF-8 holds three times as much Arabic within the limit as `\uXXXX` does.
  return encodeUtf8(JSON.stringify(value).slice(1, -1));
}

// One non-ASCII character doubles the memory of a whole string, so partitions
// are encoded one by one.
function encodePartitions(collection) {
  return Object.values(collection)
    .flatMap(Object.values)
    .map(encodeContents)
    .join();
}

export function checkBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw createBackupError('tooLarge');
  }
}

/** Returns the bytes of the backup file of `ledger`. */
export function serializeBackup(ledger, createdAt) {
  const {language, weekStartDay} = ledger.settings;
  const unpartitionedFields = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    settings: {language, weekStartDay},
    referenceValues: ledger.referenceValues,
    staff: ledger.staff,
    deadlines: ledger.deadlines.map(
      ({scheduledNotificationIds, ...deadline}) => deadline,
    ),
    leaveEntries: ledger.leaveEntries,
  };
  const partitionedFields = PARTITIONED_COLLECTIONS.map(
    name => `"${name}":[${encodePartitions(ledger[name])}]`,
  );
  return `{${encodeContents(unpartitionedFields)},${partitionedFields.join()}}`;
}

function parseJson(bytes) {
  try {
    // trimStart removes a byte order mark.
    return JSON.parse(decodeUtf8(bytes).trimStart());
  } catch (error) {
    throw createBackupError('incomplete', {}, error);
  }
}

/** Returns the backup object in `bytes`. Its records are not yet validated. */
export function parseBackup(bytes) {
  const backup = parseJson(bytes);
  if (backup?.format !== BACKUP_FORMAT) {
    throw createBackupError('notBackup');
  }
  if (backup.formatVersion > BACKUP_FORMAT_VERSION) {
    throw createBackupError('newerVersion');
  }
  if (backup.formatVersion !== BACKUP_FORMAT_VERSION) {
    throw createBackupError('notBackup', {field: 'formatVersion'});
  }
  return backup;
}
