import {createEmptyLedger} from '@domain/ledger';
import {addWorkEntry} from '../../../tests/support/ledgerEdits';
import {
  advanceSeconds,
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
  NO_RECOVERY,
  PLATFORMS,
} from '../../../tests/support/storageHarness';

const ledger = createSmallLedger();
const editedLedger = addWorkEntry(ledger);
const staffId = ledger.staff[0].id;
const SHARED_PARTITION = `workEntries-${staffId}-2026-1.json`;

installFakeTimers();

describe.each(PLATFORMS)('on %s', platform => {
  let harness;

  // Commit 1 holds `ledger` and commit 2 holds `editedLedger`.
  beforeEach(async () => {
    harness = await createSavedHarness(ledger, {platform});
    await harness.storage.saveLedger(editedLedger);
  });

  test('Retry opens a ledger that has become readable', async () => {
    const path = harness.getPath(SHARED_PARTITION);
    harness.fileSystem.setUnreadable(path);
    await harness.relaunch();
    harness.fileSystem.setUnreadable(path, false);

    expect(await harness.storage.loadLedger()).toEqual({
      ledger: editedLedger,
      recoveryStatus: NO_RECOVERY,
    });
  });

  test('a directory that cannot be listed is not a fresh install', async () => {
    const {fileSystem} = harness;
    fileSystem.setUnreadable(`${fileSystem.DocumentDirectoryPath}/ledger`);

    const {recoveryStatus} = await harness.relaunch();

    expect(recoveryStatus.stopReason).toBe('inaccessible');
  });

  const damageManifests = damageType => () =>
    harness
      .listManifestNames()
      .forEach(name => harness.damageFile(name, damageType));
  const makeUnreadable = name => () =>
    harness.fileSystem.setUnreadable(harness.getPath(name));

  describe.each([
    ['damaged manifests', 'damaged', damageManifests('zeroFilled')],
    ['partitions but no manifest', 'damaged', damageManifests('missing')],
    [
      'an unreadable manifest',
      'inaccessible',
      makeUnreadable('manifest-2.json'),
    ],
    [
      'an unreadable partition',
      'inaccessible',
      makeUnreadable(SHARED_PARTITION),
    ],
    [
      'a newer format',
      'newerFormat',
      () => harness.changeManifest('manifest-2.json', {formatVersion: 2}),
    ],
  ])('with %s', (_, stopReason, injectFault) => {
    beforeEach(async () => injectFault());

    test(`the load stops as ${stopReason}`, async () => {
      expect(await harness.relaunch()).toEqual({
        ledger: null,
        recoveryStatus: {...NO_RECOVERY, stopReason},
      });
    });

    test('nothing is written or deleted', async () => {
      const snapshot = harness.fileSystem.getSnapshot();
      await harness.relaunch();

      await expect(harness.storage.saveLedger(ledger)).rejects.toThrow(
        stopReason,
      );
      await advanceSeconds(120);
      await harness.storage.pruneFiles();

      expect(harness.fileSystem.getSnapshot()).toEqual(snapshot);
    });

    test('a fresh start keeps the files and allows saves', async () => {
      const names = harness.listNames();
      await harness.relaunch();

      await harness.storage.quarantineLedger();
      await harness.storage.saveLedger(createEmptyLedger());

      expect(harness.listNames('quarantine')).toEqual(names);
      expect((await harness.relaunch()).ledger).toEqual(createEmptyLedger());
    });
  });
});
