// The rows and figures of one person's export, in no language. The CSV files and
// the PDF report both present this model and calculate nothing themselves.
import {MAX_DATE, MIN_DATE} from '@constants/limits';
import {
  compareAscending,
  countDaysBetween,
  doRangesOverlap,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  intersectRanges,
  isInRange,
  listMonthRanges,
} from '@domain/calendar';
import {getDeadlineGroup, sortByExpiry} from '@domain/deadlines';
import {
  calculateServiceLength,
  getLatestEmploymentDate,
  listEmploymentYears,
} from '@domain/employment';
import {
  calculateLeaveBalance,
  countLeaveDaysInYear,
} from '@domain/leaveBalance';
import {listRecordsInRange} from '@domain/partitions';
import {estimatePay} from '@domain/payEstimate';
import {createRestRules} from '@domain/referenceValues';
import {countRestDaysUntil, summarizeWork} from '@domain/workSummary';
import {mapInChunks} from '../mapInChunks';

const ALL_DATES = {startDate: MIN_DATE, endDate: MAX_DATE};
const MONTHS_PER_CHUNK = 12;

/** Returns the smallest range that contains all of `dates`. */
function getEnclosingRange(dates) {
  return {
    startDate: dates.reduce(getEarlierDate),
    endDate: dates.reduce(getLaterDate),
  };
}

/**
 * Returns the dates that the monthly figures cover: the employment up to the end
 * of the current month, widened to every work entry and limited to `range`.
 */
function getWorkRange({staff, workEntries, range, today}) {
  const activeRange = getEnclosingRange([
    staff.startDate,
    getLaterDate(
      staff.startDate,
      getLatestEmploymentDate(staff, getMonthRange(today).endDate),
    ),
    ...workEntries.map(entry => entry.date),
  ]);
  if (!range) {
    return activeRange;
  }
  return doRangesOverlap(range, activeRange)
    ? intersectRanges(range, activeRange)
    : range;
}

function describeWeek(week, monthRange, today) {
  const isCurrent = isInRange(today, week);
  return {
    ...week,
    isCurrent,
    restDayCount: isCurrent
      ? countRestDaysUntil(week, today)
      : week.restDayCount,
    days: week.days.filter(day => isInRange(day.date, monthRange)),
  };
}

function listMonths(request, staff, workRange) {
  const {ledger, includesPay, today, onProgress} = request;
  const restRules = createRestRules(
    ledger.referenceValues,
    ledger.settings.weekStartDay,
  );
  // A week that spans two months is listed in both and counted in the first.
  let lastCountedWeekStart = '';

  function summarizeMonth(month) {
    const range = intersectRanges(month, workRange);
    const work = summarizeWork(ledger.workEntries[staff.id], range, restRules);
    const weeks = work.weeks
      .map(week => describeWeek(week, range, today))
      .filter(week => week.days.length > 0);
    const shortWeekCount = weeks.filter(
      week =>
        !week.meetsWeeklyRestMinimum && week.startDate > lastCountedWeekStart,
    ).length;
    lastCountedWeekStart = weeks.at(-1)?.startDate ?? lastCountedWeekStart;
    const workEntries = work.days.flatMap(day => day.entries);
    return {
      startDate: month.startDate,
      weeks,
      workedDayCount: work.days.length,
      workMinutes: work.workMinutes,
      shortRestCount: work.shortRestCount,
      shortWeekCount,
      pay: includesPay ? estimatePay({staff, workEntries, ...range}) : null,
    };
  }

  return mapInChunks(listMonthRanges(workRange), summarizeMonth, {
    chunkSize: MONTHS_PER_CHUNK,
    onProgress,
  });
}

function listDeadlines({ledger, staffId, today}) {
  return sortByExpiry(
    ledger.deadlines.filter(deadline => deadline.staffId === staffId),
  ).map(deadline => ({
    ...deadline,
    daysLeft: countDaysBetween(today, deadline.expiryDate),
    group: getDeadlineGroup(deadline.expiryDate, today),
  }));
}

/** A balance counts the whole employment year, whatever the export's range. */
function summarizeLeave({ledger, range, today}, staff) {
  const allEntries = ledger.leaveEntries
    .filter(entry => entry.staffId === staff.id)
    .sort((first, second) =>
      compareAscending(first.startDate, second.startDate),
    );
  const leaveEntries = allEntries.filter(entry =>
    doRangesOverlap(entry, range ?? ALL_DATES),
  );
  const latestDate = getLatestEmploymentDate(staff, today);
  const yearsRange =
    range ??
    getEnclosingRange([
      staff.startDate,
      latestDate,
      ...allEntries.map(entry => entry.endDate),
    ]);
  const calculateBalance = referenceDate =>
    calculateLeaveBalance({
      staff,
      leaveEntries: allEntries,
      annualLeaveDays: ledger.referenceValues.annualLeaveDays.value,
      referenceDate,
    });

  return {
    leaveEntries,
    leaveBalance: calculateBalance(
      getLaterDate(
        yearsRange.startDate,
        getEarlierDate(latestDate, yearsRange.endDate),
      ),
    ),
    leaveYears: listEmploymentYears(staff, yearsRange).map(year => ({
      ...calculateBalance(year.startDate),
      entries: leaveEntries
        .map(entry => ({
          ...entry,
          daysInYear: countLeaveDaysInYear(staff, entry, year),
        }))
        .filter(entry => entry.daysInYear > 0),
    })),
  };
}

/** `notes` and `pay` are null when `request` leaves them out. */
export async function createExportModel(request) {
  const {ledger, staffId, range, includesNotes, includesPay, today} = request;
  const staff = ledger.staff.find(member => member.id === staffId);
  const listIncludedRecords = collection =>
    listRecordsInRange(collection[staffId], range ?? ALL_DATES);
  const workEntries = listIncludedRecords(ledger.workEntries);
  const workRange = getWorkRange({staff, workEntries, range, today});
  const months = await listMonths(request, staff, workRange);
  const sumMonths = key => months.reduce((sum, month) => sum + month[key], 0);
  const serviceEndDate = getLatestEmploymentDate(staff, today);

  return {
    staff,
    range,
    today,
    serviceLength:
      serviceEndDate >= staff.startDate
        ? calculateServiceLength({...staff, endDate: serviceEndDate})
        : null,
    referenceValues: ledger.referenceValues,
    weekStartDay: ledger.settings.weekStartDay,
    deadlines: listDeadlines(request),
    ...summarizeLeave(request, staff),
    months,
    totals: {
      workedDayCount: sumMonths('workedDayCount'),
      workMinutes: sumMonths('workMinutes'),
      shortRestCount: sumMonths('shortRestCount'),
      shortWeekCount: sumMonths('shortWeekCount'),
    },
    notes: includesNotes ? listIncludedRecords(ledger.evaluationNotes) : null,
    pay: includesPay
      ? {range: workRange, ...estimatePay({staff, workEntries, ...workRange})}
      : null,
  };
}
