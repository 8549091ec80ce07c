// Lays worked days out on whole weeks, beside leave and the employment dates.
//
// `workLog` is `{staff, partitionsByYear, leaveEntries, restRules, today}`.
import {MAX_DATE} from '@constants/limits';
import {
  addDays,
  doRangesOverlap,
  getWeekday,
  getWeekRange,
  isInRange,
  listDates,
} from './calendar';
import {getEmploymentRange, isEmployedOn} from './employment';
import {findLeaveOn} from './leaveBalance';
import {insertRecords, listRecordsBefore, removeRecords} from './partitions';
import {findFrequentWeekdays, WEEKDAY_SAMPLE_DATE_COUNT} from './shiftPattern';
import {summarizeWork} from './workSummary';

function getDayStatus(date, workedDay, {staff, leaveEntries, today}) {
  if (workedDay) {
    return workedDay.isShortRest ? 'shortRest' : 'worked';
  }
  if (findLeaveOn(leaveEntries, date)) {
    return 'leave';
  }
  if (!isEmployedOn(staff, date)) {
    return 'notEmployed';
  }
  return date > today ? 'future' : 'off';
}

function createCalendarDay(date, workedDays, workLog) {
  const workedDay = workedDays.find(day => day.date === date) ?? null;
  return {date, status: getDayStatus(date, workedDay, workLog), workedDay};
}

/**
 * Returns the week of `date` as its range, `isCurrent`, `workedWeek` (null with
 * no entry) and seven `days` of `{date, status, workedDay}`.
 */
export function getCalendarWeek(workLog, date) {
  const {partitionsByYear, restRules, today} = workLog;
  const range = getWeekRange(date, restRules.weekStartDay);
  const summary = summarizeWork(partitionsByYear, range, restRules);
  return {
    ...range,
    isCurrent: isInRange(today, range),
    workedWeek: summary.weeks[0] ?? null,
    days: listDates(range).map(dayDate =>
      createCalendarDay(dayDate, summary.days, workLog),
    ),
  };
}

/** Lists the weeks of `month` that have entries or could have, latest first. */
export function listCalendarWeeks(workLog, month) {
  const weeks = [getCalendarWeek(workLog, month.endDate)];
  while (weeks.at(-1).startDate > month.startDate) {
    weeks.push(getCalendarWeek(workLog, addDays(weeks.at(-1).startDate, -1)));
  }
  const employmentRange = getEmploymentRange(workLog.staff);
  return weeks.filter(
    week =>
      week.workedWeek ||
      (week.startDate <= workLog.today &&
        doRangesOverlap(week, employmentRange)),
  );
}

/** Returns a copy of `workLog` for a preview, with entries added and removed. */
export function changeWorkLog(workLog, {added = [], removed = []}) {
  const staffId = workLog.staff.id;
  const collection = insertRecords(
    removeRecords({[staffId]: workLog.partitionsByYear}, removed),
    added.map(entry => ({...entry, staffId})),
  );
  return {...workLog, partitionsByYear: collection[staffId]};
}

export function getCalendarDay(workLog, date) {
  return getCalendarWeek(workLog, date).days.find(day => day.date === date);
}

/** Lists the days whose short rest starts or ends with one of `entries`. */
export function listShortRestDays(workLog, entries) {
  const dates = entries.flatMap(({date}) => [date, addDays(date, 1)]);
  return [...new Set(dates)]
    .map(date => getCalendarDay(workLog, date).workedDay)
    .filter(day => day?.isShortRest);
}

/** Lists the unlogged dates of `week` on weekdays that the person often works. */
export function listSuggestedDates({partitionsByYear}, week) {
  const listHistory = date =>
    listRecordsBefore(partitionsByYear, date, WEEKDAY_SAMPLE_DATE_COUNT);
  const earlierEntries = listHistory(week.startDate);
  // A week before the first entry follows the pattern that came after it.
  const weekdays = findFrequentWeekdays(
    earlierEntries.length > 0 ? earlierEntries : listHistory(MAX_DATE),
  );
  return week.days
    .filter(day => day.status === 'off')
    .map(day => day.date)
    .filter(date => weekdays.includes(getWeekday(date)));
}
