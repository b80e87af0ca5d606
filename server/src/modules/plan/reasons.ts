import { capitalizeText } from '../../common/text.ts';
import { REMEDY_PHRASES } from '../../content/answerPhrases.ts';
import { REFLUX, type Trait } from '../../content/interventions/traits.ts';
import {
  TARGET_METRICS,
  type Intervention,
  type TargetMetric,
} from '../../content/interventions/types.ts';
import type { UserTraits } from './intakeTraits.ts';
import { TRAITS_BY_METRIC } from './measurements.ts';
import type { PlanItem } from './planTypes.ts';
import type { Candidate } from './selection.ts';

export type Rationale = Pick<PlanItem, 'summary' | 'reason' | 'citedTraits'>;

export function findTraitMetric(trait: Trait): TargetMetric | undefined {
  return TARGET_METRICS.find(metric =>
    TRAITS_BY_METRIC[metric].includes(trait),
  );
}

/** Traits that share a topic would repeat each other in a sentence. */
function listTopics(trait: Trait): string[] {
  const subject = REFLUX.includes(trait) ? 'reflux' : findTraitMetric(trait);
  return [trait.replace(/:.*/, ''), subject ?? trait];
}

export function formatSentence(clauses: string[]): string {
  return `${capitalizeText(clauses.join(', and '))}.`;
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

/** Cites up to two of the user's own answers or check-in results, then says why the item follows from them. */
export function buildRationale(
  { intervention, benefit, mainTrait, additionalTraits }: Candidate,
  traits: UserTraits,
): Rationale {
  const mainTopics = listTopics(mainTrait.trait);
  const secondTrait = additionalTraits.find(({ trait }) =>
    listTopics(trait).every(topic => !mainTopics.includes(topic)),
  );
  const cited =
    secondTrait === undefined ? [mainTrait] : [mainTrait, secondTrait];
  const sentences = [
    formatSentence(cited.map(({ clause }) => clause)),
    benefit,
    ...listRetrySentences(intervention, traits),
  ];
  return {
    summary: `Because ${mainTrait.clause}`,
    reason: sentences.join(' '),
    citedTraits: cited.map(({ trait }) => trait),
  };
}
