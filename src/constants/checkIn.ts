import type {
  ContextTagKey,
  DoctorNotice,
  Mood,
  PictureKey,
} from '../types/api.generated';
import { MAX_SCORE, type Metric } from './metrics';

/** The days of check-ins, up to today, that the app keeps. */
export const CHECK_IN_HISTORY_DAY_COUNT = 42;

export const MAX_NOTE_LENGTH = 500;

export const SEVERE_PAIN_SCORE = 8;

export const SEVERE_PAIN_NOTICE: DoctorNotice = {
  level: 'doctor',
  title: 'Speak with a doctor today',
  message:
    'Pain this strong needs checking. If it came on suddenly, keeps getting worse, or comes with fever, vomiting or blood, get emergency care now.',
};

/** Highest first. The intake's sliders use the same words. */
const SCORE_BANDS = [
  { minScore: SEVERE_PAIN_SCORE, symptom: 'Severe', energy: 'Great' },
  { minScore: 7, symptom: 'Strong', energy: 'Good' },
  { minScore: 5, symptom: 'Moderate', energy: 'OK' },
  { minScore: 3, symptom: 'Mild', energy: 'Low' },
  { minScore: 1, symptom: 'Slight', energy: 'Very low' },
];
const ZERO_BAND = { symptom: 'None', energy: 'Drained' };

export function getScoreWord(metric: Metric, score: number): string {
  const band =
    SCORE_BANDS.find(({ minScore }) => score >= minScore) ?? ZERO_BAND;
  return metric === 'energy' ? band.energy : band.symptom;
}

/** Returns "None to severe". */
export function describeScale(metric: Metric): string {
  return `${getScoreWord(metric, 0)} to ${getScoreWord(metric, MAX_SCORE).toLowerCase()}`;
}

/** The Bristol scale. */
export const STOOL_TYPES = [1, 2, 3, 4, 5, 6, 7];

const STOOL_DESCRIPTIONS = [
  'hard pellets',
  'firm and lumpy',
  'firm with cracks',
  'smooth and soft',
  'soft pieces',
  'mushy',
  'watery',
];

/** Returns "Type 4: smooth and soft". */
export function describeStoolType(stoolType: number): string {
  return [`Type ${stoolType}`, STOOL_DESCRIPTIONS[stoolType - 1]].join(': ');
}

export const MOODS: Mood[] = ['low', 'ok', 'good'];

export const MOOD_LABELS: Record<Mood, string> = {
  low: 'Low',
  ok: 'OK',
  good: 'Good',
};

export const CONTEXT_TAGS: Record<
  ContextTagKey,
  { label: string; pictureKey: PictureKey }
> = {
  poor_sleep: { label: 'Poor sleep', pictureKey: 'zzz' },
  stress: { label: 'Stress', pictureKey: 'cloud-with-lightning' },
  alcohol: { label: 'Alcohol', pictureKey: 'wine-glass' },
  dairy: { label: 'Dairy', pictureKey: 'glass-of-milk' },
  late_meal: { label: 'Late meal', pictureKey: 'crescent-moon' },
  ate_out: { label: 'Ate out', pictureKey: 'fork-and-knife-with-plate' },
  travel: { label: 'Travel', pictureKey: 'airplane' },
  period: { label: 'Period', pictureKey: 'drop-of-blood' },
};

export const CONTEXT_TAG_KEYS = Object.keys(CONTEXT_TAGS) as ContextTagKey[];
