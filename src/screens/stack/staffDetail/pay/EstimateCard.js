import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import Badge from '@components/feedback/Badge';
import Divider from '@components/layout/Divider';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {listRecordsInRange} from '@domain/partitions';
import {estimatePay} from '@domain/payEstimate';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectWorkPartitions} from '@redux/selectors/work';

const MAX_LISTED_MONTHS = 4;

function HourlyBreakdown({workMinutes, workedDayCount}) {
  const {t, formatDuration, formatNumber} = useLocalizer();
  return (
    <>
      <DetailRow
        label={t('hours.worked')}
        value={formatDuration(workMinutes)}
      />
      <DetailRow
        label={t('rest.daysWorked')}
        value={formatNumber(workedDayCount)}
      />
    </>
  );
}

/** A long range lists its partial months, and counts the full ones. */
function MonthlyBreakdown({months}) {
  const {t, formatDate, formatNumber} = useLocalizer();
  const isLong = months.length > MAX_LISTED_MONTHS;
  const fullMonths = months.filter(
    month => month.countedDays === month.daysInMonth,
  );
  const partialMonths = months.filter(
    month => month.countedDays > 0 && month.countedDays < month.daysInMonth,
  );
  return (
    <>
      {isLong && (
        <DetailRow
          label={t('pay.fullMonths')}
          value={formatNumber(fullMonths.length)}
        />
      )}
      {(isLong ? partialMonths : months).map(month => (
        <DetailRow
          key={month.monthStartDate}
          label={
            months.length === 1
              ? t('pay.daysCounted')
              : formatDate(month.monthStartDate, 'monthYear')
          }
          value={t('pay.daysOfMonth', {
            days: month.countedDays,
            total: month.daysInMonth,
          })}
        />
      ))}
    </>
  );
}

export default function EstimateCard({staff, range}) {
  const {t, formatMoney} = useLocalizer();
  const partitionsByYear = useSelector(state =>
    selectWorkPartitions(state, staff.id),
  );
  const workEntries = listRecordsInRange(partitionsByYear, range);
  const estimate = estimatePay({staff, workEntries, ...range});
  const Breakdown =
    staff.payType === 'hourly' ? HourlyBreakdown : MonthlyBreakdown;

  return (
    <Card>
      <View accessible style={styles.amount}>
        <AppText variant="label" color="textSecondary">
          {t('pay.estimated')}
        </AppText>
        <AppText variant="display" isCentered>
          {formatMoney(estimate.amountCents / 100, staff.currency)}
        </AppText>
        <Badge
          tone="neutral"
          icon="information-outline"
          text={t('pay.estimateOnly')}
        />
      </View>
      <Divider />
      <DetailRow
        label={t(`fields.rate.${staff.payType}`)}
        value={formatMoney(staff.rate, staff.currency)}
      />
      <Breakdown {...estimate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm},
});
