import {
  getTrackingStartDate,
  listCountedDates,
} from '../../src/helpers/consistency';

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
