// The only place that decides what each subscription state may do. Viewing,
// exporting, ending employment, deleting a person or a note, backup and turning
// a reminder off are always allowed, so they have no rule.
import {isFormerStaff} from './employment';

function isEditableWithoutPro({staff, today}, staffId) {
  // `staff` is in creation order.
  const oldestCurrent = staff.find(member => !isFormerStaff(member, today));
  return staffId === staff[0]?.id || staffId === oldestCurrent?.id;
}

const RULES_WITHOUT_PRO = {
  addStaff: ({staff}) => staff.length === 0,
  editRecords: isEditableWithoutPro,
  enableReminders: () => false,
  estimatePay: () => false,
  writeNotes: () => false,
};

/** `household` is `{entitlementState, staff, today}`. */
export function isActionAllowed(household, action, staffId) {
  return (
    household.entitlementState === 'pro' ||
    RULES_WITHOUT_PRO[action](household, staffId)
  );
}
