import {createFakeLocale} from '../../dev/fakeLocale';
import {createStaff} from '../../tests/support/factories';
import {createLocalizer} from './localizer';

function createTestLocalizer(
  language,
  {languageTag = 'en-AE', uses24HourClock = true} = {},
) {
  const locales = createFakeLocale({languageTag}).getLocales();
  return createLocalizer(language, {locales, uses24HourClock});
}

const LOCALIZERS = {
  en: createTestLocalizer('en'),
  ar: createTestLocalizer('ar'),
  ja: createTestLocalizer('ja'),
};

/** ICU versions differ in their no-break spaces and direction marks. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ').replace(/[\u200e\u200f\u061c]/g, '');
}

function formatInEachLanguage(formatterName, ...formatterArguments) {
  return Object.values(LOCALIZERS).map(localizer =>
    normalizeSpaces(localizer[formatterName](...formatterArguments)),
  );
}

describe('dates', () => {
  test('put the day before the month in the UAE', () => {
    expect(formatInEachLanguage('formatDate', '2027-01-10')).toEqual([
      '10 Jan 2027',
      '10 يناير 2027',
      '2027年1月10日',
    ]);
  });

  test('put the month first on an American phone', () => {
    const {formatDate} = createTestLocalizer('en', {languageTag: 'en-US'});

    expect(formatDate('2027-01-10')).toBe('Jan 10, 2027');
  });

  test.each([
    ['ar', 'ar-SA'],
    ['en', 'en-SA'],
    ['en', 'en-TH'],
  ])('are Gregorian in %s on a phone with %s', (language, languageTag) => {
    const {formatDate} = createTestLocalizer(language, {languageTag});

    expect(formatDate('2027-01-10')).toContain('2027');
  });

  test('weekday 0 is Sunday', () => {
    expect(formatInEachLanguage('formatWeekday', 0)).toEqual([
      'Sunday',
      'الأحد',
      '日曜日',
    ]);
  });

  test('a timestamp shows the local date and time', () => {
    const timestamp = new Date(2027, 0, 10, 23, 30).toISOString();

    expect(LOCALIZERS.en.formatTimestamp(timestamp)).toBe('10 Jan 2027, 23:30');
  });
});

describe('date ranges', () => {
  test.each([
    [
      '2027-01-04',
      '2027-01-04',
      ['4 Jan 2027', '4 يناير 2027', '2027年1月4日'],
    ],
    [
      '2027-01-04',
      '2027-01-10',
      ['4–10 Jan 2027', '4–10 يناير 2027', '2027年1月4日〜10日'],
    ],
    [
      '2027-01-25',
      '2027-02-24',
      [
        '25 Jan – 24 Feb 2027',
        '25 يناير – 24 فبراير 2027',
        '2027年1月25日〜2月24日',
      ],
    ],
    [
      '2026-12-28',
      '2027-01-03',
      [
        '28 Dec 2026 – 3 Jan 2027',
        '28 ديسمبر 2026 – 3 يناير 2027',
        '2026年12月28日〜2027年1月3日',
      ],
    ],
  ])(
    '%s to %s names a shared month or year once',
    (startDate, endDate, expected) => {
      expect(
        formatInEachLanguage('formatDateRange', {startDate, endDate}),
      ).toEqual(expected);
    },
  );

  test('the dayMonth style leaves out the year', () => {
    const week = {startDate: '2027-01-04', endDate: '2027-01-10'};

    expect(formatInEachLanguage('formatDateRange', week, 'dayMonth')).toEqual([
      '4–10 Jan',
      '4–10 يناير',
      '1月4日〜10日',
    ]);
  });

  test('a month-first locale names the month at both ends', () => {
    const {formatDateRange} = createTestLocalizer('en', {languageTag: 'en-US'});

    expect(
      formatDateRange({startDate: '2027-01-04', endDate: '2027-01-10'}),
    ).toBe('Jan 4 – Jan 10, 2027');
  });
});

describe('times', () => {
  test('a 24-hour range has two-digit hours from 00', () => {
    expect(
      formatInEachLanguage('formatTimeRange', {start: '18:00', end: '00:30'}),
    ).toEqual(['18:00–00:30', '18:00–00:30', '18:00〜00:30']);
  });

  test.each([
    ['en', '18:05', '6:05 pm'],
    ['en', '00:30', '12:30 am'],
    ['en', '12:00', '12:00 pm'],
    ['ar', '18:05', '6:05 م'],
    ['ar', '06:30', '6:30 ص'],
    ['ja', '18:05', '午後6:05'],
    ['ja', '00:30', '午前0:30'],
    ['ja', '12:30', '午後0:30'],
  ])('on a 12-hour phone in %s, %s is %s', (language, time, expected) => {
    const {formatTime} = createTestLocalizer(language, {
      uses24HourClock: false,
    });

    expect(normalizeSpaces(formatTime(time))).toBe(expected);
  });
});

describe('numbers', () => {
  test.each([
    [0, ['0 h', '0 س', '0時間']],
    [45, ['45 min', '45 د', '45分']],
    [450, ['7.5 h', '7.5 س', '7.5時間']],
    [480, ['8 h', '8 س', '8時間']],
    [719, ['11 h 59 min', '11 س 59 د', '11時間59分']],
    [90000, ['1,500 h', '1,500 س', '1,500時間']],
  ])('%i minutes show without rounding', (minutes, expected) => {
    expect(formatInEachLanguage('formatDuration', minutes)).toEqual(expected);
  });

  test('money has two decimals and its currency code', () => {
    expect(formatInEachLanguage('formatMoney', 3000, 'AED')).toEqual([
      'AED 3,000.00',
      '3,000.00 AED',
      'AED 3,000.00',
    ]);
  });

  test.each([
    [0, ['0 days', '0 يوم', '0日']],
    [1, ['1 day', 'يوم واحد', '1日']],
    [2, ['2 days', 'يومان', '2日']],
    [3, ['3 days', '3 أيام', '3日']],
    [11, ['11 days', '11 يومًا', '11日']],
    [100, ['100 days', '100 يوم', '100日']],
    [103, ['103 days', '103 أيام', '103日']],
  ])('%i days take their plural form', (dayCount, expected) => {
    expect(formatInEachLanguage('formatDayCount', dayCount)).toEqual(expected);
  });

  test('a negative day count keeps its sign in the singular', () => {
    expect(formatInEachLanguage('formatDayCount', -1)).toEqual([
      '-1 day',
      '-1 يوم',
      '-1日',
    ]);
  });
});

describe('records', () => {
  const {formatDeadlineLabel, formatEmployment, formatRole} = LOCALIZERS.en;

  test('a length of service leaves out parts that are 0', () => {
    expect(
      formatInEachLanguage('formatServiceLength', {
        years: 2,
        months: 0,
        days: 15,
      }),
    ).toEqual(['2 years, 15 days', 'سنتان و15 يومًا', '2年15日']);
  });

  test.each([
    ['', 'Visa'],
    ['Residence visa', 'Residence visa'],
  ])('the deadline label %j shows as %s', (label, expected) => {
    expect(formatDeadlineLabel({type: 'visa', label})).toBe(expected);
  });

  test('the role "other" shows the job title', () => {
    expect(formatRole(createStaff({role: 'other', roleOther: 'Tutor'}))).toBe(
      'Tutor',
    );
  });

  test.each([
    [null, 'Nanny · since 1 Jul 2025'],
    ['2027-08-15', 'Nanny · 1 Jul 2025 – 15 Aug 2027'],
  ])('employment with endDate %s shows as %s', (endDate, expected) => {
    expect(formatEmployment(createStaff({endDate}))).toBe(expected);
  });

  test('a typed job title is isolated from its sentence', () => {
    const staff = createStaff({role: 'other', roleOther: 'معلّم'});

    expect(formatEmployment(staff)).toContain('\u2068معلّم\u2069');
  });
});

test.each([
  [2879, '47 h 59 min'],
  [2880, '2 days'],
  [59850, '41 days 13 h'],
])('a rest of %i minutes reads %s', (restMinutes, expected) => {
  expect(LOCALIZERS.en.formatRestDuration(restMinutes)).toBe(expected);
});
