import fc from 'fast-check';
import {
  dateArbitrary,
  timelineArbitrary,
  toIsoDate,
} from '../../tests/support/arbitraries';
import {createShiftEntry, createStaff} from '../../tests/support/factories';
import {addDays, listDates} from './calendar';
import {estimatePay} from './payEstimate';

const JANUARY = {startDate: '2027-01-01', endDate: '2027-01-31'};
const rateCentsArbitrary = fc.nat(999999999);

/** Divides two BigInt values and rounds half up. */
function divideAndRound(dividend, divisor) {
  const roundsUp = (dividend % divisor) * 2n >= divisor;
  return Number(dividend / divisor) + (roundsUp ? 1 : 0);
}

test.each(['hourly', 'monthly'])(
  '%s pay with no rate has no amount',
  payType => {
    const staff = createStaff({payType, rate: null});

    expect(
      estimatePay({staff, workEntries: [], ...JANUARY}).amountCents,
    ).toBeNull();
  },
);

describe('hourly pay', () => {
  function estimateJanuary(rate, workEntries) {
    const staff = createStaff({payType: 'hourly', rate});
    return estimatePay({staff, workEntries, ...JANUARY});
  }

  test('sums three 50-minute entries before it rounds', () => {
    const entries = [
      createShiftEntry('2027-01-04', '08:00-08:50'),
      createShiftEntry('2027-01-04', '10:00-10:50'),
      createShiftEntry('2027-01-05', '08:00-08:50'),
    ];

    expect(estimateJanuary(25, entries)).toEqual({
      amountCents: 6250,
      workMinutes: 150,
      workedDayCount: 2,
    });
  });

  test('rounds half a cent up', () => {
    const entries = [createShiftEntry('2027-01-04', '08:00-09:30')];

    expect(estimateJanuary(25.15, entries).amountCents).toBe(3773);
  });

  test('does not pay a break', () => {
    const entries = [
      createShiftEntry('2027-01-04', '08:00-17:00', {breakMinutes: 60}),
    ];

    expect(estimateJanuary(25, entries).amountCents).toBe(20000);
  });

  test('pays an overnight entry in the month of its start', () => {
    const entries = [
      createShiftEntry('2026-12-31', '23:00-06:00'),
      createShiftEntry('2027-01-31', '22:00-06:00'),
    ];

    expect(estimateJanuary(25, entries).workMinutes).toBe(480);
  });

  test('equals the exact product of minutes and rate', () => {
    fc.assert(
      fc.property(
        rateCentsArbitrary,
        timelineArbitrary,
        (rateCents, timeline) => {
          const minutes = timeline
            .filter(({entry}) => entry.date.startsWith('2027-01'))
            .reduce((sum, item) => sum + item.endMinute - item.startMinute, 0);
          const entries = timeline.map(({entry}) => entry);

          expect(estimateJanuary(rateCents / 100, entries).amountCents).toBe(
            divideAndRound(BigInt(rateCents) * BigInt(minutes), 60n),
          );
        },
      ),
    );
  });
});

describe('monthly pay', () => {
  function estimateRange(staffOverrides, startDate, endDate) {
    const staff = createStaff({
      payType: 'monthly',
      rate: 3000,
      ...staffOverrides,
    });
    return estimatePay({staff, workEntries: [], startDate, endDate});
  }

  test.each([
    ['a full 30-day month', {}, '2027-04-01', '2027-04-30', 300000],
    ['25 January to 24 February', {}, '2027-01-25', '2027-02-24', 324885],
    [
      'August, ended on the 15th',
      {endDate: '2027-08-15'},
      '2027-08-01',
      '2027-08-31',
      145161,
    ],
    [
      'April, started on the 16th',
      {startDate: '2027-04-16'},
      '2027-04-01',
      '2027-04-30',
      150000,
    ],
    [
      'a month before the start',
      {startDate: '2027-05-01'},
      '2027-04-01',
      '2027-04-30',
      0,
    ],
    [
      'a month after the end',
      {endDate: '2027-03-31'},
      '2027-04-01',
      '2027-04-30',
      0,
    ],
  ])(
    'at 3000 for %s',
    (_, staffOverrides, startDate, endDate, expectedCents) => {
      expect(
        estimateRange(staffOverrides, startDate, endDate).amountCents,
      ).toBe(expectedCents);
    },
  );

  test('lists the counted days of each month', () => {
    expect(estimateRange({}, '2027-01-25', '2027-02-24').months).toEqual([
      {monthStartDate: '2027-01-01', countedDays: 7, daysInMonth: 31},
      {monthStartDate: '2027-02-01', countedDays: 24, daysInMonth: 28},
    ]);
  });

  test('equals the exact sum of each employed day’s share of its month', () => {
    const denominator = 28n * 29n * 30n * 31n;
    const getDayShare = date => {
      const [year, month] = date.split('-').map(Number);
      return denominator / BigInt(toIsoDate(year, month, 0).slice(8));
    };
    const rangeArbitrary = fc
      .tuple(dateArbitrary, fc.nat(1000))
      .map(([startDate, dayCount]) => ({
        startDate,
        endDate: addDays(startDate, dayCount),
      }));

    fc.assert(
      fc.property(
        rateCentsArbitrary,
        rangeArbitrary,
        rangeArbitrary,
        (rateCents, employment, range) => {
          const shares = listDates(range)
            .filter(
              date =>
                date >= employment.startDate && date <= employment.endDate,
            )
            .reduce((sum, date) => sum + getDayShare(date), 0n);

          const {amountCents} = estimateRange(
            {...employment, rate: rateCents / 100},
            range.startDate,
            range.endDate,
          );

          expect(amountCents).toBe(
            divideAndRound(BigInt(rateCents) * shares, denominator),
          );
        },
      ),
    );
  });
});
