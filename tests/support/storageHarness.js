// Runs the real storage over the fake file system, under Jest's fake timers.
import {readJsonFile} from '@services/storage/jsonFile';
import {createLedgerStorage} from '@services/storage/ledgerStorage';
import {createFakeFileSystem} from '../../dev/fakeFileSystem';
import {createSampleLedger} from '../../dev/sampleLedger';
import {writeJsonFile} from './writeJsonFile';

export const PLATFORMS = ['ios', 'android'];
export const TODAY = '2027-01-10';
export const START_TIME = new Date(`${TODAY}T08:00:00.000Z`);
export const NO_RECOVERY = {
  stopReason: null,
  restoredCopySavedAt: null,
  damagedPartitions: [],
};

const WALL_CLOCK = {getCurrentTime: () => new Date()};

/** Three people, each with work entries in 2026 and 2027. */
export function createSmallLedger() {
  return createSampleLedger({staffCount: 3, workEntryCount: 75, today: TODAY});
}

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({now: START_TIME}));
  afterEach(() => jest.useRealTimers());
}

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** `clock` is the storage's clock. The other options are the file system's. */
export function createHarness({clock = WALL_CLOCK, ...options} = {}) {
  const fileSystem = createFakeFileSystem(options);
  const getPath = name => `${fileSystem.DocumentDirectoryPath}/ledger/${name}`;

  function listNames(directoryName = 'ledger') {
    const prefix = `${fileSystem.DocumentDirectoryPath}/${directoryName}/`;
    return fileSystem
      .listFilePaths()
      .filter(path => path.startsWith(prefix))
      .map(path => path.slice(prefix.length));
  }

  const harness = {
    fileSystem,
    storage: createLedgerStorage({fileSystem, clock}),
    getPath,
    listNames,
    listManifestNames: () =>
      listNames().filter(name => name.startsWith('manifest')),
    damageFile: (name, damageType) =>
      fileSystem.damageFile(getPath(name), damageType),

    async changeManifest(name, changes) {
      const manifest = await readJsonFile(fileSystem, getPath(name));
      await writeJsonFile(fileSystem, getPath(name), {...manifest, ...changes});
    },

    /** Lists the files, anywhere on the disk, whose contents include `text`. */
    listPathsContaining: text =>
      Object.entries(fileSystem.getSnapshot().files)
        .filter(([, {base64}]) => atob(base64).includes(text))
        .map(([path]) => path),

    /** Ends the process, starts another and resolves its load result. */
    relaunch() {
      harness.storage.dispose();
      fileSystem.resumeCalls();
      harness.storage = createLedgerStorage({fileSystem, clock});
      return harness.storage.loadLedger();
    },
  };
  return harness;
}

/** Creates a harness whose `ledger` is commit 1 and has reached the flash. */
export async function createSavedHarness(ledger, options) {
  const harness = createHarness(options);
  await harness.storage.loadLedger();
  await harness.storage.saveLedger(ledger);
  await advanceSeconds(120);
  return harness;
}
