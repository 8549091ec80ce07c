// The files and directories behind the fake file system. Contents stay in
// base64, as they cross the native bridge, so that a benchmark over the fake
// times only the app's own conversions.

export function normalizePath(path) {
  return path
    .replace(/^file:\/\//, '')
    .replace(/\/{2,}/g, '/')
    .replace(/\/$/, '');
}

export function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function countBytes(base64) {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return (base64.length / 4) * 3 - paddingLength;
}

export function truncateContents(base64, fraction) {
  const bytes = atob(base64);
  return btoa(bytes.slice(0, Math.floor(bytes.length * fraction)));
}

/** Like react-native-fs, throws on a lone surrogate in `utf8` mode. */
export function encodeContents(contents, encoding) {
  switch (encoding) {
    case 'base64':
      return contents;
    case 'ascii':
      return btoa(contents);
    case 'utf8':
      return btoa(unescape(encodeURIComponent(contents)));
    default:
      throw new Error(`Invalid encoding type "${encoding}"`);
  }
}

/** Like react-native-fs, keeps a BOM and throws on invalid UTF-8. */
export function decodeContents(base64, encoding) {
  switch (encoding) {
    case 'base64':
      return base64;
    case 'ascii':
      return atob(base64 ?? '');
    case 'utf8':
      return decodeURIComponent(escape(atob(base64 ?? '')));
    default:
      throw new Error(`Invalid encoding type "${encoding}"`);
  }
}

/** A file is `{base64, modifiedAt}`; a directory is `{isExcludedFromBackup}`. */
export function createFakeDisk(snapshot = {files: {}, directories: {}}) {
  const files = new Map(Object.entries(snapshot.files));
  const directories = new Map(Object.entries(snapshot.directories));

  function hasPath(path) {
    return files.has(path) || directories.has(path);
  }

  function createDirectory(path) {
    if (path !== '' && !directories.has(path)) {
      createDirectory(getParentPath(path));
      directories.set(path, {isExcludedFromBackup: false});
    }
  }

  function listChildPaths(directoryPath) {
    return [...directories.keys(), ...files.keys()].filter(
      path => getParentPath(path) === directoryPath,
    );
  }

  function removePath(path) {
    if (directories.delete(path)) {
      listChildPaths(path).forEach(removePath);
    }
    files.delete(path);
  }

  function movePath(sourcePath, destinationPath) {
    const entries = files.has(sourcePath) ? files : directories;
    const entry = entries.get(sourcePath);
    entries.delete(sourcePath);
    entries.set(destinationPath, entry);
    for (const path of listChildPaths(sourcePath)) {
      movePath(path, destinationPath + path.slice(sourcePath.length));
    }
  }

  function getSnapshot() {
    return {
      files: Object.fromEntries(files),
      directories: Object.fromEntries(directories),
    };
  }

  return {
    files,
    directories,
    hasPath,
    createDirectory,
    listChildPaths,
    removePath,
    movePath,
    getSnapshot,
  };
}
