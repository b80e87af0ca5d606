import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { SUPPLEMENT_INTERVENTIONS } from '../../content/interventions/supplements.ts';
import type { Intervention } from '../../content/interventions/types.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import {
  calculateMean,
  compareMeans,
  type Metric,
  type MetricSummary,
} from '../checkIns/weeklyMeans.ts';
import { findFoodMentions } from '../foods/foodMentions.ts';
import { judgeFood } from '../foods/judgeFood.ts';
import type { FoodProfile } from '../foods/verdictTypes.ts';
import type { Plan, PlanItemView } from '../plan/plan.schemas.ts';
import { explainExclusion } from '../plan/selection/exclusions.ts';
import { deriveIntakeTraits } from '../plan/traits/intakeTraits.ts';
import {
  buildCautionCheck,
  type CautionProfile,
} from '../supplements/cautionCheck.ts';
import { findListedSupplements } from '../supplements/supplementMatching.ts';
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

export function getTrendRange(today: IsoDate): DateRange {
  return {
    startDate: addDaysToDate(today, 1 - 2 * daysInWeek),
    endDate: today,
  };
}

function calculateRoundedMean(
  checkIns: CheckIn[],
  metric: Metric,
): number | null {
  const mean = calculateMean(checkIns, metric);
  return mean === null ? null : Number(mean.toFixed(1));
}

/** `checkIns` are those in `getTrendRange(today)`. */
export function summarizeTrend(
  checkIns: CheckIn[],
  today: IsoDate,
): RecentTrend {
  const previousEndDate = addDaysToDate(today, -daysInWeek);
  const current = checkIns.filter(({ date }) => date > previousEndDate);
  const previous = checkIns.filter(({ date }) => date <= previousEndDate);
  const compareMetric = (metric: Metric): MetricSummary => ({
    mean: calculateRoundedMean(current, metric),
    previousMean: calculateRoundedMean(previous, metric),
    label: compareMeans(previous, current, metric),
  });
  return {
    checkInCount: current.length,
    metrics: {
      bloating: compareMetric('bloating'),
      gas: compareMetric('gas'),
      pain: compareMetric('pain'),
      energy: compareMetric('energy'),
    },
  };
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
  profile: CautionProfile,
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
