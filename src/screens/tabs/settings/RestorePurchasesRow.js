import {useState} from 'react';
import {useDispatch} from 'react-redux';
import ActionRow from '@components/cards/ActionRow';
import {describeStoreOutcome} from '@components/paywall/storeOutcomes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useToast} from '@providers/ToastProvider';
import {restorePurchases} from '@redux/thunks/entitlement';

export default function RestorePurchasesRow() {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    setIsBusy(true);
    const outcome = await dispatch(restorePurchases());
    setIsBusy(false);
    showToast(describeStoreOutcome(outcome, t));
  }

  return (
    <ActionRow
      icon="restore"
      title={t('settings.restorePurchases')}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}
