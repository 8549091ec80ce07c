import {serializeBackup} from '@services/backup/backupFormat';
import arabic from '@translations/ar.json';
import {
  buildFullHousehold,
  buildLedger,
  buildShift,
  closeApp,
  createPhone,
  getPageText,
  launchApp,
  listLabels,
  listPaths,
  listReminderTimes,
  listSharedFiles,
  listTexts,
  MARIA,
  openTab,
  press,
  pressTwice,
  RAVI,
  readStoredLedger,
  startApp,
} from '../support/appDriver';

const ANA = {...MARIA, name: 'Ana Lopez'};

/** `household` is the argument of buildLedger. */
function createBackupText(household = buildFullHousehold()) {
  return serializeBackup(
    buildLedger(household),
    new Date(2027, 0, 9, 18).toISOString(),
  );
}

async function chooseFile(phone, text, fileOverrides) {
  phone.documentPicker.setNextFile({
    name: 'backup.json',
    base64: Buffer.from(text).toString('base64'),
    ...fileOverrides,
  });
  await press(/^Choose (a|another) file/);
}

async function openRestore(phoneOptions) {
  const phone = await launchApp({household: {staff: [ANA]}, ...phoneOptions});
  await openTab('Settings');
  await press('Restore from a backup file');
  return phone;
}

async function restoreBackup(phone, text = createBackupText()) {
  await chooseFile(phone, text);
  await press('Replace records');
}

async function openBackupSheet(phoneOptions) {
  const phone = await launchApp({
    household: buildFullHousehold(),
    ...phoneOptions,
  });
  await openTab('Settings');
  await press('Save a backup file');
  return phone;
}

describe('saving a backup', () => {
  test('warns that it is not encrypted, and leaves out what belongs to the phone', async () => {
    const phone = await openBackupSheet({plan: 'pro'});
    expect(getPageText()).toContain('not encrypted');

    await press('Save the file');

    const [{name, text}] = listSharedFiles(phone);
    expect(name).toBe('sijil-backup-2027-01-10.json');
    expect(text).not.toMatch(/"entitlement"|scheduledNotificationIds/);
  });

  test('offers Retry after a failure', async () => {
    const phone = await openBackupSheet();
    phone.fileSystem.setDiskFull(true);
    await press('Save the file');
    expect(listTexts()).toContain('The backup file was not saved');

    phone.fileSystem.setDiskFull(false);
    await press('Retry');

    expect(listSharedFiles(phone)).toHaveLength(1);
  });

  test('moves every record to another phone, which keeps its own plan', async () => {
    const oldPhone = await openBackupSheet({plan: 'lapsed'});
    await press('Save the file');
    closeApp();

    const newPhone = await openRestore();
    await restoreBackup(newPhone, listSharedFiles(oldPhone)[0].text);

    expect(await readStoredLedger(newPhone)).toEqual({
      ...(await readStoredLedger(oldPhone)),
      entitlement: expect.objectContaining({state: 'free'}),
    });
  });
});

describe('restoring', () => {
  test('previews the date and the counts, and Cancel changes nothing', async () => {
    const phone = await openRestore();

    await chooseFile(phone, createBackupText());
    expect(listTexts()).toContain('Saved 9 Jan 2027, 18:00');
    expect(getPageText()).toContain('Staff | 1 | 2 | Deadlines | 0 | 2');
    await press('Cancel');

    expect((await readStoredLedger(phone)).staff).toEqual([ANA]);
  });

  test('stays on its first step when the picker is cancelled', async () => {
    await openRestore();

    await press('Choose a file');

    expect(listLabels()).toEqual(['Back', 'Choose a file']);
  });

  test('rebuilds the reminders and ends on the staff list', async () => {
    const phone = await openRestore({plan: 'pro'});

    await restoreBackup(phone);
    await press('Done');

    expect(listTexts()).toContain(RAVI.name);
    expect(listReminderTimes(phone)).toHaveLength(6);
  });

  test('can be undone on the result screen', async () => {
    const phone = await openRestore({plan: 'pro'});
    const ledgerBefore = await readStoredLedger(phone);
    await restoreBackup(phone);

    await press('Bring back my earlier records');

    expect(await readStoredLedger(phone)).toEqual(ledgerBefore);
    expect(listReminderTimes(phone)).toEqual([]);
  });

  test('can be undone to the earlier records after a double tap on Replace', async () => {
    const phone = await openRestore();
    await chooseFile(phone, createBackupText());
    await pressTwice('Replace records');

    await press('Bring back my earlier records');

    expect((await readStoredLedger(phone)).staff).toEqual([ANA]);
  });

  test('restarts for a restored language only after the result screen', async () => {
    const phone = await openRestore();

    await restoreBackup(phone, createBackupText({settings: {language: 'ar'}}));
    expect(phone.restart.getRestartCount()).toBe(0);
    await press(arabic.actions.done);

    expect(phone.restart.getRestartCount()).toBe(1);
  });

  test('works from the recovery screen, and keeps the damaged files', async () => {
    const phone = await createPhone({household: {staff: [ANA]}});
    phone.fileSystem.damageFile(listPaths(phone, /manifest/)[0], 'zeroFilled');
    await startApp(phone);

    await press('Restore from a backup file');
    await restoreBackup(phone);
    await press('Done');

    expect(listTexts()).toContain(RAVI.name);
    expect((await readStoredLedger(phone)).staff).toEqual([MARIA, RAVI]);
    expect(listPaths(phone, /quarantine\//)).toHaveLength(1);
  });
});

describe('a file that cannot be restored', () => {
  const shift = buildShift('2027-01-08');

  test.each([
    ['is cut short', createBackupText().slice(0, 200)],
    ['is not a Sijil backup', '{"contacts": []}'],
    [
      'newer version',
      createBackupText().replace('"formatVersion":1', '"formatVersion":2'),
    ],
    ['same record appears twice', createBackupText({staff: [MARIA, MARIA]})],
    [
      'person who is not in the file',
      createBackupText({staff: [RAVI], workEntries: [shift]}),
    ],
    [
      'entries overlap',
      createBackupText({
        workEntries: [shift, buildShift('2027-01-08', '16:00-19:00')],
      }),
    ],
    [
      'value that Sijil cannot use',
      createBackupText({staff: [{...MARIA, id: '../staff'}]}),
    ],
  ])('changes nothing and says "%s"', async (expectedText, text) => {
    const phone = await openRestore();

    await chooseFile(phone, text);

    expect(getPageText()).toContain(expectedText);
    expect((await readStoredLedger(phone)).staff).toEqual([ANA]);
  });

  test('is refused by its size above 25 MB', async () => {
    const phone = await openRestore();

    await chooseFile(phone, createBackupText(), {size: 26 * 1024 * 1024});

    expect(getPageText()).toContain('larger than 25 MB');
  });

  test('can be chosen again after the phone failed to copy it', async () => {
    const phone = await openRestore();
    phone.documentPicker.setOutcome('copyFailure');
    await chooseFile(phone, createBackupText());
    expect(getPageText()).toContain('could not be opened');

    phone.documentPicker.setOutcome('success');
    await chooseFile(phone, createBackupText());

    expect(listTexts()).toContain('The file is ready');
  });
});

test('a restore that cannot be saved says so and keeps the earlier records', async () => {
  const phone = await openRestore();
  await chooseFile(phone, createBackupText());
  phone.fileSystem.setDiskFull(true);

  await press('Replace records');

  expect(getPageText()).toContain(
    'Nothing was restored | The phone could not make room',
  );
  phone.fileSystem.setDiskFull(false);
  await press('Retry');
  expect((await readStoredLedger(phone)).staff).toEqual([ANA]);
});
