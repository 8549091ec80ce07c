import {createShiftEntry} from '../../tests/support/factories';
import {calculateTimeOffMinutes, calculateWorkMinutes} from './workHours';

test.each([
  ['08:00', '17:00', 60, 480],
  ['22:00', '06:00', 30, 450],
  ['18:00', '01:30', 0, 450],
  ['16:00', '00:00', 0, 480],
  ['08:00', '07:59', 0, 1439],
  ['08:00', '08:00', 0, 0],
])(
  '%s to %s with a %i-minute break is %i minutes',
  (start, end, breakMinutes, expected) => {
    expect(calculateWorkMinutes({start, end, breakMinutes})).toBe(expected);
  },
);

test('a split day of 8.5 hours has 15.5 hours off', () => {
  const entries = [
    createShiftEntry('2027-01-04', '06:30-10:00'),
    createShiftEntry('2027-01-04', '15:00-20:00'),
  ];

  expect(calculateTimeOffMinutes(entries)).toBe(930);
});

test('time off is 0 when the entries of a date exceed 24 hours', () => {
  const entries = [
    createShiftEntry('2027-01-04', '00:00-18:00'),
    createShiftEntry('2027-01-04', '19:00-08:00'),
  ];

  expect(calculateTimeOffMinutes(entries)).toBe(0);
});
