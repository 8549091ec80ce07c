// The thunks enforce access themselves, whatever a screen has checked before.
import {createServices} from '@services/createServices';
import {createFakeDependencies} from '../../../dev/fakeDependencies';
import {
  buildFullHousehold,
  buildLedger,
  MARIA,
  RAVI,
} from '../../../tests/support/households';
import {ledgerLoaded} from '../slices/ledgerActions';
import {createAppStore} from '../store';
import {disableReminders, renewDeadline, saveDeadline} from './deadlines';
import {addWorkEntries, deleteRecords, saveRecord} from './records';
import {deleteStaff, saveStaff, setEmploymentEnd} from './staff';

const HOUSEHOLD = buildFullHousehold();
const SHIFT = {date: '2027-01-10', start: '08:00', end: '17:00'};
const LEAVE = {type: 'sick', startDate: '2027-02-01', endDate: '2027-02-02'};
const VISA = {type: 'visa', expiryDate: '2027-05-01', remindersOn: false};
const NOTE = {date: '2027-01-10', text: 'Agreed new hours'};

function findRecord(collection, staffId) {
  return HOUSEHOLD[collection].find(record => record.staffId === staffId);
}

// Each entry is a description and `createThunk(staffId)`.
const PRO_ACTIONS = Object.entries({
  'adding a person': () => saveStaff(MARIA),
  'turning reminders on': id =>
    saveDeadline(id, undefined, {...VISA, remindersOn: true}),
  'adding a note': staffId => saveRecord('evaluationNotes', {staffId}, NOTE),
  'editing a note': id =>
    saveRecord('evaluationNotes', findRecord('evaluationNotes', id), NOTE),
});
const EDIT_ACTIONS = Object.entries({
  'editing a profile': id => saveStaff({name: 'Ana'}, id),
  'adding a deadline': id => saveDeadline(id, undefined, VISA),
  'renewing a deadline': id =>
    renewDeadline(findRecord('deadlines', id).id, '2029-01-01'),
  'adding hours': staffId => saveRecord('workEntries', {staffId}, SHIFT),
  'logging a day': id => addWorkEntries(id, [SHIFT]),
  'adding leave': staffId => saveRecord('leaveEntries', {staffId}, LEAVE),
  'deleting hours': id =>
    deleteRecords('workEntries', [findRecord('workEntries', id)]),
});
const UNRESTRICTED_ACTIONS = Object.entries({
  'ending an employment': id => setEmploymentEnd(id, '2027-01-31'),
  'deleting a person': id => deleteStaff(id),
  'turning reminders off': id =>
    disableReminders(findRecord('deadlines', id).id),
  'deleting a note': id =>
    deleteRecords('evaluationNotes', [findRecord('evaluationNotes', id)]),
});

async function doesChangeLedger(entitlementState, thunk) {
  const store = createAppStore(createServices(createFakeDependencies()));
  store.dispatch(
    ledgerLoaded({
      ...buildLedger(HOUSEHOLD),
      entitlement: {state: entitlementState},
    }),
  );
  const ledgerBefore = store.getState().ledger;
  await store.dispatch(thunk);
  return store.getState().ledger !== ledgerBefore;
}

describe('with Pro', () => {
  test.each([...PRO_ACTIONS, ...EDIT_ACTIONS, ...UNRESTRICTED_ACTIONS])(
    '%s is allowed for anyone',
    async (description, createThunk) => {
      expect(await doesChangeLedger('pro', createThunk(RAVI.id))).toBe(true);
    },
  );

  test('a record of a deleted person is not stored', async () => {
    const thunk = saveDeadline('deleted-staff-id', undefined, VISA);

    expect(await doesChangeLedger('pro', thunk)).toBe(false);
  });
});

describe.each(['free', 'lapsed'])('when %s', state => {
  test.each(PRO_ACTIONS)('%s is denied', async (description, createThunk) => {
    expect(await doesChangeLedger(state, createThunk(MARIA.id))).toBe(false);
  });

  test.each(EDIT_ACTIONS)(
    '%s is allowed only for the first person',
    async (description, createThunk) => {
      expect(await doesChangeLedger(state, createThunk(MARIA.id))).toBe(true);
      expect(await doesChangeLedger(state, createThunk(RAVI.id))).toBe(false);
    },
  );

  test.each(UNRESTRICTED_ACTIONS)(
    '%s is allowed for anyone',
    async (description, createThunk) => {
      expect(await doesChangeLedger(state, createThunk(RAVI.id))).toBe(true);
    },
  );
});
