import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import {useLocalizer} from '@providers/LocalizationProvider';
import {isolateText} from '@translations/recordFormatters';

/** Says where in a backup file the reader stopped, as far as `details` tell. */
export default function ErrorLocation({details = {}}) {
  const {t, formatDate, formatNumber} = useLocalizer();
  const {collection, recordNumber, field, staffName, date} = details;
  const rows = [
    [
      t('restore.location.collection'),
      collection && t(`collections.${collection}`),
    ],
    [t('restore.location.record'), recordNumber && formatNumber(recordNumber)],
    [t('fields.name'), staffName && isolateText(staffName)],
    [t('fields.date'), date && formatDate(date)],
    [t('restore.location.field'), field],
  ].filter(([, value]) => value);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      {rows.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
