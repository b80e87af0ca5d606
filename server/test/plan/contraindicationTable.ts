// Written from the sources in terms of raw answers. It must import nothing from src/.

const PEPPERMINT = ['peppermint_oil', 'peppermint_caraway'];
const MAGNESIUM = ['magnesium', 'magnesium_oxide', 'magnesium_citrate'];
const GINGER = ['ginger', 'ginger_tea'];
const LIVE_CULTURES = [
  'probiotics',
  'saccharomyces_boulardii',
  'fermented_foods',
];
const BULK_FIBER = ['psyllium', 'partially_hydrolyzed_guar_gum', 'linseed'];
const DAIRY = [
  'lactase',
  'dairy_with_meals',
  'lactose_free_swap',
  'lactose_reintroduction',
];
const WHEAT = ['wheat_restriction', 'wheat_reintroduction', 'oats'];
const LAXATIVES = [
  ...MAGNESIUM,
  'prunes',
  'kiwifruit',
  'linseed',
  'mineral_water',
];

export const REINTRODUCTIONS_BY_RESTRICTION = {
  lactose_free_swap: ['lactose_reintroduction'],
  onion_garlic_restriction: ['onion_garlic_reintroduction'],
  wheat_restriction: ['wheat_reintroduction'],
  legume_restriction: ['legume_reintroduction'],
  polyol_restriction: ['polyol_reintroduction'],
  fatty_food_restriction: ['fatty_food_reintroduction'],
  spicy_food_restriction: ['spicy_food_reintroduction'],
  gentle_low_fodmap: ['fodmap_reintroduction', 'usual_diet_reintroduction'],
};

const FOOD_RESTRICTIONS = [
  ...Object.keys(REINTRODUCTIONS_BY_RESTRICTION),
  'fruit_spacing',
  'low_fodmap',
];
const RESTRICTIONS = [...FOOD_RESTRICTIONS, 'smaller_meals'];

const FORBIDDEN_KEYS_BY_ANSWER = {
  symptoms: {
    heartburn: [...PEPPERMINT, ...GINGER],
    loose_stools: [...LAXATIVES, ...GINGER],
    constipation: [
      'saccharomyces_boulardii',
      'gentle_low_fodmap',
      'polyol_restriction',
      'caffeine_limit',
    ],
    bloating: ['prunes'],
    gas: ['prunes'],
  },
  stoolPattern: {
    loose: LAXATIVES,
    mixed: LAXATIVES,
    hard: ['saccharomyces_boulardii', 'gentle_low_fodmap'],
  },
  warningSigns: {
    blood_in_stool: [
      'psyllium',
      'linseed',
      'alginate',
      ...MAGNESIUM,
      ...RESTRICTIONS,
    ],
    weight_loss: ['food_diary', ...RESTRICTIONS],
    night_pain: [...MAGNESIUM, ...RESTRICTIONS],
    difficulty_swallowing: [...BULK_FIBER, ...RESTRICTIONS],
  },
  pregnancy: {
    pregnant: [
      ...PEPPERMINT,
      ...GINGER,
      'fermented_foods',
      'caffeine_limit',
      'linseed',
      ...FOOD_RESTRICTIONS,
    ],
    breastfeeding: [...PEPPERMINT, 'caffeine_limit', ...FOOD_RESTRICTIONS],
  },
  conditions: {
    ibd: [...PEPPERMINT, ...BULK_FIBER],
    celiac: WHEAT,
    reflux_disease: [...PEPPERMINT, ...GINGER],
    kidney_disease: [
      ...MAGNESIUM,
      'alginate',
      'mineral_water',
      'kiwifruit',
      'prunes',
      'fluids',
      'psyllium',
    ],
    liver_or_gallbladder: [
      ...PEPPERMINT,
      ...GINGER,
      'fatty_food_reintroduction',
    ],
    heart_disease: [
      ...MAGNESIUM,
      'alginate',
      'mineral_water',
      'fluids',
      'psyllium',
      'exercise',
    ],
    immunocompromised: LIVE_CULTURES,
    eating_disorder: ['food_diary', ...MAGNESIUM, ...RESTRICTIONS],
  },
  prescriptionMedications: {
    anticoagulant: ['psyllium', ...GINGER],
    acid_reducer: PEPPERMINT,
    diabetes: ['psyllium', 'alpha_galactosidase', 'earlier_dinner', ...GINGER],
    thyroid: ['psyllium', ...MAGNESIUM],
    opioid: BULK_FIBER,
    antibiotic: MAGNESIUM,
  },
  dietaryRestrictions: {
    vegan: DAIRY,
    milk_allergy: [...DAIRY, 'fermented_foods'],
    nut_allergy: PEPPERMINT,
    soy_allergy: [...PEPPERMINT, 'fermented_foods'],
    wheat_allergy: WHEAT,
    kiwi_or_latex_allergy: ['kiwifruit'],
  },
};

const VARIANT_KEYS_BY_REMEDY = {
  probiotics: ['saccharomyces_boulardii'],
  peppermint_oil: PEPPERMINT,
  magnesium: [...MAGNESIUM, 'mineral_water'],
  ginger: GINGER,
  digestive_enzymes: ['lactase', 'alpha_galactosidase'],
  low_fodmap: [
    'gentle_low_fodmap',
    'onion_garlic_restriction',
    'legume_restriction',
    'wheat_restriction',
  ],
  dairy_free: ['lactose_free_swap'],
  gluten_free: ['wheat_restriction'],
};

/** Keys of already-working remedies, which are not interventions. */
const REMEDY_ONLY_KEYS = ['magnesium', 'low_fodmap'];

export const TABLE_INTERVENTION_KEYS = [
  ...Object.values(FORBIDDEN_KEYS_BY_ANSWER).flatMap(Object.values),
  ...Object.values(VARIANT_KEYS_BY_REMEDY),
]
  .flat()
  .filter(key => !REMEDY_ONLY_KEYS.includes(key));

export function listContraindicatedKeys(answers) {
  return Object.entries(FORBIDDEN_KEYS_BY_ANSWER).flatMap(
    ([questionKey, keysByOption]) =>
      [answers[questionKey]]
        .flat()
        .flatMap(option => keysByOption[option] ?? []),
  );
}

export function listFailedRemedyKeys({
  worseningRemedies,
  completedTrials,
  helpfulRemedies,
}) {
  const ineffectiveRemedies = completedTrials.filter(
    remedy => !helpfulRemedies.includes(remedy),
  );
  return [...worseningRemedies, ...ineffectiveRemedies].flatMap(remedy => [
    remedy,
    ...(VARIANT_KEYS_BY_REMEDY[remedy] ?? []),
  ]);
}
