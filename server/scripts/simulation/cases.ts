import type { Effect, Scenario } from './diaryGenerator.ts';

export interface PowerCase {
  name: string;
  /** `points` is a magnitude: a tag raises symptoms, and other factors lower them. */
  effect: Omit<Effect, 'factorKey'>;
  dayCount: number;
  /** The target detection rate when the factor is a habit. */
  minPercentage?: number;
}

export const MAX_FALSE_POSITIVE_PERCENTAGE = 3.5;
export const NULL_DAY_COUNTS = [28, 56, 84, 182];
export const CUMULATIVE_WEEK_COUNT = 12;

/** Scenarios in which no factor has an effect. */
export const NULL_SCENARIOS: Record<string, Scenario> = {
  'No effect': {},
  'Steady recovery': { recoveryPoints: 3 },
  'Mid-way start': { recoveryPoints: 3, lateFactorKey: 'supplement_1' },
  'Weekend effects': { weekendPoints: 1, weekendPrevalenceShift: 0.3 },
  'Streaky adherence': { repeatProbability: 0.8 },
};

export const POWER_CASES: PowerCase[] = [
  { name: '2 points', effect: { points: 2 }, dayCount: 56, minPercentage: 82 },
  { name: '2 points', effect: { points: 2 }, dayCount: 84, minPercentage: 95 },
  {
    name: '1.5 points',
    effect: { points: 1.5 },
    dayCount: 56,
    minPercentage: 50,
  },
  {
    name: '1.5 points',
    effect: { points: 1.5 },
    dayCount: 84,
    minPercentage: 75,
  },
  {
    name: '1.5 points, next day',
    effect: { points: 1.5, lagDays: 1 },
    dayCount: 84,
    minPercentage: 67,
  },
  {
    name: '2 points, bloating only',
    effect: { points: 2, symptoms: ['bloating'] },
    dayCount: 84,
  },
];
