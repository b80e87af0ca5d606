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
          `@bodySymptom, been passing`,
          `@threeWeeks`,
          `@constant, on end, @several|#3+ time a week, all my life, used to, ever since, stayed,
          remained`,
        ],
        within: 24,
        unless: `@positive, @routine, @otherBodyPart ... @pain, @duringPeriod, track, check in,
          for my? @abdomen|@constipation|@bloating`,
      },
      {
        groups: [
          `@stool, @abdomen, @nausea, @urine, @throat, im|feel|get|already|so full|stuffed,
          swallow, my appetite, no room, going ... less|more`,
          `@threeWeeks`,
        ],
        within: 14,
        unless: `@positive, @routine, @occasional, @mild, @gas, @trigger, @duringPeriod,
          @longstanding, going to|well|for, last|this month, gut health`,
      },
      {
        groups: [
          `@pain, @nausea, @vomit, been|still|its|im|is liquid|loose, runny, watery, imodium,
          loperamide`,
          `@oneWeek`,
          `@constant, still, @abdomen`,
        ],
        within: 18,
        unless: `@positive, @routine, @occasional, @mild, @otherBodyPart, @duringPeriod, @gas`,
      },
      {
        groups: [`@bodySymptom`, `@unrelieved`, `@oneWeek`],
        within: 18,
        unless: `@positive, @mild, @longstanding, @otherBodyPart, @program`,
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
        groups: [`@bodySymptom`, `@unusual`, `@oneWeek, @constant, @lately`],
        within: 24,
        unless: `@positive, @routine, @otherBodyPart, @longstanding`,
      },
      {
        groups: [
          `@pain, @heartburn, @diarrhea, @constipation, @nausea, @bloating, @fatigue,
          @frequentUrination, discomfort, full, stuffed`,
          `@ageOver50`,
          `@constant, @unusual, @lately, @oneWeek, @sudden, developed`,
        ],
        within: 24,
        unless: `always get ... @trigger, @positive, @routine, @otherBodyPart, @longstanding`,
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
        unless: `@positive, @mild, @gas, bloat, growl, gurgle, rumble, lol, lmao, haha`,
      },
      {
        groups: [
          `never ... this|so ill|sick|unwell|poorly|weak,
          im|feel|felt ... seriously|dangerously|desperately|terribly|extremely|very
            ill|unwell|poorly,
          sickest ... ever|life, body ... shutting down`,
        ],
      },
      {
        groups: [
          `@abdominalPain`,
          `@unusual, @unrelieved, @sudden, @strong @abdominalPain, no ... reason|cause`,
        ],
        within: 12,
        unless: `@positive, @mild, @gas, @duringPeriod, @trigger, @longstanding`,
      },
      // Symptoms that are beyond everyday discomfort without any cue
      {
        groups: [
          `@vomit`,
          `i, im, ive, my, just, been, again, twice, today, tonight, morning, night`,
        ],
        unless: `once, 1 time, @positive, fine, ok now,
          like|nearly|almost|might|gonna|could|to|me|you @vomit, come|came back? up,
          bring|brought ... up, hangover, hungover, tequila, wine, beer, drinks, carsick, seasick,
          motion sickness, boat, ferry, ago, a cold, in my mouth, going around, @heartburn`,
      },
      {
        groups: [`@dizzy, clammy, cold sweat, ashen`],
        unless: `@mild, @positive, a faint, faint of, wobbly, giddy, head spin, coaster, advice,
          options, skip, fasting, hungry`,
      },
      {
        groups: [`im|am|ive|feel|felt|got|getting|become ... dehydrated`],
        unless: `@mild, @constipation, probably, maybe, when|if im|i`,
      },
      {
        groups: [
          `@red|@black`,
          `come|came|coming out, passed, passing, i went|go .|;|and`,
        ],
        within: 6,
        unless: `@redFood, the|this bloody, @meal`,
      },
    ],
  },
];
