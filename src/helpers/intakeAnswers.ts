import { MAX_SCORE } from '../constants/metrics';
import type {
  ChoiceQuestion,
  IntakeExit,
  Question,
  QuestionKey,
  QuestionOption,
  SliderQuestion,
  SliderStep,
} from '../types/api.generated';
import { toggleValue } from './lists';
import { findTextError } from './textValidation';

const UNANSWERED_LABEL = 'Not answered';

/** An option key, a list of option keys, a score or free text. Undefined is unanswered, and `[]` is "None of these". */
export type Answer = string | string[] | number | undefined;

export type DraftAnswers = Partial<Record<QuestionKey, Answer>>;

export function isChoiceQuestion(
  question: Question,
): question is ChoiceQuestion {
  return question.type === 'single' || question.type === 'multi';
}

export function isOptionSelected(answer: Answer, optionKey: string): boolean {
  return Array.isArray(answer)
    ? answer.includes(optionKey)
    : answer === optionKey;
}

export function isNoneSelected(answer: Answer): boolean {
  return Array.isArray(answer) && answer.length === 0;
}

export function getAnswerText(answer: Answer): string {
  return typeof answer === 'string' ? answer : '';
}

export function findSliderStep(
  question: SliderQuestion,
  answer: Answer,
): SliderStep | undefined {
  return question.steps.find(step => step.value === answer);
}

export function listAvailableOptions(
  { options, optionsFrom, optionsExcludedBy }: ChoiceQuestion,
  answers: DraftAnswers,
): QuestionOption[] {
  return options.filter(
    ({ key }) =>
      (optionsFrom === null || isOptionSelected(answers[optionsFrom], key)) &&
      !optionsExcludedBy.some(questionKey =>
        isOptionSelected(answers[questionKey], key),
      ),
  );
}

export function listSelectedOptions(
  question: Question,
  answers: DraftAnswers,
): QuestionOption[] {
  if (!isChoiceQuestion(question)) {
    return [];
  }
  return listAvailableOptions(question, answers).filter(option =>
    isOptionSelected(answers[question.key], option.key),
  );
}

export function isQuestionSkipped(
  question: Question,
  answers: DraftAnswers,
): boolean {
  return (
    isChoiceQuestion(question) &&
    listAvailableOptions(question, answers).length === 0
  );
}

/** An emptied selection is unanswered: "None of these" is only ever an explicit choice. */
function buildSelection(optionKeys: string[]): Answer {
  return optionKeys.length === 0 ? undefined : optionKeys;
}

export function toggleOption(answer: Answer, optionKey: string): Answer {
  const optionKeys = Array.isArray(answer) ? answer : [];
  return buildSelection(toggleValue(optionKeys, optionKey));
}

/** Removes the answers to skipped questions, and selected options that are no longer available. */
export function dropInvalidAnswers(
  questions: Question[],
  answers: DraftAnswers,
): DraftAnswers {
  const validAnswers = { ...answers };
  // A question depends on earlier questions only, so one pass is enough.
  for (const question of questions) {
    const answer = answers[question.key];
    if (isQuestionSkipped(question, validAnswers)) {
      validAnswers[question.key] = undefined;
    } else if (Array.isArray(answer) && answer.length > 0) {
      validAnswers[question.key] = buildSelection(
        listSelectedOptions(question, validAnswers).map(option => option.key),
      );
    }
  }
  return validAnswers;
}

/** Returns the message for the user, or undefined when `answer` is valid. */
export function findAnswerError(
  question: Question,
  answer: Answer,
): string | undefined {
  if (question.type === 'text') {
    return findTextError(getAnswerText(answer), question.maxLength);
  }
  if (answer !== undefined) {
    return undefined;
  }
  if (question.type === 'slider') {
    return 'Pick a number to continue.';
  }
  return question.noneLabel === null
    ? 'Pick an answer to continue.'
    : `Pick an answer, or “${question.noneLabel}” at the end of the list.`;
}

export function findIntakeExit(
  question: Question,
  answers: DraftAnswers,
): IntakeExit | null {
  return (
    listSelectedOptions(question, answers).find(option => option.exit !== null)
      ?.exit ?? null
  );
}

export function formatAnswer(
  question: Question,
  answers: DraftAnswers,
): string {
  const answer = answers[question.key];
  if (question.type === 'text') {
    return getAnswerText(answer).trim() || 'Skipped';
  }
  if (question.type === 'slider') {
    const step = findSliderStep(question, answer);
    return step
      ? `${step.label}, ${step.value} of ${MAX_SCORE}`
      : UNANSWERED_LABEL;
  }
  if (question.noneLabel !== null && isNoneSelected(answer)) {
    return question.noneLabel;
  }
  const labels = listSelectedOptions(question, answers).map(
    option => option.label,
  );
  return labels.join(', ') || UNANSWERED_LABEL;
}
