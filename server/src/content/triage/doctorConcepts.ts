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
          `@stool, @toilet, @anus, when|time|after i ... go|went, mucus, strain,
          mixed in|through|all`,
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
          streak|smear|drop|spot of red, turn|gone|went ... red`,
          `@stool, @toilet, @anus, paper, bowl`,
        ],
        within: 16,
        unless: `@redFood, rash`,
      },
      {
        groups: [`@red`, `@anus`],
        within: 6,
        unless: `@redFood, rash, sore, itchy, skin, bottom of`,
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
          `dysphagia, odynophagia, impaction, keep choking,
          halfway|partway down my @throat|@chest, stick|stuck|lodge ... halfway|partway,
          my swallowing, cant eat|manage solids, regurgitate ... undigested|@meal`,
        ],
      },
      {
        groups: [
          `swallow`,
          `@difficulty, @pain, hard, harder, worse, effort, issue, chore, ordeal, battle, fight,
          challenge, impossible, tricky, uncomfortable, wrong, odd, weird, funny, strange, slow,
          tight, cough, gag, twice, repeatedly, properly, only, #2+|several|multiple time|swallow,
          when|time|whenever|as i, glass, razor`,
        ],
        within: 6,
        unless: `swallow ... @medicine|supplement|them|air|gum|pride, to digest,
          @medicine|psyllium|price|truth|news .|;? ... ... to swallow, strep, cold`,
      },
      {
        groups: [
          `@sticking, pile up, stop, sit, stay, park, linger, narrow, narrower,
          @absence|@difficulty ... pass|past|through|let|down,
          push|force|get ... past|down|through`,
          `@throat, @absence pass ... @throat, @chest, swallow, way|halfway|partway down, halfway,
          partway, before ... reach`,
          `@meal, @fluid, eat, swallow, something, anything, theres, narrow, narrower`,
        ],
        within: 12,
        unless: `nose, sinus, @gas, burp, @medicine, psyllium, gum, stop eating, @bloating,
          halfway through, @program`,
      },
      {
        groups: [
          `@sticking, narrowing`,
          `@meal, chew, or it get, cut ... tiny|small, when|time i eat|drink, even @fluid,
          choke on ... @fluid`,
        ],
        within: 4,
        unless: `@stool, @constipation, teeth, tooth, braces, pan, pot, oven, rut, idea,
          stick|stuck to|with|together|for|on, catch|caught up|a|the|myself, hang out,
          a|rice|bread stick|block .|;|of|and|with|noodle, block|stick|catch of|out,
          a|street|the food stall, @bloating, @gas,
          things|everything|stuff is|are|get|feel|seem|all? @sticking, air, cook`,
      },
      {
        groups: [
          `@absence ... go|going down, @absence pass .|;, @absence pass ... @throat,
          go|goes|going|went down, get|wash|push|force|help ... ... down, the|its way down|to,
          wrong way|pipe`,
          `@meal, chew, swallow, sip, gulp, water`,
          `@absence ... go|get|pass, stop, smaller bite, @difficulty, @pain, slow, slowly, scrape,
          in stages, wrong, force, every bite|mouthful, have|need to drink|wash|push|chew|sip,
          gulp, blend, puree, mash`,
        ],
        within: 7,
        unless: `@medicine, psyllium, @bloating, fiber, down fine|well|easy|easily|ok|to, stairs,
          weight, swelling, eat|chew slowly`,
      },
      {
        groups: [
          `only ... manage|swallow ... soup|liquid|soft|puree|mush,
          gag|choke|cough|splutter ... when|whenever|time|every|most ... eat|drink|meal,
          keep coughing|gagging|spluttering on, @fluid ... after|with each|every bite|mouthful,
          @meal ... ... in|behind my @throat|breastbone`,
        ],
        unless: `@medicine, @heartburn, taste, burp, sore`,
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
          `weight, weigh, weightloss, @weightAmount, @clothes, scale, pounds, kilos, waist`,
          `lost, lose, loss, weightloss, shed, down, drop, fall, fell, plummet, reduce, decrease,
          decline, off, loose, looser, baggy, roomy, lowest, lightest, lighter, less, lower, gone,
          disappear, vanish, shrink, too big, @weightAmount since|in`,
          `@unexplained`,
        ],
        within: 20,
        unless: `gain, put on, @bloating ... down|gone|less, not|cant|havent lose|lost`,
      },
      {
        groups: [
          `thinner, skinnier, slimmer, lighter, shrink, shrunk, @numberChange`,
          `@unexplained, what diet`,
        ],
        within: 18,
        unless: `gain, put on, up, heavier, steady, stable, feel|felt lighter, fiber, gram, step`,
      },
      {
        groups: [
          `@numberChange`,
          `weigh, weight, scale, kg, kilo, lb, pound, stone, .|i was #100-400`,
        ],
        within: 6,
        unless: `gain, put on, up, heavier, steady, stable, same, still, @intendedLoss`,
      },
      {
        groups: [
          `lost|losing|loosing|dropped|dropping|shed ... ... weight|@weightAmount,
          lost|losing|loosing wait, down|minus ... @weightAmount,
          @weightAmount ... gone|vanished|disappeared|melted|less|lighter|loss|lost|down,
          weight|pounds|kilos|scale ...
            off|down|reduced|decrease|fall|fell|fallen|drop|melting|plummet,
          rapid|sudden|significant|drastic weight|weightloss`,
        ],
        unless: `@intendedLoss, up and down,
          try|want|like|hope|need|help|plan|way|tip|good|how ... lose,
          about|avoid|without losing weight on|while|if|during, losing weight help|improve|reduce,
          keep|get|bring|take my|the|some? weight down|off`,
      },
      {
        groups: [
          `@clothes, none of my @clothes`,
          `hang|hung|fall|fell|slide|slid|slip off|on|down, too|so|all big, big|huge|enormous on,
          too|so|all|really|very|gotten|got|become|became|suddenly|are|getting loose, baggy,
          swim|drown in|on|me, wont|dont stay up, hold|keep my? @clothes|them up, taken|taking in,
          smaller, tighten, new|extra|another|last|#2+ hole|notch, spin`,
        ],
        within: 7,
        unless: `undo, loosen, let out, @bloating, @intendedLoss, @stool, wear baggy, tight, meal,
          portion`,
      },
      {
        groups: [
          `gaunt, emaciated, skeletal, cachexia, wasting|fading away, im shrinking|disappearing,
          skin and bone, bag of bones, punch|drill|add ... hole ... belt,
          ring keep slip|slide|spin|fall, face|cheeks ... hollow|sunken|drawn,
          rib|bone|collarbone ... show|stick|poke|jut, see|count my ribs,
          i|im|ive|and|keep ... getting|got|gotten|become|look ... thin|thinner|skinny|skinnier,
          keep getting lighter|smaller, im|am ... thinner|skinnier, how|so|too thin|skinny,
          weight ive|i have? lost|dropped, where the weight ... going|gone,
          cant keep|put|hold|maintain ... weight, lighter|lower every|each time|week,
          gone|went|dropped|down|shrunk ... #2+ ... size`,
        ],
        unless: `@intendedLoss, @stool, soup, less @bloating`,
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
          `@waking, im|am|been|was|get|got up, up #2+|at|every|all|half|most|twice,
          sleep ... broken|disturbed|interrupted|ruined,
          break|broke|disturb|ruin|interrupt ... sleep`,
          `@pain, @diarrhea, to poop|poo|shit, open my bowels, for a @stool,
          run|rush|dash to|for the @toiletVisit`,
          `@night`,
        ],
        within: 16,
        unless: `@otherBodyPart, baby, toddler, cat, dog, neighbor, study, working, gaming, party,
          my alarm, to @urine, woke up? this morning, slept well|fine|great|through,
          last night ... woke, @mild`,
      },
      {
        groups: [
          `wake|woke|woken|rouse me, get|got|has|have me up ... ... night,
          woken|awakened up? by|with|from, jolt|jerk|startle|shock|keep|kept|lie|lying me? awake,
          stop|keep me from? sleeping, nocturnal, nighttime`,
          `@pain, @diarrhea, @abdomen, bowel, urge|need to go|@stool`,
        ],
        within: 10,
        unless: `@otherBodyPart, baby, toddler, cat, dog, my alarm, noise, gurgle, rumble, growl,
          coffee`,
      },
      {
        groups: [
          `@absence|barely|hardly ... sleep|slept`,
          `because|from|due|with|for ... ... @pain|@diarrhea|@stool, because of my @abdomen`,
        ],
        unless: `@otherBodyPart, @mild, @gas, @menstruation`,
      },
      {
        groups: [
          `@pain, @diarrhea, run|rush|dash to the @toiletVisit`,
          `while|in|during|through|every|most|each ... asleep|sleep|night, middle of the night,
          #1-4 am, night pain, @diarrhea ... at night`,
        ],
        within: 5,
        unless: `@otherBodyPart, @mild, last night, dinner, @gas, slept through`,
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
          `lump, mass, growth, nodule, tumor, tumour, protrusion,
          a|1|this ... bulge|bump|swelling|ridge|knob, golf|tennis|pong ball, marble,
          @roundObject size|shaped, size of a|an ... @roundObject,
          like a|an small|little|big|hard? @roundObject ;? under|beneath|below|inside|in|sits,
          something ... sticking|poking|bulging|growing, wasnt|shouldnt ... there,
          1 side ... bigger|sticks|bulges`,
          `@abdomen, @anus, groin, rib, hip, under|beneath the|my skin, inside me`,
        ],
        within: 12,
        unless: `@stool ... lump, lumps, bacterial|bacteria growth,
          growth of good|bad|healthy|bacteria, lump in my throat, baby, bump in the road,
          @bloating ... after`,
      },
      {
        groups: [
          `knot, ball, spot, area, patch, thing, something, object, shape, mound, bit, bump,
          bulge, swelling`,
          `hard, hardish, firm, firmish, solid, round, rubbery, knobbly, pulsing, pulsating,
          grown, growing, bigger, can feel a, i can feel in, found a`,
          `@abdomen, @anus, groin, rib, under|through|thru the|my skin`,
        ],
        within: 14,
        unless: `@stool, @gas, a bit, hard to|on, can eat, help, stress, nerves, anxiety`,
      },
      {
        groups: [
          `found|feel|felt|notice|have|got|theres a ... lump|mass,
          can feel a|something hard|firm|solid, palpable mass, the|this|my lump`,
        ],
        unless: `throat, psyllium, powder, @stool, lump|mass of, lumps`,
      },
    ],
  },
  {
    key: 'persistent_diarrhea',
    tier: 'doctor',
    label: 'diarrhea that has lasted a week or more',
    rules: [
      { groups: [`chronic|persistent @diarrhea`] },
      {
        groups: [`@diarrhea`, `@oneWeek`],
        within: 16,
        unless: `@positive, once, 1|a @diarrhea, occasional, occasionally, sometimes, first time,
          @routine, twice|time a month, last|every month, today .|;, on day #7+, @longstanding`,
      },
      {
        groups: [
          `@diarrhea ... @constant|@oneWeek, @constant|@oneWeek of? @diarrhea,
          @diarrhea ... ;|.|but? its been @oneWeek`,
          `@oneWeek`,
        ],
        within: 16,
        unless: `@resolved, stopped, first, once, 1 @diarrhea, last|every month`,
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
          `@stool, @constipation, regular|usual|normal pattern|rhythm,
          i|im|been go|going ... time|twice|double|triple,
          go|going far|much|way|a? lot? more|less, clockwork, be|been|was regular`,
          `change, different, altered, flip, shifted, switch, alternate, swing, erratic,
          irregular, unpredictable, haywire, all over the place, looser, softer, harder, thin,
          skinny, flat, frequent, more|less often, weird, odd, strange, funny, been|are|is off,
          pale, greasy, new ... @constipation|pattern, @sudden, @unusual, used to, gone|went from,
          @absence ... right|normal|same, never ... empty|finished|done, ;|but now|for|since,
          triple`,
          `@threeWeeks`,
        ],
        within: 16,
        unless: `@resolved, better, improve, improvement, helped,
          less|fewer @bloating|@gas|@pain|@constipation, been|are|is|so|really|feel good|great,
          regular now, happy, proud, @stool is|are fine|normal, @routine`,
      },
      {
        groups: [
          `pencil, ribbon, bootlace, shoelace, shoestring, narrow, narrower, thinner, thin as,
          very|really|so thin, got|gotten|become|gone|getting|been|turned ... thin|skinny|flat`,
          `@stool`,
        ],
        within: 6,
        unless: `once, narrow down|it`,
      },
      {
        groups: [
          `change, altered, different`,
          `bowel|toilet|bathroom|@stool habit|pattern`,
        ],
        within: 4,
        unless: `@improved, expect`,
      },
      {
        groups: [
          `@absence had|done|been|gone|open|pass|taken? a|my|to|for? the|a|proper|normal?
            @stool|toilet|loo|gone in|for? ... @oneWeek,
          @oneWeek without|since ... @stool, @constipation ... @threeWeeks,
          last normal|proper @stool ... ... @threeWeeks`,
        ],
        unless: `@improved, @diarrhea, on and off, off and on, occasional, sometimes,
          @programDuration, @mild, @trigger`,
      },
      {
        groups: [`upset`, `@abdomen`, `@threeWeeks`],
        within: 5,
        unless: `@improved`,
      },
      {
        groups: [
          `once a day, daily, regular, clockwork, every morning, used to go`,
          `now|its|to ... #3+ time|x|or, now|its|to ... every #3+ day,
          now|its|to ... once|twice a week`,
          `@threeWeeks`,
        ],
        within: 18,
        unless: `@improved`,
      },
    ],
  },
  {
    key: 'persistent_heartburn',
    tier: 'doctor',
    label: 'heartburn that has gone on for weeks',
    rules: [
      {
        groups: [`@heartburn`, `@constant`, `@threeWeeks`],
        within: 16,
        unless: `@improved`,
      },
      {
        groups: [`@heartburn`, `@threeWeeks`],
        within: 10,
        unless: `@improved, @routine, @mild, only 1, @trigger, first, once, twice, occasional,
          sometimes, ago, last month`,
      },
    ],
  },
  {
    key: 'persistent_discomfort',
    tier: 'doctor',
    label: 'pain or bloating that is not going away',
    rules: [
      {
        groups: [
          `@bloating, @pain, pelvic|pelvis ... pressure, pressure ... pelvis`,
          `@constant, even ... morning|empty|wake|fasting, never ... down|flat|away, whatever,
          regardless, no matter what`,
          `@threeWeeks, worse|often|bigger every|each|by week`,
        ],
        within: 16,
        unless: `@improved, @otherBodyPart, @duringPeriod, used to`,
      },
      {
        groups: [
          `@abdominalPain, pain`,
          `@unrelieved, constant, nonstop`,
          `@twoDays`,
        ],
        within: 10,
        unless: `@otherBodyPart, @duringPeriod`,
      },
      {
        groups: [`@abdominalPain, pain`, `@threeWeeks`],
        within: 14,
        unless: `@improved, @routine, @mild, @occasional, @otherBodyPart, @duringPeriod, @gas,
          this month, when|whenever i eat|drink`,
      },
      {
        groups: [`@abdominalPain`, `@constant, same spot|place`],
        within: 6,
        unless: `@improved, @mild, @duringPeriod, @gas, @longstanding, always get|have|give,
          straight, used to, when|if|after i`,
      },
      {
        groups: [
          `persistent|persistently|permanently ... @bloating|@pain,
          @bloating|@pain ... never ever|really? go|goes away|down,
          @bloating ... wont|doesnt|not go away .|;|anymore|no|whatever,
          @abdominalPain|pain ... for ... @threeWeeks`,
        ],
        unless: `@improved, @otherBodyPart, @duringPeriod, been|stayed low,
          when|whenever i eat|drink`,
      },
      {
        groups: [
          `@bloating, @pain`,
          `#12-31 +? day|time ... month|30, more days than not, most days ... month`,
        ],
        within: 12,
        unless: `@improved, @otherBodyPart, used to`,
      },
      {
        groups: [
          `@bloating`,
          `pelvic|pelvis ... @pain|pressure, @pain|pressure ... pelvis, @frequentUrination,
          bladder`,
        ],
        within: 20,
        unless: `@duringPeriod, water`,
      },
      {
        groups: [
          `@pain, @bloating, @constipation, @heartburn, @stool, @abdomen, digestion`,
          `@ageOver50`,
          `new|unexplained ... @pain|@bloating|@constipation|@heartburn|symptom, @unusual,
          @stool|digestion|@abdomen ... change|different,
          started|began|appeared|came ... ... week|month ago, only|just started|began .|;,
          started|began recently|suddenly|last,
          started|begun|began|suddenly|recently ... ... @pain|@bloating|@constipation|@heartburn`,
        ],
        within: 30,
      },
      {
        groups: [
          `@abdomen|waist keep ... bigger|growing|swelling|expanding,
          @abdomen|waist ... bigger and bigger, increasing abdominal girth|size, ascites`,
        ],
        unless: `day, evening, afternoon, after ... @meal`,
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
          `early satiety|fullness, eat like a bird|sparrow, @abdomen ... shrunk|shrank`,
        ],
      },
      {
        groups: [
          `@feelingFull, like|feel ... ... thanksgiving|christmas|feast|banquet`,
          `bite, mouthful, spoon, spoonful, forkful, half a|my|of, tiny,
          small amount|portion|snack|bowl|meal, after just|only? a few|little|couple,
          leave most|half, very|so little, hardly, barely, almost nothing, cant finish|eat|manage,
          without eating, havent eaten, as soon as, before ... begun|start|halfway|finish,
          at once, child|kid portion|meal|size, straight|right away, instantly, immediately,
          @feelingFull ... quickly|quicker|fast|faster|soon|sooner|early|easily|@constant|@lately,
          a single, used to, always|constantly|permanently feel? full`,
        ],
        within: 9,
        unless: `fiber, fibre, psyllium, protein, chia, flax, big, huge, pizza, dessert, buffet,
          keep me full, done for today, another, full of|fat, a|the full, ate|had ... so|too much`,
      },
      {
        groups: [
          `appetite`,
          `no|lost|lose|loss|zero|poor ... appetite, gone, vanished, disappeared, nonexistent`,
        ],
        within: 4,
        unless: `today, this morning, for a day, after, breakfast, @improved, heat, stress,
          nerves, appetite is|has? fine|good|normal|change`,
      },
      {
        groups: [
          `no|lost|loss|zero|poor ... appetite|interest, off my? food|eating,
          cant|barely|hardly|never even? finish|manage|face|eat|eaten|get ...
            half|small|child|kids|plate|portion|meal|sandwich|anything,
          barely|hardly eat|eaten, leave most|half,
          only ... bite|mouthful|spoonful|forkful|half|quarter|fraction, never|not hungry,
          force myself to eat, pick at my`,
          `@lately, used to, @oneWeek, @unusual`,
        ],
        within: 12,
        unless: `breakfast, morning, ozempic, wegovy, mounjaro, without, between meals, @program`,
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
          `@unusual, @threeWeeks, weeks of this, @lately im|i so|feel|am ... @fatigue,
          @unrelieved, @severe|crushing|profound ... @fatigue, no matter how, however much, pale,
          pallor, white as, washed out, bruise, never ... this|so, than ... ever,
          much|way|far|lot more ... than normal|usual, @constant ... @oneWeek, bone deep|tired,
          to the bone, beyond tired|exhausted,
          absolutely|utterly|completely|totally @fatigue @constant, sleep|slept ... #10+ hour,
          sleep|rest ... @absence ... help|fix|touch|difference,
          even|despite ... ... sleep|slept|rest|hour`,
        ],
        within: 16,
        unless: `@improved, @routine, @mild, baby, newborn, shift, jet lag, travel, new job`,
      },
      {
        groups: [
          `@fatigue`,
          `@lightActivity, @fatigue just|from|after? walking|standing|climbing,
          @difficulty ... bed|function|up|dressed|stand|walk|work|lift|through,
          at my desk every|most, at the wheel, give|gave|given up work|my, off work,
          i used to run|walk|cycle|hike|swim|be`,
        ],
        within: 12,
        unless: `@improved, @mild, baby, newborn, shift, jet lag, workout, gym, late night,
          out of shape, sleepy, tired ... today, big|huge|heavy ... @meal`,
      },
    ],
  },
  {
    key: 'urinary_urgency',
    tier: 'doctor',
    label: 'a lasting change in how often you pass urine',
    rules: [
      {
        groups: [
          `@frequentUrination, need|urge to|for a? @urine, wet myself`,
          `@threeWeeks, @unusual, new, #12+ day|time ... month`,
        ],
        within: 14,
        unless: `more|extra|the water|fluid|tea, drinking`,
      },
    ],
  },
  {
    key: 'night_sweats',
    tier: 'doctor',
    label: 'night sweats',
    rules: [
      {
        groups: [
          `night sweat, drench|soak ... sheets|bed|pajamas|pyjamas,
          sheets|pajamas|pyjamas|nightie ... drenched|soaked|wringing|sopping,
          wake|woke ... drenched|soaked|dripping, sweat through my sheets|pajamas|pyjamas`,
        ],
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
          `anemia, anaemia, anemic, anaemic, no iron left|stores, iron infusion, transfusion,
          ferritin ... #0-20, hemoglobin|haemoglobin|hb|hgb ... #3-11.5, thin|poor blood,
          labwork ... low|dropped, low red? labwork`,
        ],
      },
      {
        groups: [
          `iron, ferritin, hemoglobin, haemoglobin, hb, hgb, red circulation|cell|labwork`,
          `low, deficient, deficiency, short, lack, depleted, dropped, dropping, floor, tanked,
          under, below, down, poor, bottom, few`,
        ],
        within: 6,
        unless: `low fodmap|dose, cast iron`,
      },
    ],
  },
];
