// Combines hours and both rest checks into the days and weeks that the screens
// and the exports show.
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  intersectRanges,
  isInRange,
  listDates,
} from './calendar';
import {listRecordsBefore, listRecordsInRange} from './partitions';
import {checkDailyRest, checkWeeklyRest} from './restChecks';
import {groupEntriesByDate, sumWorkMinutes} from './workHours';

/**
 * Returns one person's worked days and worked weeks for `range`, ascending.
 * Weeks that cross an end of `range` are judged on all seven days, and `weeks`
 * holds those days too; `days` and the totals cover `range` only.
 *
 * `restRules` is `{dailyRestHours, weeklyRestDays, weekStartDay}`.
 */
export function summarizeWork(partitionsByYear, range, restRules) {
  const {dailyRestHours, weekStartDay} = restRules;
  const {startDate} = getWeekRange(range.startDate, weekStartDay);
  const {endDate} = getWeekRange(range.endDate, weekStartDay);
  const entries = listRecordsInRange(partitionsByYear, {startDate, endDate});
  const previousEntries = listRecordsBefore(partitionsByYear, startDate, 1);
  const entriesByDate = groupEntriesByDate([...previousEntries, ...entries]);

  const daysOfWholeWeeks = checkDailyRest(
    [...previousEntries, ...entries],
    dailyRestHours,
  )
    .map((restCheck, index, restChecks) => ({
      ...restCheck,
      entries: entriesByDate.get(restCheck.date),
      workMinutes: sumWorkMinutes(entriesByDate.get(restCheck.date)),
      previousEntry:
        entriesByDate.get(restChecks[index - 1]?.date)?.at(-1) ?? null,
    }))
    .filter(day => day.date >= startDate);

  let dayIndex = 0;
  const weeks = checkWeeklyRest(entries, restRules).map(restCheck => {
    const workedDayCount = DAYS_PER_WEEK - restCheck.restDayCount;
    const weekDays = daysOfWholeWeeks.slice(
      dayIndex,
      dayIndex + workedDayCount,
    );
    dayIndex += workedDayCount;
    return {
      startDate: restCheck.weekStartDate,
      endDate: addDays(restCheck.weekStartDate, DAYS_PER_WEEK - 1),
      restDayCount: restCheck.restDayCount,
      meetsWeeklyRestMinimum: restCheck.meetsWeeklyRestMinimum,
      workMinutes: sumDayMinutes(weekDays),
      days: weekDays,
    };
  });

  const days = daysOfWholeWeeks.filter(day => isInRange(day.date, range));
  return {
    days,
    weeks,
    workMinutes: sumDayMinutes(days),
    shortRestCount: days.filter(day => day.isShortRest).length,
  };
}

function sumDayMinutes(days) {
  return days.reduce((sum, day) => sum + day.workMinutes, 0);
}

/** Counts the dates of `week`, up to and including `today`, with no entry. */
export function countRestDaysUntil(week, today) {
  const elapsedRange = intersectRanges(week, {...week, endDate: today});
  return listDates(elapsedRange).filter(
    date => !week.days.some(day => day.date === date),
  ).length;
}
