import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import FormScreen from '@components/forms/FormScreen';
import {useForm} from '@components/forms/useForm';
import {useRecordDeletion} from '@components/forms/useRecordDeletion';
import DateTimeField from '@components/inputs/DateTimeField';
import TextField from '@components/inputs/TextField';
import {MAX_EVALUATION_LENGTH} from '@constants/limits';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';
import {saveRecord} from '@redux/thunks/records';

export default function NoteFormScreen({navigation, route}) {
  const {staffId, note} = route.params;
  const {t, formatNumber} = useLocalizer();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useForm({
    initialValues: {date: note?.date ?? today, text: note?.text ?? ''},
    save: values =>
      dispatch(saveRecord('evaluationNotes', note ?? {staffId}, values)),
    onSaved: () => navigation.goBack(),
  });
  const handleDelete = useRecordDeletion('evaluationNotes', note, form);

  return (
    <FormScreen
      title={t(note ? 'notes.edit' : 'notes.add')}
      form={form}
      onDelete={handleDelete}>
      <DateTimeField {...form.getFieldProps('date')} label={t('fields.date')} />
      <TextField
        {...form.getFieldProps('text')}
        label={t('fields.note')}
        placeholder={t('notes.placeholder')}
        hint={t('notes.characterCount', {
          length: formatNumber([...form.values.text.trim()].length),
          max: formatNumber(MAX_EVALUATION_LENGTH),
        })}
        multiline
        style={styles.text}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({text: {minHeight: 200}});
