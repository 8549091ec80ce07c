import {useDispatch, useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import ReminderDates from '@components/deadlines/ReminderDates';
import {SUGGESTION_ICONS} from '@components/deadlines/useDeadlineAppearance';
import ReminderBanner from '@components/feedback/ReminderBanner';
import FormScreen from '@components/forms/FormScreen';
import {useForm} from '@components/forms/useForm';
import {useRecordDeletion} from '@components/forms/useRecordDeletion';
import ChipField from '@components/inputs/ChipField';
import ChipGroup from '@components/inputs/ChipGroup';
import DateTimeField from '@components/inputs/DateTimeField';
import SwitchRow from '@components/inputs/SwitchRow';
import TextField from '@components/inputs/TextField';
import {DEADLINE_TYPES} from '@constants/options';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useAccessGate} from '@providers/PaywallProvider';
import {selectReminderBlocker} from '@redux/selectors/deadlines';
import {selectIsAllowed, selectStaff} from '@redux/selectors/staff';
import {saveDeadline} from '@redux/thunks/deadlines';
import {requestNotificationPermission} from '@redux/thunks/reminders';

export default function DeadlineFormScreen({navigation, route}) {
  const {staffId, deadline} = route.params;
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const runWithAccess = useAccessGate(staffId);
  const staff = useSelector(state => selectStaff(state, staffId));
  const isPro = useSelector(state => selectIsAllowed(state, 'enableReminders'));
  const canRemind = useSelector(state => selectReminderBlocker(state) === null);
  const form = useForm({
    initialValues: {
      type: deadline?.type ?? 'visa',
      label: deadline?.label ?? '',
      expiryDate: deadline?.expiryDate ?? null,
      notes: deadline?.notes ?? '',
      // Off until the user has allowed notifications, so that the prompt
      // follows the user's own tap.
      remindersOn: deadline?.remindersOn ?? canRemind,
    },
    save: values => dispatch(saveDeadline(staffId, deadline?.id, values)),
    onSaved: () => navigation.goBack(),
  });
  const handleDelete = useRecordDeletion('deadlines', deadline, form);
  const {type, expiryDate, remindersOn} = form.values;

  const suggestions = Object.keys(SUGGESTION_ICONS)
    .map(key => t(`deadlineSuggestions.${key}`))
    .map(label => ({value: label, title: label}));

  function enableReminders() {
    form.changeValues({remindersOn: true});
    dispatch(requestNotificationPermission());
  }

  const handleRemindersChange = isOn =>
    isOn
      ? runWithAccess('enableReminders', enableReminders)
      : form.changeValues({remindersOn: false});

  return (
    <FormScreen
      title={t(deadline ? 'deadlines.edit' : 'deadlines.add')}
      form={form}
      onDelete={handleDelete}>
      <ChipField
        {...form.getFieldProps('type')}
        label={t('fields.type')}
        options={DEADLINE_TYPES.map(value => ({
          value,
          title: t(`deadlineTypes.${value}`),
        }))}
      />
      <TextField
        {...form.getFieldProps('label')}
        label={t('fields.label')}
        placeholder={t(`deadlines.labelPlaceholders.${type}`)}
        isOptional
      />
      {type === 'other' && (
        <ChipGroup
          {...form.getFieldProps('label')}
          label={t('deadlines.suggestions')}
          options={suggestions}
          fillsWidth={false}
        />
      )}
      <DateTimeField
        {...form.getFieldProps('expiryDate')}
        label={t('fields.expiryDate')}
      />
      <Card>
        <SwitchRow
          icon="bell-ring-outline"
          title={t('reminders.title')}
          caption={t(isPro ? 'reminders.caption' : 'reminders.proCaption')}
          value={remindersOn}
          onChange={handleRemindersChange}
        />
        {remindersOn && isPro && expiryDate && (
          <ReminderDates expiryDate={expiryDate} staff={staff} />
        )}
      </Card>
      {remindersOn && <ReminderBanner />}
      <TextField
        {...form.getFieldProps('notes')}
        label={t('fields.notes')}
        placeholder={t('deadlines.notesPlaceholder')}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
