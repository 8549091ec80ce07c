import {createDeadline} from '../../tests/support/factories';
import {addDays} from './calendar';
import {
  countDeadlinesDueWithin,
  createRenewedDeadline,
  getDeadlineGroup,
  sortByExpiry,
} from './deadlines';

const TODAY = '2027-01-10';

function createDeadlineDueIn(daysLeft) {
  return createDeadline({expiryDate: addDays(TODAY, daysLeft)});
}

test.each([
  [-1, 'expired'],
  [0, 'within7Days'],
  [7, 'within7Days'],
  [8, 'within30Days'],
  [30, 'within30Days'],
  [31, 'within60Days'],
  [60, 'within60Days'],
  [61, 'later'],
])('%i days left is in the group %s', (daysLeft, expectedGroup) => {
  expect(getDeadlineGroup(addDays(TODAY, daysLeft), TODAY)).toBe(expectedGroup);
});

test('the due count includes expired deadlines and the last day', () => {
  const deadlines = [-400, 0, 30, 31].map(createDeadlineDueIn);

  expect(countDeadlinesDueWithin(deadlines, 30, TODAY)).toBe(3);
});

test('an expired deadline sorts before upcoming ones', () => {
  const [expired, soon, later] = [-3, 5, 90].map(createDeadlineDueIn);

  expect(sortByExpiry([later, expired, soon])).toEqual([expired, soon, later]);
});

test('a renewal appends the old expiry date to the earlier ones', () => {
  const deadline = createDeadline({
    expiryDate: '2027-04-10',
    previousExpiryDates: ['2025-04-10'],
  });

  expect(createRenewedDeadline(deadline, '2029-04-10')).toEqual({
    ...deadline,
    expiryDate: '2029-04-10',
    previousExpiryDates: ['2025-04-10', '2027-04-10'],
  });
});
