// Combines hours and both rest checks into the days and weeks that the screens
// and the exports show.
//
// `restRules` is `{dailyRestHours, weeklyRestDays, weekStartDay}`.
import {getWeekRange, intersectRanges, isInRange, listDates} from './calendar';
import {listRecordsBefore, listRecordsInRange} from './partitions';
import {checkDailyRest, checkWeeklyRest} from './restChecks';
import {groupEntriesByDate, sumWorkMinutes} from './workHours';

function sumDayMinutes(days) {
  return days.reduce((sum, day) => sum + day.workMinutes, 0);
}

/**
 * Returns `{date, restMinutes, isShortRest, entries, workMinutes,
 * previousEntry}` per worked date of `range`, ascending.
 */
function listWorkedDays(partitionsByYear, range, {dailyRestHours}) {
  const entries = [
    // The rest before the first date runs from the worked date before `range`.
    ...listRecordsBefore(partitionsByYear, range.startDate, 1),
    ...listRecordsInRange(partitionsByYear, range),
  ];
  const entriesByDate = groupEntriesByDate(entries);
  const days = [];
  for (const restCheck of checkDailyRest(entries, dailyRestHours)) {
    const dayEntries = entriesByDate.get(restCheck.date);
    days.push({
      ...restCheck,
      entries: dayEntries,
      workMinutes: sumWorkMinutes(dayEntries),
      previousEntry: days.at(-1)?.entries.at(-1) ?? null,
    });
  }
  return days.filter(day => isInRange(day.date, range));
}

/**
 * Returns `{startDate, endDate, restDayCount, meetsWeeklyRestMinimum,
 * workMinutes, days}` per week of `workedDays`, ascending.
 */
function groupDaysByWeek(workedDays, restRules) {
  const daysByDate = new Map(workedDays.map(day => [day.date, day]));
  const entries = workedDays.flatMap(day => day.entries);
  return checkWeeklyRest(entries, restRules).map(
    ({weekStartDate, ...restCheck}) => {
      const range = getWeekRange(weekStartDate, restRules.weekStartDay);
      const days = listDates(range).flatMap(date => daysByDate.get(date) ?? []);
      return {...range, ...restCheck, workMinutes: sumDayMinutes(days), days};
    },
  );
}

/**
 * Returns one person's worked days and worked weeks for `range`, ascending.
 * Weeks that cross an end of `range` are judged on all seven days, and `weeks`
 * holds those days too; `days` and the totals cover `range` only.
 */
export function summarizeWork(partitionsByYear, range, restRules) {
  const wholeWeeks = {
    startDate: getWeekRange(range.startDate, restRules.weekStartDay).startDate,
    endDate: getWeekRange(range.endDate, restRules.weekStartDay).endDate,
  };
  const workedDays = listWorkedDays(partitionsByYear, wholeWeeks, restRules);
  const days = workedDays.filter(day => isInRange(day.date, range));
  return {
    days,
    weeks: groupDaysByWeek(workedDays, restRules),
    workMinutes: sumDayMinutes(days),
    shortRestCount: days.filter(day => day.isShortRest).length,
  };
}

/** Counts the dates of `week`, up to and including `today`, with no entry. */
export function countRestDaysUntil(week, today) {
  const elapsedRange = intersectRanges(week, {...week, endDate: today});
  return listDates(elapsedRange).filter(
    date => !week.days.some(day => day.date === date),
  ).length;
}
