import {createSelector} from '@reduxjs/toolkit';
import {
  countDeadlinesDueWithin,
  DEADLINE_GROUPS,
  getDeadlineGroup,
  sortByExpiry,
} from '@domain/deadlines';
import {selectNotificationPermission, selectToday} from './session';
import {selectCurrentStaff, selectIsAllowed, selectStaffId} from './staff';

export const selectDeadline = (state, deadlineId) =>
  state.ledger.deadlines.find(deadline => deadline.id === deadlineId);

const selectSortedDeadlines = createSelector(
  [state => state.ledger.deadlines],
  sortByExpiry,
);

export const selectStaffDeadlines = createSelector(
  [selectSortedDeadlines, selectStaffId],
  (deadlines, staffId) =>
    deadlines.filter(deadline => deadline.staffId === staffId),
);

/** Former staff's deadlines are listed, but not counted or reminded. */
const selectCurrentDeadlines = createSelector(
  [selectSortedDeadlines, selectCurrentStaff],
  (deadlines, currentStaff) => {
    const staffIds = new Set(currentStaff.map(member => member.id));
    return deadlines.filter(deadline => staffIds.has(deadline.staffId));
  },
);

export const selectDueDeadlineCount = createSelector(
  [selectCurrentDeadlines, (state, dayCount) => dayCount, selectToday],
  countDeadlinesDueWithin,
);

export const selectDeadlineSections = createSelector(
  [selectSortedDeadlines, selectCurrentDeadlines, selectToday],
  (deadlines, currentDeadlines, today) => {
    const filterGroup = (list, group) =>
      list.filter(item => getDeadlineGroup(item.expiryDate, today) === group);
    return DEADLINE_GROUPS.map(group => ({
      key: group,
      data: filterGroup(deadlines, group),
      count: filterGroup(currentDeadlines, group).length,
    })).filter(section => section.data.length > 0);
  },
);

export const selectDeadlinesWithReminders = createSelector(
  [selectCurrentDeadlines],
  deadlines => deadlines.filter(deadline => deadline.remindersOn),
);

/** Returns why reminders cannot be delivered: `paused`, `permission` or null. */
export function selectReminderBlocker(state) {
  if (!selectIsAllowed(state, 'enableReminders')) {
    return 'paused';
  }
  const permission = selectNotificationPermission(state);
  return permission && permission !== 'granted' ? 'permission' : null;
}

/** With `staffId`, only that person's deadlines count. */
export const selectShowsReminderBanner = (state, staffId) =>
  selectReminderBlocker(state) !== null &&
  selectDeadlinesWithReminders(state).some(
    deadline => !staffId || deadline.staffId === staffId,
  );
