import type { Remedy } from '../intakeAnswers.ts';
import type { PictureKey } from '../pictures.ts';
import type { SupplementSlot } from '../supplementSlots.ts';
import {
  GINGER_RISKS,
  MAGNESIUM_RISKS,
  PEPPERMINT_RISKS,
  PROBIOTIC_RISKS,
  PSYLLIUM_RISKS,
} from './supplements.ts';
import {
  createBloodSugarRisk,
  OBSTRUCTION_RISKS,
  RESTRICTION_RISKS,
  type Contraindication,
  type Trait,
} from './traits.ts';

/** How the plan presents a remedy that the user tried before the intake. */
interface RemedyGuidance {
  title: string;
  pictureKey: PictureKey;
  /** Null for a diet. */
  slot: SupplementSlot | null;
  contraindications: Contraindication[];
  /** Shown when it helped. */
  advice: string;
  /** Why the plan never suggests it. */
  omissionReason?: string;
  /** Traits that make the diet a necessity, so the plan must never advise against it. */
  requiredByTraits?: Trait[];
}

const PRIOR_WHEAT_REDUCTION_ADVICE =
  'If you have not had a celiac test, ask your doctor about one. It only works while you are eating wheat.';

export const REMEDY_GUIDANCE: Record<Remedy, RemedyGuidance> = {
  probiotics: {
    title: 'Probiotics',
    pictureKey: 'microbe',
    slot: 'morning',
    contraindications: PROBIOTIC_RISKS,
    advice: 'Stay with the same product, since strains differ.',
  },
  psyllium: {
    title: 'Psyllium husk',
    pictureKey: 'sheaf-of-rice',
    slot: 'morning',
    contraindications: PSYLLIUM_RISKS,
    advice:
      'Keep taking it with a full glass of water, 2 hours apart from any medicine.',
  },
  inulin: {
    title: 'Inulin',
    pictureKey: 'blossom',
    slot: 'morning',
    contraindications: OBSTRUCTION_RISKS,
    advice: 'Keep the amount small, since more can bring gas.',
    omissionReason: 'Inulin ferments fast and often adds gas.',
  },
  peppermint_oil: {
    title: 'Peppermint oil',
    pictureKey: 'herb',
    slot: 'evening',
    contraindications: PEPPERMINT_RISKS,
    advice: 'Carry on, and stop if it ever brings heartburn.',
  },
  magnesium: {
    title: 'Magnesium',
    pictureKey: 'gem-stone',
    slot: 'evening',
    contraindications: MAGNESIUM_RISKS,
    advice:
      'Keep elemental magnesium from all your supplements under 350 mg a day.',
  },
  ginger: {
    title: 'Ginger',
    pictureKey: 'ginger-root',
    slot: 'morning',
    contraindications: GINGER_RISKS,
    advice: 'Stay at or under 1 g a day.',
  },
  digestive_enzymes: {
    title: 'Digestive enzymes',
    pictureKey: 'pill',
    slot: 'evening',
    contraindications: [createBloodSugarRisk('Some enzymes')],
    advice: 'Keep to the amount that works for you.',
    omissionReason:
      'Broad enzyme blends have too little evidence to try again.',
  },
  low_fodmap: {
    title: 'Low-FODMAP diet',
    pictureKey: 'magnifying-glass-tilted-left',
    slot: null,
    contraindications: RESTRICTION_RISKS,
    advice: `It is not meant to be forever, so Rebalance helps you bring foods back. ${PRIOR_WHEAT_REDUCTION_ADVICE}`,
  },
  dairy_free: {
    title: 'Dairy-free diet',
    pictureKey: 'glass-of-milk',
    slot: null,
    contraindications: RESTRICTION_RISKS,
    advice: 'Choose swaps with added calcium.',
    requiredByTraits: ['diet:milk_allergy', 'diet:vegan'],
  },
  gluten_free: {
    title: 'Gluten-free diet',
    pictureKey: 'bread',
    slot: null,
    contraindications: RESTRICTION_RISKS,
    advice: PRIOR_WHEAT_REDUCTION_ADVICE,
    omissionReason:
      'Guidelines advise against going fully gluten-free without a diagnosis.',
    requiredByTraits: ['condition:celiac', 'diet:wheat_allergy'],
  },
};
