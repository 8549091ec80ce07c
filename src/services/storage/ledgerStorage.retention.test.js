import {createSampleLedger} from '../../../dev/sampleLedger';
import {
  addWorkEntry,
  deleteStaffMember,
} from '../../../tests/support/ledgerEdits';
import {
  advanceSeconds,
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
} from '../../../tests/support/storageHarness';

const DAY_MS = 86400000;

const ledger = createSmallLedger();
const staffId = ledger.staff[1].id;
const ledgerAfterDeletion = deleteStaffMember(ledger, staffId);

installFakeTimers();

/** Adds an entry every `intervalSeconds` and resolves the saved ledgers. */
async function saveRepeatedly(
  {storage},
  initialLedger,
  {saveCount, intervalSeconds, entry},
) {
  const ledgers = [initialLedger];
  while (ledgers.length <= saveCount) {
    await advanceSeconds(intervalSeconds);
    ledgers.push(addWorkEntry(ledgers.at(-1), entry));
    await storage.saveLedger(ledgers.at(-1));
  }
  return ledgers;
}

test('the last minute of commits and the one before are retained', async () => {
  const harness = await createSavedHarness(ledger);

  await saveRepeatedly(harness, ledger, {saveCount: 6, intervalSeconds: 25});

  expect(harness.listManifestNames()).toEqual(
    [4, 5, 6, 7].map(sequence => `manifest-${sequence}.json`),
  );
});

test('an idle app retains two commits and no timer', async () => {
  const harness = await createSavedHarness(ledger);
  await saveRepeatedly(harness, ledger, {saveCount: 6, intervalSeconds: 5});

  await advanceSeconds(61);

  expect(harness.listManifestNames()).toHaveLength(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('dispose cancels the prune timer', async () => {
  const harness = await createSavedHarness(ledger);
  await saveRepeatedly(harness, ledger, {saveCount: 3, intervalSeconds: 1});

  harness.storage.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

test('a prune leaves unknown files alone', async () => {
  const harness = await createSavedHarness(ledger);
  await harness.fileSystem.writeFile(harness.getPath('readme.txt'), 'text');

  await harness.relaunch();

  expect(harness.listNames()).toContain('readme.txt');
});

describe('a deleted person leaves the disk after a minute', () => {
  let harness;

  beforeEach(async () => {
    harness = await createSavedHarness(ledger);
    await harness.storage.saveLedger(ledgerAfterDeletion);
  });

  test('when the user goes idle', async () => {
    await advanceSeconds(61);

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });

  test('when the user keeps saving', async () => {
    await saveRepeatedly(harness, ledgerAfterDeletion, {
      saveCount: 5,
      intervalSeconds: 11,
    });
    await advanceSeconds(6);

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });

  test('when the app restarts within the minute', async () => {
    await advanceSeconds(20);
    await harness.relaunch();
    await advanceSeconds(41);

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });

  test('when the app was closed, at the next launch', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);

    await harness.relaunch();

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });

  test('when the app was suspended, on foreground', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);

    await harness.storage.pruneFiles();

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });

  test('when the clock moves backwards before a launch', async () => {
    jest.setSystemTime(Date.now() - DAY_MS);
    await harness.relaunch();
    await advanceSeconds(61);

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });

  test('when an unlink fails, at the next prune', async () => {
    jest.spyOn(harness.fileSystem, 'unlink').mockRejectedValueOnce(new Error());
    await advanceSeconds(61);
    expect(harness.listPathsContaining(staffId)).toHaveLength(1);

    await harness.storage.pruneFiles();

    expect(harness.listPathsContaining(staffId)).toEqual([]);
  });
});

describe('removesData erases a record after a minute', () => {
  const note = 'private remark';
  const ledgerWithNote = addWorkEntry(ledger, {note});

  test('when its save is merged with another', async () => {
    const harness = await createSavedHarness(ledgerWithNote);

    harness.storage.saveLedger(ledger, {removesData: true});
    await harness.storage.saveLedger(ledger);
    await advanceSeconds(61);

    expect(harness.listPathsContaining(note)).toEqual([]);
  });

  test('when its save fails and a plain save retries', async () => {
    const harness = await createSavedHarness(ledgerWithNote);
    harness.fileSystem.setDiskFull(true);
    await expect(
      harness.storage.saveLedger(ledger, {removesData: true}),
    ).rejects.toThrow();
    harness.fileSystem.setDiskFull(false);

    await harness.storage.saveLedger(ledger);
    await advanceSeconds(61);

    expect(harness.listPathsContaining(note)).toEqual([]);
  });
});

test('a clock that jumps forwards keeps the flushed commit', async () => {
  let offsetMs = 0;
  const clock = {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    getMonotonicTime: () => jest.now(),
  };
  const harness = await createSavedHarness(ledger, {clock});
  await saveRepeatedly(harness, ledger, {saveCount: 3, intervalSeconds: 1});

  offsetMs = DAY_MS;
  await harness.storage.pruneFiles();
  harness.fileSystem.cutPower();

  expect((await harness.relaunch()).ledger).toEqual(ledger);
});

describe('the large ledger', () => {
  const HALF_BACKUP_QUOTA_BYTES = 12500000;
  // In late December the partition that each save rewrites is at its largest.
  const today = '2027-12-30';
  const largeLedger = createSampleLedger({
    staffCount: 10,
    workEntryCount: 36500,
    today,
  });
  const cook = largeLedger.staff.find(person => person.role === 'cook');
  const entry = {staffId: cook.id, date: today};

  test.each([0.5, 1, 2.6])(
    'stays under half the backup quota with a save every %s s',
    async intervalSeconds => {
      const {storage, fileSystem, getPath} =
        await createSavedHarness(largeLedger);
      let peakByteCount = 0;

      for (let second = 0; second < 70; second += intervalSeconds) {
        await storage.saveLedger(addWorkEntry(largeLedger, entry));
        const files = await fileSystem.readDir(getPath(''));
        const byteCount = files.reduce((sum, file) => sum + file.size, 0);
        peakByteCount = Math.max(peakByteCount, byteCount);
        await advanceSeconds(intervalSeconds);
      }

      expect(peakByteCount).toBeLessThan(HALF_BACKUP_QUOTA_BYTES);
    },
  );

  test('loses at most 65 s of downsampled commits in a power cut', async () => {
    const harness = await createSavedHarness(largeLedger);
    const ledgers = await saveRepeatedly(harness, largeLedger, {
      saveCount: 100,
      intervalSeconds: 1,
      entry,
    });

    harness.fileSystem.cutPower();

    const {workEntries} = (await harness.relaunch()).ledger;
    expect(workEntries[cook.id][2027].length).toBeGreaterThanOrEqual(
      ledgers.at(-1 - 65).workEntries[cook.id][2027].length,
    );
  });
});
