import {
  MEDICATIONS,
  type Condition,
  type DietaryRestriction,
  type Medication,
  type PregnancyStatus,
  type WarningSign,
} from './intakeAnswers.ts';

/** Applies when the intake contains any one of the listed answers. */
export interface SupplementCaution {
  /** Completes a sentence that starts with the supplement's `name`. */
  effect: string;
  medications?: readonly Medication[];
  conditions?: Condition[];
  pregnancyStatuses?: PregnancyStatus[];
  allergies?: DietaryRestriction[];
  warningSigns?: WarningSign[];
}

export interface ListedSupplement {
  key: string;
  /** Singular, as written mid-sentence. */
  name: string;
  /** Other names. Case, accents, spacing and a plural "s" need no alias. */
  aliases: string[];
  cautions: SupplementCaution[];
}

const BLEEDING: SupplementCaution = {
  effect: 'can raise the risk of bleeding',
  medications: ['anticoagulant'],
};
const CLOTTING: SupplementCaution = {
  effect: 'can change how well some blood thinners work',
  medications: ['anticoagulant'],
};
const BLOOD_SUGAR: SupplementCaution = {
  effect: 'can lower blood sugar further',
  medications: ['diabetes'],
};
const LIVER_INJURY: SupplementCaution = {
  effect: 'has been linked to liver injury',
  conditions: ['liver_or_gallbladder'],
};
const GALLBLADDER: SupplementCaution = {
  effect: 'can aggravate gallbladder problems',
  conditions: ['liver_or_gallbladder'],
};
const KIDNEY_ACCUMULATION: SupplementCaution = {
  effect: 'can build up when the kidneys clear it slowly',
  conditions: ['kidney_disease'],
};
const KIDNEY_LOAD: SupplementCaution = {
  effect: 'can put extra strain on the kidneys',
  conditions: ['kidney_disease'],
};
const REFLUX: SupplementCaution = {
  effect: 'can make heartburn worse',
  medications: ['acid_reducer'],
  conditions: ['reflux_disease'],
};
const MINERAL_BINDING: SupplementCaution = {
  effect: 'can keep some medicines from being absorbed',
  medications: ['thyroid', 'antibiotic'],
};
const REDUCED_ABSORPTION: SupplementCaution = {
  effect: 'can reduce how much of a medicine you absorb',
  medications: MEDICATIONS,
};
const UNCHECKED_BLEEDING: SupplementCaution = {
  effect: 'is not advised until bleeding has been checked',
  warningSigns: ['blood_in_stool'],
};
const OBSTRUCTION: SupplementCaution = {
  effect:
    'can cause a blockage when swallowing is hard or the gut is slowed or narrowed',
  medications: ['opioid'],
  conditions: ['ibd'],
  warningSigns: ['difficulty_swallowing'],
};
const SEDATION: SupplementCaution = {
  effect: 'can add to drowsiness',
  medications: ['opioid'],
};
const LOW_POTASSIUM: SupplementCaution = {
  effect: 'can lower potassium, which affects the heart and kidneys',
  conditions: ['heart_disease', 'kidney_disease'],
};
const LAXATIVE: SupplementCaution = {
  effect: 'acts as a laxative and can upset fluid and salt balance',
  conditions: ['ibd', 'eating_disorder'],
  warningSigns: ['blood_in_stool', 'night_pain'],
};
const INFECTION: SupplementCaution = {
  effect: 'can cause a serious infection when immunity is low',
  conditions: ['immunocompromised'],
};
const IMMUNE_STIMULATION: SupplementCaution = {
  effect: 'may interfere with treatments that act on the immune system',
  conditions: ['immunocompromised'],
};
const THYROID_LEVELS: SupplementCaution = {
  effect: 'can change thyroid hormone levels',
  medications: ['thyroid'],
};
const ACARBOSE: SupplementCaution = {
  effect: 'can work against acarbose and similar medicines',
  medications: ['diabetes'],
  conditions: ['diabetes'],
};
const SEAFOOD_SOURCE: SupplementCaution = {
  effect: 'can be made from fish or shellfish',
  allergies: ['seafood_allergy'],
};
const PREGNANCY_UNSTUDIED: SupplementCaution = {
  effect:
    'has not been studied well at supplement doses in pregnancy or breastfeeding',
  pregnancyStatuses: ['pregnant', 'breastfeeding'],
};
const PREGNANCY_AVOIDED: SupplementCaution = {
  effect: 'is usually avoided in pregnancy and breastfeeding',
  pregnancyStatuses: ['pregnant', 'breastfeeding'],
};

export const LISTED_SUPPLEMENTS: ListedSupplement[] = [
  {
    key: 'activated_charcoal',
    name: 'activated charcoal',
    aliases: ['charcoal'],
    cautions: [REDUCED_ABSORPTION, OBSTRUCTION],
  },
  {
    key: 'alginate',
    name: 'alginate',
    aliases: ['gaviscon', 'alginic acid'],
    cautions: [
      {
        effect: 'can mask symptoms that a doctor should check first',
        warningSigns: [
          'difficulty_swallowing',
          'weight_loss',
          'blood_in_stool',
        ],
      },
      MINERAL_BINDING,
      {
        effect: 'often comes with a lot of sodium',
        conditions: ['kidney_disease', 'heart_disease'],
      },
    ],
  },
  {
    key: 'aloe',
    name: 'aloe',
    aliases: ['aloe vera'],
    cautions: [
      LAXATIVE,
      LOW_POTASSIUM,
      BLOOD_SUGAR,
      BLEEDING,
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'alpha_galactosidase',
    name: 'alpha-galactosidase',
    aliases: ['galactosidase', 'beano'],
    cautions: [ACARBOSE],
  },
  {
    key: 'apple_cider_vinegar',
    name: 'apple cider vinegar',
    aliases: ['cider vinegar', 'acv'],
    cautions: [BLOOD_SUGAR, REFLUX, LOW_POTASSIUM],
  },
  {
    key: 'artichoke',
    name: 'artichoke extract',
    aliases: ['artichoke leaf'],
    cautions: [GALLBLADDER, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'ashwagandha',
    name: 'ashwagandha',
    aliases: ['ashwaganda', 'withania', 'ksm 66'],
    cautions: [
      THYROID_LEVELS,
      LIVER_INJURY,
      BLOOD_SUGAR,
      SEDATION,
      IMMUNE_STIMULATION,
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'berberine',
    name: 'berberine',
    aliases: ['berberin', 'goldenseal'],
    cautions: [
      BLOOD_SUGAR,
      {
        effect: 'can change how the body clears many medicines',
        medications: ['anticoagulant', 'antibiotic', 'opioid', 'other'],
        conditions: ['immunocompromised'],
      },
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'betaine_hcl',
    name: 'betaine HCl',
    aliases: ['betaine'],
    cautions: [
      {
        effect: 'adds acid to the stomach',
        medications: ['acid_reducer'],
        conditions: ['reflux_disease'],
        warningSigns: ['blood_in_stool'],
      },
      PREGNANCY_UNSTUDIED,
    ],
  },
  {
    key: 'biotin',
    name: 'biotin',
    aliases: ['vitamin b7'],
    cautions: [
      {
        effect: 'can distort thyroid and heart blood tests',
        medications: ['thyroid'],
        conditions: ['heart_disease'],
      },
    ],
  },
  {
    key: 'black_cohosh',
    name: 'black cohosh',
    aliases: ['cohosh'],
    cautions: [LIVER_INJURY, PREGNANCY_AVOIDED],
  },
  {
    key: 'bromelain',
    name: 'bromelain or papain',
    aliases: ['bromelain', 'papain', 'papaya enzyme'],
    cautions: [
      BLEEDING,
      {
        effect: 'can set off the same allergy',
        allergies: ['kiwi_or_latex_allergy'],
      },
      PREGNANCY_UNSTUDIED,
    ],
  },
  {
    key: 'calcium',
    name: 'calcium',
    aliases: ['cal mag', 'tums'],
    cautions: [MINERAL_BINDING, KIDNEY_ACCUMULATION],
  },
  {
    key: 'cbd',
    name: 'CBD',
    aliases: ['cannabidiol'],
    cautions: [
      BLEEDING,
      SEDATION,
      LIVER_INJURY,
      {
        effect: 'can change how the body clears many medicines',
        medications: ['other'],
      },
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'chamomile',
    name: 'chamomile',
    aliases: ['camomile'],
    cautions: [BLEEDING, SEDATION, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'chromium',
    name: 'chromium',
    aliases: [],
    cautions: [BLOOD_SUGAR, MINERAL_BINDING, KIDNEY_LOAD],
  },
  {
    key: 'cinnamon',
    name: 'cinnamon',
    aliases: [],
    cautions: [BLOOD_SUGAR, LIVER_INJURY, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'collagen',
    name: 'collagen',
    aliases: [],
    cautions: [
      {
        effect: 'can be made from fish or eggshell membrane',
        allergies: ['seafood_allergy', 'egg_allergy'],
      },
      KIDNEY_LOAD,
    ],
  },
  {
    key: 'coq10',
    name: 'CoQ10',
    aliases: ['q10', 'ubiquinol', 'ubiquinone'],
    cautions: [CLOTTING, BLOOD_SUGAR],
  },
  {
    key: 'creatine',
    name: 'creatine',
    aliases: [],
    cautions: [KIDNEY_LOAD, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'digestive_enzymes',
    name: 'a digestive enzyme blend',
    aliases: ['digestive enzyme', 'enzyme blend', 'pancreatin', 'amylase'],
    cautions: [
      ACARBOSE,
      {
        effect:
          'often contains bromelain or papain, which can raise the risk of bleeding',
        medications: ['anticoagulant'],
      },
      {
        effect:
          'often contains fruit enzymes that can set off the same allergy',
        allergies: ['kiwi_or_latex_allergy'],
      },
      PREGNANCY_UNSTUDIED,
    ],
  },
  {
    key: 'echinacea',
    name: 'echinacea',
    aliases: [],
    cautions: [IMMUNE_STIMULATION, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'fenugreek',
    name: 'fenugreek',
    aliases: [],
    cautions: [
      BLOOD_SUGAR,
      BLEEDING,
      {
        effect: 'is a legume and can set off the same allergy',
        allergies: ['nut_allergy', 'soy_allergy'],
      },
      {
        effect: 'is usually avoided in pregnancy',
        pregnancyStatuses: ['pregnant'],
      },
    ],
  },
  {
    key: 'fish_oil',
    name: 'fish oil',
    aliases: ['omega 3', 'krill', 'cod liver', 'salmon oil', 'epa', 'dha'],
    cautions: [
      BLEEDING,
      SEAFOOD_SOURCE,
      {
        effect: 'has been linked to an irregular heartbeat at high doses',
        conditions: ['heart_disease'],
      },
    ],
  },
  {
    key: 'five_htp',
    name: '5-HTP',
    aliases: ['hydroxytryptophan', 'tryptophan'],
    cautions: [
      {
        effect:
          'can raise serotonin too far with antidepressants and some pain medicines',
        medications: ['opioid', 'other'],
      },
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'flaxseed',
    name: 'flaxseed',
    aliases: ['flax', 'linseed'],
    cautions: [REDUCED_ABSORPTION, OBSTRUCTION],
  },
  {
    key: 'garlic',
    name: 'garlic',
    aliases: ['allicin'],
    cautions: [BLEEDING, REFLUX],
  },
  {
    key: 'ginger',
    name: 'ginger',
    aliases: ['ginger root', 'zingiber'],
    cautions: [
      BLEEDING,
      BLOOD_SUGAR,
      GALLBLADDER,
      REFLUX,
      {
        effect:
          'needs a dose chosen with your clinician in pregnancy or breastfeeding',
        pregnancyStatuses: ['pregnant', 'breastfeeding'],
      },
    ],
  },
  {
    key: 'ginkgo',
    name: 'ginkgo',
    aliases: ['gingko', 'ginko'],
    cautions: [BLEEDING, PREGNANCY_AVOIDED],
  },
  {
    key: 'ginseng',
    name: 'ginseng',
    aliases: ['panax'],
    cautions: [CLOTTING, BLOOD_SUGAR, IMMUNE_STIMULATION, PREGNANCY_AVOIDED],
  },
  {
    key: 'glucomannan',
    name: 'glucomannan',
    aliases: ['konjac'],
    cautions: [OBSTRUCTION, REDUCED_ABSORPTION, BLOOD_SUGAR],
  },
  {
    key: 'glucosamine',
    name: 'glucosamine or chondroitin',
    aliases: ['glucosamine', 'chondroitin'],
    cautions: [BLEEDING, SEAFOOD_SOURCE, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'glutamine',
    name: 'glutamine',
    aliases: ['l glutamine'],
    cautions: [
      KIDNEY_LOAD,
      {
        effect: 'can raise ammonia levels in liver disease',
        conditions: ['liver_or_gallbladder'],
      },
      PREGNANCY_UNSTUDIED,
    ],
  },
  {
    key: 'green_tea_extract',
    name: 'green tea extract',
    aliases: ['egcg', 'green tea capsule'],
    cautions: [LIVER_INJURY, CLOTTING, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'guar_gum',
    name: 'guar gum',
    aliases: ['guar', 'phgg', 'sunfiber'],
    cautions: [OBSTRUCTION, BLOOD_SUGAR, UNCHECKED_BLEEDING],
  },
  {
    key: 'inulin',
    name: 'inulin',
    aliases: ['chicory', 'fos', 'fructooligosaccharide'],
    cautions: [
      {
        effect: 'ferments quickly and often adds to gas and bloating',
        conditions: ['ibs', 'ibd'],
      },
    ],
  },
  {
    key: 'iodine',
    name: 'iodine',
    aliases: ['iodide', 'kelp', 'sea moss', 'bladderwrack'],
    cautions: [
      THYROID_LEVELS,
      {
        effect: 'can affect a baby’s thyroid at high doses',
        pregnancyStatuses: ['pregnant', 'breastfeeding'],
      },
    ],
  },
  {
    key: 'iron',
    name: 'iron',
    aliases: ['ferrous', 'ferric'],
    cautions: [
      MINERAL_BINDING,
      {
        effect:
          'can irritate the gut and darken stools, which can hide bleeding',
        conditions: ['ibd'],
        warningSigns: ['blood_in_stool'],
      },
      {
        effect: 'is absorbed less well with low stomach acid',
        medications: ['acid_reducer'],
      },
    ],
  },
  {
    key: 'kava',
    name: 'kava',
    aliases: [],
    cautions: [LIVER_INJURY, SEDATION, PREGNANCY_AVOIDED],
  },
  {
    key: 'lactase',
    name: 'lactase',
    aliases: ['lactaid'],
    cautions: [
      {
        effect: 'does not prevent an allergic reaction to milk',
        allergies: ['milk_allergy'],
      },
    ],
  },
  {
    key: 'licorice',
    name: 'licorice',
    aliases: ['liquorice', 'glycyrrhiza', 'dgl'],
    cautions: [LOW_POTASSIUM, CLOTTING, PREGNANCY_AVOIDED],
  },
  {
    key: 'magnesium',
    name: 'magnesium',
    aliases: ['magnesia', 'mag', 'cal mag'],
    cautions: [
      KIDNEY_ACCUMULATION,
      MINERAL_BINDING,
      LAXATIVE,
      {
        effect: 'can affect heart rhythm at high doses',
        conditions: ['heart_disease'],
      },
    ],
  },
  {
    key: 'melatonin',
    name: 'melatonin',
    aliases: [],
    cautions: [BLEEDING, SEDATION, IMMUNE_STIMULATION, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'milk_thistle',
    name: 'milk thistle',
    aliases: ['silymarin'],
    cautions: [BLOOD_SUGAR, CLOTTING, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'multivitamin',
    name: 'a multivitamin',
    aliases: ['multivitamin', 'multivit'],
    cautions: [
      MINERAL_BINDING,
      KIDNEY_ACCUMULATION,
      {
        effect: 'often contains vitamin K, which works against warfarin',
        medications: ['anticoagulant'],
      },
      {
        effect: 'can contain more vitamin A than is advised in pregnancy',
        pregnancyStatuses: ['pregnant'],
      },
    ],
  },
  {
    key: 'oregano_oil',
    name: 'oregano oil',
    aliases: ['oil of oregano', 'oregano capsule', 'carvacrol'],
    cautions: [BLEEDING, BLOOD_SUGAR, PREGNANCY_AVOIDED],
  },
  {
    key: 'peppermint_oil',
    name: 'peppermint oil',
    aliases: ['peppermint', 'ibgard', 'colpermin'],
    cautions: [
      {
        effect: 'comes in capsules that must be swallowed whole',
        warningSigns: ['difficulty_swallowing'],
      },
      REFLUX,
      GALLBLADDER,
      {
        effect:
          'can be released from its capsule too early when stomach acid is low',
        medications: ['acid_reducer'],
      },
      {
        effect: 'comes in some capsules that contain peanut oil or soy',
        allergies: ['nut_allergy', 'soy_allergy'],
      },
      { effect: 'is not advised with ulcerative colitis', conditions: ['ibd'] },
      PREGNANCY_UNSTUDIED,
    ],
  },
  {
    key: 'potassium',
    name: 'potassium',
    aliases: [],
    cautions: [
      KIDNEY_ACCUMULATION,
      {
        effect:
          'can affect heart rhythm, especially with blood pressure medicines',
        medications: ['other'],
        conditions: ['heart_disease'],
      },
    ],
  },
  {
    key: 'probiotics',
    name: 'a probiotic',
    aliases: [
      'probiotic',
      'synbiotic',
      'lactobacillus',
      'acidophilus',
      'bifidobacterium',
      'bifidobacteria',
      'culturelle',
    ],
    cautions: [
      INFECTION,
      {
        effect: 'can contain traces of milk or soy',
        allergies: ['milk_allergy', 'soy_allergy'],
      },
    ],
  },
  {
    key: 'psyllium',
    name: 'psyllium',
    aliases: [
      'psylium',
      'physillium',
      'ispaghula',
      'isabgol',
      'metamucil',
      'fybogel',
    ],
    cautions: [
      REDUCED_ABSORPTION,
      OBSTRUCTION,
      {
        effect: 'needs plenty of water, which matters if you limit fluids',
        conditions: ['kidney_disease', 'heart_disease'],
      },
      UNCHECKED_BLEEDING,
    ],
  },
  {
    key: 'red_yeast_rice',
    name: 'red yeast rice',
    aliases: ['monacolin'],
    cautions: [
      LIVER_INJURY,
      KIDNEY_LOAD,
      {
        effect: 'acts like a statin and shares its interactions',
        medications: ['anticoagulant', 'antibiotic', 'other'],
        conditions: ['heart_disease'],
      },
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'saccharomyces_boulardii',
    name: 'S. boulardii',
    aliases: ['boulardii', 'saccharomyces', 'florastor', 'probiotic yeast'],
    cautions: [INFECTION, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'senna',
    name: 'senna or cascara',
    aliases: ['senna', 'sennoside', 'senokot', 'cascara'],
    cautions: [LAXATIVE, LOW_POTASSIUM, BLEEDING, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'slippery_elm',
    name: 'slippery elm or marshmallow root',
    aliases: ['slippery elm', 'marshmallow root'],
    cautions: [REDUCED_ABSORPTION, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'st_johns_wort',
    name: 'St. John’s wort',
    aliases: ['johns wort', 'john wort', 'johns wart', 'hypericum'],
    cautions: [
      {
        effect:
          'can make many medicines less effective and is dangerous with some',
        medications: MEDICATIONS,
        conditions: ['heart_disease', 'immunocompromised'],
      },
      PREGNANCY_AVOIDED,
    ],
  },
  {
    key: 'turmeric',
    name: 'turmeric',
    aliases: ['tumeric', 'curcumin', 'curcuma'],
    cautions: [BLEEDING, BLOOD_SUGAR, LIVER_INJURY, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'valerian',
    name: 'valerian',
    aliases: [],
    cautions: [SEDATION, LIVER_INJURY, PREGNANCY_UNSTUDIED],
  },
  {
    key: 'vitamin_a',
    name: 'vitamin A',
    aliases: ['retinol', 'retinyl', 'cod liver'],
    cautions: [
      LIVER_INJURY,
      KIDNEY_ACCUMULATION,
      {
        effect: 'can harm a developing baby at high doses',
        pregnancyStatuses: ['pregnant'],
      },
    ],
  },
  {
    key: 'vitamin_b12',
    name: 'vitamin B12',
    aliases: ['b12', 'cobalamin', 'methylcobalamin', 'cyanocobalamin'],
    cautions: [],
  },
  {
    key: 'vitamin_c',
    name: 'vitamin C',
    aliases: ['ascorbic acid', 'ascorbate'],
    cautions: [KIDNEY_LOAD],
  },
  {
    key: 'vitamin_d',
    name: 'vitamin D',
    aliases: ['d3', 'cholecalciferol', 'ergocalciferol'],
    cautions: [
      { effect: 'can raise calcium levels', conditions: ['kidney_disease'] },
    ],
  },
  {
    key: 'vitamin_e',
    name: 'vitamin E',
    aliases: ['tocopherol'],
    cautions: [BLEEDING],
  },
  {
    key: 'vitamin_k',
    name: 'vitamin K',
    aliases: ['k2', 'mk 7', 'menaquinone', 'phylloquinone'],
    cautions: [CLOTTING],
  },
  {
    key: 'wheat_dextrin',
    name: 'wheat dextrin',
    aliases: ['benefiber'],
    cautions: [
      {
        effect: 'is made from wheat and can contain traces of its proteins',
        conditions: ['celiac'],
        allergies: ['wheat_allergy'],
      },
    ],
  },
  {
    key: 'whey',
    name: 'whey or colostrum',
    aliases: ['whey', 'casein', 'colostrum'],
    cautions: [
      KIDNEY_LOAD,
      { effect: 'is made from milk', allergies: ['milk_allergy'] },
    ],
  },
  { key: 'zinc', name: 'zinc', aliases: [], cautions: [MINERAL_BINDING] },
];
