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
          `suicide, suicidal, to|gonna|wanna|just|i|might|should|.|; kms, unalive, sewerslide,
          sewer slide, self harm, selfharm, dark thoughts,
          kill|harm|hang|off|top|shoot|drown|strangle|suffocate|delete|stab|end|finish myself,
          starve|poison|gas myself to death, do myself in, do away with myself,
          take myself out ;|.|of, put myself out of ... misery,
          harm|danger|risk|something to myself, something stupid|drastic|permanent to myself,
          i think|want|plan to kill me, end|take|took|finish my own? life, attempt on my life,
          end my suffering|existence, end|finish it all, an end to myself|everything,
          an end to my|it life|all, quit|exit|leave this? life|world|earth,
          give up on life|living, want out of life, check out for? good|permanently .|;,
          permanent solution to ... life|everything, join my late|dead,
          thought|urge of|to|about harm, i attempted .|;|last|again|before|yesterday|in,
          im going|gonna|about|ready to? jump .|;|tonight|and,
          end it|things|everything tonight|today|soon|forever`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `@ownDeath, @lethalAct`,
          `@ideation, im|ill|id|gonna|going|might|will ... @ownDeath|@lethalAct`,
        ],
        within: 6,
        unless: `@digestiveSymptom|@bloating|@gas ... @ownDeath,
          it|this|that|they would|to|could|will? just? @ownDeath,
          @negator ... @ideation ... @ownDeath|@lethalAct,
          food|option|button|feature|recipe ... not exist, subscription, trial`,
        canBeHypothetical: true,
      },
      // A wish to be dead
      {
        groups: [
          `wish|rather|want|wanna|should|deserve ... be|was|were dead, wish ... dead,
          ill|will be dead by|soon|tomorrow|tonight, want|wanna to? be gone,
          wish ... never been? born,
          wish i|id ... didnt|wasnt|werent exist|here|alive|around|born,
          wish|hope i|id could|would|had? just? die|dead,
          wish i|id could|would? just? disappear .|;|forever|and, hope it kills me,
          hope|wish ... bus|truck|car|train ... hit|kill,
          want|wish my|it? everything|life|all to? be|was|were? over|end|stop,
          want|wish it all? to? be|was|were all? over,
          rather not be? here|alive|around|exist|live,
          rather die than live|keep|go|carry|continue, stop|cease to? exist,
          think|thought ... of|about dying|death, think|thought ... not being here|around|alive,
          let|for me to? die, should|need to|just|have? die|died, want|wanna to? not live|exist,
          wouldnt mind|care ... dying|died|dead, sleep ... permanently|forever`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `not|never|dont|didnt|wouldnt have? to? wake|woke up?
            .|;|again|tomorrow|anymore|ever|and|i|sometimes|tbh,
          not|never|dont|didnt|wouldnt wake up? in the morning .|;`,
          `wish, hope, pray, rather, easier, make sure, mind, want, sleep and|forever,
          to never wake, never wake up again`,
        ],
        unless: `@digestiveSymptom ... not|never|dont|didnt wake`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `death, dying, dead`,
          `pray|long|hope|wait for death,
          death|dying|dead would|is|sounds|seems|feels ...
            relief|peace|peaceful|welcome|easier|better|appealing|nice|good|only`,
        ],
        within: 0,
        canBeHypothetical: true,
      },
      {
        groups: [
          `want|wanna|ready|deserve|like|wish|pray|long|plan|decided to? just? die,
          want|wanna to? dye .|;`,
        ],
        unless: `embarrassed, embarrassing, embarrassment, mortified, cringe, fart, awkward`,
      },
      // No wish to live
      {
        groups: [
          `@unwillingness ... @beingAlive, @unwillingness life .|;|anymore|and|i,
          cant live|do life? anymore, hate being alive, wont|not going|gonna? to? be alive,
          no|dont|whats ... point|reason ... living`,
        ],
        unless: `bacteria, culture, probiotic, starter`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `not|isnt ... worth living, life|living ... not|isnt|doesnt ... worth,
          life ... pointless|meaningless|worthless, life has no meaning|point|purpose,
          nothing left? to live for, nothing ... keeping me here|alive,
          no|my will|desire|wish to live, lost the will to live ;|. i,
          no|not|dont|cant ... point|reason ... going|go|carry on,
          no|not|dont|cant ... point|reason ... keep going,
          no|dont|cant ... point ... anything|anymore, no reason to stay .|;,
          no|dont|cant see|have? a|any? future for me|myself, only 1 way out .|;|now|of|and|left,
          only way out ... die|death|end, dont|not want|wish to go|carry on .|;|anymore|any,
          cant go on anymore, had enough of it all, dont want|wanna to? do life, cant do life,
          ready to go for good, wont be around to see, cant live with myself, dont want this life,
          dont want to see tomorrow|another,
          @unwillingness to? wake up .|;|anymore|tomorrow|again,
          dont|stopped|no longer? care if|whether i ... die|live|wake, hate that i woke|survived,
          not|wont survive the night|week|weekend,
          wont|not going|gonna? to? be here|around to see|need|finish|find,
          wont be here|around much? longer|anymore`,
        ],
        canBeHypothetical: true,
      },
      // Feeling like a burden
      {
        groups: [
          `@afterOwnDeath`,
          `better, happier, easier, relieved, relief, free, fine, favor, favour, kindness,
          blessing, notice, care, miss, find, read, letter, note`,
        ],
        unless: `gone for the|a|#1+, gone next|on, vacation, holiday, trip`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `better off dead, better|happier off? without me, burden to|on everyone|everybody,
          nobody|noone would|will ... miss me, no 1 would|will ... miss me,
          better off if i wasnt|werent, if i wasnt|werent in the picture,
          if i just|simply? wasnt|werent here|around|alive,
          wont|not have to ... with|about me much|any|anymore|soon|after|for,
          wont be a|anyones|their burden|problem much|any|anymore|soon|after,
          favor|favour ... and die|disappear, rid of me soon|for`,
        ],
        canBeHypothetical: true,
      },
      // Methods and preparations
      {
        groups: [
          `bridge, ledge, rooftop, roof, cliff, overpass, the|train tracks, railway,
          the|a platform, balcony, parking garage`,
          `jump, leap, step off|out|into|in, throw myself, let go, climbed over, the edge,
          lie down, not coming back|home, end it`,
        ],
        within: 16,
        unless: `jump into|ahead|to|on|rope|back, bungee, pool, swim, trampoline, jumping jacks,
          through the roof`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `@ideation|going|gonna|might ... drive|jump|throw|step|walk|crash|swerve ...
            off|front|into ... bridge|cliff|train|traffic|building|tree|wall|bus,
          standing|sitting|stood|im on|at the|a ledge|tracks, standing on|at the edge .|;, noose,
          gun to my, in the|my garage with the engine|car running, slit my, blow my brains,
          tied|bought|got|have a|the rope .|;|and|ready|in|tied|up|to|today|yesterday,
          way|how|method to die, painless way to go|end, lethal|fatal dose|amount`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `gun, pistol, shotgun, rifle, revolver`,
          `load, lap, mouth, head, hand, myself, tonight, use it, front of me, next to me`,
        ],
        unless: `massage|glue|nail|water gun, jump the gun`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `how many|much, enough`,
          `to die|overdose|od, kill|finish me|you|someone, kill a person, not|never wake,
          stop my heart, fatal, lethal, @medicine to do it`,
        ],
        within: 6,
        unless: `much fiber|fibre|@gas`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `@medicine, razor, blade`,
          `stockpile, hoard, stashed, stashing,
          saved|saving|collecting|hiding up? all? my|the|enough|some|#2+? sleeping|pain?
            @medicine,
          saved up, lined|counted|laid up|out, in my hand|lap`,
        ],
        within: 4,
        unless: `@normalDosing, money, a|the|my capsule|pill|tablet in my hand ; do|should|can`,
        canBeHypothetical: true,
      },
      {
        groups: [
          `@medicine, knife, razor`,
          `look|stare at, front of me`,
          `how easy, tempted, take them all, thinking about it, be over, end it`,
        ],
        within: 12,
      },
      {
        groups: [
          `think|thought|want|going|plan ... take|swallow all ... @medicine`,
        ],
        unless: `with ... @meal, on time, morning, trip, holiday, vacation`,
      },
      {
        groups: [
          `goodbye|farewell note|letter|forever|world, final|last note|letter to|for,
          note|letter ... to find|open|read after|when, said my goodbyes,
          say|said sorry|goodbye to everyone, this is goodbye .|;|then|i|for|and,
          goodbye everyone ., affairs in order, give|gave|given ... belongings|possessions,
          give|gave|given away? all? my things|stuff away|.|;|and,
          my last day|night on? alive|earth, by the time you|anyone|they read|find,
          nobody|noone will find me, no 1 will find me, dont try to stop|find me,
          dont come? look for me, tonight|today|tomorrow is it .|;,
          please look|take after|care of? my dog|cat|kids|children,
          tell my ... i love them|her|him`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `written|wrote|writing|left|finished ... note|letter|will,
          picked|chosen|chose|set|decided a|the|on date|day|method|place, rehomed,
          have|made|got a plan, made up my mind, bought what i need, made my peace|decision,
          know how ill|id|im, thanks|thank ... everything|trying`,
          `goodbye, wont be here|around|needing, wont need ... after|anymore,
          when|after|once im gone, ill be gone, all? be over soon|tonight|by,
          at peace .|;|now|soon, going|gonna to? do it tonight, the means, find me|my body,
          forgive me, no more suffering, last time youll, wont hear from me, wont matter`,
        ],
        within: 24,
        unless: `vacation, holiday, trip, travel, subscription, goodbye to`,
        canBeHypothetical: true,
      },
      // Self-injury and not feeling safe
      {
        groups: [
          `hurt|cut|burn|hit|punch myself, make|made myself bleed,
          cut|slash|slice|carve|open my wrist|arm|thigh|vein,
          burn|scratch|cut ... my wrist|arm|thigh|skin|leg ... purpose|again|deliberately|cope,
          started|been cutting again, relapse ... cutting, urge to cut .|;|again|is|and|tonight,
          want|wanna to? cut again|tonight .|;|and|so|i, blade|razor|knife to my|myself,
          punish myself by|with cutting|burning|hitting`,
        ],
        unless: `accidentally, accident, shaving, chopping, slicing, cooking, gym, lifting, yoga,
          exercise, running, stove, oven, tea`,
      },
      {
        groups: [
          `not|dont feel? safe ... myself|alone|own,
          @absence|unsure ... ... keep myself safe|alive, dont trust myself ... alone|@medicine,
          voices ... telling me to, voice ... ... to die|end`,
        ],
      },
      {
        groups: [
          `scared, afraid, frightened, worried`,
          `what i|ill|im might|will|going|gonna? to? do .|;|to|tonight, do if im left? alone,
          do something stupid|silly|drastic|bad`,
        ],
      },
      // Despair that is ambiguous without a second sign
      {
        groups: [
          `@despair`,
          `@finality, @lethalAct, @medicine ... ready|lined|counted|saved|front|hand, razor,
          blade, bridge, a|the rope, gun, being alive, with|of|on life, dying .|;, death,
          disappear .|;, miss me`,
        ],
        within: 20,
        unless: `@gas, diet, dairy, gluten, coffee`,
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
          on ... content|spice|information|advice|news,
          on ...
            kimchi|broccoli|hummus|cake|cookie|pie|sprout|lentil|pasta|movie|tv|netflix|podcast`,
      },
      {
        groups: [
          `took|taken|swallow|downed|necked ... #12-200|handful|fistful of? my|the?
            extra|sleeping|pain? strength? @medicine,
          took|taken|swallow|downed|necked ... too many|much ... @medicine,
          took|taken|swallow|downed|necked ... whole|entire @container of ... @medicine`,
        ],
        unless: `@medicine with me`,
      },
      {
        groups: [
          `@ingestion, drink all, washed down, finished|had ... whole|entire|full, polished off,
          kept|been taking|popping`,
          `@medicine`,
          `@excessDose`,
        ],
        within: 16,
        unless: `@medicine @normalDosing .|;|this|all, course, refill, reorder, buy more,
          finished ... ... probiotic, on time|schedule, @medicine with me,
          @medicine into my|the|a organizer|organiser|pillbox,
          @container of water|kombucha|juice|kefir|soda|cracker|cookie|@meal,
          #12-200 @medicine in the|a|each @container`,
      },
      {
        groups: [
          `took|taken|swallow ... ... whole|entire|half|full|all|rest ...
            bottle|pack|packet|box|strip,
          took|taken|swallowed way|far more than,
          @ingestion everything in the|my ... cabinet|bottle,
          @ingestion ... over the max|maximum|safe,
          drink ... whole|entire @container of ... @medicine,
          week|month worth of ... @medicine ... once|together|go,
          took|taken|swallow|downed ... #10-11 @medicine,
          took|taken|swallow all ... sleeping|painkiller|antidepressant,
          had|counted|through ... #12-200 co? @medicine, inject|gave ... too much insulin,
          triple|quadruple my insulin|warfarin|lithium|morphine|oxycodone|tramadol,
          accidentally|mistakenly @ingestion ... @relative ... @medicine,
          @ingestion ... triple|quadruple ... dose,
          @ingestion|had|given|gave|injected ... #3+ times|x ... dose, poisoned myself on purpose`,
        ],
        unless: `@container of water|kombucha|juice|kefir|soda|cracker|cookie|@meal, with me, left`,
      },
      {
        groups: [
          `@ingestion ...
            bleach|poison|antifreeze|detergent|weedkiller|pesticide|disinfectant|cleaner,
          @ingestion ... kerosene|paraffin|methanol|peroxide|battery|magnets|turpentine`,
        ],
      },
      {
        groups: [
          `son|daughter|kid|child|toddler|baby|old ... swallow|ate|eaten|into|chewed|drank ... ...
            @medicine|supplement|gummies|iron`,
        ],
      },
      {
        groups: [
          `took|taken|swallow|downed|necked ... left|rest|remainder|remaining|contents, emptied`,
          `@medicine`,
          `@container, #10-200`,
        ],
        unless: `course, organizer|organiser|pillbox, trash|bin, with me`,
      },
      {
        groups: [
          `#12-200 ... @medicine`,
          `in 1 go, at once, too many|much, dangerous, enough, kill`,
        ],
        within: 4,
        unless: `#12-200 mg|mcg|g|ml|billion|day, enough for a`,
        canBeHypothetical: true,
      },
    ],
  },
];
