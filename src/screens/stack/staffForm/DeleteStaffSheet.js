import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import DetailRow from '@components/cards/DetailRow';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useSheet} from '@components/sheets/useSheet';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectStaffRecordCounts} from '@redux/selectors/records';
import {isolateText} from '@translations/recordFormatters';

export default function DeleteStaffSheet({
  staff,
  onExport,
  onDelete,
  onClosed,
}) {
  const {t, formatNumber} = useLocalizer();
  const sheet = useSheet(onClosed);
  const recordCounts = useSelector(state =>
    selectStaffRecordCounts(state, staff.id),
  );

  return (
    <ConfirmSheet
      sheet={sheet}
      icon="trash-can-outline"
      title={t('deleteStaff.title')}
      message={t('deleteStaff.message', {name: isolateText(staff.name)})}
      confirmTitle={t('actions.delete')}
      isDestructive
      onConfirm={onDelete}>
      <Card>
        {Object.entries(recordCounts).map(([collection, count]) => (
          <DetailRow
            key={collection}
            label={t(`collections.${collection}`)}
            value={formatNumber(count)}
          />
        ))}
        <Button
          variant="inset"
          icon="export-variant"
          title={t('deleteStaff.exportFirst')}
          onPress={() => sheet.closeThen(onExport)}
        />
      </Card>
    </ConfirmSheet>
  );
}
