import {StyleSheet} from 'react-native';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import AppText from '@components/text/AppText';
import {LEAVE_APPEARANCE} from '@constants/leaveAppearance';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {isolateText} from '@translations/recordFormatters';

const MAX_INLINE_NOTE_LENGTH = 40;

/** `daysInYear` is less than the entry's days when it crosses an anniversary. */
export default function LeaveCard({entry, daysInYear, onPress}) {
  const {t, formatDateRange, formatDayCount, formatList} = useLocalizer();
  const dates = formatDateRange(entry);
  const type = t(`leaveTypes.${entry.type}`);
  const hasLongNote = entry.note?.length > MAX_INLINE_NOTE_LENGTH;
  const subtitle =
    entry.note && !hasLongNote
      ? t('format.pair', {first: type, second: isolateText(entry.note)})
      : type;
  const days = formatDayCount(daysInYear);
  const splitNote =
    daysInYear < entry.days &&
    t('leave.splitEntry', {days: daysInYear, count: entry.days});

  return (
    <Card
      label={formatList(
        [dates, subtitle, days, splitNote, hasLongNote && entry.note].filter(
          Boolean,
        ),
      )}
      onPress={onPress}
      style={styles.card}>
      <SummaryRow
        leading={<IconCircle {...LEAVE_APPEARANCE[entry.type]} />}
        title={dates}
        subtitle={splitNote ? `${subtitle}\n${splitNote}` : subtitle}
        trailing={<AppText weight="semiBold">{days}</AppText>}
      />
      {hasLongNote && <AppText isUserText>{entry.note}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: SPACING.md}});
