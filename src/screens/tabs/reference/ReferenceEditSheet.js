import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import {useForm} from '@components/forms/useForm';
import TextField from '@components/inputs/TextField';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import AppText from '@components/text/AppText';
import {REFERENCE_LIMITS} from '@constants/limits';
import {useLocalizer} from '@providers/LocalizationProvider';
import {editReferenceValue} from '@redux/thunks/reference';

export default function ReferenceEditSheet({reference, onClosed}) {
  const {t, formatNumber} = useLocalizer();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const {key, value, defaultValue} = reference;
  const {max, isInteger} = REFERENCE_LIMITS[key];
  const form = useForm({
    initialValues: {value: String(value)},
    save: values => dispatch(editReferenceValue(key, values)),
    onSaved: sheet.close,
  });

  return (
    <Sheet
      sheet={sheet}
      title={t(`reference.${key}.title`)}
      footer={<Button title={t('actions.save')} onPress={form.submit} />}>
      <TextField
        {...form.getFieldProps('value')}
        label={t(`reference.${key}.field`)}
        hint={t('reference.range', {
          max,
          defaultValue: formatNumber(defaultValue),
        })}
        inputMode={isInteger ? 'numeric' : 'decimal'}
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <AppText color="textSecondary">{t('reference.editEffect')}</AppText>
    </Sheet>
  );
}
