import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import IconCircle from '@components/cards/IconCircle';
import TextSections from '@components/cards/TextSections';
import Banner from '@components/feedback/Banner';
import Columns from '@components/layout/Columns';
import Stack from '@components/layout/Stack';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@components/sheets/useSheet';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectEntitlement} from '@redux/selectors/staff';
import {purchaseProduct, restorePurchases} from '@redux/thunks/entitlement';
import PlanCard from './PlanCard';
import ProFeatureList from './ProFeatureList';
import {describeStoreOutcome} from './storeOutcomes';
import {useProducts} from './useProducts';

const PRODUCT_IDS = ['yearly', 'monthly'];

export default function PaywallSheet({reason, onUnlocked, onClosed}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const {closeThen} = sheet;
  const {status, products, reload} = useProducts();
  const isPro = useSelector(state => selectEntitlement(state).state === 'pro');
  const [chosenId, setChosenId] = useState(PRODUCT_IDS[0]);
  const [activeRequest, setActiveRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [documentName, setDocumentName] = useState(null);

  // Covers a purchase, a restore, a late result and an approval alike.
  useEffect(() => {
    if (isPro) {
      closeThen(onUnlocked);
    }
  }, [isPro, closeThen, onUnlocked]);

  const getPrice = productId =>
    products.find(({id}) => id === productId)?.price;
  const selectedId = getPrice(chosenId) ? chosenId : products[0]?.id;
  const hasLoadFailed = status === 'timeout' || status === 'unavailable';
  const shownOutcome = outcome ?? (hasLoadFailed ? status : null);

  const subscribeKey =
    outcome === 'timeout' ? 'actions.retry' : 'paywall.subscribe';

  async function sendRequest(name, thunk) {
    setOutcome(null);
    setActiveRequest(name);
    setOutcome(await dispatch(thunk));
    setActiveRequest(null);
  }

  function handleRetry() {
    setOutcome(null);
    reload();
  }

  if (documentName) {
    return (
      <Sheet
        sheet={sheet}
        title={t(`documents.${documentName}.title`)}
        footer={
          <Button
            variant="outline"
            title={t('actions.back')}
            onPress={() => setDocumentName(null)}
          />
        }>
        <TextSections documentName={documentName} />
      </Sheet>
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('paywall.title')}
      titleVariant="statistic"
      leading={<IconCircle icon="star-four-points" size={52} />}>
      <AppText color="textSecondary">{t(`paywall.reasons.${reason}`)}</AppText>
      <ProFeatureList />
      <View role="radiogroup">
        <Columns>
          {PRODUCT_IDS.map(productId => (
            <PlanCard
              key={productId}
              productId={productId}
              price={getPrice(productId)}
              isLoading={status === 'loading'}
              isSelected={productId === selectedId}
              onPress={() => setChosenId(productId)}
            />
          ))}
        </Columns>
      </View>
      {shownOutcome && !isPro && (
        <Banner {...describeStoreOutcome(shownOutcome, t)} isAnnounced />
      )}
      <Stack gap="md">
        {hasLoadFailed ? (
          <Button
            icon="refresh"
            title={t('actions.retry')}
            onPress={handleRetry}
          />
        ) : (
          <Button
            title={t(
              activeRequest === 'purchase'
                ? 'paywall.purchasing'
                : subscribeKey,
            )}
            isBusy={activeRequest === 'purchase'}
            isDisabled={status === 'loading' || activeRequest === 'restore'}
            onPress={() => sendRequest('purchase', purchaseProduct(selectedId))}
          />
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('paywall.renewal')}
        </AppText>
        <View style={styles.links}>
          <Button
            variant="text"
            title={t('paywall.restore')}
            isBusy={activeRequest === 'restore'}
            isDisabled={activeRequest === 'purchase'}
            onPress={() => sendRequest('restore', restorePurchases())}
          />
          {['terms', 'privacy'].map(name => (
            <Button
              key={name}
              variant="text"
              title={t(`documents.${name}.title`)}
              onPress={() => setDocumentName(name)}
            />
          ))}
        </View>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
    marginTop: -SPACING.sm,
  },
});
