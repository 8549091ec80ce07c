import {isolateText} from '@translations/recordFormatters';

/** Words a backup reader's error: its cause, then where in the file it is. */
export function formatRestoreError(
  {code = 'unreadable', details = {}},
  {t, formatDate, formatNumber},
) {
  const {collection, recordNumber, field, staffName, date} = details;
  const location = [
    collection && t(`collections.${collection}`),
    recordNumber &&
      t('restore.location.record', {number: formatNumber(recordNumber)}),
    staffName && isolateText(staffName),
    date && formatDate(date),
    field && t('restore.location.field', {field}),
  ].filter(Boolean);
  return [t(`restore.errors.${code}`), location.join(' · ')]
    .filter(Boolean)
    .join('\n');
}
