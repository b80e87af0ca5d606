import { PHASE_KEYS } from '../phases.ts';
import {
  BLEEDING_RISK,
  BLOATING,
  CONSTIPATION,
  createAbsorptionRisk,
  createBloodSugarRisk,
  createConstipationRisk,
  createFluidRisk,
  createLooseStoolRisk,
  createPregnancyRisk,
  createRefluxRisk,
  createSodiumRisk,
  DAIRY_RISKS,
  GAS,
  LIVE_CULTURE_RISK,
  LOOSE_STOOLS,
  OBSTRUCTION_RISKS,
  PAIN,
  type Contraindication,
} from './traits.ts';
import type { Intervention } from './types.ts';

export const PSYLLIUM_RISKS: Contraindication[] = [
  BLEEDING_RISK,
  ...OBSTRUCTION_RISKS,
  {
    traits: ['medication:opioid'],
    risk: 'Opioids slow the bowel, and bulky fiber can then cause a blockage.',
  },
  {
    traits: ['medication:anticoagulant', 'medication:thyroid'],
    risk: 'Psyllium can change how much of your medicine you absorb.',
  },
  createBloodSugarRisk('Psyllium'),
  createFluidRisk('Taking psyllium'),
];

export const PEPPERMINT_RISKS: Contraindication[] = [
  createRefluxRisk('Peppermint oil'),
  createPregnancyRisk('Peppermint oil'),
  {
    traits: ['condition:liver_or_gallbladder', 'condition:ibd'],
    risk: 'Peppermint oil is not advised with that condition.',
  },
  {
    traits: ['diet:nut_allergy', 'diet:soy_allergy'],
    risk: 'Some capsules contain peanut oil or soy.',
  },
  {
    traits: ['warning:difficulty_swallowing'],
    risk: 'The capsules have to be swallowed whole.',
  },
];

export const MAGNESIUM_RISKS: Contraindication[] = [
  {
    traits: ['condition:kidney_disease'],
    risk: 'Magnesium can build up when the kidneys clear it slowly.',
  },
  {
    traits: ['condition:heart_disease'],
    risk: 'Magnesium is not safe with some heart rhythm problems.',
  },
  {
    traits: [
      'condition:ibd',
      'condition:eating_disorder',
      'warning:blood_in_stool',
      'warning:night_pain',
    ],
    risk: 'Magnesium acts as a laxative, so that is a decision for your doctor.',
  },
  createLooseStoolRisk('Magnesium'),
  createAbsorptionRisk('Magnesium'),
];

export const GINGER_RISKS: Contraindication[] = [
  {
    traits: ['medication:anticoagulant'],
    risk: 'Ginger may add to the risk of bleeding.',
  },
  {
    traits: ['condition:liver_or_gallbladder'],
    risk: 'Ginger increases bile flow, which can stir up gallstones.',
  },
  createPregnancyRisk('Ginger'),
  createBloodSugarRisk('Ginger'),
  createRefluxRisk('Ginger'),
  createLooseStoolRisk('Ginger'),
];

export const PROBIOTIC_RISKS: Contraindication[] = [
  LIVE_CULTURE_RISK,
  {
    traits: ['diet:milk_allergy'],
    risk: 'Many probiotics contain traces of milk.',
  },
];

const MAGNESIUM = {
  kind: 'supplement',
  pictureKey: 'gem-stone',
  phases: PHASE_KEYS,
  focusAreaKeys: [],
  remedyKeys: ['magnesium'],
  targetMetric: 'stool',
  indications: [
    {
      traits: CONSTIPATION,
      benefit:
        'Magnesium draws water into the bowel, so it softens stools without adding bulk.',
    },
  ],
  supportingTraits: ['worsened:psyllium', 'no_effect:psyllium'],
  contraindications: MAGNESIUM_RISKS,
  slot: 'evening',
  instructions:
    'Take it with a glass of water after dinner, 2 hours apart from any medicine. Keep elemental magnesium from all your supplements under 350 mg a day.',
  expectation: 'Stools often soften within a few days.',
  stopAdvice: 'Stop if your stools turn loose, or if you feel weak or sick.',
  skipIf:
    'you have myasthenia gravis, take an osteoporosis medicine, or already take magnesium.',
  trialDays: 28,
  evidenceGrade: 'very_low',
  sourceKey: 'aga_constipation',
} satisfies Partial<Intervention>;

export const SUPPLEMENT_INTERVENTIONS: Intervention[] = [
  {
    key: 'psyllium',
    kind: 'supplement',
    title: 'Psyllium husk',
    pictureKey: 'sheaf-of-rice',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber', 'firmer_stools'],
    remedyKeys: ['psyllium'],
    targetMetric: 'stool',
    indications: [
      {
        traits: ['stool:mixed'],
        benefit:
          'Psyllium forms a gel that softens hard stools and firms loose ones.',
      },
      {
        traits: CONSTIPATION,
        benefit:
          'Psyllium softens stools and makes far less gas than most fibers.',
      },
      {
        traits: LOOSE_STOOLS,
        benefit:
          'Psyllium soaks up extra water, which gives stools more shape.',
      },
    ],
    supportingTraits: [
      'worsened:inulin',
      'no_effect:magnesium',
      'no_effect:probiotics',
      'condition:ibs',
    ],
    contraindications: PSYLLIUM_RISKS,
    incompatibleKeys: ['partially_hydrolyzed_guar_gum', 'linseed'],
    amount: '1 teaspoon in a full glass of water',
    increasedAmount: '2 teaspoons in a large glass of water',
    slot: 'morning',
    instructions:
      'Stir it into at least 8 ounces of water and drink it right away. Keep it 2 hours apart from any medicine, and never take it just before bed.',
    expectation:
      'A little extra gas is common in the first week. Give it four weeks.',
    stopAdvice:
      'Stop if pain or bloating keeps building. Get help right away if it is hard to swallow or breathe.',
    skipIf:
      'you are allergic to psyllium, take lithium, or have had a bowel blockage.',
    trialDays: 28,
    evidenceGrade: 'moderate',
    sourceKey: 'bsg_acg',
  },
  {
    key: 'partially_hydrolyzed_guar_gum',
    kind: 'supplement',
    title: 'Guar fiber',
    pictureKey: 'pea-pod',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gentle_fiber', 'gas_reduction'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: [...BLOATING, ...GAS],
        benefit:
          'Guar fiber ferments slowly, so it is easy on the gut. It eased bloating and gas in one trial.',
      },
    ],
    supportingTraits: [
      'worsened:inulin',
      'worsened:psyllium',
      'no_effect:psyllium',
      'no_effect:probiotics',
    ],
    contraindications: [
      ...OBSTRUCTION_RISKS,
      BLEEDING_RISK,
      {
        traits: ['medication:opioid'],
        risk: 'Opioids slow the bowel, so added fiber can back up.',
      },
    ],
    amount: '3 g in any cool or warm drink',
    increasedAmount: '6 g in any cool or warm drink',
    slot: 'morning',
    instructions:
      'Look for “partially hydrolyzed guar gum” or PHGG, not the plain guar gum sold for baking. Keep it 2 hours apart from any medicine.',
    expectation:
      'You may have more gas for a few days. Any change is gradual, over 4 to 12 weeks.',
    stopAdvice: 'Stop if bloating or pain is still worse after the first week.',
    skipIf: 'you are allergic to guar or have had a bowel blockage.',
    trialDays: 56,
    evidenceGrade: 'low',
    sourceKey: 'guar_trial',
  },
  {
    key: 'peppermint_oil',
    kind: 'supplement',
    title: 'Peppermint oil',
    pictureKey: 'herb',
    phases: PHASE_KEYS,
    focusAreaKeys: ['cramp_relief'],
    remedyKeys: ['peppermint_oil'],
    targetMetric: 'pain',
    indications: [
      {
        traits: PAIN,
        benefit:
          'Peppermint oil relaxes the muscle in the gut wall, which can ease cramping.',
      },
    ],
    supportingTraits: ['condition:ibs', 'timing:after_meals'],
    contraindications: PEPPERMINT_RISKS,
    amount: '1 capsule before dinner',
    increasedAmount: '1 capsule before lunch and 1 before dinner',
    slot: 'evening',
    instructions:
      'Choose enteric-coated capsules of about 180 mg. Swallow them whole 30 minutes before eating, 2 hours apart from antacids. Check the label if you avoid gelatin.',
    expectation: 'Cramps may ease within a week or two.',
    stopAdvice:
      'Stop if you get heartburn or a rash. See a doctor if the pain lasts beyond two weeks.',
    skipIf: 'you have gallstones or severe constipation.',
    trialDays: 14,
    evidenceGrade: 'low',
    sourceKey: 'bsg_acg',
  },
  {
    key: 'peppermint_caraway',
    kind: 'supplement',
    title: 'Peppermint with caraway',
    pictureKey: 'leaf-fluttering-in-wind',
    phases: PHASE_KEYS,
    focusAreaKeys: [],
    remedyKeys: ['peppermint_oil'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['timing:after_meals'],
        benefit:
          'These two oils can ease the tight, overfull feeling that follows eating.',
      },
    ],
    contraindications: PEPPERMINT_RISKS,
    amount: '1 capsule before breakfast',
    increasedAmount: '1 capsule before breakfast and 1 before lunch',
    slot: 'morning',
    instructions:
      'Choose coated capsules with 90 mg of peppermint oil and 50 mg of caraway oil, and swallow them whole. Check the label if you avoid gelatin.',
    expectation: 'Fullness may ease over two to four weeks.',
    stopAdvice: 'Stop if you get heartburn or a rash.',
    skipIf:
      'you have gallstones, severe constipation, or an allergy to celery, fennel or caraway.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'caraway_review',
  },
  {
    key: 'probiotics',
    kind: 'supplement',
    title: 'Probiotic',
    pictureKey: 'microbe',
    phases: PHASE_KEYS,
    focusAreaKeys: [],
    remedyKeys: ['probiotics'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: [...LOOSE_STOOLS, ...BLOATING, ...PAIN],
        benefit:
          'Probiotics help some people and not others, so one product gets one fair try.',
      },
    ],
    contraindications: PROBIOTIC_RISKS,
    amount: 'The dose on the label',
    slot: 'morning',
    instructions:
      'Pick one product that names its strains and stay with it. Guidelines disagree on probiotics, so let your check-ins decide.',
    expectation: 'Extra gas is common at first. Give it four weeks.',
    stopAdvice:
      'Stop if you feel worse for more than a week, or if you get a fever.',
    skipIf: 'you are seriously ill or have a central line.',
    trialDays: 28,
    evidenceGrade: 'very_low',
    sourceKey: 'nice',
  },
  {
    key: 'saccharomyces_boulardii',
    kind: 'supplement',
    title: 'Probiotic yeast',
    pictureKey: 'shield',
    phases: ['foundation'],
    focusAreaKeys: ['firmer_stools'],
    remedyKeys: ['probiotics'],
    targetMetric: 'stool',
    indications: [
      {
        traits: ['medication:antibiotic'],
        benefit:
          'This yeast survives antibiotics and can lower the chance of the diarrhea they bring.',
      },
    ],
    contraindications: [
      ...PROBIOTIC_RISKS,
      createConstipationRisk('This yeast'),
      createPregnancyRisk('This yeast'),
    ],
    amount: '250 mg at breakfast and 250 mg at dinner',
    slot: 'morning',
    instructions:
      'Look for Saccharomyces boulardii on the label. Take it with a cool drink for as long as your antibiotic course lasts.',
    expectation: 'It is preventive, so you may notice nothing.',
    stopAdvice:
      'Stop when your course ends. Call a doctor the same day if you get a fever or watery diarrhea.',
    skipIf:
      'you are allergic to yeast, take an antifungal, are seriously ill, or have a central line.',
    trialDays: 14,
    isTimeLimited: true,
    evidenceGrade: 'low',
    sourceKey: 'aga_probiotics',
  },
  {
    key: 'lactase',
    kind: 'supplement',
    title: 'Lactase',
    pictureKey: 'glass-of-milk',
    phases: PHASE_KEYS,
    focusAreaKeys: ['dairy_tolerance'],
    remedyKeys: ['digestive_enzymes'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['tag:dairy', 'food:dairy'],
        benefit:
          'Lactase breaks down the sugar in milk, so you can test that link without giving dairy up.',
      },
    ],
    contraindications: [
      ...DAIRY_RISKS,
      {
        traits: ['no_effect:dairy_free', 'worsened:dairy_free'],
        risk: 'That makes lactose an unlikely trigger.',
      },
    ],
    amount: '1 tablet with a meal that has dairy',
    slot: 'afternoon',
    instructions:
      'Choose at least 4,500 FCC units and take it with the first bite. You do not need it on days without dairy.',
    expectation:
      'If lactose is the trouble, you should notice within a few meals.',
    stopAdvice: 'Stop if two weeks bring no change.',
    skipIf: 'you have galactosemia.',
    trialDays: 14,
    isOccasional: true,
    evidenceGrade: 'moderate',
    sourceKey: 'efsa',
  },
  {
    key: 'alpha_galactosidase',
    kind: 'supplement',
    title: 'Alpha-galactosidase',
    pictureKey: 'beans',
    phases: PHASE_KEYS,
    focusAreaKeys: ['gas_reduction'],
    remedyKeys: ['digestive_enzymes'],
    targetMetric: 'gas',
    indications: [
      {
        traits: ['food:legumes'],
        benefit:
          'This enzyme breaks down the sugars in beans before gut bacteria turn them into gas.',
      },
    ],
    supportingTraits: GAS,
    contraindications: [
      {
        traits: ['medication:diabetes', 'condition:diabetes'],
        risk: 'This enzyme frees extra sugar from food and can work against some diabetes medicines.',
      },
    ],
    amount: '300 GALU with beans or lentils',
    slot: 'evening',
    instructions:
      'Take it with the first bite of a meal that has beans, lentils or chickpeas. Check the label for wheat, soy or fish if you avoid them.',
    expectation: 'Three to five meals are enough to tell.',
    stopAdvice:
      'Stop if you get a rash or itching, or if five meals bring no change.',
    skipIf: 'you have galactosemia or a mold allergy.',
    trialDays: 21,
    isOccasional: true,
    evidenceGrade: 'low',
    sourceKey: 'enzyme_trial',
  },
  {
    ...MAGNESIUM,
    key: 'magnesium_oxide',
    title: 'Magnesium oxide',
    amount: '500 mg (about 300 mg elemental)',
  },
  {
    ...MAGNESIUM,
    key: 'magnesium_citrate',
    title: 'Magnesium citrate',
    amount: '200 mg of elemental magnesium',
  },
  {
    key: 'ginger',
    kind: 'supplement',
    title: 'Ginger',
    pictureKey: 'ginger-root',
    phases: PHASE_KEYS,
    focusAreaKeys: ['nausea_relief'],
    remedyKeys: ['ginger'],
    targetMetric: 'bloating',
    indications: [
      {
        traits: ['symptom:nausea'],
        benefit:
          'Ginger may help the stomach empty, which can settle queasiness.',
      },
    ],
    supportingTraits: ['timing:morning', 'timing:after_meals'],
    contraindications: [
      ...GINGER_RISKS,
      { traits: ['symptom:gas'], risk: 'Ginger capsules can add to gas.' },
    ],
    amount: '500 mg with breakfast',
    increasedAmount: '500 mg with breakfast and 500 mg with dinner',
    slot: 'morning',
    instructions:
      'Take a capsule of plain ginger root powder with food. Stay at or under 1 g a day.',
    expectation: 'Nausea may ease within a week or two.',
    stopAdvice:
      'Stop if you get heartburn, loose stools or easy bruising, or if four weeks bring no change.',
    skipIf: 'you have gallstones or surgery coming up.',
    trialDays: 28,
    evidenceGrade: 'low',
    sourceKey: 'nccih',
  },
  {
    key: 'alginate',
    kind: 'supplement',
    title: 'Alginate',
    pictureKey: 'pill',
    phases: PHASE_KEYS,
    focusAreaKeys: ['reflux_comfort'],
    targetMetric: 'pain',
    indications: [
      {
        traits: ['symptom:heartburn', 'condition:reflux_disease'],
        benefit:
          'Alginate floats on top of a meal and helps keep acid in the stomach.',
      },
    ],
    supportingTraits: ['timing:after_meals', 'timing:evening'],
    contraindications: [
      createSodiumRisk('Alginate'),
      createAbsorptionRisk('Alginate'),
      {
        traits: [
          'warning:difficulty_swallowing',
          'warning:weight_loss',
          'warning:blood_in_stool',
        ],
        risk: 'Alginate could mask something that a doctor needs to see first.',
      },
    ],
    amount: 'The dose on the label, after dinner',
    slot: 'evening',
    instructions:
      'Ask a pharmacist for an alginate liquid or chewable. Take it after eating, 2 hours apart from any medicine.',
    expectation: 'It works within minutes. Some people feel a little bloated.',
    stopAdvice:
      'Stop and see a doctor if heartburn is no better after 7 days, or keeps coming back for 3 weeks.',
    skipIf: 'you have been told to limit sodium.',
    trialDays: 7,
    evidenceGrade: 'low',
    sourceKey: 'alginate_review',
  },
];
