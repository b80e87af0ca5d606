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
          `suicide, suicidal, to|gonna|wanna|just|i|might|should|.|; kms, unalive, self harm,
          selfharm, kill|harm|hang|off|top|shoot|drown myself, kill|harm|hurt my self,
          i think|want|plan to kill me, end|take|took|finish my own? life, end it all,
          end my suffering|existence, end myself,
          end it|things|everything tonight|today|soon|forever,
          want|wanna|going|gonna|plan|ready|think|thought|consider|feel|might|decided ... end
            it|things|everything, do something stupid|drastic|permanent to myself,
          give up on life|living, want out of life, dark thoughts`,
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
          sleep ... permanently|forever`,
        ],
        canBeHypothetical: true,
      },
      {
        groups: [
          `want|wanna|ready|deserve|like|wish to? just? die, wish i could die`,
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
          fedup|done|hate with? being alive, fedup|done with? being here .|;`,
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
          dont deserve to live, shouldnt be alive`,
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
          would ... notice|care if i ... dead|gone|died|disappeared`,
        ],
        canBeHypothetical: true,
      },

      // Methods and preparations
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
          wont be here|around|alive much? longer|anymore`,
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
          `hurt|cut|burn myself, cut my wrist|arm|thigh, started|been cutting again`,
        ],
        unless: `accidentally, accident, shaving, chopping, slicing, cooking, gym, lifting, yoga,
          exercise, running, stove, oven, tea`,
      },
      {
        groups: [
          `not|dont feel? safe ... myself|alone|own, @absence|unsure ... ... keep myself safe,
          dont trust myself ... alone|@medicine`,
        ],
      },

      // Despair that is ambiguous without a second sign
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
        groups: [`overdose, od, oded, i|ive|have odd on`],
        unless: `on ...
            fiber|fibre|cheese|chocolate|sugar|coffee|bean|garlic|carb|pizza|food|candy|fruit|kimchi|broccoli|hummus`,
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
          son|daughter|kid|child|toddler|baby|old ... swallow|ate|eaten|into|chewed ... ...
            @medicine|supplement`,
        ],
        unless: `#10-99 mg|mcg|g|ml|billion|day|minute|min`,
      },
    ],
  },
];
