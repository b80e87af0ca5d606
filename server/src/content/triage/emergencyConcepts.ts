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
          sediment, like ... tea leaves, nearly|almost black, crime|murder scene, butcher,
          red everywhere|all, taste like|of pennies|metal|copper|iron,
          like ... soil|compost|tar|gravel|molasses|granules|grounds|sand|pepper, really|very dark,
          smell|smelt|taste metallic, brown ... bitty|bits, like ... ground|old|wet|used coffee,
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
          crush|squeeze|grip|clutch|press my|the? @chest, heart attack, angina, chestpain,
          jaw ... left arm ... @pain|numb|heavy, left arm ... jaw ... @pain|numb|heavy,
          vice|vise|band|fist|clamp|crush|squeeze|tighten|pressure|weight ... ...
            over|around|round|on my heart,
          vice|vise|crush|squeeze ... behind|around|round my rib|ribcage, heart ... @pain,
          @pain in|on|at|of|near|around my|the? heart,
          @pain|pressure|@heartburn|spread|radiate|shoot|going|goes|moving ... down|into|to|up ...
            arm|jaw`,
        ],
      },
      {
        groups: [
          `@chest, ribcage, my ribs`,
          `elephant, vice, vise, sitting|sat|standing on, crush, squeeze, bricks, tight band|belt`,
        ],
        within: 6,
      },
      {
        groups: [
          `@chest, @heartburn, a|this squeezing|crushing|tightness, squeeze|crush ... rib|ribcage,
          tight|band|pressure ... rib|ribcage`,
          `left arm, jaw, @shockSign, sweaty, sweating, arm ... numb|heavy|tingle,
          numb|tingle|needles ... ... arm`,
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
          wheezy, suffocate, dyspnea, dyspnoea, sob at rest, sob on exertion|stairs|walking, winded,
          panting, puffed out, air hunger, breathe through a straw,
          air|breathe|breath ... through a ... straw|stirrer|pinhole|pillow|sock|tube|cloth,
          air|breath ... @absence ... enter|come|go|get|reach|enough,
          lungs ... @absence ... fill|expand|inflate|work|open, cant get any|enough? air|oxygen,
          starved|starving|hungry|gulping of|for air, like im drowning|suffocating|smothered,
          being smothered|strangled, short of puff|air, no|lost my? breath, breath ... ran|run out,
          sit up to breathe, ribs ... suck|pull in, finger|fingertip|face|nail ... blue,
          whistle ... breathe, breathe ... whistle, only ... few words ... ... breath,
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
          @throat ... ...
            closing|closed|tight|tighten|tighter|constrict|shut|narrowing|smaller|close|width,
          tongue|lip ... huge|big|bigger|thick|fat|blow|blew|blown|doubled|twice|enormous|massive,
          tight|tightness ... @throat, face|mouth ... swell|swollen,
          less|no|little room|space ... ... my mouth|@throat,
          back of my mouth|@throat ... swell|closing|puff|thick, tongue ... @absence fit,
          tongue ... fill ... mouth, lip|tongue ... like a? sausage|balloon|tire|tyre|duck,
          @throat ... pinched|squeezed|strangled`,
        ],
      },
      {
        groups: [
          `hives, welts, wheals, rash all over, covered in a? rash|blotches`,
          `@throat, tongue, lip, @dizzy, voice, @vomit, eye|face ... swell|swollen|puff|puffy`,
        ],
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
          i ... ... ... out for ... minute|second, was out for ... minute|second,
          dropped|fell|down ... ... and was out,
          i just? dropped in|on|at|to the shower|kitchen|bathroom|street|floor|ground|store|shop,
          conked out ... floor, swooned, face planted ... floor, cant wake|rouse me,
          had to bring|wake me round|around,
          i was gone|out|away|unresponsive for ... minute|second ... @absence remember,
          say|said|told|apparently ... i was gone|out for, went limp,
          without conscience|consciousness|senses, fell|fall ... senseless|lifeless,
          stood|standing|got up and the? next thing, last thing i recall|remember is|was,
          went down like a, crumpled, slumped, flaked out ... floor,
          lost|lose|loss of|my|the? consciousness|conscious|conscience|senses, seizure, convulsion,
          convulse, i|you|me|to|gonna|might|nearly|almost|will|could|did faint,
          woke|woken|wake|came|come|found ... ... on the ...
            floor|ground|tiles|landing|carpet|pavement|sidewalk|lino|stairs|rug,
          1 minute|second|moment i ... ... ;? and? the? next ... woke|floor|ground|lying|flat,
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
          side of my face|body ... numb|weak|dropped|paralyzed, having a stroke,
          cant get my? words out, unsure|remember|forget|forgot|out where i am|was|live,
          unsure|remember|recall|out what day|year it, talk nonsense|gibberish|rubbish,
          cant remember my own? name|address, im|keep seeing things,
          cant|dont|didnt recognize|recognise my, i|im|am ... seem|acting|act|sound ... confused,
          im|am|was|i not|wasnt making any? sense, cant|barely|hardly stay awake ... confused,
          words|speech ... jumbled|garbled|muddled, words ... out wrong,
          everything|thoughts|mind|brain is|are|all|feel ... jumbled|scrambled|muddled,
          cant|unsure ... ... if|whether its morning|day|night, unsure|remember who i am,
          unsure how i got, got lost in my own,
          ask|asked|repeat the? same thing|question ... time|over, keep repeating myself,
          cant work|use the kettle|microwave|remote,
          forgot|forgotten how to use|work the kettle|microwave|stove, altered mental`,
        ],
      },
      {
        groups: [
          `confused, confusion, muddled`,
          `being|been|im ill|sick|unwell, @diarrhea ... @twoDays, where am i, who is this, drowsy,
          dizzy, fever, @vomit, dehydrated, clammy, shaky, weak, sleepy,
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
          bleed|bled a lot, bleed|bled like a|crazy|mad|hell, bleed|bled loads|badly|through|alot,
          @blood ... running|run|dripping down, @blood ... keep coming, bleed ... for ... hour,
          @red|dark ... jelly|liver ... lump|chunk|blob|piece|clump,
          lump|chunk|blob|clump|glob of ... blood, more blood than @stool, nothing but blood,
          @blood ... like a tap|faucet|hose|fountain, just|only|pure red liquid|water,
          @toilet|bowl ... full of ... red, @blood ... fill ... @toilet|bowl, blood all over,
          blood ... down my leg, losing|lost ... blood, half a cup|pint|mug ... blood,
          piece|ball|jelly|slab of ... blood, thick|jelly|jellied|solid|clotted blood,
          gobbet|gob|dollop|wad|string|sheet|mass|lake|spray of ... blood, blood ... the size of,
          cup|pint|glass|mug|bowlful|handful of red|blood ... @stool|chunk|lump|jelly,
          red jello|jelly chunk|lump|blob,
          @blood ... keep|still|is|just running|dripping|leaking|trickling|flowing,
          @toilet|bowl ... fill ... @red,
          chunk|lump|piece|bit|slab of raw? liver ... ... @red|@blood, like ... raw liver,
          @largeAmount red water|liquid|stuff`,
        ],
        unless: `@menstruation, lung, clotting, vitamin`,
      },
      {
        groups: [
          `@blood`,
          `it|and|that|which|still ... nonstop .|;|for|since|and|i|even|at|coming|now,
          for ... hour|minute, pad, towel, whole|half a? roll, mugful, cupful, bucketful,
          been going since, still going, @absence slow, crime|murder scene, a lot of it,
          its|was|mean|like a lot, keep coming ;|.|out|and`,
        ],
        within: 12,
        unless: `@menstruation`,
      },
      {
        groups: [
          `crime|murder scene, bloodbath, slaughter, slaughterhouse, abattoir, massacre, murdered,
          shark attack, horror movie|film ... @red|@blood`,
          `@toilet`,
        ],
      },
      {
        groups: [`try|cant|get ... stop the @blood, get the @blood to stop`],
        unless: `@menstruation, cut`,
      },
      {
        groups: [
          `@blood, @red ... ... @toilet|@anus|@stool, @toilet|@anus|@stool ... ... @red`,
          `come|came|gone|went|soak|seep|leak ... through my|the|a|#1+ ...
            @clothes|@toilet|pad|sheet|towel|mattress|seat, second|third|fourth|fifth|#2+ pad|towel,
          @blood ... #4+ time`,
        ],
        within: 18,
        unless: `@menstruation, @redFood`,
      },
      {
        groups: [
          `pour, gush, stream, flood, spurt, like a tap|faucet|hose, nonstop dripping, congealed,
          coagulated, liverish, like liver, big|large ... piece|chunk|lump, slab,
          palm|fist|egg|plum|ball size`,
          `@blood, bright|dark|pure|all red`,
        ],
        within: 12,
        unless: `@menstruation, @redFood`,
      },
      {
        groups: [
          `drip|run|trickle|pour down my leg|thigh`,
          `@anus, @red, @blood`,
        ],
        within: 10,
        unless: `@menstruation, @diarrhea, sweat`,
      },
      {
        groups: [
          `soak|soaked|drench|bled through ... @clothes|@toilet|pad|towel|sheet|seat`,
          `@anus`,
        ],
        within: 14,
        unless: `@menstruation, @diarrhea, sweat, rain`,
      },
      {
        groups: [
          `flowing|pouring|gushing|streaming ... for ... minute|hour, more keep coming,
          ruined|soaked|through #2+ ... towel|pad`,
          `@blood, @red, piles, hemorrhoid, haemorrhoid`,
        ],
        within: 14,
        unless: `@menstruation, @redFood`,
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
          bowel|intestinal obstruction|blockage, complete|total blockage|obstruction,
          twisted|blocked bowel|intestine, volvulus, obstipation, not even a|any? @gas,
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
      {
        groups: [
          `no|zero|cant|not|nor even|pass|break|any? @gas, @gas ... @absence come|pass|out`,
          `total|complete|dead|full stop|standstill|blockage|shutdown,
          completely|totally blocked|stopped|shut, nothing ... coming|moving|passing|out,
          bigger by the, @abdomen ... drum|huge|swelling, @absence ... @stool ... @twoDays`,
        ],
        within: 14,
        unless: `@positive`,
      },
      {
        groups: [
          `neither @gas nor @stool, neither @stool nor @gas, not a|1 ... of @gas ... @manyHours,
          not a|1 single @gas ... @manyHours, not even air, cork|plug|bung in me`,
          `@stool, @vomit, @nausea, @bloating, @pain, nothing`,
        ],
        within: 16,
        unless: `@positive`,
      },
      {
        groups: [
          `nothing ... ... out either|both way|end, nothing ... ... either end,
          nothing at all ... out|through|passed|moved`,
          `@gas, @stool, @bloating`,
          `@manyHours`,
        ],
        within: 12,
      },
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
          @urine ... @absence come|pass|flow, cant get ... @urine out, cant get a drop,
          havent|not|hasnt pass|made|managed a drop, cant|@absence squeeze out a drop,
          cant squeeze|get|pass|manage|produce out? a|1 single? drop|drip|dribble|trickle,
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
      {
        groups: [
          `bladder, @urine`,
          `shut off|down, dried up, @urine has|have just? stopped,
          stopped @urine .|;|and|since|altogether|completely, stopped completely|altogether|working,
          completely|totally stopped|blocked, seized, wont come|start|flow, not a|1 single? drop,
          nothing ... come|came`,
        ],
        within: 6,
      },
      {
        groups: [
          `bladder ... full|burst|football|balloon|explode|huge|swollen|agony`,
          `cant ... go|empty|pass|get|release, nothing`,
        ],
        within: 14,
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
          `diabetes, diabetic, insulin, ketones, metformin, sugar disease|sickness|problem|patient,
          have the? sugar ;|.|and, gliclazide, jardiance, lantus, glipizide, dexcom, cgm, my sugars,
          sugar|glucose ... #250-999, my? glucose ... high|#15-40, t 1|2 d|dm, type 1|2 here,
          .|; type 1 ;, breath ... pear|acetone|fruity,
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
          im|am expecting, could|might|may be expecting, expecting in|twins,
          expecting a|my|our ... baby|child|first|second, im|am #5-42 week .|;|and|gone|with|today,
          could be carrying, condom ... split|broke|slipped|burst|tore|failed, havent|not come on,
          my? monthly|monthlies|menses ... @absence ... come|came|arrived,
          period ... @absence ... come|came|arrive|show|start, no period for|since|in|this,
          skipped ... period, maybe|carrying a? baby, with child,
          test ... ... positive ... ... coil|iud|@menstruation,
          coil|iud|condom ... ;|but? ... test ... positive, ttc, trying for a baby,
          trying to conceive, positive home|pee test, positive ... test ... ... @menstruation, ivf,
          embryo transfer, knocked up, in the family way, up the duff, bun in the oven, unprotected,
          im|am #1+|a day|week late .|;|and|with|now, my bump, due date, im due in,
          2 lines on ... test, missed ... period, period ... ... late|overdue, late period`,
          `@abdominalPain, pain, stab, knife, @blood, spotting`,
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
