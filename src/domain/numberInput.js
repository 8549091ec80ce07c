const MARK_RANGES = '\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069';
const DIRECTION_MARKS = new RegExp(`[${MARK_RANGES}]`, 'g');
const VISIBLE_CHARACTER = new RegExp(`[^\\s${MARK_RANGES}]`);
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

// Each pattern captures the integer digits and the decimal digits.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 2500, 27.50, 27,50
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/, // 2,500.50, 1,00,000
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 2 500,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 2.500,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 2.500.000
];

/** True for a string of nothing but spaces and direction marks. */
export function isBlank(value) {
  return typeof value === 'string' && !VISIBLE_CHARACTER.test(value);
}

/** Converts full-width forms, drops direction marks and trims `text`. */
export function normalizeTypedText(text) {
  return text.normalize('NFKC').replace(DIRECTION_MARKS, '').trim();
}

function convertToAscii(text) {
  return (
    normalizeTypedText(text)
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
      .replace(/[٫。]/g, '.')
      .replace(/[٬،、]/g, ',')
  );
}

/**
 * Parses `text` as a non-negative number with at most two decimals. Returns
 * null for anything else, including the ambiguous `2.500`.
 */
export function parseDecimal(text) {
  const asciiText = convertToAscii(text);
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(asciiText)).find(
    Boolean,
  );
  if (!match || !/\d/.test(asciiText)) {
    return null;
  }
  const [, integerPart, decimalPart = ''] = match;
  const number = Number(`0${integerPart.replace(/\D/g, '')}.${decimalPart}0`);
  return Number.isFinite(number) ? number : null;
}
