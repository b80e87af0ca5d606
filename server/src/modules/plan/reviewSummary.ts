import { formatList } from '../../common/text.ts';
import { PHASE_INTRODUCTIONS } from '../../content/interventions/reviewWording.ts';
import {
  compareWithIntake,
  isMarkedlyWorse,
  listUnmeasuredSymptoms,
  MIN_CHECK_IN_COUNT,
} from './measurements.ts';
import type { PlanDraft } from './planDraft.ts';
import { formatSentence } from './reasons.ts';
import { findRunningTrial } from './trials.ts';

const CHECK_IN_COUNT_PHRASES = [
  'no check-ins',
  'one check-in',
  'two check-ins',
];

function describeMissingCheckIns({ checkIns, window }: PlanDraft): string {
  const countPhrase =
    CHECK_IN_COUNT_PHRASES[checkIns.length] ?? 'few check-ins';
  return `With ${countPhrase} ${window.phrase}, we cannot tell what is helping, so we have drawn no conclusions. Check in on ${MIN_CHECK_IN_COUNT} days this week and your next review can say more.`;
}

function describeProgress({ state, checkIns, window }: PlanDraft): string[] {
  const comparisons = compareWithIntake(state.answers, checkIns);
  const unmeasuredSymptoms = listUnmeasuredSymptoms(state.answers);
  const sentences = [
    `You checked in ${checkIns.length} times ${window.phrase}.`,
  ];
  if (comparisons.length > 0) {
    sentences.push(formatSentence(comparisons.map(({ clause }) => clause)));
  }
  if (comparisons.some(isMarkedlyWorse)) {
    sentences.push(
      'That is a rough stretch. If it does not ease, please see a doctor.',
    );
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
