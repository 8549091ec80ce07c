import {
  buildDeadline,
  buildFullHousehold,
  buildLeave,
  deletePerson,
  getInput,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  listReminderTimes,
  listSharedFiles,
  listTexts,
  MARIA,
  openPerson,
  pickDateTime,
  pickFromWheel,
  press,
  pressTwice,
  RAVI,
  readStoredLedger,
  relaunchApp,
  typeText,
} from '../support/appDriver';

async function openNewStaffForm() {
  const phone = await launchApp();
  await press('Add your first staff member');
  return phone;
}

async function fillRequiredFields(name) {
  await typeText('Name', name);
  await pickDateTime('Start date', '2026-05-01');
}

async function openProfileForm(phoneOptions) {
  const phone = await launchApp({household: {}, ...phoneOptions});
  await openPerson(MARIA);
  await press('Edit profile');
  return phone;
}

describe('the first run', () => {
  test('shows the disclaimer once, beside the Add button', async () => {
    const phone = await launchApp();
    expect(getPageText()).toContain('gives no legal advice');

    await relaunchApp(phone);

    expect(getPageText()).not.toContain('gives no legal advice');
    expect(listLabels()).toEqual(['Add your first staff member']);
  });
});

describe('the staff form', () => {
  test('saves every field and opens the person', async () => {
    const phone = await openNewStaffForm();

    await fillRequiredFields('  مريم 🌸 ');
    await pickFromWheel('Role', 'other');
    await typeText('Job title', 'Tutor');
    await pickFromWheel('Pay type', 'hourly');
    await typeText('Hourly rate', '٢٧٫٥');
    await typeText('Currency', 'usd');
    await typeText('Annual leave (days a year)', '21');
    await press('Save');

    expect(getTitle()).toBe('مريم 🌸');
    expect((await readStoredLedger(phone)).staff).toMatchObject([
      {
        name: 'مريم 🌸',
        role: 'other',
        roleOther: 'Tutor',
        startDate: '2026-05-01',
        payType: 'hourly',
        rate: 27.5,
        currency: 'USD',
        annualEntitlementDays: 21,
      },
    ]);
  });

  test('shows each error and keeps the typed text', async () => {
    await openNewStaffForm();

    await typeText('Monthly rate', '12abc');
    await press('Save');

    expect(listTexts()).toContain('Enter a name.');
    expect(listTexts()).toContain('Choose a date.');
    expect(getPageText()).toContain('with at most two decimals');
    expect(getInput('Monthly rate')).toHaveDisplayValue('12abc');
  });

  test('clears only the error of the edited field', async () => {
    await openNewStaffForm();
    await press('Save');

    await typeText('Name', 'A');

    expect(listTexts()).not.toContain('Enter a name.');
    expect(listTexts()).toContain('Choose a date.');
  });

  test('saves once on a double tap', async () => {
    const phone = await launchApp({plan: 'pro'});
    await press('Add your first staff member');
    await fillRequiredFields('Ana');

    await pressTwice('Save');

    expect((await readStoredLedger(phone)).staff).toHaveLength(1);
  });

  test('keeps an edit across a relaunch', async () => {
    const phone = await openProfileForm();

    await typeText('Name', 'Maria Reyes');
    await press('Save');
    await relaunchApp(phone);

    expect(listTexts()).toContain('Maria Reyes');
  });
});

describe('leaving a form', () => {
  test('asks nothing when nothing changed', async () => {
    await openProfileForm();

    await press('Back');

    expect(getTitle()).toBe(MARIA.name);
  });

  test('keeps the text after Keep editing', async () => {
    await openProfileForm();
    await typeText('Name', 'Maria Reyes');

    await press('Back');
    expect(getTitle()).toBe('Discard changes?');
    await press('Keep editing');

    expect(getInput('Name')).toHaveDisplayValue('Maria Reyes');
  });

  test('drops the text after Discard', async () => {
    await openProfileForm();
    await typeText('Name', 'Maria Reyes');

    await press('Back');
    await press('Discard');

    expect(getTitle()).toBe(MARIA.name);
  });
});

describe('deleting a person', () => {
  test('counts their records, and Cancel keeps them', async () => {
    const phone = await openProfileForm({household: buildFullHousehold()});

    await press('Delete this person');
    expect(getPageText()).toContain(
      'Deadlines | 1 | Work entries | 1 | Leave entries | 1 | Notes | 1',
    );
    await press('Cancel');

    expect((await readStoredLedger(phone)).staff).toEqual([MARIA, RAVI]);
  });

  test('offers an export first', async () => {
    const phone = await openProfileForm();

    await press('Delete this person');
    await press('Export the records first');
    await press('Export and share');

    expect(listSharedFiles(phone)).toHaveLength(1);
    expect((await readStoredLedger(phone)).staff).toEqual([MARIA]);
  });

  test('lets a free user add another', async () => {
    await launchApp({household: {}});

    await deletePerson(MARIA);
    await press('Add your first staff member');

    expect(getTitle()).toBe('Add staff member');
  });
});

describe('ending an employment', () => {
  test('summarises the service and the leave left', async () => {
    const leaveEntries = [buildLeave('2026-12-03', '2026-12-07')];
    await openProfileForm({household: {leaveEntries}});

    await press('End employment');
    await pickDateTime('Last working day', '2026-12-31');

    expect(getPageText()).toContain(
      'Length of service | 1 year, 6 months | Leave left that year | 25 days',
    );
  });

  test('rejects a last day before the start date', async () => {
    await openProfileForm();

    await press('End employment');
    await pickDateTime('Last working day', '2025-06-30');
    await press('Save last working day');

    expect(listTexts()).toContain(
      'The last day cannot be before the first day.',
    );
  });

  test('moves the person to Former staff and stops their reminders', async () => {
    const deadlines = [buildDeadline('2027-01-25', {remindersOn: true})];
    const phone = await openProfileForm({household: {deadlines}, plan: 'pro'});

    await press('End employment');
    await pickDateTime('Last working day', '2027-01-09');
    await press('Save last working day');
    await press('Back');

    expect(getPageText()).toContain('Former staff');
    expect(getPageText()).not.toContain('Log today');
    expect(listReminderTimes(phone)).toEqual([]);
  });

  test('is undone by Resume employment', async () => {
    const household = {
      staff: [{...MARIA, endDate: '2026-12-31'}],
      deadlines: [buildDeadline('2027-01-25', {remindersOn: true})],
    };
    const phone = await openProfileForm({household, plan: 'pro'});

    await press('Resume employment');
    await press('Back');

    expect(getPageText()).not.toContain('Former staff');
    expect(listReminderTimes(phone)).toEqual(['2027-01-18 09:00']);
  });
});
