import type { SymptomConcept } from './types.ts';

export const DOCTOR_CONCEPTS: SymptomConcept[] = [
  {
    key: 'blood_in_stool',
    tier: 'doctor',
    label: 'what could be blood when you use the toilet',
    rules: [
      {
        groups: [
          `@blood`,
          `@stool, @toilet, @anus, when|time|after i go|went, mucus, strain`,
        ],
        within: 16,
        unless: `@otherBodyPart ... @blood, bleeding gum, period|menstrual blood|bleed`,
      },
      {
        groups: [
          `hematochezia, haematochezia, brbpr, bloody mucus|discharge, positive fit|fobt|cologuard, fit|fobt|cologuard ... positive`,
        ],
      },
      {
        groups: [`@red`, `@stool, @toilet, when|time|after i go|went`],
        within: 7,
        unless: `@redFood, face|skin|rash|eye|cheek ... @red, red face|rash|eye, the|this bloody`,
      },
      {
        groups: [
          `bright|dark|fresh red, red streak|smear|drop|stain|stuff|liquid, streak|smear|drop|spot of red`,
          `@stool, @toilet, @anus, paper, bowl`,
        ],
        within: 16,
        unless: `@redFood, rash`,
      },
    ],
  },
  {
    key: 'bleeding',
    tier: 'doctor',
    label: 'blood or bleeding',
    rules: [
      {
        groups: [
          `bleed, bled, see|saw|seen|notice|found|spot|pass|theres|there|some|more|had|lose|lost|fresh|red|of|still|its|is|was|like|be ... blood, .|;|and|with|but blood, blood again|today|came|come|in`,
        ],
        unless: `@otherBodyPart, @menstruation, cut, shaving, scratch, steak, meat, labwork, lab, test, in|into|thin the|my|your blood, iron, vitamin`,
      },
      {
        groups: [
          `@blood, spotting`,
          `menopause, postmenopausal, between period, not ... period`,
        ],
      },
    ],
  },
  {
    key: 'difficulty_swallowing',
    tier: 'doctor',
    label: 'trouble swallowing',
    rules: [
      {
        groups: [
          `@difficulty|@pain ... swallow, swallow ... ... hard|harder|difficult|difficulty|@pain|problem|trouble|struggle|worse|effort|issue|chore`,
        ],
        unless: `swallow ... pill|capsule|tablet|supplement|them, pill|capsule|tablet|psyllium|price|truth|news ... ... to swallow`,
      },
      {
        groups: [
          `dysphagia, odynophagia, @meal ... get|got|keep|feel|is|seem ... stuck|lodged|sticking|caught|catching|jammed|wedged, @meal sticks|stuck|catches|lodges|sticking, choke on|when ... @meal|eat|water|drink|liquid, keep choking,
          @meal ... wont|doesnt|not|dont|isnt|cant|no ... go|going down, @meal ... @absence ... pass ... @throat, @difficulty ... get ... @meal ... down, stick|stuck|catch|caught|stop|lodge ... way|halfway down, wash ... down ... ... every bite|mouthful`,
        ],
        unless: `teeth, tooth, braces, pan, rut, idea, stuck on|with|at|for, sticking to|with, @bloating`,
      },
      {
        groups: [
          `stick|stuck|lodge|catch|caught|hang|stop|sit|stay|jam|wedge|trap|block ... in|behind|at ... @throat|@chest`,
          `@meal, eat, swallow`,
        ],
        within: 12,
      },
      {
        groups: [
          `push|force|wash|get|help ... it|@meal|them ... down, wont|doesnt|not|dont|slow ... go|going down, wrong way|pipe`,
          `bite, mouthful, chew, swallow, sip, gulp, solid, bread, meat, have|need to drink`,
        ],
        within: 12,
        unless: `@medicine, psyllium, @bloating, fiber`,
      },
      {
        groups: [
          `only ... manage|swallow ... soup|liquid|soft|puree|mush, gag|choke|cough ... when|whenever|time i eat|swallow|drink, swallow ... feel|is|has ... wrong|odd|weird|funny|strange|slow|tight`,
        ],
        unless: `@medicine`,
      },
    ],
  },
  {
    key: 'weight_loss',
    tier: 'doctor',
    label: 'losing weight',
    rules: [
      {
        groups: [
          `lost|lose|loose|drop|shed|down|loss ... weight|@weightAmount, weight ... loss|drop|fall|fell|down|plummet, @weightAmount ... down|lighter|loss|gone|lost|off,
          thinner, skinnier, lighter, shrink, shrunk, #35-400 kg|kilo|lb|pound ;? ... was|from|to|now #35-400, from #40-400 ... to #35-400, from #7-30 ... to #6-30 stone, weigh ... less, scale ... drop|down|falling`,
          `@unexplained`,
        ],
        within: 16,
      },
      {
        groups: [
          `lost|losing|loosing|dropped|dropping|shed|shedding ... ... weight|@weightAmount, down ... @weightAmount, @weightAmount lighter|loss|lost|down, @weightAmount weight loss,
          weight|pounds|kilos ... falling|dropping|melting|plummet|fallen|dropped|fell, weight|scale keep ... down, rapid|sudden|significant|drastic weight loss`,
        ],
        unless: `on purpose, intentional, intentionally, deliberately, goal, dieting, deficit, gym, exercise, workout, working out, training, running, walking, happy, proud, pleased, yay, finally, thrilled,
          try|want|like|hope|need|help|plan|way|tip|good|how ... lose, been trying, planned, calorie, ozempic, wegovy, mounjaro, keto, watchers, slimming, by|since|after|from cutting|eating|quitting|giving, losing weight help|improve|reduce`,
      },
      {
        groups: [
          `@clothes|everything ... hang|hung|fall|fell|slide|slip off|on|down, @clothes ... too|so|all|really|very|gotten|got|become|became|suddenly big|loose|baggy, swimming|drowning in my ... @clothes,
          wasting away, skin and bone, gaunt, emaciated, skeletal, cachexia, new|extra|another|#2+ hole|notch ... belt, belt ... #2+ hole|notch,
          how|so|too|very thin|skinny ive|i|lately|now, i|im|ive ... getting|got|gotten|become|look ... thin|thinner|skinny|skinnier`,
        ],
        unless: `@bloating ... down|gone|@improved, less @bloating, on purpose, @stool`,
      },
    ],
  },
  {
    key: 'night_waking',
    tier: 'doctor',
    label: 'symptoms that wake you at night',
    rules: [
      {
        groups: [
          `wake, woke, woken, awake, awaken, awoke, get|got|keep|kept|has|have me up, out of bed|sleep, im|am|been|was|get|got up, up at|every|all|half|most|twice`,
          `@pain, @diarrhea, to poop|poo|shit, open my bowels, run|rush|dash to|for the toilet|loo|bathroom`,
          `@night`,
        ],
        within: 10,
        unless: `@otherBodyPart, baby, toddler, cat, dog, neighbor, study, working, gaming, party, alarm, to @urine, woke up? this morning, slept well|fine|great|through, last night ... woke, @mild`,
      },
      {
        groups: [
          `@pain|@diarrhea ... ... wake|woke|woken me, woken|awakened up? by|with ... @pain|@diarrhea, nocturnal|nighttime ... @pain|@stool, night pain`,
        ],
        unless: `@otherBodyPart`,
      },
    ],
  },
  {
    key: 'abdominal_lump',
    tier: 'doctor',
    label: 'a lump',
    rules: [
      {
        groups: [
          `lump, mass, bulge, growth, nodule, hard|firm bump|knot|spot|ball|area|thing|swelling, something hard|firm|solid, a swelling|bump, touch|feel|felt|found a|1 ... ball|knot ... ... ;? hard|firm, touch|found a|1 ... ball, golf|tennis|pong ball, marble, size of a|an ... ball|egg|walnut|plum|grape|fist|orange|lemon`,
          `@abdomen, @anus, groin, rib, hip, under the|my skin`,
        ],
        within: 12,
        unless: `@stool ... lump, lumps, bacterial|bacteria growth, growth of, lump in my throat`,
      },
      {
        groups: [
          `found|feel|felt|notice|have|got|theres a ... lump|mass, palpable mass`,
        ],
        unless: `throat, psyllium, powder, @stool`,
      },
    ],
  },
  {
    key: 'persistent_diarrhea',
    tier: 'doctor',
    label: 'diarrhea that has lasted a week or more',
    rules: [
      {
        groups: [
          `@diarrhea ... ... ... @oneWeek, @oneWeek now? of|with ... @diarrhea, @oneWeek ... still|been|having|have ... @diarrhea, @oneWeek @diarrhea, chronic|persistent @diarrhea,
          @diarrhea ... ;|. ... ... @oneWeek now|.|;`,
        ],
        unless: `@improved, once, occasional, occasionally, sometimes, first time, plan, foundation, rebalance, twice|time a month`,
      },
      {
        groups: [`@diarrhea`, `@oneWeek`, `@constant, still, now, going on`],
        within: 10,
        unless: `@improved, once, occasional, sometimes, first time, plan, foundation, rebalance, today, this morning`,
      },
    ],
  },
  {
    key: 'bowel_habit_change',
    tier: 'doctor',
    label: 'a lasting change in your bowel habits',
    rules: [
      {
        groups: [
          `@stool|habit ... ... change|different|altered|narrow|narrower|thin|thinner|looser|erratic|skinny|flat|frequent, change|altered|different|narrow|thin|looser ... @stool, @stool ... @absence been right|normal|the,
          new|sudden|suddenly ... @constipation, toilet|bathroom habit, used to go|poop|poo, used to be ... regular|clockwork, always been|was regular, alternate ... @constipation, going ... more often`,
          `@threeWeeks`,
        ],
        within: 14,
        unless: `@improved, good, great, regular now`,
      },
      { groups: [`pencil, ribbon`, `@stool`] },
      {
        groups: [
          `change in|of my? bowel habit, bowel habit ... change, altered|changed bowel habit`,
        ],
        unless: `@improved, expect`,
      },
      {
        groups: [
          `@absence had|done|been|gone|open|pass|taken? a|my|to|for? the|a|proper? @stool|toilet|loo|gone in|for ... @oneWeek, @absence ... @stool @oneWeek, @oneWeek without|since ... @stool, @constipation ... @threeWeeks`,
        ],
        unless: `@improved, @diarrhea, on and off, off and on, occasional, sometimes, plan, @mild`,
      },
    ],
  },
  {
    key: 'persistent_heartburn',
    tier: 'doctor',
    label: 'heartburn that has gone on for weeks',
    rules: [
      {
        groups: [
          `@heartburn, antacid, tums, gaviscon, rennies, burning ... @chest|@throat`,
          `@constant, every meal|evening, #4-7 day|night|time a week`,
          `@threeWeeks`,
        ],
        within: 14,
        unless: `@improved`,
      },
      {
        groups: [`@heartburn for|since? over|about|nearly|the? @threeWeeks`],
        unless: `@improved, first, occasional, @mild`,
      },
    ],
  },
  {
    key: 'persistent_discomfort',
    tier: 'doctor',
    label: 'pain or bloating that is not going away',
    rules: [
      {
        groups: [`@bloating, @pain`, `@constant`, `@threeWeeks`],
        within: 12,
        unless: `@improved, @otherBodyPart, @menstruation, used to`,
      },
      {
        groups: [
          `@abdominalPain, pain`,
          `@unrelieved, constant, nonstop`,
          `@twoDays`,
        ],
        within: 10,
        unless: `@otherBodyPart, @menstruation`,
      },
      {
        groups: [
          `persistent|persistently|permanently ... @bloating|@pain, @bloating|@pain ... never ever|really? go|goes away|down, @abdominalPain|pain ... for ... @threeWeeks, @abdominalPain|pain @threeWeeks,
          @bloating ... ... #12+ time|day a|per|this|each|every month`,
        ],
        unless: `@improved, @otherBodyPart, @menstruation`,
      },
      {
        groups: [
          `@bloating`,
          `pelvic|pelvis ... @pain|pressure, @pain|pressure ... pelvis, urinary urgency|frequency, @urine ... @constant|often|urgently|frequently, @constant|keep ... @urine`,
        ],
        within: 20,
        unless: `@menstruation, water`,
      },
      {
        groups: [
          `im|am|age|aged|at|turned #50-99, #50-99 year|yr|yo|f|m|y, in my fifties|sixties|seventies|eighties, postmenopausal, post menopausal`,
          `new|unexplained ... @pain|@bloating|@constipation|@heartburn|symptom, never had ... ... before|until, this is all? new, new for me`,
          `@pain, @bloating, @constipation, @heartburn, @stool, @abdomen`,
        ],
        within: 30,
      },
    ],
  },
  {
    key: 'early_fullness',
    tier: 'doctor',
    label: 'filling up quickly or losing your appetite',
    rules: [
      {
        groups: [
          `early satiety|fullness, full|stuffed ... after ... ... bite|mouthful|spoon|spoonful|forkful, full|fill up? very|really|so|too|super|unusually|almost quickly|fast|immediately|soon|early,
          full quickly|immediately`,
        ],
        unless: `fiber, fibre, psyllium, protein, big, huge`,
      },
      {
        groups: [
          `no|lost|loss|zero|poor ... appetite, appetite ... gone|vanished|disappeared, off my food, cant finish ... meal, barely|hardly eat|eaten`,
          `@oneWeek`,
        ],
        within: 10,
      },
    ],
  },
  {
    key: 'unusual_tiredness',
    tier: 'doctor',
    label: 'unusual tiredness',
    rules: [
      {
        groups: [
          `exhausted, exhaustion, fatigue, tired, tiredness, drained, wiped|worn out, shattered, knackered, no energy, weak, weary`,
          `unusual, unusually, unexplained, abnormally, extreme, crushing, profound, overwhelming, no ... reason, no matter how, however much, pale, pallor, not like me, unlike me, dreadfully, never ... this|so,
          @difficulty ... stairs|bed|function, for weeks|months`,
        ],
        unless: `@improved, baby, newborn, shift, jet lag`,
      },
      {
        groups: [
          `exhausted, exhaustion, fatigue, tired, tiredness`,
          `@constant`,
          `@threeWeeks`,
        ],
        unless: `@improved`,
      },
      {
        groups: [
          `so|very|utterly|completely|constantly|always|incredibly|bone ... exhausted|tired|weak|fatigued|drained`,
          `pale, pallor, washed out, @difficulty ... through the day, sleep|slept ... #11+ hour, @threeWeeks`,
        ],
        within: 14,
        unless: `@improved, baby, newborn, shift`,
      },
    ],
  },
  {
    key: 'anemia',
    tier: 'doctor',
    label: 'low iron or anemia',
    rules: [
      {
        groups: [
          `anemia, anaemia, anemic, anaemic, ferritin ... #0-20, hemoglobin|haemoglobin|hb|hgb ... #3-11.5, iron deficiency|deficient, low ... iron|ferritin|hemoglobin|haemoglobin|hb,
          iron|ferritin|hemoglobin|haemoglobin|hb ... ... low|dropped|dropping|floor|tanked`,
        ],
        unless: `low fodmap`,
      },
    ],
  },
];
