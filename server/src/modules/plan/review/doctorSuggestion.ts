import type { DoctorNotice } from '../../../common/schemas.ts';
import { formatList, formatSentence } from '../../../common/text.ts';
import { MIN_CHECK_IN_COUNT } from '../../../content/metrics.ts';
import { MONTH_WINDOW } from '../observations.ts';
import type { PlanDraft } from '../planDraft.ts';
import { listUnmeasuredSymptoms } from '../traits/measurements.ts';

const MIN_MARKED_BLOATING_SCORE = 6;
/** NICE CG122 advises tests for bloating on more than 12 days a month, especially from age 50. */
const MAX_BLOATED_DAYS_PER_MONTH = 12;

function explainSeverePain({ traits }: PlanDraft): string | null {
  const pain = traits.get('severe_pain_logged');
  return pain === undefined
    ? null
    : `${formatSentence(pain.clause)} Please see a doctor in the next few days.`;
}

function explainFrequentBloating({
  state,
  observations,
}: PlanDraft): string | null {
  const dayCount = observations.checkIns.filter(
    ({ bloating }) => bloating >= MIN_MARKED_BLOATING_SCORE,
  ).length;
  return state.answers.ageBand === 'over_50' &&
    dayCount > MAX_BLOATED_DAYS_PER_MONTH
    ? `You logged strong bloating on ${dayCount} days ${MONTH_WINDOW.phrase}. After 50, that should be checked soon.`
    : null;
}

function explainLackOfProgress({ state, traits }: PlanDraft): string | null {
  const trend = traits.get('trend:not_improved');
  return state.phase !== 'foundation' && trend !== undefined
    ? `After ${state.reviewedWeekCount} weeks, ${trend.clause}. A doctor can look for other causes.`
    : null;
}

function explainUnmeasuredSymptoms({ state }: PlanDraft): string | null {
  const symptoms = listUnmeasuredSymptoms(state.answers);
  return symptoms.length > 0
    ? `If you still have ${formatList(symptoms)}, it is time to have that checked.`
    : null;
}

/** With too few check-ins to reconsider it, the earlier suggestion stands. */
export function buildDoctorSuggestion(
  draft: PlanDraft,
  isPhaseChange: boolean,
): DoctorNotice | null {
  const message =
    explainSeverePain(draft) ??
    explainFrequentBloating(draft) ??
    explainLackOfProgress(draft) ??
    (isPhaseChange ? explainUnmeasuredSymptoms(draft) : null);
  if (message !== null) {
    return { level: 'doctor', title: 'Worth a visit to your doctor', message };
  }
  return draft.checkIns.length < MIN_CHECK_IN_COUNT
    ? draft.state.doctorSuggestion
    : null;
}
