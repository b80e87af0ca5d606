import { formatSentence } from '../../../common/text.ts';
import { REMEDY_PHRASES } from '../../../content/answerPhrases.ts';
import {
  REFLUX,
  STRESS,
  type Trait,
} from '../../../content/interventions/traits.ts';
import {
  TARGET_METRICS,
  type Intervention,
  type TargetMetric,
} from '../../../content/interventions/types.ts';
import type { PlanItem } from '../planTypes.ts';
import type { UserTraits } from '../traits/intakeTraits.ts';
import { TRAITS_BY_METRIC } from '../traits/measurements.ts';
import type { Candidate, MatchedTrait } from './candidateRanking.ts';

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
    `You tried ${REMEDY_PHRASES[remedyKey]} for less than four weeks, so ${isSameRemedy ? 'we have not ruled that out' : 'this is a smaller, more focused test'}.`,
  ];
}

/** Prefers the user's rating or stool pattern to the bare name of the symptom, and any trait to `general`. */
function getLeadingTrait({
  mainTrait,
  additionalTraits,
}: Candidate): MatchedTrait {
  if (mainTrait.trait === 'general') {
    return additionalTraits[0] ?? mainTrait;
  }
  const rating = additionalTraits.find(
    ({ trait }) =>
      ['score', 'stool'].includes(getCategory(trait)) &&
      haveSameTopic(trait, mainTrait.trait),
  );
  return rating && getCategory(mainTrait.trait) === 'symptom'
    ? rating
    : mainTrait;
}

/** Returns the heaviest trait that does not repeat the leading one. A trait that requires the item stands alone. */
function findSecondTrait(candidate: Candidate): MatchedTrait | undefined {
  const leadingTrait = getLeadingTrait(candidate).trait;
  if (leadingTrait === candidate.intervention.requiredByTrait) {
    return undefined;
  }
  return candidate.additionalTraits.find(
    ({ trait }) =>
      getCategory(trait) !== getCategory(leadingTrait) &&
      !haveSameTopic(trait, leadingTrait),
  );
}

/** Cites up to two of the user's own answers or check-in results, then says why the item follows from them. */
export function buildRationale(
  candidate: Candidate,
  traits: UserTraits,
): Rationale {
  const { intervention, benefit, mainTrait } = candidate;
  const leadingTrait = getLeadingTrait(candidate);
  const secondTrait = findSecondTrait(candidate);
  const otherTraits = secondTrait ? [secondTrait] : [];
  // Several cards can share a symptom, so a behavior tells them apart better.
  const summaryTrait =
    secondTrait &&
    getCategory(secondTrait.trait) === 'lifestyle' &&
    findTraitMetric(leadingTrait.trait)
      ? secondTrait
      : leadingTrait;
  return {
    summary: `Because ${summaryTrait.clause}`,
    reason: [
      formatSentence(
        ...[leadingTrait, ...otherTraits].map(({ clause }) => clause),
      ),
      benefit,
      ...listRetrySentences(intervention, traits),
    ].join(' '),
    citedTraits: [mainTrait, ...otherTraits].map(({ trait }) => trait),
  };
}
