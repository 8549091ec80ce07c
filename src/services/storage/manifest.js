// A manifest holds the unpartitioned part of the ledger and the names of its
// partition files. See docs/storage-format.md.
import {isPartitionName} from './fileNames';
import {stringifyAsciiJson} from './jsonFile';

const FORMAT_VERSION = 1;

const LIST_FIELDS = ['staff', 'deadlines', 'leaveEntries'];
const OBJECT_FIELDS = ['referenceValues', 'entitlement', 'settings'];

// The lists grow with the household but rarely change. Their JSON text is cached
// by identity, so that a save does not serialise them again.
const jsonTextsByList = new WeakMap();

function stringifyList(list) {
  if (!jsonTextsByList.has(list)) {
    jsonTextsByList.set(list, stringifyAsciiJson(list));
  }
  return jsonTextsByList.get(list);
}

function stringifyField(field, value) {
  if (LIST_FIELDS.includes(field)) {
    return stringifyList(value);
  }
  // File names are ASCII, so the scan for characters to escape is skipped.
  return field === 'partitionFiles'
    ? JSON.stringify(value)
    : stringifyAsciiJson(value);
}

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

export function isNewerFormat(manifest) {
  return manifest?.formatVersion > FORMAT_VERSION;
}

/** Checks the top-level shape only. Records are validated before a save. */
export function isValidManifest(manifest) {
  return (
    manifest?.formatVersion === FORMAT_VERSION &&
    !Number.isNaN(Date.parse(manifest.savedAt)) &&
    LIST_FIELDS.every(field => Array.isArray(manifest[field])) &&
    OBJECT_FIELDS.every(field => isObject(manifest[field])) &&
    Array.isArray(manifest.partitionFiles)
  );
}

export function hasValidPartitionNames(manifest) {
  return manifest.partitionFiles.every(isPartitionName);
}

/** Returns the fields that a ledger and its manifest have in common. */
export function pickUnpartitionedFields(ledgerOrManifest) {
  return Object.fromEntries(
    [...LIST_FIELDS, ...OBJECT_FIELDS].map(field => [
      field,
      ledgerOrManifest[field],
    ]),
  );
}

export function stringifyManifest({
  ledger,
  savedAt,
  removesData,
  partitionFiles,
}) {
  const manifest = {
    formatVersion: FORMAT_VERSION,
    savedAt,
    removesData,
    partitionFiles,
    ...pickUnpartitionedFields(ledger),
  };
  if (!isValidManifest(manifest)) {
    throw new TypeError('ledger lacks a field that the manifest requires');
  }
  const members = Object.keys(manifest).map(
    field => `"${field}":${stringifyField(field, manifest[field])}`,
  );
  return `{${members.join(',')}}`;
}
