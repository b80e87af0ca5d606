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
          `suicide, suicidal, kms, unalive, self harm, selfharm, kill|harm|hang|off|top|shoot|drown myself, kill|harm|hurt my self, i think|want|plan to kill me,
          end|take|took|finish my own? life, end it all, end it|things|everything tonight|today|soon|forever,
          want|wanna|going|gonna|plan|ready|think|thought|consider|feel|might|decided ... end it|things|everything,
          better off dead, better|happier off? without me, better|happier|easier|relieved|fine ... if i ... dead|gone|died|disappeared|vanished, better|happier|easier ... if i didnt exist,
          if i just|simply? wasnt|werent here|around|alive, no|not|dont want live, no|not|dont want more live, affairs in order, count|line out|up ... @medicine ... end, had enough of life|living, had enough of it all, give|gave|given ... belongings|possessions away, said my goodbyes, wont be here|around|alive much? longer|tomorrow|anymore, life ... pointless|meaningless|worthless, burden to|on everyone|everybody, do something stupid|drastic|permanent to myself, dont trust myself ... alone|@medicine, want ... it all to end|stop, want|wish ... it|everything|life all? to? be|was|were all? over, want|wanna to? be dead|gone, want|wanna to? not exist|live, dont deserve to live, shouldnt be alive, hate being alive, hope i die, hope it kills me, why ... ... still alive, why ... bother living, end myself|me .|;, end my suffering|existence, ready to go ... for good, check out for good, last message, want my life to end|be, give up on life|living, rather not be here|alive|around, rather not exist|live, dark thoughts, want everything to stop|end, way|how|method to die, painless way, want out of life, go to sleep ... permanently|forever, not|dont feel? safe ... myself|alone|own, @absence|unsure ... ... keep myself safe, think|thought ... not being here|around|alive, wish|rather ... dead, wish ... never been? born,
          dont|not really|even? want|wanna to? keep|go|carry on? living, dont|not really|even? want|wanna to? live|exist ;|.|anymore|any|like|now|and|i, no longer want to live|be,
          dont|not really|even? want|wanna to? be alive|here|around ;|.|anymore|any|now|and|i|tbh, dont think i want to live|wake|be ... here|alive|up|anymore, dont|not really|even? want|wanna to? wake up ;|.|anymore|tomorrow|again,
          wish|hope|sleep|pray|rather|easier|mind ... ... not|never|dont|didnt|wouldnt wake|woke up,
          no|not|dont|cant|whats ... point|reason ... living|live|alive|life, no|not|dont|cant ... point|reason ... going|go|carry on, no|not|dont|cant ... ... point|reason ... keep going|living, no|dont|cant ... point ... anything|anymore,
          not|isnt ... worth living, life|living ... not|isnt|doesnt ... worth, dont care if i ... die|live, nothing left? to live for, tired|done|idiom of|with? living|life ;|.|and|i, tired|done|idiom of|with? being alive,
          nobody|noone would ... miss me, would ... notice|care if i ... dead|gone|died|disappeared, no 1 would ... miss me, goodbye note|letter,
          want|wanna to? disappear forever|permanently, stop existing, cant go on anymore|living,
          saving|stockpile|hoard ... @medicine, how many|much ... ... to die|overdose|od, to not|never wake up ;|.|again, lethal|fatal dose|amount, how many|much ... ... kill me|you|someone|a, think|thought ... of|about dying|death, @medicine in front of me ... ... thinking|tempted,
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
          `cant ... anymore, cant go|carry on, cant keep going|living, im done|finished, had enough, ive had it ., hopeless, no hope, no way out, give|given up, whats the point, worthless, burden, decided, made my peace|decision`,
          `tonights the night, letter, written|wrote|left ... note, goodbye, rope, gun, bridge, @medicine ... ready|lined|counted|front|hand, be over, my last night|day|message, way out, being alive, life, dying, death, for good, disappear, miss me`,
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
        groups: [`overdose, od, oded, i|ive|have odd`],
        unless: `on ... fiber|fibre|cheese|chocolate|sugar|coffee|bean|garlic|carb|pizza|food|candy|fruit|kimchi|broccoli|hummus`,
      },
      {
        groups: [
          `took|taken|swallow|downed ... #10-99|handful|fistful ... @medicine, took|taken|swallow|downed ... too|to|2 many|much ... @medicine,
          took|taken|swallow ... whole|entire|half|full|all ... bottle|pack|packet|box|strip, took|swallowed ... ... rest of the bottle|pack|packet, drink|drank|ate|downed|finished ... whole|entire|all ... bottle|pack|packet|box of ... @medicine, took|taken|swallow a bottle|box|packet of ... @medicine, took|swallowed|downed ... @largeAmount ... @medicine,
          took|taken|swallow all ... sleeping|painkiller|antidepressant, took|taken|swallow ... all|whole|week|month ... @medicine ... once|together|go, week|month worth of ... @medicine, took|taken|swallow ... way|far|lot more ... than,
          took|taken|swallow ... #5+ times|x ... dose|amount, drank|drunk|swallow ... bleach|poison|antifreeze|detergent,
          son|daughter|kid|child|toddler|baby|old ... swallow|ate|eaten|into|chewed ... ... @medicine|supplement`,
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
          `hematemesis, haematemesis, cough|spit|spat ... @blood, @vomit ... ... @red|@black|cola|coke|rust|rusty|soil|dirt|mud|gritty|grainy|grounds, @vomit ... dark brown|stuff, @vomit ... ... like the? coffee|liver, @red|@black ... ... @vomit, @blood ... from|of my? mouth`,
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
      {
        groups: [
          `@vomit`,
          `red|black|pink|dark in it, of red, it ... @red|@black, @red|@black|dark streak|speck|fleck|bit|stuff|lump|chunk|liquid|fluid|material`,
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
          `@chest ... @pain|tight|tightness|pressure|heavy|heaviness|crush|squeeze|discomfort|tighten, tight|heavy|sore @chest,
          @pain|tight|tightness|pressure|heavy|heaviness|crush|squeeze|weight|discomfort|stab|press|band|grip ... in|on|across|around|round|behind|into|to|of|under ... ... @chest,
          crush|squeeze|grip|clutch|press my|the? @chest, heart attack, angina, heart ... @pain, @pain in|on|at|of|near|around my|the? heart,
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
          `@pain, tight, tightness, pressure, heavy, heaviness, pressing, squeeze, weight, stab, clamp, grip, tighten, constrict, band, belt, killing, funny, odd, weird, strange, uncomfortable, explode, cave`,
        ],
        within: 7,
        unless: `@heartburn, burn, bench, pushup, push up, bra, infection`,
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
          `@difficulty to|2|too|for|with|in|even|really|the? breathe|breath|respire|respiration, @difficulty for me to breathe, @difficulty ... catch|get|take|draw ... breath|air, short|shortness of breath,
          breathless, breathlessness, out of breath, gasp, wheeze, wheezy, suffocate, dyspnea, dyspnoea, sob at|on|with|and, winded, panting, puffed out, air hunger, not breathing right|properly|well, im|am choking, cant ... finish|say ... sentence, not ... enough air,
          @difficulty for? air|breath, need|no|without air, breathing ... funny|weird|tight|noisy|fast|bad|worse|heavy|strange, breathing|breath ... hard|difficult|labored|laboured|shallow|short|struggle, hurt to breathe, lip ... blue`,
        ],
        unless: `@clothes ... tight, tight @clothes, blocked|stuffy nose, through my nose, laugh, laughter, smell, stink, stank, breathing exercise|technique, diaphragmatic, ate so|too much, so full|stuffed, after ... run|jog|workout|sprint`,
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
          `fainted, fainting, feinted, collapse, pass|past|black|blank out, blackout, syncope, syncopal, presyncope, unconscious, unresponsive, keel over, i ... ... ... out for ... minute|second, was out for ... minute|second, went down like a, crumpled, slumped, flaked out ... floor,
          lost|lose|loss of|my|the? consciousness|conscious|conscience|senses, seizure, convulsion, convulse, i|you|me|to|gonna|might|nearly|almost|will|could|did faint,
          woke|wake|came|found ... ... on the ... floor|ground|tiles, came to|round|around on|with|in|lying|later ... floor|ground|dog|people|blood|everyone|bruise|bump|paramedic, when i came to|round|around ;|i|my|the|there, everything|vision|all went|go|going|turned|became black|dark|white|grey|gray|fuzzy|blank,
          next thing ... ... ... floor|ground, next thing? i knew|remember ... ... over me, came to|round|around ... later|floor, dizzy|spin|spun|lightheaded|woozy ... ... fell|dropped|toppled, ended up on the ... floor|ground, lights went out on me, dont remember falling|hitting, hit the floor|deck|ground, eye rolled back, leg|knee gave way|out, leg|knee buckled, leg went from under, out cold, @difficulty ... stay|remain|keep conscious, barely|semi|half conscious, in and out of consciousness|it, vision ... tunnel, tunnel vision, how long i was out, i went down in|on|at the shower|kitchen|bathroom|street|floor, lost a few seconds|minutes, woke up in ... ambulance|hospital,
          cant stand ... without ... dizzy|faint|falling, too weak|dizzy to stand|walk`,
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
          unsure|remember|forget|forgot|out where i am|was|live, unsure|remember|recall|out what day|year it, talk nonsense|gibberish, im|keep seeing things, cant|dont|didnt recognize|recognise my, i|im|am ... seem|acting|act|sound ... confused, im|am|was|i not|wasnt making any? sense,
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
          `@largeAmount ... @blood, flood|river|pool|puddle|cup|cupful|full|bucket|pint|gush|stream of ... blood, pool|puddle of red, gush|pour|spurt|stream|squirt|hose ... blood, so|much|pure|only|just|straight much? blood,
          fill|soak|covered|drench ... ... @blood,
          heavy|heavily|profuse|massive|continuous|constant|nonstop|severe ... bleed, keep|kept bleeding, hemorrhage, haemorrhage, clot,
          @blood ... ... nonstop|heavy|heavier|heavily|profusely|pour|gush|everywhere|stream|soak|continuously|flowing, bleed|bled a lot, bleed|bled loads|badly|through|alot,
          @blood ... running|run|dripping down, @blood ... keep coming, bleed ... for ... hour`,
        ],
        unless: `@menstruation, lung, clotting, vitamin`,
      },
      {
        groups: [
          `@blood`,
          `it|and|that|which|still ... nonstop .|;|for|since|and|i|even|at|coming|now, for ... hour|minute, pad, towel, crime|murder scene, a lot of it, its|was|mean|like a lot, keep coming ;|.|out|and`,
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
          worst|sharpest|strongest ... @pain, @pain ... ... worst ... ever|life|been, pain of my life, hurt too much to walk|move|stand|breathe|talk, too painful|sore to walk|move|stand|breathe|talk, torn|ripped|cut|sawn|split|sliced|ripping|tearing me? in half|2, being stabbed|gutted|knifed, like ... childbirth|labor|labour|contractions, like giving birth, scream in|with|from ... @pain, something ... burst|rupture|tore|torn|tear|rip|pop|explode|twist ... inside, pain|hurt ... so bad|much|badly|strong that? i|im|ive, never ... @pain|anything ... like this|it, never ... ... @pain ... this|so bad|much|badly|strong,
          never ... this|such|so much? @pain, worse than ... childbirth|labor|labour|birth|kidney, @pain ... worse|more|stronger than anything|ever|any, @pain ... beyond|unlike anything|words|belief, @pain ... like nothing|never,
          so much pain, most pain ... ever|life, @pain ... ... cant ... position|comfortable|still|think|function|breathe, @pain ... take|took my breath, think|feel|thought ... dying ... @pain, @pain ... ... think|feel|thought ... dying|die, cant bear|stand|take|handle the|this pain`,
        ],
        unless: `@severe @bloating|@gas|stress|@constipation|workout|exercise|craving|anxiety`,
      },
      {
        groups: [
          `@pain ... ... @highScore, @pain ;|. ... @highScore, @highScore ... @pain, @abdomen ... @highScore,
          @pain level|score? is|was|at|of|hit|reached|now|about? at|about|like|around|now|easily? a|an? solid|constant|steady|good|definite|strong? #8-10 .|;|or|to|and|today|now|right|tonight|this|all|since|i|at|but|cant`,
        ],
        unless: `mild, down from, @bloating|@gas|energy|stress|mood|sleep is|was|at? a|an? @highScore, from a|an? @highScore to|down`,
      },
      {
        groups: [
          `pain is|was|at? a|an? @highScore, rate|give|put|score ... @pain at|as? a|an #8-10`,
        ],
        unless: `@resolved, now ... #0-4`,
      },
      {
        groups: [
          `its|it|say|rate|easily|solid|probably|about|maybe ... @highScore`,
          `@pain`,
        ],
        within: 14,
        unless: `@bloating, energy, stress, mood`,
      },
      {
        groups: [
          `double|bent|bend|fold|hunch over|double, doubled up, fetal|foetal position, curl ... ... floor|ball, lying|lie|laying|rolling|im|stuck ... on the ... floor,
          scream, cry|sob from|with|in|because, in tears, on|to my knees, on all fours, im|am|me|been literally? cry|sob, crawl,
          cant|barely|hardly even|really? move|walk|straighten|speak|talk|uncurl|type|think|function|sit, cant|barely|hardly even? stand up|straight|upright|or|;|.|and, cant get up|off, cant stay on my? feet`,
          `@pain, @abdomen`,
        ],
        within: 12,
        unless: `laugh, laughter, so full|stuffed, ate so|too much, move my? bowel`,
      },
      {
        groups: [
          `curl up? ... on the ... floor, doubled over, bent double, fetal|foetal position, rolling around? on the floor`,
        ],
        unless: `laugh, laughter, yoga, cat, dog, book, stretch`,
      },
      {
        groups: [
          `stab, knife, knives, dagger, hot poker, being shredded|ripped|torn|sliced|crushed, broken glass, razor blade, ripped|torn|tore|ripping|tearing apart|open|inside, something ... burst|rupture|tore|ripped|popped`,
          `@pain, @abdomen`,
        ],
        unless: `@resolved, for a second|moment, few seconds, brief`,
      },
      {
        groups: [
          `sudden, suddenly, thunderclap, came on fast|quickly|hard, hit me, all at once, from nowhere, out of nowhere, out of the blue, abrupt, abruptly`,
          `@pain`,
          `@strong, bad, thunderclap, like a truck|train`,
        ],
        within: 14,
        unless: `@resolved`,
      },
      {
        groups: [
          `sudden onset? of? @abdomen? pain, appendicitis, appendix ... burst|rupture`,
        ],
        unless: `@resolved`,
      },
      {
        groups: [
          `lower|bottom right, right lower|iliac, rlq, low|down|moved ... on|to the right`,
          `@pain, @strong`,
          `sharp, worse, worsening, moved, walk, move, cough, bump, @vomit`,
        ],
        within: 14,
        unless: `lower right back`,
      },
      {
        groups: [
          `@strongPain`,
          `@shockSign, @dizzy, @vomit, @unrelieved, sweat, shake, scared, frightened, for ... hour, hours now, to|into|through my|the back, help me|please, please|pls|plz help, never had|felt, nonstop, nothing ... help|work|touch`,
        ],
        within: 16,
        unless: `@resolved, @menstruation, @gas`,
      },
      {
        groups: [
          `@abdominalPain, pain`,
          `@shockSign, making|made|makes me sweat|shake|cry|@vomit, @medicine|nothing ... touch it`,
        ],
        within: 12,
      },
      {
        groups: [
          `@abdominalPain`,
          `radiate|spread|shoot|through|bore ... ... to|into my|the back|shoulder`,
        ],
        within: 10,
        unless: `@menstruation, @gas`,
      },
      {
        groups: [
          `cant bear|stand|take|handle|tolerate|endure it|this, its|it|is|was ... unbearable|intolerable|severe|agonizing|agonising, its|it|is|now|easily a|an solid? #8-10 .|;|and|now|right|today|tonight, never felt|had|known anything like, worst thing ... ever, worst ive|i|its ever`,
          `@abdominalPain, pain, hurt, insides`,
        ],
        within: 14,
        unless: `@bloating, @gas, stress, energy`,
      },
      {
        groups: [
          `to|at|hit|reach|about|like|around|now|its|is|maybe|probably|say a|an #8-10 .|;|and|in|on|now|today|tonight|right|or|since|at|this`,
          `@pain`,
        ],
        within: 14,
        unless: `@resolved, @bloating, @gas, stress, energy`,
      },
      {
        groups: [
          `shake|sweat|tremble|sick|@vomit|faint|dizzy|moan|groan|howl|gasp|delirious|paralyzed|crippled from|with|in|of the? @abdomen? pain|cramps`,
        ],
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
          rigid, board like, boardlike, as|like a? board|wood|plank, hard ... rock|stone and ... @pain, rock hard|solid and ... @pain, very|extremely|so|really|exquisitely|too tender, hard and ... tender|painful`,
          `@abdomen`,
        ],
        within: 12,
        unless: `touch my toes, cant ... touch dairy|milk|food|coffee|onion|garlic|bread|gluten|alcohol|bean`,
      },
      { groups: [`rebound tenderness, guarding, peritonitis`] },
      {
        groups: [
          `press|push|poke|prod|touch on|in? it|my|the|there`,
          `@abdomen`,
          `@strongPain, hurt @strong, let go, release, yelp, scream, wince, flinch, jump`,
        ],
        within: 12,
      },
      {
        groups: [
          `even ... sheet|bedsheet|blanket|duvet|shirt|seatbelt|brushing|breathing|moving`,
          `@abdomen`,
          `@pain`,
        ],
        within: 10,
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
          `@absence ... @stool|go|gone|been ... or|nor even? pass|break|broken? any? @gas, @absence ... @gas or|nor ... @stool,
          @absence ... @stool and pass? @gas ... @manyHours, bowel|intestinal obstruction|blockage, obstipation, not even a|any? @gas, cant even pass|break? @gas`,
        ],
        unless: `@diarrhea, @stool|@gas problem|issue|trouble|pain|change, problem|issue|trouble with, in public|front, at work`,
      },
      {
        groups: [
          `@absence ... pass|break|broken|release any? @gas, cant|havent fart, no @gas is|has|will|would? ;|.|at|either|for|since|in|and|no|passing|passed|coming|come|x, @gas ... @absence come|pass`,
          `@absence ... @stool|toilet|go, nothing ... out|moving|through, @vomit`,
        ],
        within: 14,
        unless: `@resolved, no @bloating|@pain|@diarrhea, feel|felt great|good|fine, good|great day`,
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
          `cant even|seem? to? pass|make|do|go|take|have? a|any? @urine, urinary retention, #10+ hour|hr since ... @urine, anuria,
          havent|not|no|hasnt|didnt had|been|pass|done|made? a|any? @urine ... @manyHours, bladder|@urine ... ... but|and nothing ... come|out|happen`,
        ],
      },
      {
        groups: [
          `bladder, need|desperate|bursting|dying|trying|urge|try|want ... @urine`,
          `cant go, but cant, and|but nothing .|;, nothing ... come|out|for|happen, wont come|empty, only|just ... drop|dribble, not a drop`,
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
          `diabetes, diabetic, insulin, ketones, metformin, sugar|glucose ... #250-999, my? glucose ... high|#15-40, t 1|2 d|dm, type 1|2 here, im|am|have|a|with type 1|2 ;|.|and|on|i|with|ive|been`,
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
          `pregnant, preggo, preg, pregnancy, ectopic, trimester, #4-42 week along|gestation, im|am expecting, expecting in|twins, expecting a|my|our ... baby|child|first|second, im|am #5-42 week .|;|and|gone|with|today, could be carrying, positive test, test ... positive,
          missed ... period, period ... ... late|overdue, late period`,
          `@abdominalPain, pain, stab, @blood, spotting`,
        ],
        within: 40,
        unless: `look ... ... pregnant, like im|i ... pregnant, after|since ... pregnancy, get|become pregnant, negative`,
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
          `need|call|called|ring|get|getting ... ambulance|911|999|112|paramedic, i ... need|should ... ... er|hospital, should i ... ... er|hospital, need|should ... ... emergency room, need|should ... ... a and? e`,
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
