import {
  addDaysToDate,
  formatDate,
  getLocalTime,
} from '../../src/helpers/dates';

it.each([
  [
    '2027-02-08T15:00:00Z',
    'Asia/Tokyo',
    { date: '2027-02-09', hour: 0, minute: 0 },
  ],
  [
    '2027-02-09T07:58:00Z',
    'America/Los_Angeles',
    { date: '2027-02-08', hour: 23, minute: 58 },
  ],
  [
    '2027-03-14T12:00:00Z',
    'America/New_York',
    { date: '2027-03-14', hour: 8, minute: 0 },
  ],
])('converts %s to local time in %s', (time, timezone, expectedLocalTime) => {
  expect(getLocalTime(new Date(time), timezone)).toEqual(expectedLocalTime);
});

it('adds days across a year boundary', () => {
  expect(addDaysToDate('2027-01-01', -1)).toBe('2026-12-31');
});

it('formats a date with its weekday', () => {
  expect(formatDate('2027-01-15', 'full')).toBe('Friday, January 15');
});

it('reads hour 24, as Hermes on Android formats midnight, as hour 0', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValueOnce(() => '01/15/2027, 24:30');

  expect(getLocalTime(new Date('2027-01-15T00:30:00Z'), 'UTC').hour).toBe(0);
});
