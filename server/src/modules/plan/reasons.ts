import { capitalizeText, formatList } from '../../common/text.ts';
import { REMEDY_PHRASES } from '../../content/answerPhrases.ts';
import {
  REFLUX,
  STRESS,
  type Trait,
} from '../../content/interventions/traits.ts';
import {
  TARGET_METRICS,
  type Intervention,
  type TargetMetric,
} from '../../content/interventions/types.ts';
import type { UserTraits } from './intakeTraits.ts';
import { TRAITS_BY_METRIC } from './measurements.ts';
import type { PlanItem } from './planTypes.ts';
import type { Candidate } from './selection.ts';

const TOPICS = [REFLUX, STRESS, ...Object.values(TRAITS_BY_METRIC)];

export type Rationale = Pick<PlanItem, 'summary' | 'reason' | 'citedTraits'>;

export function findTraitMetric(trait: Trait): TargetMetric | undefined {
  return TARGET_METRICS.find(metric =>
    TRAITS_BY_METRIC[metric].includes(trait),
  );
}

/** Traits that share a topic would repeat each other in a sentence. */
function haveSameTopic(first: Trait, second: Trait): boolean {
  return TOPICS.some(
    traits => traits.includes(first) && traits.includes(second),
  );
}

function getCategory(trait: Trait): string {
  return trait.replace(/:.*/, '');
}

export function formatSentence(clauses: string[]): string {
  const text =
    clauses.length === 2 ? clauses.join(', and ') : formatList(clauses);
  return `${capitalizeText(text)}.`;
}

function listRetrySentences(
  { remedyKeys = [], kind }: Intervention,
  traits: UserTraits,
): string[] {
  const remedyKey = remedyKeys.find(key => traits.has(`stopped_early:${key}`));
  if (remedyKey === undefined) {
    return [];
  }
  const isSameRemedy =
    kind === 'supplement' && remedyKey !== 'digestive_enzymes';
  return [
    `You stopped ${REMEDY_PHRASES[remedyKey]} before four weeks, so ${isSameRemedy ? 'this gives it a fair try' : 'this is a smaller, more focused test'}.`,
  ];
}

/** Prefers the user's rating or stool pattern to the bare name of the symptom. */
function getMostSpecificClause({
  mainTrait,
  additionalTraits,
}: Candidate): string {
  const rating = additionalTraits.find(
    ({ trait }) =>
      ['score', 'stool'].includes(getCategory(trait)) &&
      haveSameTopic(trait, mainTrait.trait),
  );
  return rating && getCategory(mainTrait.trait) === 'symptom'
    ? rating.clause
    : mainTrait.clause;
}

/** Cites up to two of the user's own answers or check-in results, then says why the item follows from them. */
export function buildRationale(
  candidate: Candidate,
  traits: UserTraits,
): Rationale {
  const { intervention, benefit, mainTrait, additionalTraits } = candidate;
  const secondTraits = additionalTraits
    .filter(
      ({ trait }) =>
        getCategory(trait) !== getCategory(mainTrait.trait) &&
        !haveSameTopic(trait, mainTrait.trait),
    )
    .slice(0, 1);
  const mainClause = getMostSpecificClause(candidate);
  const behavior = secondTraits.find(
    ({ trait }) => getCategory(trait) === 'lifestyle',
  );
  const citation = formatSentence([
    mainClause,
    ...secondTraits.map(({ clause }) => clause),
  ]);
  return {
    summary: `Because ${behavior && findTraitMetric(mainTrait.trait) ? behavior.clause : mainClause}`,
    reason: [
      citation,
      benefit,
      ...listRetrySentences(intervention, traits),
    ].join(' '),
    citedTraits: [mainTrait, ...secondTraits].map(({ trait }) => trait),
  };
}
