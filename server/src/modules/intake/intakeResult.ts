import { FOCUS_AREAS } from '../../content/focusAreas.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { PHASE_KEYS, PHASES } from '../../content/phases.ts';
import { PAYWALL_HEADLINE_RULES } from '../../content/profiles.ts';
import { buildTextNotice } from '../triage/textNotice.ts';
import { deriveSignals } from './answerSignals.ts';
import { rankFocusAreas } from './focusAreaRanking.ts';
import { buildGutProfile } from './gutProfile.ts';
import type { IntakeResult } from './intakeResult.schemas.ts';
import { buildDoctorStep, buildTipStep } from './nextStep.ts';
import { describePastAttempts } from './pastAttempts.ts';
import { buildDoctorNotice, listRedFlags } from './redFlags.ts';
import { getFirstMatchingRule, renderRuleText } from './ruleMatching.ts';
import { listScores } from './scores.ts';

const PHASE_PREVIEWS = PHASE_KEYS.map(key => {
  const { title, purpose, pictureKey } = PHASES[key];
  return { key, title, purpose, pictureKey };
});

export function buildIntakeResult(answers: IntakeAnswers): IntakeResult {
  const signals = deriveSignals(answers);
  const notice = buildDoctorNotice(answers);
  return {
    profile: buildGutProfile(answers, signals),
    scores: listScores(answers),
    focusAreas: rankFocusAreas(answers).map(focusArea => ({
      ...focusArea,
      ...FOCUS_AREAS[focusArea.key],
    })),
    pastAttempts: describePastAttempts(answers),
    nextStep:
      notice === null
        ? buildTipStep(signals)
        : buildDoctorStep(answers, signals, notice.level),
    phases: PHASE_PREVIEWS,
    redFlags: listRedFlags(answers),
    notice,
    goalTextNotice: buildTextNotice(answers.goalText),
    paywallHeadline: renderRuleText(
      getFirstMatchingRule(PAYWALL_HEADLINE_RULES, signals),
      signals,
    ),
  };
}
