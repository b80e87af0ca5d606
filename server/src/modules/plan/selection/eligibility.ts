import { daysInWeek } from 'date-fns/constants';
import { countDaysBetween } from '../../../common/dates.ts';
import { FOOD_TEST_KEYS } from '../../../content/interventions/foodTests.ts';
import {
  getIntervention,
  INTERVENTIONS,
} from '../../../content/interventions/index.ts';
import type { Intervention } from '../../../content/interventions/types.ts';
import { MIN_CHECK_IN_COUNT } from '../../../content/metrics.ts';
import { findActiveEntry } from '../observations.ts';
import { hasRedFlag, listCurrentItems, type PlanDraft } from '../planDraft.ts';
import type { OutcomeResult, PlanState } from '../planTypes.ts';
import { explainExclusion } from './exclusions.ts';

const MAX_SUPPLEMENT_COUNT = 2;
const REPEATABLE_RESULTS: OutcomeResult[] = ['retired', 'helpful', 'required'];
/** These results rule out the other variants of the same remedy too. */
const FAILED_RESULTS: OutcomeResult[] = [
  'side_effect',
  'worsened',
  'ineffective',
];

function areVariants(first: Intervention, second: Intervention): boolean {
  return (
    (first.variantOfKey ?? first.key) === (second.variantOfKey ?? second.key) ||
    (first.remedyKeys ?? []).some(key => second.remedyKeys?.includes(key))
  );
}

function areIncompatible(first: Intervention, second: Intervention): boolean {
  return (
    areVariants(first, second) ||
    [first, second].every(({ key }) => FOOD_TEST_KEYS.includes(key)) ||
    (first.incompatibleKeys ?? []).includes(second.key) ||
    (second.incompatibleKeys ?? []).includes(first.key)
  );
}

function isExcludedByOutcome(
  intervention: Intervention,
  { outcomes }: PlanState,
): boolean {
  return Object.entries(outcomes).some(([key, { result }]) =>
    key === intervention.key
      ? !REPEATABLE_RESULTS.includes(result)
      : FAILED_RESULTS.includes(result) &&
        areVariants(intervention, getIntervention(key)),
  );
}

function isAlreadyWorking(
  { remedyKeys = [] }: Intervention,
  { workingRemedies }: PlanState,
): boolean {
  return workingRemedies.some(({ remedyKey }) =>
    remedyKeys.includes(remedyKey),
  );
}

/** Lists what a new item must be compatible with, including the supplements that the user already takes. */
function listInterventionsInUse(state: PlanState): Intervention[] {
  return [
    ...listCurrentItems(state).map(item =>
      getIntervention(item.withdrawnKey ?? item.interventionKey),
    ),
    ...INTERVENTIONS.filter(
      intervention =>
        intervention.kind === 'supplement' &&
        isAlreadyWorking(intervention, state),
    ),
  ];
}

/** Under a red flag, a suggestion that never reached Today is not followed by another. */
function hasDeclinedSupplements(state: PlanState): boolean {
  return (
    hasRedFlag(state) &&
    Object.values(state.outcomes).some(({ result }) => result === 'untracked')
  );
}

/** A second supplement waits until the first one is on Today and check-ins can show its effect. */
function canAddSupplement({
  state,
  today,
  observations,
  checkIns,
}: PlanDraft): boolean {
  const { supplementChangeDate } = state;
  const supplements = listCurrentItems(state).filter(
    ({ kind }) => kind === 'supplement',
  );
  return (
    !hasDeclinedSupplements(state) &&
    supplements.length < MAX_SUPPLEMENT_COUNT &&
    (supplements.length === 0 || checkIns.length >= MIN_CHECK_IN_COUNT) &&
    supplements.every(
      ({ id }) => findActiveEntry(observations, id) !== undefined,
    ) &&
    (supplementChangeDate === null ||
      countDaysBetween(supplementChangeDate, today) >= daysInWeek)
  );
}

/** Returns whether `intervention` is safe, has not failed, and fits beside the current items. */
export function isEligible(
  intervention: Intervention,
  draft: PlanDraft,
): boolean {
  const { state, traits } = draft;
  const { deferredByTrait } = intervention;
  return (
    intervention.phases.includes(state.phase) &&
    (deferredByTrait === undefined || !traits.has(deferredByTrait)) &&
    (intervention.kind !== 'supplement' || canAddSupplement(draft)) &&
    explainExclusion(intervention, traits) === null &&
    !isAlreadyWorking(intervention, state) &&
    !isExcludedByOutcome(intervention, state) &&
    !listInterventionsInUse(state).some(other =>
      areIncompatible(intervention, other),
    )
  );
}
