import type { PhaseKey } from '../phases.ts';

export const PHASE_INTRODUCTIONS: Record<PhaseKey, string> = {
  foundation: 'Foundation steadies the basics.',
  rebalance:
    'Rebalance builds on the basics and tries one new thing at a time.',
  maintenance: 'Maintenance keeps what works and lets go of the rest.',
};

/** What the end of a trial says, by how its metric moved. `unknown` stands alone, and the others follow the measurement. */
export const TRIAL_CONCLUSIONS = {
  restriction: {
    improving:
      'That is better than before, and bringing the food back is the real test.',
    steady: 'Cutting back made no clear difference.',
    worse: 'Cutting back did not help.',
    unknown:
      'The time is up. Your check-ins cannot show what it changed, so go by how you felt.',
  },
  reintroduction: {
    improving:
      'You did well with the food back, so there is no reason to avoid it.',
    steady:
      'Having the food back made no clear difference, so keep eating what sits well.',
    worse:
      'Things slipped with the food back, so smaller servings may suit you better.',
    unknown: 'This test is done. Keep eating whatever amount sat well.',
  },
  withdrawal: {
    improving: 'You did well without it, so it stays off your list.',
    steady: 'You held steady without it, so it stays off your list.',
    worse: 'That is a step back from when you were taking it.',
    unknown:
      'There are too few check-ins to tell how it went. If you missed it, you can add it back in Track.',
  },
};

export type TrialKind = keyof typeof TRIAL_CONCLUSIONS;
