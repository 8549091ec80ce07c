import {createFakeClock} from '../../../dev/fakeClock';
import {createFakeDocumentPicker} from '../../../dev/fakeDocumentPicker';
import {createFakeFileSystem} from '../../../dev/fakeFileSystem';
import {createSampleLedger} from '../../../dev/sampleLedger';
import {createSharedFiles} from '../sharedFiles';
import {createBackupFiles} from './backupFiles';
import {MAX_BACKUP_BYTES} from './backupFormat';

const CREATED_AT = '2027-01-10T09:00:00.000Z';
const sampleOptions = {staffCount: 2, workEntryCount: 20, today: '2027-01-10'};
const ledger = createSampleLedger({...sampleOptions, noteCount: 2});
const {entitlement, ...collections} = ledger;
const expectedResult = {
  createdAt: CREATED_AT,
  records: {...collections, settings: {language: 'system', weekStartDay: 1}},
};
let fileSystem, documentPicker, backupFiles;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  documentPicker = createFakeDocumentPicker({fileSystem});
  backupFiles = createBackupFiles({
    fileSystem,
    documentPicker,
    sharedFiles: createSharedFiles({fileSystem, share: null}),
    clock: createFakeClock(new Date(CREATED_AT)),
  });
});

async function saveBackupText(savedLedger = ledger) {
  const {paths} = await backupFiles.createBackupFile(savedLedger);
  return Buffer.from(
    await fileSystem.readFile(paths[0], 'base64'),
    'base64',
  ).toString();
}

function pickContents(contents, size) {
  const base64 = Buffer.from(contents).toString('base64');
  documentPicker.setNextFile({name: 'backup.json', base64, size});
  return backupFiles.pickBackupFile();
}

const indent = text => JSON.stringify(JSON.parse(text), null, 2);

test.each([
  ['no change', text => text],
  ['a byte order mark', text => `\ufeff${text}`],
  [
    'indentation and CRLF',
    text => `${indent(text)}\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'escaped Arabic',
    text =>
      text.replace(
        /[\u0600-\u06ff]/g,
        letter => `\\u0${letter.charCodeAt(0).toString(16)}`,
      ),
  ],
])('a backup saved again with %s restores the same', async (_, rewrite) => {
  expect(await pickContents(rewrite(await saveBackupText()))).toEqual(
    expectedResult,
  );
});

test('a backup holds no entitlement and no notification id', async () => {
  expect(await saveBackupText()).not.toMatch(
    /"entitlement"|productId|scheduledNotificationIds/,
  );
});

test('a ledger too large to restore is refused at save', async () => {
  const [deadline] = ledger.deadlines;
  const notes = 'م'.repeat(500);
  const deadlines = Array(MAX_BACKUP_BYTES / 1024).fill({...deadline, notes});
  await expect(
    backupFiles.createBackupFile({...ledger, deadlines}),
  ).rejects.toMatchObject({code: 'tooLarge'});
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('cancelling the picker resolves null', async () => {
  expect(await backupFiles.pickBackupFile()).toBeNull();
});

test.each([
  ['an empty file', 'incomplete', () => ''],
  ['a truncated file', 'incomplete', text => text.slice(0, -40)],
  ['bytes that are not UTF-8', 'incomplete', () => [0xff, 0xd8, 0xff]],
  ["another app's JSON", 'notBackup', () => '{"staff": []}'],
  ['JSON null', 'notBackup', () => 'null'],
  [
    'a newer version',
    'newerVersion',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
])('%s rejects with code %s', async (_, code, rewrite) => {
  await expect(
    pickContents(rewrite(await saveBackupText())),
  ).rejects.toMatchObject({code});
});

test('a file over the limit is rejected before it is copied', async () => {
  await expect(pickContents('{}', MAX_BACKUP_BYTES + 1)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(fileSystem.listCalls()).toEqual([]);
});

test('a file over the limit is rejected when the picker reports no size', async () => {
  await expect(
    pickContents(Buffer.alloc(MAX_BACKUP_BYTES + 1), null),
  ).rejects.toMatchObject({code: 'tooLarge'});
});

test.each(['pickFailure', 'copyFailure'])(
  'the picker outcome %s rejects with code unreadable',
  async outcome => {
    documentPicker.setOutcome(outcome);
    await expect(pickContents('{}')).rejects.toMatchObject({
      code: 'unreadable',
    });
  },
);

test('the picked copy is removed after it is read', async () => {
  await expect(pickContents('{}')).rejects.toThrow();
  expect(fileSystem.listFilePaths()).toEqual([]);
});
