import {useNavigation, useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import PeriodSwitcher from '@components/inputs/PeriodSwitcher';
import Row from '@components/layout/Row';
import SectionHeader from '@components/layout/SectionHeader';
import AppText from '@components/text/AppText';
import {LEAVE_APPEARANCE} from '@constants/leaveAppearance';
import {addDays, addYears, getLaterDate} from '@domain/calendar';
import {getLatestEmploymentDate, suggestDateInRange} from '@domain/employment';
import {countLeaveDaysInYear} from '@domain/leaveBalance';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectLeaveBalance, selectLeaveEntries} from '@redux/selectors/leave';
import {selectToday} from '@redux/selectors/session';
import SegmentList from '../SegmentList';
import {useOpenForm} from '../useOpenForm';
import BalanceCard from './BalanceCard';
import LeaveCard from './LeaveCard';

export default function LeaveSegment({staff}) {
  const {t, formatDateRange, formatDayCount} = useLocalizer();
  const navigation = useNavigation();
  const openForm = useOpenForm(ROUTES.leaveForm, staff.id);
  const today = useSelector(selectToday);
  const {leaveDate = getLatestEmploymentDate(staff, today)} = useRoute().params;
  const allEntries = useSelector(state => selectLeaveEntries(state, staff.id));
  const balance = useSelector(state =>
    selectLeaveBalance(state, staff.id, leaveDate),
  );
  const year = {startDate: balance.yearStartDate, endDate: balance.yearEndDate};
  const entries = allEntries.filter(
    entry => countLeaveDaysInYear(staff, entry, year) > 0,
  );
  // Next year is in reach for planning, and so is any leave booked beyond it.
  const lastBrowsableDate = getLaterDate(
    staff.endDate ?? addYears(today, 1),
    allEntries[0]?.endDate ?? staff.startDate,
  );

  const handleStep = step =>
    navigation.setParams({
      leaveDate: addDays(step < 0 ? year.startDate : year.endDate, step),
    });

  const renderEntry = ({item: entry}) => (
    <LeaveCard
      entry={entry}
      daysInYear={countLeaveDaysInYear(staff, entry, year)}
      onPress={() => openForm({entry})}
    />
  );

  const header = (
    <>
      <PeriodSwitcher
        unit="year"
        title={formatDateRange(year)}
        hasPrevious={year.startDate > staff.startDate}
        hasNext={year.endDate < lastBrowsableDate}
        onStep={handleStep}
      />
      <BalanceCard staff={staff} balance={balance} today={today} />
      <Card accessible variant="outlined">
        <SummaryRow
          leading={<IconCircle {...LEAVE_APPEARANCE.sick} size={36} />}
          title={t('leave.sickUsed')}
          trailing={
            <AppText variant="heading">
              {formatDayCount(balance.sickUsedDays)}
            </AppText>
          }
        />
      </Card>
      <SectionHeader title={t('leave.entries')} count={entries.length} />
    </>
  );

  return (
    <SegmentList
      staffId={staff.id}
      data={entries}
      renderItem={renderEntry}
      header={header}
      emptyState={
        <Card>
          <Row>
            <IconCircle icon="calendar-plus" tone="neutral" />
            <AppText color="textSecondary">{t('leave.empty')}</AppText>
          </Row>
        </Card>
      }
      buttons={
        <Button
          icon="plus"
          title={t('leave.add')}
          onPress={() =>
            openForm({date: suggestDateInRange(staff, year, today)})
          }
        />
      }
    />
  );
}
