import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import IconCircle from '@components/cards/IconCircle';
import Banner from '@components/feedback/Banner';
import Sheet from '@components/sheets/Sheet';
import {useFileShare} from '@components/sheets/useFileShare';
import {useSheet} from '@components/sheets/useSheet';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createBackupFile} from '@redux/thunks/transfer';

export default function BackupSheet({onClosed}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const {progress, errorCode, createAndShare} = useFileShare(sheet);

  return (
    <Sheet
      sheet={sheet}
      title={t('settings.saveBackup')}
      leading={<IconCircle icon="tray-arrow-up" />}
      footer={
        <Button
          icon={errorCode ? 'refresh' : 'export-variant'}
          title={t(errorCode ? 'actions.retry' : 'backup.save')}
          isBusy={progress !== null}
          onPress={() => createAndShare(() => dispatch(createBackupFile()))}
        />
      }>
      <AppText color="textSecondary">{t('backup.message')}</AppText>
      <Banner
        tone="warning"
        icon="lock-open-variant-outline"
        message={t('backup.notEncrypted')}
      />
      {errorCode && (
        <Banner
          tone="danger"
          title={t('backup.failed')}
          message={t(
            errorCode === 'tooLarge'
              ? 'backup.tooLarge'
              : 'export.errors.failed',
          )}
        />
      )}
    </Sheet>
  );
}
