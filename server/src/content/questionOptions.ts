import type {
  AgeBand,
  Condition,
  DietaryRestriction,
  LifestyleFactor,
  Medication,
  PregnancyStatus,
  Remedy,
  StoolPattern,
  SuspectedFood,
  Symptom,
  SymptomDuration,
  SymptomTiming,
  WarningSign,
} from './intakeAnswers.ts';
import type { PictureKey } from './pictures.ts';

export interface OptionContent {
  label: string;
  description?: string;
  pictureKey: PictureKey;
  /** Choosing the option ends the intake with this text. */
  exit?: { title: string; message: string };
  /** The option is a red flag only together with this answer to a single-choice question. */
  noticeCondition?:
    | { questionKey: 'ageBand'; optionKey: AgeBand }
    | { questionKey: 'symptomDuration'; optionKey: SymptomDuration };
}

export const SYMPTOM_OPTIONS: Record<Symptom, OptionContent> = {
  bloating: {
    label: 'Bloating',
    description: 'Tight, full or swollen belly',
    pictureKey: 'balloon',
  },
  gas: {
    label: 'Gas',
    description: 'More than feels normal',
    pictureKey: 'dashing-away',
  },
  constipation: {
    label: 'Constipation',
    description: 'Hard stools or days between them',
    pictureKey: 'hourglass-not-done',
  },
  loose_stools: {
    label: 'Loose stools',
    description: 'Urgent or watery trips',
    pictureKey: 'water-wave',
  },
  heartburn: {
    label: 'Heartburn',
    description: 'Burning after meals or at night',
    pictureKey: 'fire',
  },
  cramps: {
    label: 'Cramps',
    description: 'Aches that come and go',
    pictureKey: 'high-voltage',
  },
  nausea: {
    label: 'Nausea',
    description: 'A queasy, unsettled stomach',
    pictureKey: 'nauseated-face',
  },
};

export const STOOL_PATTERN_OPTIONS: Record<StoolPattern, OptionContent> = {
  hard: {
    label: 'Hard',
    description: 'Lumpy, dry or a strain to pass',
    pictureKey: 'rock',
  },
  regular: {
    label: 'Well formed',
    description: 'Smooth and easy to pass',
    pictureKey: 'relieved-face',
  },
  loose: {
    label: 'Loose',
    description: 'Mushy or watery',
    pictureKey: 'water-wave',
  },
  mixed: {
    label: 'It varies',
    description: 'Hard some days, loose on others',
    pictureKey: 'counterclockwise-arrows-button',
  },
};

export const TIMING_OPTIONS: Record<SymptomTiming, OptionContent> = {
  morning: {
    label: 'In the morning',
    description: 'On waking or soon after',
    pictureKey: 'sunrise',
  },
  after_meals: {
    label: 'After meals',
    description: 'Within a couple of hours of eating',
    pictureKey: 'fork-and-knife-with-plate',
  },
  evening: {
    label: 'In the evening',
    description: 'Late in the day or at bedtime',
    pictureKey: 'crescent-moon',
  },
  under_stress: {
    label: 'Under stress',
    description: 'On tense or busy days',
    pictureKey: 'cloud-with-lightning',
  },
  around_period: {
    label: 'Around my period',
    description: 'Just before or during it',
    pictureKey: 'spiral-calendar',
  },
};

export const DURATION_OPTIONS: Record<SymptomDuration, OptionContent> = {
  under_6_months: {
    label: 'Less than 6 months',
    description: 'This is fairly new',
    pictureKey: 'sunrise',
    noticeCondition: { questionKey: 'ageBand', optionKey: 'over_50' },
  },
  '6_to_24_months': {
    label: '6 months to 2 years',
    description: 'It has been a while',
    pictureKey: 'spiral-calendar',
  },
  over_2_years: {
    label: 'More than 2 years',
    description: 'It has become part of life',
    pictureKey: 'hourglass-not-done',
  },
};

export const WARNING_SIGN_OPTIONS: Record<WarningSign, OptionContent> = {
  blood_in_stool: {
    label: 'Blood in stool',
    description: 'Red blood, or black, tar-like stools',
    pictureKey: 'drop-of-blood',
  },
  weight_loss: {
    label: 'Unexplained weight loss',
    description: 'Losing weight without trying',
    pictureKey: 'balance-scale',
  },
  night_pain: {
    label: 'Pain that wakes me at night',
    description: 'Belly pain that breaks your sleep',
    pictureKey: 'bed',
  },
  difficulty_swallowing: {
    label: 'Difficulty swallowing',
    description: 'Food sticks or hurts going down',
    pictureKey: 'bowl-with-spoon',
  },
};

export const SUSPECTED_FOOD_OPTIONS: Record<SuspectedFood, OptionContent> = {
  dairy: {
    label: 'Dairy',
    description: 'Milk, ice cream, soft cheese',
    pictureKey: 'glass-of-milk',
  },
  wheat: {
    label: 'Wheat',
    description: 'Bread, pasta, cereal',
    pictureKey: 'bread',
  },
  onion_garlic: {
    label: 'Onion or garlic',
    description: 'Including in sauces and soups',
    pictureKey: 'garlic',
  },
  legumes: {
    label: 'Beans or lentils',
    description: 'Chili, hummus, dal',
    pictureKey: 'beans',
  },
  fruit: {
    label: 'Fruit',
    description: 'Apples, pears, juice, dried fruit',
    pictureKey: 'red-apple',
  },
  sweeteners: {
    label: 'Sweeteners',
    description: 'Sugar-free gum, candy and bars',
    pictureKey: 'candy',
  },
  fatty: {
    label: 'Fatty food',
    description: 'Fried, creamy or rich meals',
    pictureKey: 'french-fries',
  },
  spicy: {
    label: 'Spicy food',
    description: 'Hot peppers, hot sauce, curry',
    pictureKey: 'hot-pepper',
  },
};

export const AGE_BAND_OPTIONS: Record<AgeBand, OptionContent> = {
  under_18: {
    label: 'Under 18',
    pictureKey: 'seedling',
    exit: {
      title: 'Lovage is made for adults',
      message:
        'We are sorry your stomach is giving you trouble. Growing bodies need different advice, so please tell a parent, school nurse or doctor how you feel. They can help. We have not kept the answers you just gave.',
    },
  },
  '18_to_34': { label: '18 to 34', pictureKey: 'herb' },
  '35_to_50': { label: '35 to 50', pictureKey: 'blossom' },
  over_50: {
    label: 'Over 50',
    pictureKey: 'deciduous-tree',
    noticeCondition: {
      questionKey: 'symptomDuration',
      optionKey: 'under_6_months',
    },
  },
};

export const PREGNANCY_OPTIONS: Record<PregnancyStatus, OptionContent> = {
  no: {
    label: 'No',
    description: 'Or this does not apply to me',
    pictureKey: 'leaf-fluttering-in-wind',
  },
  pregnant: {
    label: 'Pregnant',
    description: 'Pick this if you are both',
    pictureKey: 'pregnant-woman',
  },
  breastfeeding: {
    label: 'Breastfeeding',
    description: 'Nursing or pumping',
    pictureKey: 'baby-bottle',
  },
};

export const CONDITION_OPTIONS: Record<Condition, OptionContent> = {
  ibs: {
    label: 'IBS',
    description: 'Irritable bowel syndrome',
    pictureKey: 'counterclockwise-arrows-button',
  },
  ibd: {
    label: 'Inflammatory bowel disease',
    description: 'Crohn’s or ulcerative colitis',
    pictureKey: 'high-voltage',
  },
  celiac: {
    label: 'Celiac disease',
    description: 'An immune reaction to gluten',
    pictureKey: 'sheaf-of-rice',
  },
  reflux_disease: {
    label: 'Reflux disease',
    description: 'Also called GERD',
    pictureKey: 'fire',
  },
  diabetes: {
    label: 'Diabetes',
    description: 'Any type',
    pictureKey: 'syringe',
  },
  kidney_disease: {
    label: 'Kidney disease',
    description: 'At any stage',
    pictureKey: 'droplet',
  },
  liver_or_gallbladder: {
    label: 'Liver or gallbladder condition',
    description: 'Including gallstones',
    pictureKey: 'test-tube',
  },
  heart_disease: {
    label: 'Heart disease',
    description: 'Including heart failure',
    pictureKey: 'anatomical-heart',
  },
  immunocompromised: {
    label: 'Weakened immune system',
    description: 'From an illness or a treatment',
    pictureKey: 'shield',
  },
  eating_disorder: {
    label: 'Eating disorder',
    description: 'Now or in the past',
    pictureKey: 'green-heart',
  },
  other: {
    label: 'Another long-term condition',
    description: 'Anything else you get ongoing care for',
    pictureKey: 'stethoscope',
  },
};

export const MEDICATION_OPTIONS: Record<Medication, OptionContent> = {
  anticoagulant: {
    label: 'Blood thinner',
    description: 'Such as warfarin or apixaban',
    pictureKey: 'drop-of-blood',
  },
  acid_reducer: {
    label: 'Acid reducer',
    description: 'Such as omeprazole or famotidine',
    pictureKey: 'fire',
  },
  diabetes: {
    label: 'Diabetes medicine',
    description: 'Such as metformin, insulin or semaglutide',
    pictureKey: 'syringe',
  },
  thyroid: {
    label: 'Thyroid medicine',
    description: 'Such as levothyroxine',
    pictureKey: 'butterfly',
  },
  opioid: {
    label: 'Opioid pain medicine',
    description: 'Such as oxycodone or tramadol',
    pictureKey: 'high-voltage',
  },
  antibiotic: {
    label: 'Antibiotic',
    description: 'A course you are taking now',
    pictureKey: 'microbe',
  },
  other: {
    label: 'Another prescription',
    description: 'Anything else prescribed for you',
    pictureKey: 'pill',
  },
};

export const DIETARY_RESTRICTION_OPTIONS: Record<
  DietaryRestriction,
  OptionContent
> = {
  vegetarian: { label: 'Vegetarian', pictureKey: 'green-salad' },
  vegan: { label: 'Vegan', pictureKey: 'leafy-green' },
  milk_allergy: { label: 'Milk allergy', pictureKey: 'glass-of-milk' },
  egg_allergy: { label: 'Egg allergy', pictureKey: 'egg' },
  nut_allergy: { label: 'Nut or peanut allergy', pictureKey: 'peanuts' },
  soy_allergy: { label: 'Soy allergy', pictureKey: 'pea-pod' },
  wheat_allergy: { label: 'Wheat allergy', pictureKey: 'bread' },
  seafood_allergy: { label: 'Fish or shellfish allergy', pictureKey: 'shrimp' },
  kiwi_or_latex_allergy: {
    label: 'Kiwi or latex allergy',
    pictureKey: 'kiwi-fruit',
  },
};

export const LIFESTYLE_OPTIONS: Record<LifestyleFactor, OptionContent> = {
  skipped_meals: {
    label: 'Skipping meals',
    description: 'A few times a week or more',
    pictureKey: 'fork-and-knife-with-plate',
  },
  fast_eating: {
    label: 'Eating quickly',
    description: 'Done in ten minutes, or on the go',
    pictureKey: 'alarm-clock',
  },
  late_meals: {
    label: 'Eating late',
    description: 'Within three hours of bedtime',
    pictureKey: 'crescent-moon',
  },
  high_caffeine: {
    label: 'A lot of caffeine',
    description: 'More than three cups a day',
    pictureKey: 'hot-beverage',
  },
  carbonated_drinks: {
    label: 'Fizzy drinks',
    description: 'Soda or sparkling water most days',
    pictureKey: 'cup-with-straw',
  },
  alcohol: {
    label: 'Alcohol',
    description: 'A few drinks or more most weeks',
    pictureKey: 'wine-glass',
  },
  low_fluids: {
    label: 'Not much water',
    description: 'Under six cups of fluid a day',
    pictureKey: 'droplet',
  },
  low_activity: {
    label: 'A lot of sitting',
    description: 'Seated for most of the day',
    pictureKey: 'turtle',
  },
  short_sleep: {
    label: 'Short sleep',
    description: 'Under seven hours most nights',
    pictureKey: 'zzz',
  },
};

export const REMEDY_OPTIONS: Record<Remedy, OptionContent> = {
  probiotics: {
    label: 'Probiotics',
    description: 'Capsules, powders or shots',
    pictureKey: 'microbe',
  },
  psyllium: {
    label: 'Psyllium',
    description: 'Husk fiber, as in Metamucil',
    pictureKey: 'sheaf-of-rice',
  },
  inulin: {
    label: 'Inulin',
    description: 'Prebiotic or chicory root fiber',
    pictureKey: 'blossom',
  },
  peppermint_oil: {
    label: 'Peppermint oil',
    description: 'Coated capsules',
    pictureKey: 'herb',
  },
  magnesium: {
    label: 'Magnesium',
    description: 'Citrate, oxide or another form',
    pictureKey: 'gem-stone',
  },
  ginger: {
    label: 'Ginger',
    description: 'Capsules, chews or tea',
    pictureKey: 'ginger-root',
  },
  digestive_enzymes: {
    label: 'Digestive enzymes',
    description: 'Taken with meals',
    pictureKey: 'pill',
  },
  low_fodmap: {
    label: 'Low-FODMAP diet',
    description: 'Less onion, wheat, beans and some fruit',
    pictureKey: 'magnifying-glass-tilted-left',
  },
  dairy_free: {
    label: 'Dairy-free diet',
    description: 'No milk, cheese or yogurt',
    pictureKey: 'glass-of-milk',
  },
  gluten_free: {
    label: 'Gluten-free diet',
    description: 'No wheat, barley or rye',
    pictureKey: 'bread',
  },
};
