import {
  countDaysInRange,
  intersectRanges,
  isInRange,
  listMonthRanges,
  MINUTES_PER_HOUR,
} from './calendar';
import {getEmploymentRange} from './employment';
import {sumWorkMinutes} from './workHours';

// The least common multiple of 28, 29, 30 and 31.
const MONTH_DENOMINATOR = 377580;

/** Returns `rate` × `numerator` ÷ `denominator` in cents, rounded half up. */
function calculateCents(rate, numerator, denominator) {
  if (rate === null) {
    return null;
  }
  // The product can exceed Number.MAX_SAFE_INTEGER.
  const product = BigInt(Math.round(rate * 100)) * BigInt(numerator);
  return Number((product + BigInt(denominator / 2)) / BigInt(denominator));
}

function estimateHourlyPay(staff, workEntries, range) {
  const entries = workEntries.filter(entry => isInRange(entry.date, range));
  const workMinutes = sumWorkMinutes(entries);
  return {
    amountCents: calculateCents(staff.rate, workMinutes, MINUTES_PER_HOUR),
    workMinutes,
    workedDayCount: new Set(entries.map(entry => entry.date)).size,
  };
}

function estimateMonthlyPay(staff, range) {
  const paidRange = intersectRanges(range, getEmploymentRange(staff));
  const months = listMonthRanges(range).map(month => ({
    monthStartDate: month.startDate,
    countedDays: countDaysInRange(intersectRanges(month, paidRange)),
    daysInMonth: countDaysInRange(month),
  }));
  const numerator = months.reduce(
    (sum, {countedDays, daysInMonth}) =>
      sum + countedDays * (MONTH_DENOMINATOR / daysInMonth),
    0,
  );
  return {
    amountCents: calculateCents(staff.rate, numerator, MONTH_DENOMINATOR),
    months,
  };
}

/**
 * Returns `amountCents` (null when the rate is not set) with its breakdown:
 * `workMinutes` and `workedDayCount` for hourly pay, `months` for monthly pay.
 */
export function estimatePay({staff, workEntries, startDate, endDate}) {
  return staff.payType === 'hourly'
    ? estimateHourlyPay(staff, workEntries, {startDate, endDate})
    : estimateMonthlyPay(staff, {startDate, endDate});
}
