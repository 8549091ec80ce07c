import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ProgressBar from '@components/charts/ProgressBar';
import Header from '@components/layout/Header';
import MessageScreen from '@components/layout/MessageScreen';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {selectLedger} from '@redux/selectors/records';
import {selectIsLedgerOpen} from '@redux/selectors/session';
import {applyLayoutDirection} from '@redux/thunks/language';
import {replaceRecords} from '@redux/thunks/transfer';
import ErrorLocation from './ErrorLocation';
import RestorePreview from './RestorePreview';

/** `step.name` is `choose`, `checking`, `error`, `preview` or `done`. */
export default function RestoreScreen({navigation}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const currentLedger = useSelector(state =>
    selectIsLedgerOpen(state) ? selectLedger(state) : null,
  );
  const showToast = useToast();
  const {backupFiles} = useServices();
  const [step, setStep] = useState({name: 'choose'});

  // A restored language can need a restart, which would end the chance to undo.
  useEffect(() => {
    if (step.name === 'done') {
      return navigation.addListener('beforeRemove', () =>
        dispatch(applyLayoutDirection({returnsToSettings: false})),
      );
    }
  }, [dispatch, navigation, step.name]);

  async function handleChoose() {
    setStep({name: 'checking', progress: 0});
    try {
      const backup = await backupFiles.pickBackupFile({
        onProgress: progress => setStep({name: 'checking', progress}),
      });
      setStep(backup ? {name: 'preview', backup} : {name: 'choose'});
    } catch (error) {
      setStep({name: 'error', error});
    }
  }

  async function handleReplace() {
    setStep({name: 'checking', progress: 1});
    try {
      await dispatch(replaceRecords(step.backup.records));
      setStep({name: 'done', replacedLedger: currentLedger});
    } catch {
      setStep({name: 'error', error: {code: 'notWritten'}});
    }
  }

  async function handleUndo() {
    try {
      await dispatch(replaceRecords(step.replacedLedger));
      setStep({name: 'choose'});
      showToast({title: t('restore.undone')});
    } catch {
      showToast({
        tone: 'danger',
        title: t('toasts.undoFailed'),
        message: t('restore.errors.notWritten'),
      });
    }
  }

  // After a restore from the recovery screen, there is no screen to go back to.
  const handleBack = () =>
    navigation.canGoBack() ? navigation.goBack() : handleDone();
  const handleDone = () =>
    navigation.popTo(ROUTES.tabs, {screen: ROUTES.staff});

  const header = <Header title={t('restore.title')} onBack={handleBack} />;
  const chooseButton = (
    <Button
      icon="file-search-outline"
      title={t(
        step.name === 'error' ? 'restore.chooseAnother' : 'restore.choose',
      )}
      onPress={handleChoose}
    />
  );

  switch (step.name) {
    case 'checking':
      return (
        <MessageScreen
          header={header}
          icon="file-search-outline"
          title={t('restore.checking.title')}
          message={t('restore.checking.message')}>
          <ProgressBar
            fraction={step.progress}
            label={t('restore.checking.title')}
          />
        </MessageScreen>
      );
    case 'error':
      return (
        <MessageScreen
          header={header}
          icon="file-alert-outline"
          tone="danger"
          title={t('restore.failed')}
          message={t(`restore.errors.${step.error.code ?? 'unreadable'}`)}>
          <ErrorLocation details={step.error.details} />
          {chooseButton}
        </MessageScreen>
      );
    case 'preview':
      return (
        <RestorePreview
          header={header}
          backup={step.backup}
          onCancel={handleBack}
          onReplace={handleReplace}
        />
      );
    case 'done':
      return (
        <MessageScreen
          header={header}
          icon="check"
          tone="success"
          title={t('restore.done.title')}
          message={t(
            step.replacedLedger
              ? 'restore.done.undoMessage'
              : 'restore.done.message',
          )}>
          <Button title={t('actions.done')} onPress={handleDone} />
          {step.replacedLedger && (
            <Button
              variant="outline"
              title={t('restore.undo')}
              onPress={handleUndo}
            />
          )}
        </MessageScreen>
      );
    default:
      return (
        <MessageScreen
          header={header}
          icon="tray-arrow-down"
          title={t('restore.intro.title')}
          message={t('restore.intro.message')}>
          {chooseButton}
        </MessageScreen>
      );
  }
}
