// The backup file's outer structure. docs/export-and-backup.md describes it.
import {listRecords} from '@domain/partitions';
import {decodeUtf8, encodeUtf8} from '../utf8';
import {createBackupError} from './backupError';

export const BACKUP_FORMAT = 'sijil-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 25 * 1024 * 1024;

function listAllRecords(collection) {
  return Object.values(collection).flatMap(listRecords);
}

export function checkBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw createBackupError('tooLarge');
  }
}

/** Returns the bytes of the backup file of `ledger`. */
export function serializeBackup(ledger, createdAt) {
  const {language, weekStartDay} = ledger.settings;
  const backup = {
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
    workEntries: listAllRecords(ledger.workEntries),
    evaluationNotes: listAllRecords(ledger.evaluationNotes),
  };
  // UTF-8 holds three times as much Arabic within the limit as `\uXXXX` does.
  return encodeUtf8(JSON.stringify(backup));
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
