import { randomUUID } from 'node:crypto';
import { countDaysBetween, type IsoDate } from '../../../common/dates.ts';
import { getIntervention } from '../../../content/interventions/index.ts';
import { REMEDY_GUIDANCE } from '../../../content/interventions/remedies.ts';
import type { SafetyRemoval } from '../plan.schemas.ts';
import {
  addItem,
  endItem,
  listCurrentItems,
  updateState,
  type PlanDraft,
} from '../planDraft.ts';
import type { PlanItem, PlanState, WorkingRemedy } from '../planTypes.ts';
import { createReintroduction } from '../review/trials.ts';
import {
  explainExclusion,
  explainFailedRemedy,
  explainUnsafeRemedy,
} from './exclusions.ts';

const REMOVAL_NOTICE_DAYS = 14;

export function listRecentRemovals(
  { safetyRemovals }: PlanState,
  today: IsoDate,
): SafetyRemoval[] {
  return safetyRemovals.filter(
    ({ date }) => countDaysBetween(date, today) < REMOVAL_NOTICE_DAYS,
  );
}

/** Lists the recent removals of `previousState`, and those of its items and working remedies that `draft` rules out. */
export function listSafetyRemovals(
  previousState: PlanState,
  { traits, today }: PlanDraft,
): SafetyRemoval[] {
  const items = listCurrentItems(previousState).map(
    ({ id, interventionKey }) => {
      const intervention = getIntervention(interventionKey);
      return {
        ...intervention,
        id,
        risk: explainExclusion(intervention, traits),
      };
    },
  );
  const remedies = previousState.workingRemedies.map(({ id, remedyKey }) => ({
    ...REMEDY_GUIDANCE[remedyKey],
    id,
    risk:
      explainUnsafeRemedy(remedyKey, traits) ??
      (REMEDY_GUIDANCE[remedyKey].slot &&
        explainFailedRemedy([remedyKey], traits)),
  }));
  const removals = [...items, ...remedies].flatMap(
    ({ id, title, pictureKey, risk }) =>
      risk === null
        ? []
        : {
            id,
            title,
            pictureKey,
            date: today,
            explanation: `${risk} We have taken this out of your plan.`,
          },
  );
  return [...listRecentRemovals(previousState, today), ...removals];
}

/** Lists the helpful remedies that are safe. One that is in `previousRemedies` keeps its id, and so its supplement entry. */
export function listWorkingRemedies(
  { state, traits }: PlanDraft,
  previousRemedies: WorkingRemedy[],
): WorkingRemedy[] {
  return state.answers.helpfulRemedies
    .filter(
      remedyKey =>
        traits.has(`helped:${remedyKey}`) &&
        explainUnsafeRemedy(remedyKey, traits) === null,
    )
    .map(
      remedyKey =>
        previousRemedies.find(remedy => remedy.remedyKey === remedyKey) ?? {
          id: randomUUID(),
          remedyKey,
        },
    );
}

function removeExcludedItem(draft: PlanDraft, item: PlanItem): PlanDraft {
  const explanation = explainExclusion(
    getIntervention(item.interventionKey),
    draft.traits,
  );
  if (explanation === null) {
    return draft;
  }
  const draftWithoutItem = endItem(draft, item, {
    result: 'contraindicated',
    explanation,
  });
  const reintroduction = createReintroduction(item, draft);
  return reintroduction === null
    ? draftWithoutItem
    : addItem(draftWithoutItem, reintroduction);
}

/** Removes what the answers of `draft` now rule out, and records each removal for the user. */
export function removeExcludedItems(draft: PlanDraft): PlanDraft {
  const { state } = draft;
  return updateState(
    listCurrentItems(state).reduce(removeExcludedItem, draft),
    {
      safetyRemovals: listSafetyRemovals(state, draft),
      workingRemedies: listWorkingRemedies(draft, state.workingRemedies),
    },
  );
}
