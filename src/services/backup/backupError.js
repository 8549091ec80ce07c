/**
 * `details` holds what is known of `{collection, recordNumber, field,
 * staffName, date}`. `recordNumber` counts from 1.
 */
export function createBackupError(code, details = {}, cause) {
  const {collection, recordNumber, field} = details;
  const location = JSON.stringify({collection, recordNumber, field});
  // The message omits staffName and date, which are private.
  const error = new Error(`Backup file error: code ${code}, at ${location}.`);
  return Object.assign(error, {code, details, cause});
}
