import {createFakeFileSystem} from '../../../dev/fakeFileSystem';
import {writeJsonFile} from '../../../tests/support/writeJsonFile';
import {readJsonFile} from './jsonFile';

function createFile(platform) {
  const fileSystem = createFakeFileSystem({platform});
  return {fileSystem, path: `${fileSystem.DocumentDirectoryPath}/value.json`};
}

test('non-ASCII characters are written as escapes', async () => {
  const {fileSystem, path} = createFile();

  await writeJsonFile(fileSystem, path, {name: 'é م😀'});

  expect(await fileSystem.readFile(path, 'utf8')).toBe(
    '{"name":"\\u00e9 \\u0645\\ud83d\\ude00"}',
  );
});

test('every UTF-16 code unit survives a write and a read', async () => {
  const {fileSystem, path} = createFile();
  const codeUnits = Array.from({length: 0x10000}, (_, code) =>
    String.fromCharCode(code),
  );

  await writeJsonFile(fileSystem, path, codeUnits);

  expect(await readJsonFile(fileSystem, path)).toEqual(codeUnits);
});

test.each(['empty', 'truncated', 'zeroFilled'])(
  'a file that is %s rejects with a SyntaxError',
  async damageType => {
    const {fileSystem, path} = createFile();
    await writeJsonFile(fileSystem, path, [1, 2, 3]);

    fileSystem.damageFile(path, damageType);

    await expect(readJsonFile(fileSystem, path)).rejects.toThrow(SyntaxError);
  },
);

test.each(['ios', 'android'])(
  'an unreadable file on %s rejects with another error',
  async platform => {
    const {fileSystem, path} = createFile(platform);
    await writeJsonFile(fileSystem, path, [1, 2, 3]);

    fileSystem.setUnreadable(path);

    await expect(readJsonFile(fileSystem, path)).rejects.toMatchObject({
      name: 'Error',
    });
  },
);
