import {Linking} from 'react-native';
import {
  advanceSeconds,
  buildDeadline,
  buildFullHousehold,
  chooseOption,
  closeApp,
  createPhone,
  getControl,
  getInput,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  listReminderTimes,
  MARIA,
  normalizeText,
  openPerson,
  openTab,
  pickDateTime,
  press,
  RAVI,
  readStoredLedger,
  returnToForeground,
  runAndSettle,
  startApp,
  typeText,
} from '../support/appDriver';

const VISA = buildDeadline('2027-04-10', {remindersOn: true});
const VISA_REMINDER_TIMES = [
  '2027-02-09 09:00',
  '2027-03-11 09:00',
  '2027-04-03 09:00',
];
const PRO_WITH_VISA = {household: {deadlines: [VISA]}, plan: 'pro'};

async function openVisaForm() {
  const phone = await launchApp(PRO_WITH_VISA);
  await openPerson(MARIA);
  await press(/^Visa, Expires/);
  return phone;
}

async function openFormBeforePrompt() {
  const phone = await launchApp({
    household: {},
    plan: 'pro',
    notificationPermission: 'undetermined',
  });
  await openPerson(MARIA);
  await press('Add deadline');
  return phone;
}

describe('scheduling', () => {
  test('names the person and the document, and stores the ids', async () => {
    const phone = await launchApp(PRO_WITH_VISA);

    const scheduled = phone.notifications.listScheduled();
    const [deadline] = (await readStoredLedger(phone)).deadlines;
    expect(normalizeText(scheduled[0].title)).toBe('Maria Santos: Visa');
    expect(scheduled[0].body).toBe('Expires in 60 days, on 10 Apr 2027.');
    expect(deadline.scheduledNotificationIds).toEqual(
      scheduled.map(({id}) => id),
    );
  });

  test('shows the reminder dates on the card and in the form', async () => {
    await launchApp(PRO_WITH_VISA);
    const dates = '60 days | 9 Feb | 30 days | 11 Mar | 7 days | 3 Apr';

    await openPerson(MARIA);
    expect(getPageText()).toContain(dates);
    await press(/^Visa, Expires/);

    expect(getPageText()).toContain(dates);
  });

  test('says when every reminder date has passed', async () => {
    await openVisaForm();

    await pickDateTime('Expiry date', '2027-01-15');

    expect(getPageText()).toContain('No reminder will be sent');
  });

  test('follows an edited expiry date', async () => {
    const phone = await openVisaForm();

    await pickDateTime('Expiry date', '2027-01-30');
    await press('Save');

    expect(listReminderTimes(phone)).toEqual(['2027-01-23 09:00']);
  });

  test('follows a deletion and its Undo', async () => {
    const phone = await openVisaForm();

    await press('Delete');
    expect(listReminderTimes(phone)).toEqual([]);
    await press('Undo');

    expect(listReminderTimes(phone)).toEqual(VISA_REMINDER_TIMES);
  });

  test('follows the app’s language', async () => {
    const phone = await launchApp(PRO_WITH_VISA);
    await openTab('Settings');

    await press('Language: System');
    await chooseOption('日本語');

    expect(phone.notifications.listScheduled()[0].body).toContain(
      '2027年4月10日',
    );
  });

  test('can be turned off after a lapse', async () => {
    const phone = await launchApp({...PRO_WITH_VISA, plan: 'lapsed'});
    await openPerson(MARIA);

    await press('Turn off');

    expect((await readStoredLedger(phone)).deadlines).toMatchObject([
      {remindersOn: false},
    ]);
  });

  test('replaces the stale ids of a restored phone', async () => {
    const deadlines = [{...VISA, scheduledNotificationIds: ['from-old-phone']}];

    const phone = await launchApp({household: {deadlines}, plan: 'pro'});

    const [deadline] = (await readStoredLedger(phone)).deadlines;
    expect(listReminderTimes(phone)).toEqual(VISA_REMINDER_TIMES);
    expect(deadline.scheduledNotificationIds).not.toContain('from-old-phone');
  });

  test('is retried after a failure, which does not block the save', async () => {
    const phone = await openVisaForm();
    phone.notifications.setFailure(
      'createTriggerNotification',
      new Error('Busy'),
    );
    await pickDateTime('Expiry date', '2027-01-30');
    await press('Save');
    expect((await readStoredLedger(phone)).deadlines).toMatchObject([
      {expiryDate: '2027-01-30'},
    ]);

    phone.notifications.setFailure('createTriggerNotification', null);
    await advanceSeconds(2);

    expect(listReminderTimes(phone)).toEqual(['2027-01-23 09:00']);
  });

  test('runs at launch although the permission cannot be read', async () => {
    const phone = await createPhone(PRO_WITH_VISA);
    phone.notifications.setFailure(
      'getNotificationSettings',
      new Error('Busy'),
    );

    await startApp(phone);

    expect(listReminderTimes(phone)).toEqual(VISA_REMINDER_TIMES);
  });
});

describe('the permission', () => {
  test('is asked for when the switch is first turned on', async () => {
    const phone = await openFormBeforePrompt();
    expect(phone.notifications.getSnapshot().permission).toBe('undetermined');

    await press('Reminders', 'switch');

    expect(phone.notifications.getSnapshot().permission).toBe('granted');
  });

  test('when denied, still saves the deadline and links to the phone’s settings', async () => {
    const phone = await openFormBeforePrompt();
    phone.notifications.setPromptAnswer('denied');

    await pickDateTime('Expiry date', '2027-04-10');
    await press('Reminders', 'switch');
    await press('Save');
    await press('Open phone settings');

    expect((await readStoredLedger(phone)).deadlines).toMatchObject([
      {remindersOn: true},
    ]);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('when granted in the phone’s settings, schedules on foreground', async () => {
    const phone = await launchApp({
      ...PRO_WITH_VISA,
      notificationPermission: 'denied',
    });
    await openTab('Settings');
    expect(listLabels()).toContain('Notifications: Off');

    phone.notifications.setPermission('granted');
    await returnToForeground();

    expect(listLabels()).toContain('Notifications: Allowed');
    expect(listReminderTimes(phone)).toEqual(VISA_REMINDER_TIMES);
  });
});

describe('a tap on a reminder', () => {
  function pressReminder({notifications}, {name}, appState) {
    const {id} = notifications
      .listScheduled()
      .find(({title}) => title.includes(name));
    return notifications.pressNotification(id, {appState});
  }

  test('opens that person’s deadlines from a cold start', async () => {
    const phone = await launchApp({
      household: buildFullHousehold(),
      plan: 'pro',
    });
    closeApp();

    await pressReminder(phone, RAVI, 'closed');
    await startApp(phone);

    expect(getTitle()).toBe(RAVI.name);
    expect(getControl('Deadlines', 'tab')).toBeSelected();
  });

  test('replaces another person’s open segment', async () => {
    const phone = await launchApp({
      household: buildFullHousehold(),
      plan: 'pro',
    });
    await openPerson(MARIA, 'Hours');

    await runAndSettle(() => pressReminder(phone, RAVI, 'background'));

    expect(getTitle()).toBe(RAVI.name);
    expect(getControl('Deadlines', 'tab')).toBeSelected();
  });

  test('keeps a half-filled form to go back to', async () => {
    const phone = await openVisaForm();
    await typeText('Label', 'Residence visa');

    await runAndSettle(() => pressReminder(phone, MARIA, 'background'));
    await press('Back');

    expect(getInput('Label')).toHaveDisplayValue('Residence visa');
  });
});
