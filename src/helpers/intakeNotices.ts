import type {
  DoctorNotice,
  PictureKey,
  Question,
} from '../types/api.generated';
import {
  findSliderStep,
  formatAnswer,
  isChoiceQuestion,
  isOptionSelected,
  listSelectedOptions,
  type DraftAnswers,
} from './intakeAnswers';

interface FlaggedAnswer {
  label: string;
  pictureKey: PictureKey;
  notice: DoctorNotice;
}

/** A doctor-first notice with the answers that raised it. */
export interface AnswerNotice {
  notice: DoctorNotice;
  flaggedAnswers: FlaggedAnswer[];
}

function listFlaggedAnswers(
  question: Question,
  answers: DraftAnswers,
): FlaggedAnswer[] {
  if (question.type === 'slider') {
    const notice = findSliderStep(question, answers[question.key])?.notice;
    const label = formatAnswer(question, answers);
    return notice ? [{ label, pictureKey: question.pictureKey, notice }] : [];
  }
  return listSelectedOptions(question, answers)
    .filter(
      ({ noticeCondition: condition }) =>
        condition === null ||
        isOptionSelected(answers[condition.questionKey], condition.optionKey),
    )
    .flatMap(({ label, pictureKey, notice }) =>
      notice ? [{ label, pictureKey, notice }] : [],
    );
}

export function findAnswerNotice(
  question: Question,
  answers: DraftAnswers,
): AnswerNotice | null {
  const flaggedAnswers = listFlaggedAnswers(question, answers);
  const combinedNotice =
    isChoiceQuestion(question) && flaggedAnswers.length > 1
      ? question.combinedNotice
      : null;
  const notice = combinedNotice ?? flaggedAnswers[0]?.notice;
  return notice ? { notice, flaggedAnswers } : null;
}

export function buildGoalTextNotice(
  notice: DoctorNotice,
  goalText: string,
): AnswerNotice {
  return {
    notice,
    flaggedAnswers: [
      { label: `“${goalText.trim()}”`, pictureKey: 'speech-balloon', notice },
    ],
  };
}

/** A message names the answer that raised it, so it identifies that answer's notice. */
export function listNoticeMessages({ flaggedAnswers }: AnswerNotice): string[] {
  return flaggedAnswers.map(({ notice }) => notice.message);
}
