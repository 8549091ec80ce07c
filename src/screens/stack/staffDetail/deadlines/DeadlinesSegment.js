import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ReminderBanner from '@components/feedback/ReminderBanner';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useAccessGate} from '@providers/PaywallProvider';
import {useToast} from '@providers/ToastProvider';
import {
  selectShowsReminderBanner,
  selectStaffDeadlines,
} from '@redux/selectors/deadlines';
import SegmentList from '../SegmentList';
import {useOpenForm} from '../useOpenForm';
import DeadlineCard from './DeadlineCard';
import RenewSheet from './RenewSheet';

export default function DeadlinesSegment({staff}) {
  const {t} = useLocalizer();
  const openForm = useOpenForm(ROUTES.deadlineForm, staff.id);
  const showToast = useToast();
  const runWithAccess = useAccessGate(staff.id);
  const deadlines = useSelector(state => selectStaffDeadlines(state, staff.id));
  const showsReminderBanner = useSelector(state =>
    selectShowsReminderBanner(state, staff.id),
  );
  const [renewedDeadline, setRenewedDeadline] = useState(null);

  function handleEdit(deadline) {
    // Undoing a renewal under the open form would leave the form out of date.
    showToast(null);
    openForm({deadline});
  }

  const renderDeadline = ({item: deadline}) => (
    <DeadlineCard
      deadline={deadline}
      staff={staff}
      onEdit={() => handleEdit(deadline)}
      onRenew={() =>
        runWithAccess('editRecords', () => setRenewedDeadline(deadline))
      }
    />
  );

  return (
    <>
      <SegmentList
        staffId={staff.id}
        data={deadlines}
        renderItem={renderDeadline}
        banner={showsReminderBanner && <ReminderBanner />}
        emptyState={
          <EmptyState
            icon="calendar-clock-outline"
            title={t('deadlines.empty.title')}
            message={t('deadlines.empty.message')}
          />
        }
        buttons={
          <Button icon="plus" title={t('deadlines.add')} onPress={openForm} />
        }
      />
      {renewedDeadline && (
        <RenewSheet
          deadline={renewedDeadline}
          onClosed={() => setRenewedDeadline(null)}
        />
      )}
    </>
  );
}
