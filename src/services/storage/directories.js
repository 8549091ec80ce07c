function createDirectory(fileSystem, directoryName, mkdirOptions) {
  const path = `${fileSystem.DocumentDirectoryPath}/${directoryName}`;

  /**
   * Lists `{name, path, size}` items, and none if the directory does not
   * exist. The parent's listing decides that, because `exists` and the error
   * codes do not distinguish a missing directory from an inaccessible one.
   */
  async function listFiles() {
    const siblings = await fileSystem.readDir(fileSystem.DocumentDirectoryPath);
    if (!siblings.some(item => item.name === directoryName)) {
      return [];
    }
    return (await fileSystem.readDir(path)).filter(item => item.isFile());
  }

  return {
    path,
    getFilePath: name => `${path}/${name}`,
    create: () => fileSystem.mkdir(path, mkdirOptions),
    listFiles,
  };
}

export function getLedgerDirectory(fileSystem) {
  return createDirectory(fileSystem, 'ledger', {});
}

export function getQuarantineDirectory(fileSystem) {
  // Android's backup rules include only the ledger directory.
  return createDirectory(fileSystem, 'quarantine', {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** Succeeds if `path` does not exist. Rejects if it remains. */
export async function deletePath(fileSystem, path) {
  let cause;
  try {
    await fileSystem.unlink(path);
  } catch (error) {
    cause = error;
  }
  // Android's `unlink` resolves even when the deletion fails.
  if (await fileSystem.exists(path)) {
    throw new Error(`unlink did not delete path ${path}`, {cause});
  }
}

/** Moves the ledger files `names` to quarantine, overwriting nothing there. */
export async function moveToQuarantine(fileSystem, names) {
  const ledgerDirectory = getLedgerDirectory(fileSystem);
  const quarantineDirectory = getQuarantineDirectory(fileSystem);
  for (const name of names) {
    const sourcePath = ledgerDirectory.getFilePath(name);
    if (await fileSystem.exists(sourcePath)) {
      await quarantineDirectory.create();
      let path = quarantineDirectory.getFilePath(name);
      for (let copyNumber = 2; await fileSystem.exists(path); copyNumber += 1) {
        path = quarantineDirectory.getFilePath(`${copyNumber}-${name}`);
      }
      await fileSystem.moveFile(sourcePath, path);
    }
  }
}
