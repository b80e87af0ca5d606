import { formatSentence } from '../../../common/text.ts';
import type { Remedy } from '../../../content/intakeAnswers.ts';
import { REMEDY_GUIDANCE } from '../../../content/interventions/remedies.ts';
import type {
  Contraindication,
  Trait,
} from '../../../content/interventions/traits.ts';
import type { Intervention } from '../../../content/interventions/types.ts';
import type { UserTraits } from '../traits/intakeTraits.ts';

/** Returns the first of `candidates` that the user has, as a sentence. */
function findTraitSentence(
  candidates: Trait[],
  traits: UserTraits,
): string | null {
  const trait = candidates.find(candidate => traits.has(candidate));
  const evidence = trait && traits.get(trait);
  return evidence ? formatSentence(evidence.clause) : null;
}

/** Explains the first of `contraindications` that applies, or returns null. */
export function explainContraindication(
  contraindications: Contraindication[],
  traits: UserTraits,
): string | null {
  for (const contraindication of contraindications) {
    const sentence = findTraitSentence(contraindication.traits, traits);
    if (sentence !== null) {
      return `${sentence} ${contraindication.risk}`;
    }
  }
  return null;
}

/** Explains the first of `remedyKeys` that made things worse or failed a completed trial, or returns null. */
export function explainFailedRemedy(
  remedyKeys: Remedy[],
  traits: UserTraits,
): string | null {
  return findTraitSentence(
    remedyKeys.flatMap(key => [`worsened:${key}`, `no_effect:${key}`] as const),
    traits,
  );
}

/** Explains why the user must not have `intervention`, or returns null. */
export function explainExclusion(
  { contraindications, remedyKeys = [] }: Intervention,
  traits: UserTraits,
): string | null {
  return (
    explainContraindication(contraindications, traits) ??
    explainFailedRemedy(remedyKeys, traits)
  );
}

/** Explains why the user needs the diet `remedyKey` whatever it does for symptoms, or returns null. */
export function explainRequiredDiet(
  remedyKey: Remedy,
  traits: UserTraits,
): string | null {
  return findTraitSentence(
    REMEDY_GUIDANCE[remedyKey].requiredByTraits ?? [],
    traits,
  );
}

/** Explains why the tried remedy `remedyKey` is unsafe for the user, or returns null. */
export function explainUnsafeRemedy(
  remedyKey: Remedy,
  traits: UserTraits,
): string | null {
  return explainRequiredDiet(remedyKey, traits) === null
    ? explainContraindication(
        REMEDY_GUIDANCE[remedyKey].contraindications,
        traits,
      )
    : null;
}
