import {waitForStore} from '@services/storeTimeout';
import {storeAnswered} from '../slices/entitlementSlice';
import {purchaseResultReceived} from '../slices/sessionSlice';

const saveStoreAnswer =
  answer =>
  (dispatch, getState, {clock}) => {
    const checkedAt = clock.getCurrentTime().toISOString();
    dispatch(storeAnswered({answer, checkedAt}));
  };

const savePurchaseResult = entitlement => dispatch => {
  dispatch(purchaseResultReceived());
  dispatch(saveStoreAnswer(entitlement));
};

export const refreshEntitlement =
  () =>
  async (dispatch, getState, {billing}) => {
    const {purchaseResultCount} = getState().session;
    try {
      const answer = await billing.getEntitlement();
      if (answer.state !== 'pro') {
        // An empty answer can come from the phone's cache. It counts only when
        // a product query shows that the store is reachable.
        await billing.getProducts();
      }
      if (getState().session.purchaseResultCount === purchaseResultCount) {
        dispatch(saveStoreAnswer(answer));
      }
    } catch {
      // The store is unreachable, so the stored entitlement stays in force.
    }
  };

/** Handles a transaction that arrives outside a purchase, such as an approval. */
export const handleStoreUpdate = () => dispatch => {
  dispatch(purchaseResultReceived());
  return dispatch(refreshEntitlement());
};

/**
 * Resolves to `purchased`, `cancelled`, `pending`, `refused`, `unavailable` or
 * `timeout`. A purchase that completes after the timeout still unlocks Pro.
 */
export const purchaseProduct =
  productId =>
  (dispatch, getState, {billing}) => {
    const purchase = billing.purchase(productId).then(entitlement => {
      dispatch(savePurchaseResult(entitlement));
      return 'purchased';
    });
    return waitForStore(purchase).catch(error => error.code ?? 'unavailable');
  };

/** Resolves to `restored`, `nothingToRestore`, `cancelled`, `unavailable` or `timeout`. */
export const restorePurchases =
  () =>
  (dispatch, getState, {billing}) => {
    const restoration = billing.restore().then(entitlement => {
      if (!entitlement) {
        dispatch(refreshEntitlement());
        return 'nothingToRestore';
      }
      dispatch(savePurchaseResult(entitlement));
      return 'restored';
    });
    return waitForStore(restoration).catch(
      error => error.code ?? 'unavailable',
    );
  };
