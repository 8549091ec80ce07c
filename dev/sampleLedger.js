// Builds deterministic ledgers for the preview, the tests and the benchmark.
import {addDays, addYears, countDaysBetween} from '../src/domain/calendar';
import {createEmptyLedger} from '../src/domain/ledger';
import {insertRecords} from '../src/domain/partitions';
import {LONG_ARABIC_NOTE, NAMES, PROFILES} from './sampleProfiles';

const LEAVE_PERIOD_DAYS = 365;
const DEADLINE_SPACING_DAYS = 11;
const DEADLINE_SPREAD_DAYS = 730;

/** Returns a function that yields the same distinct UUIDs in every run. */
function createIdGenerator() {
  let state = 1;
  function generateHexDigits() {
    // A full-period linear congruential generator: no state repeats.
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state.toString(16).padStart(8, '0');
  }
  return () => {
    const digits = [1, 2, 3, 4].map(generateHexDigits).join('');
    return [
      digits.slice(0, 8),
      digits.slice(8, 12),
      `4${digits.slice(13, 16)}`,
      `8${digits.slice(17, 20)}`,
      digits.slice(20),
    ].join('-');
  };
}

/** Returns the share of `totalCount` that falls to the person at `index`. */
function calculateShare(totalCount, staffCount, index) {
  return Math.ceil((totalCount - index) / staffCount);
}

function isOnLeave(profile, daysAgo) {
  const periodOffset = daysAgo % LEAVE_PERIOD_DAYS;
  return profile.leave.some(
    leave =>
      periodOffset <= leave.daysAgo &&
      periodOffset > leave.daysAgo - leave.days,
  );
}

/** Lists `entryCount` entries, from yesterday backwards. */
function createWorkEntries({profile, staffId, today, createId}, entryCount) {
  const entries = [];
  for (let daysAgo = 1; entries.length < entryCount; daysAgo += 1) {
    if (!isOnLeave(profile, daysAgo)) {
      const date = addDays(today, -daysAgo);
      for (const {note = null, ...shift} of profile.listShifts(daysAgo)) {
        entries.push({id: createId(), staffId, date, ...shift, note});
      }
    }
  }
  return entries.slice(0, entryCount);
}

function findStartDate({profile, today}, firstWorkDate) {
  const anniversary = addDays(today, -profile.anniversaryDaysAgo);
  let serviceYears = profile.minimumServiceYears;
  while (addYears(anniversary, -serviceYears) > firstWorkDate) {
    serviceYears += 1;
  }
  return addYears(anniversary, -serviceYears);
}

function createStaffMember({profile, staffId, today}, index, startDate) {
  const createdAt = new Date(
    Date.parse(addDays(today, -1)) + index * 1000,
  ).toISOString();
  return {
    id: staffId,
    name: NAMES[index] ?? `${NAMES[index % NAMES.length]} ${index + 1}`,
    role: profile.role,
    roleOther: null,
    startDate,
    endDate: null,
    payType: profile.payType,
    rate: profile.rate,
    currency: 'AED',
    annualEntitlementDays: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function createLeaveEntries({profile, staffId, today, createId}, serviceDays) {
  const entries = [];
  for (const {type, daysAgo, days, note} of profile.leave) {
    for (let age = daysAgo; age <= serviceDays; age += LEAVE_PERIOD_DAYS) {
      entries.push({
        id: createId(),
        staffId,
        type,
        startDate: addDays(today, -age),
        endDate: addDays(today, days - 1 - age),
        days,
        note,
      });
    }
  }
  return entries;
}

function createDeadlines({profile, staffId, today, createId}, deadlineCount) {
  const templateCount = profile.deadlines.length;
  return Array.from({length: deadlineCount ?? templateCount}, (_, index) => {
    const {type, label, daysLeft} = profile.deadlines[index % templateCount];
    const delayDays =
      (Math.floor(index / templateCount) * DEADLINE_SPACING_DAYS) %
      DEADLINE_SPREAD_DAYS;
    return {
      id: createId(),
      staffId,
      type,
      label,
      expiryDate: addDays(today, daysLeft + delayDays),
      notes: null,
      remindersOn: true,
      scheduledNotificationIds: [],
      previousExpiryDates: [],
    };
  });
}

function createNotes(context, noteCount, serviceDays) {
  const {profile, staffId, today, createId} = context;
  const templates =
    noteCount === undefined
      ? profile.notes
      : Array.from({length: noteCount}, (_, index) => ({
          daysAgo: 1 + Math.floor((index * serviceDays) / noteCount),
          text: LONG_ARABIC_NOTE,
        }));
  return templates.map(({daysAgo, text}) => ({
    id: createId(),
    staffId,
    date: addDays(today, -daysAgo),
    text,
  }));
}

/**
 * `today` is a `YYYY-MM-DD` date. The counts are totals, shared evenly among
 * the staff. Without `deadlineCount` and `noteCount`, each person has a few of
 * each; with `noteCount`, the notes are long and in Arabic. Start dates move
 * back to fit the entries, at about 300 entries a person and year.
 */
export function createSampleLedger({
  staffCount,
  workEntryCount,
  today,
  deadlineCount,
  noteCount,
}) {
  const createId = createIdGenerator();
  const staffIds = Array.from({length: staffCount}, createId);
  const people = staffIds.map((staffId, index) => {
    const profile = PROFILES[index % PROFILES.length];
    const context = {profile, staffId, today, createId};
    const getShare = totalCount =>
      totalCount && calculateShare(totalCount, staffCount, index);
    const workEntries = createWorkEntries(context, getShare(workEntryCount));
    const startDate = findStartDate(context, workEntries.at(-1)?.date ?? today);
    const serviceDays = countDaysBetween(startDate, today);
    return {
      staffMember: createStaffMember(context, index, startDate),
      workEntries,
      deadlines: createDeadlines(context, getShare(deadlineCount)),
      leaveEntries: createLeaveEntries(context, serviceDays),
      notes: createNotes(context, getShare(noteCount), serviceDays),
    };
  });
  const collectRecords = key => people.flatMap(person => person[key]);
  const emptyLedger = createEmptyLedger();

  return {
    ...emptyLedger,
    staff: collectRecords('staffMember'),
    deadlines: collectRecords('deadlines'),
    leaveEntries: collectRecords('leaveEntries'),
    workEntries: insertRecords({}, collectRecords('workEntries')),
    evaluationNotes: insertRecords({}, collectRecords('notes')),
    entitlement: {
      state: 'pro',
      productId: 'yearly',
      expiresAt: `${addDays(today, 200)}T08:00:00.000Z`,
      lastCheckedAt: `${addDays(today, -1)}T08:00:00.000Z`,
    },
    settings: {...emptyLedger.settings, firstLaunchDone: true},
  };
}
