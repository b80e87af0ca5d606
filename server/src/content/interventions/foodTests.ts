import {
  BLOATING,
  createConstipationRisk,
  DAIRY_RISKS,
  GAS,
  LOOSE_STOOLS,
  PAIN,
  RESTRICTION_RISKS,
  type Contraindication,
} from './traits.ts';
import type { Intervention } from './types.ts';

const CELIAC_TEST_ADVICE =
  'Ask your doctor about a celiac test first, because it only works while you are eating wheat.';

const RESTRICTION_DEFAULTS = {
  kind: 'nutrition',
  phases: ['rebalance'],
  focusAreaKeys: ['food_triggers'],
  targetMetric: 'bloating',
  expectation:
    'If this food matters, you should feel a difference within two weeks. Then you bring it back to check.',
  stopAdvice:
    'Stop early if you lose weight or start to feel anxious about food.',
  skipIf:
    'you are underweight, short of food, or going through a hard time with your mental health.',
  trialDays: 14,
  isTimeLimited: true,
  evidenceGrade: 'low',
  sourceKey: 'monash',
} satisfies Partial<Intervention>;

const REINTRODUCTION_DEFAULTS = {
  kind: 'nutrition',
  phases: [],
  indications: [],
  amount: 'A little more each day for 3 days',
  expectation:
    'A brief flare shows you your limit and does no harm. Keep eating whatever amount sits well.',
  stopAdvice:
    'If symptoms flare, wait three calm days and go back to the last amount that felt fine.',
  skipIf: 'the food has ever caused hives, swelling or wheezing.',
  trialDays: 7,
  isTimeLimited: true,
  evidenceGrade: 'consensus',
  sourceKey: 'self_care',
} satisfies Partial<Intervention>;

interface FoodTest {
  restriction: Omit<
    Intervention,
    keyof typeof RESTRICTION_DEFAULTS | 'contraindications'
  > &
    Partial<Intervention>;
  reintroduction: Pick<Intervention, 'key' | 'title' | 'instructions'> &
    Partial<Intervention>;
  /** Contraindications to eating the food, which exclude both steps. */
  foodRisks?: Contraindication[];
}

/** Creates a time-limited restriction and the reintroduction that follows it. */
function createFoodTest({
  restriction,
  reintroduction,
  foodRisks = [],
}: FoodTest): Intervention[] {
  return [
    {
      ...RESTRICTION_DEFAULTS,
      ...restriction,
      contraindications: [
        ...foodRisks,
        ...RESTRICTION_RISKS,
        ...(restriction.contraindications ?? []),
      ],
      reintroductionKey: reintroduction.key,
    },
    {
      ...REINTRODUCTION_DEFAULTS,
      pictureKey: restriction.pictureKey,
      focusAreaKeys:
        restriction.focusAreaKeys ?? RESTRICTION_DEFAULTS.focusAreaKeys,
      targetMetric:
        restriction.targetMetric ?? RESTRICTION_DEFAULTS.targetMetric,
      contraindications: foodRisks,
      ...reintroduction,
    },
  ];
}

const FOOD_TESTS: FoodTest[] = [
  {
    restriction: {
      key: 'lactose_free_swap',
      title: 'Two weeks lactose-free',
      pictureKey: 'glass-of-milk',
      focusAreaKeys: ['dairy_tolerance', 'food_triggers'],
      remedyKeys: ['dairy_free'],
      indications: [
        {
          traits: ['tag:dairy', 'food:dairy'],
          benefit:
            'A short swap shows whether lactose is the part that bothers you.',
        },
      ],
      supportingTraits: [...LOOSE_STOOLS, ...GAS],
      incompatibleKeys: ['lactase', 'dairy_with_meals'],
      amount: 'Lactose-free milk and yogurt',
      instructions:
        'Swap milk, yogurt and ice cream for lactose-free versions. Hard cheese and butter can stay.',
      evidenceGrade: 'moderate',
    },
    reintroduction: {
      key: 'lactose_reintroduction',
      title: 'Bring regular dairy back',
      instructions:
        'With a meal, have a quarter cup of regular milk, half a cup the next day, then a full cup.',
    },
    foodRisks: DAIRY_RISKS,
  },
  {
    restriction: {
      key: 'onion_garlic_restriction',
      title: 'A break from onion and garlic',
      pictureKey: 'garlic',
      remedyKeys: ['low_fodmap'],
      indications: [
        {
          traits: ['food:onion_garlic'],
          benefit:
            'Onion and garlic are rich in fructans, which ferment fast. Two weeks off shows whether they matter for you.',
        },
        {
          traits: ['worsened:inulin'],
          benefit:
            'Onion and garlic are rich in the same kind of fiber as inulin, so they are worth a two-week test.',
        },
      ],
      supportingTraits: ['worsened:inulin', ...BLOATING],
      amount: 'No onion or garlic for 2 weeks',
      instructions:
        'Cook with chives, scallion tops or garlic-infused oil. Check sauces and stock for onion and garlic powder.',
    },
    reintroduction: {
      key: 'onion_garlic_reintroduction',
      title: 'Bring onion and garlic back',
      instructions:
        'Try a quarter clove of garlic, half the next day, then a whole one. After two calm days, do the same with a tablespoon of onion.',
    },
  },
  {
    restriction: {
      key: 'wheat_restriction',
      title: 'Two weeks with less wheat',
      pictureKey: 'bread',
      remedyKeys: ['gluten_free', 'low_fodmap'],
      indications: [
        {
          traits: ['food:wheat'],
          benefit: `Two weeks with less shows whether the amount matters. ${CELIAC_TEST_ADVICE}`,
        },
      ],
      supportingTraits: BLOATING,
      amount: 'Up to 1 small serving of wheat a day',
      instructions: `${CELIAC_TEST_ADVICE} Then swap most bread and pasta for rice or quinoa. Traces do not matter.`,
    },
    reintroduction: {
      key: 'wheat_reintroduction',
      title: 'Bring wheat back',
      instructions:
        'Add one extra slice of bread, two the next day, then a bowl of pasta.',
    },
    foodRisks: [
      {
        traits: ['condition:celiac', 'diet:wheat_allergy'],
        risk: 'Wheat needs to stay out completely, so there is nothing to test.',
      },
    ],
  },
  {
    restriction: {
      key: 'legume_restriction',
      title: 'A break from beans',
      pictureKey: 'beans',
      remedyKeys: ['low_fodmap'],
      targetMetric: 'gas',
      indications: [
        {
          traits: ['food:legumes'],
          benefit:
            'Gut bacteria turn the sugars in beans into gas. Two weeks off shows how much that matters for you.',
        },
      ],
      supportingTraits: GAS,
      contraindications: [
        {
          traits: ['diet:vegan', 'diet:vegetarian'],
          risk: 'Beans and lentils are too important a source of protein to drop.',
        },
      ],
      incompatibleKeys: ['alpha_galactosidase'],
      amount: 'No beans or lentils for 2 weeks',
      instructions:
        'Leave out beans, lentils, chickpeas and hummus, and fill the gap with another protein that you eat.',
    },
    reintroduction: {
      key: 'legume_reintroduction',
      title: 'Bring beans back',
      instructions:
        'Start with two tablespoons of rinsed canned lentils, a quarter cup the next day, then half a cup.',
    },
    foodRisks: [
      {
        traits: ['diet:nut_allergy', 'diet:soy_allergy'],
        risk: 'Beans are related to peanuts and soy, so test them only with a clinician.',
      },
    ],
  },
  {
    restriction: {
      key: 'polyol_restriction',
      title: 'A break from sweeteners',
      pictureKey: 'candy',
      targetMetric: 'gas',
      remedyKeys: ['low_fodmap'],
      indications: [
        {
          traits: ['food:sweeteners'],
          benefit:
            'Sugar alcohols pull water into the gut and ferment there. Two weeks off shows whether they matter for you.',
        },
      ],
      supportingTraits: [...LOOSE_STOOLS, ...GAS],
      contraindications: [createConstipationRisk('Dropping sweeteners')],
      amount: 'No sugar alcohols for 2 weeks',
      instructions:
        'Check gum, mints and protein bars for sorbitol, mannitol, xylitol and maltitol.',
      evidenceGrade: 'consensus',
      sourceKey: 'nice',
    },
    reintroduction: {
      key: 'polyol_reintroduction',
      title: 'Bring sweeteners back',
      instructions:
        'Have one sugar-free mint, two the next day, then your usual amount.',
    },
  },
  {
    restriction: {
      key: 'fatty_food_restriction',
      title: 'A break from fried food',
      pictureKey: 'french-fries',
      indications: [
        {
          traits: ['food:fatty'],
          benefit:
            'Rich meals stay in the stomach longer. Two lighter weeks show whether that matters for you.',
        },
      ],
      supportingTraits: [
        'symptom:heartburn',
        'symptom:nausea',
        ...LOOSE_STOOLS,
      ],
      amount: 'No fried or very rich meals for 2 weeks',
      instructions:
        'Bake, grill or steam, and go easy on rich sauces. Ordinary amounts of oil are fine.',
      sourceKey: 'reflux_advice',
    },
    reintroduction: {
      key: 'fatty_food_reintroduction',
      title: 'Bring richer food back',
      instructions:
        'At lunch, have a few bites of a rich food that you missed, half a serving the next day, then a whole one.',
    },
    foodRisks: [
      {
        traits: ['condition:liver_or_gallbladder'],
        risk: 'Rich food can bring on gallbladder pain, so test it only with a clinician.',
      },
    ],
  },
  {
    restriction: {
      key: 'spicy_food_restriction',
      title: 'A break from spicy food',
      pictureKey: 'hot-pepper',
      targetMetric: 'pain',
      indications: [
        {
          traits: ['food:spicy'],
          benefit:
            'Chili sets off the same heat sensors in your gut as in your mouth. Two mild weeks show whether that matters for you.',
        },
      ],
      supportingTraits: ['symptom:heartburn', ...PAIN, ...LOOSE_STOOLS],
      amount: 'No chili or hot sauce for 2 weeks',
      instructions: 'Keep the flavor with fresh herbs, cumin or sweet paprika.',
      evidenceGrade: 'consensus',
      sourceKey: 'self_care',
    },
    reintroduction: {
      key: 'spicy_food_reintroduction',
      title: 'Bring spice back',
      instructions:
        'Add a pinch of chili at lunch, a little more the next day, then your usual amount.',
    },
  },
  {
    restriction: {
      key: 'gentle_low_fodmap',
      title: 'Gentle low-FODMAP trial',
      pictureKey: 'magnifying-glass-tilted-left',
      remedyKeys: ['low_fodmap'],
      focusAreaKeys: [],
      indications: [
        {
          traits: ['trend:not_improved'],
          benefit: `When the basics are not enough, four weeks with fewer fast-fermenting foods is the usual next step. ${CELIAC_TEST_ADVICE}`,
        },
      ],
      supportingTraits: ['condition:ibs'],
      contraindications: [
        createConstipationRisk('A low-FODMAP diet'),
        {
          traits: [
            'condition:ibd',
            'condition:celiac',
            'condition:kidney_disease',
            'condition:diabetes',
            'medication:diabetes',
            'diet:vegan',
            'diet:milk_allergy',
            'diet:wheat_allergy',
          ],
          risk: 'Cutting several more foods at once is best done with a dietitian.',
        },
      ],
      amount: 'Fewer high-FODMAP foods for 4 weeks',
      instructions: `${CELIAC_TEST_ADVICE} Then cut back on wheat, rye, onion, garlic, leek, cauliflower, mushrooms, beans, milk, yogurt, apples, pears, watermelon, and dried or stone fruit. A dietitian can help.`,
      expectation:
        'If it helps, you should know within four weeks. Then you bring the foods back one at a time.',
      trialDays: 28,
      unhelpfulReintroductionKey: 'usual_diet_reintroduction',
    },
    reintroduction: {
      key: 'fodmap_reintroduction',
      title: 'Bring foods back one by one',
      phases: ['rebalance'],
      focusAreaKeys: ['food_triggers'],
      indications: [
        {
          traits: ['helped:low_fodmap'],
          benefit:
            'Most people react to only a few of those foods, so testing them one at a time can win the rest back.',
        },
      ],
      deferredByTrait: 'trend:worsened',
      amount: '1 food at a time, over 3 days',
      instructions:
        'Pick one food that you cut back and eat a little more of it each day for three days. Leave two calm days, then try the next. Never test a food that you avoid for an allergy or celiac disease.',
      trialDays: 42,
    },
  },
];

const USUAL_DIET_REINTRODUCTION: Intervention = {
  ...REINTRODUCTION_DEFAULTS,
  key: 'usual_diet_reintroduction',
  title: 'Back to your usual foods',
  pictureKey: 'fork-and-knife-with-plate',
  focusAreaKeys: [],
  targetMetric: 'bloating',
  contraindications: [],
  amount: '2 or 3 foods back each day',
  instructions:
    'Over this week, bring back everything that you cut down on. Leave out only what you avoid for an allergy or celiac disease.',
  expectation: 'A few days of extra gas is common while your gut readjusts.',
};

export const FOOD_TEST_INTERVENTIONS = [
  ...FOOD_TESTS.flatMap(createFoodTest),
  USUAL_DIET_REINTRODUCTION,
];

export const FOOD_TEST_KEYS = FOOD_TEST_INTERVENTIONS.map(({ key }) => key);
