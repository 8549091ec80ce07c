import {View} from 'react-native';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import ProgressRing from '@components/charts/ProgressRing';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {addDays} from '@domain/calendar';
import {isEmployedOn} from '@domain/employment';
import {getRemainingFraction} from '@domain/leaveBalance';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

export default function BalanceCard({staff, balance, today}) {
  const styles = useStyles();
  const {t, formatDate, formatDayCount, formatNumber} = useLocalizer();
  const remainingDays = balance.annualRemainingDays;
  const isNegative = remainingDays < 0;
  const renewalDate = addDays(balance.yearEndDate, 1);
  const caption =
    balance.yearEndDate < today && !isNegative
      ? t('leave.unused')
      : t('leave.daysLeft', {count: Math.abs(remainingDays)});

  return (
    <Card style={styles.card}>
      <ProgressRing
        fraction={isNegative ? 1 : getRemainingFraction(balance)}
        isDanger={isNegative}
        label={t('format.labelledValue', {
          label: t('staff.leaveLeft'),
          value: formatDayCount(remainingDays),
        })}>
        <AppText
          variant="statistic"
          color={isNegative ? 'dangerText' : 'textPrimary'}
          isCentered>
          {formatNumber(remainingDays)}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.7}
          isCentered>
          {caption}
        </AppText>
      </ProgressRing>
      <View style={styles.details}>
        <AppText variant="heading">{t('leaveTypes.annual')}</AppText>
        <DetailRow
          label={t('leave.entitlement')}
          value={formatDayCount(balance.entitlementDays)}
        />
        <DetailRow
          label={t('leave.used')}
          value={formatDayCount(balance.annualUsedDays)}
        />
        {renewalDate > today && isEmployedOn(staff, renewalDate) && (
          <DetailRow
            label={t('leave.renews')}
            value={formatDate(renewalDate, 'dayMonth')}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({fontScale}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  details: {flexGrow: 1, maxWidth: '100%', flexBasis: 150 * fontScale, gap: 6},
}));
