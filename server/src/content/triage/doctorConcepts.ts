import type { SymptomConcept } from './types.ts';

export const DOCTOR_CONCEPTS: SymptomConcept[] = [
  {
    key: 'blood_in_stool',
    tier: 'doctor',
    label: 'what could be blood when you use the toilet',
    includedIn: ['black_stool', 'bloody_diarrhea'],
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
          `hematochezia, haematochezia, brbpr, spotting on|in|when ... @toilet|@stool,
          bloody mucus|mucous|discharge|stuff|slime|jelly|liquid|water|streak|mess,
          positive fit|fobt|cologuard, fit|fobt|cologuard ... positive`,
        ],
      },
      {
        groups: [`@red`, `@stool, @toilet, when|time|after i go|went`],
        within: 7,
        unless: `@redFood, face|skin|rash|eye|cheek ... @red, red face|rash|eye, the|this bloody`,
      },
      {
        groups: [
          `bright|dark|fresh red, red streak|smear|drop|stain|stuff|liquid,
          streak|smear|drop|spot of red`,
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
    includedIn: ['blood_in_stool', 'bloody_diarrhea'],
    rules: [
      {
        groups: [`blood, bleed, bled`],
        unless: `@otherBodyPart, @menstruation, cut, shaving, scratch, steak, lab,
          blood ... test|check, in|into|thin|for|cleanse|purify the|my|your? blood .|;|and|or|too,
          vitamin`,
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
          `@difficulty|@pain ... swallow,
          swallow ... ...
            hard|harder|difficult|difficulty|@pain|problem|trouble|struggle|worse|effort|issue|chore`,
        ],
        unless: `swallow ... pill|capsule|tablet|supplement|them,
          pill|capsule|tablet|psyllium|price|truth|news .|;? ... ... to swallow`,
      },
      {
        groups: [
          `dysphagia, odynophagia,
          @meal ... get|got|keep|feel|is|seem ...
            stuck|lodged|sticking|caught|catching|jammed|wedged,
          @meal sticks|stuck|catches|lodges|sticking,
          choke on|when ... @meal|eat|water|drink|liquid, keep choking,
          @meal ... wont|doesnt|not|dont|isnt|cant|no ... go|going down,
          @meal ... @absence ... pass ... @throat, @difficulty ... get ... @meal ... down,
          @difficulty ... pass the? food, stick|stuck|catch|caught|stop|lodge ... way|halfway down,
          stick|stuck|lodge halfway, @meal ... to lodge|stick|catch,
          wash ... down ... ... every bite|mouthful`,
        ],
        unless: `@stool, @constipation, teeth, tooth, braces, pan, rut, idea, stuck on|with|at|for,
          sticking to|with, @bloating`,
      },
      {
        groups: [
          `stick|stuck|lodge|catch|caught|hang|stop|sit|stay|jam|wedge|trap|block ... in|behind|at
            ... @throat|@chest`,
          `@meal, eat, swallow`,
        ],
        within: 12,
      },
      {
        groups: [
          `push|force|wash|get|help ... it|@meal|them ... down,
          wont|doesnt|not|dont|slow ... go|going down, it wont pass, wrong way|pipe`,
          `bite, mouthful, chew, swallow, sip, gulp, solid, bread, meat, have|need to drink`,
        ],
        within: 12,
        unless: `@medicine, psyllium, @bloating, fiber`,
      },
      {
        groups: [
          `only ... manage|swallow ... soup|liquid|soft|puree|mush,
          gag|choke|cough ... when|whenever|time i eat|swallow|drink,
          swallow ... feel|is|has ... wrong|odd|weird|funny|strange|slow|tight`,
        ],
        unless: `@medicine`,
      },
      {
        groups: [
          `get|got|gotten|feel|felt|keep ... stuck|lodged|caught|sticking, block, blockage,
          obstruct, narrow, hung up`,
          `@throat, @chest, swallow, when|time i eat|drink, even water|liquid|drink|soup`,
        ],
        within: 8,
        unless: `nose, sinus, @gas, burp, capsule`,
      },
      {
        groups: [
          `it|they ... lodge|stick|stuck|catch|jam`,
          `cut ... tiny|small, chew, bite, mouthful, @meal`,
        ],
        within: 10,
        unless: `teeth, tooth, pan, stick|stuck to|with, @stool`,
      },
      {
        groups: [
          `when|time|whenever|as i try? to? swallow, my swallowing,
          swallow twice|repeatedly|properly|right|normally, swallow #2+|several|multiple time,
          regurgitate ... undigested|@meal, impaction`,
        ],
        unless: `@medicine, air, burp`,
      },
      {
        groups: [
          `@throat`,
          `wont|doesnt|not ... let|allow|open|work, too narrow|small`,
          `@meal, eat`,
        ],
      },
      {
        groups: [
          `halfway|partway down my @throat|@chest, chew ... paste|mush ... or|otherwise`,
        ],
      },
      {
        groups: [`@meal ... ... in|behind my @throat|breastbone`],
        unless: `@heartburn, taste, burp, sore`,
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
          `lost|lose|loose|drop|shed|down|loss ... weight|@weightAmount,
          weight ... loss|drop|fall|fell|down|plummet,
          @weightAmount ... down|lighter|loss|gone|lost|off, thinner, skinnier, lighter, shrink,
          shrunk, #35-400 kg|kilo|lb|pound ;? ... was|from|to|now #35-400,
          was|weighed #35-400 ... ;|and? im? #35-400 kg|kilo|lb|pound? now|today,
          from #40-400 ... to #35-400, from #7-30 ... to #6-30 stone, weigh ... less,
          scale ... drop|down|falling`,
          `@unexplained`,
        ],
        within: 16,
      },
      {
        groups: [
          `lost|losing|loosing|dropped|dropping|shed|shedding ... ... weight|@weightAmount,
          lost|losing|loosing wait, down ... @weightAmount, @weightAmount lighter|loss|lost|down,
          @weightAmount weight loss, weight|pounds|kilos ... coming|came|flying|peeling|sliding off,
          weight ... going|gone|went down,
          weight|pounds|kilos ...
            reduced|decreased|decreasing|falling|dropping|melting|plummet|fallen|dropped|fell,
          weight|scale keep ... down, rapid|sudden|significant|drastic weight loss`,
        ],
        unless: `on purpose, up and down, intentional, intentionally, deliberately, goal, dieting,
          deficit, gym, exercise, workout, working out, training, running, walking, happy, proud,
          pleased, yay, finally, thrilled,
          try|want|like|hope|need|help|plan|way|tip|good|how ... lose, been trying, planned,
          calorie, ozempic, wegovy, mounjaro, keto, watchers, slimming,
          by|since|after|from cutting|eating|quitting|giving, losing weight help|improve|reduce`,
      },
      {
        groups: [
          `@clothes|everything|theyre ... hang|hung|fall|fell|slide|slip off|on|down,
          @clothes ... too|so|all|really|very|gotten|got|become|became|suddenly big|loose|baggy,
          swimming|drowning in my ... @clothes,
          @clothes ... swim|huge|enormous|loose|baggy|big on me, @clothes ... drown|swamp me,
          wasting|fading away, im shrinking|disappearing, skin and bone, gaunt, emaciated, skeletal,
          cachexia, keep|had|have ... tighten|taking my|in belt|@clothes,
          new|extra|another|#2+ hole|notch ... belt, belt ... #2+|last|tightest hole|notch,
          how|so|too|very thin|skinny ive|i|lately|now,
          i|im|ive|and|keep ... getting|got|gotten|become|look ... thin|thinner|skinny|skinnier,
          weight ive|i have? lost|dropped, im|am ... thinner|skinnier, smaller @clothes|size,
          rib|bone|collarbone ... show|stick|poke|jut`,
        ],
        unless: `undo, loosen, let out, @bloating ... down|gone|@improved, less @bloating,
          on purpose, @stool`,
      },
      {
        groups: [
          `weight, @weightAmount, @clothes, scale, pounds, kilos`,
          `lost, lose, loss, down, drop, reduce, decrease, decline, off, loose, looser, baggy,
          roomy, lowest, lightest, less, lower, gone, disappear, vanish, too big`,
          `@unexplained`,
        ],
        within: 12,
        unless: `gain, put on, @bloating ... down|gone|less, not|cant|havent lose|lost, @diarrhea`,
      },
      {
        groups: [
          `hold|keep my? @clothes up, @clothes wont|dont stay up,
          where the weight ... going|gone|went, see|count my ribs`,
        ],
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
          `wake, woke, woken, awake, awaken, awoke, get|got|keep|kept|has|have me up,
          out of bed|sleep, im|am|been|was|get|got up, up #2+ time, up at|every|all|half|most|twice`,
          `@pain, @diarrhea, to poop|poo|shit, open my bowels,
          run|rush|dash to|for the toilet|loo|bathroom`,
          `@night`,
        ],
        within: 10,
        unless: `@otherBodyPart, baby, toddler, cat, dog, neighbor, study, working, gaming, party,
          alarm, to @urine, woke up? this morning, slept well|fine|great|through,
          last night ... woke, @mild`,
      },
      {
        groups: [
          `@pain|@diarrhea ... ... wake|woke|woken me,
          woken|awakened up? by|with ... @pain|@diarrhea, nocturnal|nighttime ... @pain|@stool,
          night pain`,
        ],
        unless: `@otherBodyPart`,
      },
      {
        groups: [
          `cant|havent|didnt|not|barely|hardly|no ... sleep|slept,
          disturb|ruin|interrupt|break ... sleep`,
          `because|from|due|with|for ... ... @pain|@diarrhea, because of my @abdomen,
          @pain ... disturb|ruin|interrupt|break`,
        ],
        unless: `@otherBodyPart, @mild, @gas, @menstruation`,
      },
      {
        groups: [
          `@diarrhea ... while|in|during|through|at ... asleep|sleep|night,
          @pain ... during|through|every ... night`,
        ],
        unless: `@otherBodyPart, @mild, last night, dinner, @gas`,
      },
      {
        groups: [
          `wake|woke|woken me up? every|most|at|in|nightly|during,
          stop|keep me from? sleeping|awake`,
          `@pain, @diarrhea, @abdomen`,
        ],
        within: 10,
        unless: `@otherBodyPart, baby, toddler, cat, dog, alarm, noise, gurgle`,
      },
      {
        groups: [
          `@pain, @diarrhea`,
          `#1-4 am ... every|most|each night, every|most|each night ... #1-4 am`,
        ],
        within: 10,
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
          `lump, mass, a|1|this|firm|hard|weird bulge, growth, nodule,
          hard|firm bump|knot|spot|ball|area|thing|swelling, something hard|firm|solid|round,
          hard|firm|solid ... something|thing|patch|object|bump, a swelling|bump,
          touch|feel|felt|found a|1 ... ball|knot ... ... ;? hard|firm, touch|found a|1 ... ball,
          golf|tennis|pong ball, marble,
          size of a|an ... ball|egg|walnut|plum|grape|fist|orange|lemon`,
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
      {
        groups: [
          `like a|an egg|walnut|plum|grape|pea|lemon|pebble under|beneath|below|inside|near|by|in
            my`,
        ],
        unless: `@stool`,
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
          `@diarrhea ... ... ... @oneWeek, @oneWeek now|already? of|with ... @diarrhea,
          @oneWeek ... still|been|having|have ... @diarrhea, @oneWeek @diarrhea,
          chronic|persistent @diarrhea, @diarrhea ... ;|. ... ... @oneWeek now|.|;`,
        ],
        unless: `@improved, once, occasional, occasionally, sometimes, first time, plan, foundation,
          rebalance, twice|time a month`,
      },
      {
        groups: [`@diarrhea`, `@oneWeek`, `@constant, still, now, going on`],
        within: 10,
        unless: `@improved, once, occasional, sometimes, first time, plan, foundation, rebalance,
          today, this morning`,
      },
      {
        groups: [
          `@diarrhea`,
          `its|has been ... @oneWeek, @oneWeek now, lasted ... @oneWeek`,
        ],
        within: 16,
        unless: `@resolved, stopped, since ... @diarrhea`,
      },
      {
        groups: [`@diarrhea ... @constant, @constant @diarrhea`, `@oneWeek`],
        within: 16,
        unless: `@resolved, stopped`,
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
          `@stool|habit ... ...
            change|different|altered|narrow|narrower|thin|thinner|looser|erratic|skinny|flat|frequent|weird|odd|strange|funny|off|unpredictable|softer|harder|pale|greasy,
          @stool|habit ... all over the place,
          change|altered|different|narrow|thin|looser ... @stool,
          @stool ... @absence been right|normal|the, new|sudden|suddenly ... @constipation,
          toilet|bathroom habit, used to go|poop|poo, used to be ... regular|clockwork,
          always been|was regular, alternate|swing|switch|flip|between ... @constipation,
          @constipation to|then ... loose|@diarrhea, going ... more|less often`,
          `@threeWeeks`,
        ],
        within: 16,
        unless: `@improved, been|are|is|so|really good|great, regular now`,
      },
      { groups: [`pencil, ribbon, bootlace, shoelace, shoestring`, `@stool`] },
      {
        groups: [
          `change in|of my? bowel habit, bowel habit ... change, altered|changed bowel habit`,
        ],
        unless: `@improved, expect`,
      },
      {
        groups: [
          `@absence had|done|been|gone|open|pass|taken? a|my|to|for? the|a|proper?
            @stool|toilet|loo|gone in|for ... @oneWeek, @absence ... @stool @oneWeek,
          @oneWeek without|since ... @stool, @constipation ... @threeWeeks`,
        ],
        unless: `@improved, @diarrhea, on and off, off and on, occasional, sometimes, plan, @mild`,
      },
      {
        groups: [
          `@stool ... got|gotten|become|gone|getting|been|turned ...
            narrow|narrower|thin|thinner|skinny|flat, narrow|narrower @stool`,
        ],
        unless: `today, once`,
      },
      {
        groups: [
          `@stool, @constipation`,
          `@unusual, is|its new`,
          `@threeWeeks`,
        ],
        within: 16,
        unless: `@improved`,
      },
      {
        groups: [
          `upset stomach|tummy ... @threeWeeks, stomach|tummy ... upset ... @threeWeeks`,
        ],
        unless: `@improved`,
      },
      {
        groups: [
          `last|since|@absence ... normal|proper @stool`,
          `@threeWeeks, cant remember`,
        ],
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
          `@heartburn`,
          `@constant, every meal|evening, #4-7 day|night|time a week`,
          `@threeWeeks`,
        ],
        within: 16,
        unless: `@improved`,
      },
      {
        groups: [`@heartburn`, `@threeWeeks`],
        within: 10,
        unless: `@improved, @routine, @mild, first, once, twice, occasional, sometimes, ago,
          last month`,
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
          `persistent|persistently|permanently ... @bloating|@pain,
          @bloating|@pain ... never ever|really? go|goes away|down,
          @abdominalPain|pain ... for ... @threeWeeks, @abdominalPain|pain @threeWeeks,
          @bloating ... ... #12+ time|day a|per|this|each|every month`,
        ],
        unless: `@improved, @otherBodyPart, @menstruation`,
      },
      {
        groups: [
          `@bloating`,
          `pelvic|pelvis ... @pain|pressure, @pain|pressure ... pelvis, urinary urgency|frequency,
          @urine ... @constant|often|urgently|frequently, @constant|keep ... @urine`,
        ],
        within: 20,
        unless: `@menstruation, water`,
      },
      {
        groups: [
          `im|am|age|aged|at|turned #50-99, #50-99 year|yr|yo|f|m|y, in my early|mid|late? #50-90,
          postmenopausal, post menopausal`,
          `new|unexplained ... @pain|@bloating|@constipation|@heartburn|symptom, @unusual,
          @stool|digestion|@abdomen ... change|different,
          started|began|appeared|came ... ... week|month ago, only|just started|began,
          started|began recently|suddenly|last,
          started|begun|began|suddenly|recently ... ... @pain|@bloating|@constipation|@heartburn`,
          `@pain, @bloating, @constipation, @heartburn, @stool, @abdomen, digestion`,
        ],
        within: 30,
      },
      {
        groups: [
          `@abdominalPain, pain, @stool, @abdomen`,
          `something|somethings ... really|very|seriously|badly|terribly wrong`,
        ],
        within: 16,
      },
      {
        groups: [
          `@abdomen|waist keep ... bigger|growing|swelling|expanding,
          @abdomen|waist ... bigger and bigger, increasing abdominal girth|size, ascites`,
        ],
        unless: `day, evening, afternoon, after ... @meal`,
      },
      {
        groups: [`@abdominalPain, pain`, `@threeWeeks`],
        within: 14,
        unless: `@improved, @routine, @mild, @otherBodyPart, @menstruation, @gas, once, occasional,
          sometimes, first, today, yesterday, last night|month, this month, time a month`,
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
          `early satiety|fullness, eat like a bird|sparrow,
          full|stuffed ... after ... ... bite|mouthful|spoon|spoonful|forkful,
          full|fill up? very|really|so|too|super|unusually|almost
            quickly|fast|immediately|soon|early, full quickly|immediately`,
        ],
        unless: `fiber, fibre, psyllium, protein, big, huge`,
      },
      {
        groups: [
          `no|lost|loss|zero|poor ... appetite, appetite ... gone|vanished|disappeared, off my food,
          cant finish ... meal, barely|hardly eat|eaten`,
          `@oneWeek`,
        ],
        within: 10,
      },
      {
        groups: [
          `only eat|manage|finish ... half|bite|mouthful|quarter|tiny|fraction, cant finish,
          half a|my|of, few|couple|#1-4 of? bite|mouthful|spoonful|forkful,
          tiny|small amount|portion ... now|lately|anymore, eat very|so little,
          hardly|barely|almost ... anything|nothing`,
          `full, stuffed, fill me? up`,
        ],
        within: 12,
        unless: `psyllium, fiber, fibre, huge, pizza`,
      },
      {
        groups: [
          `few|couple|#1-4 of? bite|mouthful|spoonful|forkful and im|i ...
            done|finished|enough|full`,
        ],
      },
      {
        groups: [
          `full, fullness`,
          `barely|hardly|cant eat|finish|manage, without eating, havent eaten`,
        ],
        within: 6,
        unless: `huge, big, so|too much, buffet, another`,
      },
      {
        groups: [
          `full @constant, always|constantly|permanently feel? full, lost|loss|zero|no ... appetite,
          appetite ... gone|vanished|disappeared|nonexistent`,
        ],
        unless: `today, this morning, for a day, after, breakfast, @improved, heat, stress, nerves,
          full of`,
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
          `@fatigue`,
          `@unusual, @threeWeeks, extreme|crushing|profound|overwhelming|dreadfully|severe @fatigue,
          no ... reason, no matter how, however much, pale, pallor, washed out, never ... this|so,
          @fatigue just|from|after? walking|standing|showering|climbing, than ... ever,
          absolutely|utterly|completely|totally @fatigue @constant,
          @difficulty ... stairs|bed|function, @difficulty ... through the day,
          sleep|slept ... #10+ hour`,
        ],
        within: 14,
        unless: `@improved, @routine, @mild, baby, newborn, shift, jet lag`,
      },
    ],
  },
  {
    key: 'night_sweats',
    tier: 'doctor',
    label: 'night sweats',
    rules: [
      {
        groups: [`night sweat, drench|soak ... sheets|bed|pajamas|pyjamas`],
        unless: `menopause, perimenopause, menopausal, hot flash|flush, weather, heatwave, duvet,
          alcohol, wine`,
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
          `anemia, anaemia, anemic, anaemic, ferritin ... #0-20,
          hemoglobin|haemoglobin|hb|hgb ... #3-11.5, iron deficiency|deficient,
          low ... iron|ferritin|hemoglobin|haemoglobin|hb,
          iron|ferritin|hemoglobin|haemoglobin|hb ... ... low|dropped|dropping|floor|tanked`,
        ],
        unless: `low fodmap`,
      },
    ],
  },
];
