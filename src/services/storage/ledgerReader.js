// Chooses and reads the best commit in the ledger directory. Writes nothing.
import {getLedgerDirectory} from './directories';
import {
  getPartitionKey,
  getSequence,
  isManifestName,
  isPartitionName,
  parsePartitionName,
  sortInWriteOrder,
} from './fileNames';
import {readJsonFile} from './jsonFile';
import {
  hasValidPartitionNames,
  isNewerFormat,
  isValidManifest,
  pickUnpartitionedFields,
} from './manifest';

/**
 * Returns a function that reads each ledger file at most once. It resolves
 * `null` for a damaged file and rejects for one that cannot be opened.
 */
function createFileReader(fileSystem, names) {
  const directory = getLedgerDirectory(fileSystem);
  const listedNames = new Set(names);
  const readsByName = new Map();

  async function readFile(name) {
    try {
      return await readJsonFile(fileSystem, directory.getFilePath(name));
    } catch (error) {
      if (error instanceof SyntaxError) {
        return null;
      }
      throw error;
    }
  }

  return name => {
    if (!readsByName.has(name)) {
      readsByName.set(name, listedNames.has(name) ? readFile(name) : null);
    }
    return readsByName.get(name);
  };
}

function isUsableManifest(manifest) {
  return isValidManifest(manifest) && hasValidPartitionNames(manifest);
}

async function readCandidate(readFile, manifestName, manifest) {
  const contents = await Promise.all(manifest.partitionFiles.map(readFile));
  const partitions = [];
  const damagedNames = [];
  manifest.partitionFiles.forEach((name, index) => {
    const records = contents[index];
    if (Array.isArray(records) && records.length > 0) {
      partitions.push({name, records: Object.freeze(records)});
    } else {
      damagedNames.push(name);
    }
  });
  return {manifestName, manifest, partitions, damagedNames};
}

/** Finds the newest of the manifests with the fewest damaged partitions. */
async function findBestCandidate(readFile, manifestNames) {
  let best = null;
  for (const name of manifestNames) {
    const manifest = await readFile(name);
    if (isNewerFormat(manifest)) {
      return {stopReason: 'newerFormat'};
    }
    if (isUsableManifest(manifest)) {
      const candidate = await readCandidate(readFile, name, manifest);
      if (!best || candidate.damagedNames.length < best.damagedNames.length) {
        best = candidate;
      }
      if (best.damagedNames.length === 0) {
        break;
      }
    }
  }
  return best ?? {stopReason: 'damaged'};
}

function assembleLedger({manifest, partitions}) {
  const ledger = {
    ...pickUnpartitionedFields(manifest),
    workEntries: {},
    evaluationNotes: {},
  };
  for (const {name, records} of partitions) {
    const {collection, staffId, year} = parsePartitionName(name);
    ledger[collection][staffId] ??= {};
    ledger[collection][staffId][year] = records;
  }
  return ledger;
}

function describeCommit(manifestName, {savedAt, partitionFiles}) {
  return {savedAt, fileNames: [manifestName, ...partitionFiles]};
}

/** Describes the commits of `manifestNames`, omitting damaged manifests. */
async function readEarlierCommits(readFile, manifestNames, names, savedAt) {
  const commits = [];
  for (const manifestName of manifestNames) {
    try {
      const manifest = await readFile(manifestName);
      if (isUsableManifest(manifest)) {
        commits.unshift(describeCommit(manifestName, manifest));
      }
    } catch {
      // The ledger does not depend on this manifest. It may become readable
      // again, so every file that it could name is retained with it.
      const partitionFiles = names.filter(
        name =>
          isPartitionName(name) &&
          getSequence(name) <= getSequence(manifestName),
      );
      commits.unshift(describeCommit(manifestName, {savedAt, partitionFiles}));
    }
  }
  return commits;
}

/**
 * Reads the ledger from the files `names`. Resolves `{stopReason}` or:
 * - `ledger`, its `manifest` and its `partitions` as `{name, records}`
 * - `isFallback`: whether a newer manifest was rejected
 * - `damagedPartitions`: those that `ledger` lacks
 * - `rejectedNames`: the files to quarantine, in write order
 * - `commits`: the opened commit and the earlier ones, oldest first
 *
 * Rejects if a file that the ledger depends on cannot be opened.
 */
export async function readLedger(fileSystem, names) {
  const readFile = createFileReader(fileSystem, names);
  const manifestNames = sortInWriteOrder(
    names.filter(isManifestName),
  ).reverse();
  const candidate = await findBestCandidate(readFile, manifestNames);
  if (candidate.stopReason) {
    return candidate;
  }

  const {manifestName, manifest, partitions, damagedNames} = candidate;
  const manifestIndex = manifestNames.indexOf(manifestName);
  const isFallback = manifestIndex > 0;
  const sequence = getSequence(manifestName);
  const laterNames = names.filter(name => getSequence(name) > sequence);
  // An earlier version of a damaged partition may hold most of its records.
  const damagedKeys = damagedNames.map(getPartitionKey);
  const rejectedNames = new Set([
    ...(isFallback ? laterNames : []),
    ...names.filter(name => damagedKeys.includes(getPartitionKey(name))),
  ]);

  const commits = await readEarlierCommits(
    readFile,
    manifestNames.slice(manifestIndex + 1),
    names,
    manifest.savedAt,
  );
  // The partitions of an interrupted save are retained with the opened commit,
  // so that their sequence number stays visible until a higher one is written.
  commits.push({
    savedAt: manifest.savedAt,
    fileNames: [manifestName, ...manifest.partitionFiles, ...laterNames],
  });

  return {
    ledger: assembleLedger(candidate),
    manifest,
    partitions,
    isFallback,
    damagedPartitions: damagedNames.map(parsePartitionName),
    rejectedNames: sortInWriteOrder(rejectedNames),
    commits,
  };
}
