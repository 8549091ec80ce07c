// The rules for every field that a user enters. Forms, thunks and the backup
// reader share them. Each message is an error code that has a translation under
// `errors`.
import * as yup from 'yup';
import {
  MAX_BREAK_MINUTES,
  MAX_DATE,
  MAX_EVALUATION_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_LEAVE_ENTRY_DAYS,
  MAX_NAME_LENGTH,
  MAX_RATE,
  MAX_SHORT_NOTE_LENGTH,
  MIN_DATE,
  REFERENCE_LIMITS,
} from '@constants/limits';
import {
  DEADLINE_TYPES,
  LEAVE_TYPES,
  PAY_TYPES,
  ROLES,
} from '@constants/options';
import {countDaysInRange, isValidDate, isValidTime} from './calendar';
import {isBlank, normalizeTypedText, parseDecimal} from './numberInput';
import {calculateSpanMinutes} from './workHours';

function createTextField(max, blankValue = null) {
  return (
    yup
      .string()
      .typeError('invalid')
      // yup's own trim() throws on an array or an object.
      .transform(text => (typeof text === 'string' ? text.trim() : text))
      .transform(text => (isBlank(text) ? blankValue : text))
      .nullable()
      .default(blankValue)
      .test({
        name: 'tooLong',
        message: 'tooLong',
        params: {max},
        // Counts code points, so that an emoji is one character.
        test: text => !text || text.length <= max || [...text].length <= max,
      })
  );
}

function createNumberField({max, isInteger}, blankValue = null) {
  const scale = isInteger ? 1 : 100;
  return yup
    .mixed()
    .transform(value => {
      if (isBlank(value)) {
        return blankValue;
      }
      return typeof value === 'string' ? (parseDecimal(value) ?? NaN) : value;
    })
    .nullable()
    .default(blankValue)
    .test({
      name: 'number',
      message: isInteger ? 'wholeNumber' : 'decimalNumber',
      params: {max},
      test: value =>
        value === null ||
        (value >= 0 &&
          value <= max &&
          Math.round(value * scale) / scale === value),
    });
}

function createChoiceField(choices) {
  return yup.mixed().required('choiceRequired').oneOf(choices, 'invalid');
}

const dateField = yup
  .mixed()
  .transform(date => (isBlank(date) ? null : date))
  .default(null)
  .required('dateRequired')
  .test(
    'date',
    'invalidDate',
    date =>
      date === null ||
      (isValidDate(date) && date >= MIN_DATE && date <= MAX_DATE),
  );

const endDateField = dateField.test(
  'order',
  'endBeforeStart',
  (endDate, {parent}) =>
    !endDate || !parent.startDate || endDate >= parent.startDate,
);

const timeField = yup
  .mixed()
  .required('invalidTime')
  .test('time', 'invalidTime', isValidTime);

export const staffSchema = yup.object({
  name: createTextField(MAX_NAME_LENGTH).required('nameRequired'),
  role: createChoiceField(ROLES),
  roleOther: createTextField(MAX_LABEL_LENGTH).when('role', {
    is: 'other',
    then: field => field.required('roleRequired'),
    otherwise: field => field.transform(() => null),
  }),
  startDate: dateField,
  endDate: endDateField.notRequired(),
  payType: createChoiceField(PAY_TYPES),
  rate: createNumberField({max: MAX_RATE, isInteger: false}),
  currency: yup
    .string()
    .typeError('currency')
    .transform(text =>
      typeof text === 'string' ? normalizeTypedText(text).toUpperCase() : text,
    )
    .required('currency')
    .matches(/^[A-Z]{3}$/, 'currency'),
  annualEntitlementDays: createNumberField(REFERENCE_LIMITS.annualLeaveDays),
});

export const deadlineSchema = yup.object({
  type: createChoiceField(DEADLINE_TYPES),
  label: createTextField(MAX_LABEL_LENGTH, '').nonNullable('invalid'),
  expiryDate: dateField,
  notes: createTextField(MAX_SHORT_NOTE_LENGTH),
  remindersOn: yup.boolean().typeError('invalid').required('invalid'),
});

export const workEntrySchema = yup.object({
  date: dateField,
  start: timeField,
  end: timeField.test(
    'length',
    'equalTimes',
    (end, {parent}) => end !== parent.start,
  ),
  breakMinutes: createNumberField({max: MAX_BREAK_MINUTES, isInteger: true}, 0)
    .nonNullable('invalid')
    .test('length', 'breakTooLong', (breakMinutes, {parent}) => {
      const spanMinutes =
        isValidTime(parent.start) && isValidTime(parent.end)
          ? calculateSpanMinutes(parent)
          : 0;
      // Invalid or equal times are reported on their own fields.
      return spanMinutes === 0 || !(breakMinutes >= spanMinutes);
    }),
  note: createTextField(MAX_SHORT_NOTE_LENGTH),
});

export const leaveEntrySchema = yup.object({
  type: createChoiceField(LEAVE_TYPES),
  startDate: dateField,
  endDate: endDateField.test({
    name: 'leaveTooLong',
    message: 'leaveTooLong',
    params: {max: MAX_LEAVE_ENTRY_DAYS},
    test: (_, {parent}) => !(countDaysInRange(parent) > MAX_LEAVE_ENTRY_DAYS),
  }),
  note: createTextField(MAX_SHORT_NOTE_LENGTH),
});

export const evaluationNoteSchema = yup.object({
  date: dateField,
  text: createTextField(MAX_EVALUATION_LENGTH).required('noteRequired'),
});

export function createReferenceValueSchema(key) {
  return yup.object({
    value: createNumberField(REFERENCE_LIMITS[key]).required('numberRequired'),
  });
}

/**
 * Returns `{fields}`, cast to their stored types and without unknown keys, or
 * `{errors}`, which maps each invalid field name to `{code, max}`.
 */
export function validateFields(schema, values) {
  try {
    return {
      fields: schema.validateSync(values, {
        abortEarly: false,
        stripUnknown: true,
      }),
    };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    const errors = {};
    for (const {path, message, params} of error.inner) {
      errors[path] ??= {code: message, max: params.max};
    }
    return {errors};
  }
}
