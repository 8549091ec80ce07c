import {toLocalDate} from '@domain/calendar';
import {readFileBytes} from '../fileBytes';
import {PICKED_COPY_NAME} from '../sharedFiles';
import {createBackupError} from './backupError';
import {checkBackupSize, parseBackup, serializeBackup} from './backupFormat';
import {readBackupRecords} from './backupRecords';

export function createBackupFiles({
  fileSystem,
  documentPicker,
  sharedFiles,
  clock,
}) {
  /** Rejects with `code` 'tooLarge' rather than write what cannot be restored. */
  async function createBackupFile(ledger) {
    const now = clock.getCurrentTime();
    const bytes = serializeBackup(ledger, now.toISOString());
    checkBackupSize(bytes.length);
    const name = `sijil-backup-${toLocalDate(now)}.json`;
    const paths = await sharedFiles.writeFiles([{name, bytes}]);
    return {paths, type: 'application/json'};
  }

  async function pickFile() {
    try {
      // No type filter: mail and chat apps often relabel a JSON attachment.
      const [file] = await documentPicker.pick();
      return file;
    } catch (error) {
      if (error.code === documentPicker.errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  }

  async function copyToCache({uri}) {
    const [{status, localUri, copyError}] = await documentPicker.keepLocalCopy({
      files: [{uri, fileName: PICKED_COPY_NAME}],
      destination: 'cachesDirectory',
    });
    if (status !== 'success') {
      throw new Error(`keepLocalCopy failed with copyError: ${copyError}`);
    }
    return decodeURIComponent(localUri.replace('file://', ''));
  }

  /** Resolves the bytes of the picked file, or null on cancel. */
  async function readPickedFile() {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    checkBackupSize(file.size);
    // Android would report an empty file as a failed copy.
    if (file.size === 0) {
      return '';
    }
    const path = await copyToCache(file);
    try {
      // Some Android providers report no size for the original.
      checkBackupSize((await fileSystem.stat(path)).size);
      return await readFileBytes(fileSystem, path);
    } finally {
      // A copy that remains is removed by clearFiles at the next launch.
      const directory = path.slice(0, path.lastIndexOf('/'));
      await fileSystem.unlink(directory).catch(() => {});
    }
  }

  /** Resolves `{createdAt, records}`, or null on cancel. Changes nothing. */
  async function pickBackupFile({onProgress = () => {}} = {}) {
    const bytes = await readPickedFile().catch(error => {
      throw error.code === 'tooLarge'
        ? error
        : createBackupError('unreadable', {}, error);
    });
    if (bytes === null) {
      return null;
    }
    onProgress(0);
    return readBackupRecords(parseBackup(bytes), onProgress);
  }

  return {createBackupFile, pickBackupFile};
}
