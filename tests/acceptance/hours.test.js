import {
  buildLeave,
  buildShift,
  chooseOption,
  getInput,
  getPageText,
  getTitle,
  getToastText,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openPerson,
  openTab,
  pickDateTime,
  pickShiftTimes,
  press,
  readStoredLedger,
} from '../support/appDriver';

const SHORT_REST_DAYS = [
  buildShift('2027-01-08', '08:00-22:00'),
  buildShift('2027-01-09', '06:00-14:00'),
];
const SPLIT_DAY = [
  buildShift('2027-01-08', '06:30-10:00'),
  buildShift('2027-01-08', '15:00-20:00'),
];

async function openHours(workEntries, household) {
  const phone = await launchApp({household: {workEntries, ...household}});
  await openPerson(MARIA, 'Hours');
  return phone;
}

describe('the hours form', () => {
  test('opens with the usual times', async () => {
    await openHours([
      buildShift('2027-01-08', '07:15-15:45', {breakMinutes: 45}),
    ]);

    await press('Add hours');

    expect(listLabels()).toEqual(
      expect.arrayContaining([
        'Date: Sun 10 Jan 2027',
        'Start: 07:15',
        'End: 15:45',
      ]),
    );
    expect(getInput('Break (minutes)')).toHaveDisplayValue('45');
  });

  test('opens for an empty day that is tapped in the chart', async () => {
    await openHours(SPLIT_DAY);

    await press('Wed 6 Jan: day off');

    expect(listLabels()).toContain('Date: Wed 6 Jan 2027');
  });

  test('offers the usual second shift in one step', async () => {
    await openHours(SPLIT_DAY);
    await press('Add hours');

    await press('Save and add another shift');
    await press('Save');

    expect(listLabels()).toContain(
      'Sun 10, 8.5 h, 06:30–10:00, 15:00–20:00, 15.5 h off in total',
    );
  });

  test('shows the total and both rest results while editing', async () => {
    await openHours([buildShift('2027-01-09', '08:00-22:00')]);
    await press('Add hours');

    await pickShiftTimes('06:00-14:00');

    expect(getPageText()).toContain('Hours worked | 8 h');
    expect(listTexts()).toContain('Short rest (8 h)');
    expect(listTexts()).toContain('Weekly rest OK');
  });

  test('names an overlapped entry and stores nothing', async () => {
    const workEntries = [buildShift('2027-01-09', '22:00-06:00')];
    const phone = await openHours(workEntries);

    await press('Add hours');
    await pickShiftTimes('05:00-09:00');
    await press('Save');

    expect(listTexts()).toContain(
      'These hours overlap 22:00–06:00 on 9 Jan 2027.',
    );
    expect((await readStoredLedger(phone)).workEntries).toEqual(workEntries);
  });

  test('clears the equal-times error when the other time changes', async () => {
    await openHours([]);
    await press('Add hours');
    await pickDateTime('End', '08:00');
    await press('Save');
    expect(getPageText()).toContain('makes 0 hours');

    await pickDateTime('Start', '05:00');

    expect(getPageText()).not.toContain('makes 0 hours');
  });

  test('warns about a leave day and still saves', async () => {
    const leaveEntries = [buildLeave('2027-01-10', '2027-01-12')];
    const phone = await openHours([], {leaveEntries});

    await press('Add hours');
    expect(getPageText()).toContain('Leave is recorded for this day');
    await press('Save');

    expect((await readStoredLedger(phone)).workEntries).toHaveLength(1);
  });

  test('moves an entry to another year and shows that month', async () => {
    const entry = buildShift('2027-01-08', '08:00-17:00');
    const phone = await openHours([entry]);

    await press(/^Fri 8, 9 h/);
    await pickDateTime('Date', '2026-12-15');
    await press('Save');

    expect(listTexts()).toContain('December 2026');
    expect((await readStoredLedger(phone)).workEntries).toEqual([
      {...entry, date: '2026-12-15'},
    ]);
  });

  test('deletes an entry, and Undo brings it back', async () => {
    const entry = buildShift('2027-01-08', '08:00-17:00');
    const phone = await openHours([entry]);

    await press(/^Fri 8, 9 h/);
    await press('Delete');
    expect(listTexts()).toContain('No hours this month');
    await press('Undo');

    expect((await readStoredLedger(phone)).workEntries).toEqual([entry]);
  });

  test('refuses an Undo whose time was taken meanwhile', async () => {
    const phone = await openHours([buildShift('2027-01-10', '08:00-12:00')]);
    await press(/^Sun 10, 4 h/);
    await press('Delete');
    await press('Add hours');
    await press('Save');

    await press('Undo');

    expect(getToastText()).toContain('These hours overlap 08:00–17:00');
    expect((await readStoredLedger(phone)).workEntries).toHaveLength(1);
  });
});

describe('a week', () => {
  test('names the status of each day in its chart', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 18));
    const leaveEntries = [buildLeave('2027-01-04', '2027-01-04')];

    await openHours(SHORT_REST_DAYS, {leaveEntries});

    expect(listLabels()).toEqual(
      expect.arrayContaining([
        'Mon 4 Jan: on leave',
        'Tue 5 Jan: day off',
        'Fri 8 Jan: worked 14 h',
        'Sat 9 Jan: worked 8 h after a short rest',
        'Sun 10 Jan: still to come',
      ]),
    );
  });

  test('explains a rest badge with both times and the reference value', async () => {
    await openHours(SHORT_REST_DAYS);

    await press('Short rest (8 h), Sat 9');

    expect(getPageText()).toContain(
      'Last shift ended | Fri 8 Jan, 22:00 | This day started | Sat 9 Jan, 06:00 | Reference value | 12 h',
    );
  });

  test('is judged from the chosen first day of the week', async () => {
    const workEntries = [3, 4, 5, 6, 7, 8, 9].map(day =>
      buildShift(`2027-01-0${day}`),
    );
    await openHours(workEntries);
    expect(listLabels()).toContain('Weekly rest OK, 4–10 Jan');

    await press('Back');
    await openTab('Settings');
    await press('Week starts on: Monday');
    await chooseOption('Sunday');
    await openTab('Staff');
    await openPerson(MARIA, 'Hours');

    expect(listLabels()).toContain('Short weekly rest, 3–9 Jan');
  });

  test('has a tile for short rests that leads to the day', async () => {
    await launchApp({household: {workEntries: SHORT_REST_DAYS}});

    await press('Short rests this week: 1');
    await press('Maria Santos, Sat 9 Jan, Short rest (8 h)');

    expect(getTitle()).toBe('Sat 9 Jan 2027');
  });
});

describe('changing the date of a new entry', () => {
  beforeEach(async () => {
    await openHours([
      buildShift('2027-01-08', '08:00-17:00'),
      buildShift('2027-01-10', '08:00-17:00'),
    ]);
    await press('Add hours');
  });

  test('brings the usual times to an empty day', async () => {
    await pickDateTime('Date', '2027-01-09');

    expect(listLabels()).toEqual(
      expect.arrayContaining(['Start: 08:00', 'End: 17:00']),
    );
  });

  test('keeps times that the user chose', async () => {
    await pickShiftTimes('18:00-21:00');

    await pickDateTime('Date', '2027-01-09');

    expect(listLabels()).toEqual(
      expect.arrayContaining(['Start: 18:00', 'End: 21:00']),
    );
  });
});
