import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import {useToast} from '@providers/ToastProvider';
import {deleteRecords, undoDeletion} from '@redux/thunks/records';
import {formatFirstError} from './errorMessages';

/**
 * Returns the handler that deletes `record` and offers Undo, or undefined when
 * there is no record yet. With a `form`, the handler closes that form's screen.
 */
export function useRecordDeletion(collection, record, form) {
  const localizer = useLocalizer();
  const {t} = localizer;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const showToast = useToast();

  function handleUndo() {
    const {errors} = dispatch(undoDeletion(collection, record));
    if (errors) {
      showToast({
        tone: 'danger',
        title: t('toasts.undoFailed'),
        message: formatFirstError(errors, localizer),
      });
    }
  }

  function handleDelete() {
    if (form?.isFinishedRef.current) {
      return;
    }
    const {deniedAction} = dispatch(deleteRecords(collection, [record]));
    if (deniedAction) {
      openPaywall({reason: deniedAction, onUnlocked: handleDelete});
      return;
    }
    if (form) {
      form.isFinishedRef.current = true;
      navigation.goBack();
    }
    showToast({
      title: t(`toasts.deleted.${collection}`),
      action: {label: t('actions.undo'), onPress: handleUndo},
    });
  }

  return record ? handleDelete : undefined;
}
