import { MAX_GOAL_TEXT_LENGTH, type IntakeAnswers } from './intakeAnswers.ts';
import type { PictureKey } from './pictures.ts';
import {
  AGE_BAND_OPTIONS,
  CONDITION_OPTIONS,
  DIETARY_RESTRICTION_OPTIONS,
  DURATION_OPTIONS,
  LIFESTYLE_OPTIONS,
  MEDICATION_OPTIONS,
  PREGNANCY_OPTIONS,
  REMEDY_OPTIONS,
  STOOL_PATTERN_OPTIONS,
  SUSPECTED_FOOD_OPTIONS,
  SYMPTOM_OPTIONS,
  TIMING_OPTIONS,
  WARNING_SIGN_OPTIONS,
  type OptionContent,
} from './questionOptions.ts';
import type { ScoreKey } from './scoreScales.ts';

export type QuestionKey = keyof IntakeAnswers;

interface QuestionText {
  title: string;
  hint: string;
  whyWeAsk?: string;
}

export interface ChoiceQuestionContent extends QuestionText {
  key: QuestionKey;
  type: 'single' | 'multi';
  options: Record<string, OptionContent>;
  noneLabel?: string;
  optionsFrom?: QuestionKey;
  optionsExcludedBy?: QuestionKey[];
}

interface SliderQuestionContent extends QuestionText {
  key: ScoreKey;
  type: 'slider';
  pictureKey: PictureKey;
}

interface TextQuestionContent extends QuestionText {
  key: 'goalText';
  type: 'text';
  placeholder: string;
  suggestions: { label: string; pictureKey: PictureKey }[];
  maxLength: number;
}

export type QuestionContent =
  ChoiceQuestionContent | SliderQuestionContent | TextQuestionContent;

const NONE_LABEL = 'None of these';

const SYMPTOM_QUESTIONS: QuestionContent[] = [
  {
    key: 'symptoms',
    type: 'multi',
    title: 'What has been bothering you?',
    hint: 'Think about the last month. Pick all that apply.',
    options: SYMPTOM_OPTIONS,
  },
  {
    key: 'bloating',
    type: 'slider',
    title: 'How much bloating do you have?',
    hint: 'Think of a typical day in the last month.',
    pictureKey: 'balloon',
  },
  {
    key: 'gas',
    type: 'slider',
    title: 'And how much gas?',
    hint: 'Everyone has some. Rate how much it bothers you.',
    pictureKey: 'dashing-away',
  },
  {
    key: 'pain',
    type: 'slider',
    title: 'How much belly pain do you have?',
    hint: 'Count cramps and aches on a typical day.',
    pictureKey: 'high-voltage',
  },
  {
    key: 'energy',
    type: 'slider',
    title: 'How is your energy?',
    hint: 'On this one, higher is better.',
    pictureKey: 'battery',
  },
  {
    key: 'stoolPattern',
    type: 'single',
    title: 'What are your stools usually like?',
    hint: 'Pick the closest match.',
    whyWeAsk:
      'It is the best everyday clue to how fast your gut moves. What helps a slow gut can upset a fast one.',
    options: STOOL_PATTERN_OPTIONS,
  },
  {
    key: 'symptomTiming',
    type: 'multi',
    title: 'When do you tend to feel worse?',
    hint: 'Pick any pattern you have noticed.',
    options: TIMING_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'symptomDuration',
    type: 'single',
    title: 'How long has this been going on?',
    hint: 'If something changed recently, count from the change.',
    options: DURATION_OPTIONS,
  },
  {
    key: 'warningSigns',
    type: 'multi',
    title: 'Have you noticed any of these?',
    hint: 'Even once in the last few months counts.',
    whyWeAsk:
      'These often have a simple cause, but only a doctor can tell. We would rather say so than guess.',
    options: WARNING_SIGN_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'suspectedFoods',
    type: 'multi',
    title: 'Do any foods seem to set you off?',
    hint: 'A hunch is enough. Pick all that apply.',
    options: SUSPECTED_FOOD_OPTIONS,
    noneLabel: NONE_LABEL,
  },
];

const HISTORY_QUESTIONS: QuestionContent[] = [
  {
    key: 'ageBand',
    type: 'single',
    title: 'How old are you?',
    hint: 'A range is all we need.',
    whyWeAsk: 'Age changes which symptoms are worth showing to a doctor.',
    options: AGE_BAND_OPTIONS,
  },
  {
    key: 'pregnancy',
    type: 'single',
    title: 'Are you pregnant or breastfeeding?',
    hint: 'We ask everyone.',
    whyWeAsk:
      'Some supplements and diets are not a good fit at these times, so we leave them out.',
    options: PREGNANCY_OPTIONS,
  },
  {
    key: 'conditions',
    type: 'multi',
    title: 'Do you have any of these conditions?',
    hint: 'Pick any that a doctor has diagnosed.',
    whyWeAsk:
      'Advice that suits most people can be wrong with some conditions. Knowing yours lets us steer around it.',
    options: CONDITION_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'prescriptionMedications',
    type: 'multi',
    title: 'Do you take any prescription medicines?',
    hint: 'Pick all that you take now.',
    whyWeAsk:
      'Supplements can change how a medicine works. We will never suggest stopping a prescription.',
    options: MEDICATION_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'dietaryRestrictions',
    type: 'multi',
    title: 'Any allergies, or foods you never eat?',
    hint: 'We will keep them out of your plan.',
    options: DIETARY_RESTRICTION_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'lifestyleFactors',
    type: 'multi',
    title: 'Which of these sound like your week?',
    hint: 'No judgment. Pick all that apply.',
    whyWeAsk:
      'How you eat, drink, move and sleep can matter as much as what is on your plate.',
    options: LIFESTYLE_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'stressLevel',
    type: 'slider',
    title: 'How stressed have you felt lately?',
    hint: 'Think about the last two weeks.',
    whyWeAsk:
      'Your symptoms are real. The gut and brain share nerves, so stress can make them stronger.',
    pictureKey: 'brain',
  },
];

const REMEDY_QUESTIONS: QuestionContent[] = [
  {
    key: 'triedRemedies',
    type: 'multi',
    title: 'What have you already tried?',
    hint: 'Every attempt tells us something, even a short one.',
    options: REMEDY_OPTIONS,
    noneLabel: NONE_LABEL,
  },
  {
    key: 'helpfulRemedies',
    type: 'multi',
    title: 'Did anything help?',
    hint: 'Even a little counts.',
    options: REMEDY_OPTIONS,
    noneLabel: NONE_LABEL,
    optionsFrom: 'triedRemedies',
  },
  {
    key: 'worseningRemedies',
    type: 'multi',
    title: 'Did anything make things worse?',
    hint: 'We will not suggest it again.',
    options: REMEDY_OPTIONS,
    noneLabel: NONE_LABEL,
    optionsFrom: 'triedRemedies',
    optionsExcludedBy: ['helpfulRemedies'],
  },
  {
    key: 'completedTrials',
    type: 'multi',
    title: 'What did you keep up for four weeks or more?',
    hint: 'A shorter try may have ended before it could work.',
    options: REMEDY_OPTIONS,
    noneLabel: NONE_LABEL,
    optionsFrom: 'triedRemedies',
    optionsExcludedBy: ['helpfulRemedies', 'worseningRemedies'],
  },
  {
    key: 'goalText',
    type: 'text',
    title: 'What would feeling better let you do?',
    hint: 'This one is optional. You can also add anything else you want us to know.',
    placeholder: 'In your own words',
    suggestions: [
      {
        label: 'Eat out without worrying',
        pictureKey: 'fork-and-knife-with-plate',
      },
      { label: 'Feel comfortable in my clothes', pictureKey: 'relieved-face' },
      { label: 'Travel with ease', pictureKey: 'airplane' },
      { label: 'Have more energy', pictureKey: 'sun' },
    ],
    maxLength: MAX_GOAL_TEXT_LENGTH,
  },
];

export const QUESTIONS = [
  ...SYMPTOM_QUESTIONS.map(question => ({
    ...question,
    sectionTitle: 'Symptoms',
  })),
  ...HISTORY_QUESTIONS.map(question => ({
    ...question,
    sectionTitle: 'History',
  })),
  ...REMEDY_QUESTIONS.map(question => ({
    ...question,
    sectionTitle: 'Tried remedies',
  })),
];
