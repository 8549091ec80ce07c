import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ChipGroup from '@components/inputs/ChipGroup';
import DateRangeFields from '@components/inputs/DateRangeFields';
import MonthSwitcher from '@components/inputs/MonthSwitcher';
import ScrollPage from '@components/layout/ScrollPage';
import AppText from '@components/text/AppText';
import {getMonthRange} from '@domain/calendar';
import {getLatestEmploymentDate} from '@domain/employment';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import {selectToday} from '@redux/selectors/session';
import {selectIsAllowed} from '@redux/selectors/staff';
import LockedFeature from '../LockedFeature';
import {useOpenForm} from '../useOpenForm';
import EstimateCard from './EstimateCard';

const PERIOD_KINDS = ['month', 'custom'];

function LockedPay() {
  const {t} = useLocalizer();
  const openPaywall = usePaywall();

  return (
    <LockedFeature
      icon="calculator-variant-outline"
      title={t('paywall.features.pay')}
      message={t('pay.lockedMessage')}
      onUnlock={() => openPaywall({reason: 'estimatePay'})}
    />
  );
}

export default function PaySegment({staff}) {
  const {t} = useLocalizer();
  const openStaffForm = useOpenForm(ROUTES.staffForm, staff.id);
  const isAllowed = useSelector(state => selectIsAllowed(state, 'estimatePay'));
  const today = useSelector(selectToday);
  const [periodKind, setPeriodKind] = useState(PERIOD_KINDS[0]);
  const [range, setRange] = useState(() =>
    getMonthRange(getLatestEmploymentDate(staff, today)),
  );
  const isMonth = periodKind === 'month';
  const shownRange = isMonth ? getMonthRange(range.startDate) : range;
  const isInverted = shownRange.endDate < shownRange.startDate;

  if (!isAllowed) {
    return <LockedPay />;
  }
  if (staff.rate === null) {
    return (
      <ScrollPage reachesBottomEdge>
        <EmptyState
          icon="cash-edit"
          title={t('pay.noRate.title')}
          message={t('pay.noRate.message')}>
          <Button title={t('pay.noRate.action')} onPress={openStaffForm} />
        </EmptyState>
      </ScrollPage>
    );
  }
  return (
    <ScrollPage reachesBottomEdge>
      <ChipGroup
        label={t('export.period')}
        options={PERIOD_KINDS.map(value => ({
          value,
          title: t(`pay.periods.${value}`),
        }))}
        value={periodKind}
        onChange={setPeriodKind}
      />
      {isMonth ? (
        <MonthSwitcher
          date={range.startDate}
          onChange={date => setRange(getMonthRange(date))}
        />
      ) : (
        <DateRangeFields
          range={range}
          error={isInverted && t('errors.endBeforeStart')}
          onChange={setRange}
        />
      )}
      {!isInverted && <EstimateCard staff={staff} range={shownRange} />}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('pay.disclaimer')}
      </AppText>
    </ScrollPage>
  );
}
