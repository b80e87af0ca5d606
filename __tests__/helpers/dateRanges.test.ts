import { getCalendarRange } from '../../src/helpers/dateRanges';

describe('getCalendarRange', () => {
  it.each([
    ['2027-01-13', 0, '2027-01-11', '2027-02-07'],
    ['2026-06-01', 0, '2026-12-21', '2027-01-17'],
    ['2026-06-01', 1, '2026-11-23', '2026-12-20'],
  ])(
    'for a first check-in on %s, page %i is %s to %s',
    (firstDate, pageIndex, startDate, endDate) => {
      expect(getCalendarRange(firstDate, '2027-01-15', pageIndex)).toEqual({
        startDate,
        endDate,
      });
    },
  );
});
