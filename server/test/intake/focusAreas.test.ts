import { describe, expect, it } from 'vitest';
import {
  STOOL_PATTERNS,
  SYMPTOMS,
  type IntakeAnswers,
} from '../../src/content/intakeAnswers.ts';
import { rankFocusAreas } from '../../src/modules/intake/focusAreaRanking.ts';
import { buildAnswers, type AnswerCase } from '../support/intakeBuilders.ts';

function listFocusAreaKeys(overrides: Partial<IntakeAnswers>) {
  return rankFocusAreas(buildAnswers(overrides)).map(
    focusArea => focusArea.key,
  );
}

function findFocusArea(key: string, overrides: Partial<IntakeAnswers>) {
  return rankFocusAreas(buildAnswers(overrides)).find(
    focusArea => focusArea.key === key,
  );
}

describe('ranking', () => {
  it.each<AnswerCase<[string[]]>>([
    [
      {
        symptoms: ['bloating', 'constipation'],
        symptomTiming: ['evening'],
        lifestyleFactors: ['skipped_meals', 'late_meals'],
      },
      ['gentle_fiber', 'meal_rhythm', 'movement'],
    ],
    [
      {
        symptoms: ['loose_stools'],
        bloating: 0,
        symptomTiming: ['under_stress'],
        stressLevel: 9,
        lifestyleFactors: ['high_caffeine'],
      },
      ['firmer_stools', 'stress', 'gentler_drinks'],
    ],
    [
      {
        symptoms: ['heartburn'],
        bloating: 0,
        stoolPattern: 'hard',
        lifestyleFactors: ['late_meals'],
      },
      ['reflux_comfort', 'meal_rhythm', 'gentle_fiber'],
    ],
  ])('ranks %j as %j', (overrides, expectedKeys) => {
    expect(listFocusAreaKeys(overrides)).toEqual(expectedKeys);
  });

  it.each<AnswerCase<[string]>>([
    [
      {
        symptoms: ['constipation', 'heartburn', 'nausea'],
        pregnancy: 'pregnant',
        lifestyleFactors: ['alcohol'],
      },
      'No amount of alcohol is known to be safe',
    ],
    [
      {
        symptoms: ['loose_stools', 'cramps'],
        pain: 7,
        prescriptionMedications: ['antibiotic'],
      },
      'a call to your doctor today',
    ],
  ])('ranks the safety advice for %j first', (overrides, expectedText) => {
    expect(rankFocusAreas(buildAnswers(overrides))[0]?.reason).toContain(
      expectedText,
    );
  });

  it.each(
    SYMPTOMS.flatMap(symptom =>
      STOOL_PATTERNS.map(stoolPattern => ({ symptom, stoolPattern })),
    ),
  )(
    'finds three safe areas for $symptom alone with $stoolPattern stools',
    ({ symptom, stoolPattern }) => {
      expect(
        listFocusAreaKeys({
          symptoms: [symptom],
          stoolPattern,
          bloating: 0,
          gas: 0,
          pain: 0,
          conditions: ['ibd', 'kidney_disease', 'eating_disorder'],
        }),
      ).toHaveLength(3);
    },
  );
});

describe('reasons', () => {
  it('cites the answers behind an area', () => {
    expect(
      findFocusArea('slower_eating', { lifestyleFactors: ['fast_eating'] }),
    ).toMatchObject({
      reason: 'You eat quickly, and swallowed air can mean more bloating.',
      answerLabels: ['Eating quickly', 'Bloating 6/10'],
    });
  });

  it('does not call hard stools constipation', () => {
    expect(
      findFocusArea('gentle_fiber', { stoolPattern: 'hard' })?.reason,
    ).toContain('ease hard stools');
  });

  it('calls only a highly rated symptom "a lot"', () => {
    const focusArea = findFocusArea('gas_reduction', {
      symptoms: ['bloating', 'gas'],
      bloating: 8,
      gas: 2,
    });

    expect(focusArea?.reason).toContain('a lot of bloating, so');
  });

  it('lists alternative foods as one flat list', () => {
    const focusArea = findFocusArea('food_triggers', {
      suspectedFoods: ['onion_garlic', 'legumes'],
    });

    expect(focusArea?.reason).toContain('onion, garlic, beans, or lentils');
  });

  it('mentions a celiac test when wheat is a suspect', () => {
    expect(
      findFocusArea('food_triggers', { suspectedFoods: ['wheat'] })?.reason,
    ).toContain('celiac test');
  });
});

describe.each<AnswerCase<[string, Partial<IntakeAnswers>[]]>>([
  [
    { suspectedFoods: ['dairy'] },
    'dairy_tolerance',
    [
      { dietaryRestrictions: ['vegan'] },
      { dietaryRestrictions: ['milk_allergy'] },
      { pregnancy: 'pregnant' },
      { triedRemedies: ['dairy_free'], completedTrials: ['dairy_free'] },
    ],
  ],
  [
    { suspectedFoods: ['wheat'] },
    'food_triggers',
    [
      { warningSigns: ['weight_loss'] },
      { pregnancy: 'pregnant' },
      { pregnancy: 'breastfeeding' },
      { conditions: ['eating_disorder'] },
      { conditions: ['celiac'] },
      { dietaryRestrictions: ['wheat_allergy'] },
      { goalText: 'I have a fever' },
      { triedRemedies: ['low_fodmap'], worseningRemedies: ['low_fodmap'] },
    ],
  ],
  [
    { lifestyleFactors: ['low_fluids'] },
    'hydration',
    [{ conditions: ['kidney_disease'] }, { conditions: ['heart_disease'] }],
  ],
  [
    { symptoms: ['constipation'] },
    'gentle_fiber',
    [
      { warningSigns: ['difficulty_swallowing'] },
      { warningSigns: ['blood_in_stool'] },
      { pain: 9 },
      { conditions: ['ibd'] },
      { prescriptionMedications: ['opioid'] },
    ],
  ],
])('safety with %j', (overrides, key, exclusions) => {
  it(`chooses ${key} with no exclusion`, () => {
    expect(listFocusAreaKeys(overrides)).toContain(key);
  });

  it.each(exclusions)(`omits ${key} with %j`, exclusion => {
    expect(listFocusAreaKeys({ ...overrides, ...exclusion })).not.toContain(
      key,
    );
  });
});
