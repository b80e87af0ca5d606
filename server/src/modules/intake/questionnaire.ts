import type { DoctorNotice } from '../../common/schemas.ts';
import { MAX_SCORE } from '../../content/metrics.ts';
import {
  QUESTIONS,
  type ChoiceQuestionContent,
  type QuestionContent,
} from '../../content/questions.ts';
import { COMBINED_NOTICES } from '../../content/redFlags.ts';
import type { ScoreKey } from '../../content/scoreScales.ts';
import type {
  Question,
  Questionnaire,
  QuestionOption,
  SliderStep,
} from './questionnaire.schemas.ts';
import { buildDoctorNotice, type RedFlagAnswers } from './redFlags.ts';
import { getScoreWord } from './scores.ts';

const UNFLAGGED_ANSWERS: RedFlagAnswers = {
  pain: 0,
  symptomDuration: 'over_2_years',
  warningSigns: [],
  ageBand: '18_to_34',
  pregnancy: 'no',
  conditions: [],
  prescriptionMedications: [],
  goalText: '',
};

/** Builds the notice that `answers` raise by themselves, so the steps and the result share one rule. */
function buildAnswerNotice(
  answers: Record<string, unknown>,
): DoctorNotice | null {
  return buildDoctorNotice({ ...UNFLAGGED_ANSWERS, ...answers });
}

function listOptions(question: ChoiceQuestionContent): QuestionOption[] {
  return Object.entries(question.options).map(([key, option]) => {
    const { description = null, exit = null, noticeCondition = null } = option;
    const notice = buildAnswerNotice({
      [question.key]: question.type === 'multi' ? [key] : key,
      ...(noticeCondition && {
        [noticeCondition.questionKey]: noticeCondition.optionKey,
      }),
    });
    return { ...option, key, description, exit, noticeCondition, notice };
  });
}

function listSliderSteps(key: ScoreKey): SliderStep[] {
  return Array.from({ length: MAX_SCORE + 1 }, (_, value) => ({
    value,
    label: getScoreWord(key, value),
    notice: buildAnswerNotice({ [key]: value }),
  }));
}

function buildQuestion(
  question: QuestionContent & { sectionTitle: string },
): Question {
  const { whyWeAsk = null } = question;
  if (question.type === 'text') {
    return { ...question, whyWeAsk };
  }
  if (question.type === 'slider') {
    return { ...question, whyWeAsk, steps: listSliderSteps(question.key) };
  }
  return {
    noneLabel: null,
    optionsFrom: null,
    optionsExcludedBy: [],
    ...question,
    whyWeAsk,
    options: listOptions(question),
    combinedNotice: COMBINED_NOTICES[question.key] ?? null,
  };
}

export function buildQuestionnaire(): Questionnaire {
  return { questions: QUESTIONS.map(buildQuestion) };
}
