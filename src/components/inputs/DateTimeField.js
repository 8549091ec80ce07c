import {useState} from 'react';
import {useSelector} from 'react-redux';
import DateWheelSheet from '@components/sheets/DateWheelSheet';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';
import Field from './Field';
import SelectBox from './SelectBox';

/** A null date shows a placeholder, and its wheel opens on `initialDate` or today. */
export default function DateTimeField({
  mode = 'date',
  dateStyle = 'weekdayDate',
  label,
  value,
  initialDate,
  suffix,
  hint,
  error,
  onChange,
}) {
  const {t, formatDate, formatTime} = useLocalizer();
  const today = useSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const formatValue = () =>
    mode === 'date' ? formatDate(value, dateStyle) : formatTime(value);

  return (
    <Field label={label} hint={hint} error={error}>
      <SelectBox
        label={label}
        text={value ? formatValue() : t('fields.chooseDate')}
        suffix={suffix}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        isPlaceholder={!value}
        isInvalid={Boolean(error)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateWheelSheet
          mode={mode}
          title={label}
          initialValue={value ?? initialDate ?? today}
          onDone={onChange}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
