// JSON files in pure ASCII. react-native-fs converts `utf8` contents in
// JavaScript, which is slow and throws on a lone surrogate. ASCII text passes
// through the engine's own `btoa` and `atob` instead.

const NON_ASCII_CODE_UNIT = /[\u0080-\uffff]/g;

function escapeCodeUnit(codeUnit) {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns the JSON text of `value`, with `\uXXXX` for non-ASCII characters. */
export function stringifyAsciiJson(value) {
  return JSON.stringify(value).replace(NON_ASCII_CODE_UNIT, escapeCodeUnit);
}

export async function writeAsciiFile(fileSystem, path, asciiText) {
  await fileSystem.writeFile(path, btoa(asciiText), 'base64');
}

export async function writeJsonFile(fileSystem, path, value) {
  await writeAsciiFile(fileSystem, path, stringifyAsciiJson(value));
}

/**
 * Reads a file that `writeJsonFile` wrote. Rejects with a `SyntaxError` if its
 * contents are not JSON, and with another error if it cannot be opened.
 */
export async function readJsonFile(fileSystem, path) {
  const base64 = await fileSystem.readFile(path, 'base64');
  // On iOS, a file that exists but cannot be opened resolves without contents.
  if (typeof base64 !== 'string') {
    throw new Error(`readFile returned no contents for path ${path}`);
  }
  return JSON.parse(atob(base64));
}
