import {View} from 'react-native';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII, SPACING} from '@constants/theme';
import {getYear, toLocalDate} from '@domain/calendar';
import {isAfterEmployment} from '@domain/employment';
import {listReminderDates, REMINDER_TIME} from '@domain/reminders';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useServices} from '@providers/ServicesProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

/** Shows when the three reminders for `expiryDate` arrive. */
export default function ReminderDates({expiryDate, staff}) {
  const styles = useStyles();
  const {t, formatDate, formatTime} = useLocalizer();
  const now = useServices().clock.getCurrentTime();
  const reminders = listReminderDates(expiryDate, now);

  function renderReminder({offsetDays, date, isPast}) {
    const isSent = !isPast && !isAfterEmployment(staff, date);
    const isThisYear = getYear(date) === getYear(toLocalDate(now));
    const skipReason = isPast
      ? 'reminders.passed'
      : 'reminders.afterEmployment';
    return (
      <View key={offsetDays} accessible style={styles.reminder}>
        <Row gap="xs">
          <Icon
            name={isSent ? 'bell-ring-outline' : 'bell-off-outline'}
            size={16}
            color={isSent ? 'primaryText' : 'textSecondary'}
          />
          <AppText variant="label">
            {t('reminders.daysBefore', {count: offsetDays})}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary" isCentered>
          {isSent
            ? formatDate(date, isThisYear ? 'dayMonth' : 'date')
            : t(skipReason)}
        </AppText>
      </View>
    );
  }

  if (reminders.every(reminder => reminder.isPast)) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('reminders.noneLeft')}
      </AppText>
    );
  }
  return (
    <Stack gap="sm">
      <AppText variant="label" color="textSecondary">
        {t('reminders.atTime', {time: formatTime(REMINDER_TIME)})}
      </AppText>
      <View style={styles.reminders}>{reminders.map(renderReminder)}</View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({colors, fontScale}) => ({
  reminders: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  reminder: {
    flexGrow: 1,
    flexBasis: 76 * fontScale,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));
