import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Touchable from '@components/buttons/Touchable';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import ReminderDates from '@components/deadlines/ReminderDates';
import {useDeadlineAppearance} from '@components/deadlines/useDeadlineAppearance';
import Badge from '@components/feedback/Badge';
import Divider from '@components/layout/Divider';
import SplitRow from '@components/layout/SplitRow';
import AppText from '@components/text/AppText';
import {isFormerStaff} from '@domain/employment';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';
import {selectIsAllowed} from '@redux/selectors/staff';
import {disableReminders} from '@redux/thunks/deadlines';
import PreviousExpiryDates from './PreviousExpiryDates';

function ReminderStatus({deadline, staff}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const isPro = useSelector(state => selectIsAllowed(state, 'enableReminders'));

  if (isPro) {
    return <ReminderDates expiryDate={deadline.expiryDate} staff={staff} />;
  }
  return (
    <SplitRow
      trailing={
        <Button
          variant="text"
          title={t('reminders.turnOff')}
          onPress={() => dispatch(disableReminders(deadline.id))}
        />
      }>
      <AppText variant="caption" color="textSecondary">
        {t('reminders.paused')}
      </AppText>
    </SplitRow>
  );
}

export default function DeadlineCard({deadline, staff, onEdit, onRenew}) {
  const {t, formatDate, formatList} = useLocalizer();
  const today = useSelector(selectToday);

  const isCurrentStaff = !isFormerStaff(staff, today);
  const isExpired = deadline.expiryDate < today;
  // The subtitle already says that it has expired.
  const {label, icon, badge} = useDeadlineAppearance(deadline, staff, {
    isBrief: isExpired,
  });
  const expiry = t(isExpired ? 'deadlines.expiredOn' : 'deadlines.expiresOn', {
    date: formatDate(deadline.expiryDate),
  });

  return (
    <Card>
      <Touchable
        label={formatList([label, expiry, badge.text])}
        accessibilityHint={t('deadlines.edit')}
        onPress={onEdit}>
        <SummaryRow
          leading={<IconCircle icon={icon} tone={badge.tone} />}
          title={label}
          subtitle={expiry}
          trailing={<Badge {...badge} />}
        />
      </Touchable>
      {deadline.notes && <AppText isUserText>{deadline.notes}</AppText>}
      <PreviousExpiryDates deadline={deadline} />
      {isCurrentStaff && deadline.remindersOn && (
        <>
          <Divider />
          <ReminderStatus deadline={deadline} staff={staff} />
        </>
      )}
      {isCurrentStaff && (
        <Button
          variant="inset"
          icon="autorenew"
          title={t('renew.action')}
          label={formatList([t('renew.action'), label])}
          onPress={onRenew}
        />
      )}
    </Card>
  );
}
