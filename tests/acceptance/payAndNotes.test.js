import {
  buildNote,
  buildShift,
  chooseOption,
  getInput,
  getPageText,
  launchApp,
  listLabels,
  listTexts,
  MARIA,
  openPerson,
  pickDateTime,
  press,
  readStoredLedger,
  typeText,
} from '../support/appDriver';

const NOTE = buildNote('2027-01-05', 'Patient with the children');

async function openSegment(segment, household, plan = 'pro') {
  const phone = await launchApp({household, plan});
  await openPerson(MARIA, segment);
  return phone;
}

describe('the pay estimate', () => {
  test('multiplies the logged hours by an hourly rate', async () => {
    await openSegment('Pay', {
      staff: [{...MARIA, payType: 'hourly', rate: 25.15}],
      workEntries: [buildShift('2027-01-08', '08:00-09:30')],
    });

    expect(getPageText()).toContain('AED 37.73 | Estimate only');
    expect(getPageText()).toContain('Hours worked | 1.5 h');
    expect(getPageText()).toContain('does not process wages');
  });

  test('prorates each month of a custom range', async () => {
    await openSegment('Pay', {});

    await chooseOption('Custom range');
    await pickDateTime('First day', '2027-01-25');
    await pickDateTime('Last day', '2027-02-24');

    expect(listTexts()).toContain('AED 3,248.85');
    expect(getPageText()).toContain(
      'January 2027 | 7 of 31 | February 2027 | 24 of 28',
    );
  });

  test('leads to the staff form while the rate is not set', async () => {
    await openSegment('Pay', {staff: [{...MARIA, rate: null}]});

    await press('Set the rate');
    await typeText('Monthly rate', '2,500');
    await press('Save');

    expect(getPageText()).toContain('Estimated pay | AED 2,500.00');
  });
});

describe('evaluation notes', () => {
  test('are added with today’s date, latest first', async () => {
    await openSegment('Notes', {evaluationNotes: [NOTE]});

    await press('Add note');
    await typeText('Note', 'Agreed new hours');
    await press('Save');

    expect(getPageText()).toMatch(
      /10 Jan 2027 \| Agreed new hours.+5 Jan 2027 \| Patient/,
    );
  });

  test.each([
    ['blank', '  ', 'Write the note first.'],
    [
      'over 4,000 characters',
      'a'.repeat(4001),
      'Use at most 4,000 characters.',
    ],
  ])('are rejected when %s', async (description, text, expectedError) => {
    await openSegment('Notes', {});

    await press('Add note');
    await typeText('Note', text);
    await press('Save');

    expect(listTexts()).toContain(expectedError);
    expect(getInput('Note').props.value).toBe(text);
  });

  test('can be edited', async () => {
    const phone = await openSegment('Notes', {evaluationNotes: [NOTE]});

    await press('Edit note, 5 Jan 2027');
    await typeText('Note', 'とても丁寧');
    await press('Save');

    expect((await readStoredLedger(phone)).evaluationNotes).toEqual([
      {...NOTE, text: 'とても丁寧'},
    ]);
  });

  test.each(['pro', 'lapsed'])(
    'can be deleted and brought back when %s',
    async plan => {
      const phone = await openSegment('Notes', {evaluationNotes: [NOTE]}, plan);

      await press('Delete note, 5 Jan 2027');
      expect(listTexts()).not.toContain(NOTE.text);
      await press('Undo');

      expect((await readStoredLedger(phone)).evaluationNotes).toEqual([NOTE]);
    },
  );

  test('are readable but not editable after a lapse', async () => {
    await openSegment('Notes', {evaluationNotes: [NOTE]}, 'lapsed');

    expect(listTexts()).toContain(NOTE.text);
    expect(listLabels()).not.toContain('Edit note, 5 Jan 2027');
  });
});

test('a double tap on a bin deletes one note only', async () => {
  const olderNote = buildNote('2027-01-01', 'Finished the first aid course');
  const phone = await openSegment('Notes', {
    evaluationNotes: [NOTE, olderNote],
  });

  // The older note's bin moves under the finger after the first tap.
  await press('Delete note, 5 Jan 2027');
  await press('Delete note, 1 Jan 2027');

  expect((await readStoredLedger(phone)).evaluationNotes).toEqual([olderNote]);
});
