import PreviewCard from '@components/cards/PreviewCard';
import {formatDaysOff} from '@components/hours/hoursText';
import {
  getDailyRestBadge,
  getWeeklyRestBadge,
} from '@components/hours/restBadges';
import RestResultRow from '@components/hours/RestResultRow';
import {
  changeWorkLog,
  getCalendarWeek,
  listShortRestDays,
} from '@domain/workCalendar';
import {sumWorkMinutes} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';

function RestResults({workLog, entries}) {
  const localizer = useLocalizer();
  const week = getCalendarWeek(workLog, entries[0].date);
  const shortDays = listShortRestDays(workLog, entries);
  const shortDates = shortDays.map(({date}) =>
    localizer.formatDate(date, 'weekdayDay'),
  );
  return (
    <>
      <RestResultRow
        text={formatDaysOff(week, workLog.today, localizer)}
        badge={getWeeklyRestBadge(week.workedWeek, localizer)}
      />
      {shortDays.length > 0 && (
        <RestResultRow
          text={localizer.formatList(shortDates)}
          badge={getDailyRestBadge(shortDays[0], localizer)}
        />
      )}
    </>
  );
}

export default function FillWeekPreview({workLog, entries}) {
  const {t, formatDuration} = useLocalizer();
  const hasEntries = entries.length > 0;
  return (
    <PreviewCard
      icon="clock-check-outline"
      caption={t('fillWeek.hoursToAdd')}
      value={hasEntries ? formatDuration(sumWorkMinutes(entries)) : null}>
      {hasEntries && (
        <RestResults
          workLog={changeWorkLog(workLog, {added: entries})}
          entries={entries}
        />
      )}
    </PreviewCard>
  );
}
