import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { listCheckIns } from '../checkIns/checkIn.repository.ts';
import { listDailyLogs } from '../dailyLogs/dailyLog.repository.ts';
import { listPlanItemsInRange } from '../plan/planItem.repository.ts';
import { listSupplementEntries } from '../supplements/supplementEntry.repository.ts';
import { getAnalysisWindow } from './analysisWindow.ts';
import { analyzeDiary } from './diaryAnalysis.ts';
import { buildDiary } from './diaryBuilder.ts';
import type { WeeklyFindings } from './findings.ts';
import {
  getFindingsProgress,
  type FindingsProgress,
} from './findingsProgress.ts';
import {
  selectWindowState,
  upsertWeeklyFindings,
} from './insights.repository.ts';

/**
 * `inputFingerprint` is read before the records, so this needs no lock: a concurrent
 * write leaves a stale fingerprint in the stored row, and the next read recomputes.
 */
async function recomputeFindings(
  context: UserContext,
  window: DateRange,
  inputFingerprint: string,
): Promise<WeeklyFindings> {
  const diary = buildDiary({
    checkIns: await listCheckIns(context, window),
    dailyLogs: await listDailyLogs(context, window),
    supplementEntries: await listSupplementEntries(context, window),
    planItems: await listPlanItemsInRange(context, window),
  });
  const weeklyFindings = {
    endDate: window.endDate,
    checkInCount: diary.days.length,
    findings: analyzeDiary(diary),
  };
  await upsertWeeklyFindings(context, weeklyFindings, inputFingerprint);
  return weeklyFindings;
}

/** Returns the findings for the 26 ISO weeks before the week of `context.today`. */
export async function getWeeklyFindings(
  context: UserContext,
): Promise<WeeklyFindings & { progress: FindingsProgress }> {
  const window = getAnalysisWindow(context.today);
  const { cachedFindings, inputFingerprint, nextCheckInCount } =
    await selectWindowState(context, window);
  const weeklyFindings =
    cachedFindings ??
    (await recomputeFindings(context, window, inputFingerprint));
  const progress = getFindingsProgress(
    weeklyFindings.checkInCount,
    nextCheckInCount,
  );
  return { ...weeklyFindings, progress };
}
