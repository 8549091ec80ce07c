// Valid stored records. Every child record belongs to the default staff member.
import {countDaysInRange} from '@domain/calendar';
import {insertRecords} from '@domain/partitions';
import {createWorkEntry} from './ledgerEdits';

export const STAFF_ID = 'staff-1';

export function createStaff(overrides) {
  return {
    id: STAFF_ID,
    name: 'Maria Santos',
    role: 'nanny',
    roleOther: null,
    startDate: '2025-07-01',
    endDate: null,
    payType: 'monthly',
    rate: 3000,
    currency: 'AED',
    annualEntitlementDays: null,
    createdAt: '2025-07-01T08:00:00.000Z',
    updatedAt: '2025-07-01T08:00:00.000Z',
    ...overrides,
  };
}

export function createDeadline(overrides) {
  return {
    id: 'deadline-1',
    staffId: STAFF_ID,
    type: 'visa',
    label: '',
    expiryDate: '2027-04-10',
    notes: null,
    remindersOn: false,
    scheduledNotificationIds: [],
    previousExpiryDates: [],
    ...overrides,
  };
}

export function createLeaveEntry(startDate, endDate, overrides) {
  return {
    id: `leave-${startDate}`,
    staffId: STAFF_ID,
    type: 'annual',
    startDate,
    endDate,
    days: countDaysInRange({startDate, endDate}),
    note: null,
    ...overrides,
  };
}

/** Returns a work entry with no break. `times` is like '08:00-17:00'. */
export function createShiftEntry(date, times = '08:00-17:00', overrides) {
  const [start, end] = times.split('-');
  return createWorkEntry({
    staffId: STAFF_ID,
    date,
    start,
    end,
    breakMinutes: 0,
    ...overrides,
  });
}

/** Returns the default staff member's `partitionsByYear`. */
export function createPartitions(records) {
  return insertRecords({}, records)[STAFF_ID];
}
