// Random edits, restarts and faults, checked against an in-memory model: the
// list of ledgers that were saved, each with its time.
import fc from 'fast-check';
import {addDays} from '@domain/calendar';
import {insertRecords, listRecords, removeRecords} from '@domain/partitions';
import {DAMAGE_TYPES} from '../../../dev/fakeFileSystem';
import {
  addWorkEntry,
  deleteStaffMember,
  moveWorkEntry,
} from '../../../tests/support/ledgerEdits';
import {
  advanceSeconds,
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
  PLATFORMS,
  TODAY,
} from '../../../tests/support/storageHarness';
import {RETENTION_MS} from './retention';

// 2 platforms × 15 runs × 50 steps = 1,500 edits.
const RUN_COUNT = 15;
const STEP_COUNT = 50;

const initialLedger = createSmallLedger();

installFakeTimers();

// Each edit takes the ledger and `{id, staffId, date, text}`.
const EDITS = {
  addEntry: (ledger, {text, ...entry}) =>
    addWorkEntry(ledger, {...entry, note: text}),
  moveEntry: (ledger, {id, date}) =>
    moveWorkEntry(addWorkEntry(ledger, {id}), date),
  deleteEntry: (ledger, {staffId}) => ({
    ...ledger,
    workEntries: removeRecords(
      ledger.workEntries,
      listRecords(ledger.workEntries[staffId]).slice(0, 1),
    ),
  }),
  addNote: (ledger, note) => ({
    ...ledger,
    evaluationNotes: insertRecords(ledger.evaluationNotes, [note]),
  }),
  addLeave: (ledger, {id, staffId, date, text}) => ({
    ...ledger,
    leaveEntries: ledger.leaveEntries.concat({
      id,
      staffId,
      type: 'sick',
      startDate: date,
      endDate: date,
      days: 1,
      note: text,
    }),
  }),
  replacePerson: (ledger, {id, staffId, text}) => {
    const remaining = deleteStaffMember(ledger, staffId);
    const person = {...ledger.staff[0], id, name: text};
    return {...remaining, staff: [...remaining.staff, person]};
  },
};

const stepArbitrary = fc.record({
  editName: fc.constantFrom(...Object.keys(EDITS)),
  staffIndex: fc.nat(initialLedger.staff.length - 1),
  daysAgo: fc.nat(1000),
  text: fc.string({unit: 'binary'}),
  delaySeconds: fc.constantFrom(0, 1, 10, 30, 59, 61),
  fault: fc.constantFrom(null, null, 'restart', 'kill', 'diskFull', 'powerCut'),
  callOffset: fc.nat(6),
  writtenFraction: fc.constantFrom(undefined, 0, 0.5, 1),
  damageTypes: fc.array(fc.constantFrom(...DAMAGE_TYPES), {minLength: 1}),
});

/** Resolves whether the save completed. */
async function saveWithFault({storage, fileSystem}, ledger, step) {
  const {fault, callOffset, writtenFraction} = step;
  fileSystem.setDiskFull(fault === 'diskFull');
  const stops =
    fault === 'kill'
      ? [fileSystem.stopAtCall(callOffset, {writtenFraction}).then(() => false)]
      : [];
  const save = storage.saveLedger(ledger).then(
    () => true,
    () => false,
  );
  const isSaved = await Promise.race([save, ...stops]);
  fileSystem.setDiskFull(false);
  return isSaved;
}

function cutPower({fileSystem}, {damageTypes}) {
  let fileIndex = 0;
  fileSystem.cutPower({
    getDamageType: () => damageTypes[fileIndex++ % damageTypes.length],
  });
}

/** Lists the ledgers that the launch after `fault` may hold. */
function listAcceptableLedgers(saves, editedLedger, fault) {
  if (fault === 'powerCut') {
    const flushedIndex = saves.findLastIndex(
      save => Date.now() - save.time >= RETENTION_MS,
    );
    return saves.slice(flushedIndex).map(save => save.ledger);
  }
  return [saves.at(-1).ledger, editedLedger];
}

async function runSteps(platform, steps) {
  const harness = await createSavedHarness(initialLedger, {platform});
  let ledger = initialLedger;
  let saves = [{ledger, time: -Infinity}];

  for (const [stepIndex, step] of steps.entries()) {
    const {editName, staffIndex, daysAgo, text, fault} = step;
    await advanceSeconds(step.delaySeconds);
    ledger = EDITS[editName](ledger, {
      id: `record-${stepIndex}`,
      staffId: ledger.staff[staffIndex].id,
      date: addDays(TODAY, -daysAgo),
      text,
    });

    const isSaved = await saveWithFault(harness, ledger, step);
    if (fault !== 'kill') {
      expect(isSaved).toBe(fault !== 'diskFull');
    }
    if (isSaved) {
      saves.push({ledger, time: Date.now()});
    }
    if (fault === 'powerCut') {
      cutPower(harness, step);
    }
    if (['restart', 'kill', 'powerCut'].includes(fault)) {
      const loadedLedger = (await harness.relaunch()).ledger;
      expect(listAcceptableLedgers(saves, ledger, fault)).toContainEqual(
        loadedLedger,
      );
      ledger = loadedLedger;
      // What survives a power cut is on the flash.
      saves =
        fault === 'powerCut'
          ? [{ledger, time: -Infinity}]
          : [...saves, {ledger, time: Date.now()}];
    }
  }

  expect((await harness.relaunch()).ledger).toEqual(saves.at(-1).ledger);
  await advanceSeconds(61);
  // A power cut may have destroyed all but one.
  expect(harness.listManifestNames().length).toBeLessThanOrEqual(2);
}

test.each(PLATFORMS)('storage on %s agrees with the model', platform =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
      steps => runSteps(platform, steps),
    ),
    // Shrinking a failure of this many steps exceeds the test timeout.
    {numRuns: RUN_COUNT, endOnFailure: true},
  ),
);
