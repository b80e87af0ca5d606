import { describe, expect, it } from 'vitest';
import { FOODS } from '../../src/content/foods/catalog.ts';
import { judgeFoodByKey } from './foodBuilders.ts';

const MARKED_SYMPTOMS = { symptoms: ['bloating', 'heartburn'], bloating: 8 };

function judgeCatalog(overrides) {
  return FOODS.map(food =>
    judgeFoodByKey(food.key, { ...MARKED_SYMPTOMS, ...overrides }),
  );
}

describe('allergies and celiac disease', () => {
  it.each([
    ['lactose_free_milk', 'milk_allergy'],
    ['mayonnaise', 'egg_allergy'],
    ['pesto', 'nut_allergy'],
    ['peanut_butter', 'nut_allergy'],
    ['miso', 'soy_allergy'],
    ['sourdough_bread', 'wheat_allergy'],
    ['caesar_dressing', 'seafood_allergy'],
    ['kiwifruit', 'kiwi_or_latex_allergy'],
    ['banana', 'kiwi_or_latex_allergy'],
    ['guacamole', 'kiwi_or_latex_allergy'],
  ])('excludes %s for %s despite an "agrees" marking', (key, allergy) => {
    const judgment = judgeFoodByKey(key, {
      dietaryRestrictions: [allergy],
      markings: { [key]: 'agrees' },
    });

    expect(judgment).toMatchObject({
      verdict: 'trigger',
      basis: 'allergy',
      portion: null,
    });
  });

  it.each([
    'sourdough_bread',
    'soy_sauce',
    'beer',
    'barley',
    'oats',
    'cornflakes',
  ])('excludes %s for celiac disease despite an "agrees" marking', key => {
    const judgment = judgeFoodByKey(key, {
      conditions: ['celiac'],
      markings: { [key]: 'agrees' },
    });

    expect(judgment).toMatchObject({
      verdict: 'trigger',
      basis: 'allergy',
      portion: null,
      clinicianNote: null,
    });
  });

  it('offers no swap with gluten in celiac disease', () => {
    const swaps = judgeCatalog({ conditions: ['celiac'] }).flatMap(
      judgment => judgment.swaps,
    );
    const allergens = new Set(swaps.flatMap(swap => swap.allergens ?? []));

    expect([...allergens].sort()).toEqual([
      'egg',
      'latex_fruit',
      'milk',
      'nuts',
      'seafood',
      'soy',
    ]);
  });

  it('tells a user with an allergy to check a prepared food that is not excluded', () => {
    expect(
      judgeFoodByKey('cookies', { dietaryRestrictions: ['nut_allergy'] })
        .dietNote,
    ).toBe(
      'Recipes and brands vary, so with your nut or peanut allergy, check the label or ask.',
    );
  });

  it('asks for no label check on a whole food', () => {
    expect(
      judgeFoodByKey('carrot', { dietaryRestrictions: ['nut_allergy'] })
        .dietNote,
    ).toBeNull();
  });
});

describe('hazards', () => {
  it.each([
    ['wine', 'trigger', { pregnancy: 'pregnant' }],
    ['wine', 'caution', { pregnancy: 'breastfeeding' }],
    [
      'wine',
      'trigger',
      { pregnancy: 'breastfeeding', prescriptionMedications: ['opioid'] },
    ],
    ['swordfish', 'trigger', { pregnancy: 'pregnant' }],
    ['brie', 'caution', { pregnancy: 'pregnant' }],
    ['oysters', 'caution', { conditions: ['immunocompromised'] }],
    ['flaxseed', 'caution', { warningSigns: ['difficulty_swallowing'] }],
    ['star_fruit', 'trigger', { conditions: ['kidney_disease'] }],
    ['grapefruit', 'caution', { prescriptionMedications: ['other'] }],
    ['tomato', 'caution', { dietaryRestrictions: ['kiwi_or_latex_allergy'] }],
  ])(
    'judges %s as %s given %j despite an "agrees" marking',
    (key, expectedVerdict, overrides) => {
      const judgment = judgeFoodByKey(key, {
        ...overrides,
        markings: { [key]: 'agrees' },
      });

      expect(judgment).toMatchObject({
        verdict: expectedVerdict,
        basis: 'hazard',
        portion: null,
      });
    },
  );

  it('does not encourage kiwifruit in kidney disease', () => {
    expect(
      judgeFoodByKey('kiwifruit', {
        symptoms: ['constipation'],
        conditions: ['kidney_disease'],
      }).personalReason,
    ).toBe('None of your symptoms points to trouble with this.');
  });

  it('keeps a digestive verdict that is more severe than the hazard', () => {
    expect(
      judgeFoodByKey('wine', {
        symptoms: ['heartburn'],
        pregnancy: 'breastfeeding',
      }).verdict,
    ).toBe('trigger');
  });
});

describe.each([
  ['a warning sign', { warningSigns: ['weight_loss'] }],
  ['pregnancy', { pregnancy: 'pregnant' }],
  ['an eating disorder', { conditions: ['eating_disorder'] }],
])('with %s', (_, overrides) => {
  it('gives no restriction advice for any food', () => {
    const restrictiveJudgments = judgeCatalog(overrides).filter(
      ({ basis, verdict, portion, swaps }) =>
        basis === 'answers' &&
        (verdict === 'trigger' || portion !== null || swaps.length > 0),
    );

    expect(restrictiveJudgments).toEqual([]);
  });

  it('refers to a doctor instead', () => {
    expect(
      judgeFoodByKey('bread', { ...MARKED_SYMPTOMS, ...overrides })
        .clinicianNote,
    ).toContain('doctor');
  });
});

describe('wheat reduction', () => {
  it.each(['bread', 'pasta', 'pizza', 'cookies', 'rye_bread'])(
    'mentions a celiac test for %s',
    key => {
      expect(judgeFoodByKey(key, MARKED_SYMPTOMS).clinicianNote).toContain(
        'celiac test',
      );
    },
  );

  it('mentions a celiac test for a wheat food marked "bothers"', () => {
    expect(
      judgeFoodByKey('sourdough_bread', {
        markings: { sourdough_bread: 'bothers' },
      }).clinicianNote,
    ).toContain('celiac test');
  });
});
