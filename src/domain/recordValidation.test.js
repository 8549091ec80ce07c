import {
  createLeaveEntry,
  createPartitions,
  createShiftEntry,
} from '../../tests/support/factories';
import {
  validateLeaveEntry,
  validateWorkEntries,
  validateWorkEntry,
} from './recordValidation';

describe('beside a saved entry on 31 December, 22:00 to 06:00', () => {
  const savedEntry = createShiftEntry('2026-12-31', '22:00-06:00');
  const partitions = createPartitions([savedEntry]);

  test.each([
    ['2027-01-01', '05:00-09:00'],
    ['2026-12-31', '18:00-22:01'],
    ['2026-12-31', '23:00-23:30'],
    ['2026-12-30', '23:00-22:30'],
  ])('%s %s is rejected, naming that entry', (date, times) => {
    expect(
      validateWorkEntry(createShiftEntry(date, times), partitions),
    ).toEqual({
      errors: {end: {code: 'workOverlap', conflict: savedEntry}},
    });
  });

  test.each([
    ['2027-01-01', '06:00-09:00'],
    ['2026-12-31', '18:00-22:00'],
    ['2026-12-31', '05:00-09:00'],
  ])('%s %s is valid', (date, times) => {
    expect(
      validateWorkEntry(createShiftEntry(date, times), partitions),
    ).toEqual({
      fields: expect.objectContaining({date}),
    });
  });
});

describe('validateWorkEntries', () => {
  test('returns the fields of every entry', () => {
    const entries = [
      createShiftEntry('2027-01-04'),
      createShiftEntry('2027-01-05'),
    ];

    expect(validateWorkEntries(entries, {}).fieldsList).toMatchObject([
      {date: '2027-01-04'},
      {date: '2027-01-05'},
    ]);
  });

  test('rejects all entries when two of them overlap', () => {
    const entries = [
      createShiftEntry('2027-01-04', '20:00-09:00'),
      createShiftEntry('2027-01-05', '08:00-17:00'),
    ];

    expect(validateWorkEntries(entries, {})).toEqual({
      errors: {
        end: {
          code: 'workOverlap',
          conflict: expect.objectContaining({date: '2027-01-04'}),
        },
      },
    });
  });
});

describe('validateLeaveEntry', () => {
  const savedEntry = createLeaveEntry('2027-03-03', '2027-03-07');

  test('counts both ends of the entry', () => {
    const values = {
      type: 'annual',
      startDate: '2027-03-08',
      endDate: '2027-03-12',
    };

    expect(validateLeaveEntry(values, [savedEntry]).fields.days).toBe(5);
  });

  test('rejects a shared day of either type, naming the other entry', () => {
    const values = {
      type: 'sick',
      startDate: '2027-03-07',
      endDate: '2027-03-09',
    };

    expect(validateLeaveEntry(values, [savedEntry])).toEqual({
      errors: {endDate: {code: 'leaveOverlap', conflict: savedEntry}},
    });
  });
});
