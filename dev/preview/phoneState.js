// The simulated phone's state apart from its files, kept across reloads.
export const PHONE_STATE_KEY = 'sijil-preview-phone';
const INITIAL_STATE = {
  entitlement: 'free',
  connection: 'online',
  purchaseOutcome: 'success',
  isDiskFull: false,
  systemLocale: 'en-AE',
  clockOffsetMs: 0,
  directionPreferences: undefined,
  notifications: undefined,
};

export function readPhoneState() {
  return {
    ...INITIAL_STATE,
    ...JSON.parse(localStorage.getItem(PHONE_STATE_KEY)),
  };
}

export function updatePhoneState(changes) {
  const state = {...readPhoneState(), ...changes};
  localStorage.setItem(PHONE_STATE_KEY, JSON.stringify(state));
}

export function clearPhoneState() {
  localStorage.removeItem(PHONE_STATE_KEY);
}
