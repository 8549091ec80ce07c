import fc from 'fast-check';
import {
  dateArbitrary,
  timelineArbitrary,
} from '../../tests/support/arbitraries';
import {createShiftEntry, STAFF_ID} from '../../tests/support/factories';
import {
  countRecords,
  insertRecords,
  listRecords,
  listRecordsBefore,
  listRecordsInRange,
  removeRecords,
} from './partitions';

const DECEMBER_ENTRY = createShiftEntry('2026-12-31');
const JANUARY_ENTRY = createShiftEntry('2027-01-01');
const COLLECTION = insertRecords({}, [DECEMBER_ENTRY, JANUARY_ENTRY]);

const entriesArbitrary = timelineArbitrary.map(timeline =>
  timeline.map(({entry}) => entry),
);
const nearbyDateArbitrary = fc.oneof(
  dateArbitrary,
  fc.constantFrom('2026-12-25', '2026-12-31', '2027-01-01', '2027-01-10'),
);

test('records are partitioned by person and year', () => {
  expect(COLLECTION).toEqual({
    [STAFF_ID]: {2026: [DECEMBER_ENTRY], 2027: [JANUARY_ENTRY]},
  });
});

test('an insertion keeps the identity of other partitions', () => {
  const result = insertRecords(COLLECTION, [createShiftEntry('2027-01-02')]);

  expect(result[STAFF_ID][2026]).toBe(COLLECTION[STAFF_ID][2026]);
});

test('a removal keeps the identity of other partitions', () => {
  const result = removeRecords(COLLECTION, [JANUARY_ENTRY]);

  expect(result[STAFF_ID][2026]).toBe(COLLECTION[STAFF_ID][2026]);
});

test('insertion and removal leave their argument unchanged', () => {
  insertRecords(COLLECTION, [createShiftEntry('2028-01-02')]);
  removeRecords(COLLECTION, [DECEMBER_ENTRY]);

  expect(listRecords(COLLECTION[STAFF_ID])).toEqual([
    DECEMBER_ENTRY,
    JANUARY_ENTRY,
  ]);
});

test('removing the last record leaves no empty partition or person', () => {
  expect(removeRecords(COLLECTION, [DECEMBER_ENTRY, JANUARY_ENTRY])).toEqual(
    {},
  );
});

describe('compared with a sorted list', () => {
  const createReversedPartitions = entries =>
    insertRecords({}, [...entries].reverse())[STAFF_ID];

  test('insertions and removals give the same records', () => {
    fc.assert(
      fc.property(
        entriesArbitrary,
        fc.array(fc.nat(39)),
        (entries, removedIndexes) => {
          const isRemoved = (_, index) => removedIndexes.includes(index);
          const expected = entries.filter(
            (entry, index) => !isRemoved(entry, index),
          );

          const collection = removeRecords(
            {[STAFF_ID]: createReversedPartitions(entries)},
            entries.filter(isRemoved),
          );

          expect(listRecords(collection[STAFF_ID])).toEqual(expected);
          expect(countRecords(collection[STAFF_ID])).toBe(expected.length);
        },
      ),
    );
  });

  test('listRecordsInRange equals a filter', () => {
    fc.assert(
      fc.property(
        entriesArbitrary,
        nearbyDateArbitrary,
        nearbyDateArbitrary,
        (entries, startDate, endDate) => {
          const partitions = createReversedPartitions(entries);

          expect(listRecordsInRange(partitions, {startDate, endDate})).toEqual(
            entries.filter(({date}) => date >= startDate && date <= endDate),
          );
        },
      ),
    );
  });

  test('listRecordsBefore returns every record of the last dates', () => {
    fc.assert(
      fc.property(
        entriesArbitrary,
        nearbyDateArbitrary,
        fc.integer({min: 1, max: 14}),
        (entries, limitDate, dateCount) => {
          const dates = [...new Set(entries.map(({date}) => date))]
            .filter(date => date < limitDate)
            .slice(-dateCount);
          const partitions = createReversedPartitions(entries);

          expect(listRecordsBefore(partitions, limitDate, dateCount)).toEqual(
            entries.filter(({date}) => dates.includes(date)),
          );
        },
      ),
    );
  });
});
