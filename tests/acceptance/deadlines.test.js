import {
  advanceSeconds,
  buildDeadline,
  buildFullHousehold,
  chooseOption,
  countTaps,
  getControl,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openPerson,
  openTab,
  pickDateTime,
  press,
  RAVI,
  readStoredLedger,
  returnToForeground,
  typeText,
} from '../support/appDriver';

const ONE_PER_GROUP = [
  '2027-06-01',
  '2027-03-11',
  '2027-02-09',
  '2027-01-17',
  '2027-01-09',
].map(expiryDate => buildDeadline(expiryDate));

async function openDeadlines(deadlines = [buildDeadline('2027-01-20')]) {
  const phone = await launchApp({household: {deadlines}});
  await openPerson(MARIA);
  return phone;
}

async function renewForTwoYears() {
  await press('Mark as renewed, Visa');
  await chooseOption('2 years later');
  await press('Save renewal');
}

describe('the deadline form', () => {
  test('fills the label from a suggestion', async () => {
    await openDeadlines([]);

    await press('Add deadline');
    await chooseOption('Other');
    await chooseOption('Emirates ID');
    await pickDateTime('Expiry date', '2027-02-01');
    await press('Save');

    expect(listLabels()).toContain(
      'Emirates ID, Expires 1 Feb 2027, 22 days left',
    );
  });

  test('requires an expiry date', async () => {
    await openDeadlines([]);

    await press('Add deadline');
    await press('Save');

    expect(listTexts()).toContain('Choose a date.');
  });

  test('edits a deadline', async () => {
    const phone = await openDeadlines();

    await press(/^Visa, Expires/);
    await typeText('Label', 'Residence visa');
    await press('Save');

    expect((await readStoredLedger(phone)).deadlines).toMatchObject([
      {label: 'Residence visa', expiryDate: '2027-01-20'},
    ]);
  });

  test('deletes a deadline, and Undo brings it back', async () => {
    const deadline = buildDeadline('2027-01-20', {notes: 'Bring photos'});
    const phone = await openDeadlines([deadline]);

    await press(/^Visa, Expires/);
    await press('Delete');
    expect(listTexts()).toContain('No deadlines yet');
    await press('Undo');

    expect((await readStoredLedger(phone)).deadlines).toEqual([deadline]);
  });
});

describe('renewing', () => {
  test('takes three taps and keeps the earlier expiry in view', async () => {
    await openDeadlines();

    expect(await countTaps(renewForTwoYears)).toBe(3);

    expect(listTexts()).toContain('Expires 20 Jan 2029');
    expect(listTexts()).toContain('Earlier expiry: 20 Jan 2027');
  });

  test('can be undone', async () => {
    await openDeadlines();
    await renewForTwoYears();

    await press('Undo');

    expect(listTexts()).toContain('Expires 20 Jan 2027');
    expect(getPageText()).not.toContain('Earlier expiry');
  });

  test('cannot be undone under the open form', async () => {
    await openDeadlines();
    await renewForTwoYears();

    await press(/^Visa, Expires/);

    expect(listLabels()).not.toContain('Undo');
  });

  test('assumes no new date', async () => {
    await openDeadlines();

    await press('Mark as renewed, Visa');
    await press('Save renewal');

    expect(listTexts()).toContain('Choose a date.');
  });

  test('rejects a date that is not later', async () => {
    await openDeadlines();

    await press('Mark as renewed, Visa');
    await pickDateTime('New expiry date', '2027-01-20');
    await press('Save renewal');

    expect(listTexts()).toContain('Choose a date after the current expiry.');
  });
});

describe('the Deadlines tab', () => {
  test('lists five groups, soonest first', async () => {
    await launchApp({household: {deadlines: ONE_PER_GROUP}});

    await openTab(/^Deadlines/);

    expect(getPageText()).toMatch(
      /Expired.+9 Jan.+Within 7 days.+17 Jan.+Within 30 days.+9 Feb.+Within 60 days.+11 Mar.+Later.+1 Jun/,
    );
  });

  test('opens the person of a tapped deadline', async () => {
    await launchApp({household: buildFullHousehold()});
    await openTab('Deadlines');

    await press(/^Contract, Ravi Kumar/);

    expect(getTitle()).toBe(RAVI.name);
  });

  test('counts those expired or due within 7 days', async () => {
    await launchApp({household: {deadlines: ONE_PER_GROUP}});

    expect(listLabels('tab')).toContain('Deadlines, 2 urgent');
  });

  test('lists a former staff member’s deadline without counting it', async () => {
    const staff = [{...MARIA, endDate: '2026-12-31'}];
    await launchApp({
      household: {staff, deadlines: [buildDeadline('2027-01-12')]},
    });

    await openTab('Deadlines');

    expect(listLabels()).toContain(
      'Visa, Maria Santos, 12 Jan 2027, Former staff',
    );
  });
});

describe('the staff list', () => {
  test('shows the earliest deadline, also when it has expired', async () => {
    await launchApp({household: {deadlines: ONE_PER_GROUP}});

    expect(listLabels()).toContain('Next deadline: Visa, Expired 1 day ago');
  });

  test('has a tile for deadlines within 30 days that opens the tab', async () => {
    await launchApp({household: {deadlines: ONE_PER_GROUP}});

    await press('Deadlines to act on: 3');

    expect(getControl(/^Deadlines/, 'tab')).toBeSelected();
  });
});

describe('the date', () => {
  test('changes at midnight while the app is open', async () => {
    await launchApp({household: {deadlines: [buildDeadline('2027-01-18')]}});
    expect(listLabels()).toContain('Next deadline: Visa, 8 days left');

    await advanceSeconds(12 * 3600);

    expect(listLabels()).toContain('Next deadline: Visa, 7 days left');
    expect(listLabels('tab')).toContain('Deadlines, 1 urgent');
  });

  test('changes on foreground', async () => {
    await launchApp({household: {deadlines: [buildDeadline('2027-01-18')]}});

    await returnToForeground(new Date(2027, 0, 18, 8));

    expect(listLabels()).toContain('Next deadline: Visa, Expires today');
  });
});
