import {applyStoreAnswer} from './entitlement';

const CHECKED_AT = '2027-01-10T08:00:00.000Z';

function createEntitlement(state) {
  return {state, productId: null, expiresAt: null, lastCheckedAt: null};
}

test.each([
  ['free', 'free', 'free'],
  ['free', 'pro', 'pro'],
  ['free', 'lapsed', 'lapsed'],
  ['pro', 'free', 'lapsed'],
  ['pro', 'pro', 'pro'],
  ['pro', 'lapsed', 'lapsed'],
  ['lapsed', 'free', 'lapsed'],
  ['lapsed', 'pro', 'pro'],
  ['lapsed', 'lapsed', 'lapsed'],
])('stored %s and the answer %s give %s', (storedState, answerState, state) => {
  const entitlement = applyStoreAnswer(
    createEntitlement(storedState),
    createEntitlement(answerState),
    CHECKED_AT,
  );

  expect(entitlement).toMatchObject({state, lastCheckedAt: CHECKED_AT});
});

test('a Pro answer brings its product and expiry', () => {
  const answer = {
    state: 'pro',
    productId: 'yearly',
    expiresAt: '2028-01-10T08:00:00.000Z',
  };

  expect(
    applyStoreAnswer(createEntitlement('free'), answer, CHECKED_AT),
  ).toMatchObject(answer);
});
