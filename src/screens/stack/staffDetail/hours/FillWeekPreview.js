import PreviewCard from '@components/cards/PreviewCard';
import {formatDaysOff} from '@components/hours/hoursText';
import {getWeeklyRestBadge} from '@components/hours/restBadges';
import RestResultRow from '@components/hours/RestResultRow';
import {changeWorkLog, getCalendarWeek} from '@domain/workCalendar';
import {sumWorkMinutes} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';

export default function FillWeekPreview({workLog, week, entries}) {
  const localizer = useLocalizer();
  const {t, formatDuration} = localizer;
  const filledWeek = getCalendarWeek(
    changeWorkLog(workLog, {added: entries}),
    week.startDate,
  );
  const hasEntries = entries.length > 0;

  return (
    <PreviewCard
      icon="clock-check-outline"
      caption={t('fillWeek.hoursToAdd')}
      value={hasEntries ? formatDuration(sumWorkMinutes(entries)) : null}>
      {hasEntries && (
        <RestResultRow
          text={formatDaysOff(filledWeek, workLog.today, localizer)}
          badge={getWeeklyRestBadge(filledWeek.workedWeek, localizer)}
        />
      )}
    </PreviewCard>
  );
}
