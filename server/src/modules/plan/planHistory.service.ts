import type { IsoDate } from '../../common/dates.ts';
import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import { FOCUS_AREAS } from '../../content/focusAreas.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { findPlan, listPlans } from './plan.repository.ts';
import type {
  PlanReview,
  PlanVersion,
  PlanVersionSummary,
} from './plan.schemas.ts';
import { listPlanItems } from './planItem.repository.ts';
import { listReviews } from './planReview.repository.ts';
import type { StoredPlan } from './planTypes.ts';
import { buildPlanHeader } from './planView.ts';

const MAX_LISTED_VERSION_COUNT = 50;
const MAX_LISTED_REVIEW_COUNT = 12;

/** A same-day replacement or westward travel can store an `endDate` before `startDate`. */
function clampEndDate(
  startDate: IsoDate,
  endDate: IsoDate | null,
): IsoDate | null {
  return endDate !== null && endDate < startDate ? startDate : endDate;
}

function summarizeVersion(
  plan: StoredPlan,
  today: IsoDate,
): PlanVersionSummary {
  return {
    ...buildPlanHeader(plan, today),
    endDate: clampEndDate(plan.startDate, plan.endDate),
    focusAreaTitles: plan.state.focusAreaKeys.map(
      key => FOCUS_AREAS[key].title,
    ),
  };
}

export async function listPlanVersions(
  context: UserContext,
): Promise<{ versions: PlanVersionSummary[] }> {
  const plans = await listPlans(context, MAX_LISTED_VERSION_COUNT);
  return { versions: plans.map(plan => summarizeVersion(plan, context.today)) };
}

export async function getPlanVersion(
  context: UserContext,
  planId: string,
): Promise<PlanVersion> {
  const plan = await findPlan(context, planId);
  if (plan === null) {
    throw new ApiError('not_found', 'We could not find this plan.');
  }
  const items = (await listPlanItems(context, planId)).map(
    ({
      id,
      interventionKey,
      kind,
      title,
      reason,
      phase,
      startDate,
      endDate,
    }) => ({
      id,
      kind,
      title,
      reason,
      startDate,
      endDate: clampEndDate(startDate, endDate),
      key: interventionKey,
      pictureKey: getIntervention(interventionKey).pictureKey,
      phaseKey: phase,
    }),
  );
  return { ...summarizeVersion(plan, context.today), items };
}

export async function listRecentReviews(
  context: UserContext,
): Promise<{ reviews: PlanReview[] }> {
  return { reviews: await listReviews(context, MAX_LISTED_REVIEW_COUNT) };
}
