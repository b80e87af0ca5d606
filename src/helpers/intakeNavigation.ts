import type { Question, QuestionKey } from '../types/api.generated';
import {
  findIntakeExit,
  isChoiceQuestion,
  isQuestionSkipped,
  findAnswerError,
} from './intakeAnswers';
import { requiresAcknowledgment, type IntakeDraft } from './intakeDraft';
import { findAnswerNotice } from './intakeNotices';

function isQuestionComplete(question: Question, draft: IntakeDraft): boolean {
  const { answers } = draft;
  return (
    isQuestionSkipped(question, answers) ||
    (findAnswerError(question, answers[question.key]) === undefined &&
      findIntakeExit(question, answers) === null &&
      !requiresAcknowledgment(draft, findAnswerNotice(question, answers)))
  );
}

function isDependentOn(
  question: Question,
  questionKey: QuestionKey | undefined,
): boolean {
  return (
    isChoiceQuestion(question) &&
    [question.optionsFrom, ...question.optionsExcludedBy].some(
      key => key === questionKey,
    )
  );
}

export function openQuestion(
  draft: IntakeDraft,
  questionIndex: number,
  view: 'question' | 'edit' = 'question',
): IntakeDraft {
  return {
    ...draft,
    view,
    questionIndex,
    maxStepShown: Math.max(draft.maxStepShown, questionIndex + 1),
  };
}

export function openReview(draft: IntakeDraft): IntakeDraft {
  return { ...draft, view: 'review' };
}

/** Opens the result, or the first question that still needs an answer or an acknowledgment. */
export function openResult(
  questions: Question[],
  draft: IntakeDraft,
): IntakeDraft {
  const incompleteIndex = questions.findIndex(
    question => !isQuestionComplete(question, draft),
  );
  return incompleteIndex === -1
    ? { ...draft, view: 'result' }
    : openQuestion(draft, incompleteIndex, 'edit');
}

/** After an edit, only the questions whose options depend on the edited answer are asked again. */
export function openNextStep(
  questions: Question[],
  draft: IntakeDraft,
): IntakeDraft {
  const isEditing = draft.view === 'edit';
  const currentKey = questions[draft.questionIndex]?.key;
  const nextIndex = questions.findIndex(
    (question, index) =>
      index > draft.questionIndex &&
      !isQuestionSkipped(question, draft.answers) &&
      (!isEditing || isDependentOn(question, currentKey)),
  );
  if (isEditing) {
    return nextIndex === -1
      ? openReview(draft)
      : openQuestion(draft, nextIndex, 'edit');
  }
  return nextIndex === -1
    ? openResult(questions, draft)
    : openQuestion(draft, nextIndex);
}

/** Returns null on the first question. */
export function openPreviousStep(
  questions: Question[],
  draft: IntakeDraft,
): IntakeDraft | null {
  if (draft.view === 'edit') {
    return openReview(draft);
  }
  if (draft.view === 'review') {
    // A redo can open the review from any question, before it has shown a result.
    return draft.maxStepShown < questions.length
      ? openQuestion(draft, draft.questionIndex)
      : openResult(questions, draft);
  }
  const previousIndex = questions
    .slice(0, draft.view === 'result' ? questions.length : draft.questionIndex)
    .map(question => isQuestionSkipped(question, draft.answers))
    .lastIndexOf(false);
  return previousIndex === -1 ? null : openQuestion(draft, previousIndex);
}
