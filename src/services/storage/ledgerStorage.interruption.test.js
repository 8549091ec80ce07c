import {DAMAGE_TYPES} from '../../../dev/fakeFileSystem';
import {
  addWorkEntry,
  deleteStaffMember,
  moveWorkEntry,
} from '../../../tests/support/ledgerEdits';
import {
  advanceSeconds,
  createHarness,
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
  PLATFORMS,
} from '../../../tests/support/storageHarness';

const ledger = createSmallLedger();
const staffId = ledger.staff[0].id;

const EDITS = {
  'adding an entry': stored => addWorkEntry(stored, {id: 'added-entry'}),
  'moving an entry to another year': stored =>
    moveWorkEntry(stored, '2026-06-01'),
  'deleting a person': stored => deleteStaffMember(stored, staffId),
};
const WRITTEN_FRACTIONS = [undefined, 0, 0.5, 1];

installFakeTimers();

/**
 * Runs `runOperation` once for each of its file calls, killing the process at
 * that call, and a last time to completion. `checkDisk` follows every run.
 */
async function stopAtEveryCall({
  setUp,
  runOperation,
  checkDisk,
  writtenFraction,
}) {
  let isComplete = false;
  let callOffset = 0;
  for (; !isComplete; callOffset += 1) {
    const harness = await setUp();
    const stop = harness.fileSystem.stopAtCall(callOffset, {writtenFraction});
    isComplete = await Promise.race([
      stop.then(() => false),
      runOperation(harness).then(() => true),
    ]);
    await checkDisk(harness, isComplete);
  }
  expect(callOffset).toBeGreaterThan(3);
}

describe.each(PLATFORMS)('on %s', platform => {
  const earlierLedger = addWorkEntry(ledger);

  // With two flushed commits on disk, the next save also prunes.
  async function setUp() {
    const harness = await createSavedHarness(ledger, {platform});
    await harness.storage.saveLedger(earlierLedger);
    await advanceSeconds(120);
    return harness;
  }

  describe.each(Object.keys(EDITS))('%s', editName => {
    const laterLedger = EDITS[editName](earlierLedger);

    test.each(WRITTEN_FRACTIONS)(
      'a stop at any call leaves a whole ledger (written fraction: %s)',
      writtenFraction =>
        stopAtEveryCall({
          setUp,
          writtenFraction,
          runOperation: ({storage}) => storage.saveLedger(laterLedger),
          async checkDisk(harness, isComplete) {
            expect(
              isComplete ? [laterLedger] : [earlierLedger, laterLedger],
            ).toContainEqual((await harness.relaunch()).ledger);
          },
        }),
    );
  });

  test('a deletion that survives a stop still leaves the disk', () =>
    stopAtEveryCall({
      setUp,
      writtenFraction: 0.5,
      runOperation: ({storage}) =>
        storage.saveLedger(deleteStaffMember(earlierLedger, staffId)),
      async checkDisk(harness) {
        const {staff} = (await harness.relaunch()).ledger;
        await advanceSeconds(61);

        expect(harness.listPathsContaining(staffId).length > 0).toBe(
          staff.some(person => person.id === staffId),
        );
      },
    }));

  test('a stop at any call of a recovery loses no file', async () => {
    const damaged = await setUp();
    damaged.damageFile('manifest-2.json', 'truncated');
    const snapshot = damaged.fileSystem.getSnapshot();

    await stopAtEveryCall({
      setUp: () => createHarness({platform, snapshot}),
      runOperation: ({storage}) => storage.loadLedger(),
      async checkDisk(harness) {
        expect((await harness.relaunch()).ledger).toEqual(ledger);
        expect(harness.listNames('quarantine')).toHaveLength(2);
      },
    });
  });

  test.each(DAMAGE_TYPES)(
    'a power cut after quick saves loses at most a minute (new files: %s)',
    async damageType => {
      const harness = await createSavedHarness(ledger, {platform});
      const savedLedgers = [ledger];
      for (let second = 0; second < 150; second += 1) {
        await advanceSeconds(1);
        savedLedgers.push(addWorkEntry(savedLedgers.at(-1)));
        await harness.storage.saveLedger(savedLedgers.at(-1));
      }

      harness.fileSystem.cutPower({getDamageType: () => damageType});

      const lostSaveCount = damageType === 'intact' ? 0 : 60;
      expect((await harness.relaunch()).ledger).toEqual(
        savedLedgers.at(-1 - lostSaveCount),
      );
    },
  );
});
