import {createFakeDocumentPicker} from '../../dev/fakeDocumentPicker';
import {createFakeFileSystem} from '../../dev/fakeFileSystem';
import {createFakePdf} from '../../dev/fakePdf';
import {createFakeShare} from '../../dev/fakeShare';
import {
  createSharedFiles,
  GENERATED_PDF_NAME,
  PICKED_COPY_NAME,
} from './sharedFiles';

describe.each(['ios', 'android'])('on %s', platform => {
  let fileSystem, share, sharedFiles;

  beforeEach(() => {
    fileSystem = createFakeFileSystem({platform});
    share = createFakeShare({fileSystem});
    sharedFiles = createSharedFiles({fileSystem, share});
  });

  async function writeFile(directory, name) {
    await fileSystem.mkdir(directory);
    await fileSystem.writeFile(`${directory}/${name}`, btoa('{}'), 'base64');
    return `${directory}/${name}`;
  }

  async function createCsvShare() {
    const paths = await sharedFiles.writeFiles([{name: 'a.csv', bytes: 'x'}]);
    return {paths, type: 'text/csv'};
  }

  test('shareFiles hands the files to the share sheet', async () => {
    await sharedFiles.shareFiles(await createCsvShare());
    expect(share.shares).toEqual([
      [{name: 'a.csv', type: 'text/csv', base64: btoa('x')}],
    ]);
  });

  test('shareFiles resolves when the user cancels', async () => {
    share.setOutcome('cancel');
    await sharedFiles.shareFiles(await createCsvShare());
    expect(share.shares).toEqual([]);
  });

  test('shareFiles rejects when the share sheet fails', async () => {
    share.setOutcome('failure');
    await expect(
      sharedFiles.shareFiles(await createCsvShare()),
    ).rejects.toThrow();
  });

  test('copyForSharing shares files of the same name from outside the cache', async () => {
    const paths = [
      await writeFile(`${fileSystem.DocumentDirectoryPath}/first`, 'a.json'),
      await writeFile(`${fileSystem.DocumentDirectoryPath}/second`, 'a.json'),
    ];
    await sharedFiles.shareFiles(await sharedFiles.copyForSharing(paths));
    expect(share.shares[0].map(file => file.name)).toEqual([
      'a.json',
      'a.json',
    ]);
  });

  test('clearFiles removes shared files, generated PDFs and picked copies', async () => {
    await createCsvShare();
    await createFakePdf({fileSystem}).generatePDF({
      html: 'x',
      fileName: GENERATED_PDF_NAME,
    });
    const picker = createFakeDocumentPicker({fileSystem});
    picker.setNextFile({name: 'a.json', base64: btoa('{}')});
    const [{uri}] = await picker.pick();
    await picker.keepLocalCopy({
      files: [{uri, fileName: PICKED_COPY_NAME}],
      destination: 'cachesDirectory',
    });
    await writeFile(
      `${fileSystem.TemporaryDirectoryPath}/com.sijil.household-Inbox`,
      'a.json',
    );
    expect(fileSystem.listFilePaths()).toHaveLength(4);

    await sharedFiles.clearFiles();

    expect(fileSystem.listFilePaths()).toEqual([]);
  });

  test('clearFiles keeps the ledger and the caches of other libraries', async () => {
    const paths = [
      await writeFile(`${fileSystem.DocumentDirectoryPath}/ledger`, 'a.json'),
      await writeFile(
        `${fileSystem.CachesDirectoryPath}/00000000-0000-4000-8000-000000000000`,
        'image',
      ),
    ];
    await sharedFiles.clearFiles();
    expect(fileSystem.listFilePaths()).toEqual(paths.sort());
  });

  test('clearFiles resolves when the cache cannot be listed', async () => {
    fileSystem.setUnreadable(fileSystem.CachesDirectoryPath);
    await expect(sharedFiles.clearFiles()).resolves.toBeUndefined();
  });
});
