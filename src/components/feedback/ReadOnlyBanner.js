import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import Banner from './Banner';

export default function ReadOnlyBanner() {
  const {t} = useLocalizer();
  const openPaywall = usePaywall();
  return (
    <Banner
      icon="lock-outline"
      title={t('readOnly.title')}
      message={t('readOnly.message')}
      action={{
        label: t('paywall.seePro'),
        onPress: () => openPaywall({reason: 'editRecords'}),
      }}
    />
  );
}
