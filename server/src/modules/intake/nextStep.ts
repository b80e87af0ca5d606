import type { DoctorNotice } from '../../common/schemas.ts';
import { capitalizeText, formatList } from '../../common/text.ts';
import {
  DURATION_PHRASES,
  STOOL_PATTERN_PHRASES,
} from '../../content/answerPhrases.ts';
import {
  REMEDY_OUTCOMES,
  type IntakeAnswers,
} from '../../content/intakeAnswers.ts';
import {
  DOCTOR_QUESTIONS,
  DOCTOR_STEP_WORDING,
  REMEDY_OUTCOME_STATEMENTS,
  TIP_RULES,
  WARNING_SIGN_STATEMENTS,
} from '../../content/nextSteps.ts';
import type { AnswerSignals } from './answerSignals.ts';
import { isStoolPatternInformative, listSymptomPhrases } from './gutProfile.ts';
import type { NextStep } from './intakeResult.schemas.ts';
import { formatRemedies } from './pastAttempts.ts';
import { listMedicalClauses, listRedFlags } from './redFlags.ts';
import { getRemedyOutcome } from './remedyOutcomes.ts';
import { getFirstMatchingRule, renderRuleText } from './ruleMatching.ts';

function listWarningStatements(answers: IntakeAnswers): string[] {
  const redFlags = listRedFlags(answers);
  const statements = answers.warningSigns.map(
    sign => WARNING_SIGN_STATEMENTS[sign],
  );
  if (redFlags.includes('severe_symptom_text')) {
    statements.unshift(`In my own words: “${answers.goalText}”`);
  }
  if (redFlags.includes('severe_pain')) {
    statements.push(
      `My belly pain is ${answers.pain} out of 10 on a typical day.`,
    );
  }
  if (redFlags.includes('over_50_new_symptoms')) {
    statements.push('I am over 50, and my digestion has changed recently.');
  }
  return statements;
}

function listSymptomStatements(
  answers: IntakeAnswers,
  signals: AnswerSignals,
): string[] {
  const symptoms = formatList(listSymptomPhrases(answers, signals));
  const statements = [
    `I have had ${symptoms} for ${DURATION_PHRASES[answers.symptomDuration]}.`,
  ];
  if (isStoolPatternInformative(answers)) {
    statements.push(
      `My stools ${STOOL_PATTERN_PHRASES[answers.stoolPattern]}.`,
    );
  }
  return statements;
}

function listHistoryStatements(answers: IntakeAnswers): string[] {
  const statements = listMedicalClauses(answers).map(clause => `I ${clause}.`);
  return answers.pregnancy === 'no'
    ? statements
    : [`I am ${answers.pregnancy}.`, ...statements];
}

function listRemedyStatements(answers: IntakeAnswers): string[] {
  return REMEDY_OUTCOMES.flatMap(outcome => {
    const remedies = answers.triedRemedies.filter(
      remedy => getRemedyOutcome(answers, remedy) === outcome,
    );
    return remedies.length === 0
      ? []
      : `${capitalizeText(formatRemedies(remedies))} ${REMEDY_OUTCOME_STATEMENTS[outcome]}.`;
  });
}

export function buildDoctorStep(
  answers: IntakeAnswers,
  signals: AnswerSignals,
  level: DoctorNotice['level'],
): NextStep {
  return {
    kind: 'tell_doctor',
    ...DOCTOR_STEP_WORDING[level],
    pictureKey: 'stethoscope',
    talkingPoints: [
      ...listWarningStatements(answers),
      ...listSymptomStatements(answers, signals),
      ...listHistoryStatements(answers),
      ...listRemedyStatements(answers),
      ...DOCTOR_QUESTIONS[level],
    ],
  };
}

export function buildTipStep(signals: AnswerSignals): NextStep {
  const rule = getFirstMatchingRule(TIP_RULES, signals);
  return {
    kind: 'try_today',
    title: rule.title,
    pictureKey: rule.pictureKey,
    text: renderRuleText(rule, signals),
    talkingPoints: [],
  };
}
