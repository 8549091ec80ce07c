import en from '@translations/en.json';
import {
  createDeadline,
  createLeaveEntry,
  createShiftEntry,
  createStaff,
} from '../../tests/support/factories';
import {
  createReferenceValueSchema,
  deadlineSchema,
  evaluationNoteSchema,
  leaveEntrySchema,
  staffSchema,
  validateFields,
  workEntrySchema,
} from './schemas';

const FORMS = {
  staff: [staffSchema, createStaff({startDate: '2025-07-01'})],
  deadline: [deadlineSchema, createDeadline()],
  workEntry: [workEntrySchema, createShiftEntry('2027-01-04', '08:00-17:00')],
  leaveEntry: [leaveEntrySchema, createLeaveEntry('2027-03-03', '2027-03-07')],
  note: [evaluationNoteSchema, {date: '2027-01-04', text: 'Punctual.'}],
  dailyRest: [createReferenceValueSchema('dailyRestHours'), {value: 12}],
  weeklyRest: [createReferenceValueSchema('weeklyRestDays'), {value: 1}],
  annualLeave: [createReferenceValueSchema('annualLeaveDays'), {value: 30}],
};

function validateForm(formName, overrides) {
  const [schema, validValues] = FORMS[formName];
  return validateFields(schema, {...validValues, ...overrides});
}

test.each([
  ['staff', 'name', '  Maria (مريم) \n', 'Maria (مريم)'],
  ['staff', 'rate', '2,500.50', 2500.5],
  ['staff', 'rate', '٢٥٠٠', 2500],
  ['staff', 'rate', '9,999,999.99', 9999999.99],
  ['staff', 'rate', '0', 0],
  ['staff', 'rate', ' ', null],
  ['staff', 'currency', ' aed ', 'AED'],
  ['staff', 'currency', 'ｊｐｙ', 'JPY'],
  ['staff', 'annualEntitlementDays', '', null],
  ['staff', 'annualEntitlementDays', '0', 0],
  ['staff', 'annualEntitlementDays', '２１', 21],
  ['staff', 'endDate', '2025-07-01', '2025-07-01'],
  ['staff', 'endDate', '', null],
  ['staff', 'endDate', undefined, null],
  ['deadline', 'label', '  ', ''],
  ['deadline', 'notes', '', null],
  ['workEntry', 'breakMinutes', '', 0],
  ['workEntry', 'breakMinutes', '٤٥', 45],
  ['workEntry', 'breakMinutes', '539', 539],
  ['workEntry', 'end', '06:00', '06:00'],
  ['leaveEntry', 'endDate', '2027-03-03', '2027-03-03'],
  ['leaveEntry', 'endDate', '2028-03-02', '2028-03-02'],
  ['dailyRest', 'value', '10,5', 10.5],
  ['dailyRest', 'value', '24', 24],
  ['weeklyRest', 'value', '0', 0],
  ['annualLeave', 'value', '365', 365],
])('%s: %s %j is stored as %j', (formName, fieldName, input, expected) => {
  expect(validateForm(formName, {[fieldName]: input})).toEqual({
    fields: expect.objectContaining({[fieldName]: expected}),
  });
});

test.each([
  ['staff', 'name', '   ', 'nameRequired'],
  ['staff', 'name', '\u200f', 'nameRequired'],
  ['staff', 'role', null, 'choiceRequired'],
  ['staff', 'role', 'pilot', 'invalid'],
  ['staff', 'startDate', null, 'dateRequired'],
  ['staff', 'startDate', '', 'dateRequired'],
  ['staff', 'startDate', 0, 'invalidDate'],
  ['staff', 'startDate', '2027-02-30', 'invalidDate'],
  ['staff', 'startDate', '1969-12-31', 'invalidDate'],
  ['staff', 'endDate', '2025-06-30', 'endBeforeStart'],
  ['staff', 'rate', '2.500', 'decimalNumber'],
  ['staff', 'rate', '-5', 'decimalNumber'],
  ['staff', 'rate', '10,000,000', 'decimalNumber'],
  ['staff', 'rate', 25.155, 'decimalNumber'],
  ['staff', 'currency', 'Dh', 'currency'],
  ['staff', 'currency', 'د.إ', 'currency'],
  ['staff', 'annualEntitlementDays', '21.5', 'wholeNumber'],
  ['deadline', 'expiryDate', '2100-01-01', 'invalidDate'],
  ['workEntry', 'start', null, 'invalidTime'],
  ['workEntry', 'end', '08:00', 'equalTimes'],
  ['workEntry', 'breakMinutes', '540', 'breakTooLong'],
  ['workEntry', 'breakMinutes', '601', 'wholeNumber'],
  ['workEntry', 'breakMinutes', '1:30', 'wholeNumber'],
  ['leaveEntry', 'endDate', '2027-03-02', 'endBeforeStart'],
  ['leaveEntry', 'endDate', '2028-03-03', 'leaveTooLong'],
  ['note', 'text', '\n', 'noteRequired'],
  ['dailyRest', 'value', '', 'numberRequired'],
  ['dailyRest', 'value', '24.01', 'decimalNumber'],
  ['weeklyRest', 'value', '1.5', 'wholeNumber'],
  ['weeklyRest', 'value', '8', 'wholeNumber'],
  ['annualLeave', 'value', '366', 'wholeNumber'],
])('%s: %s %j has the error %s', (formName, fieldName, input, code) => {
  expect(validateForm(formName, {[fieldName]: input})).toEqual({
    errors: {[fieldName]: expect.objectContaining({code})},
  });
});

describe.each([
  ['staff', 'name', 80],
  ['deadline', 'label', 80],
  ['deadline', 'notes', 500],
  ['workEntry', 'note', 500],
  ['leaveEntry', 'note', 500],
  ['note', 'text', 4000],
])('%s: %s', (formName, fieldName, max) => {
  test(`holds ${max} code points after trimming`, () => {
    const text = '😀'.repeat(max);

    expect(
      validateForm(formName, {[fieldName]: ` ${text} `}).fields[fieldName],
    ).toBe(text);
  });

  test(`rejects ${max + 1} characters`, () => {
    const {errors} = validateForm(formName, {[fieldName]: 'a'.repeat(max + 1)});

    expect(errors).toEqual({[fieldName]: {code: 'tooLong', max}});
  });
});

test('the role "other" needs a job title', () => {
  const {errors} = validateForm('staff', {role: 'other', roleOther: ' '});

  expect(errors.roleOther.code).toBe('roleRequired');
});

test('a listed role drops the job title', () => {
  const {fields} = validateForm('staff', {role: 'cook', roleOther: 'Tutor'});

  expect(fields.roleOther).toBeNull();
});

test('every invalid field is reported at once', () => {
  const {errors} = validateForm('staff', {
    name: '',
    startDate: null,
    rate: 'x',
  });

  expect(Object.keys(errors).sort()).toEqual(['name', 'rate', 'startDate']);
});

test('unknown keys are dropped', () => {
  expect(validateForm('note', {rating: 5}).fields).not.toHaveProperty('rating');
});

test.each(Object.keys(FORMS))(
  '%s: a value of any type gives only translated error codes',
  formName => {
    const inputs = [undefined, null, '', 'x', 0, -1, true, false, [], {}];

    const codes = Object.keys(FORMS[formName][0].fields)
      .flatMap(fieldName =>
        inputs.map(input => validateForm(formName, {[fieldName]: input})),
      )
      .flatMap(({errors = {}}) => Object.values(errors).map(({code}) => code));

    expect(codes.filter(code => !en.errors[code])).toEqual([]);
  },
);
