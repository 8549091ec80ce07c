// Synchronous equivalents of react-native-fs's native methods.
import {countBytes, getParentPath, truncateContents} from './fakeDisk';
import {PLATFORMS} from './fakeFileSystemPlatforms';

const FULL_DISK_WRITTEN_FRACTION = 0.5;

/** `faults` is `{isDiskFull, unreadablePaths}` and is read at every call. */
export function createFileOperations({platform, disk, faults, clock}) {
  const isIos = platform === 'ios';

  function createError(errorName, path) {
    const [code, message] = PLATFORMS[platform].errors[errorName];
    return Object.assign(new Error(`${message}, '${path}'`), {code});
  }

  function storeFile(path, base64) {
    const modifiedAt = clock.getCurrentTime().getTime();
    disk.files.set(path, {base64, modifiedAt});
  }

  function writeContents(path, base64, fullDiskErrorName) {
    if (disk.directories.has(path)) {
      throw createError(isIos ? 'writeFailed' : 'isDirectory', path);
    }
    if (!disk.directories.has(getParentPath(path))) {
      throw createError('openFailed', path);
    }
    if (faults.isDiskFull) {
      // Android truncates the file in place before the write fails.
      if (!isIos) {
        storeFile(path, truncateContents(base64, FULL_DISK_WRITTEN_FRACTION));
      }
      throw createError(fullDiskErrorName, path);
    }
    storeFile(path, base64);
  }

  function checkTransfer(sourcePath, destinationPath) {
    if (
      !disk.hasPath(sourcePath) ||
      !disk.directories.has(getParentPath(destinationPath))
    ) {
      throw createError('transferMissing', sourcePath);
    }
    if (isIos && disk.hasPath(destinationPath)) {
      throw createError('destinationExists', destinationPath);
    }
  }

  function describePath(path) {
    const file = disk.files.get(path);
    return {
      path,
      size: file ? countBytes(file.base64) : 0,
      mtime: file ? new Date(file.modifiedAt) : clock.getCurrentTime(),
      isFile: () => file !== undefined,
      isDirectory: () => file === undefined,
    };
  }

  return {
    exists: disk.hasPath,

    mkdir(path, options) {
      if (disk.files.has(path) && !isIos) {
        // Android checks only that something exists at the path.
        return;
      }
      if (disk.files.has(path) || (faults.isDiskFull && !disk.hasPath(path))) {
        throw createError('mkdirFailed', path);
      }
      disk.createDirectory(path);
      if (isIos && options?.NSURLIsExcludedFromBackupKey) {
        disk.directories.set(path, {isExcludedFromBackup: true});
      }
    },

    readDir(directoryPath) {
      if (!disk.directories.has(directoryPath)) {
        throw createError('listMissing', directoryPath);
      }
      if (faults.unreadablePaths.has(directoryPath)) {
        throw createError('listFailed', directoryPath);
      }
      // Neither platform sorts a listing, so callers must not rely on order.
      return disk
        .listChildPaths(directoryPath)
        .reverse()
        .map(path => ({
          name: path.slice(directoryPath.length + 1),
          ...describePath(path),
        }));
    },

    stat(path) {
      if (!disk.hasPath(path)) {
        throw createError('statMissing', path);
      }
      return describePath(path);
    },

    readFile(path) {
      if (!disk.files.has(path)) {
        const errorName = disk.hasPath(path) ? 'isDirectory' : 'openFailed';
        throw createError(errorName, path);
      }
      if (!faults.unreadablePaths.has(path)) {
        return disk.files.get(path).base64;
      }
      // iOS does not check the result of contentsAtPath and resolves nil.
      if (isIos) {
        return undefined;
      }
      throw createError('openFailed', path);
    },

    writeFile(path, base64) {
      writeContents(path, base64, 'writeFailed');
    },

    unlink(path) {
      if (!disk.hasPath(path)) {
        throw createError('unlinkMissing', path);
      }
      disk.removePath(path);
    },

    moveFile(sourcePath, destinationPath) {
      checkTransfer(sourcePath, destinationPath);
      disk.movePath(sourcePath, destinationPath);
    },

    copyFile(sourcePath, destinationPath) {
      checkTransfer(sourcePath, destinationPath);
      if (disk.directories.has(sourcePath)) {
        throw createError('isDirectory', sourcePath);
      }
      if (faults.unreadablePaths.has(sourcePath)) {
        throw createError('copyUnreadable', sourcePath);
      }
      const {base64} = disk.files.get(sourcePath);
      writeContents(destinationPath, base64, 'copyFailed');
    },
  };
}
