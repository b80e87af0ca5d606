import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { IntakeAnswers } from '../../src/content/intakeAnswers.ts';
import { mergeSafetyAnswers } from '../../src/modules/intake/answerMerge.ts';
import { intakeAnswersSchema } from '../../src/modules/intake/intake.schemas.ts';
import { listRedFlags } from '../../src/modules/intake/redFlags.ts';
import { listFailedRemedies } from '../../src/modules/intake/remedyOutcomes.ts';
import { intakeAnswersArbitrary } from '../support/intakeArbitraries.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';

it.each<Partial<IntakeAnswers>[]>([
  [{ pain: 2 }, { pain: 7 }, { pain: 2 }],
  [{ pain: 2 }, { pain: 8 }, { pain: 8 }],
  [{ pain: 9 }, { pain: 1 }, { pain: 9 }],
  [{ pregnancy: 'pregnant' }, { pregnancy: 'no' }, { pregnancy: 'pregnant' }],
  [
    { pregnancy: 'pregnant' },
    { pregnancy: 'breastfeeding' },
    { pregnancy: 'breastfeeding' },
  ],
  [{ goalText: 'Eat out' }, { goalText: 'Travel' }, { goalText: 'Eat out' }],
  [
    { goalText: 'I have chest pain' },
    { goalText: 'I have a fever' },
    { goalText: 'I have chest pain' },
  ],
  [
    { symptomDuration: 'under_6_months' },
    { ageBand: 'over_50', symptomDuration: 'over_2_years' },
    { ageBand: 'over_50', symptomDuration: 'over_2_years' },
  ],
  [
    { symptoms: ['gas'] },
    { symptoms: ['heartburn', 'nausea'] },
    { symptoms: ['gas', 'heartburn'] },
  ],
  [
    { symptoms: ['gas'] },
    { stoolPattern: 'loose' },
    { symptoms: ['gas', 'loose_stools'] },
  ],
  [
    { dietaryRestrictions: ['soy_allergy'] },
    { dietaryRestrictions: ['vegan'] },
    { dietaryRestrictions: ['vegan', 'soy_allergy'] },
  ],
])('merges %j with %j into %j', (currentAnswers, newAnswers, expected) => {
  expect(
    mergeSafetyAnswers(buildAnswers(currentAnswers), buildAnswers(newAnswers)),
  ).toEqual(buildAnswers(expected));
});

describe('1,000 random pairs', () => {
  const merges = fastCheck
    .sample(fastCheck.tuple(intakeAnswersArbitrary, intakeAnswersArbitrary), {
      seed: 1,
      numRuns: 1000,
    })
    .map(pair => ({ pair, mergedAnswers: mergeSafetyAnswers(...pair) }));

  it('have the red flags of both intakes, unless one is pregnant and the other breastfeeding', () => {
    const compatibleMerges = merges.filter(
      ({ pair }) =>
        pair.every(({ pregnancy }) => pregnancy !== 'pregnant') ||
        pair.every(({ pregnancy }) => pregnancy !== 'breastfeeding'),
    );

    for (const { pair, mergedAnswers } of compatibleMerges) {
      expect(new Set(listRedFlags(mergedAnswers))).toEqual(
        new Set(pair.flatMap(listRedFlags)),
      );
    }
  });

  it('have the failed remedies of both intakes', () => {
    for (const { pair, mergedAnswers } of merges) {
      expect(new Set(listFailedRemedies(mergedAnswers))).toEqual(
        new Set(pair.flatMap(listFailedRemedies)),
      );
    }
  });

  it('merge into valid, normalized answers', () => {
    for (const { mergedAnswers } of merges) {
      expect(intakeAnswersSchema.parse(mergedAnswers)).toEqual(mergedAnswers);
    }
  });
});
