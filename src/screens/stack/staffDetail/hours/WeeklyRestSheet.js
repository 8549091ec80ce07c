import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import {formatDaysOff} from '@components/hours/hoursText';
import {getWeeklyRestBadge} from '@components/hours/restBadges';
import RestResultRow from '@components/hours/RestResultRow';
import Divider from '@components/layout/Divider';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectRestRules} from '@redux/selectors/reference';
import {selectToday} from '@redux/selectors/session';

export default function WeeklyRestSheet({week, onClosed}) {
  const localizer = useLocalizer();
  const {t, formatDateRange, formatDayCount} = localizer;
  const sheet = useSheet(onClosed);
  const today = useSelector(selectToday);
  const {weeklyRestDays} = useSelector(selectRestRules);
  const {workedWeek} = week;

  return (
    <Sheet sheet={sheet} title={formatDateRange(week)}>
      <Card>
        <RestResultRow
          text={formatDaysOff(week, today, localizer)}
          badge={getWeeklyRestBadge(workedWeek, localizer)}
        />
        <Divider />
        <DetailRow
          label={t('rest.daysWorked')}
          value={formatDayCount(workedWeek.days.length)}
        />
        <DetailRow
          label={t('rest.daysWithoutWork')}
          value={formatDayCount(workedWeek.restDayCount)}
        />
        <DetailRow
          label={t('rest.referenceValue')}
          value={formatDayCount(weeklyRestDays)}
        />
      </Card>
      <AppText color="textSecondary">
        {t(
          week.isCurrent
            ? 'rest.currentWeekHelp'
            : 'reference.weeklyRestDays.help',
        )}
      </AppText>
    </Sheet>
  );
}
