import {createSelector} from '@reduxjs/toolkit';
import {MAX_DATE} from '@constants/limits';
import {getMonthRange} from '@domain/calendar';
import {listRecordsBefore} from '@domain/partitions';
import {
  findMostFrequentShifts,
  SHIFT_SAMPLE_DATE_COUNT,
  suggestNextShift,
} from '@domain/shiftPattern';
import {
  getCalendarDay,
  getCalendarWeek,
  listCalendarWeeks,
} from '@domain/workCalendar';
import {summarizeWork} from '@domain/workSummary';
import {selectLeaveEntries} from './leave';
import {selectRestRules} from './reference';
import {selectToday} from './session';
import {selectCurrentStaff, selectStaff} from './staff';

const selectDate = (state, staffId, date) => date;

export const selectWorkPartitions = (state, staffId) =>
  state.ledger.workEntries[staffId];

/** The argument that the functions of domain/workCalendar.js take. */
export const selectWorkLog = createSelector(
  [
    selectStaff,
    selectWorkPartitions,
    selectLeaveEntries,
    selectRestRules,
    selectToday,
  ],
  (staff, partitionsByYear, leaveEntries, restRules, today) => ({
    staff,
    partitionsByYear,
    leaveEntries,
    restRules,
    today,
  }),
);

const selectRecentEntries = createSelector(
  [selectWorkPartitions],
  partitionsByYear =>
    listRecordsBefore(partitionsByYear, MAX_DATE, SHIFT_SAMPLE_DATE_COUNT),
);

export const selectUsualShifts = createSelector(
  [selectRecentEntries],
  findMostFrequentShifts,
);

const selectCalendarWeek = createSelector(
  [selectWorkLog, selectDate],
  getCalendarWeek,
);

export const selectCalendarDay = createSelector(
  [selectWorkLog, selectDate],
  getCalendarDay,
);

/** A partly logged `date` is no evidence of the usual day, so it is left out. */
export function selectSuggestedShift(state, staffId, date) {
  const otherEntries = selectRecentEntries(state, staffId).filter(
    entry => entry.date !== date,
  );
  return suggestNextShift(
    findMostFrequentShifts(otherEntries),
    selectCalendarDay(state, staffId, date).workedDay?.entries ?? [],
  );
}

export const selectWorkMonth = createSelector(
  [selectWorkLog, selectDate],
  (workLog, date) => {
    const month = getMonthRange(date);
    const {partitionsByYear, restRules} = workLog;
    const summary = summarizeWork(partitionsByYear, month, restRules);
    return {
      workMinutes: summary.workMinutes,
      shortRestCount: summary.shortRestCount,
      weeks: summary.days.length > 0 ? listCalendarWeeks(workLog, month) : [],
    };
  },
);

/** Lists one person's days of the current week that followed a short rest. */
export const selectShortRestDays = createSelector(
  [(state, staffId) => selectCalendarWeek(state, staffId, selectToday(state))],
  week => week.workedWeek?.days.filter(day => day.isShortRest) ?? [],
);

export const selectShortRestCount = state =>
  selectCurrentStaff(state).reduce(
    (count, staff) => count + selectShortRestDays(state, staff.id).length,
    0,
  );
