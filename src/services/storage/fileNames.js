import {PARTITIONED_COLLECTIONS} from '@domain/partitions';

const MANIFEST_NAME = /^manifest-\d+\.json$/;
const PARTITION_NAME = new RegExp(
  `^(${PARTITIONED_COLLECTIONS.join('|')})-([\\w-]+)-(\\d{4})-\\d+\\.json$`,
);
const SEQUENCE_SUFFIX = /-(\d+)\.json$/;

export function formatManifestName(sequence) {
  return `manifest-${sequence}.json`;
}

export function isManifestName(name) {
  return MANIFEST_NAME.test(name);
}

/** Returns the prefix that all versions of one partition's file share. */
export function formatPartitionKey({collection, staffId, year}) {
  return `${collection}-${staffId}-${year}`;
}

export function formatPartitionName(partitionKey, sequence) {
  return `${partitionKey}-${sequence}.json`;
}

export function isPartitionName(name) {
  return PARTITION_NAME.test(name);
}

/** `name` must satisfy `isPartitionName`. */
export function parsePartitionName(name) {
  const [, collection, staffId, year] = PARTITION_NAME.exec(name);
  return {collection, staffId, year};
}

export function getPartitionKey(partitionName) {
  return partitionName.slice(0, partitionName.lastIndexOf('-'));
}

/** Returns 0 for a name without a sequence number. */
export function getSequence(name) {
  return Number(SEQUENCE_SUFFIX.exec(name)?.[1] ?? 0);
}

export function findHighestSequence(names) {
  return names.reduce(
    (highestSequence, name) => Math.max(highestSequence, getSequence(name)),
    0,
  );
}

/**
 * Orders `names` as they were written: by sequence, with each manifest after
 * its partitions.
 */
export function sortInWriteOrder(names) {
  return [...names].sort(
    (first, second) =>
      getSequence(first) - getSequence(second) ||
      Number(isManifestName(first)) - Number(isManifestName(second)),
  );
}
