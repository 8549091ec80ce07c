import {useDispatch, useStore} from 'react-redux';
import {
  getCalendarDay,
  getCalendarWeek,
  listShortRestDays,
} from '@domain/workCalendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useToast} from '@providers/ToastProvider';
import {selectWorkLog} from '@redux/selectors/work';
import {deleteRecords} from '@redux/thunks/records';
import {getDailyRestBadge} from './restBadges';
import {formatRestBefore} from './hoursText';

/**
 * Returns `showLoggedToast(title, records)`, which reports the worst rest result
 * of the work entries just added and offers to undo them.
 */
export function useLoggedToast() {
  const localizer = useLocalizer();
  const {t} = localizer;
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();

  function describeRest(records) {
    const [{staffId, date}] = records;
    const workLog = selectWorkLog(store.getState(), staffId);
    const [shortDay] = listShortRestDays(workLog, records);
    const {workedWeek} = getCalendarWeek(workLog, date);
    const warnings = [
      shortDay && getDailyRestBadge(shortDay, localizer).text,
      !workedWeek.meetsWeeklyRestMinimum && t('restResults.weeklyShort'),
    ].filter(Boolean);
    if (warnings.length > 0) {
      return {tone: 'warning', message: warnings.join(' · ')};
    }
    const isOneDay = records.every(record => record.date === date);
    return {
      message: isOneDay
        ? formatRestBefore(getCalendarDay(workLog, date).workedDay, localizer)
        : t('restResults.weeklyOk'),
    };
  }

  return (title, records) =>
    showToast({
      title,
      ...describeRest(records),
      action: {
        label: t('actions.undo'),
        onPress: () => dispatch(deleteRecords('workEntries', records)),
      },
    });
}
