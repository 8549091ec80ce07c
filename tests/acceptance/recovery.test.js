import {readJsonFile} from '@services/storage/jsonFile';
import {
  advanceSeconds,
  buildFullHousehold,
  buildLedger,
  buildShift,
  createPhone,
  deletePerson,
  getPageText,
  getTitle,
  getToastText,
  launchApp,
  listLabels,
  listPaths,
  listPathsContaining,
  listSharedFiles,
  listTexts,
  MARIA,
  openPerson,
  press,
  RAVI,
  readStoredLedger,
  relaunchApp,
  returnToForeground,
  startApp,
  storeLedger,
  takeConsoleMessages,
} from '../support/appDriver';
import {writeJsonFile} from '../support/writeJsonFile';

const DAMAGED_TITLE = 'Your records could not be read';
const NOT_SAVED_TITLE = 'Your latest changes are not saved';
const WORKED_DAY = {workEntries: [buildShift('2027-01-08')]};

function damageFiles(phone, pattern) {
  listPaths(phone, pattern).forEach(path =>
    phone.fileSystem.damageFile(path, 'truncated'),
  );
}

async function launchWithDamage(pattern) {
  const phone = await createPhone({household: buildFullHousehold()});
  damageFiles(phone, pattern);
  await startApp(phone);
  return phone;
}

/** The first commit holds MARIA, and the damaged second one RAVI too. */
async function createPhoneWithDamagedSave(phoneOptions) {
  const phone = await createPhone({household: {}, ...phoneOptions});
  await storeLedger(phone, buildLedger({staff: [MARIA, RAVI]}));
  damageFiles(phone, /manifest-2/);
  return phone;
}

describe('partial damage', () => {
  test('opens an earlier copy and gives its time', async () => {
    await startApp(await createPhoneWithDamagedSave());
    expect(getPageText()).toContain('as they were on 10 Jan 2027, 12:00');

    await press('Continue');

    expect(listTexts()).toContain(MARIA.name);
    expect(listTexts()).not.toContain(RAVI.name);
  });

  test('is reported before a restart for the layout direction', async () => {
    const phone = await createPhoneWithDamagedSave();
    phone.i18nManager.forceRTL(true);

    await startApp(phone);
    expect(phone.restart.getRestartCount()).toBe(0);
    expect(getTitle()).toBe('Opened an earlier copy');
    await press('Continue');

    expect(phone.restart.getRestartCount()).toBe(1);
  });

  test('names the person and year that cannot be read', async () => {
    await launchWithDamage(new RegExp(`workEntries-${RAVI.id}`));
    expect(getPageText()).toContain('Ravi Kumar | Hours in 2027');

    await press('Continue');
    await openPerson(MARIA, 'Hours');

    expect(getPageText()).toContain('08:00–17:00');
  });
});

describe('when nothing is readable', () => {
  test('the app stops and writes nothing, also on Retry and foreground', async () => {
    const phone = await createPhone({household: {}});
    damageFiles(phone, /manifest/);
    const {files} = phone.fileSystem.getSnapshot();

    await startApp(phone);
    await press('Retry');
    await returnToForeground();

    expect(getTitle()).toBe(DAMAGED_TITLE);
    expect(getToastText()).toBe('The records still cannot be opened');
    expect(phone.fileSystem.getSnapshot().files).toEqual(files);
  });

  test('the damaged files can be shared', async () => {
    const phone = await launchWithDamage(/manifest/);

    await press('Share the damaged files');

    expect(listSharedFiles(phone).map(({name}) => name)).toContain(
      'manifest-1.json',
    );
  });

  test('a confirmed fresh start keeps the files', async () => {
    const phone = await launchWithDamage(/manifest/);
    const fileCount = listPaths(phone, /ledger\//).length;

    await press('Start with no records');
    await press('Start fresh');
    await relaunchApp(phone);

    expect(listLabels()).toEqual(['Add your first staff member']);
    expect(listPaths(phone, /quarantine\//)).toHaveLength(fileCount);
  });

  test('Retry opens files that have become accessible', async () => {
    const phone = await createPhone({household: {}});
    const [manifestPath] = listPaths(phone, /manifest/);
    phone.fileSystem.setUnreadable(manifestPath);
    await startApp(phone);
    expect(getTitle()).toBe('Your records could not be opened');

    phone.fileSystem.setUnreadable(manifestPath, false);
    await press('Retry');

    expect(listTexts()).toContain(MARIA.name);
  });

  test('data from a newer version asks for an update, with no fresh start', async () => {
    const phone = await createPhone({household: {}});
    const [path] = listPaths(phone, /manifest/);
    const manifest = await readJsonFile(phone.fileSystem, path);
    await writeJsonFile(phone.fileSystem, path, {
      ...manifest,
      formatVersion: 2,
    });

    await startApp(phone);

    expect(getTitle()).toBe('Update Sijil to open your records');
    expect(listLabels()).toEqual(['Retry']);
  });
});

describe('a change that cannot be saved', () => {
  async function logTodayOnFullDisk() {
    const phone = await launchApp({household: WORKED_DAY});
    phone.fileSystem.setDiskFull(true);
    await press(/^Log today/);
    return phone;
  }

  test('stays in view under a banner', async () => {
    await logTodayOnFullDisk();

    await press('Retry');

    expect(listTexts()).toContain(NOT_SAVED_TITLE);
    expect(listTexts()).toContain('Logged today · 9 h');
  });

  test.each([
    ['Retry', () => press('Retry')],
    ['foreground', () => returnToForeground()],
  ])('is saved on %s', async (trigger, retrySave) => {
    const phone = await logTodayOnFullDisk();

    phone.fileSystem.setDiskFull(false);
    await retrySave();

    expect(listTexts()).not.toContain(NOT_SAVED_TITLE);
    expect((await readStoredLedger(phone)).workEntries).toHaveLength(2);
  });
});

describe('a rendering error', () => {
  function FailingDatePicker() {
    throw new Error('The date picker failed to render.');
  }

  async function causeRenderingError() {
    await openPerson(MARIA, 'Hours');
    await press('January 2027');
    expect(takeConsoleMessages().join()).toContain(
      'The date picker failed to render.',
    );
  }

  test('shows a screen with Restart', async () => {
    const phone = await launchApp({
      household: {},
      DatePicker: FailingDatePicker,
    });

    await causeRenderingError();
    await press('Restart');

    expect(getTitle()).toBe('Something went wrong');
    expect(phone.restart.getRestartCount()).toBe(1);
  });

  test('does not restart over an unsaved change', async () => {
    const phone = await launchApp({
      household: WORKED_DAY,
      DatePicker: FailingDatePicker,
    });
    phone.fileSystem.setDiskFull(true);
    await press(/^Log today/);

    await causeRenderingError();
    await press('Restart');

    expect(listTexts()).toContain(NOT_SAVED_TITLE);
    expect(phone.restart.getRestartCount()).toBe(0);
  });
});

test('a deleted person leaves every file after the retention minute', async () => {
  const phone = await launchWithDamage(new RegExp(`workEntries-${RAVI.id}`));
  await press('Continue');
  await openPerson(RAVI);
  await press('Export records');
  await press('Export and share');
  await press('Back');
  expect(listPathsContaining(phone, RAVI.name).join()).toContain('/shared/');
  expect(listPaths(phone, /quarantine\//)).not.toEqual([]);

  await deletePerson(RAVI);
  await advanceSeconds(62);

  expect(listPathsContaining(phone, RAVI.name)).toEqual([]);
  expect(listPathsContaining(phone, RAVI.id)).toEqual([]);
  expect(listPaths(phone, new RegExp(`quarantine/|${RAVI.id}`))).toEqual([]);
});
