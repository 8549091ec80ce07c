import {
  buildDeadline,
  buildLeave,
  getPageText,
  getTitle,
  launchApp,
  listLabels,
  MARIA,
  openPerson,
  openTab,
  press,
  runAndSettle,
  typeText,
} from '../support/appDriver';

const FUTURE_STAFF = {...MARIA, startDate: '2027-03-01'};

test('the closing summary does not deduct leave booked after the last working day', async () => {
  await launchApp({
    household: {leaveEntries: [buildLeave('2027-03-01', '2027-03-20')]},
  });
  await openPerson(MARIA);
  await press('Edit profile');

  await press('End employment');

  expect(getPageText()).toContain(
    'Leave left that year | 30 days | Of that, booked for later | 20 days',
  );
});

describe('before the start date', () => {
  beforeEach(async () => {
    await launchApp({household: {staff: [FUTURE_STAFF]}});
    await openPerson(FUTURE_STAFF, 'Hours');
  });

  test('Fill week is not offered', () => {
    expect(listLabels()).not.toContain('Fill week');
  });

  test('Hours names the first working day', () => {
    expect(getPageText()).toContain('The first working day is 1 Mar 2027.');
  });

  test('the hours form opens on the start date', async () => {
    await press('Add hours');

    expect(listLabels()).toContain('Date: Mon 1 Mar 2027');
  });

  test('the leave form opens on the start date', async () => {
    await openTab('Leave');
    await press('Add leave');

    expect(listLabels()).toContain('First day: 1 Mar 2027');
  });
});

test('deleting a person closes their changed form lower in the stack', async () => {
  const {notifications} = await launchApp({
    household: {deadlines: [buildDeadline('2027-04-10', {remindersOn: true})]},
    plan: 'pro',
  });
  await openPerson(MARIA, 'Hours');
  await press('Add hours');
  await typeText('Note', 'Half day');
  const [{id}] = notifications.listScheduled();
  await runAndSettle(() =>
    notifications.pressNotification(id, {appState: 'background'}),
  );

  await press('Edit profile');
  await press('Delete this person');
  await press('Delete');

  expect(getTitle()).toBe('Staff');
});
