import { daysInWeek } from 'date-fns/constants';
import { countDaysBetween, type IsoDate } from '../../common/dates.ts';
import type { FocusAreaKey } from '../../content/focusAreas.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { rankFocusAreas } from '../intake/focusAreaRanking.ts';
import { buildDoctorNotice } from '../intake/redFlags.ts';
import { NO_OBSERVATIONS } from './observations.ts';
import { countCompletedWeeks } from './planClock.ts';
import {
  addItem,
  createDraft,
  listCurrentItems,
  updateState,
  type PlanDraft,
} from './planDraft.ts';
import { createCandidateItem, ensureMinimumItemCount } from './planItems.ts';
import type {
  OutcomeResult,
  PlanItem,
  PlanSchedule,
  PlanState,
} from './planTypes.ts';
import { createReintroduction } from './review/trials.ts';
import {
  rankCandidates,
  rankSpecificCandidates,
  type Candidate,
} from './selection/candidateRanking.ts';
import {
  listSafetyRemovals,
  listWorkingRemedies,
} from './selection/safetyUpdate.ts';

const INITIAL_ITEM_COUNT = 4;
const VERSION_SPECIFIC_RESULTS: OutcomeResult[] = [
  'retired',
  'untracked',
  'contraindicated',
];

function isHabit({ intervention }: Candidate): boolean {
  return intervention.kind !== 'supplement';
}

function addCandidate(
  draft: PlanDraft,
  candidate: Candidate | undefined,
): PlanDraft {
  return candidate === undefined
    ? draft
    : addItem(draft, createCandidateItem(draft, candidate));
}

function hasRecentSupplementSideEffect({ state, today }: PlanDraft): boolean {
  return Object.entries(state.outcomes).some(
    ([key, { result, date }]) =>
      result === 'side_effect' &&
      getIntervention(key).kind === 'supplement' &&
      countDaysBetween(date, today) < daysInWeek,
  );
}

/** Prefers a supplement of `previousItems`, so that redoing the intake does not cut its trial short. */
function addFirstSupplement(
  draft: PlanDraft,
  previousItems: PlanItem[],
): PlanDraft {
  const supplements = rankCandidates(draft).filter(
    candidate => !isHabit(candidate),
  );
  const previousSupplement = supplements.find(({ intervention }) =>
    previousItems.some(item => item.interventionKey === intervention.key),
  );
  const newSupplement = hasRecentSupplementSideEffect(draft)
    ? undefined
    : supplements[0];
  return addCandidate(draft, previousSupplement ?? newSupplement);
}

function addFocusAreaHabit(draft: PlanDraft, key: FocusAreaKey): PlanDraft {
  const candidates = rankCandidates(
    updateState(draft, { focusAreaKeys: [key] }),
  );
  return addCandidate(
    draft,
    candidates
      .filter(isHabit)
      .find(({ intervention }) => intervention.focusAreaKeys.includes(key)),
  );
}

function selectInitialItems(
  draft: PlanDraft,
  previousItems: PlanItem[],
): PlanDraft {
  const draftWithFocusItems = draft.state.focusAreaKeys.reduce(
    addFocusAreaHabit,
    addFirstSupplement(draft, previousItems),
  );
  const draftWithExtraHabit =
    draftWithFocusItems.state.items.length < INITIAL_ITEM_COUNT
      ? addCandidate(
          draftWithFocusItems,
          rankSpecificCandidates(draftWithFocusItems).find(isHabit),
        )
      : draftWithFocusItems;
  const reintroductions = previousItems.flatMap(
    item => createReintroduction(item, draft) ?? [],
  );
  return reintroductions.reduce(
    addItem,
    ensureMinimumItemCount(draftWithExtraHabit, addItem),
  );
}

/** Drops the outcomes that depended on the earlier answers or on the room in the earlier plan. */
function inheritOutcomes({ outcomes }: PlanState): PlanState['outcomes'] {
  return Object.fromEntries(
    Object.entries(outcomes).filter(([key, { result }]) =>
      result === 'completed'
        ? getIntervention(key).reintroductionKey !== undefined
        : !VERSION_SPECIFIC_RESULTS.includes(result),
    ),
  );
}

/** Creates the Foundation state of a plan version. `previousState` is the state of the version that it replaces. */
export function createPlanState(
  answers: IntakeAnswers,
  schedule: PlanSchedule,
  today: IsoDate,
  previousState?: PlanState,
): PlanState {
  const emptyState: PlanState = {
    answers,
    doctorNotice: buildDoctorNotice(answers),
    focusAreaKeys: rankFocusAreas(answers).map(({ key }) => key),
    phase: 'foundation',
    reviewedWeekCount: countCompletedWeeks(schedule, today),
    items: [],
    workingRemedies: [],
    outcomes: previousState ? inheritOutcomes(previousState) : {},
    supplementChangeDate: null,
    pendingChanges: [],
    latestReview: null,
    safetyRemovals: [],
    doctorSuggestion: null,
  };
  const emptyDraft = createDraft(emptyState, {
    schedule,
    today,
    observations: NO_OBSERVATIONS,
  });
  const draft = updateState(emptyDraft, {
    workingRemedies: listWorkingRemedies(
      emptyDraft,
      previousState?.workingRemedies ?? [],
    ),
    safetyRemovals: previousState
      ? listSafetyRemovals(previousState, emptyDraft)
      : [],
  });
  const { state } = selectInitialItems(
    draft,
    previousState ? listCurrentItems(previousState) : [],
  );
  return {
    ...state,
    items: state.items.map(item => ({ ...item, isInitial: true })),
  };
}
