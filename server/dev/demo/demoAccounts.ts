import type { IntakeAnswers } from '../../src/content/intakeAnswers.ts';
import { buildAnswers } from '../../test/support/intakeBuilders.ts';

export const DEMO_ACCOUNT_KEYS = [
  'free-member',
  'day-3',
  'day-12-red-flag',
  'day-60-patterns',
] as const;

export type DemoAccountKey = (typeof DEMO_ACCOUNT_KEYS)[number];

export interface DemoAccount {
  email: string;
  /** Selects the diary's random values. */
  seed: string;
  answers: IntakeAnswers;
  /** Null for an account with no subscription. */
  planDay: number | null;
  isTodayLogged: boolean;
}

export const DEMO_ACCOUNTS: Record<DemoAccountKey, DemoAccount> = {
  'free-member': {
    email: 'free-member@example.com',
    seed: 'free-member',
    planDay: null,
    isTodayLogged: false,
    answers: buildAnswers({
      symptoms: ['bloating', 'gas'],
      gas: 5,
      symptomTiming: ['after_meals'],
      suspectedFoods: ['dairy'],
      lifestyleFactors: ['fast_eating', 'carbonated_drinks'],
      triedRemedies: ['probiotics'],
      completedTrials: ['probiotics'],
    }),
  },
  'day-3': {
    email: 'day-3@example.com',
    seed: 'day-3',
    planDay: 3,
    isTodayLogged: false,
    answers: buildAnswers({
      symptoms: ['bloating', 'constipation'],
      gas: 4,
      energy: 5,
      stoolPattern: 'hard',
      symptomTiming: ['evening'],
      suspectedFoods: ['onion_garlic'],
      lifestyleFactors: ['low_fluids', 'skipped_meals'],
      triedRemedies: ['probiotics', 'inulin'],
      worseningRemedies: ['inulin'],
      completedTrials: ['probiotics'],
      goalText: 'Feel comfortable after dinner',
    }),
  },
  'day-12-red-flag': {
    email: 'day-12-red-flag@example.com',
    seed: 'day-12',
    planDay: 12,
    isTodayLogged: false,
    answers: buildAnswers({
      symptoms: ['bloating', 'cramps'],
      bloating: 5,
      pain: 6,
      energy: 4,
      stoolPattern: 'mixed',
      symptomTiming: ['under_stress'],
      warningSigns: ['blood_in_stool'],
      lifestyleFactors: ['high_caffeine', 'short_sleep'],
      stressLevel: 7,
    }),
  },
  'day-60-patterns': {
    email: 'day-60-patterns@example.com',
    // With this seed both patterns are clear by the day 29 review, whatever weekday day 1 is.
    seed: 'patterns-178',
    planDay: 60,
    isTodayLogged: true,
    answers: buildAnswers({
      symptoms: ['bloating', 'gas', 'cramps'],
      bloating: 7,
      gas: 6,
      pain: 5,
      energy: 4,
      symptomTiming: ['after_meals', 'evening'],
      suspectedFoods: ['onion_garlic'],
      lifestyleFactors: ['low_activity'],
      triedRemedies: ['probiotics'],
      completedTrials: ['probiotics'],
      goalText: 'Get through an evening without feeling swollen',
    }),
  },
};
