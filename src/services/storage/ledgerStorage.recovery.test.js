import {addWorkEntry} from '../../../tests/support/ledgerEdits';
import {
  advanceSeconds,
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
  NO_RECOVERY,
  PLATFORMS,
  START_TIME,
} from '../../../tests/support/storageHarness';

const ledger = createSmallLedger();
const editedLedger = addWorkEntry(ledger);
const staffId = ledger.staff[0].id;
const SHARED_PARTITION = `workEntries-${staffId}-2026-1.json`;
const EDITED_PARTITION = `workEntries-${staffId}-2027-2.json`;

installFakeTimers();

describe.each(PLATFORMS)('on %s', platform => {
  let harness;

  // Commit 1 holds `ledger` and commit 2 holds `editedLedger`.
  beforeEach(async () => {
    harness = await createSavedHarness(ledger, {platform});
    await harness.storage.saveLedger(editedLedger);
  });

  describe('with a damaged newest commit', () => {
    const FALLBACK_RESULT = {
      ledger,
      recoveryStatus: {
        ...NO_RECOVERY,
        restoredCopySavedAt: START_TIME.toISOString(),
      },
    };

    test.each([
      ['manifest', 'truncated', 'manifest-2.json'],
      ['manifest', 'empty', 'manifest-2.json'],
      ['partition', 'zeroFilled', EDITED_PARTITION],
      ['partition', 'missing', EDITED_PARTITION],
    ])('a %s that is %s opens the earlier copy', async (_, type, name) => {
      harness.damageFile(name, type);

      expect(await harness.relaunch()).toEqual(FALLBACK_RESULT);
    });

    test.each([
      {formatVersion: 0},
      {staff: null},
      {savedAt: 'yesterday'},
      {partitionFiles: ['../other.json']},
    ])('a manifest with %j opens the earlier copy', async changes => {
      await harness.changeManifest('manifest-2.json', changes);

      expect(await harness.relaunch()).toEqual(FALLBACK_RESULT);
    });

    test('its files move to quarantine', async () => {
      harness.damageFile('manifest-2.json', 'truncated');

      await harness.relaunch();

      expect(harness.listNames('quarantine')).toEqual([
        'manifest-2.json',
        EDITED_PARTITION,
      ]);
    });

    test('the launch after the fallback reports nothing', async () => {
      harness.damageFile('manifest-2.json', 'truncated');
      await harness.relaunch();

      expect((await harness.relaunch()).recoveryStatus).toEqual(NO_RECOVERY);
    });

    test('its sequence number is not reused', async () => {
      harness.damageFile('manifest-2.json', 'truncated');
      await harness.relaunch();
      await harness.relaunch();

      await harness.storage.saveLedger(ledger);

      expect(harness.listManifestNames()).toContain('manifest-3.json');
    });

    test('a full disk only delays the quarantine', async () => {
      harness.damageFile('manifest-2.json', 'truncated');
      harness.fileSystem.setDiskFull(true);
      expect(await harness.relaunch()).toEqual(FALLBACK_RESULT);
      harness.fileSystem.setDiskFull(false);

      await harness.storage.pruneFiles();

      expect(harness.listNames('quarantine')).toHaveLength(2);
    });

    test.each([false, true])(
      'eraseQuarantine deletes its files (full disk: %s)',
      async isDiskFull => {
        harness.damageFile('manifest-2.json', 'truncated');
        harness.fileSystem.setDiskFull(isDiskFull);
        await harness.relaunch();

        await harness.storage.eraseQuarantine();

        const paths = harness.fileSystem.listFilePaths();
        expect(paths.filter(path => path.endsWith('-2.json'))).toEqual([]);
      },
    );
  });

  describe('with a partition that is damaged in every commit', () => {
    beforeEach(() => harness.damageFile(SHARED_PARTITION, 'truncated'));

    test('the rest opens, and the person and year are named', async () => {
      const {2027: entries} = editedLedger.workEntries[staffId];

      expect(await harness.relaunch()).toEqual({
        ledger: {
          ...editedLedger,
          workEntries: {...ledger.workEntries, [staffId]: {2027: entries}},
        },
        recoveryStatus: {
          ...NO_RECOVERY,
          damagedPartitions: [
            {collection: 'workEntries', staffId, year: '2026'},
          ],
        },
      });
    });

    test('a damaged newest commit is reported as well', async () => {
      harness.damageFile(EDITED_PARTITION, 'empty');

      expect((await harness.relaunch()).recoveryStatus).toMatchObject({
        restoredCopySavedAt: START_TIME.toISOString(),
        damagedPartitions: [{year: '2026'}],
      });
    });

    test('the damaged file outlives later saves in quarantine', async () => {
      const {ledger: loadedLedger} = await harness.relaunch();

      await harness.storage.saveLedger(loadedLedger);
      await harness.storage.saveLedger(loadedLedger);
      await advanceSeconds(61);

      expect(harness.listNames('quarantine')).toEqual([SHARED_PARTITION]);
    });

    test('a save ends the report', async () => {
      const {ledger: loadedLedger} = await harness.relaunch();

      await harness.storage.saveLedger(loadedLedger);

      expect((await harness.relaunch()).recoveryStatus).toEqual(NO_RECOVERY);
    });
  });

  test('an unreadable earlier manifest is retained with its files', async () => {
    const names = harness.listNames();
    harness.fileSystem.setUnreadable(harness.getPath('manifest-1.json'));

    expect((await harness.relaunch()).ledger).toEqual(editedLedger);
    expect(harness.listNames()).toEqual(names);
  });
});
