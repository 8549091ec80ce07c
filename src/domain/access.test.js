import {createStaff} from '../../tests/support/factories';
import {isActionAllowed} from './access';

const TODAY = '2027-01-10';
const FIRST = createStaff({id: 'first'});
const SECOND = createStaff({id: 'second'});
const THIRD = createStaff({id: 'third'});

function createHousehold(entitlementState, staff) {
  return {entitlementState, staff, today: TODAY};
}

function listEditableIds(staff) {
  const household = createHousehold('lapsed', staff);
  return staff
    .map(({id}) => id)
    .filter(id => isActionAllowed(household, 'editRecords', id));
}

describe.each([
  [
    'adding the first person',
    [],
    'addStaff',
    undefined,
    {free: true, pro: true, lapsed: true},
  ],
  [
    'adding a second person',
    [FIRST],
    'addStaff',
    undefined,
    {free: false, pro: true, lapsed: false},
  ],
  [
    'editing the first person',
    [FIRST, SECOND],
    'editRecords',
    'first',
    {free: true, pro: true, lapsed: true},
  ],
  [
    'editing the second person',
    [FIRST, SECOND],
    'editRecords',
    'second',
    {free: false, pro: true, lapsed: false},
  ],
  [
    'turning a reminder on',
    [FIRST],
    'enableReminders',
    'first',
    {free: false, pro: true, lapsed: false},
  ],
  [
    'estimating pay',
    [FIRST],
    'estimatePay',
    'first',
    {free: false, pro: true, lapsed: false},
  ],
  [
    'writing notes',
    [FIRST],
    'writeNotes',
    'first',
    {free: false, pro: true, lapsed: false},
  ],
])('%s', (_, staff, action, staffId, expectedByState) => {
  test.each(Object.entries(expectedByState))('%s: %s', (state, expected) => {
    const household = createHousehold(state, staff);

    expect(isActionAllowed(household, action, staffId)).toBe(expected);
  });
});

test('a former staff member counts toward the free limit', () => {
  const household = createHousehold('free', [
    {...FIRST, endDate: '2026-08-15'},
  ]);

  expect(isActionAllowed(household, 'addStaff')).toBe(false);
});

test('the next oldest person is editable once the first is deleted', () => {
  expect(listEditableIds([SECOND, THIRD])).toEqual(['second']);
});

test('the oldest current person is editable too when the first is former staff', () => {
  const staff = [{...FIRST, endDate: '2027-01-09'}, SECOND, THIRD];

  expect(listEditableIds(staff)).toEqual(['first', 'second']);
});

test('only the first person is editable on their last working day', () => {
  expect(listEditableIds([{...FIRST, endDate: TODAY}, SECOND])).toEqual([
    'first',
  ]);
});
