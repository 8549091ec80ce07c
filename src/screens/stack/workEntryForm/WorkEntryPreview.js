import {memo} from 'react';
import {useSelector} from 'react-redux';
import PreviewCard from '@components/cards/PreviewCard';
import Banner from '@components/feedback/Banner';
import {formatDaysOff, formatRestBefore} from '@components/hours/hoursText';
import {
  getDailyRestBadge,
  getWeeklyRestBadge,
} from '@components/hours/restBadges';
import RestResultRow from '@components/hours/RestResultRow';
import {addDays} from '@domain/calendar';
import {isEmployedOn} from '@domain/employment';
import {findLeaveOn} from '@domain/leaveBalance';
import {validateWorkEntry} from '@domain/recordValidation';
import {validateFields, workEntrySchema} from '@domain/schemas';
import {
  changeWorkLog,
  getCalendarDay,
  getCalendarWeek,
} from '@domain/workCalendar';
import {calculateWorkMinutes} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectWorkLog} from '@redux/selectors/work';

function RestResults({workLog, date}) {
  const localizer = useLocalizer();
  const week = getCalendarWeek(workLog, date);
  const {workedDay} = getCalendarDay(workLog, date);
  const nextDay = getCalendarDay(workLog, addDays(date, 1)).workedDay;
  return (
    <>
      <RestResultRow
        text={formatRestBefore(workedDay, localizer)}
        badge={getDailyRestBadge(workedDay, localizer)}
      />
      {nextDay?.isShortRest && (
        <RestResultRow
          text={localizer.t('rest.beforeNextDay')}
          badge={getDailyRestBadge(nextDay, localizer)}
        />
      )}
      <RestResultRow
        text={formatDaysOff(week, workLog.today, localizer)}
        badge={getWeeklyRestBadge(week.workedWeek, localizer)}
      />
    </>
  );
}

/** The total and both rest results as they would be after a save. */
function WorkEntryPreview({staffId, editedEntry, ...values}) {
  const {t, formatDuration} = useLocalizer();
  const storedLog = useSelector(state => selectWorkLog(state, staffId));
  const workLog = changeWorkLog(storedLog, {
    removed: editedEntry && [editedEntry],
  });
  const {fields: entry} = validateFields(workEntrySchema, values);
  const isOverlapping =
    entry && validateWorkEntry(entry, workLog.partitionsByYear).errors;
  const warnings = [
    findLeaveOn(workLog.leaveEntries, values.date) && 'onLeave',
    !isEmployedOn(workLog.staff, values.date) && 'notEmployed',
  ].filter(Boolean);

  return (
    <>
      {warnings.map(warning => (
        <Banner
          key={warning}
          tone="warning"
          message={t(`hours.warnings.${warning}`)}
        />
      ))}
      <PreviewCard
        icon="clock-check-outline"
        caption={t('hours.worked')}
        value={entry && formatDuration(calculateWorkMinutes(entry))}>
        {entry && !isOverlapping && (
          <RestResults
            workLog={changeWorkLog(workLog, {added: [entry]})}
            date={entry.date}
          />
        )}
      </PreviewCard>
    </>
  );
}

export default memo(WorkEntryPreview);
