// Each reader turns one object of a backup file into a stored record. It applies
// the form's schema, then checks the fields that no form has.
import {LANGUAGE_SETTINGS} from '@constants/options';
import {countDaysInRange, DAYS_PER_WEEK, isValidDate} from '@domain/calendar';
import {
  createReferenceValueSchema,
  deadlineSchema,
  evaluationNoteSchema,
  leaveEntrySchema,
  staffSchema,
  validateFields,
  workEntrySchema,
} from '@domain/schemas';
import {createBackupError} from './backupError';

// Lower case only: ids become file names, and file systems may ignore case.
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?Z$/;

const isObject = value => typeof value === 'object' && value !== null;

export const isDate = value => typeof value === 'string' && isValidDate(value);

export const isUuid = value =>
  typeof value === 'string' && UUID_PATTERN.test(value);

export const isTimestamp = value =>
  typeof value === 'string' &&
  TIMESTAMP_PATTERN.test(value) &&
  isDate(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

export function checkField(field, isValid) {
  if (!isValid) {
    throw createBackupError('invalidRecord', {field});
  }
}

function readFields(schema, values) {
  // The schemas expect what a form holds, which is never an array or object.
  for (const field of Object.keys(schema.fields)) {
    checkField(field, !isObject(values[field]));
  }
  // yup looks up every key of its input, and an inherited name confuses it.
  const knownValues = Object.fromEntries(
    Object.keys(schema.fields).map(field => [field, values[field]]),
  );
  const {fields, errors} = validateFields(schema, knownValues);
  if (errors) {
    throw createBackupError('invalidRecord', {field: Object.keys(errors)[0]});
  }
  return fields;
}

export function readStaff(values) {
  const {id, createdAt, updatedAt} = values;
  const fields = readFields(staffSchema, values);
  checkField('createdAt', isTimestamp(createdAt));
  checkField('updatedAt', isTimestamp(updatedAt));
  return {id, ...fields, createdAt, updatedAt};
}

export function readDeadline(values) {
  const {id, staffId, previousExpiryDates} = values;
  const fields = readFields(deadlineSchema, values);
  checkField(
    'previousExpiryDates',
    Array.isArray(previousExpiryDates) && previousExpiryDates.every(isDate),
  );
  return {
    id,
    staffId,
    ...fields,
    scheduledNotificationIds: [],
    previousExpiryDates,
  };
}

export function readLeaveEntry(values) {
  const {id, staffId} = values;
  const fields = readFields(leaveEntrySchema, values);
  return {id, staffId, ...fields, days: countDaysInRange(fields)};
}

export function readEvaluationNote(values) {
  const {id, staffId} = values;
  return {id, staffId, ...readFields(evaluationNoteSchema, values)};
}

/** Reads `fieldNames` of a work entry, once for each distinct `cacheKey`. */
function createCachedFieldReader(fieldNames) {
  const schema = workEntrySchema.pick(fieldNames);
  const fieldsByKey = new Map();
  return (values, cacheKey) => {
    if (!fieldsByKey.has(cacheKey)) {
      fieldsByKey.set(cacheKey, readFields(schema, values));
    }
    return fieldsByKey.get(cacheKey);
  };
}

/**
 * yup is slow, and most entries repeat a date, a shift or a blank note. No rule
 * spans two of these three groups, so each distinct value is validated once.
 */
export function createWorkEntryReader() {
  const readDate = createCachedFieldReader(['date']);
  const readShift = createCachedFieldReader(['start', 'end', 'breakMinutes']);
  const readNote = createCachedFieldReader(['note']);
  return values => {
    const shiftKey = JSON.stringify({
      start: values.start,
      end: values.end,
      breakMinutes: values.breakMinutes,
    });
    const {date} = readDate(values, values.date);
    const {start, end, breakMinutes} = readShift(values, shiftKey);
    const {note} = readNote(values, values.note);
    const {id, staffId} = values;
    return {id, staffId, date, start, end, breakMinutes, note};
  };
}

export function readReferenceValue(key, values) {
  checkField(key, isObject(values));
  const {value} = readFields(createReferenceValueSchema(key), values);
  const {lastReviewed, userEdited} = values;
  checkField('lastReviewed', isDate(lastReviewed));
  checkField('userEdited', typeof userEdited === 'boolean');
  return {key, value, lastReviewed, userEdited};
}

export function readSettings({language, weekStartDay}) {
  checkField('language', LANGUAGE_SETTINGS.includes(language));
  checkField(
    'weekStartDay',
    Number.isInteger(weekStartDay) &&
      weekStartDay >= 0 &&
      weekStartDay < DAYS_PER_WEEK,
  );
  return {language, weekStartDay};
}
