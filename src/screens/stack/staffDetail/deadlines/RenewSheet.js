import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import {useForm} from '@components/forms/useForm';
import ChipGroup from '@components/inputs/ChipGroup';
import DateTimeField from '@components/inputs/DateTimeField';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import {addYears} from '@domain/calendar';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useToast} from '@providers/ToastProvider';
import {renewDeadline, undoRenewal} from '@redux/thunks/deadlines';
import {isolateText} from '@translations/recordFormatters';
import PreviousExpiryDates from './PreviousExpiryDates';

const SHORTCUT_YEAR_COUNTS = [1, 2];

export default function RenewSheet({deadline, onClosed}) {
  const {t, formatDate, formatDeadlineLabel} = useLocalizer();
  const dispatch = useDispatch();
  const showToast = useToast();
  const sheet = useSheet(onClosed);
  const form = useForm({
    initialValues: {expiryDate: null},
    save: ({expiryDate}) => dispatch(renewDeadline(deadline.id, expiryDate)),
    onSaved: ({record}) =>
      sheet.closeThen(() =>
        showToast({
          title: t('renew.done', {date: formatDate(record.expiryDate)}),
          action: {
            label: t('actions.undo'),
            onPress: () => dispatch(undoRenewal(deadline.id)),
          },
        }),
      ),
    sheet,
  });

  const shortcuts = SHORTCUT_YEAR_COUNTS.map(count => ({
    value: addYears(deadline.expiryDate, count),
    title: t('renew.yearsLater', {count}),
  }));

  return (
    <Sheet
      sheet={sheet}
      title={t('renew.title', {
        label: isolateText(formatDeadlineLabel(deadline)),
      })}
      footer={<Button title={t('renew.confirm')} onPress={form.submit} />}>
      <Card>
        <DetailRow
          label={t('renew.currentExpiry')}
          value={formatDate(deadline.expiryDate)}
        />
        <PreviousExpiryDates deadline={deadline} />
      </Card>
      <ChipGroup
        {...form.getFieldProps('expiryDate')}
        label={t('renew.newExpiry')}
        options={shortcuts}
      />
      <DateTimeField
        {...form.getFieldProps('expiryDate')}
        label={t('renew.newExpiry')}
        initialDate={deadline.expiryDate}
      />
    </Sheet>
  );
}
