/**
 * Returns the entitlement to store after the store gave `answer` at the
 * timestamp `checkedAt`. No active subscription after Pro means lapsed.
 */
export function applyStoreAnswer(storedEntitlement, answer, checkedAt) {
  if (answer.state === 'pro') {
    const {productId, expiresAt} = answer;
    return {state: 'pro', productId, expiresAt, lastCheckedAt: checkedAt};
  }
  const hasSubscribed =
    storedEntitlement.state !== 'free' || answer.state === 'lapsed';
  return {
    ...storedEntitlement,
    state: hasSubscribed ? 'lapsed' : 'free',
    lastCheckedAt: checkedAt,
  };
}
