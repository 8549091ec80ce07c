import {
  advanceSeconds,
  buildLeave,
  buildShift,
  countTaps,
  getControl,
  getPageText,
  getTitle,
  getToastText,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openPerson,
  pickDateTime,
  press,
  pressTwice,
  readStoredLedger,
} from '../support/appDriver';

const SPLIT_DAY = [
  buildShift('2027-01-09', '06:30-10:00'),
  buildShift('2027-01-09', '15:00-20:00'),
];
// Monday to Friday of the week before this one.
const PREVIOUS_WEEK = [
  '2026-12-28',
  '2026-12-29',
  '2026-12-30',
  '2026-12-31',
  '2027-01-01',
].map(date => buildShift(date, '08:00-17:00'));

async function listShiftsSince(phone, startDate) {
  const {workEntries} = await readStoredLedger(phone);
  return workEntries
    .filter(({date}) => date >= startDate)
    .map(({date, start, end}) => `${date} ${start}-${end}`);
}

async function openHours(household) {
  const phone = await launchApp({
    household: {workEntries: PREVIOUS_WEEK, ...household},
  });
  await openPerson(MARIA, 'Hours');
  return phone;
}

describe('Log today', () => {
  test('logs every shift of the usual day in one tap', async () => {
    const phone = await launchApp({household: {workEntries: SPLIT_DAY}});

    const tapCount = await countTaps(() =>
      press('Log today · 06:30–10:00, 15:00–20:00, Maria Santos'),
    );

    expect(tapCount).toBe(1);
    expect(await listShiftsSince(phone, '2027-01-10')).toEqual([
      '2027-01-10 06:30-10:00',
      '2027-01-10 15:00-20:00',
    ]);
  });

  test('gives the rest result in a toast whose Undo removes the day', async () => {
    const phone = await launchApp({household: {workEntries: SPLIT_DAY}});

    await press(/^Log today/);
    expect(getToastText()).toContain('Short rest (10.5 h)');
    await press('Undo');

    expect(await listShiftsSince(phone, '2027-01-10')).toEqual([]);
  });

  test('logs once on a double tap', async () => {
    const phone = await launchApp({household: {workEntries: SPLIT_DAY}});

    await pressTwice(/^Log today/);

    expect(await listShiftsSince(phone, '2027-01-10')).toHaveLength(2);
  });

  test('then opens the logged day', async () => {
    await launchApp({household: {workEntries: SPLIT_DAY}});
    await press(/^Log today/);

    await press(/^Logged today · 8.5 h/);

    expect(getTitle()).toBe('Sun 10 Jan 2027');
  });

  test('is offered again after midnight', async () => {
    const phone = await launchApp({
      household: {workEntries: [buildShift('2027-01-10')]},
    });

    await advanceSeconds(12 * 3600);
    await press(/^Log today/);

    expect(await listShiftsSince(phone, '2027-01-11')).toEqual([
      '2027-01-11 08:00-17:00',
    ]);
  });

  test('opens the form when there is no history', async () => {
    await launchApp({household: {}});

    await press('Log today, Maria Santos');
    expect(getTitle()).toBe('Add hours');
    await press('Save');

    expect(listTexts()).toContain('Logged today · 8 h');
  });

  test.each([
    [
      'on a leave day',
      {leaveEntries: [buildLeave('2027-01-10', '2027-01-11')]},
      'On leave today',
    ],
    [
      'before the start date',
      {staff: [{...MARIA, startDate: '2027-02-01'}]},
      'Starts 1 Feb 2027',
    ],
  ])('is not offered %s', async (situation, household, expectedText) => {
    await launchApp({household});

    expect(listTexts()).toContain(expectedText);
    expect(getPageText()).not.toContain('Log today');
  });

  test('names an overlapped entry and stores nothing', async () => {
    const workEntries = [
      ...PREVIOUS_WEEK,
      buildShift('2027-01-09', '23:00-09:00'),
    ];
    const phone = await launchApp({household: {workEntries}});

    await press(/^Log today/);

    expect(getToastText()).toContain(
      'These hours overlap 23:00–09:00 on 9 Jan 2027.',
    );
    expect(await listShiftsSince(phone, '2027-01-10')).toEqual([]);
  });
});

describe('Fill week', () => {
  test('logs the usual weekdays in two taps', async () => {
    const phone = await openHours();

    const tapCount = await countTaps(async () => {
      await press('Fill week');
      await press('Log 5 days');
    });

    expect(tapCount).toBe(2);
    expect(await listShiftsSince(phone, '2027-01-04')).toEqual(
      [4, 5, 6, 7, 8].map(day => `2027-01-0${day} 08:00-17:00`),
    );
  });

  test('is undone as a whole', async () => {
    const phone = await openHours();
    await press('Fill week');
    await press('Log 5 days');

    await press('Undo');

    expect(await listShiftsSince(phone, '2027-01-04')).toEqual([]);
  });

  test('cannot select a logged, leave or future day', async () => {
    jest.setSystemTime(new Date(2027, 0, 7, 12));
    await openHours({
      workEntries: [...PREVIOUS_WEEK, buildShift('2027-01-04')],
      leaveEntries: [buildLeave('2027-01-05', '2027-01-05')],
    });

    await press('Fill week');

    expect(getControl(/^Mon 4 Jan/, 'checkbox')).toBeDisabled();
    expect(getControl(/^Tue 5 Jan/, 'checkbox')).toBeDisabled();
    expect(getControl(/^Fri 8 Jan/, 'checkbox')).toBeDisabled();
    expect(listLabels()).toContain('Log 2 days');
  });

  test('previews the hours and the weekly rest', async () => {
    await openHours();
    await press('Fill week');

    await press('Sat 9 Jan', 'checkbox');
    await press('Sun 10 Jan', 'checkbox');

    expect(getPageText()).toContain('Hours to add | 63 h');
    expect(listTexts()).toContain('Short weekly rest');
  });

  test('applies changed times', async () => {
    const phone = await openHours();
    await press('Fill week');

    await press(/^Change the times/);
    await pickDateTime('End', '13:00');
    await press('Log 5 days');

    expect(await listShiftsSince(phone, '2027-01-08')).toEqual([
      '2027-01-08 08:00-13:00',
    ]);
  });

  test('names an overlapped entry and cannot be saved', async () => {
    await openHours({
      workEntries: [...PREVIOUS_WEEK, buildShift('2027-01-03', '23:00-09:00')],
    });

    await press('Fill week');

    expect(listTexts()).toContain(
      'These hours overlap 23:00–09:00 on 3 Jan 2027.',
    );
    expect(getControl(/^Log \d days/)).toBeDisabled();
  });
});

describe('Fill week beside other entries', () => {
  test('warns of a short rest that it causes on the next day', async () => {
    const lateShifts = ['2026-12-24', '2026-12-31'].map(date =>
      buildShift(date, '12:00-22:00'),
    );
    await openHours({
      workEntries: [...lateShifts, buildShift('2027-01-08', '06:00-14:00')],
    });

    await press('Fill week');
    expect(getPageText()).toContain('Fri 8 | Short rest (8 h)');
    await press('Log 1 day');

    expect(getToastText()).toContain('Short rest (8 h)');
  });

  test('shows the month that it filled', async () => {
    await openHours({workEntries: [buildShift('2026-12-14', '08:00-17:00')]});
    await press('Fill week');
    await press('Previous week');

    await press('Log 1 day');

    expect(listTexts()).toContain('December 2026');
  });
});
