import { SeededRandom } from '../../scripts/simulation/random.ts';
import type { ContextTagKey } from '../../src/content/contextTags.ts';
import type { StoolPattern } from '../../src/content/intakeAnswers.ts';
import { MAX_SCORE } from '../../src/content/metrics.ts';
import type { CheckInWrite } from '../../src/modules/checkIns/checkIn.schemas.ts';
import type { QueuedWrite } from '../../src/modules/sync/sync.schemas.ts';
import type { DemoAccount } from './demoAccounts.ts';

/** The two real effects, in points: the habit acts on the same day, the tag on the next. */
const HELPFUL_HABIT = { key: 'post_meal_walk', prevalence: 0.6, effect: -2.2 };
const HARMFUL_TAG = {
  key: 'poor_sleep',
  prevalence: 0.25,
  effect: 2.2,
} as const;

const TAGS: { key: ContextTagKey; prevalence: number }[] = [
  HARMFUL_TAG,
  { key: 'stress', prevalence: 0.2 },
  { key: 'ate_out', prevalence: 0.15 },
];
const NOTES: Partial<Record<ContextTagKey, string>> = {
  poor_sleep: 'Up late and awake again at five.',
  stress: 'Busy day, ate lunch at my desk.',
  ate_out: 'Pasta out with friends. Felt full for hours.',
};
const REGULAR_STOOL_TYPES = [3, 4, 4, 5];
const IRREGULAR_STOOL_TYPES: Record<StoolPattern, number[]> = {
  hard: [1, 2],
  loose: [6],
  mixed: [2, 6],
  regular: [2, 3, 5],
};

const MISSED_PLAN_DAYS = [9, 23, 43];
const DEFAULT_ADHERENCE = 0.88;
const MAX_RECOVERY_POINTS = 3.6;
const RECOVERY_TIME_CONSTANT_DAYS = 35;
const SCORE_NOISE = 0.5;
/** Pain of 8 or more would raise the doctor notice. */
const MAX_PAIN_SCORE = 7;

/** Every value depends on the seed and the plan day only, never on the date. */
function createRandom(
  { seed }: DemoAccount,
  planDay: number,
  subject: string,
): SeededRandom {
  return new SeededRandom(`${seed}:${planDay}:${subject}`);
}

export function isItemCompleted(
  account: DemoAccount,
  planDay: number,
  itemKey: string,
): boolean {
  return createRandom(account, planDay, itemKey).sampleBernoulli(
    itemKey === HELPFUL_HABIT.key
      ? HELPFUL_HABIT.prevalence
      : DEFAULT_ADHERENCE,
  );
}

export function isDayLogged(account: DemoAccount, planDay: number): boolean {
  return planDay === account.planDay
    ? account.isTodayLogged
    : !MISSED_PLAN_DAYS.includes(planDay);
}

function listTags(account: DemoAccount, planDay: number): ContextTagKey[] {
  return TAGS.filter(({ key, prevalence }) =>
    createRandom(account, planDay, key).sampleBernoulli(prevalence),
  ).map(({ key }) => key);
}

/** Returns the points by which symptoms differ from the intake. The two effects average 0. */
function getSymptomOffset(account: DemoAccount, planDay: number): number {
  const recovery =
    MAX_RECOVERY_POINTS *
    (1 - Math.exp(-planDay / RECOVERY_TIME_CONSTANT_DAYS));
  const hasHabit = isItemCompleted(account, planDay, HELPFUL_HABIT.key);
  const hasTag = listTags(account, planDay - 1).includes(HARMFUL_TAG.key);
  return (
    HELPFUL_HABIT.effect * (Number(hasHabit) - HELPFUL_HABIT.prevalence) +
    HARMFUL_TAG.effect * (Number(hasTag) - HARMFUL_TAG.prevalence) -
    recovery
  );
}

function getMood(symptomOffset: number): CheckInWrite['mood'] {
  if (symptomOffset > 1) {
    return 'low';
  }
  return symptomOffset < -2 ? 'good' : 'ok';
}

export function generateCheckIn(
  account: DemoAccount,
  planDay: number,
): Omit<CheckInWrite, keyof QueuedWrite> {
  const { answers } = account;
  const random = createRandom(account, planDay, 'checkIn');
  const offset = getSymptomOffset(account, planDay);
  const tags = listTags(account, planDay);
  const stoolTypes =
    offset < -1
      ? REGULAR_STOOL_TYPES
      : IRREGULAR_STOOL_TYPES[answers.stoolPattern];

  function sampleScore(mean: number, maxScore = MAX_SCORE): number {
    const score = Math.round(mean + random.sampleNormal(SCORE_NOISE));
    return Math.min(Math.max(score, 0), maxScore);
  }

  return {
    bloating: sampleScore(answers.bloating + offset),
    gas: sampleScore(answers.gas + offset),
    pain: sampleScore(answers.pain + offset, MAX_PAIN_SCORE),
    energy: sampleScore(answers.energy - offset / 2),
    stoolType:
      stoolTypes[Math.floor(random.sampleUniform(0, stoolTypes.length))] ??
      null,
    hasNoBowelMovement: false,
    mood: getMood(offset),
    tags,
    note: tags.flatMap(tag => NOTES[tag] ?? []).join(' '),
  };
}
