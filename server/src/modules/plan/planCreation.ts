import type { IsoDate } from '../../common/dates.ts';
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
import { createCandidateItem, fillToMinimum } from './planItems.ts';
import type { PlanItem, PlanSchedule, PlanState } from './planTypes.ts';
import { listSafetyRemovals, listWorkingRemedies } from './safetyUpdate.ts';
import {
  rankCandidates,
  rankSpecificCandidates,
  type Candidate,
} from './selection.ts';
import { createReintroduction } from './trials.ts';

const INITIAL_ITEM_COUNT = 4;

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

/** Prefers a supplement of `previousItems`, so that redoing the intake does not cut its trial short. */
function addFirstSupplement(
  draft: PlanDraft,
  previousItems: PlanItem[],
): PlanDraft {
  const supplements = rankCandidates(draft).filter(
    candidate => !isHabit(candidate),
  );
  const continued = supplements.find(({ intervention }) =>
    previousItems.some(item => item.interventionKey === intervention.key),
  );
  return addCandidate(draft, continued ?? supplements[0]);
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
  const focused = draft.state.focusAreaKeys.reduce(
    addFocusAreaHabit,
    addFirstSupplement(draft, previousItems),
  );
  const extended =
    focused.state.items.length < INITIAL_ITEM_COUNT
      ? addCandidate(focused, rankSpecificCandidates(focused).find(isHabit))
      : focused;
  const reintroductions = previousItems.flatMap(
    item => createReintroduction(item, draft) ?? [],
  );
  return reintroductions.reduce(addItem, fillToMinimum(extended, addItem));
}

/** Drops the outcomes that depended on the earlier answers or on the room in the earlier plan. */
function inheritOutcomes({ outcomes }: PlanState): PlanState['outcomes'] {
  return Object.fromEntries(
    Object.entries(outcomes).filter(([key, { result }]) =>
      result === 'completed'
        ? getIntervention(key).reintroductionKey !== undefined
        : result !== 'retired' && result !== 'contraindicated',
    ),
  );
}

/** Creates the Foundation state of a plan version. `previous` is the state of the version that it replaces. */
export function createPlanState(
  answers: IntakeAnswers,
  schedule: PlanSchedule,
  today: IsoDate,
  previous?: PlanState,
): PlanState {
  const emptyState: PlanState = {
    answers,
    doctorNotice: buildDoctorNotice(answers),
    focusAreaKeys: rankFocusAreas(answers).map(({ key }) => key),
    phase: 'foundation',
    reviewedWeekCount: countCompletedWeeks(schedule, today),
    items: [],
    workingRemedies: [],
    outcomes: previous ? inheritOutcomes(previous) : {},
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
      previous?.workingRemedies ?? [],
    ),
    safetyRemovals: previous ? listSafetyRemovals(previous, emptyDraft) : [],
  });
  const { state } = selectInitialItems(
    draft,
    previous ? listCurrentItems(previous) : [],
  );
  return {
    ...state,
    items: state.items.map(item => ({ ...item, isInitial: true })),
  };
}
