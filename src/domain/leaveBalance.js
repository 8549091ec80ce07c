import {MIN_DATE} from '@constants/limits';
import {
  addDays,
  countDaysInRange,
  intersectRanges,
  isInRange,
} from './calendar';
import {getEmploymentYear} from './employment';

export function findLeaveOn(leaveEntries, date) {
  return leaveEntries.find(entry => isInRange(date, entry));
}

/** Counts the days of `entry` that belong to the employment year `year`. */
export function countLeaveDaysInYear(staff, entry, year) {
  // The first year also takes the days before the start date.
  const countedRange =
    year.startDate === staff.startDate ? {...year, startDate: MIN_DATE} : year;
  return countDaysInRange(intersectRanges(entry, countedRange));
}

/**
 * Returns the balance of the employment year that contains `referenceDate`.
 * `leaveEntries` are that person's; `annualLeaveDays` is the reference value.
 */
export function calculateLeaveBalance({
  staff,
  leaveEntries,
  annualLeaveDays,
  referenceDate,
}) {
  const year = getEmploymentYear(staff, referenceDate);
  const countUsedDays = type =>
    leaveEntries
      .filter(entry => entry.type === type)
      .reduce(
        (sum, entry) => sum + countLeaveDaysInYear(staff, entry, year),
        0,
      );
  const entitlementDays = staff.annualEntitlementDays ?? annualLeaveDays;
  const annualUsedDays = countUsedDays('annual');
  return {
    yearStartDate: year.startDate,
    yearEndDate: year.endDate,
    entitlementDays,
    annualUsedDays,
    annualRemainingDays: entitlementDays - annualUsedDays,
    sickUsedDays: countUsedDays('sick'),
  };
}

/** Counts the annual leave after `date` in the employment year of `date`. */
export function countAnnualDaysAfter(staff, leaveEntries, date) {
  const range = {
    ...getEmploymentYear(staff, date),
    startDate: addDays(date, 1),
  };
  return leaveEntries
    .filter(entry => entry.type === 'annual')
    .reduce(
      (sum, entry) => sum + countDaysInRange(intersectRanges(entry, range)),
      0,
    );
}

/** Returns the share of the entitlement that remains, from 0 to 1. */
export function getRemainingFraction({annualRemainingDays, entitlementDays}) {
  return annualRemainingDays > 0 ? annualRemainingDays / entitlementDays : 0;
}
