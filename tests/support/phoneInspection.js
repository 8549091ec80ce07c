// Reads what the app left on the fake phone.
import {toLocalDate, toLocalTime} from '@domain/calendar';
import {listRecords} from '@domain/partitions';
import {createLedgerStorage} from '@services/storage/ledgerStorage';
import {createFakeFileSystem} from '../../dev/fakeFileSystem';

function decodeBase64(base64) {
  return Buffer.from(base64, 'base64').toString();
}

/** Loads a copy of the disk. Every collection of the result is a plain list. */
export async function readStoredLedger({fileSystem, clock}) {
  const storage = createLedgerStorage({
    fileSystem: createFakeFileSystem({
      snapshot: fileSystem.getSnapshot(),
      clock,
    }),
    clock,
  });
  const {ledger} = await storage.loadLedger();
  storage.dispose();
  return {
    ...ledger,
    workEntries: Object.values(ledger.workEntries).flatMap(listRecords),
    evaluationNotes: Object.values(ledger.evaluationNotes).flatMap(listRecords),
  };
}

export function listPaths({fileSystem}, pattern) {
  return fileSystem.listFilePaths().filter(path => pattern.test(path));
}

export function listPathsContaining({fileSystem}, text) {
  return Object.entries(fileSystem.getSnapshot().files)
    .filter(([, {base64}]) => decodeBase64(base64).includes(text))
    .map(([path]) => path);
}

/** Lists local times like '2027-02-09 09:00', soonest first. */
export function listReminderTimes({notifications}) {
  return notifications
    .listScheduled()
    .map(({timestamp}) => new Date(timestamp))
    .map(instant => `${toLocalDate(instant)} ${toLocalTime(instant)}`);
}

/** Lists the files of the latest completed share as `{name, type, text}`. */
export function listSharedFiles({share}) {
  return (share.shares.at(-1) ?? []).map(({name, type, base64}) => ({
    name,
    type,
    text: decodeBase64(base64),
  }));
}
