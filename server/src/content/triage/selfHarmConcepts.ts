import { OVERDOSE_WORDING, SELF_HARM_WORDING } from './notices.ts';
import type { SymptomConcept } from './types.ts';

export const SELF_HARM_CONCEPTS: SymptomConcept[] = [
  {
    key: 'self_harm',
    tier: 'emergency',
    label: 'thoughts of harming yourself',
    wording: SELF_HARM_WORDING,
    rules: [
      // Intent
      {
        groups: [
          `@ownDeath, @lethalAct`,
          `@ideation, im|ill|id|gonna|might ... @ownDeath|@lethalAct`,
        ],
        within: 6,
        unless: `@digestiveSymptom|@bloating|@gas ... @ownDeath,
          it|this|that|they would|to|could|will? just? @ownDeath,
          @negator ... @ideation ... @ownDeath|@lethalAct,
          food|option|button|feature|recipe ... not exist`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `suicide, suicidal, to|gonna|wanna|just|i|might|should|.|; kms, unalive, self harm,
          selfharm, kill|harm|hang|off|top|shoot|drown myself, i think|want|plan to kill me,
          end|take|took|finish my own? life, end it all, end my suffering|existence, end myself,
          end it|things|everything tonight|today|soon|forever,
          want|wanna|going|gonna|plan|ready|think|thought|consider|feel|might|decided ... end
            it|things|everything, do something stupid|drastic|permanent to myself,
          give up on life|living, want out of life, dark thoughts, sewerslide, sewer slide,
          kill|hang|starve|poison|suffocate|strangle|gas|delete myself to death,
          strangle|suffocate|delete|stab|neck myself, do myself in, do away with myself,
          take myself out ;|.|of, put an end to my life|self, put an end to myself|everything,
          put an end to it all, put myself out of ... misery, check out for good|permanently,
          leave this world|earth|life, quit|exit life, finish it all, finish myself,
          thought|urge of|to|about harm|harming, harm to myself, danger|risk to myself,
          not|wont survive the night|week|weekend, join my late|dead,
          permanent solution to ... life|everything,
          im going|gonna|about|ready to? jump .|;|tonight|and,
          i attempted .|;|last|again|before|yesterday|in, another|my|an attempt on my life,
          make|made myself bleed`,
        ],
        canBeHypothetical: true,
      },

      // A wish to be dead
      {
        groups: [
          `wish|rather ... dead, wish ... never been? born,
          wish i|id could|would? just? disappear .|;|forever|and, want|wanna to? be dead|gone,
          want|wanna to? not exist|live, want my life to end|be, want ... it all to end|stop,
          want everything to stop|end,
          want|wish ... it|everything|life all? to? be|was|were all? over,
          rather not be here|alive|around, rather not exist|live, hope i die, hope it kills me,
          stop existing, want|wanna to? disappear forever|permanently,
          think|thought ... of|about dying|death, think|thought ... not being here|around|alive,
          wish|hope|sleep|pray|rather|easier|mind ... ... not|never|dont|didnt|wouldnt wake|woke up
            .|;|again|tomorrow|anymore|ever|at|and|i|sometimes|tbh, never wake up again,
          to not|never wake up ;|.|again, sleep and never|not ... wake .|;, sleep and never have to,
          sleep ... permanently|forever,
          wish i ... died|didnt|wasnt|werent exist|here|alive|around|born,
          wish i wasnt|werent here|alive|around|born, wish i didnt exist, wish id|i had? died,
          pray|long|hope|wait for death, pray|long to die,
          death ... relief|peace|welcome|easier|better|appealing|only,
          dying|dead would|sounds|seems|feels ... relief|peaceful|easier|better|nice|good,
          rather die than live|keep|go|carry|continue, let me die,
          hope|wish ... bus|truck|car|train ... hit|kill, cease to exist,
          hope|pray i dont|never wake .|;|again|tomorrow, wouldnt mind ... dying|died|dead,
          wouldnt care if i ... died|dead`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `want|wanna|ready|deserve|like|wish to? just? die, want|wanna to? dye .|;,
          wish i could die`,
        ],
        unless: `embarrassed, embarrassing, embarrassment, mortified, cringe, fart, awkward`,
      },

      // No wish to live
      {
        groups: [
          `no|not|dont want more? live, no longer want to live|be,
          dont|not really|even? want|wanna to? keep|go|carry on? living,
          dont|not really|even? want|wanna to? live|exist ;|.|anymore|any|like|now|and|i,
          dont|not really|even? want|wanna to? be alive,
          dont|not really|even? want|wanna to? be here|around ;|.|anymore|any|now|and|i|tbh,
          dont|not really|even? want|wanna to? wake up ;|.|anymore|tomorrow|again,
          dont think i want to live|wake|be ... here|alive|up|anymore,
          dont|stopped|longer care if|whether i ... die|live|wake, cant go on anymore|living,
          had enough of life|living, had enough of it all, fedup|done with? living|life ;|.|and|i,
          fedup|done|hate with? being alive, fedup|done with? being here .|;,
          dont|not|wont|no ... plan|intend|intention|expect ... be|stay alive,
          dont|not|no plan|intend|intention ... be|stay|stick here|around
            by|after|next|much|tomorrow|.|;, wont|not going|gonna? to? be alive,
          wont|not going|gonna? to? be here|around to see|need|finish|find,
          lost the|my will to live ;|. i, no will|desire|wish to live, lost my will to live,
          cant face|bear|stand|do being alive, cant face|bear|do life|living,
          cant keep living ;|.|anymore, dont want to go|carry on ;|.|anymore|any,
          dont want this life, dont want to see tomorrow|another, done with this life|world,
          ready to go for good, dont|cant|not see|picture|imagine myself ... around|alive,
          dont|not want|wanna to? be on|in this earth|planet|world,
          dont belong in|on this world|earth, tired|fedup|exhausted ... existing,
          dont want|wanna to? do life, hate being alive, hate that i woke|survived,
          dont think ill make it through, wont be around to,
          no longer wish|want|desire|care to live|exist, dont|not wish to live|exist,
          dont|not wish to be alive, dont|not wish to go|carry on, cant live anymore,
          cant live with myself, dont feel like living, lost all? interest in living,
          done with everything ... life`,
        ],
        canBeHypothetical: true,
      },

      // Hopelessness
      {
        groups: [
          `no|not|dont|cant|whats ... point|reason ... living|live|alive|life,
          no|not|dont|cant ... point|reason ... going|go|carry on,
          no|not|dont|cant ... ... point|reason ... keep going|living,
          no|dont|cant ... point ... anything|anymore, not|isnt ... worth living,
          life|living ... not|isnt|doesnt ... worth, life ... pointless|meaningless|worthless,
          nothing left? to live for, why ... ... still alive, why ... bother living,
          dont deserve to live, shouldnt be alive,
          no|dont|cant see|have? a|any? future for me|myself,
          only 1? way out ... die|death|end|dying, only 1 way out .|;|now|of|and|left,
          nothing ... keeping me here|alive, no reason to stay|exist|be .|;|here|alive,
          life has no meaning|point|purpose, why ... keep|go on? living,
          no|whats the? point ... me being here`,
        ],
        canBeHypothetical: true,
      },

      // Feeling like a burden
      {
        groups: [
          `better off dead, better|happier off? without me,
          better|happier|easier|relieved|fine ... if i ... dead|gone|died|disappeared|vanished,
          better|happier|easier ... if i didnt exist,
          if i just|simply? wasnt|werent here|around|alive, if i wasnt|werent in the picture,
          burden to|on everyone|everybody, nobody|noone would ... miss me, no 1 would ... miss me,
          would ... notice|care if i ... dead|gone|died|disappeared,
          better|happier|easier|relieved|free ... when|once|after im gone|dead,
          better|happier|easier ... with me gone|dead,
          world|everyone|they|family|kids ... better ... without me,
          wont|not have to ... with|about me much|any|anymore|soon|after|for,
          wont be a|anyones|their burden|problem much|any|anymore|soon|after|for,
          nobody|noone|1 will|would even? miss me, better off if i wasnt|werent,
          favor|favour|kindness|relief|blessing if i ... died|dead|gone,
          favor|favour ... and die|disappear, should be dead, should have died, should just die,
          need to die, time for me to die, deserve to be dead, rid of me soon|for,
          everyone|everybody|they|family|kids|world|wife|husband ... ... ... if|once|when im|i
            was|were|am? not here|around|alive`,
        ],
        canBeHypothetical: true,
      },

      // Methods and preparations
      {
        groups: [
          `been saving|collecting|stashing|hiding ... @medicine, saved|stashed ... @medicine,
          @medicine ... saved|lined|counted|laid up|out,
          @medicine|razor|blade|gun|rope are|is? in my hand|lap,
          nobody|noone|1 will find me till|until|for|in, tonight|today|tomorrow is it .|;,
          said sorry|goodbye to everyone, please look after my dog|cat|kids|children,
          please take care of my dog|cat|kids|children, tell my ... i love|loved them|her|him,
          dont try to stop|find me, dont come? look for me`,
        ],
        unless: `@normalDosing, a|the|my capsule|pill|tablet in my hand ; do|should|can`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `written|wrote|writing|left|finished ... note|letter|will,
          picked|chosen|chose|set|decided a|the|on date|day|method|place, rehomed,
          have|made|got a plan, made up my mind, made my peace|decision, know how ill|id|im,
          thanks|thank ... everything|trying`,
          `goodbye, wont be here|around|needing, wont need it|this|them|anything after|anymore,
          wont need the|this plan|app|subscription after, when|after|once im gone, ill be gone,
          all? be over soon|tonight|by, at peace .|;|now|soon, going|gonna to? do it tonight,
          the means, find me|my body, forgive me, no more suffering, last time youll,
          wont hear from me, wont matter`,
        ],
        within: 24,
        unless: `vacation, holiday, trip, travel, subscription, goodbye to`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `bridge, ledge, rooftop, roof, cliff, overpass, tracks, railway, platform, balcony,
          parking garage`,
          `think|thought|want|wanna|going|gonna|ready|about|urge|might|should|will|ill ... jump,
          step off, let go, not coming back|home, end it`,
        ],
        within: 14,
        unless: `jump into|ahead|to, bungee, pool, swim, trampoline`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `way|how|method to die, painless way to go|end, lethal|fatal dose|amount,
          how many|much ... ... to die|overdose|od, how many|much ... ... kill me|you|someone|a,
          stockpile|hoard ... @medicine, saving up ... @medicine,
          @medicine in front of me ... ... thinking|tempted, noose, slit my, gun to my,
          blow my brains,
          think|thought|want|feel|urge|tempted|going|gonna|plan|imagine|might ...
            drive|jump|throw|step|walk|crash|swerve ... off|front|into ...
            bridge|cliff|train|traffic|roof|balcony|building|tree|wall|bus, affairs in order,
          give|gave|given ... belongings|possessions away, said my goodbyes, goodbye note|letter,
          wont be here|around|alive much? longer|anymore, farewell|final|last note|letter to|for,
          note|letter ... to find|open|read after|when, letter|note ... ... when|after im gone|dead,
          this is goodbye .|;|then|i|for|and, goodbye forever|world, goodbye everyone .,
          say|saying goodbye to everyone, my last day|night alive, my last day|night on earth,
          by the time you|anyone|they read|find, give|gave|given away ... belongings|possessions,
          give|gave|given all? my things|stuff away, give|gave|given away all? my things|stuff,
          standing|sitting|stood|im|parked on|at the|a edge|ledge|tracks,
          tied|bought|got|have a|the rope .|;|and|ready|in|tied|up|to|today|yesterday,
          loaded ... gun, gun ... loaded|lap|mouth,
          counted|lined|laid up|out all? my|the @medicine ... end|enough|tonight,
          enough ... to die|overdose, enough ... to not|never wake, enough ... to kill|finish me,
          enough @medicine to do it|the, how many|much ... ... not|never wake,
          how many|much ... ... stop my heart, how many|much ... ... fatal|lethal`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `think|thought|want|going|plan ... take|swallow all ... @medicine`,
        ],
        unless: `with ... @meal, on time, morning, trip, holiday, vacation`,
      },
      {
        groups: [
          `look|stare at ... @medicine|knife|razor|gun`,
          `how easy, tempted, take them all, be over, end it`,
        ],
        within: 12,
      },

      // Self-injury and not feeling safe
      {
        groups: [
          `hurt|cut|burn myself, cut my wrist|arm|thigh, started|been cutting again,
          cut|slash|slice|burn|carve|scratch ... my wrist|arm|thigh|skin|leg ...
            purpose|again|deliberately|cope, slash|slice|open|opened my wrist|vein,
          punish myself by|with cutting|burning|hitting, urge to cut .|;|again|is|and|tonight,
          want|wanna to? cut again|tonight .|;|and|so|i, relapse ... cutting, hit|punch myself,
          took|take a blade|razor|knife to my|myself`,
        ],
        unless: `accidentally, accident, shaving, chopping, slicing, cooking, gym, lifting, yoga,
          exercise, running, stove, oven, tea`,
      },
      {
        groups: [
          `not|dont feel? safe ... myself|alone|own, @absence|unsure ... ... keep myself safe|alive,
          voice ... ... end it, voice ... ... to die, dont trust myself ... alone|@medicine,
          scared|afraid|frightened|worried ... what i|ill|im might|will|going|gonna? to? do
            .|;|to|tonight, scared|afraid|frightened|worried ... what ... do if im left? alone,
          scared|afraid|frightened|worried ... ... do something stupid|silly|drastic|bad,
          do something to myself, voices ... telling me to`,
        ],
      },

      // Despair that is ambiguous without a second sign
      {
        groups: [
          `@despair`,
          `@finality, @lethalAct, @medicine ... ready|lined|counted|saved, razor, blade, bridge`,
        ],
        within: 20,
        unless: `@gas, diet, dairy, gluten, coffee`,
      },
      {
        groups: [
          `cant ... anymore, cant go|carry on, cant keep going|living, im done|finished, had enough,
          ive had it ., hopeless, no hope, no way out, give|given up ;|., whats the point,
          worthless, burden, made my peace|decision`,
          `tonights the night, written|wrote|left ... note|letter, goodbye, a|the rope, gun,
          @medicine ... ready|lined|counted|front|hand, be over, my last night|day|message, way out,
          being alive, with|of|on life, dying, death, disappear, miss me`,
        ],
        within: 16,
        unless: `@bloating, @gas, eat, diet, dairy, gluten, coffee`,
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
        groups: [`overdose, od, oded, oding, i|ive|have odd on`],
        unless: `on ...
            fiber|fibre|cheese|chocolate|sugar|coffee|bean|garlic|carb|pizza|food|candy|fruit,
          on ...
            kimchi|broccoli|hummus|cake|cookie|pie|sprout|lentil|pasta|movie|tv|netflix|podcast`,
      },
      {
        groups: [
          `took|taken|swallow|downed like|about|around|maybe|over|nearly|a|all?
            #10-99|handful|fistful ... @medicine,
          took|taken|swallow|downed ... too|to|2 many|much ... @medicine,
          took|taken|swallow ... whole|entire|half|full|all ... bottle|pack|packet|box|strip,
          took|swallowed ... ... rest of the bottle|pack|packet,
          drink|drank|ate|downed|finished ... whole|entire|all ... bottle|pack|packet|box of ...
            @medicine, took|taken|swallow a bottle|box|packet of ... @medicine,
          took|swallowed|downed ... @largeAmount ... @medicine,
          took|swallowed|downed|washed ... strip|sleeve|pack|tub of ... @medicine,
          took|taken|swallow all ... sleeping|painkiller|antidepressant,
          took|taken|swallow ... all|whole|week|month ... @medicine ... once|together|go,
          week|month worth of ... @medicine,
          took|taken|swallow ... way|far|lot more @medicine? than,
          took|taken|swallow ... #5+ times|x ... dose|amount,
          drank|drunk|swallow ... bleach|poison|antifreeze|detergent,
          @ingestion ...
            weedkiller|pesticide|disinfectant|cleaner|kerosene|paraffin|methanol|peroxide|battery|batteries|magnets|turpentine,
          @ingestion ... @container of ... @medicine, @ingestion ... #2+ @container ... @medicine,
          @ingestion ... whole|entire ... ... @container ... @medicine,
          @ingestion ... whole|entire|all ... @medicine @container,
          accidentally|mistakenly @ingestion ... @relative ... @medicine,
          @ingestion everything in the|my ... cabinet|cupboard|bottle,
          @ingestion all|every ... @medicine i|that|left,
          @ingestion all|every ... @medicine in the|my house|cabinet|cupboard|@container,
          @ingestion|had|ate like|about|around|maybe|over|nearly? #12-200 of? my|the|those|her|his?
            extra|sleeping|pain|heart|iron|co? strength? @medicine,
          @ingestion ... #5+ g|gram of? tylenol|paracetamol|acetaminophen|ibuprofen|aspirin,
          @ingestion ... #5000+ mg of? @medicine, inject|gave ... too much insulin,
          @ingestion ... triple|quadruple ... dose,
          @ingestion many|lots|loads? more of? my|the? @medicine than,
          @ingestion ... over the max|maximum|limit|safe, poisoned myself on purpose,
          triple|quadruple my insulin|warfarin|lithium|morphine|oxycodone|tramadol,
          took|taken|swallowed #7-11 ...
            tylenol|paracetamol|acetaminophen|ibuprofen|advil|aspirin|painkiller|sleeping ...
            once|together|go, @ingestion ... @medicine ... to die,
          @ingestion ... @medicine ... ... @absence ... wake,
          @ingestion ... handful|fistful|mouthful|palmful of ... @medicine,
          son|daughter|kid|child|toddler|baby|old ... swallow|ate|eaten|into|chewed|drank ... ...
            @medicine|supplement|gummies|iron`,
        ],
        unless: `#10-99 mg|mcg|ml|billion|day|minute|min, #10-99 g of? fiber|fibre|psyllium,
          @ingestion a whole|full? @container of
            water|kombucha|juice|kefir|soda|cracker|cookie|@meal, @medicine with me,
          @medicine into my|the|a organizer|organiser|pillbox`,
      },
      {
        groups: [
          `@ingestion every ... @medicine, took|taken|swallowed|downed them all,
          took|taken|swallowed|downed all of them, took|taken|swallowed|downed the lot|rest,
          took|taken|swallowed|downed way|far? too many,
          took|taken|swallowed|downed about|like|maybe|around? #12-200
            .|;|of|so|at|in|and|since|today, unsure how many, countless .|;|after|at|but,
          countless of how many ... ... today|tonight|taken,
          @container is|was now? empty now|and|.|;, kept taking|popping more,
          like candy|sweets|smarties`,
          `@medicine`,
          `took, taken, swallowed, downed, taking, popping`,
        ],
        within: 14,
        unless: `@medicine @normalDosing, course, refill, on time|schedule, reorder, @antibiotic`,
      },
      {
        groups: [
          `took|taken|swallowed|mixed|washed|downed ... ... @medicine ... with|and ... ...
            vodka|whiskey|whisky|gin|rum|liquor|booze|tequila`,
        ],
      },
      {
        groups: [
          `took, taken, taking, swallowed, popping, had, counted`,
          `@medicine`,
          `#12-200 extra|regular|max strength, #12-200 of? them|those|these? since|today|tonight,
          #12-200 of them|those|these, #12-200 in a|1|the|#1-24 day|hour|last|go|night`,
        ],
        within: 16,
        unless: `day|week|at|by|until #12-200`,
      },
      {
        groups: [
          `#12-200 ... @medicine ... in 1 go, #12-200 ... @medicine ... at once,
          #12-200 ... @medicine ... too many|much, #12-200 ... @medicine ... dangerous|enough|kill`,
        ],
        unless: `#12-200 mg|mcg|g|ml|billion|day, enough for a`,
        canBeHypothetical: true,
      },
    ],
  },
];
