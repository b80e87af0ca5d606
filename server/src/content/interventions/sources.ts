const PMC_URL = 'https://pmc.ncbi.nlm.nih.gov/articles';
const PUBMED_URL = 'https://pubmed.ncbi.nlm.nih.gov';

/** `url` is null when the source was consulted through a third-party summary, or is not a publication. */
export const SOURCES = {
  nice: {
    name: 'NICE guideline CG61',
    url: 'https://www.nice.org.uk/guidance/cg61/ifp/chapter/Managing-irritable-bowel-syndrome',
  },
  bsg_acg: {
    name: 'British and American gastroenterology guidelines, 2021',
    url: null,
  },
  aga_probiotics: { name: 'AGA probiotics guideline, 2020', url: null },
  aga_bloating: { name: 'AGA update on bloating, 2023', url: null },
  aga_constipation: {
    name: 'AGA and ACG constipation guideline, 2023',
    url: null,
  },
  bda: { name: 'British Dietetic Association guideline, 2025', url: null },
  efsa: {
    name: 'European Food Safety Authority opinion on lactase',
    url: null,
  },
  nccih: { name: 'NCCIH fact sheet on ginger', url: null },
  guar_trial: { name: 'A trial in 121 people', url: `${PMC_URL}/PMC4744437` },
  caraway_review: {
    name: 'A review of five trials',
    url: `${PMC_URL}/PMC6885176`,
  },
  alginate_review: {
    name: 'A review of 14 trials',
    url: `${PMC_URL}/PMC6036656`,
  },
  footstool_study: {
    name: 'A study of 52 volunteers',
    url: `${PMC_URL}/PMC6382038/`,
  },
  exercise_trial: {
    name: 'A trial in 102 people',
    url: `${PUBMED_URL}/21206488/`,
  },
  walking_trial: {
    name: 'A trial in 94 people',
    url: `${PUBMED_URL}/33868611/`,
  },
  enzyme_trial: {
    name: 'A Monash University trial in 31 people',
    url: 'https://research.monash.edu/en/publications/increasing-symptoms-in-irritable-bowel-symptoms-with-ingestion-of',
  },
  monash: {
    name: 'Monash University’s gentle FODMAP approach',
    url: 'https://monashfodmap.com/blog/gentle-fodmap-diet',
  },
  fruit_trial: { name: 'A trial of kiwifruit, prunes and psyllium', url: null },
  fermented_food_trial: { name: 'A trial in 36 healthy adults', url: null },
  reflux_advice: { name: 'Standard self-care advice for reflux', url: null },
  observational: { name: 'Observational studies, not trials', url: null },
  self_care: {
    name: 'Common self-care advice, not tested in trials',
    url: null,
  },
} as const;

export type SourceKey = keyof typeof SOURCES;

export const EVIDENCE_GRADES = [
  'moderate',
  'low',
  'very_low',
  'consensus',
] as const;

export type EvidenceGrade = (typeof EVIDENCE_GRADES)[number];

export const EVIDENCE_LABELS: Record<EvidenceGrade, string> = {
  moderate: 'Good evidence',
  low: 'Some evidence',
  very_low: 'Limited evidence',
  consensus: 'Standard advice',
};
