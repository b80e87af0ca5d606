import { daysInWeek } from 'date-fns/constants';
import { getTrailingRange } from '../../common/dates.ts';
import type { Patterns } from '../insights/insights.schemas.ts';
import { listItemTrends } from './itemTrends.ts';
import { buildHighlight, buildOverview } from './overviewWording.ts';
import {
  getMainMetric,
  summarizeFeaturedWeek,
  summarizeSinceIntake,
  summarizeWeeks,
} from './periodSummaries.ts';
import { buildAdherenceReport, listStartMarkers } from './trackedRemedies.ts';
import type { AdherenceReport, Trends } from './trend.schemas.ts';
import { RECENT_DAY_COUNT, type TrendRecords } from './trendRecords.ts';

/** `RECENT_DAY_COUNT` days touch up to 5 ISO weeks. */
export const RECENT_WEEK_COUNT = 5;

function reportAdherence(
  { remedies, dailyLogs, pausedRanges, today }: TrendRecords,
  dayCount: number,
): AdherenceReport {
  const range = getTrailingRange(today, dayCount);
  return buildAdherenceReport(remedies, dailyLogs, {
    range,
    pausedRanges,
    today,
  });
}

export function buildTrends(records: TrendRecords, patterns: Patterns): Trends {
  const { today, checkIns, remedies, firstCheckInDate } = records;
  const answers = records.intakes.at(-1)?.answers;
  const mainMetric = getMainMetric(answers);
  const featuredWeek = summarizeFeaturedWeek(checkIns, today);
  const sinceIntake = summarizeSinceIntake(checkIns, answers, today);
  return {
    date: today,
    firstCheckInDate,
    mainMetric,
    highlight: buildHighlight(mainMetric, { featuredWeek, sinceIntake }, today),
    overview: buildOverview(mainMetric, sinceIntake),
    weeks: summarizeWeeks(checkIns, today, RECENT_WEEK_COUNT),
    featuredWeek,
    sinceIntake,
    items: listItemTrends(records),
    patterns,
    startMarkers: listStartMarkers(
      remedies,
      getTrailingRange(today, RECENT_DAY_COUNT),
    ),
    adherence: {
      sevenDays: reportAdherence(records, daysInWeek),
      fourWeeks: reportAdherence(records, RECENT_DAY_COUNT),
    },
  };
}
