import type { UserContext } from '../../common/userContext.ts';
import { getAccount } from '../account/account.service.ts';
import { listAllCheckIns } from '../checkIns/checkIn.repository.ts';
import { listChatMessages } from '../coach/chat.service.ts';
import { findMemoryNote } from '../coach/memory.service.ts';
import { listAllDailyLogs } from '../dailyLogs/dailyLog.repository.ts';
import {
  findEntitlement,
  listEntitlementPeriods,
} from '../entitlements/entitlement.repository.ts';
import {
  listAllFoodChecks,
  loadFoodMarkings,
} from '../foods/food.repository.ts';
import { listWeeklyFindings } from '../insights/insights.repository.ts';
import { listIntakes } from '../intake/intake.service.ts';
import { listPlans } from '../plan/plan.repository.ts';
import { listPlanItems } from '../plan/planItem.repository.ts';
import { listReviews } from '../plan/planReview.repository.ts';
import { buildPlanHeader } from '../plan/planView.ts';
import { listAllSupplementEntries } from '../supplements/supplementEntry.repository.ts';
import {
  listModelCallCounts,
  listSessions,
  runWithSnapshot,
} from './dataExport.repository.ts';
import {
  EXPORT_FORMAT_VERSION,
  type DataExport,
} from './dataExport.schemas.ts';

async function exportPlans(context: UserContext): Promise<object[]> {
  const plans = await listPlans(context);
  return plans.reverse().map(plan => {
    const { status, planDay, phase } = buildPlanHeader(plan, context.today);
    return { ...plan, status, planDay, phase: phase.key };
  });
}

async function exportLogs(
  context: UserContext,
): Promise<Pick<DataExport, 'supplementLogs' | 'habitLogs'>> {
  const dailyLogs = await listAllDailyLogs(context);
  return {
    supplementLogs: dailyLogs.flatMap(({ date, supplementLogs }) =>
      supplementLogs.map(log => ({ date, ...log })),
    ),
    habitLogs: dailyLogs.flatMap(({ date, habitLogs }) =>
      habitLogs.map(log => ({ date, ...log })),
    ),
  };
}

async function exportFoodMarkings(context: UserContext): Promise<object[]> {
  const markings = await loadFoodMarkings(context);
  return Array.from(markings, ([foodKey, marking]) => ({ foodKey, marking }));
}

/** Omits the receipt and its purchase id: whoever holds the receipt can claim the subscription. */
async function exportEntitlement(context: UserContext): Promise<object | null> {
  const entitlement = await findEntitlement(context);
  if (entitlement === null) {
    return null;
  }
  const { productId, expiresAt, checkedAt } = entitlement;
  return { active: expiresAt > context.now, productId, expiresAt, checkedAt };
}

/** Returns every record of the user, decrypted, with each list oldest first. */
export function exportUserData(userContext: UserContext): Promise<DataExport> {
  return runWithSnapshot(userContext, async context => ({
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: context.now.toISOString(),
    user: await getAccount(context),
    intakes: await listIntakes(context),
    plans: await exportPlans(context),
    planItems: await listPlanItems(context),
    planReviews: (await listReviews(context)).reverse(),
    checkIns: await listAllCheckIns(context),
    supplementEntries: await listAllSupplementEntries(context),
    ...(await exportLogs(context)),
    weeklyFindings: await listWeeklyFindings(context),
    chatMessages: await listChatMessages(context),
    memoryNote: await findMemoryNote(context),
    foodChecks: (await listAllFoodChecks(context)).reverse(),
    foodMarkings: await exportFoodMarkings(context),
    modelCallCounts: await listModelCallCounts(context),
    entitlement: await exportEntitlement(context),
    entitlementPeriods: await listEntitlementPeriods(context),
    sessions: await listSessions(context),
  }));
}
