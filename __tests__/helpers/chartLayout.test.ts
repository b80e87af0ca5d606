import {
  ChartScale,
  getBarRect,
  listAxisTicks,
  listMeanSpans,
} from '../../src/helpers/chartLayout';
import { listDates } from '../../src/helpers/dateRanges';
import { layOutMarkerLabels } from '../../src/helpers/markerLayout';
import { buildWeek } from '../support/trendBuilders';

const RANGE = { startDate: '2027-01-04', endDate: '2027-01-31' };
/** Each day is 10 points wide, from 22 to 302. */
const scale = new ChartScale(RANGE, 302, 0);

function buildMarkers(dates) {
  return dates.map(date => ({ date, titles: [date] }));
}

describe('ChartScale', () => {
  it.each([
    [0, '2027-01-04'],
    [31, '2027-01-04'],
    [33, '2027-01-05'],
    [400, '2027-01-31'],
  ])('maps a touch at %i to %s', (offsetX, date) => {
    expect(scale.getNearestDate(offsetX)).toBe(date);
  });

  it('gives a score of 0 a visible bar', () => {
    expect(getBarRect(scale, '2027-01-04', 0).height).toBe(4);
  });

  it('thins the date labels of a year', () => {
    const yearScale = new ChartScale(
      { ...RANGE, endDate: '2028-01-02' },
      302,
      0,
    );

    expect(listAxisTicks(yearScale)).toHaveLength(6);
  });
});

describe('listMeanSpans', () => {
  it('breaks the line at a week with no check-in', () => {
    const weeks = [
      buildWeek('2027-01-04'),
      buildWeek('2027-01-11', { mean: null }),
      buildWeek('2027-01-18', { previousMean: null }),
      buildWeek('2027-01-25', { mean: 0 }),
    ];

    expect(listMeanSpans(weeks, 'bloating', scale)).toMatchObject([
      { centerX: 57, isConnected: false },
      { centerX: 197, isConnected: false },
      { centerX: 267, isConnected: true },
    ]);
  });
});

describe('layOutMarkerLabels', () => {
  it('puts the label of a recent start before its line', () => {
    expect(
      layOutMarkerLabels(buildMarkers(['2027-01-31']), scale),
    ).toMatchObject([{ anchorX: 292, left: 200, align: 'right' }]);
  });

  describe.each([1, 2, 5, 7, 10, 13])('with a start every %i days', step => {
    const dates = listDates(RANGE).filter((_, index) => index % step === 0);
    const labels = layOutMarkerLabels(buildMarkers(dates), scale);

    it('keeps the labels apart inside the chart', () => {
      const edges = [
        0,
        ...labels.flatMap(({ left, width }) => [left, left + width]),
        302,
      ];

      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    });

    it('drops no title', () => {
      expect(labels.flatMap(({ titles }) => titles).sort()).toEqual(dates);
    });
  });
});
