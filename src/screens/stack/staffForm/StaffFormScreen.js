import {useDispatch, useSelector} from 'react-redux';
import ReadOnlyBanner from '@components/feedback/ReadOnlyBanner';
import FormScreen from '@components/forms/FormScreen';
import {useForm} from '@components/forms/useForm';
import DateTimeField from '@components/inputs/DateTimeField';
import PickerField from '@components/inputs/PickerField';
import TextField from '@components/inputs/TextField';
import {DEFAULT_CURRENCY, PAY_TYPES, ROLES} from '@constants/options';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectAnnualLeaveDays} from '@redux/selectors/reference';
import {selectIsAllowed, selectStaff} from '@redux/selectors/staff';
import {saveStaff} from '@redux/thunks/staff';
import EmploymentActions from './EmploymentActions';
import RateFields from './RateFields';

function getInitialValues(staff) {
  return {
    name: staff?.name ?? '',
    role: staff?.role ?? ROLES[0],
    roleOther: staff?.roleOther ?? '',
    startDate: staff?.startDate ?? null,
    payType: staff?.payType ?? PAY_TYPES[0],
    rate: String(staff?.rate ?? ''),
    currency: staff?.currency ?? DEFAULT_CURRENCY,
    annualEntitlementDays: String(staff?.annualEntitlementDays ?? ''),
  };
}

export default function StaffFormScreen({navigation, route}) {
  const {staffId} = route.params;
  const {t, formatNumber} = useLocalizer();
  const dispatch = useDispatch();
  const staff = useSelector(state => selectStaff(state, staffId));
  const isReadOnly = useSelector(
    state => Boolean(staff) && !selectIsAllowed(state, 'editRecords', staffId),
  );
  const annualLeaveDays = useSelector(selectAnnualLeaveDays);
  const form = useForm({
    initialValues: getInitialValues(staff),
    save: values => dispatch(saveStaff(values, staffId)),
    onSaved: ({record}) =>
      staffId
        ? navigation.goBack()
        : navigation.replace(ROUTES.staffDetail, {staffId: record.id}),
  });
  const startDateProps = form.getFieldProps('startDate');

  return (
    <FormScreen title={t(staffId ? 'staff.edit' : 'staff.add')} form={form}>
      {isReadOnly && <ReadOnlyBanner />}
      <TextField
        {...form.getFieldProps('name')}
        label={t('fields.name')}
        placeholder={t('staff.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PickerField
        {...form.getFieldProps('role')}
        label={t('fields.role')}
        options={ROLES.map(value => ({value, title: t(`roles.${value}`)}))}
      />
      {form.values.role === 'other' && (
        <TextField
          {...form.getFieldProps('roleOther')}
          label={t('fields.roleOther')}
          placeholder={t('staff.rolePlaceholder')}
        />
      )}
      <DateTimeField
        {...startDateProps}
        label={t('fields.startDate')}
        hint={t('staff.startDateHint')}
        error={
          form.errors.endDate ? t('errors.startAfterEnd') : startDateProps.error
        }
      />
      <PickerField
        {...form.getFieldProps('payType')}
        label={t('fields.payType')}
        options={PAY_TYPES.map(value => ({
          value,
          title: t(`payTypes.${value}`),
        }))}
      />
      <RateFields form={form} />
      <TextField
        {...form.getFieldProps('annualEntitlementDays')}
        label={t('fields.annualEntitlement')}
        placeholder={formatNumber(annualLeaveDays)}
        hint={t('staff.entitlementHint', {days: formatNumber(annualLeaveDays)})}
        inputMode="numeric"
      />
      {staff && <EmploymentActions staff={staff} form={form} />}
    </FormScreen>
  );
}
