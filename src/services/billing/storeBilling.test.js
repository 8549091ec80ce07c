import {DeviceEventEmitter} from 'react-native';
import {createStoreBilling} from './storeBilling';

const UPDATE_EVENT = 'SijilBillingPurchasesUpdated';
const MONTHLY_PRODUCT = {id: 'monthly', price: 'AED 12.99'};
const YEARLY_PRODUCT = {id: 'yearly', price: 'AED 99.99'};
const EXPIRES_AT = '2028-01-10T08:00:00.000Z';
const APPLE_PURCHASE = {
  productId: 'yearly',
  status: 'purchased',
  expiresAtMs: Date.parse(EXPIRES_AT),
};
const PLAY_PURCHASE = {
  productId: 'yearly',
  status: 'purchased',
  needsAcknowledgement: true,
  purchaseToken: 'token-1',
};
const APPLE_ENTITLEMENT = {
  state: 'pro',
  productId: 'yearly',
  expiresAt: EXPIRES_AT,
};
const PLAY_ENTITLEMENT = {state: 'pro', productId: 'yearly', expiresAt: null};
const FREE_ENTITLEMENT = {state: 'free', productId: null, expiresAt: null};

function createStoreError(code) {
  return Object.assign(new Error('Store error.'), {code});
}

/** The fake native module has only the methods that `platform` exports. */
function createBilling(platform, {purchases = []} = {}) {
  const platformMethod =
    platform === 'ios' ? 'syncPurchases' : 'acknowledgePurchase';
  const newPurchase = platform === 'ios' ? APPLE_PURCHASE : PLAY_PURCHASE;
  const nativeModule = {
    getProducts: jest.fn(async () => [YEARLY_PRODUCT, MONTHLY_PRODUCT]),
    getPurchases: jest.fn(async () => purchases),
    purchase: jest.fn(async () => [newPurchase]),
    [platformMethod]: jest.fn(async () => null),
  };
  const eventEmitter = DeviceEventEmitter;
  const billing = createStoreBilling({nativeModule, eventEmitter, platform});
  return {billing, nativeModule};
}

afterEach(() => DeviceEventEmitter.removeAllListeners(UPDATE_EVENT));

describe('getProducts', () => {
  test('lists monthly before yearly', async () => {
    const {billing} = createBilling('ios');
    expect(await billing.getProducts()).toEqual([
      MONTHLY_PRODUCT,
      YEARLY_PRODUCT,
    ]);
  });

  test('rejects when the store returns no products', async () => {
    const {billing, nativeModule} = createBilling('ios');
    nativeModule.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('rejects when the store is unreachable', async () => {
    const {billing, nativeModule} = createBilling('android');
    nativeModule.getProducts.mockRejectedValue(createStoreError('3'));
    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('purchase', () => {
  test.each([
    ['ios', APPLE_ENTITLEMENT],
    ['android', PLAY_ENTITLEMENT],
  ])('resolves the entitlement on %s', async (platform, expected) => {
    const {billing} = createBilling(platform);
    expect(await billing.purchase('yearly')).toEqual(expected);
  });

  test.each([
    ['ios', 'userCancelled', 'cancelled'],
    ['ios', 'pending', 'pending'],
    ['ios', 'networkError', 'unavailable'],
    ['ios', 'productUnavailable', 'unavailable'],
    ['ios', 'unknown', 'refused'],
    ['android', '1', 'cancelled'],
    ['android', '-1', 'unavailable'],
    ['android', '2', 'unavailable'],
    ['android', '4', 'unavailable'],
    ['android', '12', 'unavailable'],
    ['android', '3', 'refused'],
    ['android', '6', 'refused'],
  ])('reports %s store code %s as %s', async (platform, storeCode, code) => {
    const {billing, nativeModule} = createBilling(platform);
    nativeModule.purchase.mockRejectedValue(createStoreError(storeCode));
    await expect(billing.purchase('yearly')).rejects.toMatchObject({code});
  });

  test.each([
    ['ios', 'unverified', 'refused'],
    ['android', 'pending', 'pending'],
  ])('reports %s status %s as %s', async (platform, status, code) => {
    const {billing, nativeModule} = createBilling(platform);
    nativeModule.purchase.mockResolvedValue([{productId: 'yearly', status}]);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({code});
  });

  test('queries again when Play reports the product as owned', async () => {
    const {billing, nativeModule} = createBilling('android');
    nativeModule.purchase.mockRejectedValue(createStoreError('7'));
    nativeModule.getPurchases
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([PLAY_PURCHASE]);
    expect(await billing.purchase('yearly')).toEqual(PLAY_ENTITLEMENT);
  });

  test('does not sell monthly to a yearly Play subscriber', async () => {
    const {billing, nativeModule} = createBilling('android', {
      purchases: [PLAY_PURCHASE],
    });
    expect(await billing.purchase('monthly')).toEqual(PLAY_ENTITLEMENT);
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  test('does not start a Play purchase while another is pending', async () => {
    const {billing, nativeModule} = createBilling('android', {
      purchases: [{...PLAY_PURCHASE, status: 'pending'}],
    });
    await expect(billing.purchase('monthly')).rejects.toMatchObject({
      code: 'pending',
    });
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });
});

describe('acknowledgement on Android', () => {
  test('follows a new purchase', async () => {
    const {billing, nativeModule} = createBilling('android');
    await billing.purchase('yearly');
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('does not withhold Pro when it fails', async () => {
    const {billing, nativeModule} = createBilling('android');
    nativeModule.acknowledgePurchase.mockRejectedValue(createStoreError('12'));
    expect(await billing.purchase('yearly')).toEqual(PLAY_ENTITLEMENT);
  });

  test('follows a query that finds an unacknowledged purchase', async () => {
    const {billing, nativeModule} = createBilling('android', {
      purchases: [PLAY_PURCHASE],
    });
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test.each([{needsAcknowledgement: false}, {status: 'pending'}])(
    'skips a purchase with %j',
    async overrides => {
      const {billing, nativeModule} = createBilling('android', {
        purchases: [{...PLAY_PURCHASE, ...overrides}],
      });
      await billing.getEntitlement();
      expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );
});

describe('getEntitlement', () => {
  test('is free without a purchase', async () => {
    const {billing} = createBilling('ios');
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test.each([
    {status: 'pending'},
    {status: 'suspended'},
    {status: 'revoked'},
    {status: 'unverified'},
    {productId: 'lifetime'},
  ])('is free for a purchase with %j', async overrides => {
    const {billing} = createBilling('ios', {
      purchases: [{...APPLE_PURCHASE, ...overrides}],
    });
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test('is Pro in the grace period, after the expiry date', async () => {
    const expiresAtMs = Date.parse('2020-01-01T00:00:00Z');
    const {billing} = createBilling('ios', {
      purchases: [{...APPLE_PURCHASE, expiresAtMs}],
    });
    expect(await billing.getEntitlement()).toMatchObject({state: 'pro'});
  });

  test('does not trigger the App Store sign-in prompt', async () => {
    const {billing, nativeModule} = createBilling('ios');
    await billing.getEntitlement();
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  test('rejects when the query fails', async () => {
    const {billing, nativeModule} = createBilling('android');
    nativeModule.getPurchases.mockRejectedValue(createStoreError('-1'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('restore', () => {
  test('finds a purchase that the App Store sync delivers', async () => {
    const {billing, nativeModule} = createBilling('ios');
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([APPLE_PURCHASE]);
    });
    expect(await billing.restore()).toEqual(APPLE_ENTITLEMENT);
  });

  test('finds a Play purchase', async () => {
    const {billing} = createBilling('android', {purchases: [PLAY_PURCHASE]});
    expect(await billing.restore()).toEqual(PLAY_ENTITLEMENT);
  });

  test.each(['ios', 'android'])(
    'is null on %s without a purchase',
    async platform => {
      expect(await createBilling(platform).billing.restore()).toBeNull();
    },
  );

  test.each([
    ['userCancelled', 'cancelled'],
    ['networkError', 'unavailable'],
    ['unknown', 'unavailable'],
  ])('reports sync code %s as %s', async (storeCode, code) => {
    const {billing, nativeModule} = createBilling('ios');
    nativeModule.syncPurchases.mockRejectedValue(createStoreError(storeCode));
    await expect(billing.restore()).rejects.toMatchObject({code});
  });

  test('rejects an empty Play result while offline', async () => {
    const {billing, nativeModule} = createBilling('android');
    nativeModule.getProducts.mockRejectedValue(createStoreError('12'));
    await expect(billing.restore()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('subscribeToUpdates', () => {
  test('calls the listener without arguments', () => {
    const listener = jest.fn();
    createBilling('android').billing.subscribeToUpdates(listener);
    DeviceEventEmitter.emit(UPDATE_EVENT, null);
    expect(listener.mock.calls).toEqual([[]]);
  });

  test('stops after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe =
      createBilling('ios').billing.subscribeToUpdates(listener);
    unsubscribe();
    DeviceEventEmitter.emit(UPDATE_EVENT);
    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('manageSubscriptionsUrl on %s opens %s', (platform, hostname) => {
  const {billing} = createBilling(platform);
  expect(new URL(billing.manageSubscriptionsUrl).hostname).toBe(hostname);
});
