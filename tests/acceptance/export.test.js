import {fireEvent} from '@testing-library/react-native';
import {
  advanceSeconds,
  buildFullHousehold,
  buildShift,
  chooseOption,
  getControl,
  getPageText,
  getTitle,
  getToastText,
  launchApp,
  listLabels,
  listPaths,
  listSharedFiles,
  listTexts,
  MARIA,
  openPerson,
  press,
  relaunchApp,
  runAndSettle,
} from '../support/appDriver';

const NOTE_TEXT = 'Patient with the children';

async function openExportSheet(plan = 'free') {
  const phone = await launchApp({household: buildFullHousehold(), plan});
  await openPerson(MARIA);
  await press('Export records');
  return phone;
}

/** Resolves to the text of all shared files. */
async function exportFiles(phone) {
  await press('Export and share');
  return listSharedFiles(phone)
    .map(({text}) => text)
    .join('\n');
}

test('the default is a PDF of everything with notes, for that person only', async () => {
  const phone = await openExportSheet();

  const text = await exportFiles(phone);

  expect(listSharedFiles(phone)).toMatchObject([{type: 'application/pdf'}]);
  expect(text).toContain(NOTE_TEXT);
  expect(text).not.toContain('Always punctual');
});

test('CSV is five files, each with a byte order mark', async () => {
  const phone = await openExportSheet();

  await chooseOption('CSV files');
  await exportFiles(phone);

  expect(listSharedFiles(phone).map(({text}) => text[0])).toEqual(
    Array(5).fill('\ufeff'),
  );
});

test('notes can be left out', async () => {
  const phone = await openExportSheet();

  await press('Include evaluation notes', 'switch');
  const text = await exportFiles(phone);

  expect(text).toContain(MARIA.name);
  expect(text).not.toContain(NOTE_TEXT);
});

test('one month holds only that month’s entries', async () => {
  const phone = await openExportSheet();

  await chooseOption('CSV files');
  await chooseOption('One month');
  await press('Previous month');
  const text = await exportFiles(phone);

  expect(text).toContain('2026-12-03');
  expect(text).not.toContain('2027-01-08');
});

test('this employment year leaves out earlier years', async () => {
  const workEntries = [buildShift('2026-06-30'), buildShift('2026-07-02')];
  const phone = await launchApp({household: {workEntries}});
  await openPerson(MARIA);
  await press('Export records');

  await chooseOption('CSV files');
  await chooseOption('This year');
  const text = await exportFiles(phone);

  expect(text).toContain('2026-07-02');
  expect(text).not.toContain('2026-06-30');
});

test('the report can be in another language than the app', async () => {
  const phone = await openExportSheet();

  await chooseOption('العربية');

  expect(await exportFiles(phone)).toMatch(/<html[^>]+dir="rtl"/);
  expect(listLabels()).toContain('Export records');
});

test.each([
  ['pro', true],
  ['lapsed', false],
])('a %s user’s report has a pay estimate: %s', async (plan, hasEstimate) => {
  const phone = await openExportSheet(plan);

  const text = await exportFiles(phone);

  expect(/estimate only/i.test(text)).toBe(hasEstimate);
});

test('cancelling the share sheet does nothing', async () => {
  const phone = await openExportSheet();
  phone.share.setOutcome('cancel');

  await press('Export and share');

  expect(getTitle()).toBe(MARIA.name);
  expect(getToastText()).toBeNull();
});

test('closing the sheet during an export shares nothing', async () => {
  const phone = await openExportSheet();
  const {generatePDF} = phone.pdf;
  phone.pdf.generatePDF = async options => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    return generatePDF(options);
  };

  await press('Export and share');
  await press('Close');
  await advanceSeconds(5);

  expect(phone.pdf.requests).toHaveLength(1);
  expect(listSharedFiles(phone)).toEqual([]);
});

test('a failure says so, and Retry exports', async () => {
  const phone = await openExportSheet();
  phone.pdf.setOutcome('failure');
  await press('Export and share');
  expect(listTexts()).toContain('The export did not finish');

  phone.pdf.setOutcome('success');
  await press('Retry');

  expect(listSharedFiles(phone)).toHaveLength(1);
});

test('a conversion that hangs shows progress, then times out', async () => {
  const phone = await openExportSheet();
  phone.pdf.setOutcome('hang');

  await press('Export and share');
  expect(listLabels('progressbar')).toEqual(['Preparing the files']);
  await advanceSeconds(45);

  expect(getPageText()).toContain('It took too long');
  expect(listLabels()).toContain('Retry');
});

test('a share sheet that does not open offers Retry', async () => {
  const phone = await openExportSheet();
  phone.share.setOutcome('failure');
  await press('Export and share');
  expect(getToastText()).toContain('Sharing did not open');

  phone.share.setOutcome('success');
  await press('Retry');

  expect(listSharedFiles(phone)).toHaveLength(1);
});

test('exported files are cleared at the next launch', async () => {
  const phone = await openExportSheet();
  await exportFiles(phone);
  expect(listPaths(phone, /\.pdf$/)).toHaveLength(1);

  await relaunchApp(phone);

  expect(listPaths(phone, /\.pdf$/)).toEqual([]);
});

test('closing the sheet during an export shares nothing', async () => {
  const phone = await openExportSheet();
  const {generatePDF} = phone.pdf;
  let finishPdf;
  phone.pdf.generatePDF = options =>
    new Promise(resolve => {
      finishPdf = () => resolve(generatePDF(options));
    });
  await press('Export and share');

  await runAndSettle(() => {
    fireEvent.press(getControl('Close'));
    finishPdf();
  });

  expect(listSharedFiles(phone)).toEqual([]);
});
