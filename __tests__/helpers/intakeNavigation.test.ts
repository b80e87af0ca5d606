import fastCheck from 'fast-check';
import { setAnswer } from '../../src/helpers/intakeDraft';
import {
  openNextStep,
  openPreviousStep,
  openResult,
  openReview,
} from '../../src/helpers/intakeNavigation';
import { buildDraft, QUESTIONS } from '../support/questionnaireBuilders';

function getQuestionKey(draft) {
  return QUESTIONS[draft.questionIndex].key;
}

it('keeps the step number when going back', () => {
  const draft = openPreviousStep(
    QUESTIONS,
    buildDraft({ questionKey: 'ageBand' }),
  );

  expect(draft).toMatchObject({ questionIndex: 2, maxStepShown: 4 });
});

it('jumps forward over questions with no option left', () => {
  const draft = openNextStep(
    QUESTIONS,
    buildDraft({ questionKey: 'triedRemedies' }),
  );

  expect(draft).toMatchObject({ questionIndex: 7, maxStepShown: 8 });
});

it('goes back over questions with no option left', () => {
  const draft = openPreviousStep(
    QUESTIONS,
    buildDraft({ questionKey: 'goalText' }),
  );

  expect(getQuestionKey(draft)).toBe('triedRemedies');
});

it('has no step before the first question', () => {
  expect(
    openPreviousStep(QUESTIONS, buildDraft({ questionKey: 'pain' })),
  ).toBeNull();
});

it.each([
  ['result', 'question'],
  ['review', 'result'],
  ['edit', 'review'],
])('goes back from the %s view to the %s view', (view, expectedView) => {
  expect(openPreviousStep(QUESTIONS, buildDraft({ view })).view).toBe(
    expectedView,
  );
});

it('goes back from a review that was opened early to its question', () => {
  const draft = buildDraft({ view: 'review', questionKey: 'ageBand' });

  expect(openPreviousStep(QUESTIONS, draft)).toMatchObject({
    view: 'question',
    questionIndex: 3,
  });
});

it('returns to the review after an edit', () => {
  const draft = buildDraft({ view: 'edit', questionKey: 'pain' });

  expect(openNextStep(QUESTIONS, draft).view).toBe('review');
});

it('asks the dependent questions again after an edit', () => {
  const draft = buildDraft({
    view: 'edit',
    questionKey: 'triedRemedies',
    answers: { triedRemedies: ['ginger'] },
  });

  expect(getQuestionKey(openNextStep(QUESTIONS, draft))).toBe(
    'helpfulRemedies',
  );
});

it.each([
  ['an unanswered question', { pain: undefined }, 0],
  ['an unacknowledged notice', { warningSigns: ['weight_loss'] }, 2],
  ['an answer that ends the intake', { ageBand: 'under_18' }, 3],
])('opens %s in place of the result', (_title, answers, questionIndex) => {
  const draft = openResult(QUESTIONS, buildDraft({ view: 'review', answers }));

  expect(draft).toMatchObject({ view: 'edit', questionIndex });
});

it('never lowers the step number in any sequence of actions', () => {
  const actionArbitrary = fastCheck.constantFrom(
    draft => openNextStep(QUESTIONS, draft),
    draft => openPreviousStep(QUESTIONS, draft) ?? draft,
    draft => setAnswer(QUESTIONS, draft, 'triedRemedies', ['ginger']),
    draft => setAnswer(QUESTIONS, draft, 'triedRemedies', []),
    openReview,
  );

  fastCheck.assert(
    fastCheck.property(
      fastCheck.array(actionArbitrary, { minLength: 30 }),
      actions => {
        let draft = buildDraft({ questionKey: 'pain' });
        for (const applyAction of actions) {
          const { maxStepShown } = draft;
          draft = applyAction(draft);
          expect(draft.maxStepShown).toBeGreaterThanOrEqual(maxStepShown);
        }
      },
    ),
  );
});
