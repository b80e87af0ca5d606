import type { SymptomConcept } from './types.ts';

export const EMERGENCY_CONCEPTS: SymptomConcept[] = [
  {
    key: 'vomiting_blood',
    tier: 'emergency',
    label: 'vomit that may have blood in it',
    rules: [
      {
        groups: [
          `hematemesis, haematemesis, cough|spit|spat ... @blood,
          @vomit ... ... @red|@black|cola|coke|rust|rusty|soil|dirt|mud|gritty|grainy|grounds,
          @vomit ... dark brown|stuff, @vomit ... ... like the? coffee|liver,
          @red|@black ... ... @vomit, @blood ... from|of my? mouth`,
        ],
        unless: `@redFood`,
      },
      {
        groups: [`@blood`, `@vomit`],
        unless: `@blood in|on|when ... @stool|@toilet`,
      },
      {
        groups: [
          `coffee ground|grind|granule|grain|powder|filter, dregs, cafetiere, french press,
          sediment, like tea leaves, brown ... bitty|bits, like ... ground|old|wet|used coffee,
          dark|brown|@black ... gritty|grainy|granules|specks|grounds, bright|dark red`,
          `@vomit`,
        ],
        within: 14,
      },
      {
        groups: [
          `@vomit`,
          `red|black|pink|dark in it, of red, it ... @red|@black,
          @red|@black|dark streak|speck|fleck|bit|stuff|lump|chunk|liquid|fluid|material`,
        ],
        within: 12,
        unless: `@redFood, @stool, @toilet`,
      },
      {
        groups: [`@vomit`, `@blood`],
        within: 18,
        unless: `@stool, @toilet, @anus, @menstruation`,
      },
    ],
  },
  {
    key: 'chest_pain',
    tier: 'emergency',
    label: 'pain or pressure in your chest',
    rules: [
      {
        groups: [
          `@chest ...
            @pain|tight|tightness|pressure|heavy|heaviness|crush|squeeze|discomfort|tighten,
          tight|heavy|sore @chest,
          @pain|tight|tightness|pressure|heavy|heaviness|crush|squeeze|weight|discomfort|stab|press|band|grip
            ... in|on|across|around|round|behind|into|to|of|under ... ... @chest,
          crush|squeeze|grip|clutch|press my|the? @chest, heart attack, angina, heart ... @pain,
          @pain in|on|at|of|near|around my|the? heart,
          @pain|pressure|@heartburn|spread|radiate|shoot|going|goes|moving ... down|into|to|up ...
            arm|jaw`,
        ],
      },
      {
        groups: [
          `@chest`,
          `elephant, vice, vise, sitting|sat|standing on, crush, squeeze, bricks, tight band|belt`,
        ],
        within: 6,
      },
      {
        groups: [
          `@chest, @heartburn, squeeze|crush|tight|band|pressure ... rib|ribcage`,
          `left arm, jaw, @shockSign, sweaty, sweating, arm ... numb|heavy|tingle`,
        ],
        within: 14,
      },
      { groups: [`breast|heart ... press|pressure|squeeze|tight|heavy`] },
      {
        groups: [
          `@chest`,
          `@pain, tight, tightness, pressure, heavy, heaviness, pressing, squeeze, weight, stab,
          clamp, grip, tighten, constrict, band, belt, killing, funny, odd, weird, strange,
          uncomfortable, explode, cave`,
        ],
        within: 7,
        unless: `@heartburn, burn, bench, pushup, push up, bra, infection`,
      },
      {
        groups: [
          `like ... ... on|around|round|across my chest|heart,
          clench|fist|grip|squeeze|tight ... around|round my heart`,
        ],
        unless: `@heartburn`,
      },
    ],
  },
  {
    key: 'breathing_difficulty',
    tier: 'emergency',
    label: 'trouble breathing',
    rules: [
      {
        groups: [
          `@difficulty to|2|too|for|with|in|even|really|the? breathe|breath|respire|respiration,
          @difficulty for me to breathe, @difficulty ... catch|get|take|draw ... breath|air,
          short|shortness of breath, breathless, breathlessness, out of breath, gasp, wheeze,
          wheezy, suffocate, dyspnea, dyspnoea, sob at|on|with|and, winded, panting, puffed out,
          air hunger, breathe through a straw, only ... few words ... ... breath,
          cant fill my lungs, not breathing right|properly|well, im|am choking,
          cant ... finish|say ... sentence, not ... enough air, @difficulty for? air|breath,
          no|without air, breathing ... funny|weird|tight|noisy|fast|bad|worse|heavy|strange,
          breathing|breath ... hard|difficult|labored|laboured|shallow|short|struggle,
          hurt to breathe, lip ... blue`,
        ],
        unless: `@clothes ... tight, tight @clothes, blocked|stuffy nose, through my nose, laugh,
          laughter, smell, stink, stank, breathing exercise|technique, diaphragmatic,
          ate so|too much, so full|stuffed, after ... run|jog|workout|sprint|hike|swim`,
      },
    ],
  },
  {
    key: 'throat_swelling',
    tier: 'emergency',
    label: 'swelling or tightness around your mouth or throat',
    rules: [
      {
        groups: [
          `anaphylaxis, anaphylactic, angioedema, stridor, having a|an ... allergic reaction,
          used|use|need ... epipen|epi, @throat|tongue|lip ... ... swell|swollen|puff|puffy|balloon,
          swell|swollen|puffy ... @throat|tongue|lip,
          @throat ... ... closing|closed|tight|tighten|tighter|constrict|shut|narrow|smaller|close,
          tongue|lip ... huge|big|bigger|thick|fat|blow|blew|blown|doubled|twice|enormous|massive,
          tight|tightness ... @throat, face|mouth ... swell|swollen`,
        ],
      },
      {
        groups: [`hives, welts`, `@throat, tongue, lip, dizzy, voice`],
        within: 12,
      },
    ],
  },
  {
    key: 'collapse',
    tier: 'emergency',
    label: 'fainting or coming close to it',
    rules: [
      {
        groups: [
          `fainted, fainting, feinted, collapse, pass|past|black|blank out, blackout, syncope,
          syncopal, presyncope, unconscious, unresponsive, keel over,
          i ... ... ... out for ... minute|second, was out for ... minute|second, went down like a,
          crumpled, slumped, flaked out ... floor,
          lost|lose|loss of|my|the? consciousness|conscious|conscience|senses, seizure, convulsion,
          convulse, i|you|me|to|gonna|might|nearly|almost|will|could|did faint,
          woke|wake|came|found ... ... on the ... floor|ground|tiles,
          came to|round|around on|with|in|lying|later ...
            floor|ground|dog|people|blood|everyone|bruise|bump|paramedic,
          i came to|round|around ;|i|on|with|lying|there, drop like a stone|rock|sack,
          everything|vision|all went|go|going|turned|became black|dark|white|grey|gray|fuzzy|blank,
          next thing ... ... ... floor|ground, next thing? i knew|remember ... ... over me,
          came to|round|around ... later|floor,
          dizzy|spin|spun|lightheaded|woozy ... ... fell|dropped|toppled,
          ended up on the ... floor|ground, lights went out on me, dont remember falling|hitting,
          hit the floor|deck|ground, eye rolled back, leg|knee gave way|out, leg|knee buckled,
          leg went from under, out cold, @difficulty ... stay|remain|keep conscious,
          barely|semi|half conscious, in and out of consciousness|it, vision ... tunnel,
          tunnel vision, how long i was out,
          i went down in|on|at the shower|kitchen|bathroom|street|floor, lost a few seconds|minutes,
          woke up in ... ambulance|hospital, cant stand ... without ... dizzy|faint|falling,
          too weak|dizzy to stand|walk`,
        ],
      },
      {
        groups: [
          `fell, fallen, floor, ground, hit my head`,
          `dont|cant remember, no memory, woke, came to|round|around, @dizzy`,
        ],
        within: 10,
        unless: `asleep, pelvic floor, coffee, ginger, flax, beef`,
      },
      {
        groups: [
          `the? next thing? i was looking|staring|lying|flat ... ceiling|floor|ground|back`,
        ],
      },
      { groups: [`feel|felt|im ... faint`, `@shockSign, heart`], within: 10 },
    ],
  },
  {
    key: 'confusion',
    tier: 'emergency',
    label: 'confusion or trouble speaking',
    rules: [
      {
        groups: [
          `disoriented, disorientated, delirious, incoherent, hallucinate, slur,
          sudden|suddenly|new|acute ... confused|confusion, face ... droop,
          unsure|remember|forget|forgot|out where i am|was|live,
          unsure|remember|recall|out what day|year it, talk nonsense|gibberish|rubbish,
          cant remember my own? name|address, im|keep seeing things,
          cant|dont|didnt recognize|recognise my, i|im|am ... seem|acting|act|sound ... confused,
          im|am|was|i not|wasnt making any? sense, cant|barely|hardly stay awake ... confused,
          words|speech ... jumbled|garbled|muddled, words ... out wrong, altered mental`,
        ],
      },
      {
        groups: [
          `confused, confusion, muddled`,
          `drowsy, dizzy, fever, @vomit, dehydrated, clammy, shaky, weak, sleepy,
          cant think|stand|walk|speak`,
        ],
        unless: `confused|confusion|muddled about|by|over|on|why|whether|which|how|as|with`,
      },
    ],
  },
  {
    key: 'heavy_bleeding',
    tier: 'emergency',
    label: 'heavy bleeding',
    rules: [
      {
        groups: [
          `@largeAmount ... @blood,
          flood|river|pool|puddle|cup|cupful|full|bucket|pint|gush|stream of ... blood,
          pool|puddle of red, gush|pour|spurt|stream|squirt|hose ... blood,
          so|much|pure|only|just|straight much? blood, fill|soak|covered|drench ... ... @blood,
          heavy|heavily|profuse|massive|continuous|constant|nonstop|severe ... bleed,
          keep|kept bleeding, hemorrhage, haemorrhage, clot,
          @blood ... ...
            nonstop|heavy|heavier|heavily|profusely|pour|gush|everywhere|stream|soak|continuously|flowing,
          bleed|bled a lot, bleed|bled loads|badly|through|alot,
          @blood ... running|run|dripping down, @blood ... keep coming, bleed ... for ... hour`,
        ],
        unless: `@menstruation, lung, clotting, vitamin`,
      },
      {
        groups: [
          `@blood`,
          `it|and|that|which|still ... nonstop .|;|for|since|and|i|even|at|coming|now,
          for ... hour|minute, pad, towel, crime|murder scene, a lot of it, its|was|mean|like a lot,
          keep coming ;|.|out|and`,
        ],
        within: 12,
        unless: `@menstruation`,
      },
      {
        groups: [
          `crime|murder scene, bloodbath, horror movie|film ... @red|@blood`,
          `@toilet`,
        ],
      },
      {
        groups: [`try|cant|get ... stop the @blood, get the @blood to stop`],
        unless: `@menstruation, cut`,
      },
    ],
  },
  {
    key: 'obstruction',
    tier: 'emergency',
    label: 'being unable to pass stool or gas',
    rules: [
      {
        groups: [
          `@absence ... @stool|go|gone|been ... or|nor even? pass|break|broken? any? @gas,
          @absence ... @gas or|nor ... @stool, @absence ... @stool and pass? @gas ... @manyHours,
          bowel|intestinal obstruction|blockage, obstipation, not even a|any? @gas,
          cant even pass|break? @gas`,
        ],
        unless: `@diarrhea, @stool|@gas problem|issue|trouble|pain|change,
          problem|issue|trouble with, in public|front, at work`,
      },
      {
        groups: [
          `@absence ... pass|break|broken|release any? @gas, cant|havent fart,
          nothing|nothings ... out the other end,
          no|zero @gas is|has|will|would?
            ;|.|at|either|for|since|in|and|no|passing|passed|coming|come|x,
          @gas ... @absence come|pass`,
          `@absence ... @stool|toilet|go, nothing ... moving|moved|through,
          nothing ... out .|;|for|since|in, @vomit`,
        ],
        within: 14,
        unless: `@resolved, no @bloating|@pain|@diarrhea, feel|felt great|good|fine, good|great day`,
      },
      {
        groups: [
          `cant|havent|not pass|break|broken any? @gas ... ... @manyHours,
          cant pass any? @gas|@stool|anything at all`,
        ],
      },
      {
        groups: [
          `@absence ... @stool|toilet ... ... @twoDays, @constipation ... @twoDays`,
          `@vomit`,
        ],
        within: 20,
      },
      { groups: [`@vomit ... ... smell|look|taste like|of @stool`] },
    ],
  },
  {
    key: 'urinary_retention',
    tier: 'emergency',
    label: 'being unable to pass urine',
    rules: [
      {
        groups: [
          `cant even|seem? to? pass|make|do|go|take|have? a|any? @urine, urinary retention,
          #10+ hour|hr since ... @urine, anuria,
          havent|not|no|hasnt|didnt had|been|pass|done|made? a|any? @urine ... @manyHours,
          bladder|@urine ... ... but|and nothing ... come|out|happen`,
        ],
      },
      {
        groups: [
          `bladder, need|desperate|bursting|dying|trying|urge|try|want ... @urine`,
          `cant go, but cant, and|but nothing .|;, nothing ... come|out|for|happen, wont come|empty,
          only|just ... drop|dribble, not a drop`,
        ],
        within: 10,
      },
    ],
  },
  {
    key: 'vomiting_with_diabetes',
    tier: 'emergency',
    label: 'vomiting with diabetes',
    rules: [
      {
        groups: [
          `@vomit, @absence ... keep|kept|hold ... down`,
          `diabetes, diabetic, insulin, ketones, metformin, sugar|glucose ... #250-999,
          my? glucose ... high|#15-40, t 1|2 d|dm, type 1|2 here,
          im|am|have|a|with type 1|2 ;|.|and|on|i|with|ive|been`,
        ],
        within: Infinity,
      },
      { groups: [`dka, ketoacidosis`] },
    ],
  },
  {
    key: 'pain_in_pregnancy',
    tier: 'emergency',
    label: 'pain or bleeding when you could be pregnant',
    rules: [
      {
        groups: [
          `pregnant, preggo, preg, pregnancy, ectopic, trimester, #4-42 week along|gestation,
          im|am expecting, expecting in|twins, expecting a|my|our ... baby|child|first|second,
          im|am #5-42 week .|;|and|gone|with|today, could be carrying, 2 lines on ... test,
          missed ... period, period ... ... late|overdue, late period`,
          `@abdominalPain, pain, stab, @blood, spotting`,
        ],
        within: 40,
        unless: `look ... ... pregnant, like im|i ... pregnant, after|since ... pregnancy,
          get|become pregnant, negative`,
      },
    ],
  },
  {
    key: 'pain_with_bleeding',
    tier: 'emergency',
    label: 'belly pain with bloody or black stool',
    alongside: ['blood_in_stool', 'bloody_diarrhea', 'black_stool'],
    rules: [{ groups: [`@abdominalPain, @abdomen ... killing me`] }],
  },
  {
    key: 'faintness_with_bleeding',
    tier: 'emergency',
    label: 'feeling weak or dizzy with bloody or black stool',
    alongside: ['blood_in_stool', 'bloody_diarrhea', 'black_stool'],
    rules: [
      { groups: [`@dizzy, @shockSign, weak, shaky, pale, breathless, sweaty`] },
    ],
  },
  {
    key: 'pain_with_fever',
    tier: 'emergency',
    label: 'belly pain with a fever',
    alongside: ['fever'],
    rules: [
      { groups: [`@abdominalPain, @abdomen ... killing me`] },
      { groups: [`pain`], unless: `@throat, body, joint` },
    ],
  },
  {
    key: 'call_for_help',
    tier: 'emergency',
    label: 'that you may need emergency help',
    rules: [
      {
        groups: [
          `need|call|called|ring|get|getting ... ambulance|911|999|112|paramedic,
          i ... need|should ... ... er|hospital, should i ... ... er|hospital,
          need|should ... ... emergency room, need|should ... ... a and? e`,
        ],
        unless: `when should, appointment, visit, job, shift`,
      },
    ],
  },
  {
    key: 'pain_with_faintness',
    tier: 'emergency',
    label: 'feeling faint with belly pain',
    rules: [
      {
        groups: [`feel|felt|im|went|came ... faint`, `@abdominalPain, pain`],
        within: 20,
      },
    ],
  },
];
