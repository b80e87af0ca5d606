import {
  addDaysToDate,
  filterByDate,
  type IsoDate,
} from '../../common/dates.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { hasActiveDate } from '../dailyLogs/adherence.ts';
import {
  getWindowRange,
  WEEK_WINDOW,
  type Observations,
  type ObservationWindow,
} from './observations.ts';
import type { PlanChange } from './plan.schemas.ts';
import type {
  Outcome,
  PlanItem,
  PlanSchedule,
  PlanState,
} from './planTypes.ts';
import { deriveCurrentTraits } from './traits/checkInTraits.ts';
import type { UserTraits } from './traits/intakeTraits.ts';
import type { CheckInScores } from './traits/measurements.ts';

export interface PlanInputs {
  schedule: PlanSchedule;
  today: IsoDate;
  observations: Observations;
}

/** A plan state with the inputs of one update. Every rule takes a draft and returns a new one. */
export interface PlanDraft extends PlanInputs {
  state: PlanState;
  window: ObservationWindow;
  /** The check-ins of `window`. */
  checkIns: CheckInScores[];
  traits: UserTraits;
}

/** Lists the items that were current yesterday or today, the two dates that can be logged. */
export function listLoggableItems(
  { items }: PlanState,
  today: IsoDate,
): PlanItem[] {
  const yesterday = addDaysToDate(today, -1);
  return items
    .filter(hasActiveDate)
    .filter(({ endDate }) => endDate === null || endDate >= yesterday);
}

export function listCurrentItems({ items }: PlanState): PlanItem[] {
  return items.filter(({ endDate }) => endDate === null);
}

export function hasRedFlag({ doctorNotice }: PlanState): boolean {
  return doctorNotice !== null;
}

export function createDraft(
  state: PlanState,
  inputs: PlanInputs,
  window = WEEK_WINDOW,
): PlanDraft {
  const { today, observations } = inputs;
  const checkIns = filterByDate(
    observations.checkIns,
    getWindowRange(window, today),
  );
  return {
    ...inputs,
    state: { ...state, items: listLoggableItems(state, today) },
    window,
    checkIns,
    traits: deriveCurrentTraits(state.answers, checkIns, observations.findings),
  };
}

export function updateState(
  draft: PlanDraft,
  values: Partial<PlanState>,
): PlanDraft {
  return { ...draft, state: { ...draft.state, ...values } };
}

export function updateItem(
  draft: PlanDraft,
  { id }: PlanItem,
  values: Partial<PlanItem>,
): PlanDraft {
  return updateState(draft, {
    items: draft.state.items.map(item =>
      item.id === id ? { ...item, ...values } : item,
    ),
  });
}

export function addItem(draft: PlanDraft, item: PlanItem): PlanDraft {
  const { items, supplementChangeDate } = draft.state;
  return updateState(draft, {
    items: [...items, item],
    supplementChangeDate:
      item.kind === 'supplement' ? draft.today : supplementChangeDate,
  });
}

export function recordOutcome(
  draft: PlanDraft,
  interventionKey: string,
  outcome: Omit<Outcome, 'date'>,
): PlanDraft {
  return updateState(draft, {
    outcomes: {
      ...draft.state.outcomes,
      [interventionKey]: { ...outcome, date: draft.today },
    },
  });
}

export function endItem(
  draft: PlanDraft,
  item: PlanItem,
  outcome: Omit<Outcome, 'date'>,
  endDate = addDaysToDate(draft.today, -1),
): PlanDraft {
  return recordOutcome(
    updateItem(draft, item, { endDate }),
    item.interventionKey,
    outcome,
  );
}

export function recordChange(
  draft: PlanDraft,
  { interventionKey, title }: PlanItem,
  action: PlanChange['action'],
  explanation: string,
): PlanDraft {
  const { pictureKey } = getIntervention(interventionKey);
  const change = {
    key: interventionKey,
    title,
    pictureKey,
    action,
    explanation,
  };
  return updateState(draft, {
    pendingChanges: [...draft.state.pendingChanges, change],
  });
}

/** Adds `item` and lists it in the next review. */
export function addReportedItem(draft: PlanDraft, item: PlanItem): PlanDraft {
  return recordChange(addItem(draft, item), item, 'added', item.reason);
}

/** Ends `item` and lists it in the next review. */
export function endReportedItem(
  draft: PlanDraft,
  item: PlanItem,
  action: PlanChange['action'],
  outcome: Omit<Outcome, 'date'>,
): PlanDraft {
  return recordChange(
    endItem(draft, item, outcome),
    item,
    action,
    outcome.explanation,
  );
}
