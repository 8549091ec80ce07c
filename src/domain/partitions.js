// Work entries and evaluation notes are held as
// `{[staffId]: {[year]: records}}`. Each array is one partition: it is sorted by
// date and start time, never empty, and stored as one file. An unchanged
// partition keeps its identity, which is how storage finds what to write.
//
// Partitions are frozen because Immer does not traverse a frozen value.
import {compareAscending, getYear, isInRange} from './calendar';

export const PARTITIONED_COLLECTIONS = ['workEntries', 'evaluationNotes'];

export function compareRecords(first, second) {
  return (
    compareAscending(first.date, second.date) ||
    compareAscending(first.start, second.start)
  );
}

/** Returns `collection` with `records` inserted. Neither argument is mutated. */
export function insertRecords(collection, records) {
  const result = {...collection};
  const unfrozenPartitions = new Set();
  for (const record of records) {
    const {staffId} = record;
    const year = getYear(record.date);
    if (!unfrozenPartitions.has(result[staffId]?.[year])) {
      const partition = [...(result[staffId]?.[year] ?? [])];
      result[staffId] = {...result[staffId], [year]: partition};
      unfrozenPartitions.add(partition);
    }
    result[staffId][year].push(record);
  }
  for (const partition of unfrozenPartitions) {
    Object.freeze(partition.sort(compareRecords));
  }
  return result;
}

/** Returns `collection` without `records`, which are matched by date and id. */
export function removeRecords(collection, records) {
  const result = {...collection};
  for (const {id, staffId, date} of records) {
    const year = getYear(date);
    const {[year]: partition = [], ...partitionsByYear} = result[staffId] ?? {};
    const remainingRecords = partition.filter(record => record.id !== id);
    if (remainingRecords.length > 0) {
      partitionsByYear[year] = Object.freeze(remainingRecords);
    }
    result[staffId] = partitionsByYear;
    if (Object.keys(partitionsByYear).length === 0) {
      delete result[staffId];
    }
  }
  return result;
}

/** Lists all of one person's records, ascending. */
export function listRecords(partitionsByYear = {}) {
  // Integer keys are enumerated in ascending order.
  return Object.values(partitionsByYear).flat();
}

export function countRecords(partitionsByYear = {}) {
  return Object.values(partitionsByYear).reduce(
    (recordCount, partition) => recordCount + partition.length,
    0,
  );
}

/** Lists one person's records from `range.startDate` to `range.endDate`. */
export function listRecordsInRange(partitionsByYear = {}, range) {
  const years = {
    startDate: getYear(range.startDate),
    endDate: getYear(range.endDate),
  };
  return Object.keys(partitionsByYear)
    .filter(year => isInRange(year, years))
    .flatMap(year =>
      partitionsByYear[year].filter(record => isInRange(record.date, range)),
    );
}

/** Lists the records of the last `dateCount` dates before `date`, ascending. */
export function listRecordsBefore(partitionsByYear = {}, date, dateCount) {
  const records = [];
  const dates = new Set();
  const years = Object.keys(partitionsByYear).filter(
    year => year <= getYear(date),
  );
  for (const year of years.reverse()) {
    const partition = partitionsByYear[year];
    for (let index = partition.length - 1; index >= 0; index -= 1) {
      const record = partition[index];
      if (record.date < date) {
        if (dates.add(record.date).size > dateCount) {
          return records.reverse();
        }
        records.push(record);
      }
    }
  }
  return records.reverse();
}
