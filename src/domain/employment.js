import {MAX_DATE} from '@constants/limits';
import {
  addDays,
  addMonths,
  addYears,
  clampDate,
  countDaysBetween,
  countFullMonthsBetween,
  getEarlierDate,
  getYear,
  isInRange,
} from './calendar';

export function isFormerStaff(staff, today) {
  return isAfterEmployment(staff, today);
}

export function getEmploymentRange(staff) {
  return {startDate: staff.startDate, endDate: staff.endDate ?? MAX_DATE};
}

export function isEmployedOn(staff, date) {
  return isInRange(date, getEmploymentRange(staff));
}

export function isAfterEmployment(staff, date) {
  return date > getEmploymentRange(staff).endDate;
}

/** Returns the date nearest to `today` in `range`, then within the employment. */
export function suggestDateInRange(staff, range, today) {
  return clampDate(clampDate(today, range), getEmploymentRange(staff));
}

/** Returns `today`, or the last working day once that has passed. */
export function getLatestEmploymentDate(staff, today) {
  return getEarlierDate(today, getEmploymentRange(staff).endDate);
}

/**
 * Returns the range of the employment year that contains `date`, or of the
 * first year when `date` is before the start date.
 */
export function getEmploymentYear(staff, date) {
  const calendarYearCount = getYear(date) - getYear(staff.startDate);
  const isBeforeAnniversary =
    date < addYears(staff.startDate, calendarYearCount);
  const yearIndex = Math.max(
    0,
    isBeforeAnniversary ? calendarYearCount - 1 : calendarYearCount,
  );
  return {
    startDate: addYears(staff.startDate, yearIndex),
    endDate: addDays(addYears(staff.startDate, yearIndex + 1), -1),
  };
}

/** Lists the employment years that `range` touches, ascending. */
export function listEmploymentYears(staff, range) {
  const years = [getEmploymentYear(staff, range.startDate)];
  while (years.at(-1).endDate < range.endDate) {
    years.push(getEmploymentYear(staff, addDays(years.at(-1).endDate, 1)));
  }
  return years;
}

/** Counts from `startDate` to `endDate`, both included. */
export function calculateServiceLength({startDate, endDate}) {
  const dayAfterEnd = addDays(endDate, 1);
  const monthCount = countFullMonthsBetween(startDate, dayAfterEnd);
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: countDaysBetween(addMonths(startDate, monthCount), dayAfterEnd),
  };
}
