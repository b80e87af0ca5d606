import type { IsoDate } from '../../../common/dates.ts';
import { formatSentence } from '../../../common/text.ts';
import { FOOD_TEST_KEYS } from '../../../content/interventions/foodTests.ts';
import { getIntervention } from '../../../content/interventions/index.ts';
import { SUPPLEMENT_WITHDRAWAL_KEY } from '../../../content/interventions/lifestyle.ts';
import {
  TRIAL_CONCLUSIONS,
  type TrialKind,
} from '../../../content/interventions/reviewWording.ts';
import {
  addReportedItem,
  endItem,
  listCurrentItems,
  recordChange,
  recordOutcome,
  type PlanDraft,
} from '../planDraft.ts';
import {
  compareItem,
  createItem,
  getLastDate,
  listItemCheckIns,
} from '../planItems.ts';
import type { PlanItem, PlanSchedule, PlanState } from '../planTypes.ts';
import { isEligible } from '../selection/eligibility.ts';
import { explainExclusion } from '../selection/exclusions.ts';
import { measureCheckIns } from '../traits/measurements.ts';

function getTrialKind({ interventionKey }: PlanItem): TrialKind | null {
  if (FOOD_TEST_KEYS.includes(interventionKey)) {
    return getIntervention(interventionKey).reintroductionKey === undefined
      ? 'reintroduction'
      : 'restriction';
  }
  return interventionKey === SUPPLEMENT_WITHDRAWAL_KEY ? 'withdrawal' : null;
}

/** Returns the current food test or supplement withdrawal, whose result any other change would confound. */
export function findRunningTrial(state: PlanState): PlanItem | undefined {
  return listCurrentItems(state).find(item => getTrialKind(item) !== null);
}

export function listExpiredItems(
  state: PlanState,
  schedule: PlanSchedule,
  today: IsoDate,
): PlanItem[] {
  return listCurrentItems(state).filter(
    item => (getLastDate(item, schedule) ?? today) < today,
  );
}

/** Returns the item that must follow `item`, or null when `item` is no restriction or the food is unsafe. */
export function createReintroduction(
  item: PlanItem,
  draft: PlanDraft,
): PlanItem | null {
  const { reintroductionKey, unhelpfulReintroductionKey = reintroductionKey } =
    getIntervention(item.interventionKey);
  const comparison = compareItem(item, draft);
  const key =
    comparison === null || comparison.trend === 'improving'
      ? reintroductionKey
      : unhelpfulReintroductionKey;
  if (key === undefined || item.startDate >= draft.today) {
    return null;
  }
  const reintroduction = getIntervention(key);
  if (explainExclusion(reintroduction, draft.traits) !== null) {
    return null;
  }
  const reason =
    comparison?.trend === 'improving'
      ? `Since you cut back, ${comparison.clause}. Adding food back in steps shows whether that was the reason, and how much you can enjoy.`
      : 'Your time cutting back is over, and nothing should stay off your plate without a good reason.';
  const baseline =
    item.baseline &&
    measureCheckIns(listItemCheckIns(item, draft), item.baseline.metric);
  return createItem(
    draft,
    reintroduction,
    {
      summary: 'Because your time cutting back is over',
      reason,
      citedTraits: item.citedTraits,
    },
    baseline,
  );
}

/** Replaces the supplement `item` with a time-limited test of going without it. */
export function startWithdrawal(
  draft: PlanDraft,
  item: PlanItem,
  improvementClause: string,
): PlanDraft {
  const name = item.title.toLowerCase();
  const rationale = {
    summary: 'Because you may no longer need it',
    reason: `${formatSentence(improvementClause)} Two weeks without ${name} will show whether you still need it.`,
    citedTraits: item.citedTraits,
  };
  const baseline =
    item.baseline && measureCheckIns(draft.checkIns, item.baseline.metric);
  const withdrawal = createItem(
    draft,
    getIntervention(SUPPLEMENT_WITHDRAWAL_KEY),
    rationale,
    baseline,
  );
  const draftWithoutItem = endItem(draft, item, {
    result: 'retired',
    explanation: rationale.reason,
  });
  return addReportedItem(draftWithoutItem, {
    ...withdrawal,
    title: `A break from ${name}`,
    withdrawnKey: item.interventionKey,
  });
}

/** Brings back the supplement of the ended `withdrawal` if it is still eligible. It is not withdrawn again. */
export function restoreSupplement(
  draft: PlanDraft,
  withdrawal: PlanItem,
  clause: string,
): PlanDraft {
  const { withdrawnKey, citedTraits } = withdrawal;
  if (
    withdrawnKey === undefined ||
    !isEligible(getIntervention(withdrawnKey), draft)
  ) {
    return draft;
  }
  const reason = `${formatSentence(clause)} It is back in your plan, at the starting amount.`;
  const item = createItem(
    draft,
    getIntervention(withdrawnKey),
    { summary: `Because ${clause}`, reason, citedTraits },
    null,
  );
  return recordOutcome(addReportedItem(draft, item), withdrawnKey, {
    result: 'required',
    explanation: reason,
  });
}

function explainCompletion(item: PlanItem, draft: PlanDraft): string {
  const trialKind = getTrialKind(item);
  if (trialKind === null) {
    return `This was a ${getIntervention(item.interventionKey).trialDays}-day step, and it has run its course.`;
  }
  const comparison = compareItem(item, draft);
  const conclusions = TRIAL_CONCLUSIONS[trialKind];
  return comparison === null
    ? conclusions.unknown
    : `${formatSentence(comparison.clause)} ${conclusions[comparison.trend]}`;
}

function completeItem(draft: PlanDraft, item: PlanItem): PlanDraft {
  const explanation = explainCompletion(item, draft);
  const draftWithoutItem = endItem(
    draft,
    item,
    { result: 'completed', explanation },
    getLastDate(item, draft.schedule) ?? undefined,
  );
  const reportedDraft = recordChange(
    draftWithoutItem,
    item,
    'completed',
    explanation,
  );
  const reintroduction = createReintroduction(item, draft);
  if (reintroduction !== null) {
    return addReportedItem(reportedDraft, reintroduction);
  }
  return compareItem(item, draft)?.trend === 'worse'
    ? restoreSupplement(
        reportedDraft,
        item,
        'your check-ins slipped without it',
      )
    : reportedDraft;
}

/** Ends each time-limited item on its scheduled date. Its follow-up starts today, when the user can see it. */
export function completeExpiredItems(draft: PlanDraft): PlanDraft {
  return listExpiredItems(draft.state, draft.schedule, draft.today).reduce(
    completeItem,
    draft,
  );
}
