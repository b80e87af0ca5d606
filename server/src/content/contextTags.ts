import type { PictureKey } from './pictures.ts';

// Tag keys are stored in users' check-ins: add keys freely, but never rename or remove one.
export const CONTEXT_TAG_KEYS = [
  'stress',
  'poor_sleep',
  'alcohol',
  'dairy',
  'late_meal',
  'ate_out',
  'travel',
  'period',
] as const;

export type ContextTagKey = (typeof CONTEXT_TAG_KEYS)[number];

interface ContextTag {
  label: string;
  /** A noun phrase that completes "days with …". */
  phrase: string;
  pictureKey: PictureKey;
}

export const CONTEXT_TAGS: Record<ContextTagKey, ContextTag> = {
  stress: {
    label: 'Stress',
    phrase: 'stress',
    pictureKey: 'cloud-with-lightning',
  },
  poor_sleep: { label: 'Poor sleep', phrase: 'poor sleep', pictureKey: 'zzz' },
  alcohol: { label: 'Alcohol', phrase: 'alcohol', pictureKey: 'wine-glass' },
  dairy: { label: 'Dairy', phrase: 'dairy', pictureKey: 'glass-of-milk' },
  late_meal: {
    label: 'Late meal',
    phrase: 'a late meal',
    pictureKey: 'crescent-moon',
  },
  ate_out: {
    label: 'Ate out',
    phrase: 'a meal out',
    pictureKey: 'fork-and-knife-with-plate',
  },
  travel: { label: 'Travel', phrase: 'travel', pictureKey: 'airplane' },
  period: {
    label: 'Period',
    phrase: 'your period',
    pictureKey: 'drop-of-blood',
  },
};
