import type { PictureKey } from './pictures.ts';

export const PHASE_KEYS = ['foundation', 'rebalance', 'maintenance'] as const;

export type PhaseKey = (typeof PHASE_KEYS)[number];

interface Phase {
  title: string;
  purpose: string;
  pictureKey: PictureKey;
  firstPlanDay: number;
}

export const PHASES: Record<PhaseKey, Phase> = {
  foundation: {
    title: 'Foundation',
    purpose: 'Steady the basics',
    pictureKey: 'seedling',
    firstPlanDay: 1,
  },
  rebalance: {
    title: 'Rebalance',
    purpose: 'Test what sets you off',
    pictureKey: 'herb',
    firstPlanDay: 29,
  },
  maintenance: {
    title: 'Maintenance',
    purpose: 'Keep what works',
    pictureKey: 'deciduous-tree',
    firstPlanDay: 57,
  },
};
