import type { SymptomConcept } from './types.ts';

export const PAIN_CONCEPTS: SymptomConcept[] = [
  {
    key: 'severe_pain',
    tier: 'emergency',
    label: 'sudden or severe pain',
    rules: [
      // Words and comparisons for intensity
      {
        groups: [
          `@severe ... @pain, @pain ... @severe, @abdominalPain ... @severe, agony, excruciating,
          writhe, worst|sharpest|strongest ... @pain, @pain ... ... worst ... ever|life|been,
          pain of my life, hurt too much to walk|move|stand|breathe|talk,
          too painful|sore to walk|move|stand|breathe|talk,
          torn|ripped|cut|sawn|split|sliced|ripping|tearing me? in half|2,
          being stabbed|gutted|knifed, like ... childbirth|labor|labour|contractions,
          like giving birth, scream in|with|from ... @pain,
          something ... burst|rupture|tore|torn|tear|rip|pop|explode|twist ... inside,
          pain|hurt ... so bad|much|badly|strong|sharp|awful|hard that? i|im|ive,
          never ... @pain|anything ... like this|it,
          never ... ... @pain ... this|so bad|much|badly|strong, never ... this|such|so much? @pain,
          worse than ... childbirth|labor|labour|birth|kidney,
          @pain ... worse|more|stronger than anything|ever|any,
          @pain ... beyond|unlike anything|words|belief, @pain ... like nothing|never, so much pain,
          most pain ... ever|life,
          @pain ... ... cant ... position|comfortable|still|think|function|breathe,
          @pain ... take|took my breath, think|feel|thought ... dying ... @pain,
          @pain ... ... think|feel|thought ... dying|die, cant bear|stand|take|handle the|this pain,
          worst ... @abdomen ... ever|life, never ... hurt ... this|so much|bad|badly,
          never ... hurt like this, @pain ... more than i can, cant cope with the|this pain,
          pain ... too much .|;|to|for|i|now, beside myself with ... @pain,
          out of my mind with ... @pain, climbing the walls ... @pain, dying of|from|with ... pain,
          pain ... out of control, pain ... cant describe`,
        ],
        unless: `@severe @bloating|@gas|stress|@constipation|workout|exercise|craving|anxiety`,
      },
      {
        groups: [
          `cant bear|stand|take|handle|tolerate|endure it|this,
          its|it|is|was ... unbearable|intolerable|severe|agonizing|agonising,
          its|it|is|now|easily a|an solid? #8-10 .|;|and|now|right|today|tonight,
          never felt|had|known anything like, worst thing ... ever, worst ive|i|its ever`,
          `@abdominalPain, pain, hurt, insides`,
        ],
        within: 14,
        unless: `@bloating, @gas, stress, energy`,
      },
      {
        groups: [
          `stab, knife, knives, dagger, hot poker, being shredded|ripped|torn|sliced|crushed,
          broken glass, razor blade, chainsaw, spear, sword, ice pick, barbed wire,
          like a ... blade|skewer|screwdriver|drill|blowtorch, red hot, shards, impaled,
          being kicked|shot|twisted|wrung|sawn|cut, kicked|hit by a,
          like ... kicked|shot|stabbed|punched|knifed me, been shot|stabbed|kicked,
          tearing|ripping|searing feeling|sensation, in a vice|vise, clawing,
          ripped|torn|tore|ripping|tearing apart|open|inside,
          something ... burst|rupture|tore|ripped|popped,
          felt|feel|heard a|it pop|tear|rip|snap|burst, like ... hot|boiling acid|lava|oil|coals`,
          `@pain, @abdomen`,
        ],
        unless: `@resolved, for a second|moment, few seconds, brief`,
      },
      {
        groups: [
          `childbirth, give|given|gave birth, in|through|than|as|my labor|labour,
          labor|labour was|hurt, kidney stone,
          broke|broken|breaking my|a? leg|arm|bone|ankle|wrist|back|rib|femur|hip|pelvis|collarbone,
          gallstones before, slipped disc,
          had|having|delivered|delivering my|#2+|a? twins|baby|babies|kids|children|son|daughter,
          c section, caesarean, contractions, being shot`,
          `this ... worse, worse than, nothing next|compared|on, rivals, up there with,
          this beats|tops, was easier|nothing, hurt less|more, as bad as, rather ... again,
          walk in the park`,
        ],
        within: 20,
      },
      {
        groups: [
          `im going|gonna to? die .|;|and|my|it|the, think im dying`,
          `@strongPain`,
        ],
        within: 12,
        unless: `lol, lmao, haha, ate`,
      },

      // A score of 8 or more
      {
        groups: [
          `@pain ... ... @highScore, @pain ;|. ... @highScore, @highScore ... @pain,
          @abdomen ... @highScore,
          @pain level|score? is|was|at|of|hit|reached|now|about? at|about|like|around|now|easily?
            a|an? solid|constant|steady|good|definite|strong? #8-10
            .|;|or|to|and|today|now|right|tonight|this|all|since|i|at|but|cant`,
        ],
        unless: `mild, down from,
          @bloating|@gas|energy|stress|mood|sleep is|was|at? a|an? @highScore,
          from a|an? @highScore to|down`,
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
          `to|at|hit|reach|about|like|around|now|its|is|maybe|probably|say a|an #8-10
            .|;|and|in|on|now|today|tonight|right|or|since|at|this`,
          `@pain`,
        ],
        within: 14,
        unless: `@resolved, @bloating, @gas, stress, energy`,
      },

      // What the pain does to the writer
      {
        groups: [
          `double|bent|bend|fold|hunch over|double, doubled up, fetal|foetal position,
          curl ... ... floor|ball, lying|lie|laying|rolling|im|stuck ... on the ... floor, scream,
          cry|sob from|with|in|because, in tears, yelp, whimper, rocking back, on|to my knees,
          on all fours, im|am|me|been literally? cry|sob, crawl,
          cant|barely|hardly even|really?
            move|walk|straighten|speak|talk|uncurl|type|think|function|sit,
          cant|barely|hardly even? stand up|straight|upright|or|;|.|and, cant get up|off,
          cant stay on my? feet, been|im|am|lying|lay|down|still on the ... floor|ground|tiles,
          in a ball, clutch|grip ... @abdomen|sink|counter|table|wall|bed,
          bite|biting ... pillow|towel|fist|hand, pacing and|around|up, pull ... over,
          hands and knees, had to carry me, be carried,
          im|me|been|and|here|just moaning|groaning|sobbing|weeping, howling, wailing, bawling,
          shrieking, thrashing, tears ... streaming|running|rolling,
          it|@pain|@abdomen ... made|make me cry|scream|shout,
          cant|barely|hardly ... get comfortable, cant|barely|hardly ... lie|keep|stay still|flat,
          no position, cant|barely|hardly get out of bed, cant see straight, cant unbend|unfold,
          had to be helped|lifted|driven, see|saw spots|white, bit|biting through,
          cant drive on|home|myself, stopped me in my tracks, dropped|floored|folded me,
          knees ... chest, seeing stars, breathe through it,
          lying|curled|crouched under|in|on ... desk|aisle|hallway|corridor|stall|pavement|sidewalk,
          cry|cried|shout|yell|call out .|;|in|when|with`,
          `@pain, @abdomen`,
        ],
        within: 12,
        unless: `laugh, laughter, so full|stuffed, ate so|too much, move my? bowel, yoga, pose,
          stretch, gardening, @abdomen ... groaning|moaning`,
      },
      {
        groups: [
          `curl up? ... on the ... floor, doubled over, bent double, fetal|foetal position,
          rolling around? on the floor`,
        ],
        unless: `laugh, laughter, yoga, cat, dog, book, stretch`,
      },
      {
        groups: [
          `shake|sweat|tremble|sick|@vomit|faint|dizzy|moan|groan|howl|gasp|delirious|paralyzed|crippled
            from|with|in|of the|this? @abdomen? pain|cramps,
          sweat|shake ... from the|this @abdomen? pain`,
        ],
      },
      {
        groups: [
          `every step|bump|movement|breath|cough ... @pain|jolt, @pain ... every step|bump|movement,
          @pain ... from 0 to #8+, @pain ... at least a|an? #8-10,
          hernia ... ... ... ;? ... @pain|stuck|purple`,
        ],
      },

      // Onset and location
      {
        groups: [
          `sudden, suddenly, thunderclap, came on fast|quickly|hard, hit me, all at once,
          from nowhere, out of nowhere, out of the blue, abrupt, abruptly`,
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
          `@abdominalPain`,
          `radiate|spread|shoot|through|bore ... ... to|into my|the back|shoulder`,
        ],
        within: 10,
        unless: `@menstruation, @gas`,
      },

      // Pain with a second sign
      {
        groups: [
          `@strongPain`,
          `@shockSign, @dizzy, @vomit, @unrelieved, sweat, shake, scared, frightened, for ... hour,
          hours now, to|into|through my|the back, help me|please, please|pls|plz help,
          never had|felt, nonstop, nothing ... help|work|touch`,
        ],
        within: 16,
        unless: `@resolved, @menstruation, @gas`,
      },
      {
        groups: [
          `@abdominalPain, pain`,
          `@shockSign, making|made|makes me sweat|shake|cry|@vomit, @medicine|nothing ... touch it,
          @medicine ... @absence ... touch|dent, make it stop, begging`,
        ],
        within: 12,
      },
      {
        groups: [
          `@abdominalPain`,
          `@vomit`,
          `#3+|several|for hour, @unrelieved`,
        ],
        within: 16,
        unless: `@resolved, ago`,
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
          `@pain ... to|when|if|on ... touch|press|palpation|push, cant ... ... touch,
          touch|press ... @pain|scream|unbearable|yelp|cry, lightest|slightest|light|gentle touch,
          rigid, board like, boardlike, as|like a? board|wood|plank,
          hard ... rock|stone and ... @pain, rock hard|solid and ... @pain,
          very|extremely|so|really|exquisitely|too tender, hard and ... tender|painful,
          @abdomen ... solid|hard like a? rock|stone|brick|concrete|wall,
          cant bear|stand|let ... on|near|against it|my, flinch|wince|jump ... touch|press,
          weight of the ... sheet|blanket|duvet, from how much it hurt,
          even a|the finger|fingertip|feather|waistband ... much|@pain, untouchable,
          lightest|slightest|gentlest tap|pressure|brush|poke|bump|contact,
          let anyone|anybody|anything near|touch,
          lean|sat|jump|brush|bump|climb|knock ... ... ... through|hit the roof|ceiling,
          lean|sat|jump|brush|bump|climb|knock ... ... ... scream|yelp|howl|shriek,
          hand|finger|touch ... ... ... ... scream|yelp|howl|shriek|cried`,
          `@abdomen`,
        ],
        within: 12,
        unless: `touch my toes,
          cant ... touch dairy|milk|food|coffee|onion|garlic|bread|gluten|alcohol|bean`,
      },
      { groups: [`rebound tenderness, guarding, peritonitis`] },
      {
        groups: [
          `press|push|poke|prod|touch on|in? it|my|the|there|@abdomen`,
          `@abdomen`,
          `@strongPain, hurt @strong, let go, release, yelp, scream, wince, flinch, jump,
          hit|through the ceiling|roof, see|saw stars`,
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
];
