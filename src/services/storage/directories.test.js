import {
  createSavedHarness,
  createSmallLedger,
  installFakeTimers,
  PLATFORMS,
} from '../../../tests/support/storageHarness';
import {deletePath, moveToQuarantine} from './directories';

const ledger = createSmallLedger();

installFakeTimers();

test('the quarantine is excluded from the iOS backup', async () => {
  const {fileSystem} = await createSavedHarness(ledger, {
    documentDirectoryPath: '/documents',
  });

  await moveToQuarantine(fileSystem, ['manifest-1.json']);

  expect(fileSystem.getSnapshot().directories).toMatchObject({
    '/documents/ledger': {isExcludedFromBackup: false},
    '/documents/quarantine': {isExcludedFromBackup: true},
  });
});

test.each(PLATFORMS)(
  'a name that is already in quarantine gets a prefix on %s',
  async platform => {
    const {fileSystem, getPath, listNames} = await createSavedHarness(ledger, {
      platform,
    });
    await moveToQuarantine(fileSystem, ['manifest-1.json']);
    await fileSystem.writeFile(getPath('manifest-1.json'), '{');

    await moveToQuarantine(fileSystem, ['manifest-1.json']);

    expect(listNames('quarantine')).toEqual([
      '2-manifest-1.json',
      'manifest-1.json',
    ]);
  },
);

test('listDamagedFilePaths lists both directories', async () => {
  const {fileSystem, storage} = await createSavedHarness(ledger);
  await moveToQuarantine(fileSystem, ['manifest-1.json']);

  expect(await storage.listDamagedFilePaths()).toEqual(
    fileSystem.listFilePaths(),
  );
});

test('deletePath accepts a path that does not exist', async () => {
  const {fileSystem, getPath} = await createSavedHarness(ledger);

  await expect(
    deletePath(fileSystem, getPath('absent.json')),
  ).resolves.toBeUndefined();
});

test('deletePath rejects when unlink resolves without deleting', async () => {
  const {fileSystem, getPath} = await createSavedHarness(ledger);
  const failingFileSystem = {...fileSystem, unlink: async () => {}};

  await expect(
    deletePath(failingFileSystem, getPath('manifest-1.json')),
  ).rejects.toThrow('did not delete');
});
