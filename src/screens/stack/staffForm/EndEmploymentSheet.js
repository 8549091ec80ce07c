import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import {useForm} from '@components/forms/useForm';
import DateTimeField from '@components/inputs/DateTimeField';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import AppText from '@components/text/AppText';
import {getLaterDate} from '@domain/calendar';
import {calculateServiceLength} from '@domain/employment';
import {countAnnualDaysAfter} from '@domain/leaveBalance';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectLeaveBalance, selectLeaveEntries} from '@redux/selectors/leave';
import {selectToday} from '@redux/selectors/session';
import {setEmploymentEnd} from '@redux/thunks/staff';

export default function EndEmploymentSheet({staff, onSaved, onClosed}) {
  const {t, formatDayCount, formatServiceLength} = useLocalizer();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const today = useSelector(selectToday);
  const form = useForm({
    initialValues: {
      endDate: staff.endDate ?? getLaterDate(today, staff.startDate),
    },
    save: values => dispatch(setEmploymentEnd(staff.id, values.endDate)),
    onSaved: () => sheet.closeThen(onSaved),
  });
  const {endDate} = form.values;
  const {annualRemainingDays} = useSelector(state =>
    selectLeaveBalance(state, staff.id, endDate),
  );

  // Leave that is booked for later has not been taken by the last working day.
  const laterDays = useSelector(state =>
    countAnnualDaysAfter(staff, selectLeaveEntries(state, staff.id), endDate),
  );
  const remainingDays = annualRemainingDays + laterDays;

  return (
    <Sheet
      sheet={sheet}
      title={t('employment.end')}
      footer={
        <Button title={t('employment.confirmEnd')} onPress={form.submit} />
      }>
      <DateTimeField
        {...form.getFieldProps('endDate')}
        label={t('fields.lastWorkingDay')}
      />
      {endDate >= staff.startDate && (
        <Card>
          <DetailRow
            label={t('employment.serviceLength')}
            value={formatServiceLength(
              calculateServiceLength({startDate: staff.startDate, endDate}),
            )}
          />
          <DetailRow
            label={t('employment.leaveLeft')}
            value={formatDayCount(remainingDays)}
            valueColor={remainingDays < 0 ? 'dangerText' : 'textPrimary'}
          />
          {laterDays > 0 && (
            <DetailRow
              label={t('employment.bookedLater')}
              value={formatDayCount(laterDays)}
            />
          )}
        </Card>
      )}
      <AppText color="textSecondary">{t('employment.endEffect')}</AppText>
    </Sheet>
  );
}
