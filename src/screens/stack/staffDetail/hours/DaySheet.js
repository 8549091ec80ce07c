import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import DailyRestExplanation from './DailyRestExplanation';
import {formatShift} from '@components/hours/hoursText';
import Stack from '@components/layout/Stack';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {calculateTimeOffMinutes, calculateWorkMinutes} from '@domain/workHours';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectCalendarDay} from '@redux/selectors/work';

export default function DaySheet({staffId, date, onOpenForm, onClosed}) {
  const localizer = useLocalizer();
  const {t, formatDate, formatDuration, formatList} = localizer;
  const sheet = useSheet(onClosed);
  const {workedDay} = useSelector(state =>
    selectCalendarDay(state, staffId, date),
  );
  const entries = workedDay?.entries ?? [];

  const openForm = params => sheet.closeThen(() => onOpenForm(params));

  function renderEntry(entry) {
    const duration = formatDuration(calculateWorkMinutes(entry));
    const shift = formatShift(entry, localizer);
    return (
      <Card
        key={entry.id}
        variant="outlined"
        label={formatList(
          [t('hours.edit'), shift, duration, entry.note].filter(Boolean),
        )}
        onPress={() => openForm({entry})}>
        <SummaryRow
          leading={<IconCircle icon="clock-outline" />}
          title={duration}
          subtitle={shift}
          accessory={<Icon name="pencil-outline" color="primaryText" />}
        />
        {entry.note && <AppText isUserText>{entry.note}</AppText>}
      </Card>
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={formatDate(date, 'weekdayDate')}
      footer={
        <Button
          variant="outline"
          icon="plus"
          title={t('hours.addShift')}
          onPress={() => openForm({date})}
        />
      }>
      <Stack gap="sm">{entries.map(renderEntry)}</Stack>
      {entries.length > 1 && (
        <DetailRow
          label={t('hours.totalTimeOff')}
          value={formatDuration(calculateTimeOffMinutes(entries))}
        />
      )}
      {workedDay && <DailyRestExplanation workedDay={workedDay} />}
    </Sheet>
  );
}
