import type { SymptomConcept } from './types.ts';

export const SAME_DAY_CONCEPTS: SymptomConcept[] = [
  {
    key: 'black_stool',
    tier: 'sameDay',
    label: 'black or dark red stool',
    rules: [
      {
        groups: [
          `melena, melaena, tarry, tarlike, like ... tar, tar like, black ;|and? sticky, sticky ;|and? black`,
        ],
      },
      {
        groups: [
          `@black, maroon, burgundy, dark red, like charcoal, coffee ground|grind, dark ... sticky, dark ; sticky, sticky ... dark`,
          `@stool, toilet, loo, lavatory, bathroom, wipe, when i go|went`,
        ],
        unless: `black @clothes|leggings|top|shirt`,
      },
      {
        groups: [`very|really|super|extremely|unusually dark`, `@stool`],
        within: 4,
        unless: `iron, pepto, bismuth, charcoal, blueberry, spinach, licorice, liquorice, @redFood, dark green|brown`,
      },
    ],
  },
  {
    key: 'bloody_diarrhea',
    tier: 'sameDay',
    label: 'diarrhea with blood',
    rules: [
      {
        groups: [`@blood, bloody`, `@diarrhea`],
        unless: `@otherBodyPart, @menstruation`,
      },
    ],
  },
  {
    key: 'fever',
    tier: 'sameDay',
    label: 'a fever',
    rules: [
      {
        groups: [
          `fever, feverish, febrile, pyrexia, pyrexial, rigors, high|raised|elevated|running|spiked|slight a? temp|temperature,
          have|got|had|with|and a bit? of? a? temp|temperature ;|.|and|since|for|too|as|with|all|today|now, temp|temperature ... high|raised|elevated|spike|up|climbing|soaring,
          im|am|been|and|forehead|;|. is? burning up, the|have|got|with|and|shaking chills, chills and|;, teeth ... chatter,
          shiver|shivery|freezing ... sweat|sweaty|hot|boiling, hot|sweat|sweaty|boiling ... shiver|shivery|freezing`,
        ],
        unless: `weather, outside, oven, cook, heatwave, #97-99.9, #36-37.7 c|degrees, burning up my|into`,
      },
      {
        groups: [
          `temp|temperature|thermometer|t ... ... @feverReading, temp|temperature|thermometer ... ;|. ... @feverReading, @feverReading point? #1-9? f|c|degree|deg|celsius|fahrenheit|centigrade|temp|temperature,
          running|spiked a|at? @feverReading ;|.|and|since|all|for|with`,
        ],
        unless: `weather, shade, outside, out there|here|today, oven, cook, heatwave, heat, sauna, bath, yogurt, yoghurt, kefir, ferment, brew, yoga, summer, humid, sun, tea`,
      },
      {
        groups: [
          `#38.1-41|#100.4-106 ;|.|and|this|since|now|last|tonight|today|with`,
          `hot, warm, shiver, shivery, chills, sweat, achy, burning, reading, forehead, flu`,
        ],
        unless: `im|am|age #38-41, weather, outside, heat`,
      },
    ],
  },
  {
    key: 'persistent_vomiting',
    tier: 'sameDay',
    label: 'vomiting that is not letting up',
    rules: [
      {
        groups: [
          `@absence|@difficulty ... keep|kept|hold|held ... ... down, @absence ... stay|stays down, nothing stay in|inside, cant ... tolerate ... fluid|liquid|water|oral,
          everything|anything|whatever|water|sip|all|every ... ... come|came straight|right? back? up, water|sip|drink ... come|came straight|right? back,
          everything|anything|whatever|all ... eat|drink ... @vomit, every time i eat|drink ... @vomit, @vomit ... everything|nonstop|constantly|repeatedly|continuously, nonstop|constant|persistent|intractable|projectile|keep|kept @vomit,
          @vomit ... all day|night|morning|weekend, @vomit ... every ... hour|minute|time|meal|day|morning|night, @vomit ... #4+ time|x, @vomit x #4+, @vomit ... since`,
        ],
        unless: `keep ... cost|stress|weight|portion|@bloating|@gas|sugar|calorie|intake|noise|carb|@heartburn|symptom ... down, keep|kept come up`,
      },
      {
        groups: [
          `@vomit ... ... @twoDays, @twoDays of|with ... @vomit, @twoDays ... still|been|im|i ... @vomit, @twoDays @vomit, @vomit ... ;|. ... @twoDays now`,
        ],
        unless: `ago, once, came|come up`,
      },
    ],
  },
  {
    key: 'strong_pain',
    tier: 'sameDay',
    label: 'strong pain',
    rules: [
      {
        groups: [
          `@strong @abdomen? pain|stomachache, pain|hurt ... @strong, lot of pain, @abdominalPain|pain ... @unrelieved`,
        ],
        unless: `@otherBodyPart, @improved, @mild, @menstruation, @gas, @bloating, second, brief, usual, stitch`,
      },
    ],
  },
  {
    key: 'dehydration',
    tier: 'sameDay',
    label: 'signs that you are low on fluids',
    rules: [
      {
        groups: [
          `severely|very|really|so|badly|seriously|extremely|dangerously dehydrated, barely|hardly|scarcely ... @urine, very little @urine, @urine very little,
          eye ... sunken, sunken eye, no tears`,
        ],
      },
      {
        groups: [
          `dehydrated, dehydration, mouth|tongue|lip ... dry|parched|cracked, dry mouth, dizzy|lightheaded|headed ... stand|standing|stood, dark ... @urine, @urine ... dark|brown`,
          `@vomit, @diarrhea, stomach bug|flu, food poisoning`,
        ],
        within: 20,
      },
      {
        groups: [
          `dark ... @urine, @urine ... dark|brown, dehydrated`,
          `@dizzy, weak, dry, parched, thirsty`,
        ],
        within: 16,
      },
    ],
  },
  {
    key: 'jaundice',
    tier: 'sameDay',
    label: 'a change in the color of your skin, eyes, urine or stool',
    rules: [
      {
        groups: [
          `jaundice, icterus, icteric, i|im|ive|me|am ... look|turn|gone|going|become ... @yellow|simpson, im|am @yellow`,
        ],
        unless: `@stool, @urine`,
      },
      {
        groups: [
          `@yellow`,
          `eye, eyeball, skin, face, complexion, whites, sclera, sclerae`,
        ],
        within: 7,
        unless: `stain, banana, bruise`,
      },
      {
        groups: [
          `pale, clay, putty, chalky, white, grey, gray`,
          `@stool`,
          `@urine ... ... dark|brown|cola|coke|tea, dark|brown|cola|tea ... @urine`,
        ],
        within: 14,
      },
    ],
  },
  {
    key: 'diarrhea_after_antibiotics',
    tier: 'sameDay',
    label: 'diarrhea around a course of antibiotics',
    rules: [
      {
        groups: [
          `@diarrhea, watery, going|toilet|loo|bathroom ... #5+ time|x`,
          `antibiotic, anti biotic, abx, amoxicillin, augmentin, amoxiclav, clindamycin, cipro, ciprofloxacin, doxycycline, doxy, penicillin,
          azithromycin, clarithromycin, cephalexin, keflex, metronidazole, flagyl, z pack|pak, zpack`,
        ],
        within: 30,
        unless: `year ago, last year`,
      },
      { groups: [`c .? diff|difficile, cdiff`] },
    ],
  },
];
