import {useState} from 'react';
import DateWheelSheet from '@components/sheets/DateWheelSheet';
import {MAX_DATE, MIN_DATE} from '@constants/limits';
import {addMonths, getMonthRange} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import PeriodSwitcher from './PeriodSwitcher';

/** `date` is any date of the month that is shown. */
export default function MonthSwitcher({date, onChange}) {
  const {t, formatDate} = useLocalizer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = getMonthRange(date);
  return (
    <>
      <PeriodSwitcher
        unit="month"
        title={formatDate(date, 'monthYear')}
        hasPrevious={month.startDate > MIN_DATE}
        hasNext={month.endDate < MAX_DATE}
        onStep={step => onChange(addMonths(month.startDate, step))}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateWheelSheet
          mode="date"
          title={t('periods.jumpToDate')}
          initialValue={date}
          onDone={onChange}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
