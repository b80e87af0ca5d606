import { describe, expect, it } from 'vitest';
import { SUPPLEMENT_INTERVENTIONS } from '../../src/content/interventions/supplements.ts';
import { buildCautionCheck } from '../../src/modules/supplements/cautionCheck.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';

/** Returns undefined for a trait that the caution check does not cover, such as a symptom. */
function convertToAnswers(trait) {
  const [category, option] = trait.split(':');
  return {
    medication: { prescriptionMedications: [option] },
    condition: { conditions: [option] },
    pregnancy: { pregnancy: option },
    warning: { warningSigns: [option] },
    diet: option.endsWith('allergy')
      ? { dietaryRestrictions: [option] }
      : undefined,
  }[category];
}

function getStatus(name, answers) {
  const profile = { answers: buildAnswers(answers), hasRedFlag: false };
  return buildCautionCheck(name, profile).status;
}

describe.each(SUPPLEMENT_INTERVENTIONS)(
  'the caution check of the plan supplement $key',
  ({ title, contraindications }) => {
    it('recognizes its title', () => {
      expect(getStatus(title, {})).toBe('nothing_found');
    });

    it('warns for every medical answer that excludes it from a plan', () => {
      const missedTraits = contraindications
        .flatMap(({ traits }) => traits)
        .filter(trait => convertToAnswers(trait) !== undefined)
        .filter(
          trait => getStatus(title, convertToAnswers(trait)) !== 'caution',
        );

      expect(missedTraits).toEqual([]);
    });
  },
);
