import type { SymptomConcept } from './types.ts';

export const PAIN_CONCEPTS: SymptomConcept[] = [
  {
    key: 'severe_pain',
    tier: 'emergency',
    label: 'sudden or severe pain',
    rules: [
      // Intensity
      {
        groups: [
          `agony, excruciating, writhe, doubled over, bent double, fetal|foetal position,
          curl|rolling ... on @floor, appendicitis, appendix ... burst|rupture,
          being stabbed|gutted|knifed, torn|ripped|sawn|split|ripping|tearing me? in half|2`,
        ],
        unless: `laugh, laughter, yoga, cat, dog, book, stretch`,
      },
      {
        groups: [
          `@severe ... @pain, @pain|@abdominalPain ... @severe, sharpest|strongest ... @pain,
          most pain, pain of my life, @pain ... take|took my breath, worst ... @pain,
          sudden onset? of? @abdomen? pain, so much pain,
          @pain ... so bad|much|badly|strong|sharp|awful|hard that? i|im|ive,
          too painful|sore|much to walk|move|stand|breathe|talk`,
        ],
        unless: `@severe @bloating|@gas|stress|@constipation|workout|exercise|craving|anxiety`,
      },
      {
        groups: [`@abdomen`, `unbearable, agonizing, agonising`],
        within: 5,
        unless: `@bloating, @gas`,
      },
      {
        groups: [
          `@abdominalPain, pain, hurt, insides`,
          `unbearable, intolerable, severe, agonizing, agonising, worst ... ... ever|life,
          cant bear|stand|take|handle|tolerate|endure|cope|describe with? the? it|this|pain|.|;,
          never ... ... like this|it, never ... ... this|so|such bad|much|badly|strong|pain,
          worse|more|stronger than anything|ever|any|i, beyond|unlike anything|words|belief,
          like nothing|never, so bad|badly|much|strong|sharp|sharply|hard that? i|im,
          like ive|i never, cant take a step, think|feel|thought ... dying|die,
          dying of|from|with, beside myself, out of my mind, out of control, climbing the walls,
          exploded, make it stop, begging`,
        ],
        within: 12,
        unless: `@severe|worst @bloating|@gas|stress|@constipation,
          @bloating|@gas|stress is|was ... @severe`,
      },
      {
        groups: [
          `stab, knife, knives, dagger, blade, poker, spear, sword, skewer, ice pick, screwdriver,
          drill, chainsaw, razor, broken glass, shards, barbed wire, red hot, blowtorch, lava,
          impaled, clawing, shredded, ripped, ripping, torn, tore, tearing, searing, rupture,
          in a vice|vise, being|been|like ... kicked|shot|twisted|wrung|sliced|crushed|punched,
          kicked|hit by a, something ... burst|pop|explode|twist,
          felt|heard a|it pop|tear|rip|snap|burst`,
          `@pain, @abdomen, inside`,
        ],
        unless: `@resolved, with a knife, for a second|moment, few seconds, brief, @gas`,
      },
      {
        groups: [
          `childbirth, give|given|gave birth, in|than|as|my|like|through labor|labour,
          labor|labour was|hurt, contractions, c section, caesarean, kidney stone,
          broke|broken|breaking my|a? leg|arm|bone|ankle|wrist|back|rib|femur|hip|collarbone,
          had|having|delivered my|#2+|a? twins|baby|kids|children`,
          `worse, nothing next|compared|on, rivals, up there with, this beats|tops,
          was easier|nothing, hurt less|more, as bad as,
          like ... childbirth|labor|labour|contractions|birth`,
        ],
        within: 16,
        unless: `since, after`,
      },
      // A score of 8 or more
      {
        groups: [`@highScore`, `@pain, @abdomen`],
        within: 10,
        unless: `mild, feel|felt @highScore, down from,
          @bloating|@gas|energy|stress|mood|sleep|day is|was|at? a|an? @highScore,
          from a|an? @highScore to|down`,
      },
      {
        groups: [
          `pain level|score? is|was|at|of|hit|reached|now|about? at|about|like|around|now|easily?
            a|an? solid|constant|steady? #8-10
            .|;|/|out|or|to|and|today|now|right|tonight|this|all|since|i|at|but|cant`,
        ],
        unless: `@resolved, mild, down from, now ... #0-4`,
      },
      {
        groups: [
          `a|an solid|constant|steady? #8-10
            .|;|and|in|on|now|today|tonight|right|or|since|at|this|honestly,
          from 0 to #8+`,
          `@pain, insides`,
        ],
        within: 14,
        unless: `@improved, down from, from a|an #8-10, @bloating, @gas, stress, energy`,
      },
      // What the pain does to the writer
      {
        groups: [
          `scream, cry|sob from|with|in|because|out|and|.|;, im|am|me|been literally? cry|sob,
          sobbing, weep, tears, yelp, whimper, howl, wail, bawl, shriek, yell, shout, moaning,
          groaning, thrashing, rocking, crawl, double|bent|bend|fold|hunch over|double|up,
          in a ball,
          im|am|me|been|lying|lie|lay|laying|curl|rolling|stuck|down|still|up ... on @floor,
          on|to my knees, all fours, hands and knees, knees ... chest, clutch, gripping,
          bit|bite ... pillow|towel|fist|hand|through, pull ... over, carry me,
          be carried|helped|lifted, dropped|floored|folded me, see|saw stars|spots, no position,
          breathe through it,
          cant|barely|hardly even|really?
            move|walk|straighten|speak|talk|uncurl|unbend|type|think|function|sit|drive|see|breathe,
          cant|barely|hardly even? stand up|straight|upright|or|;|.|and,
          cant|barely|hardly get up|off|out|comfortable,
          cant|barely|hardly ... still|flat|feet|position`,
          `@pain, @abdomen`,
        ],
        within: 12,
        unless: `laugh, laughter, so full|stuffed, ate so|too much, could cry, move my? bowel,
          yoga, pose, stretch, exercise, massage, gardening, pelvic floor,
          @abdomen ... groaning|moaning|yell|shout`,
      },
      {
        groups: [
          `shake|sweat|tremble|sick|@vomit|@dizzy|gasp|paralyzed|crippled from|with|in|of
            the|this? @abdomen? pain|cramps,
          @pain ... make|made me sweat|shake|@vomit`,
        ],
      },
      {
        groups: [
          `@pain, jolt`,
          `every step|bump|movement|breath|cough, hernia`,
        ],
        within: 6,
        unless: `hiatal, hiatus`,
      },
      // Onset and location
      {
        groups: [`@pain`, `@sudden`, `@strong, bad, onset, like a truck|train`],
        within: 14,
        unless: `@resolved`,
      },
      {
        groups: [
          `lower|bottom right, right lower|iliac, rlq, low|down|moved ... on|to the right`,
          `@pain, @strong`,
          `sharp, worse, worsening, walk, move, cough, bump, @vomit`,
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
          `@dizzy, @vomit, @unrelieved, sweat, shake, scared, frightened, for ... hour, hours now,
          to|into|through my|the back, help me|please, please|pls|plz help, never had|felt,
          nonstop, nothing ... work, going|gonna to? die`,
        ],
        within: 16,
        unless: `@resolved, @menstruation, @gas, lol, lmao, haha`,
      },
      {
        groups: [
          `@abdominalPain, @strongPain, pain`,
          `@shockSign, @absence ... touch|dent it`,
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
          `rebound tenderness, guarding, peritonitis,
          cant lay|put|rest a|my finger|hand on ... @abdomen`,
        ],
      },
      {
        groups: [
          `rigid, boardlike, board like|hard, as|like a? board|wood|plank|concrete,
          very|extremely|so|really|exquisitely|too tender, untouchable,
          solid|hard like a? rock|stone|brick|wall`,
          `@abdomen`,
        ],
        within: 12,
      },
      {
        groups: [
          `stiff, rock hard|solid, hard as, is|gone|went hard, hard and`,
          `@abdomen`,
          `@pain`,
        ],
        within: 6,
        unless: `@stool, @mild, hard to`,
      },
      {
        groups: [
          `touch, press, push, poke, prod, tap, palpation, brush, lean, finger, fingertip, hand,
          sheet, bedsheet, blanket, duvet, shirt, seatbelt, seat belt,
          cat|dog|toddler ... jump|sat|climb|step`,
          `@abdomen`,
          `@strongPain, hurt @strong|that, @pain ... to|when|if|on ... touch|press|push|palpation,
          touch|press ... @pain, even ... ... ... @pain, cant ... touch|bear|stand|let,
          let anyone|anybody|anything, @pain|worse ... ... let|release, lightest, slightest,
          gentlest, unbearable, scream, yelp, howl, shriek, cry, jump ... @pain, wince, flinch,
          hit|through the ceiling|roof, see|saw stars`,
        ],
        within: 12,
        unless: `touch my toes, a touch, @gas, is tight,
          cant ... touch dairy|milk|food|coffee|onion|garlic|bread|gluten|alcohol|bean`,
      },
    ],
  },
];
