import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import {formatFirstError} from '@components/forms/errorMessages';
import {useForm} from '@components/forms/useForm';
import {toShiftValues} from '@components/hours/ShiftFields';
import {useLoggedToast} from '@components/hours/useLoggedToast';
import PeriodSwitcher from '@components/inputs/PeriodSwitcher';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import {addDays, DAYS_PER_WEEK} from '@domain/calendar';
import {getLatestEmploymentDate} from '@domain/employment';
import {validateWorkEntries} from '@domain/recordValidation';
import {DEFAULT_SHIFT} from '@domain/shiftPattern';
import {getCalendarWeek, listSuggestedDates} from '@domain/workCalendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectUsualShifts, selectWorkLog} from '@redux/selectors/work';
import {addWorkEntries} from '@redux/thunks/records';
import DayChips from './DayChips';
import FillWeekPreview from './FillWeekPreview';
import FillWeekTimes from './FillWeekTimes';

function listEntryValues({dates, shifts}) {
  return dates.flatMap(date => shifts.map(shift => ({...shift, date})));
}

export default function FillWeekSheet({
  staffId,
  initialDate,
  onLogged,
  onClosed,
}) {
  const localizer = useLocalizer();
  const {t, formatDateRange} = localizer;
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const showLoggedToast = useLoggedToast();
  // The sheet keeps showing the log as it was while it closes after a save.
  const [workLog] = useState(
    useSelector(state => selectWorkLog(state, staffId)),
  );
  const usualShifts = useSelector(state => selectUsualShifts(state, staffId));
  const [week, setWeek] = useState(() => getCalendarWeek(workLog, initialDate));
  const form = useForm({
    initialValues: {
      dates: listSuggestedDates(workLog, week),
      shifts: (usualShifts.length > 0 ? usualShifts : [DEFAULT_SHIFT]).map(
        toShiftValues,
      ),
    },
    save: values => dispatch(addWorkEntries(staffId, listEntryValues(values))),
    onSaved: handleSaved,
    sheet,
  });
  const {dates, shifts} = form.values;
  const {fieldsList: entries, errors} = validateWorkEntries(
    listEntryValues(form.values),
    workLog.partitionsByYear,
  );

  function handleSaved({records}) {
    onLogged(records);
    sheet.closeThen(() =>
      showLoggedToast(t('fillWeek.done', {count: dates.length}), records),
    );
  }

  function handleStep(step) {
    const nextWeek = getCalendarWeek(
      workLog,
      addDays(week.startDate, step * DAYS_PER_WEEK),
    );
    setWeek(nextWeek);
    form.changeValues({dates: listSuggestedDates(workLog, nextWeek)});
  }

  const handleToggle = date =>
    form.changeValues({
      dates: dates.includes(date)
        ? dates.filter(item => item !== date)
        : [...dates, date].sort(),
    });

  const footer = (
    <>
      {errors && (
        <Banner tone="danger" message={formatFirstError(errors, localizer)} />
      )}
      <Button
        title={
          dates.length > 0
            ? t('fillWeek.confirm', {count: dates.length})
            : t('fillWeek.chooseDays')
        }
        isDisabled={dates.length === 0 || Boolean(errors)}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet sheet={sheet} title={t('fillWeek.action')} footer={footer}>
      <PeriodSwitcher
        unit="week"
        title={formatDateRange(week)}
        hasPrevious={week.startDate > workLog.staff.startDate}
        hasNext={
          week.endDate < getLatestEmploymentDate(workLog.staff, workLog.today)
        }
        onStep={handleStep}
      />
      <DayChips
        days={week.days}
        selectedDates={dates}
        onToggle={handleToggle}
      />
      <FillWeekTimes
        shifts={shifts}
        onChange={changedShifts => form.changeValues({shifts: changedShifts})}
      />
      <FillWeekPreview workLog={workLog} entries={entries ?? []} />
    </Sheet>
  );
}
