// `entries` are one person's work entries, in any order.
import {
  countDaysIntoWeek,
  DAYS_PER_WEEK,
  fromDayNumber,
  MINUTES_PER_HOUR,
  toDayNumber,
} from './calendar';
import {getEntryInterval} from './workHours';

/** Returns a Map from each worked date to its first start and latest end. */
function getDayIntervals(entries) {
  const intervalsByDate = new Map();
  for (const entry of entries) {
    const interval = getEntryInterval(entry);
    const day = intervalsByDate.get(entry.date);
    if (day) {
      day.startMinute = Math.min(day.startMinute, interval.startMinute);
      day.endMinute = Math.max(day.endMinute, interval.endMinute);
    } else {
      intervalsByDate.set(entry.date, interval);
    }
  }
  return intervalsByDate;
}

/** Returns the fewest whole minutes of rest that reach `dailyRestHours`. */
export function calculateMinimumRestMinutes(dailyRestHours) {
  // Integer hundredths avoid floating-point error: 8.3 * 60 exceeds 498.
  const hundredths = Math.round(dailyRestHours * 100);
  return Math.ceil((hundredths * MINUTES_PER_HOUR) / 100);
}

/**
 * Returns `{date, restMinutes, isShortRest}` per worked date, ascending.
 * `restMinutes` is null on the first date.
 */
export function checkDailyRest(entries, dailyRestHours) {
  const minimumRestMinutes = calculateMinimumRestMinutes(dailyRestHours);
  const intervalsByDate = getDayIntervals(entries);
  const results = [];
  let latestEndMinute = null;
  for (const date of [...intervalsByDate.keys()].sort()) {
    const {startMinute, endMinute} = intervalsByDate.get(date);
    const restMinutes =
      latestEndMinute === null ? null : startMinute - latestEndMinute;
    const isShortRest =
      restMinutes !== null && restMinutes < minimumRestMinutes;
    results.push({date, restMinutes, isShortRest});
    latestEndMinute = Math.max(latestEndMinute ?? endMinute, endMinute);
  }
  return results;
}

/**
 * Returns `{weekStartDate, restDayCount, meetsWeeklyRestMinimum}` per week that
 * has an entry, ascending. `weekStartDay` 0 is Sunday.
 */
export function checkWeeklyRest(entries, {weekStartDay, weeklyRestDays}) {
  const workedDates = [...new Set(entries.map(entry => entry.date))].sort();
  const workedDayCounts = new Map();
  for (const date of workedDates) {
    const dayNumber = toDayNumber(date);
    const weekStart = dayNumber - countDaysIntoWeek(dayNumber, weekStartDay);
    workedDayCounts.set(weekStart, (workedDayCounts.get(weekStart) ?? 0) + 1);
  }
  return Array.from(workedDayCounts, ([weekStart, workedDayCount]) => {
    const restDayCount = DAYS_PER_WEEK - workedDayCount;
    return {
      weekStartDate: fromDayNumber(weekStart),
      restDayCount,
      meetsWeeklyRestMinimum: restDayCount >= weeklyRestDays,
    };
  });
}
