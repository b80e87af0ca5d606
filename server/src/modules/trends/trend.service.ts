import { hash } from 'node:crypto';
import { z } from 'zod';
import {
  getLocalDate,
  getTrailingRange,
  getWeekRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import {
  findCheckInRange,
  listCheckIns,
} from '../checkIns/checkIn.repository.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import { listDailyLogs } from '../dailyLogs/dailyLog.repository.ts';
import type { DailyLog } from '../dailyLogs/dailyLog.schemas.ts';
import { listLapsedRanges } from '../entitlements/entitlement.service.ts';
import { getAnalysisWindow } from '../insights/analysisWindow.ts';
import { getWeeklyFindings } from '../insights/insights.service.ts';
import { describePatterns } from '../insights/patternWording.ts';
import { listIntakes } from '../intake/intake.service.ts';
import { listPausedRanges } from '../plan/plan.repository.ts';
import { applyDueUpdates } from '../plan/plan.service.ts';
import { listPlanItemsInRange } from '../plan/planItem.repository.ts';
import type { SupplementEntry } from '../supplements/supplement.schemas.ts';
import {
  listSupplementEntries,
  listSupplementEntriesById,
} from '../supplements/supplementEntry.repository.ts';
import { getWeeksRange, summarizeWeeks } from './periodSummaries.ts';
import {
  listStartMarkers,
  listTrackedRemedies,
  type TrackedRemedy,
} from './trackedRemedies.ts';
import { selectSnapshot, upsertSnapshot } from './trend.repository.ts';
import { trendsSchema, type Trends, type WeekPage } from './trend.schemas.ts';
import {
  getBaselineRange,
  RECENT_DAY_COUNT,
  type TrendRecords,
} from './trendRecords.ts';
import { buildTrends, RECENT_WEEK_COUNT } from './trendView.ts';

const PAGE_WEEK_COUNT = 12;
/** UTC-12. An intake stores no zone, and the user's current one may differ. */
const EARLIEST_TIMEZONE = 'Etc/GMT+12';
/** Keeps a release from serving a snapshot of another response shape. */
const SCHEMA_HASH = hash('md5', JSON.stringify(z.toJSONSchema(trendsSchema)));

/** Returns the analysis window of the findings, extended through the current week. */
function getInputRange(today: IsoDate): DateRange {
  return {
    startDate: getAnalysisWindow(today).startDate,
    endDate: getWeekRange(today).endDate,
  };
}

/** Includes entries that ended before `range` but have a log in `dailyLogs`. */
async function loadEntries(
  context: UserContext,
  range: DateRange,
  dailyLogs: DailyLog[],
): Promise<SupplementEntry[]> {
  const entries = await listSupplementEntries(context, range);
  const missingIds = dailyLogs
    .flatMap(({ supplementLogs }) => supplementLogs.map(log => log.entryId))
    .filter(entryId => !entries.some(({ id }) => id === entryId));
  return missingIds.length === 0
    ? entries
    : [...entries, ...(await listSupplementEntriesById(context, missingIds))];
}

async function loadCheckIns(
  context: UserContext,
  remedies: TrackedRemedy[],
): Promise<CheckIn[]> {
  const recentRange = getWeeksRange(context.today, RECENT_WEEK_COUNT + 1);
  const earlierRangeByStartDate = new Map(
    remedies
      .filter(({ endDate }) => endDate === null)
      .map(getBaselineRange)
      .filter(({ startDate }) => startDate < recentRange.startDate)
      .map(range => [range.startDate, range]),
  );
  const checkInByDate = new Map<IsoDate, CheckIn>();
  for (const range of [...earlierRangeByStartDate.values(), recentRange]) {
    for (const checkIn of await listCheckIns(context, range)) {
      checkInByDate.set(checkIn.date, checkIn);
    }
  }
  return [...checkInByDate.values()];
}

async function loadIntakes(
  context: UserContext,
): Promise<TrendRecords['intakes']> {
  return (await listIntakes(context))
    .filter(({ isPlanStart }) => isPlanStart)
    .map(({ completedAt, answers }) => ({
      earliestDate: getLocalDate(completedAt, EARLIEST_TIMEZONE),
      answers,
    }));
}

/** Nothing can be logged without a subscription, so a lapse counts as a pause. */
async function loadPausedRanges(
  context: UserContext,
  range: DateRange,
): Promise<DateRange[]> {
  return [
    ...(await listPausedRanges(context, range)),
    ...(await listLapsedRanges(context)),
  ];
}

async function loadRecords(context: UserContext): Promise<TrendRecords> {
  const { today } = context;
  const intakes = await loadIntakes(context);
  if (intakes.length > 0) {
    // The items must match those of `GET /plan`.
    await applyDueUpdates(context);
  }
  const inputRange = getInputRange(today);
  const recentRange = getTrailingRange(today, RECENT_DAY_COUNT);
  const [dailyLogs, planItems, pausedRanges, checkInRange] = await Promise.all([
    listDailyLogs(context, recentRange),
    listPlanItemsInRange(context, inputRange),
    loadPausedRanges(context, recentRange),
    findCheckInRange(context),
  ]);
  const remedies = listTrackedRemedies(
    await loadEntries(context, inputRange, dailyLogs),
    planItems,
  );
  return {
    today,
    intakes,
    dailyLogs,
    remedies,
    pausedRanges,
    checkIns: await loadCheckIns(context, remedies),
    firstCheckInDate: checkInRange?.startDate ?? null,
  };
}

/**
 * An unchanged diary costs one query and one decryption. `inputFingerprint` is read before the
 * records, so a concurrent write leaves a stale fingerprint and the next read recomputes.
 */
export async function getTrends(context: UserContext): Promise<Trends> {
  const { cachedTrends, inputFingerprint } = await selectSnapshot(
    context,
    getInputRange(context.today),
    `${SCHEMA_HASH}:${context.today}`,
  );
  if (cachedTrends !== null) {
    return cachedTrends;
  }
  const trends = buildTrends(
    await loadRecords(context),
    describePatterns(await getWeeklyFindings(context)),
  );
  await upsertSnapshot(context, trends, inputFingerprint);
  return trends;
}

/** A page ends with the week of the last check-in before `beforeDate`, so a long break yields no empty page. */
export async function getWeekPage(
  context: UserContext,
  beforeDate?: IsoDate,
): Promise<WeekPage> {
  const history = await findCheckInRange(context, beforeDate);
  if (history === null) {
    return { weeks: [], startMarkers: [], nextBeforeDate: null };
  }
  const range = getWeeksRange(history.endDate, PAGE_WEEK_COUNT);
  const comparedRange = getWeeksRange(history.endDate, PAGE_WEEK_COUNT + 1);
  const checkIns = await listCheckIns(context, comparedRange);
  const remedies = listTrackedRemedies(
    await listSupplementEntries(context, range),
    await listPlanItemsInRange(context, comparedRange),
  );
  return {
    weeks: summarizeWeeks(checkIns, history.endDate, PAGE_WEEK_COUNT)
      .filter(({ checkInCount }) => checkInCount > 0)
      .reverse(),
    startMarkers: listStartMarkers(remedies, range),
    nextBeforeDate:
      history.startDate < range.startDate ? range.startDate : null,
  };
}
