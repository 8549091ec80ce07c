// Validation that depends on a person's other records. Each function returns
// `{fields}` or `{errors}`, as validateFields does.
import {addDays, countDaysInRange, doRangesOverlap} from './calendar';
import {listRecordsInRange} from './partitions';
import {leaveEntrySchema, validateFields, workEntrySchema} from './schemas';
import {doWorkEntriesOverlap} from './workHours';

/** `partitionsByYear` holds the person's entries, without the one being edited. */
export function validateWorkEntry(
  values,
  partitionsByYear,
  unsavedEntries = [],
) {
  const {fields, errors} = validateFields(workEntrySchema, values);
  if (errors) {
    return {errors};
  }
  // An entry is shorter than a day, so only adjacent dates can overlap it.
  const savedEntries = listRecordsInRange(partitionsByYear, {
    startDate: addDays(fields.date, -1),
    endDate: addDays(fields.date, 1),
  });
  const conflict = [...savedEntries, ...unsavedEntries].find(entry =>
    doWorkEntriesOverlap(entry, fields),
  );
  return conflict ? {errors: {end: {code: 'workOverlap', conflict}}} : {fields};
}

/** `leaveEntries` are the person's entries, without the one being edited. */
export function validateLeaveEntry(values, leaveEntries) {
  const {fields, errors} = validateFields(leaveEntrySchema, values);
  if (errors) {
    return {errors};
  }
  const conflict = leaveEntries.find(entry => doRangesOverlap(entry, fields));
  return conflict
    ? {errors: {endDate: {code: 'leaveOverlap', conflict}}}
    : {fields: {...fields, days: countDaysInRange(fields)}};
}

/** Validates entries that are added together, also against each other. */
export function validateWorkEntries(valuesList, partitionsByYear) {
  const fieldsList = [];
  for (const values of valuesList) {
    const {fields, errors} = validateWorkEntry(
      values,
      partitionsByYear,
      fieldsList,
    );
    if (errors) {
      return {errors};
    }
    fieldsList.push(fields);
  }
  return {fieldsList};
}
