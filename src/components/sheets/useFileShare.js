import {useState} from 'react';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';

/**
 * Creates files inside `sheet`, then closes it and opens the share sheet.
 * `progress` is null while idle. `errorCode` names the last failure to create.
 */
export function useFileShare(sheet) {
  const {t} = useLocalizer();
  const {sharedFiles} = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  function shareFiles(files) {
    sharedFiles.shareFiles(files).catch(() =>
      showToast({
        tone: 'danger',
        title: t('toasts.shareFailed'),
        action: {label: t('actions.retry'), onPress: () => shareFiles(files)},
      }),
    );
  }

  async function createAndShare(createFiles) {
    setErrorCode(null);
    setProgress(0);
    try {
      const files = await createFiles(setProgress);
      sheet.closeThen(() => shareFiles(files));
    } catch (error) {
      setErrorCode(error.code ?? 'failed');
      setProgress(null);
    }
  }

  return {progress, errorCode, createAndShare};
}
