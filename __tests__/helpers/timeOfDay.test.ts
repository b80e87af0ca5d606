import {
  convertToTimestamp,
  formatTimeOfDay,
} from '../../src/helpers/timeOfDay';

it.each([
  [0, 5, false, '12:05 AM'],
  [8, 0, false, '8:00 AM'],
  [12, 0, false, '12:00 PM'],
  [20, 30, false, '8:30 PM'],
  [0, 5, true, '00:05'],
  [20, 30, true, '20:30'],
])(
  'formats hour %i, minute %i with is24HourClock %s as %s',
  (hour, minute, is24HourClock, expected) => {
    expect(formatTimeOfDay({ hour, minute }, is24HourClock)).toBe(expected);
  },
);

it.each([
  ['a skipped time', 'America/New_York', '2027-03-14', 2, '2027-03-14T07:30Z'],
  ['a repeated time', 'America/New_York', '2027-11-07', 1, '2027-11-07T05:30Z'],
  ['a skipped time', 'Europe/Berlin', '2027-03-28', 2, '2027-03-28T01:30Z'],
  ['a repeated time', 'Europe/Berlin', '2027-10-31', 2, '2027-10-31T00:30Z'],
  ['UTC+5:45', 'Asia/Kathmandu', '2027-01-15', 8, '2027-01-15T02:45Z'],
  ['UTC+14', 'Pacific/Kiritimati', '2027-01-15', 0, '2027-01-14T10:30Z'],
])('converts %s in %s', (_title, timezone, date, hour, expected) => {
  const timestamp = convertToTimestamp({ date, hour, minute: 30 }, timezone);

  expect(new Date(timestamp)).toEqual(new Date(expected));
});
