import {expect} from '@playwright/test';
import {test} from './previewDriver';
import {
  addLeave,
  addShift,
  expectControls,
  expectLeaveLeft,
  expectTexts,
  submitStaffForm,
} from './userActions';

async function enterFirstRecords(app) {
  await app.press('Add your first staff member');
  await submitStaffForm(app, {
    name: 'Maria Santos',
    role: 'nanny',
    startDate: '2026-07-01',
  });
  await app.press('Add deadline');
  await app.pick('Expiry date', '2027-02-03');
  await app.press('Save');
  await addShift(app, {date: '2027-01-08', start: '08:00', end: '22:00'});
  await addShift(app, {date: '2027-01-09', start: '06:00', end: '15:00'});
  await addLeave(app, '2027-03-03', '2027-03-07');
  await app.press('Back', 'Reference', 'Edit Daily rest');
  await app.fill('Hours of rest', '10');
  await app.press('Save');
  await expectTexts(app, 'Edited by you');
}

test('a household finds its first records after a relaunch', async ({app}) => {
  await enterFirstRecords(app);

  await app.reload();

  await expectControls(
    app,
    'Next deadline: Visa, 24 days left',
    'Annual leave left: 25 of 30 days',
  );
  await app.press('Maria Santos', 'Hours');
  await expectTexts(app, '23 h', 'Short rest (8 h)');
  await app.press('Leave');
  await expectLeaveLeft(app, '25 days');
  await app.press('Back', 'Reference');
  await expectTexts(app, '10 hours', 'Edited by you · 10 Jan 2027');
});

test('using the app makes no request', async ({app, page}) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await enterFirstRecords(app);
  await app.press('Settings', 'Restore purchases', 'Privacy');

  expect(requestedUrls).toEqual([]);
});

test('the control page shows the app in a phone-sized frame', async ({
  page,
}) => {
  await page.goto('/');

  const frame = page.locator('iframe');
  await expect(
    frame.contentFrame().getByText('Add your first staff member'),
  ).toBeVisible();
  expect(
    await frame.evaluate(({clientWidth, clientHeight}) => [
      clientWidth,
      clientHeight,
    ]),
  ).toEqual([390, 844]);
});
