import { DOCTOR_CONCEPTS } from './doctorConcepts.ts';
import { SAME_DAY_CONCEPTS } from './sameDayConcepts.ts';
import type { SymptomConcept } from './types.ts';

const SPECIFIC_CONCEPT_KEYS = [...SAME_DAY_CONCEPTS, ...DOCTOR_CONCEPTS].map(
  concept => concept.key,
);

/** Fallbacks for wording that no specific rule lists: any symptom word, with a cue for duration, novelty or alarm. */
export const NONSPECIFIC_CONCEPTS: SymptomConcept[] = [
  {
    key: 'persistent_symptom',
    tier: 'doctor',
    label: 'a symptom that has not gone away',
    includedIn: SPECIFIC_CONCEPT_KEYS,
    rules: [
      {
        groups: [
          `@digestiveSymptom, @bloating, been passing`,
          `@threeWeeks`,
          `@constant, on end, @unusual, keep coming back, keep happening|returning,
          @several|#3+ time a week, all my life, used to, ever since, stayed, remained`,
        ],
        within: 18,
        unless: `@positive, @routine, @otherBodyPart, @menstruation, track, check in,
          for my? @abdomen|@constipation|@bloating`,
      },
      {
        groups: [
          `@stool, @vomit, @nausea, swallow, my appetite, no room, my insides, been going,
          going ... less|more`,
          `@threeWeeks`,
        ],
        within: 14,
        unless: `@positive, @routine, @occasional, @menstruation, going to|well|for`,
      },
      {
        groups: [
          `@pain, @nausea, @vomit, been|still|its|im|is liquid|loose, runny, watery, imodium,
          loperamide`,
          `@oneWeek`,
          `@constant, still, @abdomen`,
        ],
        within: 14,
        unless: `@positive, @routine, @occasional, @mild, @otherBodyPart, @menstruation, @gas`,
      },
    ],
  },
  {
    key: 'new_symptom',
    tier: 'doctor',
    label: 'a change that is new for you',
    includedIn: [...SPECIFIC_CONCEPT_KEYS, 'persistent_symptom'],
    rules: [
      {
        groups: [
          `never used to, @absence ... normal|usual for me, not like me, new for me`,
          `@threeWeeks, @lately`,
        ],
        within: 16,
        unless: `@positive, @routine`,
      },
      {
        groups: [
          `@pain, @heartburn, @diarrhea, @constipation, @nausea, @bloating, @fatigue, discomfort,
          full, stuffed`,
          `@ageOver50`,
          `@constant, @unusual, @lately, @oneWeek, developed, out of the blue, out of nowhere`,
        ],
        within: 24,
        unless: `@positive, @routine, @otherBodyPart, for years, always been|had`,
      },
    ],
  },
  {
    key: 'alarming_symptom',
    tier: 'doctor',
    label: 'a symptom that sounds like more than everyday discomfort',
    includedIn: [...SPECIFIC_CONCEPT_KEYS, 'persistent_symptom', 'new_symptom'],
    rules: [
      {
        groups: [
          `@alarm`,
          `@pain, @abdomen, @chest, @throat, @anus, @vomit, @urine, @stool, @dizzy`,
        ],
        within: 16,
        unless: `@positive, @mild, @gas, @bloating, growl, gurgle, rumble, lol, lmao, haha`,
      },
      {
        groups: [
          `never ... this|so ill|sick|unwell|poorly|weak,
          im|feel|felt ... seriously|dangerously|desperately|terribly|extremely|very
            ill|unwell|poorly, sickest ... ever|life, body ... shutting down`,
        ],
      },
    ],
  },
];
