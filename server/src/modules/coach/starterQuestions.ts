import { daysInWeek } from 'date-fns/constants';
import {
  SYMPTOM_PHRASES,
  TIMING_PHRASES,
} from '../../content/answerPhrases.ts';
import type {
  IntakeAnswers,
  SuspectedFood,
} from '../../content/intakeAnswers.ts';
import { SYMPTOM_OPTIONS } from '../../content/questionOptions.ts';
import { isRestrictionUnsafe } from '../intake/dietSafety.ts';
import { requiresDoctorVisit } from '../intake/redFlags.ts';
import type { Plan } from '../plan/plan.schemas.ts';
import type { StarterQuestion } from './coach.schemas.ts';

const MAX_QUESTION_COUNT = 4;

const FOOD_QUESTIONS: Record<SuspectedFood, StarterQuestion> = {
  dairy: { text: 'Could milk be bothering me?', pictureKey: 'glass-of-milk' },
  wheat: { text: 'Could bread be bothering me?', pictureKey: 'bread' },
  onion_garlic: { text: 'Is garlic OK for me?', pictureKey: 'garlic' },
  legumes: { text: 'Are lentils OK for me?', pictureKey: 'beans' },
  fruit: { text: 'Are apples OK for me?', pictureKey: 'red-apple' },
  sweeteners: { text: 'Is sugar-free gum OK for me?', pictureKey: 'candy' },
  fatty: { text: 'Could fries be bothering me?', pictureKey: 'french-fries' },
  spicy: { text: 'Is hot sauce OK for me?', pictureKey: 'hot-pepper' },
};
const DOCTOR_QUESTION: StarterQuestion = {
  text: 'What should I tell my doctor?',
  pictureKey: 'stethoscope',
};
const FOCUS_QUESTION: StarterQuestion = {
  text: 'What should I focus on?',
  pictureKey: 'bullseye',
};
const PROGRESS_QUESTION: StarterQuestion = {
  text: 'How am I doing so far?',
  pictureKey: 'bar-chart',
};

function buildSymptomQuestion({
  symptoms: [symptom],
  symptomTiming,
}: IntakeAnswers): StarterQuestion | null {
  if (symptom === undefined) {
    return null;
  }
  const [timing] = symptomTiming;
  const suffix =
    timing === undefined
      ? ''
      : ` ${TIMING_PHRASES[timing].replace('your', 'my')}`;
  return {
    text: `What can ease ${SYMPTOM_PHRASES[symptom]}${suffix}?`,
    pictureKey: SYMPTOM_OPTIONS[symptom].pictureKey,
  };
}

function buildFoodQuestion(answers: IntakeAnswers): StarterQuestion | null {
  const [suspectedFood] = answers.suspectedFoods;
  return suspectedFood === undefined || isRestrictionUnsafe(answers)
    ? null
    : FOOD_QUESTIONS[suspectedFood];
}

function buildSupplementQuestion({ items }: Plan): StarterQuestion | null {
  const item = items.find(({ kind }) => kind === 'supplement');
  return item === undefined
    ? null
    : {
        text: `Why is the ${item.title.toLowerCase()} in my plan?`,
        pictureKey: item.pictureKey,
      };
}

export function buildStarterQuestions(
  answers: IntakeAnswers,
  plan: Plan,
): StarterQuestion[] {
  return [
    requiresDoctorVisit(answers) ? DOCTOR_QUESTION : null,
    buildSymptomQuestion(answers),
    buildFoodQuestion(answers),
    buildSupplementQuestion(plan),
    plan.planDay > daysInWeek ? PROGRESS_QUESTION : null,
    FOCUS_QUESTION,
  ]
    .filter(question => question !== null)
    .slice(0, MAX_QUESTION_COUNT);
}
