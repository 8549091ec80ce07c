// The report's sections other than hours. Each function returns a list of blocks.
import {
  createBadge,
  createSection,
  createTable,
  createUserText,
} from './reportParts';

const DEADLINE_TONES = {
  expired: 'danger',
  within7Days: 'danger',
  within30Days: 'warning',
  within60Days: 'info',
  later: 'neutral',
};

const DEADLINE_COLUMNS = [
  {key: 'label', width: 38},
  {key: 'type', width: 16},
  {key: 'expiryDate', width: 20},
  {key: 'status', width: 26, alignment: 'end'},
];

const BALANCE_COLUMNS = [
  {key: 'employmentYear', width: 36},
  {key: 'entitlement', width: 16, alignment: 'end'},
  {key: 'annualUsed', width: 16, alignment: 'end'},
  {key: 'annualRemaining', width: 16, alignment: 'end'},
  {key: 'sickUsed', width: 16, alignment: 'end'},
];

const LEAVE_COLUMNS = [
  {key: 'dates', width: 32},
  {key: 'type', width: 18},
  {key: 'note', width: 36},
  {key: 'days', width: 14, alignment: 'end'},
];

const PAY_COLUMNS = [
  {key: 'period', width: 34},
  {key: 'rate', width: 42},
  {key: 'estimatedPay', width: 24, alignment: 'end'},
];

const REFERENCE_COLUMNS = [
  {key: 'referenceValue', width: 32},
  {key: 'value', width: 24},
  {key: 'lastReviewed', width: 44, alignment: 'end'},
];

function formatDaysLeft(t, daysLeft) {
  if (daysLeft === 0) {
    return t('report:deadlines.expiresToday');
  }
  const key = daysLeft > 0 ? 'daysLeft' : 'expired';
  return t(`report:deadlines.${key}`, {count: Math.abs(daysLeft)});
}

export function createDeadlineSection({deadlines}, localizer) {
  const {t, formatDate, formatDeadlineLabel} = localizer;
  const rows = deadlines.map(deadline => ({
    cells: [
      createUserText(formatDeadlineLabel(deadline)),
      t(`deadlineTypes.${deadline.type}`),
      formatDate(deadline.expiryDate),
      createBadge(
        formatDaysLeft(t, deadline.daysLeft),
        DEADLINE_TONES[deadline.group],
      ),
    ],
    details: [
      deadline.notes,
      deadline.previousExpiryDates.length > 0 &&
        t('report:deadlines.renewed', {
          dates: deadline.previousExpiryDates
            .map(date => formatDate(date))
            .join(t('format.listSeparator')),
        }),
    ],
  }));
  return createSection(
    t,
    {key: 'deadlines', iconName: 'calendar'},
    rows.length > 0 ? [{table: createTable(t, DEADLINE_COLUMNS, rows)}] : [],
  );
}

export function createLeaveSection({leaveYears}, localizer) {
  const {t, formatDateRange, formatNumber} = localizer;
  const formatYear = year =>
    formatDateRange({startDate: year.yearStartDate, endDate: year.yearEndDate});
  const balanceRows = leaveYears.map(year => ({
    cells: [
      formatYear(year),
      formatNumber(year.entitlementDays),
      formatNumber(year.annualUsedDays),
      createBadge(
        formatNumber(year.annualRemainingDays),
        year.annualRemainingDays < 0 ? 'danger' : 'info',
      ),
      formatNumber(year.sickUsedDays),
    ],
  }));
  const createEntryRow = entry => ({
    cells: [
      formatDateRange(entry),
      t(`leaveTypes.${entry.type}`),
      createUserText(entry.note),
      entry.daysInYear === entry.days
        ? formatNumber(entry.days)
        : t('report:leave.daysInYear', {
            daysInYear: entry.daysInYear,
            days: entry.days,
          }),
    ],
  });
  const entryBlocks = leaveYears
    .filter(year => year.entries.length > 0)
    .map(year => ({
      subheading: {title: formatYear(year)},
      table: createTable(t, LEAVE_COLUMNS, year.entries.map(createEntryRow)),
    }));
  const description = t('report:leave.description');
  return createSection(t, {key: 'leave', iconName: 'umbrella', description}, [
    {table: createTable(t, BALANCE_COLUMNS, balanceRows)},
    ...entryBlocks,
  ]);
}

export function createPaySection({staff, pay}, localizer) {
  const {t, formatDateRange, formatDuration, formatMoney} = localizer;
  // The profile says when the rate is not set.
  if (!pay || pay.amountCents === null) {
    return [];
  }
  const rate = formatMoney(staff.rate, staff.currency);
  const cells = [
    formatDateRange(pay.range),
    staff.payType === 'hourly'
      ? t('report:pay.hourly', {rate, hours: formatDuration(pay.workMinutes)})
      : t('report:pay.monthly', {rate}),
    createBadge(formatMoney(pay.amountCents / 100, staff.currency), 'info'),
  ];
  const description = t('report:pay.notice');
  return createSection(t, {key: 'pay', iconName: 'banknote', description}, [
    {table: createTable(t, PAY_COLUMNS, [{cells}])},
  ]);
}

export function createNoteSection({notes}, {t, formatDate}) {
  if (!notes) {
    return [];
  }
  return createSection(
    t,
    {key: 'notes', iconName: 'note'},
    notes.map(({date, text}) => ({note: {date: formatDate(date), text}})),
  );
}

export function createReferenceSection(model, localizer) {
  const {t, formatDate, formatNumber, formatWeekday} = localizer;
  const rows = Object.values(model.referenceValues).map(
    ({key, value, lastReviewed, userEdited}) => ({
      cells: [
        t(`report:reference.${key}`),
        key === 'dailyRestHours'
          ? t('format.hours', {hours: formatNumber(value)})
          : t('units.days', {count: value}),
        userEdited
          ? t('report:reference.edited', {date: formatDate(lastReviewed)})
          : formatDate(lastReviewed),
      ],
    }),
  );
  const description = t('report:reference.description', {
    weekday: formatWeekday(model.weekStartDay),
  });
  return createSection(
    t,
    {key: 'reference', iconName: 'sliders', description},
    [
      {
        table: createTable(t, REFERENCE_COLUMNS, rows),
        notice: t('report:disclaimer'),
      },
    ],
  );
}
