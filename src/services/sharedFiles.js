// Owns the temporary files that leave through the share sheet or arrive from
// the document picker. They hold private records, so each has a name or a
// directory by which clearFiles finds it.
import uuid from 'react-native-uuid';

/** The `fileName` for the PDF library, which chooses the directory itself. */
export const GENERATED_PDF_NAME = 'sijil-generated';
/** The `fileName` for the picker, which copies into a new UUID directory. */
export const PICKED_COPY_NAME = 'sijil-picked.json';

const UUID_DIRECTORY_NAME = /^[\da-f-]{36}$/i;
// iOS puts a picked file in `<bundle id>-Inbox` until keepLocalCopy moves it.
const INBOX_DIRECTORY_SUFFIX = '-Inbox';

export function createSharedFiles({fileSystem, share}) {
  // Android can share files from the cache directory only.
  const rootDirectory = `${fileSystem.CachesDirectoryPath}/shared`;

  /** A new directory per share, since iOS cannot move or copy over a file. */
  async function createOutputDirectory() {
    const directory = `${rootDirectory}/${uuid.v4()}`;
    await fileSystem.mkdir(directory);
    return directory;
  }

  /** `files` are `{name, bytes}`, with `bytes` from encodeUtf8. Resolves paths. */
  async function writeFiles(files) {
    const directory = await createOutputDirectory();
    return Promise.all(
      files.map(async ({name, bytes}) => {
        const path = `${directory}/${name}`;
        await fileSystem.writeFile(path, btoa(bytes), 'base64');
        return path;
      }),
    );
  }

  async function moveForSharing(sourcePath, name) {
    const path = `${await createOutputDirectory()}/${name}`;
    await fileSystem.moveFile(sourcePath, path);
    return path;
  }

  /** Copies those JSON files at `sourcePaths` that can be read. */
  async function copyForSharing(sourcePaths) {
    const results = await Promise.allSettled(
      sourcePaths.map(async sourcePath => {
        // Files from different directories can have the same name.
        const name = sourcePath.split('/').at(-1);
        const path = `${await createOutputDirectory()}/${name}`;
        await fileSystem.copyFile(sourcePath, path);
        return path;
      }),
    );
    const paths = results.map(result => result.value).filter(Boolean);
    if (paths.length === 0) {
      throw new Error(`None of ${sourcePaths.length} files could be copied.`);
    }
    return {paths, type: 'application/json'};
  }

  /** Resolves also when the user cancels the share sheet. */
  async function shareFiles({paths, type}) {
    const urls = paths.map(path => `file://${path}`);
    await share.open({urls, type, failOnCancel: false});
  }

  async function removeItems(directory, shouldRemove) {
    const items = await fileSystem.readDir(directory);
    await Promise.allSettled(
      items.map(async item => {
        if (await shouldRemove(item)) {
          await fileSystem.unlink(item.path);
        }
      }),
    );
  }

  const isPickedCopyDirectory = ({name, path}) =>
    UUID_DIRECTORY_NAME.test(name) &&
    fileSystem.exists(`${path}/${PICKED_COPY_NAME}`);

  const isTemporaryCopy = ({name}) =>
    name.startsWith(GENERATED_PDF_NAME) ||
    name.endsWith(INBOX_DIRECTORY_SUFFIX);

  /** Never rejects. What cannot be removed now is tried at the next call. */
  async function clearFiles() {
    await Promise.allSettled([
      fileSystem.unlink(rootDirectory),
      removeItems(fileSystem.CachesDirectoryPath, isPickedCopyDirectory),
      // On Android this is the cache directory.
      removeItems(fileSystem.TemporaryDirectoryPath, isTemporaryCopy),
    ]);
  }

  return {writeFiles, moveForSharing, copyForSharing, shareFiles, clearFiles};
}
