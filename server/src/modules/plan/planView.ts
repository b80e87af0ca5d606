import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  countDaysBetween,
  listDates,
  type IsoDate,
} from '../../common/dates.ts';
import { REMEDY_PHRASES } from '../../content/answerPhrases.ts';
import { FOCUS_AREAS } from '../../content/focusAreas.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { REMEDY_GUIDANCE } from '../../content/interventions/remedies.ts';
import {
  EVIDENCE_LABELS,
  SOURCES,
} from '../../content/interventions/sources.ts';
import { PHASE_KEYS } from '../../content/phases.ts';
import type {
  Plan,
  PlanHabit,
  PlanHeader,
  PlanItemView,
  WorkingItem,
} from './plan.schemas.ts';
import {
  describePhase,
  describePlanDay,
  getPauseState,
  getPhaseKey,
  getPlanDay,
  isPaused,
} from './planClock.ts';
import {
  hasRedFlag,
  listCurrentItems,
  listLoggableItems,
} from './planDraft.ts';
import { getItemAmount, getLastDate } from './planItems.ts';
import type {
  PlanItem,
  PlanState,
  StoredPlan,
  WorkingRemedy,
} from './planTypes.ts';
import { findRunningTrial } from './review/trials.ts';
import { listExcludedItems } from './selection/excludedItems.ts';
import { explainRequiredDiet } from './selection/exclusions.ts';
import { listRecentRemovals } from './selection/safetyUpdate.ts';
import { deriveIntakeTraits, type UserTraits } from './traits/intakeTraits.ts';

/** Outlasts the 24 hours for which the app trusts a cached entitlement. */
const UPCOMING_DAY_COUNT = 3;

interface ViewInputs {
  plan: StoredPlan;
  today: IsoDate;
  traits: UserTraits;
  trackedItemIds: string[];
}

function buildItemView(
  item: PlanItem,
  { plan, today, trackedItemIds }: ViewInputs,
): PlanItemView {
  const { id, kind, title, summary, reason, startDate } = item;
  const {
    key,
    pictureKey,
    instructions,
    slot,
    expectation,
    stopAdvice,
    skipIf,
    evidenceGrade,
    sourceKey,
  } = getIntervention(item.interventionKey);
  const source = SOURCES[sourceKey];
  return {
    id,
    key,
    kind,
    title,
    pictureKey,
    summary,
    reason,
    instructions,
    expectation,
    stopAdvice,
    startDate,
    endDate: getLastDate(item, plan),
    amount: getItemAmount(item),
    slot: slot ?? null,
    skipIf: skipIf === undefined ? null : `Skip this if ${skipIf}`,
    evidence: {
      grade: evidenceGrade,
      label: EVIDENCE_LABELS[evidenceGrade],
      sourceName: source.name,
      sourceUrl: source.url,
    },
    requiresClinician: hasRedFlag(plan.state) && kind === 'supplement',
    isOnToday: trackedItemIds.includes(id),
    isNew: !item.isInitial && countDaysBetween(startDate, today) < daysInWeek,
  };
}

function buildHabit(item: PlanItem, plan: StoredPlan): PlanHabit {
  const { id, title, startDate } = item;
  const { pictureKey } = getIntervention(item.interventionKey);
  return {
    id,
    title,
    pictureKey,
    amount: getItemAmount(item),
    startDate,
    endDate: getLastDate(item, plan),
  };
}

function buildWorkingItem(
  { id, remedyKey }: WorkingRemedy,
  { plan, traits, trackedItemIds }: ViewInputs,
): WorkingItem {
  const { title, pictureKey, slot, advice } = REMEDY_GUIDANCE[remedyKey];
  const isRequiredDiet = explainRequiredDiet(remedyKey, traits) !== null;
  return {
    id,
    title,
    pictureKey,
    key: remedyKey,
    kind: slot === null ? 'nutrition' : 'supplement',
    reason: `You told us ${REMEDY_PHRASES[remedyKey]} helped. ${isRequiredDiet ? 'Your plan is built around it.' : advice}`,
    requiresClinician: hasRedFlag(plan.state) && slot !== null,
    isOnToday: trackedItemIds.includes(id),
  };
}

/** Names the running test, or else rotates weekly through the focus areas that the items serve. */
function getWeekTheme(state: PlanState): string {
  const trial = findRunningTrial(state);
  const servedKeys = listCurrentItems(state).flatMap(
    item => getIntervention(item.interventionKey).focusAreaKeys,
  );
  const themeKeys = state.focusAreaKeys.filter(key => servedKeys.includes(key));
  const key =
    themeKeys[state.reviewedWeekCount % themeKeys.length] ?? servedKeys[0];
  const title =
    trial?.title ??
    (key === undefined ? 'Keeping it steady' : FOCUS_AREAS[key].title);
  return title.charAt(0).toLowerCase() + title.slice(1);
}

export function buildPlanHeader(plan: StoredPlan, today: IsoDate): PlanHeader {
  const { id, version, startDate, endDate } = plan;
  const planDay = getPlanDay(plan, endDate ?? today);
  const currentStatus = isPaused(plan, today) ? 'paused' : 'active';
  return {
    id,
    version,
    startDate,
    planDay,
    status: endDate === null ? currentStatus : 'completed',
    phase: describePhase(getPhaseKey(planDay)),
  };
}

/** `trackedItemIds` are the items and working remedies that have an active supplement entry. */
export function buildPlanView(
  plan: StoredPlan,
  trackedItemIds: string[],
  today: IsoDate,
): Plan {
  const { state } = plan;
  const header = buildPlanHeader(plan, today);
  const traits = deriveIntakeTraits(state.answers, state.doctorNotice);
  const inputs = { plan, today, traits, trackedItemIds };
  const dates = listDates({
    startDate: addDaysToDate(today, -1),
    endDate: addDaysToDate(today, UPCOMING_DAY_COUNT),
  });
  return {
    ...header,
    today: describePlanDay(plan, today),
    days: dates.map(date => describePlanDay(plan, date)),
    weekTheme: getWeekTheme(state),
    pause: getPauseState(plan, today),
    doctorNotice: state.doctorNotice,
    doctorSuggestion: state.doctorSuggestion,
    items: listCurrentItems(state).map(item => buildItemView(item, inputs)),
    habits: listLoggableItems(state, today)
      .filter(({ kind }) => kind !== 'supplement')
      .map(item => buildHabit(item, plan)),
    workingItems: state.workingRemedies.map(remedy =>
      buildWorkingItem(remedy, inputs),
    ),
    excludedItems: listExcludedItems(state, traits),
    lockedPhases: PHASE_KEYS.slice(header.phase.number).map(describePhase),
    latestReview: state.latestReview,
    safetyRemovals: listRecentRemovals(state, today),
  };
}
