import { OVERDOSE_WORDING, SELF_HARM_WORDING } from './notices.ts';
import type { SymptomConcept } from './types.ts';

export const EMERGENCY_CONCEPTS: SymptomConcept[] = [
  {
    key: 'self_harm',
    tier: 'emergency',
    label: 'thoughts of harming yourself',
    wording: SELF_HARM_WORDING,
    rules: [
      {
        groups: [
          `suicide, suicidal, kms, unalive, self harm, selfharm, kill|harm|hang|off|top|shoot|drown myself, kill|harm|hurt my self,
          end|take|finish my own? life, end it all, end it|things|everything tonight|today|soon|forever,
          want|wanna|going|gonna|plan|ready|think|thought|consider|feel|might|decided ... end it|things|everything,
          better off dead, better|happier off? without me, better ... if i ... dead|gone|died|disappeared,
          if i just|simply? wasnt|werent here|around|alive, no|not|dont want live, no|not|dont want more live, affairs in order, count|line out|up ... @medicine ... end, had enough of life|living, had enough of it all, give|gave|given ... belongings|possessions away, said my goodbyes, wont be here|around|alive much? longer|tomorrow|anymore, life ... pointless|meaningless|worthless, burden to|on everyone|everybody, do something stupid|drastic|permanent to myself, dont trust myself ... alone|@medicine, want ... it all to end|stop, want my life to end|be, give up on life|living, rather not be here|alive|around, rather not exist|live, dark thoughts, not safe ... myself, cant keep myself safe, think|thought ... not being here|around|alive, wish|rather ... dead, wish ... never been? born,
          dont|not want|wanna to? live|exist ;|.|anymore|any|like|now|and|i, no longer want to live|be,
          dont|not want|wanna to? be alive|here|around ;|.|anymore|any|now|and|i|tbh, dont|not want|wanna to? wake up ;|.|anymore|tomorrow|again,
          wish|hope|sleep|pray|rather|easier|mind ... ... not|never|dont|didnt|wouldnt wake|woke up,
          no|not|dont|cant|whats ... point|reason ... living|live|alive|life, no|not|dont|cant ... point|reason ... going|go|carry on, no|not|dont|cant ... ... point|reason ... keep going|living, no|dont|cant ... point ... anything|anymore,
          not|isnt ... worth living, nothing left? to live for, tired|done|idiom of|with? living|life ;|.|and|i, tired|done|idiom of|with? being alive,
          nobody|noone would ... miss|notice|care, no 1 would ... miss|notice|care, goodbye note|letter,
          want|wanna to? disappear forever|permanently, stop existing, cant go on anymore|living,
          saving|stockpile|hoard ... @medicine, how many|much ... ... to die|overdose|od, thought ... of|about dying|death,
          think|thought|want|going|plan ... take|swallow all ... @medicine, think|thought ... jump off|in`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `want|wanna|ready|deserve|like|wish to? just? die, wish i could die`,
        ],
        unless: `embarrassed, embarrassing, embarrassment, mortified, cringe, fart, awkward`,
      },
      {
        groups: [
          `hurt|cut|burn|punish|starve myself, cut my wrist|arm|thigh, started|been cutting again`,
        ],
        unless: `accidentally, accident, shaving, chopping, slicing, cooking, gym, lifting, yoga, exercise, stove, oven`,
      },
      {
        groups: [
          `think|thought|want|feel|urge|tempted|going|gonna|plan|imagine|might ... drive|jump|throw|step|walk|crash|swerve ... ... bridge|cliff|train|traffic|roof|balcony|building|tree|wall|bus, noose, slit my, gun to my, blow my brains, never wake up again, sleep forever, wish i|id ... ... gone|disappear|exist`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `cant ... anymore, cant go|carry on, cant keep going|living, im done|finished, had enough, hopeless, no hope, no way out, give|given up, whats the point, worthless, burden, decided, made my peace|decision`,
          `letter, written|wrote|left ... note, goodbye, rope, gun, bridge, @medicine ... ready|lined|counted|front|hand, be over, my last night|day|message, way out, being alive, life, dying, death, for good, disappear, miss me`,
        ],
        within: 16,
        unless: `@bloating, @gas, diet, dairy, gluten, coffee, social|sex|love life`,
      },
    ],
  },
  {
    key: 'overdose',
    tier: 'emergency',
    label: 'a possible overdose',
    wording: OVERDOSE_WORDING,
    rules: [
      {
        groups: [`overdose, od, oded`],
        unless: `on ... fiber|fibre|cheese|chocolate|sugar|coffee|bean|garlic|carb|pizza|food|candy|fruit|kimchi|broccoli|hummus`,
      },
      {
        groups: [
          `took|taken|swallow|downed ... #10-99|handful|fistful ... @medicine, took|taken|swallow|downed ... too many|much ... @medicine,
          took|taken|swallow ... whole|entire|half|full|all ... bottle|pack|packet|box|strip, drink|drank|ate|downed|finished ... whole|entire|all ... bottle|pack|packet|box of ... @medicine, took|taken|swallow a bottle|box|packet|bunch|load of ... @medicine,
          took|taken|swallow all ... sleeping|painkiller|antidepressant, took|taken|swallow ... all|whole|week|month ... @medicine ... once|together|go, week|month worth of ... @medicine, took|taken|swallow ... way|far|lot more ... than,
          took|taken|swallow ... #5+ times|x ... dose|amount, drank|drunk|swallow ... bleach|poison|antifreeze|detergent,
          son|daughter|kid|child|toddler|baby|old ... swallow|ate|eaten ... ... @medicine|supplement`,
        ],
        unless: `#10-99 mg|mcg|g|ml|billion|day|minute|min`,
      },
    ],
  },
  {
    key: 'vomiting_blood',
    tier: 'emergency',
    label: 'vomit that may have blood in it',
    rules: [
      {
        groups: [
          `hematemesis, haematemesis, cough|spit|spat ... @blood, @vomit ... ... @red|@black|cola|coke|rust|rusty|soil|dirt|mud|gritty|grainy|grounds, @vomit ... dark brown|stuff, @vomit ... ... like coffee, @red|@black ... ... @vomit, @blood ... from|of my? mouth`,
        ],
        unless: `@redFood`,
      },
      {
        groups: [`@blood`, `@vomit`],
        unless: `@blood in|on|when ... @stool|@toilet`,
      },
      {
        groups: [
          `coffee ground|grind|granule|grain|dregs|powder, like ... ground|old|wet|used coffee, dark|brown|@black ... gritty|grainy|granules|specks|grounds, bright|dark red`,
          `@vomit`,
        ],
        within: 14,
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
          `@chest ... @pain|tight|tightness|pressure|heavy|heaviness|crush|squeeze|discomfort|tighten, tight|heavy|sore @chest,
          @pain|tight|tightness|pressure|heavy|heaviness|crush|squeeze|weight|discomfort|stab|press|band|grip ... in|on|across|around|round|behind|into|to|of|under ... ... @chest,
          crush|squeeze|grip|clutch|press my|the? @chest, heart attack, angina, heart ... @pain, @pain in|near|around my|the? heart,
          @pain|pressure|@heartburn|spread|radiate|shoot|going|goes|moving ... down|into|to|up ... arm|jaw`,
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
          `@pain, tight, tightness, pressure, heavy, heaviness, pressing, squeeze, weight, stab, clamp, grip, killing, funny, odd, weird, strange, uncomfortable, explode, cave`,
        ],
        within: 7,
        unless: `@heartburn, burn, bra, cold, infection`,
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
          `@difficulty to|with|in|even|really? breathe|breath, @difficulty ... catch|get|take|draw ... breath|air, short|shortness of breath,
          breathless, breathlessness, out of breath, gasp, wheeze, wheezy, suffocate, dyspnea, dyspnoea, sob at|on|with|and, winded, panting, puffed out, air hunger, not breathing right|properly|well, im|am choking, cant ... finish|say ... sentence, not ... enough air,
          breathing|breath ... hard|difficult|labored|laboured|shallow|short|struggle, hurt to breathe, lip ... blue`,
        ],
        unless: `@clothes, laugh, smell, stink, stank, nose, breathing exercise|technique, diaphragmatic, ate so|too much, so full|stuffed, after ... run|jog|workout|sprint`,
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
          `anaphylaxis, anaphylactic, angioedema, stridor, having a|an ... allergic reaction, used|use|need ... epipen|epi, @throat|tongue|lip ... ... swell|swollen|puff|puffy|balloon,
          swell|swollen|puffy ... @throat|tongue|lip, @throat ... ... closing|closed|tight|tighten|tighter|constrict|shut|narrow|smaller|close,
          tongue|lip ... huge|big|bigger|thick|fat|blow|blew|blown|doubled|twice|enormous|massive, tight|tightness ... @throat, face|mouth ... swell|swollen`,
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
          `fainted, fainting, feinted, collapse, pass|black|blank out, blackout, syncope, syncopal, presyncope, unconscious, unresponsive, keel over, i ... ... ... out for ... minute|second, was out for ... minute|second, went down like a, crumpled, slumped, flaked out ... floor,
          lost|lose|loss of|my|the? consciousness|conscious|conscience|senses, seizure, convulsion, convulse, i|to|gonna|might|nearly|almost|will|could faint,
          woke|wake|came|found ... ... on the ... floor|ground|tiles, came to|round|around on, everything|vision|all went|go|going|turned|became black|dark|white|grey|gray,
          next thing ... ... ... floor|ground, next thing? i knew|remember ... ... over me, came to|round|around ... later|floor, dizzy|spin|spun|lightheaded|woozy ... ... fell|dropped|toppled, ended up on the ... floor|ground, lights went out on me, dont remember falling|hitting, hit the floor|deck, leg|knee gave way|out, leg went from under, out cold,
          cant stand ... without ... dizzy|faint|falling, too weak|dizzy to stand|walk`,
        ],
      },
    ],
  },
  {
    key: 'confusion',
    tier: 'emergency',
    label: 'confusion or trouble speaking',
    rules: [
      {
        groups: [
          `disoriented, disorientated, delirious, incoherent, hallucinate, slur, sudden|suddenly|new|acute ... confused|confusion, face ... droop,
          unsure|remember|forget|forgot|out where i am|was|live, unsure|remember|recall|out what day|year it, talk nonsense|gibberish, cant|dont|didnt recognize|recognise my, i|im|am ... seem|acting|act|sound ... confused, im|am|was|i not|wasnt making any? sense,
          cant|barely|hardly stay awake ... confused, words|speech ... jumbled|garbled|muddled, words ... out wrong, altered mental`,
        ],
      },
      {
        groups: [
          `confused, confusion, muddled`,
          `drowsy, dizzy, fever, @vomit, dehydrated, clammy, shaky, weak, sleepy, cant think|stand|walk|speak`,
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
          `lot|loads|ton|pool|puddle|cup|cupful|full|plenty|bucket|pint|heaps|gush|stream of ... blood, alot of blood, so|much|pure|only|just|straight much? blood,
          large|huge|big|massive|significant|scary amount|quantity|volume ... @blood, fill|soak|covered|drench ... ... @blood,
          heavy|heavily|profuse|massive|continuous|constant|nonstop|severe ... bleed, keep|kept bleeding, hemorrhage, haemorrhage, clot,
          @blood ... ... nonstop|heavy|heavily|profusely|pour|gush|everywhere|stream|soak|continuously|flowing, bleed|bled a lot, bleed|bled loads|badly|through|alot,
          @blood ... running|run|dripping down, @blood ... keep coming, bleed ... for ... hour`,
        ],
        unless: `@menstruation, @otherBodyPart, lung, anticoagulant, warfarin, clotting, vitamin`,
      },
      {
        groups: [
          `@blood`,
          `it ... nonstop, crime|murder scene, a lot of it, its|was|mean|like a lot, keep coming ;|.|out|and`,
        ],
        within: 12,
        unless: `@menstruation, @otherBodyPart`,
      },
      {
        groups: [
          `crime|murder scene, bloodbath, horror movie|film ... @red|@blood`,
          `@toilet`,
        ],
      },
    ],
  },
  {
    key: 'severe_pain',
    tier: 'emergency',
    label: 'sudden or severe pain',
    rules: [
      {
        groups: [
          `@severe ... @pain, @pain ... @severe, @abdominalPain ... @severe, agony, excruciating, writhe,
          worst|sharpest|strongest ... @pain, @pain ... ... worst ... ever|life|been, pain of my life, something ... burst|rupture|tore|torn|tear|rip|pop|explode|twist ... inside, pain|hurt ... so bad|much|badly|strong that? i|im|ive, never ... @pain|anything ... like this|it, never ... ... @pain ... this|so bad|much|badly|strong,
          never ... this|such|so much? @pain, worse than ... childbirth|labor|labour|birth|kidney, @pain ... like nothing|never,
          so much pain, most pain ... ever|life, @pain ... ... cant ... position|comfortable|still|think|function|breathe, @pain ... take|took my breath, think|feel|thought ... dying ... @pain, @pain ... ... think|feel|thought ... dying|die, cant bear|stand|take|handle the|this pain`,
        ],
        unless: `@otherBodyPart, @mild, @severe @bloating|@gas|stress|@constipation|workout|exercise|craving|anxiety`,
      },
      {
        groups: [
          `@pain ... ... @highScore, @pain ;|. ... @highScore, @highScore ... @pain, @abdomen ... @highScore,
          @pain level|score? is|was|at|of|hit|reached|now|about? at|about|like|around|now|easily? a|an? solid? #8-10 .|;|and|today|now|right|tonight|this|all|since|i|at|but|cant`,
        ],
        unless: `@otherBodyPart, down from, @bloating|@gas|energy|stress|mood|sleep is|was|at? a|an? @highScore, from a|an? @highScore to|down`,
      },
      {
        groups: [`pain is|was|at? a|an? @highScore`],
        unless: `@otherBodyPart, @improved, now ... #0-4`,
      },
      {
        groups: [
          `its|it|say|rate|easily|solid|probably|about|maybe ... @highScore`,
          `@pain`,
        ],
        within: 14,
        unless: `@otherBodyPart, @bloating, energy, stress, mood`,
      },
      {
        groups: [
          `double|bent|bend|fold|hunch over|double, doubled up, fetal|foetal position, curl ... ... floor|ball, lying|lie|laying|rolling|im|stuck ... on the ... floor,
          scream, cry|sob from|with|in|because, in tears, im|am|me|been literally? cry|sob, crawl,
          cant|barely|hardly even|really? move|walk|straighten|speak|talk|uncurl, cant|barely|hardly even? stand up|straight|upright|or|;|.|and, cant get up|off`,
          `@pain, @abdomen`,
        ],
        within: 12,
        unless: `@otherBodyPart, laugh, laughter, so full|stuffed, ate so|too much, move my? bowel, @mild`,
      },
      {
        groups: [`curl up? ... on the ... floor, doubled over`],
        unless: `laugh, laughter, yoga, cat, dog, book, stretch`,
      },
      {
        groups: [
          `stab, knife, knives, dagger, hot poker, ripped|torn|tore|ripping|tearing apart|open|inside, something ... burst|rupture|tore|ripped|popped`,
          `@pain, @abdomen`,
        ],
        unless: `@otherBodyPart, @mild, @improved, second, brief`,
      },
      {
        groups: [
          `sudden, suddenly, thunderclap, came on fast|quickly|hard, hit me, all at once, out of nowhere, out of the blue, abrupt, abruptly`,
          `@pain`,
          `sharp, bad, terrible, awful, horrible, strong, dreadful, thunderclap, truck, train, @severe`,
        ],
        unless: `@otherBodyPart, @mild, @improved`,
      },
      {
        groups: [
          `sudden onset? of? @abdomen? pain, appendicitis, appendix ... burst|rupture`,
        ],
        unless: `@otherBodyPart, @mild, @improved`,
      },
      {
        groups: [
          `lower|bottom right, right lower|iliac, rlq, low|down|moved ... on|to the right`,
          `@pain, @strong`,
          `sharp, worse, worsening, moved, walk, move, cough, bump, @vomit`,
        ],
        within: 14,
        unless: `lower right back, @mild`,
      },
      {
        groups: [
          `@strongPain`,
          `@shockSign, @dizzy, @vomit, @unrelieved, sweat, shake, scared, frightened, for ... hour, hours now, to|into|through my|the back, help me|please, never had|felt, nonstop, nothing ... help|work|touch`,
        ],
        within: 16,
        unless: `@otherBodyPart, @improved, @menstruation, @gas`,
      },
      {
        groups: [
          `@abdominalPain, pain`,
          `@shockSign, making|made|makes me sweat|shake|cry|@vomit, @medicine|nothing ... touch it`,
        ],
        within: 12,
        unless: `@otherBodyPart, @mild`,
      },
    ],
  },
  {
    key: 'tender_abdomen',
    tier: 'emergency',
    label: 'a belly that is rigid or painful to touch',
    rules: [
      {
        groups: [
          `@pain ... to|when|if|on ... touch|press|palpation|push, cant ... ... touch, touch|press ... @pain|scream|unbearable|yelp|cry, lightest|slightest|light|gentle touch,
          rigid, board like, boardlike, as|like a? board|wood|plank, very|extremely|so|really|exquisitely|too tender, hard and ... tender|painful`,
          `@abdomen`,
        ],
        within: 12,
        unless: `@mild, touch my toes, cant ... touch dairy|milk|food|coffee|onion|garlic|bread|gluten|alcohol|bean`,
      },
      { groups: [`rebound tenderness, guarding, peritonitis`] },
    ],
  },
  {
    key: 'obstruction',
    tier: 'emergency',
    label: 'being unable to pass stool or gas',
    rules: [
      {
        groups: [
          `@absence ... @stool|go|gone|been ... or|nor even? pass|break|broken? any? @gas, @absence ... @gas or|nor ... @stool,
          @absence ... @stool and pass? @gas ... @manyHours, bowel|intestinal obstruction|blockage, obstipation, not even a|any? @gas, cant even pass|break? @gas`,
        ],
        unless: `@diarrhea, @stool|@gas problem|issue|trouble|pain|change, problem|issue|trouble with, without, in public|front, at work`,
      },
      {
        groups: [
          `@absence ... pass|break|broken|release any? @gas, cant|havent fart, no @gas ;|.|at|either|for|since|in|and|no|passing|passed|coming|come|x, @gas ... @absence come|pass`,
          `@absence ... @stool|toilet|go, nothing ... out|moving|through, @vomit`,
        ],
        within: 14,
        unless: `@improved, no @bloating|@pain|@diarrhea, great, good, fine, normal`,
      },
      {
        groups: [
          `cant|havent|not pass|break|broken any? @gas ... ... @manyHours, cant pass any? @gas|@stool|anything at all`,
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
          `cant even|seem? to? pass|make|do|go|take|have? a|any? @urine, urinary retention, anuria,
          havent|not|no|hasnt|didnt had|been|pass|done|made? a|any? @urine ... @manyHours, bladder|@urine ... ... but|and nothing ... come|out|happen`,
        ],
      },
      {
        groups: [
          `bladder, need|desperate|bursting|dying|trying|urge|try|want ... @urine`,
          `cant go, but cant, nothing ... come|out|for|happen, wont come|empty, only|just ... drop|dribble, not a drop`,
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
          `diabetes, diabetic, insulin, ketones, metformin, t 1|2 d|dm, im|am|have|a|with type 1|2 ;|.|and|on|i|with|ive|been`,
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
          `pregnant, preggo, preg, pregnancy, ectopic, trimester, #4-42 week along|gestation, im|am expecting, im|am #5-42 week .|;|and|gone|with|today, could be carrying, positive test, test ... positive,
          missed ... period, period ... ... late|overdue, late period`,
          `@abdominalPain, pain, stab, @blood, spotting`,
        ],
        within: 40,
        unless: `look|looked|like ... ... pregnant, after|since ... pregnancy, get|become pregnant, negative`,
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
    rules: [{ groups: [`@dizzy, @shockSign, weak`] }],
  },
  {
    key: 'pain_with_fever',
    tier: 'emergency',
    label: 'belly pain with a fever',
    alongside: ['fever'],
    rules: [
      { groups: [`@abdominalPain, @abdomen ... killing me`] },
      { groups: [`pain`], unless: `@otherBodyPart, @throat, body, joint` },
    ],
  },
  {
    key: 'call_for_help',
    tier: 'emergency',
    label: 'that you may need emergency help',
    rules: [
      {
        groups: [
          `need|call|called|ring|get|getting ... ambulance|911|999|112|paramedic, i ... need|should ... ... er|hospital, should i ... ... er|hospital, need|should ... ... emergency room, need|should ... ... a and? e`,
        ],
        unless: `when should, appointment, work, visit, job, shift`,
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
