import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import StatTile from '@components/cards/StatTile';
import EmptyState from '@components/feedback/EmptyState';
import MonthSwitcher from '@components/inputs/MonthSwitcher';
import Columns from '@components/layout/Columns';
import {getEarlierDate, getMonthRange, isInRange} from '@domain/calendar';
import {getLatestEmploymentDate, suggestDateInRange} from '@domain/employment';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useAccessGate} from '@providers/PaywallProvider';
import {selectToday} from '@redux/selectors/session';
import {selectWorkMonth} from '@redux/selectors/work';
import SegmentList from '../SegmentList';
import {useOpenForm} from '../useOpenForm';
import DaySheet from './DaySheet';
import FillWeekSheet from './FillWeekSheet';
import WeekCard from './WeekCard';
import WeeklyRestSheet from './WeeklyRestSheet';

export default function HoursSegment({staff}) {
  const {t, formatDate, formatDuration, formatNumber} = useLocalizer();
  const navigation = useNavigation();
  const openForm = useOpenForm(ROUTES.workEntryForm, staff.id);
  const runWithAccess = useAccessGate(staff.id);
  const today = useSelector(selectToday);
  const latestDate = getLatestEmploymentDate(staff, today);
  const {openDate, hoursDate = openDate ?? latestDate} = useRoute().params;
  const month = useMemo(() => getMonthRange(hoursDate), [hoursDate]);
  const {weeks, workMinutes, shortRestCount} = useSelector(state =>
    selectWorkMonth(state, staff.id, month.startDate),
  );
  const [explainedWeek, setExplainedWeek] = useState(null);
  const [fillDate, setFillDate] = useState(null);

  // Stable handlers keep the week cards from rendering again under a sheet.
  const setOpenDate = useCallback(
    date => navigation.setParams({hoursDate, openDate: date}),
    [navigation, hoursDate],
  );
  const openFillWeek = useCallback(
    date => runWithAccess('editRecords', () => setFillDate(date)),
    [runWithAccess],
  );
  const suggestedDate = suggestDateInRange(staff, month, today);
  const hasStarted = staff.startDate <= today;

  function handleLogged(entries) {
    if (!entries.some(({date}) => isInRange(date, month))) {
      navigation.setParams({hoursDate: entries[0].date});
    }
  }

  const renderWeek = ({item: week}) => (
    <WeekCard
      week={week}
      month={month}
      today={today}
      onOpenDay={setOpenDate}
      onOpenForm={openForm}
      onExplain={setExplainedWeek}
      onFill={openFillWeek}
    />
  );

  const header = (
    <>
      <MonthSwitcher
        date={hoursDate}
        onChange={date => navigation.setParams({hoursDate: date})}
      />
      {weeks.length > 0 && (
        <Columns>
          <StatTile
            value={formatDuration(workMinutes)}
            caption={t('hours.workedThisMonth')}
            icon="clock-outline"
          />
          <StatTile
            value={formatNumber(shortRestCount)}
            caption={t('hours.shortRests')}
            icon="weather-night"
            tone={shortRestCount > 0 ? 'warning' : 'success'}
          />
        </Columns>
      )}
    </>
  );

  return (
    <>
      <SegmentList
        staffId={staff.id}
        data={weeks}
        keyExtractor={week => week.startDate}
        renderItem={renderWeek}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        header={header}
        emptyState={
          <EmptyState
            icon="clock-outline"
            title={t('hours.empty.title')}
            message={
              hasStarted
                ? t('hours.empty.message')
                : t('hours.empty.notStarted', {
                    date: formatDate(staff.startDate),
                  })
            }
          />
        }
        buttons={[
          hasStarted && (
            <Button
              key="fill"
              variant="outline"
              title={t('fillWeek.action')}
              onPress={() => openFillWeek(getEarlierDate(suggestedDate, today))}
            />
          ),
          <Button
            key="add"
            icon="plus"
            title={t('hours.add')}
            onPress={() => openForm({date: suggestedDate})}
          />,
        ]}
      />
      {openDate && (
        <DaySheet
          staffId={staff.id}
          date={openDate}
          onOpenForm={openForm}
          onClosed={() => setOpenDate(undefined)}
        />
      )}
      {explainedWeek && (
        <WeeklyRestSheet
          week={explainedWeek}
          onClosed={() => setExplainedWeek(null)}
        />
      )}
      {fillDate && (
        <FillWeekSheet
          staffId={staff.id}
          initialDate={fillDate}
          onLogged={handleLogged}
          onClosed={() => setFillDate(null)}
        />
      )}
    </>
  );
}
