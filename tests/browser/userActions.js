// The steps that several browser tests share, in English.
import {expect} from '@playwright/test';

/** Fills the open staff form and saves it, which opens the person's detail. */
export async function submitStaffForm(
  app,
  {name, role, startDate, payType = 'monthly', rate = ''},
) {
  await app.fill('Name', name);
  await app.select('Role', role);
  await app.pick('Start date', startDate);
  await app.select('Pay type', payType);
  await app.fill(payType === 'monthly' ? 'Monthly rate' : 'Hourly rate', rate);
  await app.press('Save');
  await expect(app.getControl('Export records')).toBeVisible();
}

/** Fills the open hours form, without saving it. */
export async function fillShift(app, {date, start, end, breakMinutes = 0}) {
  if (date) {
    await app.pick('Date', date);
  }
  await app.pick('Start', start);
  await app.pick('End', end);
  await app.press(`${breakMinutes} min`);
}

export async function addShift(app, shift) {
  await app.press('Hours', 'Add hours');
  await fillShift(app, shift);
  await app.press('Save');
}

export async function addLeave(app, startDate, endDate) {
  await app.press('Leave', 'Add leave');
  await app.pick('First day', startDate);
  await app.pick('Last day', endDate);
  await app.press('Save');
}

export async function expectTexts(app, ...texts) {
  for (const text of texts) {
    await expect(app.getText(text)).toBeVisible();
  }
}

export async function expectControls(app, ...labels) {
  for (const label of labels) {
    await expect(app.getControl(label)).toBeVisible();
  }
}

export async function expectLeaveLeft(app, text) {
  await expect(
    app.page.getByRole('img', {name: `Annual leave left: ${text}`}),
  ).toBeVisible();
}
