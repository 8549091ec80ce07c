import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ActionRow from '@components/cards/ActionRow';
import RowGroup from '@components/cards/RowGroup';
import MessageScreen from '@components/layout/MessageScreen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useSheet} from '@components/sheets/useSheet';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {
  selectIsLedgerOpen,
  selectRecoveryStatus,
} from '@redux/selectors/session';
import {launchApp, startFreshLedger} from '@redux/thunks/lifecycle';

function FreshStartSheet({onConfirm, onClosed}) {
  const {t} = useLocalizer();
  return (
    <ConfirmSheet
      sheet={useSheet(onClosed)}
      icon="file-plus-outline"
      title={t('recovery.freshStart.title')}
      message={t('recovery.freshStart.message')}
      confirmTitle={t('recovery.freshStart.confirm')}
      isDestructive
      onConfirm={onConfirm}
    />
  );
}

export default function RecoveryScreen({navigation}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {sharedFiles, storage} = useServices();
  const {stopReason} = useSelector(selectRecoveryStatus);
  const isLedgerOpen = useSelector(selectIsLedgerOpen);
  const [isRetrying, setIsRetrying] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const isNewerFormat = stopReason === 'newerFormat';

  const showFailure = key => showToast({tone: 'danger', title: t(key)});

  async function handleRetry() {
    setIsRetrying(true);
    const hasOpened = await dispatch(launchApp());
    setIsRetrying(false);
    if (!hasOpened) {
      showFailure('recovery.retryFailed');
    }
  }

  async function handleShare() {
    try {
      const paths = await storage.listDamagedFilePaths();
      await sharedFiles.shareFiles(await sharedFiles.copyForSharing(paths));
    } catch {
      showFailure('recovery.shareFailed');
    }
  }

  const handleFreshStart = () =>
    dispatch(startFreshLedger()).catch(() =>
      showFailure('recovery.freshStart.failed'),
    );

  if (isLedgerOpen) {
    return null;
  }
  return (
    <MessageScreen
      icon={isNewerFormat ? 'cellphone-arrow-down' : 'database-alert-outline'}
      tone={isNewerFormat ? 'info' : 'danger'}
      title={t(`recovery.${stopReason}.title`)}
      message={t(`recovery.${stopReason}.message`)}>
      <Button
        icon="refresh"
        title={t('actions.retry')}
        isBusy={isRetrying}
        onPress={handleRetry}
      />
      {!isNewerFormat && (
        <RowGroup variant="filled">
          <ActionRow
            icon="tray-arrow-down"
            title={t('settings.restoreBackup')}
            onPress={() => navigation.navigate(ROUTES.restore)}
          />
          <ActionRow
            icon="export-variant"
            title={t('recovery.share')}
            onPress={handleShare}
          />
          <ActionRow
            icon="file-plus-outline"
            tone="danger"
            title={t('recovery.freshStart.action')}
            onPress={() => setIsConfirming(true)}
          />
        </RowGroup>
      )}
      {isConfirming && (
        <FreshStartSheet
          onConfirm={handleFreshStart}
          onClosed={() => setIsConfirming(false)}
        />
      )}
    </MessageScreen>
  );
}
