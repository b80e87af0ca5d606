import { randomUUID } from 'node:crypto';
import { addDaysToDate, type IsoDate } from '../../common/dates.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { REFLUX, type Trait } from '../../content/interventions/traits.ts';
import type {
  Intervention,
  TargetMetric,
} from '../../content/interventions/types.ts';
import {
  compareWithBaseline,
  isMild,
  listMainComplaints,
  measureCheckIns,
  measureIntake,
  type Comparison,
  type Measurement,
} from './measurements.ts';
import { filterCheckIns } from './observations.ts';
import { getLastDateOfPlanDay, getPlanDay } from './planClock.ts';
import { listCurrentItems, type PlanDraft } from './planDraft.ts';
import type { PlanItem, PlanSchedule, StoredPlan } from './planTypes.ts';
import { buildRationale, findTraitMetric, type Rationale } from './reasons.ts';
import { rankCandidates, type Candidate } from './selection.ts';

export const MIN_ITEM_COUNT = 3;
export const MAX_ITEM_COUNT = 5;

const UNMEASURED_TRAITS: Trait[] = [
  ...REFLUX,
  'symptom:nausea',
  'medication:antibiotic',
];

/** Measures the metric that `mainTrait` names, or else the most relevant one that has room to improve. */
function measureBaseline(
  { state, checkIns }: PlanDraft,
  { targetMetric }: Intervention,
  mainTrait: Trait,
): Measurement | null {
  if (UNMEASURED_TRAITS.includes(mainTrait)) {
    return null;
  }
  const metrics: TargetMetric[] = [
    findTraitMetric(mainTrait) ?? targetMetric,
    ...listMainComplaints(state.answers).map(({ metric }) => metric),
  ];
  const measurements = metrics.map(
    metric =>
      measureCheckIns(checkIns, metric) ?? measureIntake(state.answers, metric),
  );
  const [, mainComplaint = null] = measurements;
  return (
    measurements.find(measurement => !isMild(measurement)) ?? mainComplaint
  );
}

export function createItem(
  { state, today }: PlanDraft,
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
    phase: state.phase,
    baseline,
    isInitial: false,
    isAmountIncreased: false,
    startDate: today,
    endDate: null,
  };
}

export function createCandidateItem(
  draft: PlanDraft,
  candidate: Candidate,
): PlanItem {
  const { intervention, mainTrait } = candidate;
  return createItem(
    draft,
    intervention,
    buildRationale(candidate, draft.traits),
    measureBaseline(draft, intervention, mainTrait.trait),
  );
}

/** Adds the best habits through `addToDraft` until the plan has `MIN_ITEM_COUNT` items or no candidate is left. */
export function fillToMinimum(
  draft: PlanDraft,
  addToDraft: (draft: PlanDraft, item: PlanItem) => PlanDraft,
): PlanDraft {
  if (listCurrentItems(draft.state).length >= MIN_ITEM_COUNT) {
    return draft;
  }
  const candidate = rankCandidates(draft).find(
    ({ intervention }) => intervention.kind !== 'supplement',
  );
  return candidate === undefined
    ? draft
    : fillToMinimum(
        addToDraft(draft, createCandidateItem(draft, candidate)),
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
  return filterCheckIns(checkIns, {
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
