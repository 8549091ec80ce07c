// Decides which commits stay on disk. A commit is `{writtenAt, ...}`, with
// `writtenAt` in milliseconds, and every list of commits is oldest first.

// react-native-fs never calls fsync. A commit is assumed to have reached the
// flash once it is this old.
export const RETENTION_MS = 60000;

const MIN_COMMIT_COUNT = 2;
const PRUNE_MARGIN_MS = 1000;
const MAX_DOWNSAMPLED_GAP_MS = 5000;

function findNewestFlushedIndex(commits, now) {
  return commits
    .map(commit => now - commit.writtenAt >= RETENTION_MS)
    .lastIndexOf(true);
}

/** Keeps the newest flushed commit, every later one, and at least two. */
export function dropExpiredCommits(commits, now) {
  const firstIndex = Math.min(
    findNewestFlushedIndex(commits, now),
    commits.length - MIN_COMMIT_COUNT,
  );
  return commits.slice(Math.max(0, firstIndex));
}

/**
 * Drops each commit whose neighbours are at most `MAX_DOWNSAMPLED_GAP_MS` apart,
 * except the oldest and the newest two.
 */
export function downsampleCommits(commits) {
  const retainedCommits = [];
  commits.forEach((commit, index) => {
    const isRedundant =
      index > 0 &&
      index < commits.length - MIN_COMMIT_COUNT &&
      commits[index + 1].writtenAt - retainedCommits.at(-1).writtenAt <=
        MAX_DOWNSAMPLED_GAP_MS;
    if (!isRedundant) {
      retainedCommits.push(commit);
    }
  });
  return retainedCommits;
}

/**
 * Returns the milliseconds until the next of `commits` is flushed, which
 * expires the one before it, or `null` if no commit can expire.
 */
export function getNextPruneDelay(commits, now) {
  if (commits.length <= MIN_COMMIT_COUNT) {
    return null;
  }
  const age = Math.max(0, now - commits[1].writtenAt);
  return Math.max(0, RETENTION_MS - age) + PRUNE_MARGIN_MS;
}
