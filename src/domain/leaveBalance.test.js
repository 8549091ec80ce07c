import fc from 'fast-check';
import {dateArbitrary, toIsoDate} from '../../tests/support/arbitraries';
import {createLeaveEntry, createStaff} from '../../tests/support/factories';
import {addDays, listDates} from './calendar';
import {calculateLeaveBalance, getRemainingFraction} from './leaveBalance';

function calculateBalance(overrides) {
  return calculateLeaveBalance({
    staff: createStaff({startDate: '2025-07-01'}),
    leaveEntries: [],
    annualLeaveDays: 30,
    referenceDate: '2027-01-10',
    ...overrides,
  });
}

test('annual leave booked for the 3rd to the 7th leaves 25 of 30 days', () => {
  const leaveEntries = [createLeaveEntry('2027-03-03', '2027-03-07')];

  expect(calculateBalance({leaveEntries})).toEqual({
    yearStartDate: '2026-07-01',
    yearEndDate: '2027-06-30',
    entitlementDays: 30,
    annualUsedDays: 5,
    annualRemainingDays: 25,
    sickUsedDays: 0,
  });
});

test.each([
  ['2027-06-30', 11, 19],
  ['2027-07-01', 19, 11],
])(
  'leave across an anniversary counts in the year of %s for %i days',
  (referenceDate, annualUsedDays, annualRemainingDays) => {
    const leaveEntries = [createLeaveEntry('2027-06-20', '2027-07-19')];

    expect(calculateBalance({leaveEntries, referenceDate})).toMatchObject({
      annualUsedDays,
      annualRemainingDays,
    });
  },
);

test('sick leave is totalled and leaves the annual balance whole', () => {
  const leaveEntries = [
    createLeaveEntry('2027-01-04', '2027-01-06', {type: 'sick'}),
  ];

  expect(calculateBalance({leaveEntries})).toMatchObject({
    annualRemainingDays: 30,
    sickUsedDays: 3,
  });
});

test('the balance can be negative', () => {
  const leaveEntries = [createLeaveEntry('2027-01-01', '2027-02-02')];

  expect(calculateBalance({leaveEntries}).annualRemainingDays).toBe(-3);
});

test('unused days do not carry over', () => {
  const leaveEntries = [createLeaveEntry('2026-01-01', '2026-01-05')];

  expect(calculateBalance({leaveEntries}).annualRemainingDays).toBe(30);
});

test.each([
  [null, 30],
  [0, 0],
  [21, 21],
])('an override of %s gives %i days', (annualEntitlementDays, expectedDays) => {
  const staff = createStaff({annualEntitlementDays});

  expect(calculateBalance({staff}).entitlementDays).toBe(expectedDays);
});

test('days before the start date count in the first year', () => {
  const leaveEntries = [createLeaveEntry('2025-06-28', '2025-07-02')];

  expect(
    calculateBalance({leaveEntries, referenceDate: '2025-08-01'})
      .annualUsedDays,
  ).toBe(5);
});

test('a referenceDate before the start date gives the first year', () => {
  expect(calculateBalance({referenceDate: '2023-01-01'}).yearStartDate).toBe(
    '2025-07-01',
  );
});

test.each([
  [15, 30, 0.5],
  [-3, 30, 0],
  [0, 0, 0],
])(
  '%i of %i days is the fraction %d',
  (annualRemainingDays, entitlementDays, expected) => {
    expect(getRemainingFraction({annualRemainingDays, entitlementDays})).toBe(
      expected,
    );
  },
);

/** Counts the anniversaries of `startDate` up to and including `date`. */
function countAnniversaries(startDate, date) {
  const [year, month, day] = startDate.split('-').map(Number);
  const anniversaries = Array.from({length: 10}, (_, index) => {
    const sameDay = toIsoDate(year + index + 1, month - 1, day);
    const lastDayOfMonth = toIsoDate(year + index + 1, month, 0);
    return sameDay < lastDayOfMonth ? sameDay : lastDayOfMonth;
  });
  return anniversaries.filter(anniversary => anniversary <= date).length;
}

test('used days equal a day-by-day count', () => {
  const entryArbitrary = fc
    .tuple(dateArbitrary, fc.nat(365), fc.constantFrom('annual', 'sick'))
    .map(([date, dayCount, type]) =>
      createLeaveEntry(date, addDays(date, dayCount), {type}),
    );

  fc.assert(
    fc.property(
      fc.oneof(dateArbitrary, fc.constant('2024-02-29')),
      fc.array(entryArbitrary, {maxLength: 4}),
      dateArbitrary,
      (startDate, leaveEntries, referenceDate) => {
        const yearIndex = countAnniversaries(startDate, referenceDate);
        const countDays = type =>
          leaveEntries
            .filter(entry => entry.type === type)
            .flatMap(listDates)
            .filter(date => countAnniversaries(startDate, date) === yearIndex)
            .length;
        const staff = createStaff({startDate});

        expect(
          calculateBalance({staff, leaveEntries, referenceDate}),
        ).toMatchObject({
          annualUsedDays: countDays('annual'),
          sickUsedDays: countDays('sick'),
        });
      },
    ),
  );
});
