import {listDates} from '@domain/calendar';
import {createEmptyLedger} from '@domain/ledger';
import {insertRecords} from '@domain/partitions';
import {createExportModel} from './exportModel';

const staffId = 'maria';
const FEBRUARY = {startDate: '2027-02-01', endDate: '2027-02-28'};

function createEntry(date, start = '08:00', end = '16:00') {
  return {id: date + start, staffId, date, start, end, breakMinutes: 0};
}

function createLeave(startDate, endDate) {
  return {id: startDate, staffId, type: 'annual', startDate, endDate};
}

function createModel({staff, entries = [], leaveEntries = [], ...request}) {
  const ledger = {
    ...createEmptyLedger(),
    staff: [
      {
        id: staffId,
        startDate: '2025-07-01',
        endDate: null,
        payType: 'monthly',
        rate: 3000,
        annualEntitlementDays: null,
        ...staff,
      },
    ],
    leaveEntries,
    workEntries: insertRecords({}, entries),
  };
  return createExportModel({
    ledger,
    staffId,
    range: null,
    includesNotes: true,
    includesPay: true,
    today: '2027-04-10',
    onProgress: () => {},
    ...request,
  });
}

test('a period counts only its own hours', async () => {
  const entries = ['2027-01-31', '2027-02-01', '2027-03-01'].map(date =>
    createEntry(date),
  );
  const {totals} = await createModel({entries, range: FEBRUARY});
  expect(totals).toMatchObject({workedDayCount: 1, workMinutes: 480});
});

test('rest on the first day of a period counts from the shift before it', async () => {
  const entries = [
    createEntry('2027-01-31', '08:00', '22:00'),
    createEntry('2027-02-01', '06:00'),
  ];
  const {months} = await createModel({entries, range: FEBRUARY});
  expect(months[0].weeks[0].days[0]).toMatchObject({
    restMinutes: 480,
    isShortRest: true,
  });
});

test('a short week that spans two months counts once', async () => {
  const entries = listDates({
    startDate: '2027-03-29',
    endDate: '2027-04-04',
  }).map(date => createEntry(date));
  const {totals} = await createModel({entries});
  expect(totals.shortWeekCount).toBe(1);
});

test('the current week counts only the days off so far', async () => {
  const {months} = await createModel({
    entries: [createEntry('2027-04-05')],
    today: '2027-04-06',
  });
  expect(months.at(-1).weeks[0]).toMatchObject({
    isCurrent: true,
    restDayCount: 1,
  });
});

test('everything includes entries outside the employment dates', async () => {
  const entries = [createEntry('2025-01-05'), createEntry('2027-09-05')];
  const {totals} = await createModel({entries});
  expect(totals.workedDayCount).toBe(2);
});

test('leave across an anniversary is split between both years', async () => {
  const {leaveYears} = await createModel({
    leaveEntries: [createLeave('2027-06-20', '2027-07-19')],
  });
  expect(leaveYears.map(year => year.annualRemainingDays)).toEqual([
    30, 19, 11,
  ]);
});

test('the balance of one month counts the leave of its whole year', async () => {
  const model = await createModel({
    leaveEntries: [createLeave('2026-12-03', '2026-12-07')],
    range: FEBRUARY,
  });
  expect(model.leaveEntries).toEqual([]);
  expect(model.leaveBalance.annualRemainingDays).toBe(25);
});

test('the pay of an employment year stops at the end of the current month', async () => {
  const {pay} = await createModel({
    range: {startDate: '2026-07-01', endDate: '2027-06-30'},
  });
  expect(pay).toMatchObject({
    range: {startDate: '2026-07-01', endDate: '2027-04-30'},
    amountCents: 3000000,
  });
});

test('the pay of former staff stops on their last day', async () => {
  const {pay} = await createModel({staff: {endDate: '2025-08-15'}});
  expect(pay).toMatchObject({
    range: {endDate: '2025-08-15'},
    amountCents: 445161,
  });
});

test('a person who has not started has no length of service', async () => {
  const {serviceLength} = await createModel({staff: {startDate: '2027-06-01'}});
  expect(serviceLength).toBeNull();
});
