import fc from 'fast-check';
import {parseDecimal} from './numberInput';

describe.each([
  [
    2500,
    [
      '2500',
      ' 2500 ',
      '2,500',
      '2 500',
      '٢٥٠٠',
      '۲۵۰۰',
      '２５００',
      '٢٬٥٠٠',
      '2500.',
    ],
  ],
  [27.5, ['27.50', '27,50', '٢٧٫٥', '２７．５', '２７。５']],
  [2500.5, ['2,500.50', '2.500,50', '2 500,5']],
  [100000, ['1,00,000']],
  [0.5, ['.5', '0,5']],
  [0, ['0', '00']],
  [
    null,
    [
      '2.500',
      '1,2,3',
      '-5',
      '1e3',
      '12abc',
      '',
      ' ',
      '.',
      '0,500',
      '27.505',
      '25 00',
      'AED 25',
    ],
  ],
])('parses as %s', (expected, texts) => {
  test.each(texts)('%j', text => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

test('ignores direction marks in pasted text', () => {
  expect(parseDecimal('\u200f\u202a2,500\u202c\u061c')).toBe(2500);
});

test('accepts no-break spaces between digit groups', () => {
  expect(parseDecimal('1\u00a0002\u202f500')).toBe(1002500);
});

test('reads back any amount as Intl writes it', () => {
  const formatters = [
    'en',
    'en-IN',
    'de',
    'fr',
    'ar-EG',
    'fa',
    'ja-u-nu-fullwide',
  ].map(
    localeTag => new Intl.NumberFormat(localeTag, {minimumFractionDigits: 2}),
  );

  fc.assert(
    fc.property(fc.nat(999999999), cents => {
      for (const formatter of formatters) {
        expect(parseDecimal(formatter.format(cents / 100))).toBe(cents / 100);
      }
    }),
  );
});

test('returns null or a non-negative number with at most two decimals', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom(...'0159.,٫٬ -e٥５')});

  fc.assert(
    fc.property(textArbitrary, text => {
      expect(String(parseDecimal(text))).toMatch(/^(null|\d+(\.\d{1,2})?)$/);
    }),
    {numRuns: 500},
  );
});
