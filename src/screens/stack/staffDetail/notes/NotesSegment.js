import {useCallback, useRef} from 'react';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectEvaluationNotes} from '@redux/selectors/records';
import {selectIsAllowed} from '@redux/selectors/staff';
import LockedFeature from '../LockedFeature';
import SegmentList from '../SegmentList';
import {useOpenForm} from '../useOpenForm';
import NoteCard from './NoteCard';

const DOUBLE_TAP_MS = 600;

export default function NotesSegment({staff}) {
  const {t} = useLocalizer();
  const openForm = useOpenForm(ROUTES.noteForm, staff.id, 'writeNotes');
  const notes = useSelector(state => selectEvaluationNotes(state, staff.id));
  const canWrite = useSelector(state => selectIsAllowed(state, 'writeNotes'));

  // The next card moves under the finger, so a double tap would delete it too.
  const lastDeletionTimeRef = useRef(-Infinity);
  const throttleDeletion = useCallback(deleteNote => {
    if (performance.now() - lastDeletionTimeRef.current > DOUBLE_TAP_MS) {
      lastDeletionTimeRef.current = performance.now();
      deleteNote();
    }
  }, []);

  const renderNote = ({item: note}) => (
    <NoteCard
      note={note}
      onEdit={canWrite ? openForm : null}
      throttleDeletion={throttleDeletion}
    />
  );

  if (!canWrite && notes.length === 0) {
    return (
      <LockedFeature
        icon="note-text-outline"
        title={t('paywall.features.notes')}
        message={t('notes.lockedMessage')}
        onUnlock={openForm}
      />
    );
  }
  return (
    <SegmentList
      data={notes}
      renderItem={renderNote}
      banner={
        !canWrite && (
          <Banner icon="lock-outline" message={t('notes.readOnly')} />
        )
      }
      emptyState={
        <EmptyState
          icon="note-text-outline"
          title={t('notes.empty.title')}
          message={t('notes.empty.message')}
        />
      }
      buttons={
        <Button
          icon={canWrite ? 'plus' : 'lock-outline'}
          title={t('notes.add')}
          onPress={openForm}
        />
      }
    />
  );
}
