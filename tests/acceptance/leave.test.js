import palette from '@constants/palette.json';
import {
  buildLeave,
  chooseOption,
  getActiveView,
  getPageText,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openPerson,
  pickDateTime,
  press,
  readStoredLedger,
  returnToForeground,
} from '../support/appDriver';

const FIVE_DAYS = buildLeave('2026-12-03', '2026-12-07');

async function openLeave(leaveEntries) {
  const phone = await launchApp({household: {leaveEntries}});
  await openPerson(MARIA, 'Leave');
  return phone;
}

async function enterLeave(startDate, endDate) {
  await press('Add leave');
  await pickDateTime('First day', startDate);
  await pickDateTime('Last day', endDate);
}

test('the form shows the day count and the balance after it', async () => {
  await openLeave([FIVE_DAYS]);

  await enterLeave('2027-02-01', '2027-02-10');

  expect(getPageText()).toContain(
    'Length of this leave | 10 days | Annual leave left after this | 15 days',
  );
});

test('an end before the start is rejected', async () => {
  await openLeave([]);

  await enterLeave('2027-02-10', '2027-02-01');
  await press('Save');

  expect(listTexts()).toContain('The last day cannot be before the first day.');
});

test('an overlap names the other entry and stores nothing', async () => {
  const phone = await openLeave([FIVE_DAYS]);

  await enterLeave('2026-12-07', '2026-12-09');
  await press('Save');

  expect(listTexts()).toContain(
    'These days overlap another entry: Annual leave, 3–7 Dec 2026.',
  );
  expect((await readStoredLedger(phone)).leaveEntries).toEqual([FIVE_DAYS]);
});

test('an entry edited to sick leave is only totalled', async () => {
  await openLeave([FIVE_DAYS]);

  await press(/^3–7 Dec 2026/);
  await chooseOption('Sick leave');
  await press('Save');

  expect(listLabels('img')).toEqual(['Annual leave left: 30 days']);
  expect(getPageText()).toContain('Sick leave used | 5 days');
});

test('a deleted entry comes back with Undo', async () => {
  await openLeave([FIVE_DAYS]);

  await press(/^3–7 Dec 2026/);
  await press('Delete');
  expect(listLabels('img')).toEqual(['Annual leave left: 30 days']);
  await press('Undo');

  expect(listLabels('img')).toEqual(['Annual leave left: 25 days']);
});

test('an entry across the anniversary counts in both years', async () => {
  await openLeave([buildLeave('2027-06-20', '2027-07-19')]);
  expect(listLabels('img')).toEqual(['Annual leave left: 19 days']);

  await press('Next year');

  expect(listLabels('img')).toEqual(['Annual leave left: 11 days']);
});

test('a negative balance is shown in red', async () => {
  await openLeave([buildLeave('2026-08-01', '2026-09-02')]);

  expect(getActiveView().getByText(/^\u200e?[-−]3$/)).toHaveStyle({
    color: palette.light.dangerText,
  });
});

test('the balance renews when the app returns after the anniversary', async () => {
  await launchApp({household: {leaveEntries: [FIVE_DAYS]}});

  await returnToForeground(new Date(2027, 6, 1, 8));

  expect(listLabels()).toContain('Annual leave left: 30 of 30 days');
});

test('postponing leave past its last day keeps its length', async () => {
  await openLeave([FIVE_DAYS]);
  await press(/^3–7 Dec 2026/);

  await pickDateTime('First day', '2027-03-01');

  expect(listLabels()).toContain('Last day: 5 Mar 2027');
});
