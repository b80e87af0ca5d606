import { createDraft } from '../../src/helpers/intakeDraft';

export function buildNotice(message) {
  return { level: 'doctor', title: 'Speak with a doctor first', message };
}

function buildOption(key, overrides = {}) {
  return {
    key,
    label: key,
    description: null,
    pictureKey: 'herb',
    notice: null,
    noticeCondition: null,
    exit: null,
    ...overrides,
  };
}

/** A question's title is its key, and so is an option's label. */
function buildQuestion(key, type, fields) {
  return {
    key,
    type,
    title: key,
    sectionTitle: 'Symptoms',
    hint: 'A hint.',
    whyWeAsk: null,
    ...fields,
  };
}

function buildChoiceQuestion(key, type, options, overrides = {}) {
  return buildQuestion(key, type, {
    options,
    noneLabel: type === 'multi' ? 'None of these' : null,
    optionsFrom: null,
    optionsExcludedBy: [],
    combinedNotice: null,
    ...overrides,
  });
}

const REMEDY_OPTIONS = [buildOption('ginger'), buildOption('inulin')];

/** One question of each kind that the server sends. */
export const QUESTIONS = [
  buildQuestion('pain', 'slider', {
    pictureKey: 'herb',
    steps: Array.from({ length: 11 }, (_step, value) => ({
      value,
      label: value >= 8 ? 'Severe' : 'Mild',
      notice: value >= 8 ? buildNotice(`Pain at ${value}.`) : null,
    })),
  }),
  buildChoiceQuestion('symptomDuration', 'single', [
    buildOption('under_6_months'),
    buildOption('over_2_years'),
  ]),
  buildChoiceQuestion(
    'warningSigns',
    'multi',
    [
      buildOption('blood_in_stool', { notice: buildNotice('Blood.') }),
      buildOption('weight_loss', { notice: buildNotice('Weight loss.') }),
    ],
    {
      combinedNotice: buildNotice('Several signs.'),
      whyWeAsk: 'Only a doctor can tell.',
    },
  ),
  buildChoiceQuestion('ageBand', 'single', [
    buildOption('under_18', {
      exit: { title: 'Made for adults', message: 'Tell a parent.' },
    }),
    buildOption('18_to_34'),
    buildOption('over_50', {
      notice: buildNotice('New symptoms.'),
      noticeCondition: {
        questionKey: 'symptomDuration',
        optionKey: 'under_6_months',
      },
    }),
  ]),
  buildChoiceQuestion('triedRemedies', 'multi', REMEDY_OPTIONS),
  buildChoiceQuestion('helpfulRemedies', 'multi', REMEDY_OPTIONS, {
    optionsFrom: 'triedRemedies',
  }),
  buildChoiceQuestion('worseningRemedies', 'multi', REMEDY_OPTIONS, {
    optionsFrom: 'triedRemedies',
    optionsExcludedBy: ['helpfulRemedies'],
  }),
  buildQuestion('goalText', 'text', {
    placeholder: 'In your own words',
    suggestions: [{ label: 'Travel with ease', pictureKey: 'airplane' }],
    maxLength: 200,
  }),
];

export function getQuestion(questionKey) {
  return QUESTIONS.find(question => question.key === questionKey);
}

/** Builds a draft at `questionKey` in which every question is answered, with no red flag. */
export function buildDraft({
  questionKey = 'goalText',
  answers = {},
  ...overrides
} = {}) {
  const questionIndex = QUESTIONS.indexOf(getQuestion(questionKey));
  return {
    ...createDraft({}),
    questionIndex,
    maxStepShown: questionIndex + 1,
    answers: {
      pain: 2,
      symptomDuration: 'over_2_years',
      warningSigns: [],
      ageBand: '18_to_34',
      triedRemedies: [],
      ...answers,
    },
    ...overrides,
  };
}

export function buildIntakeResult(overrides = {}) {
  return {
    profile: {
      key: 'bloated',
      name: 'Easily bloated',
      summary: 'You feel full. Slower meals can help.',
    },
    scores: [],
    focusAreas: [],
    pastAttempts: null,
    nextStep: {
      kind: 'try_today',
      title: 'Take a walk',
      pictureKey: 'herb',
      text: 'Ten minutes.',
      talkingPoints: [],
    },
    phases: [],
    redFlags: [],
    notice: null,
    goalTextNotice: null,
    paywallHeadline: 'Your plan is ready',
    ...overrides,
  };
}
