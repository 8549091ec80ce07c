import {stringifyAsciiJson, writeAsciiFile} from '@services/storage/jsonFile';

export function writeJsonFile(fileSystem, path, value) {
  return writeAsciiFile(fileSystem, path, stringifyAsciiJson(value));
}
