import { describe, expect, it } from 'vitest';
import { LISTED_SUPPLEMENTS } from '../../src/content/supplementCautions.ts';
import { buildCautionCheck } from '../../src/modules/supplements/cautionCheck.ts';
import { findListedSupplements } from '../../src/modules/supplements/supplementMatching.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';

function findKeys(text) {
  return findListedSupplements(text).map(supplement => supplement.key);
}

function checkName(name, answers = {}) {
  return buildCautionCheck(name, {
    answers: buildAnswers(answers),
    hasRedFlag: false,
  });
}

describe('findListedSupplements', () => {
  it.each([
    ['  TURMERIC ', ['turmeric']],
    ['Cúrcuma', ['turmeric']],
    ['turmeric500mg', ['turmeric']],
    ["Nature's Best Tumeric Gummies (60 ct)", ['turmeric']],
    ['Metamucil™', ['psyllium']],
    ['TurmericPlus', ['turmeric']],
    ['tURMERIC', ['turmeric']],
    ['Probiotics', ['probiotics']],
    ['pro-biotic', ['probiotics']],
    ['fishoil', ['fish_oil']],
    ['Omega-3s', ['fish_oil']],
    ['Saint John’s Wort', ['st_johns_wort']],
    ['Co Q-10', ['coq10']],
    ['5htp', ['five_htp']],
    ['Vit. B-12', ['vitamin_b12']],
    ['Vitamin D 10k IU', ['vitamin_d']],
    ['D3+K2', ['vitamin_d', 'vitamin_k']],
    ['Vitamins A, C & E', ['vitamin_a', 'vitamin_c', 'vitamin_e']],
    ['Cal-Mag-Zinc', ['calcium', 'magnesium', 'zinc']],
    ['ginger/turmeric', ['ginger', 'turmeric']],
    ['Is vitamin D a good idea with my iron?', ['iron', 'vitamin_d']],
    ['gingerbread in a calm environment', []],
    ['lactose', []],
    ['💊', []],
  ])('finds in "%s" the supplements %j', (text, expectedKeys) => {
    expect(findKeys(text)).toEqual(expectedKeys);
  });

  it.each(LISTED_SUPPLEMENTS)(
    'finds $key under each of its names',
    ({ key, name, aliases }) => {
      const unmatchedNames = [name, ...aliases].filter(
        text => !findKeys(text).includes(key),
      );

      expect(unmatchedNames).toEqual([]);
    },
  );
});

describe('buildCautionCheck', () => {
  it('warns about turmeric with an anticoagulant', () => {
    expect(
      checkName('Turmeric', { prescriptionMedications: ['anticoagulant'] }),
    ).toEqual({
      status: 'caution',
      message:
        'Turmeric can raise the risk of bleeding, and you take a blood thinner. Ask your clinician or pharmacist before you take this.',
      requiresClinician: true,
    });
  });

  it.each([
    [
      'Magnesium citrate',
      { conditions: ['kidney_disease'] },
      'you have kidney disease',
    ],
    [
      'Probiotic',
      { conditions: ['immunocompromised'] },
      'you have a weakened immune system',
    ],
    ['Berberine', { pregnancy: 'pregnant' }, 'you are pregnant'],
    ['Kava', { pregnancy: 'breastfeeding' }, 'you are breastfeeding'],
    [
      'Krill oil',
      { dietaryRestrictions: ['seafood_allergy'] },
      'your seafood allergy',
    ],
    [
      'Psyllium',
      { warningSigns: ['difficulty_swallowing'] },
      'difficulty swallowing',
    ],
    [
      "St. John's wort",
      { prescriptionMedications: ['other'] },
      'you take a prescription medicine',
    ],
  ])('names the answer behind the caution for %s', (name, answers, phrase) => {
    expect(checkName(name, answers).message).toContain(phrase);
  });

  it('warns about each substance in a name', () => {
    const { message } = checkName('Turmeric with ginger', {
      prescriptionMedications: ['anticoagulant'],
    });

    expect(message).toMatch(/Ginger can raise.*Turmeric can raise/);
  });

  it('names what it checked when no caution applies', () => {
    expect(checkName('Turmeric and shilajit')).toEqual({
      status: 'nothing_found',
      message:
        'We checked turmeric against your answers and found nothing on our caution list. It does not cover every ingredient, dose, medicine or condition.',
      requiresClinician: false,
    });
  });

  it('reports an unlisted supplement as not checked', () => {
    expect(checkName('Shilajit').status).toBe('not_checked');
  });

  it('reports a listed supplement as not checked without an intake', () => {
    expect(buildCautionCheck('Turmeric', null).status).toBe('not_checked');
  });

  it('calls no supplement safe', () => {
    const content = [
      LISTED_SUPPLEMENTS,
      checkName('Zinc'),
      checkName('Shilajit'),
    ];

    expect(JSON.stringify(content)).not.toMatch(/\bsafe/i);
  });
});
