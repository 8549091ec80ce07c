import {
  advanceSeconds,
  changeAppState,
  chooseOption,
  getControl,
  getInput,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openPerson,
  press,
  readStoredLedger,
  runAndSettle,
  typeText,
} from '../support/appDriver';

async function openPaywall({connection = 'online', outcome = 'success'} = {}) {
  const phone = await launchApp({household: {}});
  phone.billing.setConnection(connection);
  phone.billing.setPurchaseOutcome(outcome);
  await press('Add staff member');
  return phone;
}

describe('prices', () => {
  test('are shown for both plans with the renewal text', async () => {
    await openPaywall();

    expect(listLabels('radio')).toEqual([
      'Yearly, AED 99.99, a year',
      'Monthly, AED 12.99, a month',
    ]);
    expect(getPageText()).toContain('Renews automatically');
  });

  test('load for 10 seconds, then give an error', async () => {
    await openPaywall({connection: 'slow'});

    await advanceSeconds(9);
    expect(listLabels('radio')).toContain('Yearly, Loading the price, a year');
    await advanceSeconds(1);

    expect(listTexts()).toContain('The store is taking too long');
    expect(listLabels()).toContain('Retry');
  });

  test('are unavailable offline until Retry reaches the store', async () => {
    const phone = await openPaywall({connection: 'offline'});
    expect(listTexts()).toContain('Price unavailable');

    phone.billing.setConnection('online');
    await press('Retry');

    expect(listTexts()).toContain('AED 99.99');
  });
});

describe('a purchase', () => {
  test('stores the chosen plan', async () => {
    const phone = await openPaywall();

    await chooseOption(/^Monthly/);
    await press('Subscribe');

    expect((await readStoredLedger(phone)).entitlement).toMatchObject({
      state: 'pro',
      productId: 'monthly',
    });
  });

  test.each([
    ['cancelled', 'Nothing has changed.'],
    ['refused', 'The store did not accept the purchase'],
    ['pending', 'Waiting for approval'],
  ])(
    'that is %s changes nothing and says so',
    async (outcome, expectedText) => {
      const phone = await openPaywall({outcome});

      await press('Subscribe');

      expect(listTexts()).toContain(expectedText);
      expect((await readStoredLedger(phone)).entitlement.state).toBe('free');
    },
  );

  test('that is approved later continues the action', async () => {
    const phone = await openPaywall({outcome: 'pending'});
    await press('Subscribe');

    await runAndSettle(phone.billing.completePurchase);

    expect(getTitle()).toBe('Add staff member');
  });

  test('that completes after the timeout still continues the action', async () => {
    const phone = await openPaywall({outcome: 'timeout'});
    await press('Subscribe');
    await advanceSeconds(10);
    expect(listTexts()).toContain('The store is taking too long');

    await runAndSettle(phone.billing.completePurchase);

    expect(getTitle()).toBe('Add staff member');
  });

  test('that completes after Close unlocks Pro without navigating', async () => {
    const phone = await openPaywall({outcome: 'timeout'});
    await press('Subscribe');
    await press('Close');

    await runAndSettle(phone.billing.completePurchase);

    expect(getTitle()).toBe('Staff');
    expect((await readStoredLedger(phone)).entitlement.state).toBe('pro');
  });

  test('does not time out while the payment sheet is open', async () => {
    await openPaywall({outcome: 'timeout'});
    await press('Subscribe');

    await changeAppState('inactive');
    await advanceSeconds(120);
    await changeAppState('active');

    expect(listTexts()).toContain('Waiting for the store');
    await advanceSeconds(10);
    expect(listTexts()).toContain('The store is taking too long');
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(listTexts()).toContain('Nothing to restore');
  });

  test('continues the action when a subscription exists', async () => {
    const phone = await openPaywall();
    phone.billing.setState('pro');

    await press('Restore');

    expect(getTitle()).toBe('Add staff member');
  });
});

test.each(['Terms', 'Privacy'])('%s opens within the Paywall', async title => {
  await openPaywall();

  await press(title);
  expect(getTitle()).toBe(title);
  await press('Back');

  expect(getTitle()).toBe('Sijil Pro');
});

describe('after a purchase', () => {
  test('the staff form opens', async () => {
    await openPaywall();

    await press('Subscribe');

    expect(getTitle()).toBe('Add staff member');
  });

  test('the reminder switch turns on in the half-filled form', async () => {
    await launchApp({household: {}});
    await openPerson(MARIA);
    await press('Add deadline');
    await typeText('Label', 'Residence visa');

    await press('Reminders', 'switch');
    await press('Subscribe');

    expect(getControl('Reminders', 'switch')).toBeChecked();
    expect(getInput('Label')).toHaveDisplayValue('Residence visa');
  });

  test('the estimate shows', async () => {
    await launchApp({household: {}});
    await openPerson(MARIA, 'Pay');

    await press('Subscribe');

    expect(getPageText()).toContain('Estimated pay | AED 3,000.00');
  });

  test('the note form opens', async () => {
    await launchApp({household: {}});
    await openPerson(MARIA, 'Notes');

    await press('Unlock with Sijil Pro');
    await press('Subscribe');

    expect(getTitle()).toBe('Add note');
  });
});

test('Close leaves the reminder switch off', async () => {
  await launchApp({household: {}});
  await openPerson(MARIA);
  await press('Add deadline');

  await press('Reminders', 'switch');
  await press('Close');

  expect(getControl('Reminders', 'switch')).not.toBeChecked();
});
