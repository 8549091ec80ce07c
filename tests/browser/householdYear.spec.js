// One household's 2027. Each test continues from the ledger that the one before
// it left, on the same simulated phone.
import {expect, test} from '@playwright/test';
import {openPreview} from './previewDriver';
import {
  addLeave,
  addShift,
  expectControls,
  expectLeaveLeft,
  expectTexts,
  fillShift,
  submitStaffForm,
} from './userActions';

let app;

const listReminderDates = async () =>
  (await app.callPreview('listReminders'))
    .map(({timestamp}) => new Date(timestamp).toLocaleDateString('en-CA'))
    .sort();

/** Opens the app on `date`, as after some days away. */
async function launchOn(date) {
  await app.callPreview('setToday', date);
  await app.reload();
}

test.describe.configure({mode: 'serial'});

test.beforeAll(async ({browser}) => {
  app = await openPreview(await browser.newPage());
});

test.afterEach(() => expect(app.listProblems()).toEqual([]));
test.afterAll(() => app.page.close());

test('January: a nanny works her first split shift', async () => {
  await launchOn('2027-01-11');
  await app.press('Add your first staff member');
  await submitStaffForm(app, {
    name: 'Maria',
    role: 'nanny',
    startDate: '2025-07-01',
    rate: '3,000',
  });
  await app.press('Back', 'Log today');
  await fillShift(app, {start: '06:30', end: '10:00'});
  await app.press('Save and add another shift');
  await fillShift(app, {start: '15:00', end: '20:00'});
  await app.press('Save');

  await expectTexts(app, 'Logged today · 8.5 h');
});

test('January: one tap logs the next day and reports its short rest', async () => {
  await launchOn('2027-01-12');

  await app.press('Log today · 06:30–10:00, 15:00–20:00');

  await expectTexts(app, 'Short rest (10.5 h)');
  await expectControls(app, 'Short rests this week: 1');
});

test('January: Fill week completes the week with a day off', async () => {
  await launchOn('2027-01-17');

  await app.press('Maria', 'Hours', 'Fill week');
  await app.press(
    'Wed 13 Jan',
    'Thu 14 Jan',
    'Fri 15 Jan',
    'Sat 16 Jan',
    'Log 4 days',
  );

  await expectTexts(app, '51 h · 1 day off so far', '15.5 h off in total');
});

test('January: the next week takes two taps', async () => {
  await launchOn('2027-01-24');
  await app.press('Maria', 'Hours');

  await app.press('Fill week', 'Log 6 days');

  await expectControls(app, 'Fill week');
  await expectTexts(app, '102 h');
});

test('February: subscribing for a driver continues to his form', async () => {
  await launchOn('2027-02-01');

  await app.press('Add staff member', 'Subscribe');
  await submitStaffForm(app, {
    name: 'Ravi',
    role: 'driver',
    startDate: '2027-02-01',
    payType: 'hourly',
    rate: '25.15',
  });

  await expectTexts(app, 'Driver · since 1 Feb 2027');
});

test('February: his night past the month end is paid in February', async () => {
  await launchOn('2027-03-01');
  await app.press('Ravi');
  await addShift(app, {date: '2027-02-28', start: '18:00', end: '01:30'});

  await app.press('Pay');
  await expectTexts(app, 'AED 0.00');
  await app.press('Previous month');

  await expectTexts(app, 'AED 188.63');
});

test('March: a visa gets its three reminders', async () => {
  await launchOn('2027-03-02');
  await app.press('Maria', 'Add deadline', 'Reminders');
  await app.pick('Expiry date', '2027-06-15');

  await app.press('Save');

  await expect
    .poll(listReminderDates)
    .toEqual(['2027-04-16', '2027-05-16', '2027-06-08']);
});

test('April: a cook joins', async () => {
  await launchOn('2027-04-01');
  await app.press('Add staff member');

  await submitStaffForm(app, {
    name: 'Almaz',
    role: 'cook',
    startDate: '2027-04-01',
    rate: '٣٠٠٠',
  });
  await app.press('Pay');

  await expectTexts(app, 'AED 3,000.00', '30 of 30');
});

test('June: renewing the visa moves its reminders', async () => {
  await launchOn('2027-06-09');
  await app.press('Deadlines', 'Visa');

  await app.press('Mark as renewed', '2 years later', 'Save renewal');

  await expectTexts(app, 'Expires 15 Jun 2029', 'Earlier expiry: 15 Jun 2027');
  await expect
    .poll(listReminderDates)
    .toEqual(['2029-04-16', '2029-05-16', '2029-06-08']);
});

test('June: leave across the anniversary counts in both years', async () => {
  await addLeave(app, '2027-06-20', '2027-07-19');
  await expectLeaveLeft(app, '19 days');

  await launchOn('2027-07-05');

  await expectControls(app, 'Annual leave left: 11 of 30 days');
  await expectTexts(app, 'On leave today');
});

test('August: the cook leaves, and is paid to her last day', async () => {
  await launchOn('2027-08-15');
  await app.press('Almaz', 'Edit profile', 'End employment');
  await expectTexts(app, '4 months, 15 days');
  await app.press('Save last working day');
  await expectTexts(app, 'Last working day saved');

  await launchOn('2027-09-02');

  await expectTexts(app, 'Former staff');
  await app.press('Almaz', 'Pay');
  await expectTexts(app, 'August 2027', 'AED 1,451.61');
});

test('October: a lapse pauses the reminders and keeps the driver in view', async () => {
  await launchOn('2027-10-01');

  await app.callPreview('setEntitlement', 'lapsed');

  await expectTexts(app, 'Reminders are paused', 'View only', 'Ravi');
  await expect.poll(listReminderDates).toEqual([]);
});

test('November: subscribing again brings the reminders back', async () => {
  await launchOn('2027-11-01');

  await app.press('See Sijil Pro', 'Monthly', 'Subscribe');

  await expect.poll(listReminderDates).toHaveLength(3);
});

test('December: a backup file moves everything to a new phone', async ({
  browser,
}) => {
  await launchOn('2027-12-01');
  await app.press('Settings', 'Save a backup file');
  const backupText = await app.download('Save the file');
  await app.page.close();

  app = await openPreview(await browser.newPage());
  await launchOn('2027-12-01');
  await app.callPreview('setEntitlement', 'pro');
  await app.press('Settings', 'Restore from a backup file');
  await app.upload('Choose a file', backupText);
  await app.press('Replace records', 'Done', 'Allow notifications');

  await expectTexts(app, 'Maria', 'Ravi', 'Almaz', '11 of 30 days');
  await expect.poll(listReminderDates).toHaveLength(3);
});
