import {Linking} from 'react-native';
import {
  buildFullHousehold,
  createPhone,
  deletePerson,
  getInput,
  getPageText,
  getTitle,
  getToastText,
  launchApp,
  listReminderTimes,
  listTexts,
  MARIA,
  openPerson,
  openTab,
  press,
  RAVI,
  readStoredLedger,
  returnToForeground,
  runAndSettle,
  startApp,
  typeText,
} from '../support/appDriver';

function launchHousehold(plan) {
  return launchApp({household: buildFullHousehold(), plan});
}

async function lapseSubscription(phone) {
  phone.billing.setState('lapsed');
  await returnToForeground();
}

describe('a lapsed user', () => {
  test('cannot add anyone', async () => {
    await launchHousehold('lapsed');

    await press('Add staff member');

    expect(getTitle()).toBe('Sijil Pro');
  });

  test('still edits the first-created person', async () => {
    await launchHousehold('lapsed');

    await press(/^Log today.+Maria Santos/);

    expect(getToastText()).toContain('Today logged for Maria Santos');
  });

  test.each([
    ['Deadlines', 'Expires 1 Jun 2027', 'Add deadline'],
    ['Hours', '09:00–13:00', 'Fill week'],
    ['Leave', '1–2 Nov 2026', 'Add leave'],
  ])(
    'sees the second person’s %s as view only',
    async (segment, recordText, action) => {
      await launchHousehold('lapsed');

      await openPerson(RAVI, segment);
      expect(listTexts()).toContain('View only');
      expect(getPageText()).toContain(recordText);
      await press(action);

      expect(getTitle()).toBe('Sijil Pro');
    },
  );

  test('edits the next person once the first is deleted', async () => {
    await launchHousehold('lapsed');

    await deletePerson(MARIA);
    await press(/^Log today.+Ravi Kumar/);

    expect(getToastText()).toContain('Today logged for Ravi Kumar');
  });

  test('can delete a view-only person', async () => {
    const phone = await launchHousehold('lapsed');

    await deletePerson(RAVI);

    expect((await readStoredLedger(phone)).staff).toEqual([MARIA]);
  });
});

describe('a lapse while a form is open', () => {
  async function saveNoteAfterLapse() {
    const phone = await launchApp({household: {}, plan: 'pro'});
    await openPerson(MARIA, 'Notes');
    await press('Add note');
    await typeText('Note', 'Agreed new hours');
    await lapseSubscription(phone);
    await press('Save');
    return phone;
  }

  test('stops the save and keeps the text', async () => {
    const phone = await saveNoteAfterLapse();

    await press('Close');

    expect(getInput('Note')).toHaveDisplayValue('Agreed new hours');
    expect((await readStoredLedger(phone)).evaluationNotes).toEqual([]);
  });

  test('completes the save after resubscribing', async () => {
    const phone = await saveNoteAfterLapse();

    await press('Subscribe');

    expect((await readStoredLedger(phone)).evaluationNotes).toMatchObject([
      {text: 'Agreed new hours'},
    ]);
  });

  test('stops the deletion of a view-only record', async () => {
    const phone = await launchHousehold('pro');
    await openPerson(RAVI);
    await press(/^Contract, Expires/);
    await lapseSubscription(phone);

    await press('Delete');

    expect(getTitle()).toBe('Sijil Pro');
    expect((await readStoredLedger(phone)).deadlines).toHaveLength(2);
  });
});

describe('the refresh', () => {
  test('pauses reminders on a lapse, and resubscribing brings them back', async () => {
    const phone = await launchHousehold('pro');
    const reminderTimes = listReminderTimes(phone);

    await lapseSubscription(phone);
    expect(listReminderTimes(phone)).toEqual([]);
    expect(listTexts()).toContain('Reminders are paused');
    await press('See Sijil Pro');
    await press('Subscribe');

    expect(reminderTimes).toHaveLength(6);
    expect(listReminderTimes(phone)).toEqual(reminderTimes);
  });

  test('treats no subscription after Pro as a lapse', async () => {
    const phone = await createPhone({household: {}, plan: 'pro'});
    phone.billing.setState('free');

    await startApp(phone);
    await openTab('Settings');

    expect(listTexts()).toContain('Sijil Pro has ended');
  });

  test.each([
    ['gives no answer', 'slow'],
    ['gives an empty answer offline', 'offline'],
  ])(
    'keeps Pro past its expiry when the store %s',
    async (situation, connection) => {
      const phone = await createPhone({household: {}, plan: 'pro'});
      const {entitlement} = await readStoredLedger(phone);
      phone.billing.setConnection(connection);
      jest.setSystemTime(new Date(2028, 5, 1));

      await startApp(phone);
      await press('Add staff member');

      expect(getTitle()).toBe('Add staff member');
      expect((await readStoredLedger(phone)).entitlement).toEqual(entitlement);
    },
  );

  test('is discarded when it started before a purchase', async () => {
    const phone = await createPhone({household: {}});
    const staleAnswer = await phone.billing.getEntitlement();
    let resolveRefresh;
    phone.billing.getEntitlement = () =>
      new Promise(resolve => {
        resolveRefresh = resolve;
      });
    await startApp(phone);
    await press('Add staff member');
    await press('Subscribe');

    await runAndSettle(() => resolveRefresh(staleAnswer));

    expect((await readStoredLedger(phone)).entitlement.state).toBe('pro');
  });
});

describe('Settings', () => {
  test('links a subscriber to the store', async () => {
    Linking.openURL.mockResolvedValue();
    const phone = await launchHousehold('pro');
    await openTab('Settings');

    await press(
      'Sijil Pro, Yearly · active until 10 Jan 2028, Manage subscription',
    );

    expect(Linking.openURL).toHaveBeenCalledWith(
      phone.billing.manageSubscriptionsUrl,
    );
  });

  test.each([
    ['pro', 'online', 'Sijil Pro restored'],
    ['free', 'online', 'Nothing to restore'],
    ['pro', 'offline', 'The store cannot be reached'],
  ])(
    'restores purchases for a %s account while %s',
    async (state, connection, expectedText) => {
      const phone = await launchApp();
      await openTab('Settings');
      phone.billing.setState(state);
      phone.billing.setConnection(connection);

      await press('Restore purchases');

      expect(getToastText()).toContain(expectedText);
    },
  );
});
