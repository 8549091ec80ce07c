import {AppState} from 'react-native';

const STORE_TIMEOUT_MS = 10000;

/**
 * Settles as `request` does, or rejects with the code `timeout` after 10 seconds
 * in the foreground. The store's own payment and sign-in sheets take the app out
 * of the `active` state, so the time that the user spends there does not count.
 */
export function waitForStore(request) {
  let timer;
  let subscription;
  const timeout = new Promise((resolve, reject) => {
    const rejectWithTimeout = () => {
      const message = `No store response within ${STORE_TIMEOUT_MS} ms`;
      reject(Object.assign(new Error(message), {code: 'timeout'}));
    };
    timer = setTimeout(rejectWithTimeout, STORE_TIMEOUT_MS);
    subscription = AppState.addEventListener('change', appState => {
      clearTimeout(timer);
      if (appState === 'active') {
        timer = setTimeout(rejectWithTimeout, STORE_TIMEOUT_MS);
      }
    });
  });
  return Promise.race([request, timeout]).finally(() => {
    clearTimeout(timer);
    subscription.remove();
  });
}
