const FILE_SCHEME = 'file://';

/** The fake PDF library writes HTML, which opens only under an HTML name. */
function convertToOpenableFile(file) {
  return file.type === 'application/pdf'
    ? {...file, name: `${file.name}.html`, type: 'text/html'}
    : file;
}

/**
 * Stands in for react-native-share. `onShare` receives `[{name, type, base64}]`
 * for each completed share.
 */
export function createFakeShare({fileSystem, onShare = () => {}}) {
  const shares = [];
  let outcome = 'success';

  async function readSharedFile(url, type) {
    // Android's file provider exposes only the cache directory.
    if (!url.startsWith(`${FILE_SCHEME}${fileSystem.CachesDirectoryPath}/`)) {
      throw new Error(`url ${url} is not a file URL in the cache directory.`);
    }
    const path = url.slice(FILE_SCHEME.length);
    const base64 = await fileSystem.readFile(path, 'base64');
    return {name: path.split('/').at(-1), type, base64};
  }

  async function open({urls, type, failOnCancel = true}) {
    const files = await Promise.all(urls.map(url => readSharedFile(url, type)));
    if (outcome === 'failure') {
      throw new Error('The share sheet did not open.');
    }
    if (outcome === 'cancel') {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true, message: ''};
    }
    shares.push(files);
    await onShare(files.map(convertToOpenableFile));
    return {success: true, message: ''};
  }

  return {
    open,
    /** One `[{name, type, base64}]` per completed share, oldest first. */
    shares,
    /** Applies to all later calls: `success`, `cancel` or `failure`. */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
