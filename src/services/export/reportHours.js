// The report's hours: a summary by month, and the daily log.
import {getYear} from '@domain/calendar';
import {isOvernight} from '@domain/workHours';
import {createBadge, createSection, createTable} from './reportParts';

const NO_VALUE = '–';

const DAY_COLUMNS = [
  {key: 'date', width: 18},
  {key: 'times', width: 28},
  {key: 'break', width: 12, alignment: 'end'},
  {key: 'worked', width: 14, alignment: 'end'},
  {key: 'restBefore', width: 14, alignment: 'end'},
  {key: 'restResult', width: 14, alignment: 'end'},
];

const PAY_COLUMN = {key: 'estimatedPay', width: 18, alignment: 'end'};

function listMonthColumns(showsPay) {
  return [
    {key: 'month', width: showsPay ? 17 : 17 + PAY_COLUMN.width},
    {key: 'workedDays', width: 13, alignment: 'end'},
    {key: 'workHours', width: 17, alignment: 'end'},
    {key: 'shortRests', width: 17, alignment: 'end'},
    {key: 'shortWeeks', width: 18, alignment: 'end'},
    ...(showsPay ? [PAY_COLUMN] : []),
  ];
}

function groupMonthsByYear(months) {
  const monthsByYear = {};
  for (const month of months) {
    (monthsByYear[getYear(month.startDate)] ??= []).push(month);
  }
  return Object.entries(monthsByYear);
}

export function createMonthSection({staff, months, pay}, localizer) {
  const {t, formatDate, formatDuration, formatMoney, formatNumber} = localizer;
  const showsPay = pay !== null && pay.amountCents !== null;
  const columns = listMonthColumns(showsPay);
  const formatShortfalls = count =>
    count > 0 ? createBadge(formatNumber(count), 'warning') : formatNumber(0);
  const createRow = month => ({
    cells: [
      formatDate(month.startDate, 'monthYear'),
      formatNumber(month.workedDayCount),
      formatDuration(month.workMinutes),
      formatShortfalls(month.shortRestCount),
      formatShortfalls(month.shortWeekCount),
      ...(showsPay
        ? [formatMoney(month.pay.amountCents / 100, staff.currency)]
        : []),
    ],
  });
  const blocks = groupMonthsByYear(months)
    .filter(([, yearMonths]) =>
      yearMonths.some(
        month =>
          month.workedDayCount > 0 || (showsPay && month.pay.amountCents > 0),
      ),
    )
    .map(([, yearMonths]) => ({
      table: createTable(t, columns, yearMonths.map(createRow)),
    }));
  return createSection(t, {key: 'hours', iconName: 'clock'}, blocks);
}

/** Uses no-break spaces, and a word joiner after a dash. */
function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00a0').replace(/[–〜]/g, '$&\u2060');
}

/** Intl and i18next are slow, and a log repeats a few shifts and durations. */
function memoize(format, getKey = value => value) {
  const textsByKey = new Map();
  return value => {
    const key = getKey(value);
    if (!textsByKey.has(key)) {
      textsByKey.set(key, format(value));
    }
    return textsByKey.get(key);
  };
}

/** Returns a function that turns one month of the model into a block. */
export function createLogBlockBuilder({staff}, localizer) {
  const {t, formatDate, formatDateRange, formatTimeRange} = localizer;
  const results = t('restResults', {returnObjects: true});
  const listSeparator = t('format.listSeparator');
  const formatDuration = memoize(localizer.formatDuration);
  const formatRest = memoize(localizer.formatRestDuration);
  const formatShift = memoize(
    entry => {
      const times = preventLineBreaks(formatTimeRange(entry));
      return isOvernight(entry) ? t('report:log.overnight', {times}) : times;
    },
    entry => entry.start + entry.end,
  );

  function createDayRow({
    date,
    entries,
    workMinutes,
    restMinutes,
    isShortRest,
  }) {
    const breakMinutes = entries.reduce(
      (sum, entry) => sum + entry.breakMinutes,
      0,
    );
    return {
      cells: [
        formatDate(date, 'weekdayDay'),
        entries.map(formatShift).join(listSeparator),
        breakMinutes > 0 ? formatDuration(breakMinutes) : NO_VALUE,
        formatDuration(workMinutes),
        restMinutes === null ? NO_VALUE : formatRest(restMinutes),
        isShortRest ? createBadge(results.shortRest, 'warning') : results.ok,
      ],
      details: entries.map(entry => entry.note),
    };
  }

  function createWeekRow(week) {
    const summary = t(`report:log.${week.isCurrent ? 'currentWeek' : 'week'}`, {
      hours: formatDuration(week.workMinutes),
      count: week.restDayCount,
    });
    const badge = week.meetsWeeklyRestMinimum
      ? createBadge(results.weeklyOk, 'success')
      : createBadge(results.weeklyShort, 'warning');
    return {
      rowClass: 'week',
      cells: [
        formatDateRange(week, 'dayMonth'),
        {text: summary, width: 54},
        {...badge, width: 28},
      ],
    };
  }

  return month => ({
    subheading: {
      title: formatDate(month.startDate, 'monthYear'),
      name: staff.name,
    },
    table: createTable(
      t,
      DAY_COLUMNS,
      month.weeks.flatMap(week => [
        createWeekRow(week),
        ...week.days.map(createDayRow),
      ]),
    ),
  });
}
