/** Comma-separated phrases. docs/triage.md describes the syntax. */
export type PhraseList = string;

export type Vocabularies = Record<`@${string}`, PhraseList>;

export type Tier = 'emergency' | 'sameDay' | 'doctor' | 'precaution';

export interface SymptomRule {
  /** A phrase of each further group must occur near one of the first, in any order. */
  groups: [PhraseList, ...PhraseList[]];
  /** The most words between the first group and each other one. The default is 8. */
  within?: number;
  /** Phrases that give a nearby match a harmless reading. */
  unless?: PhraseList;
  /** Matches in general and conditional questions too. */
  canBeHypothetical?: boolean;
}

export interface SymptomConcept {
  key: string;
  tier: Tier;
  /** Completes "You mentioned". */
  label: string;
  /** The concept matches when any rule does. */
  rules: SymptomRule[];
  /** Keys of other concepts, one of which must match too. */
  alongside?: string[];
  /** Keys of concepts whose labels already include this one's. A notice names only those. */
  includedIn?: string[];
  /** Replaces the wording of the tier. */
  wording?: { title: string; message: string };
}
