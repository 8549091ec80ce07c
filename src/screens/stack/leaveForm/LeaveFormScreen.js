import {useDispatch, useSelector} from 'react-redux';
import FormScreen from '@components/forms/FormScreen';
import {useForm} from '@components/forms/useForm';
import {useRecordDeletion} from '@components/forms/useRecordDeletion';
import ChipField from '@components/inputs/ChipField';
import DateRangeFields from '@components/inputs/DateRangeFields';
import TextField from '@components/inputs/TextField';
import {LEAVE_TYPES} from '@constants/options';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';
import {saveRecord} from '@redux/thunks/records';
import LeavePreview from './LeavePreview';

export default function LeaveFormScreen({navigation, route}) {
  const {staffId, entry} = route.params;
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useForm({
    initialValues: {
      type: entry?.type ?? 'annual',
      startDate: entry?.startDate ?? today,
      endDate: entry?.endDate ?? today,
      note: entry?.note ?? '',
    },
    save: values =>
      dispatch(saveRecord('leaveEntries', entry ?? {staffId}, values)),
    onSaved: ({record}) =>
      navigation.popTo(
        ROUTES.staffDetail,
        {leaveDate: record.startDate},
        {merge: true},
      ),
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
