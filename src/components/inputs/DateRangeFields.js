import Columns from '@components/layout/Columns';
import {useLocalizer} from '@providers/LocalizationProvider';
import DateTimeField from './DateTimeField';
import Field from './Field';

/** Edits `range`. A start date after the end date moves the end date with it. */
export default function DateRangeFields({range, error, onChange}) {
  const {t} = useLocalizer();

  const handleStartChange = startDate => {
    const isSingleDay = range.startDate === range.endDate;
    const movesEnd = isSingleDay || startDate > range.endDate;
    onChange({startDate, endDate: movesEnd ? startDate : range.endDate});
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
