import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import ActionRow from '@components/cards/ActionRow';
import RowGroup from '@components/cards/RowGroup';

import {useLocalizer} from '@providers/LocalizationProvider';
import {useToast} from '@providers/ToastProvider';
import {deleteStaff, setEmploymentEnd} from '@redux/thunks/staff';
import {isolateText} from '@translations/recordFormatters';
import ExportSheet from '../export/ExportSheet';
import DeleteStaffSheet from './DeleteStaffSheet';
import EndEmploymentSheet from './EndEmploymentSheet';

/** These apply at once, on every plan, apart from the form's own Save. */
export default function EmploymentActions({staff, form}) {
  const {t, formatDate} = useLocalizer();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = {staff, onClosed: () => setOpenSheet(null)};

  /** A form with unsaved edits stays open. */
  function finishEmploymentChange(title) {
    showToast({title});
    if (!form.isDirty) {
      navigation.goBack();
    }
  }

  function handleResume() {
    dispatch(setEmploymentEnd(staff.id, null));
    finishEmploymentChange(t('employment.resumed'));
  }

  function handleDelete() {
    // StaffGuard closes this person's screens.
    dispatch(deleteStaff(staff.id));
    showToast({title: t('deleteStaff.done', {name: isolateText(staff.name)})});
  }

  return (
    <>
      <RowGroup variant="filled">
        <ActionRow
          icon="account-arrow-right-outline"
          title={t(staff.endDate ? 'fields.lastWorkingDay' : 'employment.end')}
          value={staff.endDate && formatDate(staff.endDate)}
          onPress={() => setOpenSheet('end')}
        />
        {staff.endDate && (
          <ActionRow
            icon="account-reactivate-outline"
            title={t('employment.resume')}
            onPress={handleResume}
          />
        )}
        <ActionRow
          icon="trash-can-outline"
          tone="danger"
          title={t('deleteStaff.action')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'end' && (
        <EndEmploymentSheet
          {...sheetProps}
          onSaved={() => finishEmploymentChange(t('employment.ended'))}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteStaffSheet
          {...sheetProps}
          onExport={() => setOpenSheet('export')}
          onDelete={handleDelete}
        />
      )}
      {openSheet === 'export' && <ExportSheet {...sheetProps} />}
    </>
  );
}
