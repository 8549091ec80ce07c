/** Resolves the file's contents as one character per byte. */
export async function readFileBytes(fileSystem, path) {
  const base64 = await fileSystem.readFile(path, 'base64');
  // On iOS, a file that exists but cannot be opened resolves without contents.
  if (typeof base64 !== 'string') {
    throw new Error(`readFile returned no contents for path ${path}`);
  }
  return atob(base64);
}
