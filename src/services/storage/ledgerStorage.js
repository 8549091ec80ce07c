// The ledger's storage. docs/storage-format.md describes the files and rules.
import {
  deletePath,
  getLedgerDirectory,
  getQuarantineDirectory,
  moveToQuarantine,
} from './directories';
import {findHighestSequence, sortInWriteOrder} from './fileNames';
import {readLedger} from './ledgerReader';
import {createLedgerWriter} from './ledgerWriter';

function createLoadResult(ledger, recoveryStatus) {
  return {
    ledger,
    recoveryStatus: {
      stopReason: null,
      restoredCopySavedAt: null,
      damagedPartitions: [],
      ...recoveryStatus,
    },
  };
}

function getNames(files) {
  return files.map(file => file.name);
}

function listAccessibleFiles(directory) {
  return directory.listFiles().catch(() => []);
}

/**
 * `fileSystem` is react-native-fs. `clock.getCurrentTime()` returns a `Date`.
 * The optional `clock.getMonotonicTime()` returns milliseconds and makes
 * retention independent of changes to the phone's clock while the app runs.
 */
export function createLedgerStorage({fileSystem, clock}) {
  const ledgerDirectory = getLedgerDirectory(fileSystem);
  const quarantineDirectory = getQuarantineDirectory(fileSystem);
  // `writer` is null before the first load and after a stop.
  let writer = null;
  let stopReason = null;
  let queueTail = Promise.resolve();
  let waitingSave = null;
  let pruneTimer = null;
  let isDisposed = false;

  function enqueueTask(runTask) {
    const result = queueTail.then(runTask);
    queueTail = result.catch(() => {});
    return result;
  }

  async function runPrune() {
    await writer?.pruneFiles();
    clearTimeout(pruneTimer);
    const delay = writer?.getNextPruneDelay() ?? null;
    if (delay !== null && !isDisposed) {
      pruneTimer = setTimeout(pruneFiles, delay);
    }
  }

  async function openWriter(files, stored) {
    const quarantinedFiles = await listAccessibleFiles(quarantineDirectory);
    const highestSequence = findHighestSequence(
      getNames([...files, ...quarantinedFiles]),
    );
    writer = createLedgerWriter({
      fileSystem,
      clock,
      highestSequence,
      files,
      stored,
    });
    stopReason = null;
  }

  function stopStorage(reason) {
    writer = null;
    stopReason = reason;
    return createLoadResult(null, {stopReason});
  }

  async function openLedger() {
    const files = await ledgerDirectory.listFiles();
    if (files.length === 0) {
      await openWriter(files);
      return createLoadResult(null);
    }
    const stored = await readLedger(fileSystem, getNames(files));
    if (stored.stopReason) {
      return stopStorage(stored.stopReason);
    }
    await openWriter(files, stored);
    const {ledger, manifest, isFallback, damagedPartitions} = stored;
    if (manifest.removesData) {
      // The removal lacks its second commit. If this one fails too, the next
      // save or launch supplies it.
      await writer.commitLedger(ledger, false).catch(() => {});
    }
    await runPrune();
    return createLoadResult(ledger, {
      restoredCopySavedAt: isFallback ? manifest.savedAt : null,
      damagedPartitions,
    });
  }

  function runLoad() {
    return openLedger().catch(() => stopStorage('inaccessible'));
  }

  async function runSave({ledger, removesData}) {
    if (!writer && !stopReason) {
      await runLoad();
    }
    if (stopReason) {
      throw new Error(`Storage is read-only: stopReason is ${stopReason}`);
    }
    try {
      await writer.commitLedger(ledger, removesData);
    } finally {
      await runPrune();
    }
  }

  /**
   * Resolves `{ledger, recoveryStatus}` and never rejects. `ledger` is null on
   * a fresh install and when `recoveryStatus.stopReason` is set.
   */
  function loadLedger() {
    return enqueueTask(runLoad);
  }

  /**
   * Resolves once `ledger`, or a later one, is on disk. `ledger` must never be
   * mutated: changes are found by identity. With `removesData`, what `ledger`
   * no longer holds leaves the disk after the retention period.
   */
  function saveLedger(ledger, {removesData = false} = {}) {
    waitingSave ??= {
      removesData: false,
      result: enqueueTask(() => {
        const save = waitingSave;
        waitingSave = null;
        return runSave(save);
      }),
    };
    waitingSave.ledger = ledger;
    waitingSave.removesData ||= removesData;
    return waitingSave.result;
  }

  /** Deletes the files whose retention has ended. Never rejects. */
  function pruneFiles() {
    return enqueueTask(runPrune);
  }

  /** Moves every ledger file to quarantine and starts an empty ledger. */
  function quarantineLedger() {
    return enqueueTask(async () => {
      const names = getNames(await ledgerDirectory.listFiles());
      // A partly moved directory must not be written to.
      stopStorage(stopReason ?? 'inaccessible');
      await moveToQuarantine(fileSystem, sortInWriteOrder(names));
      await openWriter([]);
    });
  }

  /** Lists the absolute paths of the ledger and quarantine files. */
  function listDamagedFilePaths() {
    return enqueueTask(async () => {
      const files = [
        ...(await listAccessibleFiles(ledgerDirectory)),
        ...(await listAccessibleFiles(quarantineDirectory)),
      ];
      return files.map(file => file.path).sort();
    });
  }

  /** Call only with the user's consent. Rejects if a file remains. */
  function eraseQuarantine() {
    return enqueueTask(async () => {
      await deletePath(fileSystem, quarantineDirectory.path);
      await writer?.deleteRejectedFiles();
    });
  }

  function dispose() {
    isDisposed = true;
    clearTimeout(pruneTimer);
  }

  return {
    loadLedger,
    saveLedger,
    pruneFiles,
    quarantineLedger,
    listDamagedFilePaths,
    eraseQuarantine,
    dispose,
  };
}
