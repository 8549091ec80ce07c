// The in-memory index of the ledger directory: its commits, and how many of
// them name each file. With it, a prune neither lists nor reads the directory.
import {
  dropExpiredCommits,
  getNextPruneDelay,
  downsampleCommits,
} from './retention';

// Above this size of files that only earlier commits name, commits are downsampled.
// It keeps the directory within Android's backup quota.
const MAX_SUPERSEDED_BYTES = 4000000;

export function createCommitHistory(clock) {
  const filesByName = new Map();
  const unreferencedNames = new Set();
  let commits = [];
  let referencedByteCount = 0;
  let currentByteCount = 0;

  function getTime() {
    return clock.getMonotonicTime?.() ?? clock.getCurrentTime().getTime();
  }

  function addFile(name, byteCount) {
    filesByName.set(name, {name, byteCount, referenceCount: 0});
    unreferencedNames.add(name);
  }

  function removeFile(name) {
    filesByName.delete(name);
    unreferencedNames.delete(name);
  }

  /** Names that were not passed to `addFile` are ignored. */
  function addCommit(fileNames, ageMs = 0) {
    const files = [];
    currentByteCount = 0;
    for (const name of fileNames) {
      const file = filesByName.get(name);
      if (file) {
        if (file.referenceCount === 0) {
          unreferencedNames.delete(name);
          referencedByteCount += file.byteCount;
        }
        file.referenceCount += 1;
        currentByteCount += file.byteCount;
        files.push(file);
      }
    }
    commits.push({writtenAt: getTime() - ageMs, files});
  }

  function releaseFile(file) {
    file.referenceCount -= 1;
    if (file.referenceCount === 0) {
      unreferencedNames.add(file.name);
      referencedByteCount -= file.byteCount;
    }
  }

  function retainCommits(retainedCommits) {
    const retainedSet = new Set(retainedCommits);
    for (const commit of commits) {
      if (!retainedSet.has(commit)) {
        commit.files.forEach(releaseFile);
      }
    }
    commits = retainedCommits;
  }

  /** Applies the retention rules and lists the files that no commit names. */
  function collectExpiredFiles() {
    const now = getTime();
    // After the clock moves backwards, a commit's retention starts again.
    // Otherwise it would stay until the clock caught up.
    for (const commit of commits) {
      commit.writtenAt = Math.min(commit.writtenAt, now);
    }
    retainCommits(dropExpiredCommits(commits, now));
    if (referencedByteCount - currentByteCount > MAX_SUPERSEDED_BYTES) {
      retainCommits(downsampleCommits(commits));
    }
    return [...unreferencedNames];
  }

  return {
    addFile,
    removeFile,
    addCommit,
    collectExpiredFiles,
    getNextPruneDelay: () => getNextPruneDelay(commits, getTime()),
  };
}
