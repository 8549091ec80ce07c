import Field from '@components/inputs/Field';
import TextField from '@components/inputs/TextField';
import Columns from '@components/layout/Columns';
import {useLocalizer} from '@providers/LocalizationProvider';

/** The two inputs share a row, so their errors go below it, at full width. */
export default function RateFields({form}) {
  const {t} = useLocalizer();
  const {error: rateError, ...rateProps} = form.getFieldProps('rate');
  const {error: currencyError, ...currencyProps} =
    form.getFieldProps('currency');
  const errors = [rateError, currencyError].filter(Boolean);

  return (
    <Field error={errors.length > 0 ? errors.join('\n') : undefined}>
      <Columns>
        <TextField
          {...rateProps}
          label={t(`fields.rate.${form.values.payType}`)}
          placeholder={t('staff.rateNotSet')}
          inputMode="decimal"
          isInvalid={Boolean(rateError)}
        />
        <TextField
          {...currencyProps}
          label={t('fields.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          isInvalid={Boolean(currencyError)}
        />
      </Columns>
    </Field>
  );
}
