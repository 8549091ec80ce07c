import {createContext, useCallback, useContext, useState} from 'react';
import {useStore} from 'react-redux';
import PaywallSheet from '@components/paywall/PaywallSheet';
import {selectIsAllowed} from '@redux/selectors/staff';

const PaywallContext = createContext(null);

export function PaywallProvider({children}) {
  const [request, setRequest] = useState(null);
  return (
    <PaywallContext value={setRequest}>
      {children}
      {request && (
        <PaywallSheet {...request} onClosed={() => setRequest(null)} />
      )}
    </PaywallContext>
  );
}

/**
 * Returns `openPaywall({reason, onUnlocked})`. `reason` is a rule name from
 * domain/access.js, or `settings`.
 */
export function usePaywall() {
  return useContext(PaywallContext);
}

/**
 * Returns `runWithAccess(action, callback)`, which calls `callback` now if
 * `action` is allowed, and otherwise after a purchase on the Paywall.
 */
export function useAccessGate(staffId) {
  const store = useStore();
  const openPaywall = usePaywall();
  return useCallback(
    (action, callback) =>
      selectIsAllowed(store.getState(), action, staffId)
        ? callback()
        : openPaywall({reason: action, onUnlocked: callback}),
    [store, openPaywall, staffId],
  );
}
