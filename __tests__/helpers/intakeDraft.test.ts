import {
  createRedoDraft,
  requiresAcknowledgment,
  setAnswer,
} from '../../src/helpers/intakeDraft';
import { findAnswerNotice } from '../../src/helpers/intakeNotices';
import {
  buildDraft,
  getQuestion,
  QUESTIONS,
} from '../support/questionnaireBuilders';

it('renews the claim id when an answer changes', () => {
  const draft = buildDraft();

  expect(setAnswer(QUESTIONS, draft, 'pain', 3).id).not.toBe(draft.id);
});

it('withdraws a submitted draft when an answer changes', () => {
  const draft = buildDraft({ isSubmitted: true });

  expect(setAnswer(QUESTIONS, draft, 'pain', 3).isSubmitted).toBe(false);
});

it('starts a redo with no answer to the questions that were skipped', () => {
  const draft = createRedoDraft(QUESTIONS, {
    triedRemedies: [],
    helpfulRemedies: [],
  });

  expect(draft.answers).toEqual({ triedRemedies: [] });
});

it.each([
  [['blood_in_stool'], false],
  [['blood_in_stool', 'weight_loss'], true],
])(
  'asks a redo to acknowledge only new warning signs: %j',
  (warningSigns, isExpected) => {
    const draft = createRedoDraft(QUESTIONS, {
      warningSigns: ['blood_in_stool'],
    });

    const notice = findAnswerNotice(getQuestion('warningSigns'), {
      warningSigns,
    });

    expect(requiresAcknowledgment(draft, notice)).toBe(isExpected);
  },
);
