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
          `@difficulty|@pain ... swallow,
          swallow ... ...
            hard|harder|difficult|difficulty|@pain|problem|trouble|struggle|worse|effort|issue|chore|ordeal|battle|fight|nightmare|challenge|impossible|tricky|uncomfortable`,
        ],
        unless: `swallow ... pill|capsule|tablet|supplement|them,
          pill|capsule|tablet|psyllium|price|truth|news .|;? ... ... to swallow`,
      },
      {
        groups: [
          `dysphagia, odynophagia,
          @meal ... get|got|keep|feel|is|seem ...
            stuck|lodged|sticking|caught|catching|jammed|wedged,
          @meal sticks|stuck|catches|lodges|sticking, @meal ... hung|held up,
          choke on|when ... @meal|eat|water|drink|liquid, keep choking,
          @meal ... wont|doesnt|not|dont|isnt|cant|no ... go|going down,
          @meal ... @absence ... pass ... @throat, @difficulty ... get ... @meal ... down,
          @difficulty ... pass the? food, cant eat|manage solids,
          something|somethings ... stop|block|catch|hold ... @meal ... down,
          @meal ... like a shelf|ledge|wall,
          stick|stuck|catch|caught|stop|lodge ... way|halfway down, stick|stuck|lodge halfway,
          @meal ... get|go|stop halfway|partway, @meal ... to lodge|stick|catch,
          wash ... down ... ... every bite|mouthful`,
        ],
        unless: `@stool, @constipation, teeth, tooth, braces, pan, pot, oven, stick|stuck together,
          rut, idea, stuck on what|which|how|ideas, stuck with|for, stuck at work|home,
          sticking to|with, @bloating`,
      },
      {
        groups: [
          `stick|stuck|lodge|catch|caught|hang|stop|sit|stay|jam|wedge|trap|block|linger|park|pile|snag
            ... in|behind|at ... @throat|@chest`,
          `@meal, @fluid, eat, swallow, even`,
        ],
        within: 12,
      },
      {
        groups: [
          `push|force|wash|get|help ... it|@meal|them ... down, chase ... with water,
          wont budge|shift, wont|doesnt|not|dont|slow ... go|going down, it wont pass,
          wrong way|pipe`,
          `bite, mouthful, chew, swallow, sip, gulp, solid, bread, meat, have|need to drink`,
        ],
        within: 12,
        unless: `@medicine, psyllium, @bloating, fiber`,
      },
      {
        groups: [
          `only ... manage|swallow ... soup|liquid|soft|puree|mush,
          gag|choke|cough ... when|whenever|time i eat|swallow|drink,
          choke|splutter ... ... every|most|each meal|time|day,
          @meal ... ... ... because it wont go down,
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
      {
        groups: [
          `stuck, stick, lodge, catch, snag, stall, hang|held|hold up, stop, jam, slow, slowly,
          in stages, scrape, @pain, @difficulty`,
          `on the|its way down, @meal|it|water ... go|goes|going|went down,
          before ... reach ... stomach, behind my|the breastbone|sternum`,
          `@meal, swallow, eat`,
        ],
        within: 8,
        unless: `@bloating, stick|stuck to|with, eat|chew slowly, stop eating,
          down fine|well|easy|easily|ok, stairs, weight, @medicine, psyllium`,
      },
      {
        groups: [
          `blend, puree, mash, liquidize, liquidise, only|just|mostly soup|liquid|soft|smoothie,
          switched|living|live ... soup|liquid|soft|smoothie,
          given|gave up ... meat|bread|steak|solid, avoid|stopped ... meat|bread|steak|solid,
          thump|bang|hit|pound my chest`,
          `get ... down, go|goes down, choke, stuck, swallow`,
        ],
        within: 12,
        unless: `@bloating, @medicine, psyllium, weight, stuck to|with|on|for`,
      },
      {
        groups: [
          `get|push|force|move ... ... past|down|through my|the @throat,
          #2+|@several|multiple gulp|swallow|attempt|tries|goes to get, @throat ... narrow|narrower,
          @meal ... @absence ... past|through ... @throat, @meal ... down my nose,
          swallowing ... glass|razor|rocks`,
        ],
        unless: `@medicine, psyllium, strep, cold`,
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
          scale ... drop|down|falling,
          was|weighed #35-400 kg|kilo|lb|pound ... ... ;|.? now ... #35-400,
          was|weighed #7-400 stone|st|kg|kilo|lb|pound ... ... ;|.? #6-400 ... now,
          @weightAmount since|in`,
          `@unexplained`,
        ],
        within: 16,
      },
      {
        groups: [
          `lost|losing|loosing|dropped|dropping|shed|shedding ... ... weight|@weightAmount,
          lost|losing|loosing wait, minus @weightAmount,
          @weightAmount ... gone|vanished|disappeared|melted|less, down ... @weightAmount,
          @weightAmount lighter|loss|lost|down, @weightAmount weight loss,
          weight|pounds|kilos ... coming|came|flying|peeling|sliding off,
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
          by|since|after|from cutting|eating|quitting|giving,
          about|avoid|without losing weight on|while|if|during, losing weight help|improve|reduce`,
      },
      {
        groups: [
          `@clothes|everything|theyre ... hang|hung|fall|fell|slide|slip off|on|down,
          @clothes ... too|so|all|really|very|gotten|got|become|became|suddenly big|loose|baggy,
          swimming|drowning in my ... @clothes,
          @clothes ... swim|huge|enormous|loose|baggy|big on me, @clothes ... drown|swamp me,
          wasting|fading away, im shrinking|disappearing, skin and bone, gaunt, emaciated, skeletal,
          cachexia, weightloss ... ;? ... @weightAmount,
          unexplained|unintentional|sudden|rapid weightloss,
          keep|had|have ... tighten|taking my|in belt|@clothes,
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
          where the weight ... going|gone|went, see|count my ribs,
          face|cheeks ... hollow|sunken|drawn, bag of bones, shadow of my, nothing left of me,
          cant keep|put|hold any|the? weight on, cant keep|put|hold on any? weight,
          cant maintain my weight, @clothes ... taken in, buy|bought|need ... smaller ... @clothes,
          nonstop losing weight, punch|make|made|add|drill ... hole ... belt,
          gone|went|dropped|down ... #2+ ... size, ring keep|now slip|slide|spin|fall,
          ring ... slip|slide|spin|fall|fly ... @lately|now, scale|number ... lower|less every|each,
          lighter every|each time|week,
          people|everyone|friend|family|colleague ... ... how thin|skinny,
          people|everyone ... asking ... lost weight`,
        ],
      },
      {
        groups: [
          `scale|weigh|weight ... #35-400`,
          `was|been|said|weighed|from|be|read #35-400`,
          `@unexplained`,
        ],
        within: 24,
        unless: `gain, put on, up, heavier, same, steady, stable, still, no change`,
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
          out of bed|sleep, sleep ... broken|disturbed|interrupted|ruined, break|broke my sleep,
          im|am|been|was|get|got up, up #2+ time, up at|every|all|half|most|twice`,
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
      {
        groups: [
          `woke, woken, wake`,
          `@absence ... reach|make|made|get ... in time, soil|mess the|my bed|sheets`,
        ],
        within: 8,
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
          hard|hardish|firm|firmish|solid ...
            something|thing|patch|object|bump|mound|ridge|sausage|shape,
          a hard|hardish|firm|solid bit, like a|an avocado|peach|plum|cherry stone|pit,
          a swelling|bump, touch|feel|felt|found a|1 ... ball|knot ... ... ;? hard|firm,
          touch|found a|1 ... ball, golf|tennis|pong ball, marble,
          ball|egg|walnut|plum|grape|fist|orange|lemon|lime|pea|grapefruit size,
          size of a|an ... ball|egg|walnut|plum|grape|fist|orange|lemon`,
          `@abdomen, @anus, groin, rib, hip, under the|my skin, inside me, my front`,
        ],
        within: 12,
        unless: `@stool ... lump, lumps, bacterial|bacteria growth, growth of, lump in my throat`,
      },
      {
        groups: [
          `found|feel|felt|notice|have|got|theres a ... lump|mass, palpable mass`,
        ],
        unless: `throat, psyllium, powder, @stool, lump|mass of`,
      },
      {
        groups: [
          `like a|an egg|walnut|plum|grape|pea|lemon|pebble under|beneath|below|inside|near|by|in
            my`,
        ],
        unless: `@stool`,
      },
      {
        groups: [
          `feel|felt|found|notice|theres|press ... ... ridge|knob|bulge|bump|protrusion|swelling,
          something ... sticking|poking|bulging|growing, something ... wasnt|shouldnt ... there,
          pulsing|pulsating|throbbing ... bulge|thing|swelling, 1 side ... bigger|sticks|bulges,
          thing|something|bit ... ... ... wasnt there,
          knobbly|lumpy|rubbery|round|bony|gristly thing|bit|area|shape,
          like a|an egg|walnut|plum|grape|lemon|lime|orange|pebble|stone|marble|sausage
            under|beneath the|my skin`,
          `@abdomen, @anus, groin`,
        ],
        within: 10,
        unless: `@bloating ... after, @gas, after ... @meal|eating, baby`,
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
        unless: `@improved, once, occasional, occasionally, sometimes, first time, @programDuration,
          twice|time a month`,
      },
      {
        groups: [`@diarrhea`, `@oneWeek`, `@constant, still, now, going on`],
        within: 10,
        unless: `@improved, once, occasional, sometimes, first time, @programDuration, today,
          this morning`,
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
          @stool|habit ... flipped|shifted|switched|haywire|irregular|sloppy,
          gone|went from ... to ... time|twice|once|every,
          change|altered|different|narrow|thin|looser ... @stool,
          @stool ... @absence been right|normal|the,
          regular|usual|normal pattern|rhythm ... vanished|gone|disappeared|changed,
          new|sudden|suddenly ... @constipation, toilet|bathroom habit, used to go|poop|poo,
          going far|much|way|lot less|more, going|go|poop double|triple|twice what|as,
          going|go|poop #2+ time what|as, never feel ... empty|finished|done,
          skinny|thin ... string|strip|snake|worm, used to be ... regular|clockwork,
          always been|was regular, alternate|swing|switch|flip|between ... @constipation,
          @constipation to|then ... loose|@diarrhea, going ... more|less often,
          used to be|go once|twice|every, set ... clock|watch by,
          gone|went from ... once|daily|regular, never used to be|get @constipation`,
          `@threeWeeks`,
        ],
        within: 16,
        unless: `@resolved, better, improve, improvement, helped,
          less|fewer @bloating|@gas|@pain|@constipation, been|are|is|so|really good|great,
          regular now`,
      },
      { groups: [`pencil, ribbon, bootlace, shoelace, shoestring`, `@stool`] },
      {
        groups: [
          `change in|of my? bowel habit, bowel habit ... change,
          @stool habit|pattern|routine|schedule ... change|flipped|shifted|different,
          altered|changed bowel habit`,
        ],
        unless: `@improved, expect`,
      },
      {
        groups: [
          `@absence had|done|been|gone|open|pass|taken? a|my|to|for? the|a|proper?
            @stool|toilet|loo|gone in|for ... @oneWeek, @absence ... @stool @oneWeek,
          @oneWeek without|since ... @stool, @constipation ... @threeWeeks`,
        ],
        unless: `@improved, @diarrhea, on and off, off and on, occasional, sometimes,
          @programDuration, @mild`,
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
      {
        groups: [
          `once a day, daily, regular, clockwork, every morning`,
          `now|its ... #3+ time|x|or, now|its ... every #3+ day, now|its ... once|twice a week`,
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
          @bloating ... wont|doesnt|not go away .|;|anymore|no|whatever,
          @abdominalPain|pain ... for ... @threeWeeks, @abdominalPain|pain @threeWeeks,
          @bloating ... ... #12+ time|day a|per|this|each|every month`,
        ],
        unless: `@improved, @otherBodyPart, @menstruation`,
      },
      {
        groups: [
          `@bloating`,
          `pelvic|pelvis ... @pain|pressure, @pain|pressure ... pelvis, urinary urgency|frequency,
          @urine ... @constant|often|urgently|frequently, @constant|keep ... @urine,
          dash|rush|run|bursting|desperate ... @urine, @urine ... more|lot, bladder`,
        ],
        within: 20,
        unless: `@menstruation, water`,
      },
      {
        groups: [
          `@ageOver50`,
          `new|unexplained ... @pain|@bloating|@constipation|@heartburn|symptom, @unusual,
          @stool|digestion|@abdomen ... change|different,
          started|began|appeared|came ... ... week|month ago, only|just started|began,
          started|began recently|suddenly|last,
          started|begun|began|suddenly|recently ... ... @pain|@bloating|@constipation|@heartburn,
          @lately ... ... @pain, @pain ... ... @lately|@constant`,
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
      {
        groups: [
          `@bloating, @pain`,
          `#12-31 +? day|time a|per|each|every|last|this month,
          #12-31 +? day|time in|of|out ... month|30, more days than not, most days ... month`,
        ],
        within: 12,
        unless: `@improved, @otherBodyPart, used to`,
      },
      {
        groups: [
          `@abdominalPain`,
          `@constant, keep coming back, same spot|place`,
        ],
        within: 6,
        unless: `@improved, @mild, @menstruation, @gas, always, straight, forever, used to,
          when|if|after i, after`,
      },
      {
        groups: [
          `@bloating`,
          `@threeWeeks`,
          `permanent, permanently, never ... down|flat|away, even ... morning|empty|wake|fasting,
          whatever|regardless, no matter what`,
        ],
        within: 16,
        unless: `@improved`,
      },
      {
        groups: [
          `@abdomen is? always|constantly|forever|permanently @pain,
          ongoing|chronic|recurring|recurrent ... @abdominalPain`,
        ],
        unless: `@improved, @mild, @menstruation, @gas, after|when`,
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
      {
        groups: [
          `cant|barely|hardly|never even? finish|manage|face|eat ...
            half|small|child|childs|kids|plate|portion|meal|sandwich,
          cant|barely|hardly get through ... @meal|plate|half,
          leave|leaving most|half ... @meal|plate,
          only ... few|couple|#1-4 of? bite|mouthful|spoonful|forkful,
          no|lost interest in food|eating, never|not hungry, gone off food|eating,
          force myself to eat, pick at my ... @meal`,
          `@lately, used to, @oneWeek, @unusual`,
        ],
        within: 12,
        unless: `breakfast, morning, ozempic, wegovy, mounjaro, without, between meals`,
      },
      {
        groups: [
          `full|stuffed ... ... before ... begun|started|start|halfway|finish,
          few|couple|#1-4|half of|a? bite|mouthful|spoonful|forkful|cup|slice|cracker ... ... feel
            ... ... thanksgiving|christmas|feast|banquet|roast|buffet,
          feel like a ... course|full|whole|huge meal|dinner @lately|now,
          @abdomen ... shrunk|shrank, no room ... food|@meal, full|stuffed straight|right away,
          full|stuffed instantly,
          single|1|tiny|small ... fill me right|completely? up ... @lately|now,
          cant get past the starter|appetizer|first,
          #1-3|half ... and im done|full|stuffed|finished for the`,
        ],
        unless: `dessert, pudding, after that|the|a`,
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
          sleep|slept ... #10+ hour, much|way|far|lot more ... than normal|usual`,
        ],
        within: 14,
        unless: `@improved, @routine, @mild, baby, newborn, shift, jet lag`,
      },
      {
        groups: [
          `@fatigue`,
          `after|from|just|even|by|cant|barely|hardly|to|up ... ... @lightActivity,
          @lightActivity ... @fatigue, @constant ... @oneWeek, bone deep|tired, to the bone,
          beyond tired|exhausted, sleep|rest ... @absence ... help|fix|touch|difference,
          even after|with|though ... sleep|slept|rest|hour, despite ... sleep|rest,
          at my desk every|most, at the wheel, give|gave|given up work|my, off work, white as,
          bruise, @difficulty ... get up|dressed, @difficulty stand|walk|work|lift,
          i used to run|walk|cycle|hike|swim|be, @unrelieved`,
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
          `urinary urgency|frequency, @urine ... @constant|often|urgently|frequently|hurry|lot,
          @constant|keep|urgent|urge|dash|rush|race|run|bursting|desperate ... @urine,
          @urine every ... hour|minute, need|urge to|for a? @urine, without ... @urine,
          bladder ... urgency|urgent|pressure, wet myself`,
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
          `anemia, anaemia, anemic, anaemic, ferritin ... #0-20,
          hemoglobin|haemoglobin|hb|hgb ... #3-11.5, iron deficiency|deficient,
          short|lacking|deficient|depleted|thin|down of|in|on iron, lack of iron,
          no iron left|stores, red circulation|cell|labwork ... ... low|few|small|down,
          labwork ... low|dropped, low red? labwork, iron infusion, transfusion, thin|poor blood,
          low ... iron|ferritin|hemoglobin|haemoglobin|hb,
          iron|ferritin|hemoglobin|haemoglobin|hb ... ...
            low|dropped|dropping|floor|tanked|under|below|down|poor|depleted|bottom`,
        ],
        unless: `low fodmap`,
      },
    ],
  },
];
