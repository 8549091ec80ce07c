import {shallowEqual, useDispatch, useStore} from 'react-redux';
import Button from '@components/buttons/Button';
import FormScreen from '@components/forms/FormScreen';
import {useForm} from '@components/forms/useForm';
import {useRecordDeletion} from '@components/forms/useRecordDeletion';
import ShiftFields, {toShiftValues} from '@components/hours/ShiftFields';
import DateTimeField from '@components/inputs/DateTimeField';
import TextField from '@components/inputs/TextField';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useToast} from '@providers/ToastProvider';
import {selectSuggestedShift} from '@redux/selectors/work';
import {saveRecord} from '@redux/thunks/records';
import {setDetailParams} from '../setDetailParams';
import WorkEntryPreview from './WorkEntryPreview';

/** The params are `{staffId, entry}` to edit, or `{staffId, date}` to add. */
export default function WorkEntryFormScreen({navigation, route}) {
  const {staffId, entry, date: initialDate = entry.date} = route.params;
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const showToast = useToast();
  const store = useStore();
  const getSuggestedValues = shiftDate =>
    toShiftValues(selectSuggestedShift(store.getState(), staffId, shiftDate));
  const form = useForm({
    initialValues: {
      date: initialDate,
      ...(entry ? toShiftValues(entry) : getSuggestedValues(initialDate)),
      note: entry?.note ?? '',
    },
    save: values =>
      dispatch(saveRecord('workEntries', entry ?? {staffId}, values)),
    onSaved: handleSaved,
  });
  const handleDelete = useRecordDeletion('workEntries', entry, form);
  const {date, start, end, breakMinutes} = form.values;

  /** Times that the user has not changed follow the new date's suggestion. */
  function handleDateChange(newDate) {
    const followsSuggestion =
      !entry &&
      shallowEqual({start, end, breakMinutes}, getSuggestedValues(date));
    form.changeValues({
      date: newDate,
      ...(followsSuggestion && getSuggestedValues(newDate)),
    });
  }

  function handleSaved({record}) {
    setDetailParams(navigation, {hoursDate: record.date});
    navigation.goBack();
  }

  function handleAnotherShift({record}) {
    setDetailParams(navigation, {hoursDate: record.date});
    navigation.replace(ROUTES.workEntryForm, {staffId, date: record.date});
    showToast({title: t('hours.shiftSaved')});
  }

  return (
    <FormScreen
      title={t(entry ? 'hours.edit' : 'hours.add')}
      form={form}
      onDelete={handleDelete}>
      <DateTimeField
        {...form.getFieldProps('date')}
        label={t('fields.date')}
        onChange={handleDateChange}
      />
      <ShiftFields
        shift={form.values}
        timeError={form.getFieldProps('end').error}
        breakError={form.getFieldProps('breakMinutes').error}
        onChange={form.changeValues}
      />
      <TextField
        {...form.getFieldProps('note')}
        label={t('fields.note')}
        placeholder={t('hours.notePlaceholder')}
        isOptional
        multiline
      />
      <WorkEntryPreview
        {...{staffId, date, start, end, breakMinutes}}
        editedEntry={entry}
      />
      <Button
        variant="text"
        icon="plus"
        title={t('hours.saveAndAddShift')}
        onPress={() => form.submitThen(handleAnotherShift)}
      />
    </FormScreen>
  );
}
