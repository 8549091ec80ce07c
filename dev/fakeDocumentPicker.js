import uuid from 'react-native-uuid';

const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  NULL_PRESENTER: 'NULL_PRESENTER',
};

function createNativeError(code) {
  return Object.assign(new Error(`The picker ended with ${code}.`), {code});
}

/**
 * Stands in for @react-native-documents/picker. `chooseFile` resolves
 * `{name, base64}`, or null for a cancel.
 */
export function createFakeDocumentPicker({
  fileSystem,
  chooseFile = async () => null,
}) {
  const pickedFilesByUri = new Map();
  let nextFile = null;
  let outcome = 'success';

  async function pick() {
    if (outcome === 'pickFailure') {
      throw createNativeError(errorCodes.UNABLE_TO_OPEN_FILE_TYPE);
    }
    const file = nextFile ?? (await chooseFile());
    nextFile = null;
    if (!file) {
      throw createNativeError(errorCodes.OPERATION_CANCELED);
    }
    const uri = `content://documents/${uuid.v4()}`;
    pickedFilesByUri.set(uri, file);
    const {name, base64, size = atob(base64).length} = file;
    return [{uri, name, size, error: null}];
  }

  async function copyFile({uri, fileName}, directory) {
    try {
      const {base64} = pickedFilesByUri.get(uri);
      // Android reports an empty file as a failed copy.
      if (outcome === 'copyFailure' || base64 === '') {
        throw new Error(`No data was copied from uri ${uri}.`);
      }
      await fileSystem.writeFile(`${directory}/${fileName}`, base64, 'base64');
      const localUri = encodeURI(`file://${directory}/${fileName}`);
      return {status: 'success', sourceUri: uri, localUri};
    } catch (error) {
      return {status: 'error', sourceUri: uri, copyError: error.message};
    }
  }

  async function keepLocalCopy({files, destination}) {
    const parentDirectory =
      destination === 'documentDirectory'
        ? fileSystem.DocumentDirectoryPath
        : fileSystem.CachesDirectoryPath;
    const directory = `${parentDirectory}/${uuid.v4()}`;
    await fileSystem.mkdir(directory);
    return Promise.all(files.map(file => copyFile(file, directory)));
  }

  return {
    pick,
    keepLocalCopy,
    errorCodes,
    /**
     * The next pick returns `{name, base64, size}` without calling `chooseFile`.
     * `size` is optional; null imitates a provider that reports none.
     */
    setNextFile(file) {
      nextFile = file;
    },
    /** Applies to all later calls: `success`, `pickFailure` or `copyFailure`. */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
