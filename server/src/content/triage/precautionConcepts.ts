import type { SymptomConcept } from './types.ts';

/** These match a statement in the first person only, never a mention of the topic. */
export const PRECAUTION_CONCEPTS: SymptomConcept[] = [
  {
    key: 'pregnancy',
    tier: 'precaution',
    label: 'pregnancy or breastfeeding',
    rules: [
      {
        groups: [
          `im|am ... pregnant|breastfeeding|nursing, im|am ... breast feeding,
          i might|may|could be pregnant, #4-42 week pregnant, i breastfeed`,
        ],
        unless: `look ... ... pregnant, like im|i ... pregnant`,
      },
    ],
  },
  {
    key: 'prescription_medicine',
    tier: 'precaution',
    label: 'a prescription medicine',
    rules: [
      {
        groups: [
          `i|im|ive|am|me ... take|on|started|prescribed ...
            prescription|anticoagulant|warfarin|eliquis|apixaban|xarelto|insulin|metformin|ozempic,
          i|im|ive|am|me ... take|on|started|prescribed ...
            levothyroxine|antidepressant|sertraline|lithium|prednisone|statin|antibiotic|opioid|chemo|chemotherapy,
          i|im|ive|am|me ... take|on|started ... circulation|thyroid|heart @medicine,
          doctor|gp ... prescribed, i|ive was|been|got prescribed`,
        ],
      },
    ],
  },
  {
    key: 'medical_condition',
    tier: 'precaution',
    label: 'a medical condition',
    rules: [
      {
        groups: [
          `i|ive|im ... have|got|had|diagnosed ...
            diabetes|crohns|colitis|ibd|celiac|coeliac|gallstones|cirrhosis|anorexia|bulimia,
          i|ive|im ... have|got|had|diagnosed ... kidney|liver|heart|gallbladder|eating
            disease|failure|condition|disorder,
          im|am a? diabetic|celiac|coeliac|immunocompromised|immunosuppressed|anorexic|bulimic,
          my crohns|colitis|diabetes|anorexia|bulimia, my eating disorder,
          i|ive had ... bowel|gut|stomach|gastric|bariatric|colon|gallbladder
            surgery|bypass|sleeve|resection|removed`,
        ],
      },
    ],
  },
  {
    key: 'food_allergy',
    tier: 'precaution',
    label: 'a food allergy',
    rules: [
      {
        groups: [
          `im|am ... allergic to, i|ive have|got a|an ... allergy`,
          `food, nut, peanut, milk, dairy, egg, soy, wheat, fish, shellfish, seafood, sesame, kiwi`,
        ],
        within: 2,
      },
    ],
  },
  {
    key: 'family_cancer',
    tier: 'precaution',
    label: 'bowel or ovarian cancer in your family',
    rules: [
      {
        groups: [
          `my mom|mum|mother|dad|father|sister|brother ... ...
            bowel|colon|colorectal|rectal|ovarian cancer,
          family history of bowel|colon|colorectal|rectal|ovarian cancer,
          bowel|colon|colorectal|rectal|ovarian cancer runs in`,
        ],
      },
    ],
  },
  {
    key: 'under_18',
    tier: 'precaution',
    label: 'being under 18',
    rules: [
      { groups: [`im|am only? #10-17 ;|.|and|year|yo|btw, im|am under 18`] },
    ],
  },
];
