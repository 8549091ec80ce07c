import {isOvernight} from '@domain/workHours';
import {countRestDaysUntil} from '@domain/workSummary';

export function formatShift(shift, {t, formatTimeRange}) {
  const timeRange = formatTimeRange(shift);
  const times = isOvernight(shift)
    ? t('hours.overnightTimes', {times: timeRange})
    : timeRange;
  return shift.breakMinutes > 0
    ? t('hours.shiftWithBreak', {times, minutes: shift.breakMinutes})
    : t('hours.shiftWithoutBreak', {times});
}

/** The current week counts the days off that have already come. */
export function formatDaysOff({workedWeek, isCurrent}, today, {t}) {
  const count = isCurrent
    ? countRestDaysUntil(workedWeek, today)
    : workedWeek.restDayCount;
  const key = count === 0 ? 'noDayOff' : 'daysOff';
  return t(isCurrent ? `rest.${key}SoFar` : `rest.${key}`, {count});
}

export function formatRestBefore({restMinutes}, {t, formatRestDuration}) {
  return restMinutes === null
    ? t('rest.firstDay')
    : t('rest.beforeDay', {duration: formatRestDuration(restMinutes)});
}
