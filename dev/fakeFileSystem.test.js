import {createFakeFileSystem} from './fakeFileSystem';

const PATH = '/documents/first.txt';
const OTHER_PATH = '/documents/second.txt';

async function createFileSystem(options) {
  const fileSystem = createFakeFileSystem({
    documentDirectoryPath: '/documents',
    ...options,
  });
  await fileSystem.writeFile(PATH, 'original');
  return fileSystem;
}

test('utf8 mode keeps a BOM and non-ASCII text', async () => {
  const fileSystem = await createFileSystem();

  await fileSystem.writeFile(PATH, '\ufeffمريم', 'utf8');

  expect(await fileSystem.readFile(PATH)).toBe('\ufeffمريم');
  expect((await fileSystem.stat(PATH)).size).toBe(11);
});

test('utf8 mode throws on a lone surrogate', async () => {
  const fileSystem = await createFileSystem();

  expect(() => fileSystem.writeFile(PATH, '\ud83d')).toThrow();
});

test('a write needs its parent directory', async () => {
  const fileSystem = await createFileSystem();

  await expect(
    fileSystem.writeFile('/documents/absent/file.txt', 'text'),
  ).rejects.toMatchObject({code: 'ENOENT'});
});

test.each(['moveFile', 'copyFile'])(
  '%s on iOS never overwrites',
  async name => {
    const fileSystem = await createFileSystem({platform: 'ios'});
    await fileSystem.writeFile(OTHER_PATH, 'other');

    await expect(fileSystem[name](OTHER_PATH, PATH)).rejects.toThrow('exists');
  },
);

test.each(['moveFile', 'copyFile'])('%s on Android overwrites', async name => {
  const fileSystem = await createFileSystem({platform: 'android'});
  await fileSystem.writeFile(OTHER_PATH, 'other');

  await fileSystem[name](OTHER_PATH, PATH);

  expect(await fileSystem.readFile(PATH)).toBe('other');
});

test.each([
  ['ios', 'ENOENT', 'original'],
  ['android', 'EUNSPECIFIED', 'repl'],
])(
  'a full disk on %s gives %s and leaves "%s"',
  async (platform, code, text) => {
    const fileSystem = await createFileSystem({platform});
    fileSystem.setDiskFull(true);

    await expect(fileSystem.writeFile(PATH, 'replaced')).rejects.toMatchObject({
      code,
    });

    expect(await fileSystem.readFile(PATH)).toBe(text);
  },
);

test('a stopped write leaves a partial file', async () => {
  const fileSystem = await createFileSystem();
  const stop = fileSystem.stopAtCall(0, {writtenFraction: 0.25});

  fileSystem.writeFile(PATH, 'replaced');
  await stop;
  fileSystem.resumeCalls();

  expect(await fileSystem.readFile(PATH)).toBe('re');
});

test('a power cut affects only the files of the last minute', async () => {
  let time = 0;
  const clock = {getCurrentTime: () => new Date(time)};
  const fileSystem = await createFileSystem({clock});
  time = 60000;
  await fileSystem.writeFile(OTHER_PATH, 'recent');

  fileSystem.cutPower({getDamageType: () => 'missing'});

  expect(fileSystem.listFilePaths()).toEqual([PATH]);
});

test('the snapshot passed to onChange restores the disk from JSON', async () => {
  let json;
  await createFileSystem({
    onChange: snapshot => {
      json = JSON.stringify(snapshot);
    },
  });

  const restored = createFakeFileSystem({snapshot: JSON.parse(json)});

  expect(await restored.readFile(PATH)).toBe('original');
});
