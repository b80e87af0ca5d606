import type { Remedy } from '../intakeAnswers.ts';
import type { Food } from './foodTypes.ts';

interface RemedyRule {
  remedy: Remedy;
  isRelated: (food: Food) => boolean;
}

/** A diet that helped counts against the foods that it removed. */
export const HELPFUL_DIET_RULES: RemedyRule[] = [
  {
    remedy: 'dairy_free',
    isRelated: ({ fodmaps = [] }) => fodmaps.includes('lactose'),
  },
  {
    remedy: 'gluten_free',
    isRelated: ({ foodGroups = [] }) => foodGroups.includes('wheat'),
  },
  {
    remedy: 'low_fodmap',
    isRelated: ({ fodmapLevel }) => fodmapLevel !== 'low',
  },
];

/** A remedy that made things worse counts against similar foods. `subject` precedes "made things worse". */
export const WORSENING_REMEDY_RULES: (RemedyRule & { subject: string })[] = [
  {
    remedy: 'inulin',
    subject: 'taking inulin',
    isRelated: ({ key }) => key === 'inulin',
  },
  {
    remedy: 'inulin',
    subject: 'inulin, also a fructan,',
    isRelated: ({ fodmaps = [] }) => fodmaps.includes('fructans'),
  },
  {
    remedy: 'peppermint_oil',
    subject: 'taking peppermint oil',
    isRelated: ({ irritants = [] }) => irritants.includes('mint'),
  },
  {
    remedy: 'ginger',
    subject: 'taking ginger',
    isRelated: ({ key }) => key === 'ginger' || key === 'ginger_tea',
  },
  {
    remedy: 'probiotics',
    subject: 'probiotics, also live cultures,',
    isRelated: ({ hazards = [] }) => hazards.includes('live_cultures'),
  },
];
