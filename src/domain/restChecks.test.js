import fc from 'fast-check';
import {timelineArbitrary} from '../../tests/support/arbitraries';
import {createShiftEntry} from '../../tests/support/factories';
import {addDays, listDates} from './calendar';
import {checkDailyRest, checkWeeklyRest} from './restChecks';

describe('checkDailyRest', () => {
  test('flags 8 hours between 22:00 and 06:00, and passes the first day', () => {
    const entries = [
      createShiftEntry('2027-01-04', '08:00-22:00'),
      createShiftEntry('2027-01-05', '06:00-14:00'),
    ];

    expect(checkDailyRest(entries, 12)).toEqual([
      {date: '2027-01-04', restMinutes: null, isShortRest: false},
      {date: '2027-01-05', restMinutes: 480, isShortRest: true},
    ]);
  });

  test.each([
    [12, '08:00', false],
    [12, '07:59', true],
    [8.3, '04:18', false],
    [8.3, '04:17', true],
    [0, '00:00', false],
  ])(
    'at %d hours, 20:00 to %s is short: %s',
    (dailyRestHours, start, expected) => {
      const entries = [
        createShiftEntry('2027-01-04', '08:00-20:00'),
        createShiftEntry('2027-01-05', `${start}-14:00`),
      ];

      expect(checkDailyRest(entries, dailyRestHours)[1].isShortRest).toBe(
        expected,
      );
    },
  );

  test.each([
    [12, true],
    [10, false],
  ])(
    'at %i hours, the 630 minutes between split days are short: %s',
    (dailyRestHours, isShortRest) => {
      const entries = ['2027-01-04', '2027-01-05'].flatMap(date => [
        createShiftEntry(date, '06:30-10:00'),
        createShiftEntry(date, '15:00-20:00'),
      ]);

      expect(checkDailyRest(entries, dailyRestHours)).toEqual([
        {date: '2027-01-04', restMinutes: null, isShortRest: false},
        {date: '2027-01-05', restMinutes: 630, isShortRest},
      ]);
    },
  );

  test('measures from the end of an overnight entry, across a year', () => {
    const entries = [
      createShiftEntry('2026-12-31', '18:00-01:30'),
      createShiftEntry('2027-01-01', '09:00-17:00'),
    ];

    expect(checkDailyRest(entries, 12)[1].restMinutes).toBe(450);
  });

  test.each(['2027-03-28', '2027-04-04', '2027-09-05', '2027-10-31'])(
    'ignores a clock change on %s',
    date => {
      const entries = [
        createShiftEntry(addDays(date, -1), '08:00-20:00'),
        createShiftEntry(date, '08:00-20:00'),
      ];

      expect(checkDailyRest(entries, 12)[1].restMinutes).toBe(720);
    },
  );

  test('equals the gap before the first entry of each date, for reversed input', () => {
    fc.assert(
      fc.property(timelineArbitrary, fc.nat(2400), (timeline, hundredths) => {
        const expected = timeline.flatMap(({entry, startMinute}, index) => {
          const previous = timeline[index - 1];
          if (!previous) {
            return {date: entry.date, restMinutes: null, isShortRest: false};
          }
          const restMinutes = startMinute - previous.endMinute;
          const isShortRest = restMinutes * 100 < hundredths * 60;
          return previous.entry.date === entry.date
            ? []
            : {date: entry.date, restMinutes, isShortRest};
        });
        const entries = timeline.map(({entry}) => entry).reverse();

        expect(checkDailyRest(entries, hundredths / 100)).toEqual(expected);
      }),
    );
  });
});

describe('checkWeeklyRest', () => {
  const sundayToSaturday = listDates({
    startDate: '2027-01-03',
    endDate: '2027-01-09',
  }).map(date => createShiftEntry(date));

  test('fails 3 to 9 January with a Sunday start', () => {
    expect(
      checkWeeklyRest(sundayToSaturday, {weekStartDay: 0, weeklyRestDays: 1}),
    ).toEqual([
      {
        weekStartDate: '2027-01-03',
        restDayCount: 0,
        meetsWeeklyRestMinimum: false,
      },
    ]);
  });

  test('passes both weeks of 3 to 9 January with a Monday start', () => {
    expect(
      checkWeeklyRest(sundayToSaturday, {weekStartDay: 1, weeklyRestDays: 1}),
    ).toEqual([
      {
        weekStartDate: '2026-12-28',
        restDayCount: 6,
        meetsWeeklyRestMinimum: true,
      },
      {
        weekStartDate: '2027-01-04',
        restDayCount: 1,
        meetsWeeklyRestMinimum: true,
      },
    ]);
  });

  test('counts an overnight entry on its start date only', () => {
    const entries = [createShiftEntry('2027-01-10', '22:00-06:00')];

    expect(
      checkWeeklyRest(entries, {weekStartDay: 1, weeklyRestDays: 1}),
    ).toMatchObject([{weekStartDate: '2027-01-04', restDayCount: 6}]);
  });

  test('equals a count of the empty dates of each week, for reversed input', () => {
    const dates = listDates({startDate: '2026-12-01', endDate: '2027-04-30'});

    fc.assert(
      fc.property(
        timelineArbitrary,
        fc.nat(6),
        fc.nat(7),
        (timeline, weekStartDay, weeklyRestDays) => {
          const entries = timeline.map(({entry}) => entry).reverse();
          const isRestDay = date => entries.every(entry => entry.date !== date);
          const expected = dates
            .map((weekStartDate, index) => {
              const restDayCount = dates
                .slice(index, index + 7)
                .filter(isRestDay).length;
              return {
                weekStartDate,
                restDayCount,
                meetsWeeklyRestMinimum: restDayCount >= weeklyRestDays,
              };
            })
            .slice(0, -6)
            .filter(
              week =>
                new Date(week.weekStartDate).getUTCDay() === weekStartDay &&
                week.restDayCount < 7,
            );

          expect(
            checkWeeklyRest(entries, {weekStartDay, weeklyRestDays}),
          ).toEqual(expected);
        },
      ),
    );
  });
});
