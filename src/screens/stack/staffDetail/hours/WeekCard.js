import {Fragment, memo} from 'react';
import {StyleSheet} from 'react-native';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import SummaryRow from '@components/cards/SummaryRow';
import WeekChart from '@components/charts/WeekChart';
import {formatDaysOff} from '@components/hours/hoursText';
import {getWeeklyRestBadge} from '@components/hours/restBadges';
import Divider from '@components/layout/Divider';
import {SPACING} from '@constants/theme';
import {isInRange} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import BadgeButton from './BadgeButton';
import DayRow from './DayRow';

function WeekCard({
  week,
  month,
  today,
  onOpenDay,
  onOpenForm,
  onExplain,
  onFill,
}) {
  const localizer = useLocalizer();
  const {t, formatDateRange, formatDuration, formatList} = localizer;
  const {workedWeek} = week;
  const title = formatDateRange(week, 'dayMonth');

  const handleDayPress = ({date, workedDay}) =>
    workedDay ? onOpenDay(date) : onOpenForm({date});

  return (
    <Card style={styles.card}>
      {workedWeek ? (
        <SummaryRow
          title={title}
          subtitle={t('format.pair', {
            first: formatDuration(workedWeek.workMinutes),
            second: formatDaysOff(week, today, localizer),
          })}
          trailing={
            <BadgeButton
              badge={getWeeklyRestBadge(workedWeek, localizer)}
              subject={title}
              onPress={() => onExplain(week)}
            />
          }
        />
      ) : (
        <SummaryRow
          title={title}
          subtitle={t('hours.nothingLogged')}
          trailing={
            week.days.some(day => day.status === 'off') && (
              <Button
                variant="text"
                title={t('fillWeek.thisWeek')}
                label={formatList([t('fillWeek.thisWeek'), title])}
                onPress={() => onFill(week.startDate)}
              />
            )
          }
        />
      )}
      <WeekChart days={week.days} today={today} onDayPress={handleDayPress} />
      {[...(workedWeek?.days ?? [])].reverse().map(day => (
        <Fragment key={day.date}>
          <Divider />
          <DayRow
            day={day}
            showsMonth={!isInRange(day.date, month)}
            onOpenDay={() => onOpenDay(day.date)}
            onEdit={entry => onOpenForm({entry})}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export default memo(WeekCard);

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingVertical: SPACING.md},
});
