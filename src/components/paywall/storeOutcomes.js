const OUTCOME_TONES = {
  cancelled: 'info',
  nothingToRestore: 'info',
  pending: 'info',
  refused: 'danger',
  restored: 'success',
  timeout: 'warning',
  unavailable: 'warning',
};

/** Returns the props of a Banner or a toast for a store request's `outcome`. */
export function describeStoreOutcome(outcome, t) {
  return {
    tone: OUTCOME_TONES[outcome],
    title: t(`paywall.outcomes.${outcome}.title`),
    message: t(`paywall.outcomes.${outcome}.message`),
  };
}
