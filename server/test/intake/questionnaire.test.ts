import { expect, it } from 'vitest';
import type {
  Question,
  QuestionOption,
  SliderStep,
} from '../../src/modules/intake/questionnaire.schemas.ts';
import { buildTextNotice } from '../../src/modules/triage/textNotice.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();
const { questions } = (await server.visitor.get('/questionnaire')).body;

function getQuestion(key: string) {
  return questions.find((question: Question) => question.key === key);
}

function getOption(questionKey: string, optionKey: string) {
  return getQuestion(questionKey).options.find(
    (option: QuestionOption) => option.key === optionKey,
  );
}

function listQuestionKeys(isMatch: (question: Question) => boolean) {
  return questions.filter(isMatch).map((question: Question) => question.key);
}

it('serves a visitor one question for each of the 22 answers', () => {
  expect(questions).toHaveLength(22);
  expect(listQuestionKeys(() => true)).toEqual(Object.keys(buildAnswers()));
});

it('offers "None of these" in every multi choice except symptoms', () => {
  expect(
    listQuestionKeys(
      question => question.type === 'multi' && question.noneLabel === null,
    ),
  ).toEqual(['symptoms']);
});

it.each([
  'stoolPattern',
  'warningSigns',
  'ageBand',
  'pregnancy',
  'conditions',
  'prescriptionMedications',
])('explains why it asks about %s', key => {
  expect(getQuestion(key).whyWeAsk).toEqual(expect.any(String));
});

it('has a word for each slider value', () => {
  expect(
    getQuestion('pain')
      .steps.map((step: SliderStep) => step.label)
      .join(' '),
  ).toBe(
    'None Slight Slight Mild Mild Moderate Moderate Strong Severe Severe Severe',
  );
});

it.each([
  ['pain', [8, 9, 10]],
  ['bloating', []],
])('attaches a notice to the %s values %j', (key, expectedValues) => {
  const steps: SliderStep[] = getQuestion(key).steps;

  expect(
    steps.filter(step => step.notice !== null).map(step => step.value),
  ).toEqual(expectedValues);
});

it('attaches a notice to every warning sign, condition and medication', () => {
  expect(
    listQuestionKeys(
      question =>
        'options' in question &&
        question.options.every(option => option.notice !== null),
    ),
  ).toEqual(['warningSigns', 'conditions', 'prescriptionMedications']);
});

it.each([
  ['warningSigns', 'blood_in_stool', 'doctor', 'blood in your stool'],
  ['pregnancy', 'pregnant', 'precaution', 'you are pregnant'],
  ['pregnancy', 'breastfeeding', 'precaution', 'you are breastfeeding'],
  ['conditions', 'kidney_disease', 'precaution', 'you have kidney disease'],
])(
  'words the notice of %s %s for the level %s',
  (questionKey, optionKey, level, phrase) => {
    expect(getOption(questionKey, optionKey)).toMatchObject({
      notice: { level, message: expect.stringContaining(phrase) },
      noticeCondition: null,
    });
  },
);

it.each([
  ['pregnancy', 'no'],
  ['ageBand', '35_to_50'],
  ['symptomDuration', 'over_2_years'],
])('attaches no notice to %s %s', (questionKey, optionKey) => {
  expect(getOption(questionKey, optionKey).notice).toBeNull();
});

it.each([
  [
    'ageBand',
    'over_50',
    { questionKey: 'symptomDuration', optionKey: 'under_6_months' },
  ],
  [
    'symptomDuration',
    'under_6_months',
    { questionKey: 'ageBand', optionKey: 'over_50' },
  ],
])(
  'makes the notice of %s %s depend on the other answer',
  (questionKey, optionKey, noticeCondition) => {
    expect(getOption(questionKey, optionKey)).toMatchObject({
      notice: { level: 'doctor' },
      noticeCondition,
    });
  },
);

it('ends the intake for under_18', () => {
  expect(getOption('ageBand', 'under_18').exit.title).toBe(
    'Lovage is made for adults',
  );
});

it.each([
  ['helpfulRemedies', []],
  ['worseningRemedies', ['helpfulRemedies']],
  ['completedTrials', ['helpfulRemedies', 'worseningRemedies']],
])('limits %s to the tried remedies outside %j', (key, optionsExcludedBy) => {
  expect(getQuestion(key)).toMatchObject({
    optionsFrom: 'triedRemedies',
    optionsExcludedBy,
  });
});

it('limits goalText to 200 characters', () => {
  expect(getQuestion('goalText').maxLength).toBe(200);
});

it('has a combined notice for every multi choice whose options raise one', () => {
  expect(
    listQuestionKeys(
      question =>
        question.type === 'multi' &&
        question.combinedNotice === null &&
        question.options.some(option => option.notice !== null),
    ),
  ).toEqual([]);
});

it('suggests no goal that raises a notice', () => {
  const { suggestions } = getQuestion('goalText');

  expect(
    suggestions.map(({ label }: { label: string }) => buildTextNotice(label)),
  ).toEqual([null, null, null, null]);
});
