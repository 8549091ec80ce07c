import {
  getInput,
  getPageText,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openTab,
  press,
  RAVI,
  returnToForeground,
  typeText,
} from '../support/appDriver';

async function openReference(household = {}) {
  const phone = await launchApp({household});
  await openTab('Reference');
  return phone;
}

async function editAnnualLeave(text) {
  await press('Edit Annual leave');
  await typeText('Days a year', text);
  await press('Save');
}

test('the tab shows the defaults and the standing notice', async () => {
  await openReference();

  expect(getPageText()).toMatch(/12 hours.+1 day.+30 days a year/);
  expect(getPageText()).toContain('official labour authority');
});

test('a value out of range gets an error and stays typed', async () => {
  await openReference();

  await editAnnualLeave('400');

  expect(listTexts()).toContain('Enter a whole number from 0 to 365.');
  expect(getInput('Days a year')).toHaveDisplayValue('400');
});

test('a new annual leave value applies to those without their own', async () => {
  await openReference({staff: [MARIA, {...RAVI, annualEntitlementDays: 14}]});

  await editAnnualLeave('21');
  await openTab('Staff');

  expect(listLabels()).toContain('Annual leave left: 21 of 21 days');
  expect(listLabels()).toContain('Annual leave left: 14 of 14 days');
});

test('Reset restores the bundled value and date', async () => {
  await openReference();
  await editAnnualLeave('21');

  await press('Reset to default, Annual leave');

  expect(listTexts()).toContain('30 days a year');
  expect(getPageText()).not.toContain('Edited by you');
});

test('a value reviewed over 12 months ago is due for review', async () => {
  await openReference();
  expect(listTexts()).not.toContain('Review due');

  await returnToForeground(new Date(2028, 0, 11, 12));

  expect(listTexts()).toContain('Review due');
});
