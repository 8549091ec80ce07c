import {useDispatch} from 'react-redux';
import FormScreen from '@components/forms/FormScreen';
import {useForm} from '@components/forms/useForm';
import {useRecordDeletion} from '@components/forms/useRecordDeletion';
import ChipField from '@components/inputs/ChipField';
import DateRangeFields from '@components/inputs/DateRangeFields';
import TextField from '@components/inputs/TextField';
import {LEAVE_TYPES} from '@constants/options';
import {useLocalizer} from '@providers/LocalizationProvider';
import {saveRecord} from '@redux/thunks/records';
import {setDetailParams} from '../setDetailParams';
import LeavePreview from './LeavePreview';

/** The params are `{staffId, entry}` to edit, or `{staffId, date}` to add. */
export default function LeaveFormScreen({navigation, route}) {
  const {staffId, entry, date} = route.params;
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: {
      type: entry?.type ?? 'annual',
      startDate: entry?.startDate ?? date,
      endDate: entry?.endDate ?? date,
      note: entry?.note ?? '',
    },
    save: values =>
      dispatch(saveRecord('leaveEntries', entry ?? {staffId}, values)),
    onSaved({record}) {
      setDetailParams(navigation, {leaveDate: record.startDate});
      navigation.goBack();
    },
  });
  const handleDelete = useRecordDeletion('leaveEntries', entry, form);
  const {type, startDate, endDate} = form.values;

  return (
    <FormScreen
      title={t(entry ? 'leave.edit' : 'leave.add')}
      form={form}
      onDelete={handleDelete}>
      <ChipField
        {...form.getFieldProps('type')}
        label={t('fields.type')}
        options={LEAVE_TYPES.map(value => ({
          value,
          title: t(`leaveTypes.${value}`),
        }))}
      />
      <DateRangeFields
        range={form.values}
        error={form.getFieldProps('endDate').error}
        onChange={form.changeValues}
      />
      <TextField
        {...form.getFieldProps('note')}
        label={t('fields.note')}
        placeholder={t('leave.notePlaceholder')}
        isOptional
        multiline
      />
      <LeavePreview
        {...{staffId, type, startDate, endDate}}
        entryId={entry?.id}
      />
    </FormScreen>
  );
}
