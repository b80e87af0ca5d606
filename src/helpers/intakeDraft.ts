import uuid from 'react-native-uuid';
import type {
  PlanChoiceInput,
  Question,
  QuestionKey,
} from '../types/api.generated';
import {
  dropInvalidAnswers,
  type Answer,
  type DraftAnswers,
} from './intakeAnswers';
import {
  findAnswerNotice,
  listNoticeMessages,
  type AnswerNotice,
} from './intakeNotices';

export interface IntakeDraft {
  /** The claim id. The server binds an id to one set of answers, so every changed answer renews it. */
  id: string;
  answers: DraftAnswers;
  /** `edit` shows a question that was opened from `review`, and returns there. */
  view: 'question' | 'result' | 'review' | 'edit';
  questionIndex: number;
  maxStepShown: number;
  acknowledgedMessages: string[];
  /** When the disclaimer was accepted. A redone intake has none. */
  consentAt?: string;
  /** Whether the user asked to save these answers. The draft is then claimed as soon as there is a session. */
  isSubmitted: boolean;
  /** Stored before the first claim request, since a repeated claim cannot change it. */
  planChoice?: PlanChoiceInput;
}

export function createDraft(
  initialValues: Partial<
    Pick<IntakeDraft, 'answers' | 'acknowledgedMessages' | 'consentAt'>
  >,
): IntakeDraft {
  return {
    id: uuid.v4(),
    answers: {},
    view: 'question',
    questionIndex: 0,
    maxStepShown: 1,
    acknowledgedMessages: [],
    isSubmitted: false,
    ...initialValues,
  };
}

/** Starts from saved `answers`, whose notices were acknowledged when they were given. */
export function createRedoDraft(
  questions: Question[],
  answers: DraftAnswers,
): IntakeDraft {
  return createDraft({
    answers: dropInvalidAnswers(questions, answers),
    acknowledgedMessages: questions
      .flatMap(question => findAnswerNotice(question, answers) ?? [])
      .flatMap(listNoticeMessages),
  });
}

export function setAnswer(
  questions: Question[],
  draft: IntakeDraft,
  questionKey: QuestionKey,
  answer: Answer,
): IntakeDraft {
  return {
    ...draft,
    id: uuid.v4(),
    isSubmitted: false,
    answers: dropInvalidAnswers(questions, {
      ...draft.answers,
      [questionKey]: answer,
    }),
  };
}

export function acknowledgeNotice(
  draft: IntakeDraft,
  answerNotice: AnswerNotice,
): IntakeDraft {
  return {
    ...draft,
    acknowledgedMessages: [
      ...draft.acknowledgedMessages,
      ...listNoticeMessages(answerNotice),
    ],
  };
}

export function requiresAcknowledgment(
  draft: IntakeDraft,
  answerNotice: AnswerNotice | null,
): boolean {
  return (
    answerNotice !== null &&
    listNoticeMessages(answerNotice).some(
      message => !draft.acknowledgedMessages.includes(message),
    )
  );
}
