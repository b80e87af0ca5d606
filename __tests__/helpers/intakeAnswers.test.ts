import {
  dropInvalidAnswers,
  formatAnswer,
  listAvailableOptions,
  toggleOption,
  findAnswerError,
} from '../../src/helpers/intakeAnswers';
import { getQuestion, QUESTIONS } from '../support/questionnaireBuilders';

it.each([
  [undefined, ['ginger']],
  [[], ['ginger']],
  [['inulin'], ['inulin', 'ginger']],
  [['inulin', 'ginger'], ['inulin']],
  [['ginger'], undefined],
])('toggles an option in %j to %j', (answer, expectedAnswer) => {
  expect(toggleOption(answer, 'ginger')).toEqual(expectedAnswer);
});

it('offers only the tried remedies that have no outcome yet', () => {
  const answers = {
    triedRemedies: ['ginger', 'inulin'],
    helpfulRemedies: ['ginger'],
  };

  const options = listAvailableOptions(
    getQuestion('worseningRemedies'),
    answers,
  );

  expect(options.map(option => option.key)).toEqual(['inulin']);
});

describe('dropInvalidAnswers', () => {
  it.each([
    [
      'drops a remedy that is no longer tried',
      ['ginger'],
      ['ginger', 'inulin'],
      ['ginger'],
    ],
    [
      'leaves an emptied selection unanswered',
      ['ginger'],
      ['inulin'],
      undefined,
    ],
    ['keeps "None of these"', ['ginger'], [], []],
    ['drops the answer to a skipped question', [], [], undefined],
  ])('%s', (_title, triedRemedies, helpfulRemedies, expectedAnswer) => {
    const answers = dropInvalidAnswers(QUESTIONS, {
      triedRemedies,
      helpfulRemedies,
    });

    expect(answers.helpfulRemedies).toEqual(expectedAnswer);
  });

  it('drops a worsening remedy that is now marked as helpful', () => {
    const answers = dropInvalidAnswers(QUESTIONS, {
      triedRemedies: ['ginger', 'inulin'],
      helpfulRemedies: ['ginger'],
      worseningRemedies: ['ginger', 'inulin'],
    });

    expect(answers.worseningRemedies).toEqual(['inulin']);
  });
});

it.each([
  ['a score of 0', 'pain', 0],
  ['"None of these"', 'warningSigns', []],
  ['no goal', 'goalText', undefined],
  ['200 characters and surrounding spaces', 'goalText', ` ${'a'.repeat(200)} `],
])('accepts %s', (_title, questionKey, answer) => {
  expect(findAnswerError(getQuestion(questionKey), answer)).toBeUndefined();
});

it.each([
  ['pain', undefined, 'Pick a number to continue.'],
  ['ageBand', undefined, 'Pick an answer to continue.'],
  ['goalText', 'a'.repeat(201), 'Keep this to 200 characters or fewer.'],
])(
  'explains an invalid answer to %s',
  (questionKey, answer, expectedMessage) => {
    expect(findAnswerError(getQuestion(questionKey), answer)).toBe(
      expectedMessage,
    );
  },
);

it.each([
  ['pain', 0, 'Mild, 0 of 10'],
  ['triedRemedies', ['inulin', 'ginger'], 'ginger, inulin'],
  ['triedRemedies', [], 'None of these'],
  ['triedRemedies', undefined, 'Not answered'],
  ['goalText', ' ', 'Skipped'],
])('formats the %s answer %j as "%s"', (questionKey, answer, expectedText) => {
  expect(
    formatAnswer(getQuestion(questionKey), { [questionKey]: answer }),
  ).toBe(expectedText);
});
