// JSON files in pure ASCII. react-native-fs converts `utf8` contents in
// JavaScript, which is slow and throws on a lone surrogate. ASCII text passes
// through the engine's own `btoa` and `atob` instead.

import {readFileBytes} from '../fileBytes';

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

/**
 * Reads a file of ASCII JSON. Rejects with a `SyntaxError` if its
 * contents are not JSON, and with another error if it cannot be opened.
 */
export async function readJsonFile(fileSystem, path) {
  return JSON.parse(await readFileBytes(fileSystem, path));
}
