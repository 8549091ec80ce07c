import {StyleSheet} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import {formatShift} from '@components/hours/hoursText';
import {getDailyRestBadge} from '@components/hours/restBadges';
import Row from '@components/layout/Row';
import SplitRow from '@components/layout/SplitRow';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {calculateTimeOffMinutes} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';
import BadgeButton from './BadgeButton';

/** A day with one shift opens its form. A split day opens its sheet. */
export default function DayRow({day, showsMonth, onOpenDay, onEdit}) {
  const localizer = useLocalizer();
  const {t, formatDate, formatDuration, formatList} = localizer;
  const {entries} = day;
  const isSplit = entries.length > 1;
  const date = formatDate(
    day.date,
    showsMonth ? 'weekdayDayMonth' : 'weekdayDay',
  );
  const duration = formatDuration(day.workMinutes);
  const lines = entries.map(entry => formatShift(entry, localizer));
  if (isSplit) {
    lines.push(
      t('hours.timeOff', {
        duration: formatDuration(calculateTimeOffMinutes(entries)),
      }),
    );
  }

  return (
    <SplitRow
      trailing={
        <BadgeButton
          badge={getDailyRestBadge(day, localizer)}
          subject={date}
          onPress={onOpenDay}
        />
      }>
      <Touchable
        label={formatList([date, duration, ...lines])}
        onPress={isSplit ? onOpenDay : () => onEdit(entries[0])}
        style={styles.summary}>
        <Row gap="xs" style={styles.title}>
          <AppText weight="semiBold">{date}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`· ${duration}`}
          </AppText>
          {entries.some(entry => entry.note) && (
            <Icon name="note-text-outline" size={14} color="textSecondary" />
          )}
        </Row>
        {lines.map(line => (
          <AppText key={line} variant="caption" color="textSecondary">
            {line}
          </AppText>
        ))}
      </Touchable>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  summary: {justifyContent: 'center'},
  title: {flexWrap: 'wrap', rowGap: 0},
});
