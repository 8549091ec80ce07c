// An in-memory react-native-fs for the tests and the preview, with controls
// that inject faults.
import {
  countBytes,
  createFakeDisk,
  decodeContents,
  encodeContents,
  normalizePath,
  truncateContents,
} from './fakeDisk';
import {createFileOperations} from './fakeFileOperations';
import {PLATFORMS} from './fakeFileSystemPlatforms';

const MUTATING_METHODS = [
  'mkdir',
  'writeFile',
  'unlink',
  'moveFile',
  'copyFile',
];
const DEFAULT_FLUSH_DELAY_MS = 60000;

// What a power cut leaves of a file that had not reached the flash.
const DAMAGE_FUNCTIONS = {
  intact: base64 => base64,
  missing: () => null,
  empty: () => '',
  truncated: base64 => truncateContents(base64, 0.5),
  zeroFilled: base64 => btoa('\0'.repeat(countBytes(base64))),
};

export const DAMAGE_TYPES = Object.keys(DAMAGE_FUNCTIONS);

function getEncoding(encodingOrOptions) {
  return typeof encodingOrOptions === 'string'
    ? encodingOrOptions
    : (encodingOrOptions?.encoding ?? 'utf8');
}

/**
 * `snapshot` is a result of `getSnapshot()`. `onChange(snapshot)` is called
 * after every call that can change the disk. `clock` dates the files.
 */
export function createFakeFileSystem({
  platform = 'ios',
  documentDirectoryPath = PLATFORMS[platform].documentDirectoryPath,
  snapshot,
  onChange,
  clock = {getCurrentTime: () => new Date()},
} = {}) {
  const {cachesDirectoryPath, temporaryDirectoryPath} = PLATFORMS[platform];
  const disk = createFakeDisk(snapshot ?? undefined);
  const faults = {isDiskFull: false, unreadablePaths: new Set()};
  const operations = createFileOperations({platform, disk, faults, clock});
  const calls = [];
  let scheduledStop = null;

  [documentDirectoryPath, cachesDirectoryPath, temporaryDirectoryPath]
    .map(normalizePath)
    .forEach(disk.createDirectory);

  function notifyChange() {
    onChange?.(disk.getSnapshot());
  }

  function stopProcess(method, path, contents) {
    const {callIndex, writtenFraction, onStop} = scheduledStop;
    const isInterruptedCall = calls.length - 1 === callIndex;
    if (isInterruptedCall && method === 'writeFile' && writtenFraction >= 0) {
      operations.writeFile(path, truncateContents(contents, writtenFraction));
    }
    onStop();
    return new Promise(() => {});
  }

  async function callMethod(method, rawPath, argument) {
    const path = normalizePath(rawPath);
    calls.push({method, path});
    if (scheduledStop && calls.length > scheduledStop.callIndex) {
      return stopProcess(method, path, argument);
    }
    try {
      return operations[method](path, argument);
    } finally {
      if (MUTATING_METHODS.includes(method)) {
        notifyChange();
      }
    }
  }

  /** `damageType` is one of `DAMAGE_TYPES`. */
  function damageFile(path, damageType) {
    const file = disk.files.get(path);
    const base64 = DAMAGE_FUNCTIONS[damageType](file.base64);
    if (base64 === null) {
      disk.files.delete(path);
    } else {
      disk.files.set(path, {...file, base64});
    }
    notifyChange();
  }

  return {
    DocumentDirectoryPath: documentDirectoryPath,
    CachesDirectoryPath: cachesDirectoryPath,
    TemporaryDirectoryPath: temporaryDirectoryPath,

    mkdir: (path, options) => callMethod('mkdir', path, options),
    exists: path => callMethod('exists', path),
    readDir: path => callMethod('readDir', path),
    readdir: async path =>
      (await callMethod('readDir', path)).map(item => item.name),
    stat: path => callMethod('stat', path),
    readFile: async (path, options) =>
      decodeContents(await callMethod('readFile', path), getEncoding(options)),
    // An encoding error is thrown synchronously, as in the real library.
    writeFile: (path, contents, options) =>
      callMethod(
        'writeFile',
        path,
        encodeContents(contents, getEncoding(options)),
      ),
    unlink: path => callMethod('unlink', path),
    moveFile: (path, destinationPath) =>
      callMethod('moveFile', path, normalizePath(destinationPath)),
    copyFile: (path, destinationPath) =>
      callMethod('copyFile', path, normalizePath(destinationPath)),

    // Controls. The real library has none of these.
    getSnapshot: disk.getSnapshot,
    listFilePaths: () => [...disk.files.keys()].sort(),
    /** Lists every call so far as `{method, path}`. */
    listCalls: () => [...calls],
    damageFile,

    setDiskFull(isDiskFull) {
      faults.isDiskFull = isDiskFull;
    },

    /** `path` is a file or a directory. */
    setUnreadable(path, isUnreadable = true) {
      faults.unreadablePaths[isUnreadable ? 'add' : 'delete'](path);
    },

    /**
     * Simulates a killed process: after `callOffset` more calls, no call takes
     * effect or settles until `resumeCalls()`. If the first of them is a
     * write, it leaves `writtenFraction` (0 to 1) of the file, or no file if
     * that is omitted. Resolves when the stop is reached.
     */
    stopAtCall(callOffset, {writtenFraction} = {}) {
      return new Promise(onStop => {
        const callIndex = calls.length + callOffset;
        scheduledStop = {callIndex, writtenFraction, onStop};
      });
    },

    /** Accepts new calls again. The stopped ones never settle. */
    resumeCalls() {
      scheduledStop = null;
    },

    /**
     * Damages each file written less than `flushDelayMs` ago, as
     * `getDamageType(path)` decides. Deletions and moves are not undone, which
     * is the worst case. The surviving files count as flushed.
     */
    cutPower({
      flushDelayMs = DEFAULT_FLUSH_DELAY_MS,
      getDamageType = () => 'zeroFilled',
    } = {}) {
      const flushedUntil = clock.getCurrentTime().getTime() - flushDelayMs;
      for (const [path, file] of [...disk.files]) {
        if (file.modifiedAt > flushedUntil && !file.isFlushed) {
          disk.files.set(path, {...file, isFlushed: true});
          damageFile(path, getDamageType(path));
        }
      }
    },
  };
}
