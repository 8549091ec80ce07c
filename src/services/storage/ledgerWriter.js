// Every change to an opened ledger directory: commits, quarantine and pruning.
// The caller runs one method at a time.
import {PARTITIONED_COLLECTIONS} from '@domain/partitions';
import {createCommitHistory} from './commitHistory';
import {deletePath, getLedgerDirectory, moveToQuarantine} from './directories';
import {
  formatManifestName,
  formatPartitionKey,
  formatPartitionName,
  isManifestName,
  isPartitionName,
  sortInWriteOrder,
} from './fileNames';
import {stringifyAsciiJson, writeAsciiFile} from './jsonFile';
import {stringifyManifest} from './manifest';

const NO_STORED_LEDGER = {
  ledger: {staff: [], workEntries: {}, evaluationNotes: {}},
  partitions: [],
  rejectedNames: [],
  commits: [],
};

function hasRemovedStaff(previousStaff, staff) {
  return (
    previousStaff !== staff &&
    previousStaff.some(({id}) => !staff.some(person => person.id === id))
  );
}

/**
 * `files` is the directory's listing, `stored` the result of `readLedger` for
 * it, and `highestSequence` the highest number in use.
 */
export function createLedgerWriter({
  fileSystem,
  clock,
  highestSequence,
  files = [],
  stored = NO_STORED_LEDGER,
}) {
  const directory = getLedgerDirectory(fileSystem);
  const history = createCommitHistory(clock);
  let sequence = highestSequence;
  let rejectedNames = stored.rejectedNames;
  let isRemovalPending = false;
  let committedLedger = stored.ledger;
  let namesByPartition = new Map(
    stored.partitions.map(({name, records}) => [records, name]),
  );

  for (const {name, size} of files) {
    const isLedgerFile = isManifestName(name) || isPartitionName(name);
    if (isLedgerFile && !rejectedNames.includes(name)) {
      history.addFile(name, Number(size));
    }
  }
  for (const {fileNames, savedAt} of stored.commits) {
    history.addCommit(fileNames, clock.getCurrentTime() - new Date(savedAt));
  }

  async function writeFile(name, text) {
    // Indexed first, so that the next prune deletes a partial file.
    history.addFile(name, text.length);
    await writeAsciiFile(fileSystem, directory.getFilePath(name), text);
  }

  async function writePartition(partition, records) {
    const name = formatPartitionName(formatPartitionKey(partition), sequence);
    if (!isPartitionName(name)) {
      throw new TypeError(`Invalid staffId or year in file name ${name}`);
    }
    await writeFile(name, stringifyAsciiJson(records));
    return name;
  }

  /** Writes what changed and returns the file name of every partition. */
  async function writeChangedPartitions(ledger) {
    const names = new Map();
    for (const collection of PARTITIONED_COLLECTIONS) {
      for (const [staffId, partitions] of Object.entries(ledger[collection])) {
        for (const year of Object.keys(partitions)) {
          const records = partitions[year];
          if (records.length > 0) {
            const name =
              namesByPartition.get(records) ??
              (await writePartition({collection, staffId, year}, records));
            names.set(records, name);
          }
        }
      }
    }
    return names;
  }

  async function writeCommit(ledger, removesData) {
    sequence += 1;
    await directory.create();
    const names = await writeChangedPartitions(ledger);
    const partitionFiles = [...names.values()];
    const manifestName = formatManifestName(sequence);
    const savedAt = clock.getCurrentTime().toISOString();
    await writeFile(
      manifestName,
      stringifyManifest({ledger, savedAt, removesData, partitionFiles}),
    );
    history.addCommit(partitionFiles.concat(manifestName));
    committedLedger = ledger;
    namesByPartition = names;
  }

  /**
   * Two commits are always retained, so a removal commits twice: then neither
   * of the newest two names the removed data.
   */
  async function commitLedger(ledger, removesData) {
    // The flag outlives a failed write, so that a retry need not repeat it.
    isRemovalPending ||= removesData;
    if (
      isRemovalPending ||
      hasRemovedStaff(committedLedger.staff, ledger.staff)
    ) {
      await writeCommit(ledger, true);
      isRemovalPending = false;
    }
    await writeCommit(ledger, false);
  }

  async function quarantineRejectedFiles() {
    await moveToQuarantine(fileSystem, rejectedNames);
    rejectedNames = [];
  }

  /** Deletes the rejected files that could not be moved to quarantine. */
  async function deleteRejectedFiles() {
    for (const name of rejectedNames) {
      await deletePath(fileSystem, directory.getFilePath(name));
    }
    rejectedNames = [];
  }

  async function deleteFile(name) {
    await deletePath(fileSystem, directory.getFilePath(name));
    history.removeFile(name);
  }

  /** Never rejects. What fails is attempted again by the next prune. */
  async function pruneFiles() {
    await quarantineRejectedFiles().catch(() => {});
    // In reverse write order, a manifest is deleted before its partitions.
    const names = sortInWriteOrder(history.collectExpiredFiles()).reverse();
    for (const name of names) {
      await deleteFile(name).catch(() => {});
    }
  }

  return {
    commitLedger,
    pruneFiles,
    deleteRejectedFiles,
    getNextPruneDelay: history.getNextPruneDelay,
  };
}
