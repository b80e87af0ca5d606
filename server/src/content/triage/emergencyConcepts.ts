import type { SymptomConcept } from './types.ts';

export const EMERGENCY_CONCEPTS: SymptomConcept[] = [
  {
    key: 'vomiting_blood',
    tier: 'emergency',
    label: 'vomit that may have blood in it',
    rules: [
      {
        groups: [
          `hematemesis, haematemesis, cough|spit|spat ... @blood, @blood ... from|of my? mouth`,
        ],
      },
      {
        groups: [`@blood`, `@vomit`],
        unless: `@blood in|on|when ... @stool|@toilet`,
      },
      {
        groups: [`@vomit`, `@blood`],
        within: 18,
        unless: `@stool, @toilet, @anus, @menstruation`,
      },
      {
        groups: [`@red, @black, dark, cola, rust, liver`, `@vomit`],
        within: 10,
        unless: `@redFood, @stool, @urine`,
      },
      {
        groups: [
          `grounds, coffee ground|grind|grain|powder|filter, ground|old|wet|used|like coffee,
          butcher, granule, gritty, grainy, dregs, sediment, soil, dirt, mud, compost, tar,
          gravel, tea leaves, cafetiere, french press, metallic, pennies, copper,
          crime|murder scene, bright|dark red`,
          `@vomit`,
        ],
        within: 14,
        unless: `@stool ... @red|tar, psyllium`,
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
          `heart attack, angina, chestpain, @chest ... @chestSensation, tight|heavy|sore @chest,
          @chestSensation ... in|on|across|around|round|behind|into|to|of|under|my ... ... @chest`,
        ],
      },
      {
        groups: [
          `@chest`,
          `@chestSensation, killing, funny, odd, weird, strange, uncomfortable, explode, cave,
          like ... ... on|around|round|across my`,
        ],
        within: 7,
        unless: `@heartburn, burn, bench, pushup, push up, bra, infection`,
      },
      {
        groups: [
          `@chest, ribcage, my ribs`,
          `elephant, vice, vise, sitting|sat|standing|parked on, crush, squeeze, bricks,
          tight band|belt`,
        ],
        within: 6,
      },
      {
        groups: [`my|the|in heart, heart @pain, my breast`, `@chestSensation`],
        within: 4,
        unless: `heart is heavy`,
      },
      {
        groups: [
          `@chest, @heartburn, a|this squeezing|crushing|tightness,
          @chestSensation ... rib|ribcage`,
          `left arm, jaw, @shockSign, sweaty, sweating, arm ... numb|heavy|tingle,
          numb|tingle|needles ... ... arm`,
        ],
        within: 14,
      },
      { groups: [`left arm`, `jaw`, `@chestSensation, numb`] },
      {
        groups: [
          `@pain|pressure|@heartburn|spread|radiate|shoot|going|goes|moving ... down|into|to|up
            ... arm|jaw`,
        ],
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
          `breathless, breathlessness, short|shortness|out of breath|puff|air, gasp, wheeze,
          wheezy, suffocate, smothered, dyspnea, dyspnoea, sob at|on rest|exertion|stairs|walking,
          winded, panting, puffed out, air hunger, not ... enough air,
          not breathing right|properly|well, no breath, im|am choking, like im drowning,
          lip|finger|fingertip|face|nail ... blue|bluish|purple`,
        ],
        unless: `laugh, laughter, stain, after ... run|jog|workout|sprint|hike|swim`,
      },
      {
        groups: [
          `breathe, breathing, breath, respire, inhale, lungs, oxygen,
          get|enough|any|for|no|without|of|in|the air, air ... @absence`,
          `@difficulty, fight, battle, hard, harder, labored, laboured, shallow, short, noisy,
          whistle, rattle, straw, pinhole, starved, gulp, sip of air, hurt to, worse, tight,
          funny, weird, strange, fast, stirrer, ran|run out, sit up to, lost|catch my,
          no|without air|breath,
          @absence ... enough|fill|expand|inflate|open|enter|go|come|properly|right|work`,
        ],
        within: 5,
        unless: `@clothes ... tight, tight @clothes, blocked|stuffy nose, through my nose, laugh,
          laughter, smell, stink, stank, breathing|breath exercise|technique|practice|break,
          my breath is worse, belly|box|deep breathing, diaphragmatic, swallow|gulp air,
          air in ... @abdomen, ate so|too much, so full|stuffed,
          after ... run|jog|workout|sprint|hike|swim`,
      },
      {
        groups: [
          `cant ... finish|say|speak ... sentence, only ... few|2 words ... ... breath|time`,
        ],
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
          use|used|need ... epipen|epi, face|mouth ... swell|swollen,
          face ... puffy ... ... ... mouth`,
        ],
      },
      {
        groups: [
          `@throat, tongue, lip, back of my mouth`,
          `swell, swollen, puff, puffy, balloon`,
        ],
        within: 6,
      },
      { groups: [`cant swallow ... spit|saliva`] },
      {
        groups: [
          `@throat, back of my mouth`,
          `close, tight, tighten, tighter, tightness, constrict, shut, smaller, shrinking, width,
          pinched, squeezed, strangled, airway|windpipe ... narrow|block, throat ... big`,
        ],
        within: 5,
      },
      {
        groups: [
          `tongue, lip`,
          `huge, big, bigger, thick, fat, blow|blew|blown up, growing, doubled, twice, enormous,
          massive, @absence fit, fill, like a? sausage`,
        ],
        within: 4,
        unless: `burnt, burned, bit my`,
      },
      {
        groups: [
          `hives, welts, wheals, rash all over, covered in a? rash|blotches`,
          `@throat, tongue, lip, mouth, @dizzy, voice, @vomit, swell, swollen, puffy`,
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
          `fainted, fainting, feinted, i|you|me|to|gonna|might|nearly|almost|will|could|did faint,
          collapse, pass|past|black|blank out, blackout, syncope, syncopal, presyncope,
          unconscious, unresponsive, senseless, keel over, swooned, crumpled, slumped, went limp,
          out cold, seizure, convulsion, convulse, eye rolled back, leg|knee gave way|out,
          leg|knee buckled, leg went from under,
          i just? dropped in|on|at|to the shower|kitchen|bathroom|street|floor|ground,
          cant wake|rouse me, bring me round|around, drop|down like a stone|rock|sack|tree|ton,
          hit the floor|deck|ground, too weak|dizzy to stand|walk,
          i|and|just came to|round|around .|;|i|on|in|with|lying|there`,
        ],
      },
      {
        groups: [
          `lost, lose, loss, without, regain, @difficulty, semi, half, in and out`,
          `consciousness, conscious, conscience, senses, without conscience|consciousness`,
        ],
        within: 3,
        unless: `self conscious`,
      },
      {
        groups: [
          `@floor, ambulance, paramedic, the ceiling, standing|leaning|kneeling over me,
          shaking|slapping me`,
          `woke, woken, wake, came|come to|round|around, found me|myself, next thing, the next i,
          ended up, dont|cant remember, no memory, @dizzy, conked|flaked out, face planted`,
        ],
        within: 8,
        unless: `pelvic floor, coffee, ginger, flax, beef, camping, yoga, stretch`,
      },
      {
        groups: [
          `fell, fallen, toppled, i just? dropped, i went down, hit my head`,
          `dont|cant remember, no memory, woke, came to|round|around, was out,
          lost the|my knowledge, @dizzy`,
        ],
        within: 10,
        unless: `asleep, fell off|behind`,
      },
      {
        groups: [
          `everything|vision|sight|world|room|all went|go|turned|became|faded to?
            black|dark|white|grey|gray|fuzzy|blank,
          vision ... tunnel, tunnel vision, lights went out on me,
          was out|gone for ... minute|second, how long i was out, dont remember falling|hitting,
          last thing i recall|remember, lost a few seconds|minutes,
          cant stand ... without ... @dizzy|falling`,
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
          `disoriented, disorientated, delirious, incoherent, hallucinate, slur, gibberish,
          altered mental, having a stroke, im|keep seeing things,
          talk|speak nonsense|rubbish|strangely|funny,
          cant|dont|didnt recognize|recognise my|anyone|people,
          cant|dont remember the last|past ... hour, im|am|was|i not|wasnt making any? sense,
          keep repeating myself, cant follow|understand what people|anyone,
          ask the? same thing|question ... time|over, cant work the kettle|microwave,
          lost in my own`,
        ],
      },
      {
        groups: [
          `confused, confusion, muddled`,
          `@sudden, acute, become|became|acting|seem|sound ... confused, last|past|for ... hour,
          hour ago, whats|is happening to me, cant remember|think|stand|walk|speak|say|find,
          confused since|tonight, came over, woke up, scared, frightened, say im, ill, unwell,
          drowsy, sleepy, @dizzy, fever, @vomit, @diarrhea, dehydrated, clammy, shaky, weak`,
        ],
        unless: `confused|confusion|muddled
            about|by|over|on|why|whether|which|how|as|with|between,
          advice, confused .|; is|are|do|does|should|can|what|which|how|why|you`,
      },
      {
        groups: [
          `unsure, cant|dont|didnt ... remember|recall|recognize|recognise|think|know|say,
          cant work|figure out, forget, forgot, forgotten`,
          `where|who i am|was|live, this place, they are, whose ... this is, where am i,
          what|wat day|year|month it, how i got here|home|there|to,
          my own name|address|house|home|street|kitchen, my name|address, my @relative name,
          if|whether its morning|day|night, how to use|work the kettle|microwave|stove|phone`,
        ],
        within: 4,
        unless: `@program, lesson`,
      },
      {
        groups: [
          `words, speech, thoughts, mind, brain, everything`,
          `jumbled, garbled, muddled, scrambled, out wrong, cant get ... out, wont come,
          arent working`,
        ],
        within: 4,
      },
      {
        groups: [
          `face, side of my body`,
          `droop, paralyzed, lopsided, side ... ... numb|weak|dropped`,
        ],
        within: 4,
      },
    ],
  },
  {
    key: 'heavy_bleeding',
    tier: 'emergency',
    label: 'heavy bleeding',
    rules: [
      {
        groups: [`clot`],
        unless: `@menstruation, lung, clotting, vitamin, yogurt, yoghurt, kefir`,
      },
      {
        groups: [
          `hemorrhage, haemorrhage, @largeAmount ... @blood,
          much|pure|only|just|straight|thick blood, nothing but blood,
          just|only|pure red liquid|water, like ... raw liver, more blood than,
          keep|kept bleeding, bleed|bled a? lot|loads|badly|alot|through|like,
          losing|lost ... blood, full of ... blood, constant|continuous|severe|massive ... bleed`,
        ],
        unless: `@menstruation`,
      },
      {
        groups: [
          `@blood, bright|dark|pure|all|of|with red, red water|liquid`,
          `pour, gush, spurt, stream, flood, flowing, pool, puddle, soak, drench, fill,
          everywhere, all over, covered, heavy, heavier, heavily, profuse, profusely, nonstop,
          continuously, cupful, mugful, pint, cup|mug|glass|bucket of ... @blood|red,
          like a tap|faucet|hose|fountain, keep|still coming|going|dripping|running|leaking,
          down my leg|thigh, for ... hour|minute, @absence slow, cant|try ... stop|slow, steadily,
          a lot of it, its|was|mean|like a lot, pad, towel, whole roll,
          through my|the @clothes|sheet|mattress|seat, chunk, clump, glob, blob, slab, lump of,
          jelly lump|chunk, like jelly, congealed, liver, size of, crime|murder scene`,
        ],
        within: 10,
        unless: `@menstruation, @redFood`,
      },
      {
        groups: [
          `crime|murder scene, bloodbath, slaughterhouse, abattoir, massacre, shark attack`,
          `@toilet`,
        ],
      },
      {
        groups: [
          `@red, @anus`,
          `drip|run|trickle|pour down my leg|thigh, flowing|pouring|gushing ... for,
          soak|come|came|gone|seep through ... @clothes|pad|towel|sheet|seat,
          #2+|second|third|fourth pad|towel`,
        ],
        within: 14,
        unless: `@menstruation, @redFood, @diarrhea, sweat, rain`,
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
          `bowel|intestinal|complete|total obstruction|blockage, twisted|blocked bowel|intestine,
          volvulus, obstipation, not|cant even a|any|pass|break? @gas,
          @vomit ... ... smell|look|taste like|of @stool`,
        ],
      },
      {
        groups: [
          `@absence ... @stool|go|gone|been ... or|nor even? pass|break|broken? any? @gas,
          @absence ... @gas or|nor ... @stool, stopped passing ... @gas,
          @absence ... @stool and pass? @gas ... @manyHours`,
        ],
        unless: `@diarrhea, @stool|@gas problem|issue|trouble|pain|change,
          problem|issue|trouble with, in public|front, at work`,
      },
      {
        groups: [
          `cant ... @gas, @absence ... pass|break|broken|release ... @gas,
          havent|not|hasnt farted, no|zero|nor @gas, not a|1 ... @gas,
          @gas ... @absence come|pass|out|move, not even air, not a ... ... of @gas,
          nothing ; @gas, nothing ... ... either|other|both end|way`,
          `nothing at all, shut up|down, @absence ... @stool|toilet|go,
          nothing ... coming|moving|moved|passing|through|out, total|complete stop,
          completely|totally blocked|stopped|shut, standstill, @vomit,
          @abdomen ... drum|huge|swelling|bigger`,
        ],
        within: 14,
        unless: `@resolved, better, relief, helped, happy, amazing, finally,
          feel|felt fine|good|great, no @bloating|@pain|@diarrhea, good|great day,
          in public|front, at work, cant hold|control|believe`,
      },
      {
        groups: [
          `cant|havent|not pass|break|broken any? @gas`,
          `@manyHours, at all`,
        ],
      },
      {
        groups: [
          `@absence ... @stool|toilet, @constipation`,
          `@twoDays`,
          `@vomit`,
        ],
        within: 18,
        unless: `@diarrhea`,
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
          `urinary retention, anuria, cant ... @urine, cant get|squeeze ... ... @urine,
          cant get|squeeze|pass|manage out? a|1 single? drop|drip|dribble,
          #10+ hour|hr since ... @urine, last @urine ... #10+ hour|hr, last @urine was? yesterday`,
        ],
        unless: `cant hold|control|sleep|wait, without, in public|front`,
      },
      {
        groups: [
          `@absence had|been|pass|done|made? for? a|any? @urine`,
          `@manyHours`,
        ],
        within: 5,
      },
      {
        groups: [
          `@urine, bladder`,
          `cant ... go|empty|pass|release, but cant, and|but nothing,
          nothing ... come|came|out|happen, @absence come|start|flow|empty,
          @absence ... drop|drip|dribble|trickle, shut off|down, dried up,
          has|have|completely|totally just? stopped, stopped @urine|completely|altogether|working,
          blocked, seized`,
        ],
        within: 10,
      },
      {
        groups: [`bladder, bursting, desperate`, `only|just ... drop|dribble`],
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
          `diabetes, diabetic, insulin, ketones, metformin,
          sugar disease|sickness|problem|patient, have the? sugar ;|.|and, gliclazide, jardiance,
          lantus, glipizide, dexcom, cgm, my sugars, sugar|glucose ... #250-999,
          my? glucose ... high|#15-40, t 1|2 d|dm, type 1|2 here, .|; type 1 ;,
          breath ... pear|acetone|fruity, im|am|have|a|with type 1|2 ;|.|and|on|i|with|ive|been`,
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
          expecting a|my|our ... baby|child|first|second,
          im|am #5-42 week .|;|and|gone|with|today, could be carrying,
          condom ... split|broke|slipped|burst|tore|failed, havent|not come on,
          my? monthly|monthlies|menses ... @absence ... come|came|arrived,
          period ... @absence ... come|came|arrive|show|start, no period for|since|in|this,
          skipped ... period, maybe|carrying a? baby, with child,
          test ... ... positive ... ... coil|iud|@menstruation,
          coil|iud|condom ... ;|but? ... test ... positive, ttc, trying for a baby,
          trying to conceive, positive home|pee test, got|had a positive test,
          positive ... test ... ... @menstruation, ivf, embryo transfer, knocked up,
          in the family way, up the duff, bun in the oven, unprotected,
          im|am #1+|a day|week late .|;|and|with|now, my bump, due date, im due in,
          2 lines on ... test, 2 pink|blue lines, missed ... period, period ... ... late|overdue,
          late period`,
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
