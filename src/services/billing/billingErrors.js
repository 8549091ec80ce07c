// The native modules reject with the store's own code: a BillingResponseCode
// on Android, and a StoreKitError or PurchaseResult case name on iOS.
export const PLAY_RESPONSE_CODES = {
  serviceTimeout: '-3',
  featureNotSupported: '-2',
  serviceDisconnected: '-1',
  userCanceled: '1',
  serviceUnavailable: '2',
  itemUnavailable: '4',
  itemAlreadyOwned: '7',
  networkError: '12',
};

const ERROR_CODES_BY_STORE_CODE = {
  [PLAY_RESPONSE_CODES.userCanceled]: 'cancelled',
  [PLAY_RESPONSE_CODES.serviceTimeout]: 'unavailable',
  [PLAY_RESPONSE_CODES.featureNotSupported]: 'unavailable',
  [PLAY_RESPONSE_CODES.serviceDisconnected]: 'unavailable',
  [PLAY_RESPONSE_CODES.serviceUnavailable]: 'unavailable',
  [PLAY_RESPONSE_CODES.itemUnavailable]: 'unavailable',
  [PLAY_RESPONSE_CODES.networkError]: 'unavailable',
  userCancelled: 'cancelled',
  pending: 'pending',
  networkError: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
};

/** @param {'cancelled' | 'pending' | 'refused' | 'unavailable'} code */
export function createBillingError(code, message) {
  return Object.assign(new Error(message), {code});
}

/** Converts a rejected purchase. An unlisted store code is a refusal. */
export function convertPurchaseError(storeError) {
  return createBillingError(
    ERROR_CODES_BY_STORE_CODE[storeError.code] ?? 'refused',
    `Purchase failed with store code ${storeError.code}: ${storeError.message}`,
  );
}

/** Converts a rejected query, which is either cancelled or unavailable. */
export function convertQueryError(storeError) {
  const isCancelled =
    ERROR_CODES_BY_STORE_CODE[storeError.code] === 'cancelled';
  return createBillingError(
    isCancelled ? 'cancelled' : 'unavailable',
    `Query failed with store code ${storeError.code}: ${storeError.message}`,
  );
}
