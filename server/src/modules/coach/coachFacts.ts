import { daysInWeek } from 'date-fns/constants';
import {
  getTrailingRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { SUPPLEMENT_INTERVENTIONS } from '../../content/interventions/supplements.ts';
import type { Intervention } from '../../content/interventions/types.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import { findFoodMentions } from '../foods/foodMentions.ts';
import { judgeFood } from '../foods/judgeFood.ts';
import type { FoodProfile } from '../foods/verdictTypes.ts';
import type { IntakeProfile } from '../intake/redFlags.ts';
import type { Plan, PlanItemView } from '../plan/plan.schemas.ts';
import { explainExclusion } from '../plan/selection/exclusions.ts';
import { deriveIntakeTraits } from '../plan/traits/intakeTraits.ts';
import { buildCautionCheck } from '../supplements/cautionCheck.ts';
import { findListedSupplements } from '../supplements/supplementMatching.ts';
import { getLatestPeriod, summarizePeriod } from '../trends/periodSummaries.ts';
import type {
  FoodFacts,
  PlanItemFacts,
  PlanSummary,
  RecentTrend,
  SupplementFacts,
} from './coachModel.ts';

/** Bounds the prompt when a message lists many foods or supplements. */
const MAX_FACT_COUNT = 15;

function selectItemFacts(item: PlanItemView): PlanItemFacts {
  return {
    title: item.title,
    kind: item.kind,
    amount: item.amount,
    slot: item.slot,
    reason: item.reason,
    instructions: item.instructions,
    expectation: item.expectation,
    stopAdvice: item.stopAdvice,
    skipIf: item.skipIf,
    requiresClinician: item.requiresClinician,
  };
}

export function summarizePlan(plan: Plan): PlanSummary {
  return {
    dayLabel: plan.today.label,
    isPaused: plan.today.isPaused,
    weekTheme: plan.weekTheme,
    items: plan.items.map(selectItemFacts),
    doctorAdvice: [plan.doctorNotice, plan.doctorSuggestion].flatMap(
      notice => notice?.message ?? [],
    ),
  };
}

/** Covers two periods of 7 days that end today or yesterday. */
export function getTrendRange(today: IsoDate): DateRange {
  return getTrailingRange(today, 2 * daysInWeek + 1);
}

/** `checkIns` are those in `getTrendRange(today)`. */
export function summarizeTrend(
  checkIns: CheckIn[],
  today: IsoDate,
): RecentTrend {
  const { checkInCount, metrics } = summarizePeriod(
    checkIns,
    getLatestPeriod(checkIns, today),
  );
  return { checkInCount, metrics };
}

export function listFoodFacts(text: string, profile: FoodProfile): FoodFacts[] {
  return findFoodMentions(text)
    .slice(0, MAX_FACT_COUNT)
    .map(({ food, wording }) => {
      const judgment = judgeFood(food, profile);
      return {
        name: wording,
        ...judgment,
        swaps: judgment.swaps.map(({ label }) => label),
      };
    });
}

function findExclusionReason(
  intervention: Intervention | undefined,
  answers: IntakeAnswers,
): string | null {
  return intervention === undefined
    ? null
    : explainExclusion(intervention, deriveIntakeTraits(answers));
}

export function listSupplementFacts(
  text: string,
  profile: IntakeProfile,
  plan: Plan,
): SupplementFacts[] {
  return findListedSupplements(text)
    .slice(0, MAX_FACT_COUNT)
    .map(supplement => {
      const isSameSupplement = ({ title }: { title: string }): boolean =>
        findListedSupplements(title).includes(supplement);
      const planItem = plan.items.find(isSameSupplement);
      return {
        name: supplement.name,
        cautionCheck: buildCautionCheck(supplement.name, profile),
        planItem: planItem === undefined ? null : selectItemFacts(planItem),
        exclusionReason:
          plan.excludedItems.find(isSameSupplement)?.reason ??
          findExclusionReason(
            SUPPLEMENT_INTERVENTIONS.find(isSameSupplement),
            profile.answers,
          ),
      };
    });
}
