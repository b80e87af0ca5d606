import { formatList, joinClauses } from '../../../common/text.ts';
import { PHASE_INTRODUCTIONS } from '../../../content/interventions/reviewWording.ts';
import { MIN_CHECK_IN_COUNT } from '../../../content/metrics.ts';
import { countStoolDays } from '../../checkIns/stoolDays.ts';
import type { PlanDraft } from '../planDraft.ts';
import {
  compareWithIntake,
  formatDayShare,
  isMarkedlyWorse,
  listUnmeasuredSymptoms,
  type CheckInScores,
  type Comparison,
} from '../traits/measurements.ts';
import { findRunningTrial } from './trials.ts';

const CHECK_IN_COUNT_PHRASES = [
  'no check-ins',
  'one check-in',
  'two check-ins',
];

function describeMissingCheckIns({ checkIns, window }: PlanDraft): string {
  const countPhrase =
    CHECK_IN_COUNT_PHRASES[checkIns.length] ?? 'few check-ins';
  return `With ${countPhrase} ${window.phrase}, we cannot tell what is helping. Check in on ${MIN_CHECK_IN_COUNT} days this week and your next review can say more.`;
}

function describeScores(comparisons: Comparison[]): string[] {
  const scores = comparisons.filter(({ metric }) => metric !== 'stool');
  const clauses = scores
    .filter(({ trend }) => trend !== 'steady')
    .map(({ clause }) => clause);
  const steadyMetrics = scores
    .filter(({ trend }) => trend === 'steady')
    .map(({ metric }) => metric);
  if (steadyMetrics.length > 0) {
    const verb = steadyMetrics.length === 1 ? 'is' : 'are';
    clauses.push(`your ${formatList(steadyMetrics)} ${verb} about the same`);
  }
  return clauses.length === 0
    ? []
    : [`Compared with your intake, ${joinClauses(clauses)}.`];
}

function describeStools(checkIns: CheckInScores[]): string {
  const { hardCount, looseCount, regularCount, totalCount } =
    countStoolDays(checkIns);
  if (regularCount > 0) {
    return `Your stools were well formed on ${formatDayShare(regularCount, totalCount)}.`;
  }
  if (looseCount === 0) {
    return 'Each day you logged, you had a hard stool or none.';
  }
  return hardCount === 0
    ? 'Your stools were loose each day you logged.'
    : 'Your stools swung between slow days and loose ones.';
}

function describeProgress({ state, checkIns, window }: PlanDraft): string[] {
  const comparisons = compareWithIntake(state.answers, checkIns);
  const unmeasuredSymptoms = listUnmeasuredSymptoms(state.answers);
  const sentences = [
    `You checked in ${checkIns.length} times ${window.phrase}.`,
    ...describeScores(comparisons),
  ];
  if (comparisons.some(({ metric }) => metric === 'stool')) {
    sentences.push(describeStools(checkIns));
  }
  if (comparisons.some(isMarkedlyWorse)) {
    sentences.push('That is a rough stretch, and worth raising with a doctor.');
  }
  if (unmeasuredSymptoms.length > 0) {
    sentences.push(
      `Check-ins do not score your ${formatList(unmeasuredSymptoms)}, so you are the best judge there.`,
    );
  }
  return sentences;
}

function describeOutlook({ state }: PlanDraft): string[] {
  if (state.pendingChanges.some(({ action }) => action !== 'kept')) {
    return [];
  }
  return findRunningTrial(state) === undefined
    ? ['Your plan stays the same this week.']
    : [
        'Nothing changes while your test runs, so its result is easier to read.',
      ];
}

export function buildReviewSummary(
  draft: PlanDraft,
  isPhaseChange: boolean,
): string {
  const progress =
    draft.checkIns.length < MIN_CHECK_IN_COUNT
      ? [describeMissingCheckIns(draft)]
      : describeProgress(draft);
  const outlook = isPhaseChange
    ? [PHASE_INTRODUCTIONS[draft.state.phase]]
    : describeOutlook(draft);
  return [...progress, ...outlook].join(' ');
}
