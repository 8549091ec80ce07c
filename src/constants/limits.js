export const MAX_NAME_LENGTH = 80;
export const MAX_LABEL_LENGTH = 80;
export const MAX_SHORT_NOTE_LENGTH = 500;
export const MAX_EVALUATION_LENGTH = 4000;
export const MAX_RATE = 9999999.99;
export const MAX_BREAK_MINUTES = 600;
export const MAX_LEAVE_ENTRY_DAYS = 366;
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2099-12-31';

export const REFERENCE_LIMITS = {
  dailyRestHours: {max: 24, isInteger: false},
  weeklyRestDays: {max: 7, isInteger: true},
  annualLeaveDays: {max: 365, isInteger: true},
};
