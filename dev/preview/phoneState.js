// The simulated phone's state apart from its files, kept across reloads.
const STORAGE_KEY = 'sijil-preview-phone';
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
  return {...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function updatePhoneState(changes) {
  const state = {...readPhoneState(), ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

export function clearPhoneState() {
  localStorage.removeItem(STORAGE_KEY);
}
