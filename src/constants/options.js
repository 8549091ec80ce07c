export const ROLES = ['maid', 'driver', 'nanny', 'cook', 'gardener', 'other'];
export const PAY_TYPES = ['monthly', 'hourly'];
export const DEADLINE_TYPES = ['visa', 'contract', 'other'];
export const LEAVE_TYPES = ['annual', 'sick'];
export const LANGUAGES = ['en', 'ar', 'ja'];
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES];
export const DEFAULT_CURRENCY = 'AED';
