import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  filterByDate,
  type IsoDate,
} from '../../common/dates.ts';
import { FOOD_TEST_KEYS } from '../../content/interventions/foodTests.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { REFLUX, type Trait } from '../../content/interventions/traits.ts';
import type {
  Intervention,
  TargetMetric,
} from '../../content/interventions/types.ts';
import { SYMPTOM_METRICS } from '../../content/metrics.ts';
import { getLastDateOfPlanDay, getPlanDay } from './planClock.ts';
import { listCurrentItems, updateState, type PlanDraft } from './planDraft.ts';
import type { PlanItem, PlanSchedule, StoredPlan } from './planTypes.ts';
import {
  rankCandidates,
  type Candidate,
} from './selection/candidateRanking.ts';
import {
  buildRationale,
  findTraitMetric,
  type Rationale,
} from './selection/reasons.ts';
import {
  compareWithBaseline,
  isMild,
  listMainComplaints,
  measureCheckIns,
  measureIntake,
  type Comparison,
  type Measurement,
} from './traits/measurements.ts';

export const MIN_ITEM_COUNT = 3;
export const MAX_ITEM_COUNT = 5;

const UNMEASURED_TRAITS: Trait[] = [
  ...REFLUX,
  'symptom:nausea',
  'medication:antibiotic',
];

function measureCurrentValue(
  { state, checkIns }: PlanDraft,
  metric: TargetMetric,
): Measurement {
  return (
    measureCheckIns(checkIns, metric) ?? measureIntake(state.answers, metric)
  );
}

/**
 * Measures the metric that `citedTraits` name, or else the most relevant one that has room to
 * improve. An intervention that only starts in Maintenance is not meant to move a symptom.
 */
function measureBaseline(
  draft: PlanDraft,
  { targetMetric, phases }: Intervention,
  citedTraits: Trait[],
): Measurement | null {
  if (
    citedTraits.some(trait => UNMEASURED_TRAITS.includes(trait)) ||
    phases.every(phase => phase === 'maintenance')
  ) {
    return null;
  }
  const targets = [
    ...citedTraits.flatMap(trait => findTraitMetric(trait) ?? []),
    targetMetric,
  ].map(metric => measureCurrentValue(draft, metric));
  const complaints = listMainComplaints(draft.state.answers).map(({ metric }) =>
    measureCurrentValue(draft, metric),
  );
  return (
    [...targets, ...complaints].find(measurement => !isMild(measurement)) ??
    complaints[0] ??
    null
  );
}

export function createItem(
  draft: PlanDraft,
  { key, kind, title }: Intervention,
  rationale: Rationale,
  baseline: Measurement | null,
): PlanItem {
  return {
    ...rationale,
    id: randomUUID(),
    interventionKey: key,
    kind,
    title,
    phase: draft.state.phase,
    baseline,
    sideEffectBaselines:
      kind === 'supplement'
        ? SYMPTOM_METRICS.map(metric => measureCurrentValue(draft, metric))
        : [],
    isInitial: false,
    isAmountIncreased: false,
    startDate: draft.today,
    endDate: null,
  };
}

export function createCandidateItem(
  draft: PlanDraft,
  candidate: Candidate,
): PlanItem {
  const { intervention } = candidate;
  const rationale = buildRationale(candidate, draft.traits);
  return createItem(
    draft,
    intervention,
    rationale,
    measureBaseline(draft, intervention, rationale.citedTraits),
  );
}

function findBestHabit(draft: PlanDraft): Candidate | undefined {
  return rankCandidates(draft).find(
    ({ intervention: { key, kind } }) =>
      kind !== 'supplement' && !FOOD_TEST_KEYS.includes(key),
  );
}

/** Deletes the first `ineffective` outcome that excludes an otherwise eligible habit, if there is one. */
function clearIneffectiveHabit(draft: PlanDraft): PlanDraft {
  const entries = Object.entries(draft.state.outcomes);
  const retryDrafts = entries
    .filter(([, { result }]) => result === 'ineffective')
    .map(([clearedKey]) =>
      updateState(draft, {
        outcomes: Object.fromEntries(
          entries.filter(([key]) => key !== clearedKey),
        ),
      }),
    );
  return retryDrafts.find(findBestHabit) ?? draft;
}

/**
 * Adds the best habits through `addToDraft` until the plan has `MIN_ITEM_COUNT` items. When
 * no candidate is left, a habit that was ineffective gets a second trial.
 */
export function ensureMinimumItemCount(
  draft: PlanDraft,
  addToDraft: (draft: PlanDraft, item: PlanItem) => PlanDraft,
): PlanDraft {
  if (listCurrentItems(draft.state).length >= MIN_ITEM_COUNT) {
    return draft;
  }
  const baseDraft = findBestHabit(draft) ? draft : clearIneffectiveHabit(draft);
  const candidate = findBestHabit(baseDraft);
  return candidate === undefined
    ? draft
    : ensureMinimumItemCount(
        addToDraft(baseDraft, createCandidateItem(baseDraft, candidate)),
        addToDraft,
      );
}

export function getItemAmount({
  interventionKey,
  isAmountIncreased,
}: PlanItem): string {
  const { amount, increasedAmount = amount } = getIntervention(interventionKey);
  return isAmountIncreased ? increasedAmount : amount;
}

/** Returns whether `item` stays whatever the check-ins show, because it ends by itself or is required. */
export function isExemptFromRemoval(
  item: PlanItem,
  { traits }: PlanDraft,
): boolean {
  const { isTimeLimited = false, requiredByTrait } = getIntervention(
    item.interventionKey,
  );
  return (
    isTimeLimited ||
    (requiredByTrait !== undefined && traits.has(requiredByTrait))
  );
}

/** Returns the plan days that `item` has completed, so paused days do not count. */
export function countActiveDays(
  item: { startDate: IsoDate },
  { schedule, today }: PlanDraft,
): number {
  return getPlanDay(schedule, today) - getPlanDay(schedule, item.startDate);
}

/** Returns the past or scheduled last date of `item`, or null when it has none. */
export function getLastDate(
  item: PlanItem,
  schedule: PlanSchedule,
): IsoDate | null {
  const { isTimeLimited, trialDays } = getIntervention(item.interventionKey);
  if (item.endDate !== null || !isTimeLimited) {
    return item.endDate;
  }
  return getLastDateOfPlanDay(
    schedule,
    getPlanDay(schedule, item.startDate) + trialDays - 1,
  );
}

/** Lists the recent check-ins that were made while `item` was current. */
export function listItemCheckIns(
  item: PlanItem,
  { checkIns, schedule, today }: PlanDraft,
): PlanDraft['checkIns'] {
  return filterByDate(checkIns, {
    startDate: item.startDate,
    endDate: getLastDate(item, schedule) ?? today,
  });
}

/** Returns null when `item` has no baseline or too few check-ins. */
export function compareItem(
  item: PlanItem,
  draft: PlanDraft,
): Comparison | null {
  return (
    item.baseline &&
    compareWithBaseline(item.baseline, listItemCheckIns(item, draft))
  );
}

/** Returns the current items of `plan`, ended before the next version starts on `nextStartDate`. */
export function closeItems(
  plan: StoredPlan,
  nextStartDate: IsoDate,
): PlanItem[] {
  return listCurrentItems(plan.state).map(item => {
    const lastDate = getLastDate(item, plan);
    return {
      ...item,
      endDate:
        lastDate !== null && lastDate < nextStartDate
          ? lastDate
          : addDaysToDate(nextStartDate, -1),
    };
  });
}
