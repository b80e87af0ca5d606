import { PHASE_KEYS } from '../phases.ts';
import { FOOD_TEST_KEYS } from './foodTests.ts';
import { GINGER_RISKS } from './supplements.ts';
import {
  BLEEDING_RISK,
  BLOATING,
  CONSTIPATION,
  createConstipationRisk,
  createFluidRisk,
  createLooseStoolRisk,
  createPotassiumRisk,
  createPregnancyRisk,
  createSodiumRisk,
  DAIRY_RISKS,
  GAS,
  LIVE_CULTURE_RISK,
  LOOSE_STOOLS,
  OBSTRUCTION_RISKS,
  PORTION_LIMIT_RISKS,
  PREGNANCY,
  REFLUX,
  RESTRICTION_RISKS,
} from './traits.ts';
import type { Intervention } from './types.ts';

export const NUTRITION_INTERVENTIONS: Intervention[] = [
  {
    key: 'regular_meals',
    kind: 'nutrition',
    title: 'Meals at steady times',
    pictureKey: 'fork-and-knife-with-plate',
    phases: PHASE_KEYS,
    focusAreaKeys: ['meal_rhythm'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['lifestyle:skipped_meals'],
        benefit:
          'Long gaps lead to big meals, and big meals are harder on the gut.',
      },
      {
        traits: [
          'tag:travel',
          'lifestyle:late_meals',
          'stool:mixed',
          'general',
        ],
        benefit:
          'The gut runs on a daily rhythm, and steady mealtimes help set it.',
      },
    ],
    contraindications: [],
    amount: '3 meals, at about the same times',
    instructions:
      'Pick three times that you can keep on most days. If a meal will be late, have a snack.',
    expectation: 'Hunger and digestion often even out in two to four weeks.',
    stopAdvice: 'If your care team has given you a meal plan, follow theirs.',
    trialDays: 28,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'fluids',
    kind: 'nutrition',
    title: 'Water through the day',
    pictureKey: 'droplet',
    phases: PHASE_KEYS,
    focusAreaKeys: ['hydration'],
    targetMetric: 'stool',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'When you run short of water, the bowel takes it back from your stool.',
      },
      {
        traits: LOOSE_STOOLS,
        benefit:
          'Loose stools cost you water, and steady sipping puts it back.',
      },
      {
        traits: ['lifestyle:low_fluids', 'general'],
        benefit: 'Enough water keeps digestion moving comfortably.',
      },
    ],
    supportingTraits: ['lifestyle:low_fluids'],
    contraindications: [createFluidRisk('This habit')],
    incompatibleKeys: ['mineral_water'],
    amount: 'About 8 cups a day',
    instructions:
      'Have a glass when you wake and one with each meal, and keep a bottle in sight. Caffeine-free tea counts.',
    expectation: 'Pale yellow urine means you are on track. Give it two weeks.',
    stopAdvice: 'Drink less in the evening if it wakes you at night.',
    skipIf: 'you have been told to limit fluids.',
    trialDays: 21,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'caffeine_limit',
    kind: 'nutrition',
    title: 'A three-cup caffeine limit',
    pictureKey: 'hot-beverage',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentler_drinks', 'firmer_stools'],
    targetMetric: 'stool',
    indications: [
      {
        traits: ['lifestyle:high_caffeine'],
        benefit: 'Caffeine speeds up the bowel and can stir up stomach acid.',
      },
    ],
    supportingTraits: [...LOOSE_STOOLS, 'symptom:heartburn', 'timing:morning'],
    contraindications: [
      {
        traits: PREGNANCY,
        risk: 'Even three cups can be too much right now, so ask your doctor how far to cut back.',
      },
      createConstipationRisk('Less caffeine'),
    ],
    amount: 'Up to 3 cups a day',
    instructions:
      'Swap one cup for decaf every few days. Tea, cola and energy drinks count too.',
    expectation: 'A mild headache can last a few days. Give it two weeks.',
    stopAdvice: 'Go more slowly if you get headaches or become constipated.',
    trialDays: 21,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'caffeine_timing',
    kind: 'nutrition',
    title: 'Caffeine before noon',
    pictureKey: 'sunrise',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentler_drinks'],
    variantOfKey: 'caffeine_limit',
    targetMetric: 'energy',
    indications: [
      {
        traits: ['lifestyle:high_caffeine'],
        benefit:
          'Having it early and with food is gentler on your stomach and your sleep.',
      },
    ],
    supportingTraits: ['tag:poor_sleep', 'lifestyle:short_sleep'],
    contraindications: [],
    amount: 'Last cup by noon',
    slot: 'morning',
    instructions:
      'Have your first cup with breakfast, and switch to decaf after noon.',
    expectation:
      'Afternoons may feel slow for a few days before sleep improves.',
    stopAdvice: 'Move the cutoff back gradually if you get headaches.',
    trialDays: 21,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'carbonated_drink_limit',
    kind: 'nutrition',
    title: 'Still drinks over fizzy',
    pictureKey: 'cup-with-straw',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentler_drinks', 'gas_reduction'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['lifestyle:carbonated_drinks'],
        benefit: 'Every bubble is gas that your stomach has to make room for.',
      },
    ],
    supportingTraits: [...BLOATING, ...GAS, 'symptom:heartburn'],
    contraindications: [],
    amount: 'Still drinks with meals',
    increasedAmount: 'Still drinks all day',
    instructions:
      'Try cold water with cucumber or berries. Sparkling water counts as fizzy.',
    expectation: 'Burping and pressure often ease within days.',
    stopAdvice: 'Bring them back if three weeks make no difference.',
    trialDays: 21,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'alcohol_limit',
    kind: 'nutrition',
    title: 'Skip the alcohol',
    pictureKey: 'wine-glass',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentler_drinks'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['alcohol_in_pregnancy'],
        benefit:
          'No amount is known to be safe in pregnancy, and your doctor can help you stop.',
      },
      {
        traits: ['tag:alcohol', 'lifestyle:alcohol'],
        benefit:
          'Alcohol irritates the gut lining and lets acid rise more easily.',
      },
    ],
    supportingTraits: [
      'symptom:heartburn',
      'condition:liver_or_gallbladder',
      ...LOOSE_STOOLS,
    ],
    requiredByTrait: 'alcohol_in_pregnancy',
    contraindications: [],
    amount: 'No alcohol today',
    slot: 'evening',
    instructions:
      'Have something you like ready in its place, and check off each day that you go without. In pregnancy, and with some medicines, no amount is known to be safe.',
    expectation: 'Mornings and sleep are usually the first things to change.',
    stopAdvice:
      'Get medical help if cutting down makes you shaky, sweaty or confused.',
    skipIf:
      'you drink heavily every day. Stopping suddenly can be dangerous, so ask a doctor first.',
    trialDays: 28,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'fruit_spacing',
    kind: 'nutrition',
    title: 'Spread your fruit out',
    pictureKey: 'red-apple',
    phases: PHASE_KEYS,
    focusAreaKeys: ['food_triggers'],
    targetMetric: 'gas',
    indications: [
      {
        traits: ['food:fruit'],
        benefit:
          'The gut absorbs only so much fruit sugar at once, so smaller servings often sit better.',
      },
    ],
    supportingTraits: [...GAS, ...LOOSE_STOOLS],
    contraindications: RESTRICTION_RISKS,
    incompatibleKeys: ['kiwifruit', 'prunes'],
    amount: '1 handful at a time, up to 3 a day',
    instructions:
      'Leave a few hours between servings. Juice, smoothies and dried fruit count.',
    expectation: 'You should be able to tell within two weeks.',
    stopAdvice: 'Go back to your usual servings if nothing changes.',
    trialDays: 14,
    evidenceGrade: 'consensus',
    sourceKey: 'nice',
  },
  {
    key: 'oats',
    kind: 'nutrition',
    title: 'Oats for breakfast',
    pictureKey: 'bowl-with-spoon',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber', 'gas_reduction'],
    targetMetric: 'gas',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'The soluble fiber in oats holds water, which makes stools easier to pass.',
      },
      {
        traits: [...GAS, ...BLOATING, 'stool:mixed'],
        benefit:
          'The soluble fiber in oats is gentle, and can help settle digestion.',
      },
    ],
    supportingTraits: ['lifestyle:skipped_meals'],
    contraindications: [
      {
        traits: ['condition:celiac', 'diet:wheat_allergy'],
        risk: 'Most oats carry traces of wheat.',
      },
    ],
    amount: 'Half a cup of rolled oats',
    slot: 'morning',
    instructions:
      'Cook them or soak them overnight, and have them in place of bran cereal or toast.',
    expectation: 'You may have a little more gas at first. Give it four weeks.',
    stopAdvice:
      'Halve the serving if bloating builds, and stop if that does not settle it.',
    skipIf: 'you are allergic to oats.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'nice',
  },
  {
    key: 'linseed',
    kind: 'nutrition',
    title: 'Ground flaxseed',
    pictureKey: 'jar',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber'],
    targetMetric: 'stool',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'Flaxseed forms a soft gel that helps stools along, and it may ease gas too.',
      },
    ],
    supportingTraits: GAS,
    contraindications: [
      BLEEDING_RISK,
      ...OBSTRUCTION_RISKS,
      createLooseStoolRisk('Flaxseed'),
      createPregnancyRisk('Daily flaxseed'),
      createFluidRisk('Adding flaxseed'),
      {
        traits: ['medication:opioid', 'medication:anticoagulant'],
        risk: 'Daily flaxseed does not mix well with that medicine.',
      },
    ],
    amount: '1 teaspoon with a glass of water',
    increasedAmount: '1 tablespoon with a glass of water',
    slot: 'morning',
    instructions:
      'Sprinkle it on breakfast and drink a full glass of water with it, 2 hours apart from any medicine.',
    expectation: 'It works slowly, over 4 to 12 weeks.',
    stopAdvice: 'Stop if your stools turn loose or pain builds.',
    skipIf: 'you are allergic to flax or have had a bowel blockage.',
    trialDays: 42,
    evidenceGrade: 'low',
    sourceKey: 'nice',
  },
  {
    key: 'kiwifruit',
    kind: 'nutrition',
    title: 'Two kiwis a day',
    pictureKey: 'kiwi-fruit',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber'],
    targetMetric: 'stool',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'Kiwifruit gets things moving with less gas than most added fiber.',
      },
    ],
    supportingTraits: [
      'worsened:psyllium',
      'no_effect:psyllium',
      'worsened:inulin',
    ],
    contraindications: [
      {
        traits: ['diet:kiwi_or_latex_allergy'],
        risk: 'Kiwifruit could set off a reaction.',
      },
      createPotassiumRisk('Kiwis'),
      createLooseStoolRisk('Kiwis'),
    ],
    incompatibleKeys: ['prunes'],
    amount: '2 green kiwis',
    instructions:
      'Cut them in half and eat them with a spoon, at any time of day.',
    expectation: 'Many people go more easily within two weeks. Give it four.',
    stopAdvice: 'Stop if your mouth itches or your stools turn loose.',
    skipIf: 'you have been told to limit potassium.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'bda',
  },
  {
    key: 'prunes',
    kind: 'nutrition',
    title: 'A few prunes',
    pictureKey: 'grapes',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber'],
    targetMetric: 'stool',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'Prunes pair fiber with a natural sugar that draws water into the bowel.',
      },
    ],
    contraindications: [
      createLooseStoolRisk('Prunes'),
      createPotassiumRisk('Prunes'),
      {
        traits: [...BLOATING, ...GAS, 'food:fruit', 'food:sweeteners'],
        risk: 'Prunes ferment quickly and can add gas.',
      },
      {
        traits: ['condition:diabetes', 'medication:diabetes'],
        risk: 'Dried fruit is high in sugar.',
      },
      { traits: ['helped:low_fodmap'], risk: 'Prunes are high in FODMAPs.' },
    ],
    incompatibleKeys: ['gentle_low_fodmap'],
    amount: '3 prunes, morning and evening',
    increasedAmount: '5 prunes, morning and evening',
    instructions: 'Eat them with a meal and something to drink.',
    expectation: 'Stools often soften within a week.',
    stopAdvice: 'Stop if you get gassy or your stools turn loose.',
    skipIf: 'you have been told to limit potassium.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'fruit_trial',
  },
  {
    key: 'cooked_vegetables',
    kind: 'nutrition',
    title: 'Soft-cooked vegetables',
    pictureKey: 'carrot',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber', 'firmer_stools'],
    targetMetric: 'stool',
    indications: [
      {
        traits: [...LOOSE_STOOLS, 'stool:mixed'],
        benefit:
          'The soluble fiber in cooked vegetables holds water and helps give stools shape.',
      },
      {
        traits: [...CONSTIPATION, 'general'],
        benefit:
          'Cooking softens fiber, so you get more of it with less discomfort.',
      },
    ],
    contraindications: [],
    amount: '1 serving a day',
    increasedAmount: '1 serving at lunch and 1 at dinner',
    instructions:
      'Add carrots, green beans or peeled zucchini, cooked until soft, to a meal that you already eat.',
    expectation: 'Stools may become more regular over two to three weeks.',
    stopAdvice: 'Switch vegetables if one of them makes you gassy.',
    trialDays: 21,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'mineral_water',
    kind: 'nutrition',
    title: 'Mineral-rich water',
    pictureKey: 'droplet',
    phases: ['rebalance', 'maintenance'],
    focusAreaKeys: ['hydration'],
    remedyKeys: ['magnesium'],
    targetMetric: 'stool',
    indications: [
      {
        traits: CONSTIPATION,
        benefit:
          'Water that is high in magnesium and sulfate keeps more moisture in stools.',
      },
    ],
    supportingTraits: ['lifestyle:low_fluids'],
    contraindications: [
      createSodiumRisk('Mineral water'),
      createLooseStoolRisk('Mineral water'),
    ],
    amount: '2 cups a day',
    increasedAmount: '4 cups a day',
    instructions:
      'Choose a still mineral water that lists magnesium and sulfate, in place of some of your usual water.',
    expectation: 'Stools may soften over two to six weeks.',
    stopAdvice: 'Stop if your stools turn loose.',
    skipIf: 'you have been told to limit sodium or fluids.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'bda',
  },
  {
    key: 'smaller_meals',
    kind: 'nutrition',
    title: 'Smaller meals, more often',
    pictureKey: 'steaming-bowl',
    phases: PHASE_KEYS,
    focusAreaKeys: ['reflux_comfort', 'nausea_relief'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['symptom:nausea'],
        benefit:
          'Queasiness often eases when the stomach is never very full or very empty.',
      },
      {
        traits: REFLUX,
        benefit:
          'Big meals push acid up, so smaller ones can mean less burning.',
      },
      {
        traits: ['tag:ate_out', 'timing:after_meals'],
        benefit: 'Smaller meals leave the stomach sooner and stretch it less.',
      },
    ],
    supportingTraits: ['timing:after_meals'],
    contraindications: PORTION_LIMIT_RISKS,
    amount: '3 modest meals and 2 snacks',
    instructions:
      'Eat the same amount over the day. Just move part of your biggest meal to a snack.',
    expectation: 'Meals may sit more lightly within two weeks.',
    stopAdvice: 'Stop if you lose weight without meaning to.',
    skipIf: 'you time insulin around your meals.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'reflux_advice',
  },
  {
    key: 'morning_snack',
    kind: 'nutrition',
    title: 'A plain bite early on',
    pictureKey: 'cooked-rice',
    phases: PHASE_KEYS,
    focusAreaKeys: ['nausea_relief'],
    targetMetric: 'energy',
    indications: [
      {
        traits: ['symptom:nausea'],
        benefit:
          'An empty stomach often makes queasiness worse, and plain food takes the edge off.',
      },
    ],
    supportingTraits: ['timing:morning', 'lifestyle:skipped_meals'],
    contraindications: [],
    amount: 'A small snack within an hour of waking',
    slot: 'morning',
    instructions:
      'Keep something dry and plain nearby, such as rice cakes. Eat it slowly, sitting up.',
    expectation: 'You should be able to tell within a week.',
    stopAdvice:
      'See a doctor if you are vomiting or the nausea keeps coming back.',
    trialDays: 14,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'ginger_tea',
    kind: 'nutrition',
    title: 'Fresh ginger tea',
    pictureKey: 'teacup-without-handle',
    phases: ['rebalance', 'maintenance'],
    focusAreaKeys: ['nausea_relief'],
    remedyKeys: ['ginger'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['symptom:nausea'],
        benefit:
          'Tea is a mild way to see whether ginger settles your stomach.',
      },
    ],
    contraindications: GINGER_RISKS,
    amount: '1 cup a day',
    instructions:
      'Steep three thin slices of ginger in hot water for five minutes, and sip it slowly.',
    expectation: 'Any relief usually comes within the hour.',
    stopAdvice: 'Stop if you get heartburn or more gas.',
    skipIf: 'you have gallstones or surgery coming up.',
    trialDays: 14,
    evidenceGrade: 'very_low',
    sourceKey: 'nccih',
  },
  {
    key: 'dairy_with_meals',
    kind: 'nutrition',
    title: 'Dairy with meals',
    pictureKey: 'cheese-wedge',
    phases: ['foundation', 'maintenance'],
    focusAreaKeys: ['dairy_tolerance'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['helped:dairy_free'],
        benefit:
          'If you miss dairy, a small serving with a meal shows whether you need to avoid all of it.',
      },
      {
        traits: ['tag:dairy', 'food:dairy'],
        benefit:
          'Lactose is easier to digest when it arrives slowly, along with other food.',
      },
    ],
    contraindications: DAIRY_RISKS,
    amount: '1 serving at a time, with food',
    instructions:
      'When you have dairy, make it part of a meal. Hard cheese has almost no lactose.',
    expectation: 'Most people manage about a cup of milk this way.',
    stopAdvice:
      'Stop and get help if dairy brings hives, swelling or wheezing.',
    // Ends with Foundation, so that the lactose test can start.
    trialDays: 28,
    isTimeLimited: true,
    isOccasional: true,
    evidenceGrade: 'consensus',
    sourceKey: 'self_care',
  },
  {
    key: 'fermented_foods',
    kind: 'nutrition',
    title: 'A little fermented food',
    pictureKey: 'jar',
    phases: ['maintenance'],
    focusAreaKeys: [],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['trend:improved'],
        benefit:
          'A calmer gut is a good time to try fermented food, which widened the mix of gut bacteria in one study.',
      },
    ],
    contraindications: [
      LIVE_CULTURE_RISK,
      {
        traits: [
          'diet:milk_allergy',
          'diet:soy_allergy',
          'diet:seafood_allergy',
        ],
        risk: 'Many fermented foods contain milk, soy or fish.',
      },
      {
        traits: ['pregnancy:pregnant'],
        risk: 'Many fermented foods are unpasteurized.',
      },
      {
        traits: ['medication:anticoagulant'],
        risk: 'Some fermented foods are rich in vitamin K, which can work against that medicine.',
      },
      {
        traits: ['worsened:probiotics', 'no_effect:probiotics'],
        risk: 'Fermented foods carry similar live cultures.',
      },
      createSodiumRisk('Fermented foods'),
    ],
    incompatibleKeys: FOOD_TEST_KEYS,
    amount: '1 tablespoon a day',
    instructions:
      'Start with a forkful of fermented vegetables from the refrigerated aisle, with a meal.',
    expectation:
      'Mild bloating is common at first. It has not been shown to ease symptoms.',
    stopAdvice: 'Stop if bloating or heartburn lasts more than a week.',
    skipIf: 'you take an MAOI antidepressant.',
    trialDays: 28,
    evidenceGrade: 'very_low',
    sourceKey: 'fermented_food_trial',
  },
  {
    key: 'plant_variety',
    kind: 'nutrition',
    title: 'Widen your plate',
    pictureKey: 'green-salad',
    phases: ['maintenance'],
    focusAreaKeys: [],
    targetMetric: 'energy',
    indications: [
      {
        traits: ['trend:improved'],
        benefit:
          'That leaves room to eat more widely, and a varied diet feeds a wider mix of gut bacteria.',
      },
      {
        traits: ['general'],
        benefit:
          'Living with symptoms tends to narrow what you eat, so this adds variety back in small steps.',
      },
    ],
    contraindications: [
      {
        traits: ['condition:kidney_disease', 'condition:ibd'],
        risk: 'New plant foods are best chosen with your dietitian.',
      },
    ],
    incompatibleKeys: FOOD_TEST_KEYS,
    amount: '1 plant food that you did not eat yesterday',
    instructions:
      'Vegetables, fruit, grains and herbs all count. Try two or three new ones a week in small servings, leaving out any that you must avoid. If you take a blood thinner, keep leafy greens steady and ask before adding grapefruit or cranberries.',
    expectation: 'A new food can bring a day or two of extra gas.',
    stopAdvice: 'Slow down if symptoms climb for more than a few days.',
    trialDays: 56,
    evidenceGrade: 'very_low',
    sourceKey: 'observational',
  },
];
