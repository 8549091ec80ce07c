import {
  applyBundledDefaults,
  createDefaultReferenceValue,
  isReviewDue,
} from './referenceValues';

const OUTDATED_VALUE = {
  key: 'dailyRestHours',
  value: 10,
  defaultValue: 10,
  lastReviewed: '2026-03-01',
  userEdited: false,
};

test.each([
  ['dailyRestHours', 12],
  ['weeklyRestDays', 1],
  ['annualLeaveDays', 30],
])('%s defaults to %i', (key, value) => {
  expect(createDefaultReferenceValue(key)).toEqual({
    key,
    value,
    defaultValue: value,
    lastReviewed: '2027-01-10',
    userEdited: false,
  });
});

test('an unedited value follows a new default', () => {
  const values = applyBundledDefaults({dailyRestHours: OUTDATED_VALUE});

  expect(values.dailyRestHours).toEqual(
    createDefaultReferenceValue('dailyRestHours'),
  );
});

test('an edited value takes only the new defaultValue', () => {
  const editedValue = {...OUTDATED_VALUE, value: 9, userEdited: true};

  const values = applyBundledDefaults({dailyRestHours: editedValue});

  expect(values.dailyRestHours).toEqual({...editedValue, defaultValue: 12});
});

test.each([
  ['2028-01-10', false],
  ['2028-01-11', true],
])(
  'after a review on 2027-01-10, isReviewDue on %s is %s',
  (today, expected) => {
    expect(isReviewDue({lastReviewed: '2027-01-10'}, today)).toBe(expected);
  },
);
