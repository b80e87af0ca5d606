import {
  getTrackingStartDate,
  listCountedDates,
} from '../../src/helpers/consistency';
import { getCalendarRange } from '../../src/helpers/dateRanges';

const TODAY = '2027-01-15';

describe('listCountedDates', () => {
  it.each([
    [['2027-01-13'], ['2027-01-13', '2027-01-14']],
    [
      ['2027-01-13', TODAY],
      ['2027-01-13', '2027-01-14', TODAY],
    ],
  ])('with check-ins on %j, lists %j', (dates, expectedDates) => {
    expect(
      listCountedDates(
        dates.map(date => ({ date })),
        { startDate: '2027-01-09', endDate: TODAY },
        '2027-01-13',
      ),
    ).toEqual(expectedDates);
  });
});

describe('getTrackingStartDate', () => {
  it('starts at a queued check-in when none is stored', () => {
    expect(getTrackingStartDate(null, [{ date: '2027-01-14' }], TODAY)).toBe(
      '2027-01-14',
    );
  });
});

describe('getCalendarRange', () => {
  it.each([
    ['2027-01-13', 0, '2027-01-11', '2027-02-07'],
    ['2026-06-01', 0, '2026-12-21', '2027-01-17'],
    ['2026-06-01', 1, '2026-11-23', '2026-12-20'],
  ])(
    'for a first check-in on %s, page %i is %s to %s',
    (firstDate, pageIndex, startDate, endDate) => {
      expect(getCalendarRange(firstDate, TODAY, pageIndex)).toEqual({
        startDate,
        endDate,
      });
    },
  );
});
