import Columns from '@components/layout/Columns';
import {MAX_DATE} from '@constants/limits';
import {addDays, countDaysInRange, getEarlierDate} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import DateTimeField from './DateTimeField';
import Field from './Field';

/** Edits `range`. A start date after the end date moves the whole range. */
export default function DateRangeFields({range, error, onChange}) {
  const {t} = useLocalizer();

  const handleStartChange = startDate => {
    const isSingleDay = range.startDate === range.endDate;
    const movesEnd = isSingleDay || startDate > range.endDate;
    const extraDayCount = Math.max(0, countDaysInRange(range) - 1);
    const movedEndDate = getEarlierDate(
      addDays(startDate, extraDayCount),
      MAX_DATE,
    );
    onChange({startDate, endDate: movesEnd ? movedEndDate : range.endDate});
  };

  return (
    <Field error={error}>
      <Columns>
        <DateTimeField
          label={t('fields.firstDay')}
          dateStyle="date"
          value={range.startDate}
          onChange={handleStartChange}
        />
        <DateTimeField
          label={t('fields.lastDay')}
          dateStyle="date"
          value={range.endDate}
          onChange={endDate => onChange({startDate: range.startDate, endDate})}
        />
      </Columns>
    </Field>
  );
}
