import {compareAscending, countDaysBetween} from './calendar';

// The most days left that each group holds, in display order.
const MAX_DAYS_LEFT = {
  expired: -1,
  within7Days: 7,
  within30Days: 30,
  within60Days: 60,
  later: Infinity,
};

export const DEADLINE_GROUPS = Object.keys(MAX_DAYS_LEFT);

export function getDeadlineGroup(expiryDate, today) {
  const daysLeft = countDaysBetween(today, expiryDate);
  return DEADLINE_GROUPS.find(group => daysLeft <= MAX_DAYS_LEFT[group]);
}

/** Counts the deadlines that are expired or have at most `dayCount` days left. */
export function countDeadlinesDueWithin(deadlines, dayCount, today) {
  return deadlines.filter(
    ({expiryDate}) => countDaysBetween(today, expiryDate) <= dayCount,
  ).length;
}

export function sortByExpiry(deadlines) {
  return [...deadlines].sort((first, second) =>
    compareAscending(first.expiryDate, second.expiryDate),
  );
}

export function createRenewedDeadline(deadline, expiryDate) {
  return {
    ...deadline,
    expiryDate,
    previousExpiryDates: [...deadline.previousExpiryDates, deadline.expiryDate],
  };
}
