import { randomUUID } from 'node:crypto';
import { max } from 'date-fns/max';
import { getLocalDate, type IsoDate } from '../../common/dates.ts';
import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import { listCheckIns } from '../checkIns/checkIn.repository.ts';
import { listDailyLogs } from '../dailyLogs/dailyLog.repository.ts';
import { listEntitlementPeriods } from '../entitlements/entitlement.repository.ts';
import { getWeeklyFindings } from '../insights/insights.service.ts';
import type { CurrentIntake } from '../intake/intake.repository.ts';
import { getCurrentIntake } from '../intake/intake.service.ts';
import { listActiveSupplementEntries } from '../supplements/supplementEntry.repository.ts';
import { getWindowRange, MONTH_WINDOW } from './observations.ts';
import { findCurrentPlan, upsertPlan } from './plan.repository.ts';
import type { Plan, ReplacementReason } from './plan.schemas.ts';
import { advancePlan, isUpdateDue } from './planAdvance.ts';
import { endPause, getPauseState, startPause } from './planClock.ts';
import { createPlanState } from './planCreation.ts';
import { listCurrentItems, type PlanInputs } from './planDraft.ts';
import { hasPlanItem, upsertPlanItems } from './planItem.repository.ts';
import { closeItems } from './planItems.ts';
import { insertReview } from './planReview.repository.ts';
import {
  syncSupplementEntries,
  trackSupplement,
} from './planSupplement.service.ts';
import { listPlanSupplements } from './planSupplements.ts';
import type { PlanState, StoredPlan } from './planTypes.ts';
import { buildPlanView } from './planView.ts';
import { replaceItem } from './replacement.ts';

async function loadInputs(
  context: UserContext,
  schedule: StoredPlan,
): Promise<PlanInputs> {
  const range = getWindowRange(MONTH_WINDOW, context.today);
  const { findings } = await getWeeklyFindings(context);
  const observations = {
    checkIns: await listCheckIns(context, range),
    dailyLogs: await listDailyLogs(context, range),
    activeEntries: await listActiveSupplementEntries(context),
    findings: findings.filter(({ confidence }) => confidence === 'high'),
  };
  return { schedule, observations, today: context.today };
}

async function savePlan(
  context: UserContext,
  plan: StoredPlan,
  previous?: PlanState,
): Promise<StoredPlan> {
  const { items, latestReview } = plan.state;
  await upsertPlan(context, plan);
  await upsertPlanItems(context, plan.id, items);
  if (latestReview !== null && latestReview.id !== previous?.latestReview?.id) {
    await insertReview(context, plan.id, latestReview);
  }
  await syncSupplementEntries(context, plan.state, previous);
  return plan;
}

/** Returns the first entitled date on or after the completion of `intake`. */
async function getStartDate(
  context: UserContext,
  { completedAt }: CurrentIntake,
): Promise<IsoDate> {
  const period = (await listEntitlementPeriods(context)).find(
    ({ endsAt }) => endsAt > completedAt,
  );
  return period === undefined
    ? context.today
    : getLocalDate(max([period.startsAt, completedAt]), context.timezone);
}

async function closeVersion(
  context: UserContext,
  plan: StoredPlan,
  endDate: IsoDate,
): Promise<void> {
  await upsertPlan(context, {
    ...plan,
    endDate,
    pausedRanges: endPause(plan, endDate),
  });
  await upsertPlanItems(context, plan.id, closeItems(plan, endDate));
}

async function createVersion(
  context: UserContext,
  intake: CurrentIntake,
  previous?: StoredPlan,
): Promise<StoredPlan> {
  const schedule = {
    startDate: await getStartDate(context, intake),
    pausedRanges: [],
  };
  if (previous !== undefined) {
    await closeVersion(context, previous, schedule.startDate);
  }
  const plan = {
    ...schedule,
    id: randomUUID(),
    intakeId: intake.id,
    version: (previous?.version ?? 0) + 1,
    endDate: null,
    state: createPlanState(
      intake.answers,
      schedule,
      context.today,
      previous?.state,
    ),
    generatedAt: context.now,
  };
  return savePlan(context, plan, previous?.state);
}

/** Returns the current plan after applying what is due. The caller must hold the user lock. */
async function refreshPlan(context: UserContext): Promise<StoredPlan> {
  const intake = await getCurrentIntake(context);
  const plan = (await findCurrentPlan(context))?.plan;
  if (plan?.intakeId !== intake.id) {
    return createVersion(context, intake, plan);
  }
  if (!isUpdateDue(plan.state, intake.answers, plan, context.today)) {
    return plan;
  }
  const state = advancePlan(
    plan.state,
    intake.answers,
    await loadInputs(context, plan),
  );
  return savePlan(context, { ...plan, state }, plan.state);
}

/** Applies what is due and then `applyChange` under the user lock, and returns the resulting plan. */
function updatePlan(
  context: UserContext,
  applyChange?: (
    lockedContext: UserContext,
    plan: StoredPlan,
  ) => Promise<StoredPlan>,
): Promise<Plan> {
  return runWithUserLock(context, async lockedContext => {
    const refreshed = await refreshPlan(lockedContext);
    const plan = applyChange
      ? await applyChange(lockedContext, refreshed)
      : refreshed;
    const entries = await listActiveSupplementEntries(lockedContext);
    return buildPlanView(
      plan,
      entries.flatMap(({ planItemId }) => planItemId ?? []),
      context.today,
    );
  });
}

/** Returns null when the plan is missing or an update is due. */
async function findUpToDatePlan(
  context: UserContext,
): ReturnType<typeof findCurrentPlan> {
  const current = await findCurrentPlan(context);
  if (!current?.currentAnswers) {
    return null;
  }
  const { plan, currentAnswers } = current;
  return isUpdateDue(plan.state, currentAnswers, plan, context.today)
    ? null
    : current;
}

export async function applyDueUpdates(context: UserContext): Promise<void> {
  if ((await findUpToDatePlan(context)) === null) {
    await updatePlan(context);
  }
}

/** When nothing is due, this takes one prepared query, two decryptions and no lock. */
export async function getPlan(context: UserContext): Promise<Plan> {
  const current = await findUpToDatePlan(context);
  return current === null
    ? updatePlan(context)
    : buildPlanView(current.plan, current.trackedItemIds, context.today);
}

export function pausePlan(context: UserContext): Promise<Plan> {
  return updatePlan(context, (lockedContext, plan) => {
    const { unavailableReason } = getPauseState(plan, context.today);
    if (unavailableReason !== null) {
      throw new ApiError('pause_unavailable', unavailableReason);
    }
    return savePlan(
      lockedContext,
      { ...plan, pausedRanges: startPause(plan, context.today) },
      plan.state,
    );
  });
}

export function resumePlan(context: UserContext): Promise<Plan> {
  return updatePlan(context, (lockedContext, plan) =>
    savePlan(
      lockedContext,
      { ...plan, pausedRanges: endPause(plan, context.today) },
      plan.state,
    ),
  );
}

/** An item that has already ended is left as it is, so a repeated request changes nothing. */
export function replacePlanItem(
  context: UserContext,
  itemId: string,
  reason: ReplacementReason,
): Promise<Plan> {
  return updatePlan(context, async (lockedContext, plan) => {
    if (!(await hasPlanItem(lockedContext, itemId))) {
      throw new ApiError('not_found', 'We could not find this in your plan.');
    }
    const item = listCurrentItems(plan.state).find(({ id }) => id === itemId);
    if (item === undefined) {
      return plan;
    }
    const state = replaceItem(
      plan.state,
      item,
      reason,
      await loadInputs(lockedContext, plan),
    );
    return savePlan(lockedContext, { ...plan, state }, plan.state);
  });
}

export function addSupplementToToday(
  context: UserContext,
  itemId: string,
): Promise<Plan> {
  return updatePlan(context, async (lockedContext, plan) => {
    const supplement = listPlanSupplements(plan.state).find(
      ({ planItemId }) => planItemId === itemId,
    );
    if (supplement === undefined) {
      throw new ApiError(
        'not_found',
        'This supplement is not in your current plan.',
      );
    }
    await trackSupplement(lockedContext, supplement);
    return plan;
  });
}
