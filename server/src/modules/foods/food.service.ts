import { getTrailingRange } from '../../common/dates.ts';
import { capitalizeText, normalizeName } from '../../common/text.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { FoodSource } from '../../database/schema/foods.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import { calculateMean } from '../checkIns/means.ts';
import type { CoachModel } from '../coach/coachModel.ts';
import { callCoachModel } from '../coach/modelCall.service.ts';
import { createIntakeRequiredError } from '../intake/intake.service.ts';
import { buildTextNotice } from '../triage/textNotice.ts';
import { findFoodMatch } from './findFood.ts';
import {
  findProfileRecords,
  insertFoodCheck,
  listRecentFoodChecks,
  loadFoodMarkings,
  saveFoodMarkings,
} from './food.repository.ts';
import type {
  FoodCheckRequest,
  FoodCheckResponse,
  FoodMarkingUpdate,
  FoodResult,
  RecentFood,
} from './food.schemas.ts';
import { buildFoodResult } from './foodResult.ts';
import { isLikelyTypo, suggestFoods } from './suggestFoods.ts';
import type { FoodProfile } from './verdictTypes.ts';

const RECENT_DAY_COUNT = 7;
const MAX_RECENT_FOODS = 10;

function calculateRecentMeans(checkIns: CheckIn[]): FoodProfile['recentMeans'] {
  const bloating = calculateMean(checkIns, 'bloating');
  const gas = calculateMean(checkIns, 'gas');
  const pain = calculateMean(checkIns, 'pain');
  return bloating === null || gas === null || pain === null
    ? null
    : { bloating, gas, pain };
}

export async function loadFoodProfile(
  context: UserContext,
): Promise<FoodProfile> {
  const records = await findProfileRecords(
    context,
    getTrailingRange(context.today, RECENT_DAY_COUNT),
  );
  if (records === null) {
    throw createIntakeRequiredError();
  }
  const { answers, checkIns, markings } = records;
  return { answers, markings, recentMeans: calculateRecentMeans(checkIns) };
}

/** Reuses a recent estimate of the same name, so that checking again gives the same answer. */
async function estimateFood(
  context: UserContext,
  coachModel: CoachModel,
  name: string,
): Promise<FoodSource | null> {
  const recentChecks = await listRecentFoodChecks(context);
  const earlierCheck = recentChecks.find(
    ({ food }) => normalizeName(food) === normalizeName(name),
  );
  if (earlierCheck !== undefined) {
    return earlierCheck.source;
  }
  const estimate = await callCoachModel(context, signal =>
    coachModel.estimateFood(name, signal),
  );
  return estimate && { estimate };
}

async function recordCheck(
  context: UserContext,
  name: string,
  source: FoodSource,
): Promise<FoodResult> {
  const result = buildFoodResult(
    capitalizeText(name),
    source,
    await loadFoodProfile(context),
  );
  await insertFoodCheck(context, {
    food: result.label,
    source,
    verdict: result.verdict,
    reason: result.reason,
  });
  return result;
}

export async function checkFood(
  context: UserContext,
  coachModel: CoachModel,
  { food, isSpellingConfirmed }: FoodCheckRequest,
): Promise<FoodCheckResponse> {
  const match = findFoodMatch(food);
  const isCatalogName = food.toLowerCase() === match?.wording.toLowerCase();
  const response = {
    result: null,
    suggestions: [],
    notice: isCatalogName ? null : buildTextNotice(food),
  };
  if (match !== null) {
    return {
      ...response,
      result: await recordCheck(context, match.wording, {
        foodKey: match.food.key,
      }),
    };
  }
  // A warning never waits for the model.
  if (response.notice !== null) {
    return response;
  }
  if (!isSpellingConfirmed && isLikelyTypo(food)) {
    return { ...response, suggestions: suggestFoods(food) };
  }
  const name = food.toLowerCase().replace(/\s+/g, ' ');
  const source = await estimateFood(context, coachModel, name);
  return {
    ...response,
    result: source && (await recordCheck(context, name, source)),
  };
}

/** Returns the foods checked last, each once, with today's verdict. */
export async function listRecentFoods(
  context: UserContext,
): Promise<RecentFood[]> {
  const profile = await loadFoodProfile(context);
  const checks = await listRecentFoodChecks(context);
  const sourceByLabel = new Map(
    checks.map(({ food, source }) => [food, source]),
  );
  return [...sourceByLabel]
    .slice(0, MAX_RECENT_FOODS)
    .map(([label, source]) => buildFoodResult(label, source, profile));
}

export function markFood(
  context: UserContext,
  { foodKey, marking }: FoodMarkingUpdate,
): Promise<void> {
  return runWithUserLock(context, async lockedContext => {
    const markings = await loadFoodMarkings(lockedContext);
    if (marking === null) {
      markings.delete(foodKey);
    } else {
      markings.set(foodKey, marking);
    }
    await saveFoodMarkings(lockedContext, markings);
  });
}
