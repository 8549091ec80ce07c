// The top of the report's first page: the profile and the summary figures.
import {createIcon, ICON_PATHS} from './reportParts';

function listFacts({staff, serviceLength}, localizer) {
  const {t, formatDate, formatMoney, formatServiceLength} = localizer;
  const facts = {
    employmentStart: formatDate(staff.startDate),
    employmentEnd: staff.endDate && formatDate(staff.endDate),
    serviceLength: serviceLength && formatServiceLength(serviceLength),
    payType: t(`payTypes.${staff.payType}`),
    rate:
      staff.rate === null
        ? t('report:pay.rateNotSet')
        : formatMoney(staff.rate, staff.currency),
  };
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([key, value]) => ({label: t(`report:columns.${key}`), value}));
}

function listTiles({totals, leaveBalance}, localizer) {
  const {t, formatDateRange, formatDuration, formatNumber} = localizer;
  const {annualRemainingDays, yearStartDate, yearEndDate} = leaveBalance;
  const getRestTone = count => (count > 0 ? 'warning' : 'success');
  return [
    {
      icon: createIcon('clock'),
      value: formatDuration(totals.workMinutes),
      label: t('report:columns.workHours'),
      detail: t('report:summary.workedDays', {
        days: formatNumber(totals.workedDayCount),
      }),
    },
    {
      icon: createIcon('moon', getRestTone(totals.shortRestCount)),
      value: formatNumber(totals.shortRestCount),
      label: t('report:columns.shortRests'),
      detail: t('report:summary.shortRestDetail'),
    },
    {
      icon: createIcon('calendar', getRestTone(totals.shortWeekCount)),
      value: formatNumber(totals.shortWeekCount),
      label: t('report:columns.shortWeeks'),
      detail: t('report:summary.shortWeekDetail'),
    },
    {
      icon: createIcon('umbrella', annualRemainingDays < 0 ? 'danger' : 'info'),
      value: t('report:summary.leaveLeft', {
        remaining: formatNumber(annualRemainingDays),
        entitlement: formatNumber(leaveBalance.entitlementDays),
      }),
      label: t('report:summary.leaveLabel'),
      detail: formatDateRange({startDate: yearStartDate, endDate: yearEndDate}),
    },
  ];
}

export function createReportSummary(model, localizer) {
  const {t, formatDate, formatDateRange, formatRole} = localizer;
  return {
    appName: t('report:appName'),
    logoPath: ICON_PATHS.house,
    title: t('report:title'),
    dateLine: t('report:dateLine', {
      period: model.range
        ? formatDateRange(model.range)
        : t('report:allRecords'),
      date: formatDate(model.today),
    }),
    avatar: createIcon('person'),
    name: model.staff.name,
    role: formatRole(model.staff),
    facts: listFacts(model, localizer),
    tiles: listTiles(model, localizer),
  };
}
