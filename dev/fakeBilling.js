import moment from 'moment';

const PRODUCTS = [
  {id: 'monthly', price: 'AED 12.99'},
  {id: 'yearly', price: 'AED 99.99'},
];
const PERIOD_UNITS = {monthly: 'month', yearly: 'year'};
const FREE_ENTITLEMENT = {state: 'free', productId: null, expiresAt: null};

function createEntitlement(state, productId = 'yearly') {
  if (state === 'free') {
    return FREE_ENTITLEMENT;
  }
  const expiry =
    state === 'pro'
      ? moment().add(1, PERIOD_UNITS[productId])
      : moment().subtract(1, 'day');
  return {state, productId, expiresAt: expiry.toISOString()};
}

function createBillingError(code) {
  return Object.assign(new Error(`Billing call failed: ${code}.`), {code});
}

/**
 * An in-memory implementation of the Billing interface, with controls for
 * tests and the preview. `delayMs` is the duration of a purchase.
 */
export function createFakeBilling({state = 'free', delayMs = 300} = {}) {
  const listeners = new Set();
  let entitlement = createEntitlement(state);
  let purchaseOutcome = 'success';
  let connection = 'online';
  let incompletePurchase = null;

  async function connectToStore() {
    if (connection === 'offline') {
      throw createBillingError('unavailable');
    }
    if (connection === 'slow') {
      await new Promise(() => {});
    }
  }

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  async function getProducts() {
    await connectToStore();
    return PRODUCTS;
  }

  async function purchase(productId) {
    await connectToStore();
    if (purchaseOutcome === 'timeout') {
      return new Promise(resolve => {
        incompletePurchase = {productId, onComplete: resolve};
      });
    }
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (purchaseOutcome === 'pending') {
      incompletePurchase = {productId, onComplete: notifyListeners};
    }
    if (purchaseOutcome !== 'success') {
      throw createBillingError(purchaseOutcome);
    }
    entitlement = createEntitlement('pro', productId);
    return entitlement;
  }

  async function restore() {
    await connectToStore();
    return entitlement.state === 'pro' ? entitlement : null;
  }

  async function getEntitlement() {
    // An offline store answers from its cache, which can be empty.
    if (connection === 'offline') {
      return FREE_ENTITLEMENT;
    }
    await connectToStore();
    return entitlement;
  }

  function subscribeToUpdates(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  /**
   * Grants the incomplete purchase. A timed-out one resolves its `purchase`
   * call, and a pending one calls the update listeners.
   */
  function completePurchase() {
    if (incompletePurchase === null) {
      return;
    }
    const {productId, onComplete} = incompletePurchase;
    incompletePurchase = null;
    entitlement = createEntitlement('pro', productId);
    onComplete(entitlement);
  }

  return {
    getProducts,
    purchase,
    restore,
    getEntitlement,
    subscribeToUpdates,
    manageSubscriptionsUrl: 'https://store.example/subscriptions',

    completePurchase,
    getState: () => entitlement.state,
    /** @param {'free' | 'pro' | 'lapsed'} nextState */
    setState(nextState) {
      entitlement = createEntitlement(nextState);
    },
    /** @param {'success' | 'refused' | 'cancelled' | 'pending' | 'timeout'} outcome */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    /** @param {'online' | 'offline' | 'slow'} nextConnection */
    setConnection(nextConnection) {
      connection = nextConnection;
    },
  };
}
