import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import Divider from '@components/layout/Divider';
import {addDays} from '@domain/calendar';
import {calculateMinimumRestMinutes} from '@domain/restChecks';
import {isOvernight} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectRestRules} from '@redux/selectors/reference';
import {formatRestBefore} from '@components/hours/hoursText';
import {getDailyRestBadge} from '@components/hours/restBadges';
import RestResultRow from '@components/hours/RestResultRow';

/** The two times and the reference value behind a day's rest badge. */
export default function DailyRestExplanation({workedDay}) {
  const localizer = useLocalizer();
  const {t, formatDate, formatDuration, formatTime} = localizer;
  const {dailyRestHours} = useSelector(selectRestRules);
  const {previousEntry, entries} = workedDay;

  const formatDateTime = (date, time) =>
    t('format.dateTime', {
      date: formatDate(date, 'weekdayDayMonth'),
      time: formatTime(time),
    });

  return (
    <Card>
      <RestResultRow
        text={formatRestBefore(workedDay, localizer)}
        badge={getDailyRestBadge(workedDay, localizer)}
      />
      <Divider />
      {previousEntry && (
        <DetailRow
          label={t('rest.previousEnd')}
          value={formatDateTime(
            addDays(previousEntry.date, isOvernight(previousEntry) ? 1 : 0),
            previousEntry.end,
          )}
        />
      )}
      <DetailRow
        label={t('rest.nextStart')}
        value={formatDateTime(workedDay.date, entries[0].start)}
      />
      <DetailRow
        label={t('rest.referenceValue')}
        value={formatDuration(calculateMinimumRestMinutes(dailyRestHours))}
      />
    </Card>
  );
}
