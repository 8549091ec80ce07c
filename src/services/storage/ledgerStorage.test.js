import {createEmptyLedger} from '@domain/ledger';
import {addWorkEntry} from '../../../tests/support/ledgerEdits';
import {
  createHarness,
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
  NO_RECOVERY,
  PLATFORMS,
} from '../../../tests/support/storageHarness';

const ledger = createSmallLedger();
const staffId = ledger.staff[0].id;

installFakeTimers();

function listWrittenPaths({fileSystem}) {
  return fileSystem
    .listCalls()
    .filter(call => call.method === 'writeFile')
    .map(call => call.path);
}

describe.each(PLATFORMS)('on %s', platform => {
  test('a fresh install loads no ledger', async () => {
    const {storage} = createHarness({platform});

    expect(await storage.loadLedger()).toEqual({
      ledger: null,
      recoveryStatus: NO_RECOVERY,
    });
  });

  test('a saved ledger loads whole', async () => {
    const harness = await createSavedHarness(ledger, {platform});

    expect(await harness.relaunch()).toEqual({
      ledger,
      recoveryStatus: NO_RECOVERY,
    });
  });

  test('a save on a full disk rejects and leaves no file', async () => {
    const harness = await createSavedHarness(ledger, {platform});
    const names = harness.listNames();
    harness.fileSystem.setDiskFull(true);

    await expect(
      harness.storage.saveLedger(addWorkEntry(ledger)),
    ).rejects.toThrow();

    expect(harness.listNames()).toEqual(names);
  });

  test('the save after a failed one includes its change', async () => {
    const harness = await createSavedHarness(ledger, {platform});
    const unsavedLedger = addWorkEntry(ledger);
    const laterLedger = addWorkEntry(unsavedLedger, {date: '2025-05-05'});
    harness.fileSystem.setDiskFull(true);
    await expect(harness.storage.saveLedger(unsavedLedger)).rejects.toThrow();
    harness.fileSystem.setDiskFull(false);

    await harness.storage.saveLedger(laterLedger);

    expect((await harness.relaunch()).ledger).toEqual(laterLedger);
  });

  test('a failed first save leaves a fresh install', async () => {
    const harness = createHarness({platform});
    await harness.fileSystem.mkdir(harness.getPath(''));
    harness.fileSystem.setDiskFull(true);

    await expect(
      harness.storage.saveLedger(createEmptyLedger()),
    ).rejects.toThrow();

    expect(await harness.relaunch()).toEqual({
      ledger: null,
      recoveryStatus: NO_RECOVERY,
    });
  });
});

test('loaded partitions are frozen', async () => {
  const harness = await createSavedHarness(ledger);

  const {workEntries} = (await harness.relaunch()).ledger;

  expect(Object.isFrozen(workEntries[staffId][2027])).toBe(true);
});

test('a save writes the changed partition, then the manifest', async () => {
  const harness = await createSavedHarness(ledger);
  const loadedLedger = (await harness.relaunch()).ledger;
  const writeCount = listWrittenPaths(harness).length;

  await harness.storage.saveLedger(addWorkEntry(loadedLedger));

  expect(listWrittenPaths(harness).slice(writeCount)).toEqual([
    harness.getPath(`workEntries-${staffId}-2027-2.json`),
    harness.getPath('manifest-2.json'),
  ]);
});

test('a save neither lists nor reads the directory', async () => {
  const {storage, fileSystem} = await createSavedHarness(ledger);
  const callCount = fileSystem.listCalls().length;

  await storage.saveLedger(addWorkEntry(ledger));

  const calls = fileSystem.listCalls().slice(callCount);
  expect(calls.filter(({method}) => method.startsWith('read'))).toEqual([]);
});

test('waiting saves merge into one commit of the latest ledger', async () => {
  const harness = await createSavedHarness(ledger);
  const ledgers = [1, 2, 3].map(() => addWorkEntry(ledger));

  await Promise.all(ledgers.map(edited => harness.storage.saveLedger(edited)));

  expect(harness.listManifestNames()).toHaveLength(2);
  expect((await harness.relaunch()).ledger).toEqual(ledgers[2]);
});

test('a save during a commit is written after it', async () => {
  const harness = await createSavedHarness(ledger);
  const laterLedger = addWorkEntry(ledger);
  const runningSave = harness.storage.saveLedger(addWorkEntry(ledger));
  await Promise.resolve();

  await Promise.all([runningSave, harness.storage.saveLedger(laterLedger)]);

  expect(harness.listManifestNames()).toHaveLength(3);
  expect((await harness.relaunch()).ledger).toEqual(laterLedger);
});

test('the sequence number of an interrupted save is not reused', async () => {
  const harness = await createSavedHarness(ledger);
  const stop = harness.fileSystem.stopAtCall(1, {writtenFraction: 0.5});
  harness.storage.saveLedger(addWorkEntry(ledger));
  await stop;
  await harness.relaunch();
  await harness.relaunch();

  await harness.storage.saveLedger(ledger);

  expect(harness.listManifestNames()).toContain('manifest-3.json');
});

test.each([
  ['Arabic', 'مريم عبد الله'],
  ['Japanese', '佐藤 花子'],
  ['emoji', '👩🏽‍🍳 🇦🇪'],
  ['a lone surrogate', 'cut \ud83d'],
])('text with %s survives a save and a load', async (_, text) => {
  const editedLedger = {
    ...addWorkEntry(ledger, {note: text}),
    staff: ledger.staff.map(person => ({...person, name: text})),
    leaveEntries: ledger.leaveEntries.map(leave => ({...leave, note: text})),
  };
  const harness = await createSavedHarness(editedLedger);

  expect((await harness.relaunch()).ledger).toEqual(editedLedger);
});

test.each([
  ['a staffId that is a path', addWorkEntry(ledger, {staffId: '../other'})],
  ['no settings', {...ledger, settings: undefined}],
])('a ledger with %s is rejected', async (_, invalidLedger) => {
  const harness = await createSavedHarness(ledger);

  await expect(harness.storage.saveLedger(invalidLedger)).rejects.toThrow(
    TypeError,
  );

  expect((await harness.relaunch()).ledger).toEqual(ledger);
});
