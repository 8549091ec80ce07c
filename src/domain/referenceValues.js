import referenceDefaults from '@constants/referenceDefaults.json';
import {addMonths} from './calendar';

const REVIEW_INTERVAL_MONTHS = 12;

export const REFERENCE_KEYS = Object.keys(referenceDefaults);

export function createDefaultReferenceValue(key) {
  const {value, lastReviewed} = referenceDefaults[key];
  return {key, value, defaultValue: value, lastReviewed, userEdited: false};
}

/** Updates `storedValues` to the bundled defaults, except edited values. */
export function applyBundledDefaults(storedValues) {
  return Object.fromEntries(
    REFERENCE_KEYS.map(key => {
      const bundled = createDefaultReferenceValue(key);
      const stored = storedValues[key];
      return stored?.userEdited
        ? [key, {...stored, defaultValue: bundled.defaultValue}]
        : [key, bundled];
    }),
  );
}

/** Returns what the rest checks take. */
export function createRestRules(referenceValues, weekStartDay) {
  return {
    dailyRestHours: referenceValues.dailyRestHours.value,
    weeklyRestDays: referenceValues.weeklyRestDays.value,
    weekStartDay,
  };
}

export function isReviewDue({lastReviewed}, today) {
  return today > addMonths(lastReviewed, REVIEW_INTERVAL_MONTHS);
}
