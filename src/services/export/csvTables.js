// Presents the export model as one table per record type. Dates stay ISO and
// numbers stay numbers, so that a spreadsheet can sort and sum them.
import {MINUTES_PER_HOUR} from '@domain/calendar';
import {calculateWorkMinutes} from '@domain/workHours';

/** `columns` maps each header's translation key to a function of one record. */
function createTable(t, columns, records) {
  const cellGetters = Object.values(columns);
  return {
    headers: Object.keys(columns).map(key => t(`report:columns.${key}`)),
    rows: records.map(record => cellGetters.map(getCell => getCell(record))),
  };
}

function createProfileTable({staff, leaveBalance}, {t, formatRole}) {
  const columns = {
    name: () => staff.name,
    role: formatRole,
    employmentStart: () => staff.startDate,
    employmentEnd: () => staff.endDate,
    payType: () => t(`payTypes.${staff.payType}`),
    rate: () => staff.rate,
    currency: () => staff.currency,
    entitlementDays: () => leaveBalance.entitlementDays,
  };
  return createTable(t, columns, [staff]);
}

function createDeadlineTable({deadlines}, {t, formatDeadlineLabel}) {
  const columns = {
    type: ({type}) => t(`deadlineTypes.${type}`),
    label: formatDeadlineLabel,
    expiryDate: ({expiryDate}) => expiryDate,
    daysLeft: ({daysLeft}) => daysLeft,
    previousExpiryDates: deadline => deadline.previousExpiryDates.join(' '),
    note: ({notes}) => notes,
  };
  return createTable(t, columns, deadlines);
}

function createHoursTable({months}, {t}) {
  const results = t('restResults', {returnObjects: true});
  const rows = months
    .flatMap(month => month.weeks)
    .flatMap(week =>
      week.days.flatMap(day =>
        day.entries.map(entry => ({
          entry,
          day,
          week,
          workMinutes: calculateWorkMinutes(entry),
        })),
      ),
    );
  const columns = {
    date: ({entry}) => entry.date,
    start: ({entry}) => entry.start,
    end: ({entry}) => entry.end,
    breakMinutes: ({entry}) => entry.breakMinutes,
    workMinutes: ({workMinutes}) => workMinutes,
    workHours: ({workMinutes}) =>
      Math.round((workMinutes * 100) / MINUTES_PER_HOUR) / 100,
    // Rest precedes a day's first entry. Later gaps of that day are breaks.
    restMinutes: ({entry, day}) =>
      entry === day.entries[0] ? day.restMinutes : null,
    dailyRest: ({day}) => (day.isShortRest ? results.shortRest : results.ok),
    weeklyRest: ({week}) =>
      week.meetsWeeklyRestMinimum ? results.weeklyOk : results.weeklyShort,
    note: ({entry}) => entry.note,
  };
  return createTable(t, columns, rows);
}

function createLeaveTable({leaveEntries}, {t}) {
  const columns = {
    type: ({type}) => t(`leaveTypes.${type}`),
    firstDay: ({startDate}) => startDate,
    lastDay: ({endDate}) => endDate,
    days: ({days}) => days,
    note: ({note}) => note,
  };
  return createTable(t, columns, leaveEntries);
}

function createNoteTable({notes}, {t}) {
  return createTable(
    t,
    {date: ({date}) => date, note: ({text}) => text},
    notes,
  );
}

/** Maps each file's name suffix to `{headers, rows}`. */
export function createCsvTables(model, localizer) {
  return {
    profile: createProfileTable(model, localizer),
    deadlines: createDeadlineTable(model, localizer),
    hours: createHoursTable(model, localizer),
    leave: createLeaveTable(model, localizer),
    ...(model.notes && {notes: createNoteTable(model, localizer)}),
  };
}
