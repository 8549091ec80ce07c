import {
  PLAY_RESPONSE_CODES,
  convertPurchaseError,
  convertQueryError,
  createBillingError,
} from './billingErrors';

const PRODUCT_IDS = ['monthly', 'yearly'];
const UPDATE_EVENT = 'SijilBillingPurchasesUpdated';
const FREE_ENTITLEMENT = {state: 'free', productId: null, expiresAt: null};
const MANAGE_SUBSCRIPTIONS_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

/**
 * A purchase as the native modules report it.
 *
 * @typedef {object} StorePurchase
 * @property {string} productId
 * @property {'purchased' | 'pending' | 'suspended' | 'revoked' | 'unverified' | 'unspecified'} status
 * @property {number} [expiresAtMs] iOS only: Play reports no expiry date.
 * @property {boolean} [needsAcknowledgement] Android only.
 * @property {string} [purchaseToken] Android only.
 */

function isActivePurchase({productId, status}) {
  return status === 'purchased' && PRODUCT_IDS.includes(productId);
}

function isPendingPurchase({status}) {
  return status === 'pending';
}

// expiresAtMs is not compared with the clock: it is in the past during the
// billing grace period, in which the store still grants the subscription.
function findEntitlement(purchases) {
  const activePurchase = purchases.find(isActivePurchase);
  if (!activePurchase) {
    return null;
  }
  const {productId, expiresAtMs} = activePurchase;
  const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null;
  return {state: 'pro', productId, expiresAt};
}

function requireEntitlement(purchases, productId) {
  const entitlement = findEntitlement(purchases);
  if (entitlement) {
    return entitlement;
  }
  throw createBillingError(
    purchases.some(isPendingPurchase) ? 'pending' : 'refused',
    `The store reports no active subscription for productId "${productId}".`,
  );
}

function runQuery(storeCall) {
  return storeCall.catch(storeError => {
    throw convertQueryError(storeError);
  });
}

/**
 * Implements the Billing interface over the SijilBilling native module.
 *
 * @param {object} dependencies
 * @param {object} dependencies.nativeModule NativeModules.SijilBilling.
 * @param {object} dependencies.eventEmitter A NativeEventEmitter over nativeModule.
 * @param {'android' | 'ios'} dependencies.platform
 */
export function createStoreBilling({nativeModule, eventEmitter, platform}) {
  // Play refunds a purchase that is not acknowledged within three days. A
  // failure does not withhold Pro, and the next query repeats the call.
  function acknowledgePurchases(purchases) {
    purchases
      .filter(isActivePurchase)
      .filter(({needsAcknowledgement}) => needsAcknowledgement)
      .forEach(({purchaseToken}) => {
        nativeModule.acknowledgePurchase(purchaseToken).catch(() => {});
      });
  }

  async function queryPurchases() {
    const purchases = await runQuery(nativeModule.getPurchases());
    acknowledgePurchases(purchases);
    return purchases;
  }

  async function launchPurchaseFlow(productId) {
    try {
      const purchases = await nativeModule.purchase(productId);
      acknowledgePurchases(purchases);
      return purchases;
    } catch (storeError) {
      if (storeError.code === PLAY_RESPONSE_CODES.itemAlreadyOwned) {
        return queryPurchases();
      }
      throw convertPurchaseError(storeError);
    }
  }

  async function getProducts() {
    const storeProducts = await runQuery(nativeModule.getProducts(PRODUCT_IDS));
    const products = PRODUCT_IDS.flatMap(productId =>
      storeProducts.filter(product => product.id === productId),
    );
    if (products.length === 0) {
      throw createBillingError(
        'unavailable',
        `The store returned no product for the ids ${PRODUCT_IDS.join(', ')}.`,
      );
    }
    return products;
  }

  async function purchase(productId) {
    // Play has no subscription groups, so it would charge for both products.
    if (platform === 'android') {
      const purchases = await queryPurchases();
      if (
        purchases.some(isActivePurchase) ||
        purchases.some(isPendingPurchase)
      ) {
        return requireEntitlement(purchases, productId);
      }
    }
    return requireEntitlement(await launchPurchaseFlow(productId), productId);
  }

  async function restore() {
    if (platform === 'ios') {
      await runQuery(nativeModule.syncPurchases());
    }
    const entitlement = findEntitlement(await queryPurchases());
    // An empty result can come from Play's cache. getProducts rejects when
    // the store is unreachable, so that it is not reported as no subscription.
    if (platform === 'android' && entitlement === null) {
      await getProducts();
    }
    return entitlement;
  }

  async function getEntitlement() {
    return findEntitlement(await queryPurchases()) ?? FREE_ENTITLEMENT;
  }

  function subscribeToUpdates(listener) {
    const subscription = eventEmitter.addListener(UPDATE_EVENT, () =>
      listener(),
    );
    return () => subscription.remove();
  }

  return {
    getProducts,
    purchase,
    restore,
    getEntitlement,
    subscribeToUpdates,
    manageSubscriptionsUrl: MANAGE_SUBSCRIPTIONS_URLS[platform],
  };
}
