// The twelve acceptance checks of the product specification.
import {NavigationContainer} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import arabic from '@translations/ar.json';
import {
  buildFullHousehold,
  buildShift,
  chooseOption,
  deletePerson,
  getControl,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  listReminderTimes,
  listSharedFiles,
  listTexts,
  MARIA,
  openPerson,
  openTab,
  pickDateTime,
  pickShiftTimes,
  press,
  RAVI,
  readStoredLedger,
  relaunchApp,
  typeText,
} from '../support/appDriver';

async function addDeadlineWithReminders(expiryDate) {
  await openPerson(MARIA);
  await press('Add deadline');
  await chooseOption('Visa');
  await pickDateTime('Expiry date', expiryDate);
  await press('Reminders', 'switch');
  await press('Save');
}

async function addHours(date, times) {
  await press('Add hours');
  await pickDateTime('Date', date);
  await pickShiftTimes(times);
  await press('Save');
}

test('check 1: a fresh install shows the empty state and makes no network request', async () => {
  const networkApis = {
    fetch: jest.fn(),
    WebSocket: jest.fn(),
    XMLHttpRequest: jest.fn(),
  };
  Object.assign(global, networkApis);

  await launchApp();

  expect(getControl('Staff', 'tab')).toBeSelected();
  expect(listLabels()).toEqual(['Add your first staff member']);
  Object.values(networkApis).forEach(api => expect(api).not.toHaveBeenCalled());
});

test('check 2: Add opens the Paywall on the free plan with one staff member', async () => {
  await launchApp({household: {staff: [MARIA]}});

  await press('Add staff member');

  expect(getTitle()).toBe('Sijil Pro');
});

test('check 3: a visa 90 days out schedules reminders at 60, 30 and 7 days', async () => {
  const phone = await launchApp({
    household: {},
    plan: 'pro',
    notificationPermission: 'undetermined',
  });

  await addDeadlineWithReminders('2027-04-10');

  expect(listReminderTimes(phone)).toEqual([
    '2027-02-09 09:00',
    '2027-03-11 09:00',
    '2027-04-03 09:00',
  ]);
});

test('check 4: a deadline 20 days out schedules only the 7-day reminder', async () => {
  const phone = await launchApp({
    household: {},
    plan: 'pro',
    notificationPermission: 'undetermined',
  });

  await addDeadlineWithReminders('2027-01-30');

  expect(listReminderTimes(phone)).toEqual(['2027-01-23 09:00']);
});

test('check 5: a 06:00 start after a 22:00 end shows Short rest (8 h)', async () => {
  await launchApp({household: {}});
  await openPerson(MARIA, 'Hours');

  await addHours('2027-01-08', '08:00-22:00');
  await addHours('2027-01-09', '06:00-14:00');

  expect(listLabels()).toContain('OK, Fri 8');
  expect(listLabels()).toContain('Short rest (8 h), Sat 9');
});

test('check 6: 22:00–06:00 with a 30-minute break is 7.5 hours', async () => {
  await launchApp({household: {}});
  await openPerson(MARIA, 'Hours');

  await press('Add hours');
  await pickShiftTimes('22:00-06:00');
  await chooseOption('30 min');
  await press('Save');

  expect(listLabels()).toContain(
    'Sun 10, 7.5 h, 22:00–06:00 (+1 day) · 30 min break',
  );
});

test('check 7: annual leave from the 3rd to the 7th leaves 25 of 30 days', async () => {
  await launchApp({household: {}});
  await openPerson(MARIA, 'Leave');

  await press('Add leave');
  await pickDateTime('First day', '2027-02-03');
  await pickDateTime('Last day', '2027-02-07');
  await press('Save');

  expect(listLabels('img')).toEqual(['Annual leave left: 25 days']);
  await press('Back');
  expect(listLabels()).toContain('Annual leave left: 25 of 30 days');
});

test('check 8: a monthly rate of 3000 gives 3,000.00 for a 30-day month', async () => {
  await launchApp({household: {}, plan: 'pro'});
  await openPerson(MARIA, 'Pay');

  await press('Previous month');
  await press('Previous month');

  expect(getPageText()).toContain(
    'November 2026 | Estimated pay | AED 3,000.00 | Estimate only',
  );
  expect(listTexts()).toContain('30 of 30');
});

test('check 9: a lapsed user exports the second person to PDF but cannot add a note', async () => {
  const phone = await launchApp({
    household: buildFullHousehold(),
    plan: 'lapsed',
  });
  await openPerson(RAVI, 'Notes');

  await press('Export records');
  await chooseOption('PDF report');
  await press('Export and share');
  await press('Add note');

  expect(listSharedFiles(phone)).toEqual([
    {
      name: 'sijil-ravi-kumar-2027-01-10.pdf',
      type: 'application/pdf',
      text: expect.stringContaining('Ravi Kumar'),
    },
  ]);
  expect(getTitle()).toBe('Sijil Pro');
});

test('check 10: Arabic mirrors the layout, which reverses the tabs', async () => {
  const phone = await launchApp({household: {}});
  await openTab('Settings');

  await press('Language: System');
  await chooseOption('العربية');
  await press('Restart');
  await relaunchApp(phone);

  // A right-to-left layout places the first child of a row on the right.
  expect(phone.i18nManager.isRTL).toBe(true);
  expect(listLabels('tab')).toEqual(
    ['staff', 'deadlines', 'reference', 'settings'].map(
      key => arabic.tabs[key],
    ),
  );
  expect(
    screen.UNSAFE_getByProps({role: 'tablist'}).props.style,
  ).toContainEqual(expect.objectContaining({flexDirection: 'row'}));
  expect(screen.UNSAFE_getByType(NavigationContainer).props.direction).toBe(
    'rtl',
  );
});

test('check 11: a daily rest of 10 hours is used by the check and marked as edited', async () => {
  const workEntries = [
    buildShift('2027-01-08', '08:00-20:00'),
    buildShift('2027-01-09', '06:30-14:00'),
  ];
  await launchApp({household: {workEntries}});
  expect(listLabels()).toContain('Short rests this week: 1');

  await openTab('Reference');
  await press('Edit Daily rest');
  await typeText('Hours of rest', '10');
  await press('Save');

  expect(listTexts()).toContain('10 hours');
  expect(listTexts()).toContain('Edited by you · 10 Jan 2027');
  await openTab('Staff');
  await openPerson(MARIA, 'Hours');
  expect(listLabels()).toContain('OK, Sat 9');
});

test('check 12: deleting a person removes their records and cancels their reminders', async () => {
  const phone = await launchApp({household: buildFullHousehold(), plan: 'pro'});
  expect(listReminderTimes(phone)).toHaveLength(6);

  await deletePerson(MARIA);

  const ofRavi = [{staffId: RAVI.id}];
  expect(listTexts()).not.toContain(MARIA.name);
  expect(await readStoredLedger(phone)).toMatchObject({
    staff: [RAVI],
    deadlines: ofRavi,
    workEntries: ofRavi,
    leaveEntries: ofRavi,
    evaluationNotes: ofRavi,
  });
  expect(listReminderTimes(phone)).toEqual([
    '2027-04-02 09:00',
    '2027-05-02 09:00',
    '2027-05-25 09:00',
  ]);
});
