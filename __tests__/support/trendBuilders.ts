import { addDaysToDate } from '../../src/helpers/dates';
import type {
  MetricChange,
  PeriodSummary,
  Trends,
} from '../../src/types/api.generated';

export function buildWeek(
  startDate: string,
  bloating: Partial<MetricChange> = {},
): PeriodSummary {
  const steady: MetricChange = { mean: 3, previousMean: 3, label: 'steady' };
  return {
    startDate,
    endDate: addDaysToDate(startDate, 6),
    checkInCount: 5,
    stoolAnswerCount: 5,
    regularStoolDayCount: 4,
    metrics: {
      bloating: { ...steady, ...bloating },
      gas: steady,
      pain: steady,
      energy: steady,
    },
  };
}

function buildAdherenceReport(
  completedCount,
  expectedCount,
  percentage,
): Trends['adherence']['sevenDays'] {
  const adherence = { completedCount, expectedCount, percentage };
  return {
    overall: adherence,
    habits: adherence,
    supplements: [
      {
        id: 'zinc',
        title: 'Zinc',
        pictureKey: 'pill',
        isActive: true,
        adherence,
      },
    ],
  };
}

/** Builds the response of Friday, 2027-01-15. */
export function buildTrends(overrides: Partial<Trends> = {}): Trends {
  const week = buildWeek('2027-01-11');
  return {
    date: '2027-01-15',
    firstCheckInDate: '2027-01-11',
    mainMetric: 'bloating',
    highlight: null,
    overview: { title: 'Bloating is steady since intake', message: '' },
    weeks: [week],
    featuredWeek: week,
    sinceIntake: week,
    items: [],
    patterns: { findings: [], progress: null },
    startMarkers: [],
    adherence: {
      sevenDays: buildAdherenceReport(6, 7, 86),
      fourWeeks: buildAdherenceReport(14, 28, 50),
    },
    ...overrides,
  };
}
