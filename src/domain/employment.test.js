import fc from 'fast-check';
import {dateArbitrary} from '../../tests/support/arbitraries';
import {createStaff} from '../../tests/support/factories';
import {addDays} from './calendar';
import {
  calculateServiceLength,
  getEmploymentYear,
  getLatestEmploymentDate,
  isEmployedOn,
  isFormerStaff,
  listEmploymentYears,
} from './employment';

const STAFF = createStaff({startDate: '2025-07-01', endDate: '2027-08-15'});

test.each([
  ['2027-08-15', '2027-08-15', false],
  ['2027-08-15', '2027-08-16', true],
  [null, '2027-08-16', false],
])('with endDate %s, isFormerStaff on %s is %s', (endDate, today, expected) => {
  expect(isFormerStaff(createStaff({endDate}), today)).toBe(expected);
});

test.each([
  ['2025-06-30', false],
  ['2025-07-01', true],
  ['2027-08-15', true],
  ['2027-08-16', false],
])('isEmployedOn %s is %s', (date, expected) => {
  expect(isEmployedOn(STAFF, date)).toBe(expected);
});

test('the latest employment date stops at the last working day', () => {
  expect(getLatestEmploymentDate(STAFF, '2027-12-01')).toBe('2027-08-15');
});

test.each([
  ['2027-02-27', '2026-02-28', '2027-02-27'],
  ['2027-02-28', '2027-02-28', '2028-02-28'],
  ['2028-02-28', '2027-02-28', '2028-02-28'],
  ['2028-02-29', '2028-02-29', '2029-02-27'],
])(
  'after a leap-day start, %s is in the year %s to %s',
  (date, startDate, endDate) => {
    const staff = createStaff({startDate: '2024-02-29'});

    expect(getEmploymentYear(staff, date)).toEqual({startDate, endDate});
  },
);

test('listEmploymentYears lists each year that a range touches', () => {
  const range = {startDate: '2026-06-30', endDate: '2026-07-01'};

  expect(listEmploymentYears(STAFF, range)).toEqual([
    {startDate: '2025-07-01', endDate: '2026-06-30'},
    {startDate: '2026-07-01', endDate: '2027-06-30'},
  ]);
});

describe('calculateServiceLength', () => {
  test.each([
    ['2027-01-10', '2027-01-10', {years: 0, months: 0, days: 1}],
    ['2026-07-01', '2027-06-30', {years: 1, months: 0, days: 0}],
    ['2025-07-01', '2027-08-15', {years: 2, months: 1, days: 15}],
    ['2027-01-31', '2027-02-27', {years: 0, months: 1, days: 0}],
  ])('counts %s to %s, both included', (startDate, endDate, expected) => {
    expect(calculateServiceLength({startDate, endDate})).toEqual(expected);
  });

  test('leaves from 0 to 30 days after the whole months', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(2000), (startDate, dayCount) => {
        const endDate = addDays(startDate, dayCount);

        const {days} = calculateServiceLength({startDate, endDate});

        expect(days).toBeGreaterThanOrEqual(0);
        expect(days).toBeLessThanOrEqual(30);
      }),
    );
  });
});
