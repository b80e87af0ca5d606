import type { SymptomConcept } from './types.ts';

export const SAME_DAY_CONCEPTS: SymptomConcept[] = [
  {
    key: 'black_stool',
    tier: 'sameDay',
    label: 'black or dark red stool',
    rules: [
      {
        groups: [
          `melena, melaena, tarry, tarlike, like ... tar, tar like, black ;|and? @sticky,
          @sticky ;|and? black`,
        ],
        unless: `street, road, roof, driveway`,
      },
      {
        groups: [
          `@black, maroon, burgundy, dark|deep red, like charcoal, coffee ground|grind`,
          `@stool, @toiletVisit, wipe`,
        ],
        within: 14,
        unless: `black @clothes|top`,
      },
      {
        groups: [`very|really|super|extremely|unusually dark`, `@stool`],
        within: 4,
        unless: `iron, pepto, bismuth, charcoal, blueberry, spinach, licorice, liquorice,
          @redFood, dark green|brown`,
      },
      {
        groups: [
          `dark, darker`,
          `@stool, @toiletVisit`,
          `@sticky, shiny, foul, metallic, @dizzy`,
        ],
      },
    ],
  },
  {
    key: 'bloody_diarrhea',
    tier: 'sameDay',
    label: 'diarrhea with blood',
    rules: [
      {
        groups: [`@blood, bloody`, `@diarrhea`],
        unless: `@otherBodyPart, @menstruation`,
      },
    ],
  },
  {
    key: 'fever',
    tier: 'sameDay',
    label: 'a fever',
    rules: [
      {
        groups: [`fever, feverish, febrile, pyrexia, pyrexial, rigors`],
        unless: `#97-99.9, #36-37.7 c|degrees`,
      },
      {
        groups: [
          `chills, the shivers,
          have|got|had|with|and|ive|get|developed|plus|run a bit? of? a? temp|temperature,
          im|am|been|and|forehead|;|. is? burning up, hot and cold ;|.|and|all, teeth ... chatter,
          shake|shiver uncontrollably|violently, nonstop shivering`,
        ],
        unless: `@ambientHeat, #97-99.9, #36-37.7 c|degrees, burning up my|into,
          chills in|out|me|from`,
      },
      {
        groups: [
          `temp, temperature`,
          `high, raised, elevated, slight, spike, up, climbing, soaring, raging, roaring, burning,
          big, bad, terrible`,
        ],
        within: 3,
        unless: `@ambientHeat, #97-99.9, #36-37.7`,
      },
      {
        groups: [
          `hot, boiling, burning, roasting, scorching, furnace, radiator, sweat, sweaty`,
          `shiver, shivery, shakes, shaking, freezing, forehead, to the? touch, body is|feel|very,
          im burning|boiling hot`,
        ],
        within: 6,
        unless: `@ambientHeat, hot tea|coffee|drink`,
      },
      {
        groups: [
          `@feverReading`,
          `temp, temperature, thermometer, mercury, t @feverReading,
          @feverReading point? #1-9? f|c|degree|deg|celsius|fahrenheit|centigrade,
          and climbing|rising, running|spiked a|at|between|around? @feverReading`,
        ],
        unless: `@ambientHeat, im|am|age #38-43, .|; #38-43 f ;|here`,
      },
      {
        groups: [
          `#38.1-41|#100.4-106 ;|.|and|this|since|now|last|tonight|today|with`,
          `hot, warm, shiver, shivery, sweat, achy, burning, reading, forehead, flu`,
        ],
        unless: `im|am|age #38-41, @ambientHeat`,
      },
      {
        groups: [
          `#100.4-100.9|#101.1-101.9|#102.1-102.9|#103.1-103.9|#38.1-38.9|#39.1-39.9
            .|;|this|last|now|today|tonight|and|since|all|with`,
        ],
        unless: `weight, weigh, scale, bmi, waist, fiber, fibre, @ambientHeat`,
      },
    ],
  },
  {
    key: 'persistent_vomiting',
    tier: 'sameDay',
    label: 'vomiting that is not letting up',
    rules: [
      {
        groups: [
          `@absence|@difficulty ... keep|kept|hold|held ... ... down,
          @absence|none ... stay down|put|inside, keep|kept|hold nothing down,
          since i ... keep|kept ... down`,
        ],
        unless: `keep ...
            cost|stress|weight|portion|@bloating|@gas|sugar|calorie|intake|noise|carb|@heartburn|symptom
            ... down,
          @bloating|weight ... stay, job`,
      },
      {
        groups: [
          `@absence|@difficulty|none ... keep|kept|hold|held|stay ... ... ... in
            me|.|;|and|since|for|at|today,
          @absence|none ... stay in my @abdomen, stay with me, @absence|none ... stay .|;,
          since i ... keep|kept, cant ... ... stay in|down, even ... come|came back,
          @absence ... hang|hold|held on|onto, it return|came|come immediately|back,
          come|came|comes|straight|right straight|right? back up|out,
          come|came straight|right back|up, @fluid come|came back, bounce,
          reject|refuse everything|anything|all|even|it|to|@fluid|.|;, reappear,
          @vomit it|them|the|all|each|too|also`,
          `@fluid, everything, anything, whatever, food, cracker, toast, nothing`,
        ],
        within: 14,
        unless: `acid, reflux, bounce back from|after, @bloating|@pain|@gas ... come|came,
          i refuse|reject`,
      },
      {
        groups: [
          `cant ... tolerate|retain ... fluid|liquid|water|oral, keep|kept @vomit, @vomit x #4+,
          am|im sick after|within|every, every|each time i eat|drink ... sick,
          @absence ... ... without @vomit`,
        ],
      },
      {
        groups: [
          `@vomit`,
          `@twoDays, @constant, still, since, over and over, repeatedly, regularly, frequently,
          often, projectile, intractable, countless, everything, anything i, whatever, the lot,
          nothing left, bile, even ... @fluid, sip, all what|that? i eat,
          all day|night|morning|weekend, every|each|most ... hour|minute|time|meal|thing|drop,
          on the hour, for|last|past #5+? hour, #4+|@several|multiple time|x,
          fourth|fifth|sixth|seventh|eighth|ninth|tenth|th time, within ... minute|second,
          so did|has`,
        ],
        within: 14,
        unless: `@resolved, @routine, once, came|come up,
          like|nearly|almost|might|gonna|could|to @vomit, hangover,
          @vomit #1+|a|@several day|week|month ago, acid, reflux, fine|ok|okay|nothing since`,
      },
    ],
  },
  {
    key: 'strong_pain',
    tier: 'sameDay',
    label: 'strong pain',
    rules: [
      {
        groups: [
          `@strong @abdomen? pain|stomachache, pain|hurt ... @strong, lot of pain,
          @abdominalPain|pain ... ... @unrelieved`,
        ],
        unless: `@otherBodyPart, @improved, @mild, @menstruation, @gas, @bloating, second, brief,
          usual, stitch`,
      },
    ],
  },
  {
    key: 'dehydration',
    tier: 'sameDay',
    label: 'signs that you are low on fluids',
    rules: [
      {
        groups: [
          `dehydrated, dehydration`,
          `severe, severely, very, really, so, badly, seriously, extremely, dangerously,
          sign|symptom of, think|sure im|i`,
        ],
        within: 3,
        unless: `@mild, fruit, apple, snack`,
      },
      {
        groups: [
          `barely|hardly|scarcely ... @urine, very|almost little|no @urine, eye ... sunken,
          sunken eye, no tears, skin ... stay ... up|pinched|tented, skin tenting,
          too weak|sick|ill to drink,
          cant even? drink|manage|take|stomach anything|water|fluid|liquid .|;|at|now|without,
          cant|havent ... drink|drunk ... anything|water|fluid ... @manyHours`,
        ],
      },
      {
        groups: [
          `dehydrated, dehydration, @dryness, @dizzy, dark ... @urine, @urine ... dark|brown`,
          `@vomit, @diarrhea, stomach|this|tummy bug|flu, norovirus, gastro, food poisoning`,
        ],
        within: 20,
      },
      {
        groups: [
          `@urine, dehydrated`,
          `dark, brown, orange, amber, concentrated, syrup, tiny, scant, very little, trickle,
          dribble, drops, tablespoon, teaspoon, thimble, once, 1 ... @urine, hardly, barely,
          @absence ... much, dehydrated`,
          `@dryness, @dizzy, weak, @vomit, @diarrhea, bug`,
        ],
        within: 16,
      },
      {
        groups: [
          `@urine`,
          `hardly|barely any|gone|been, very little, only|just a trickle|dribble,
          only|just ... once today|since|all|in, only|just ... 1 @urine`,
        ],
        within: 10,
      },
    ],
  },
  {
    key: 'jaundice',
    tier: 'sameDay',
    label: 'a change in the color of your skin, eyes, urine or stool',
    rules: [
      {
        groups: [
          `jaundice, icterus, icteric,
          i|im|ive|me|am|and ... look|turn|gone|going|become ... @yellow|simpson|minion,
          im|am so|very|really|kinda|all|quite|a? bit? @yellow, @yellow tinge|tint|cast|hue|tone`,
        ],
        unless: `@stool ... @yellow, @urine ... @yellow`,
      },
      {
        groups: [
          `@yellow, like a? custard|mustard|lemon|banana, whites|white bit|part? of my eyes,
          tinge, tint, hue,
          gone|turn|look|are|is a|kinda? bit? orange|golden|gold|lemon|lemony|mustard|amber,
          eye ... @absence white`,
          `eye, eyeball, skin, face, complexion, whites, sclera, sclerae, palms, mirror,
          yellow all over, my body|color|colour, i look`,
        ],
        within: 10,
        unless: `stain, @yellow banana, banana skin, bruise`,
      },
      {
        groups: [
          `pale, clay, putty, chalky, chalk, white, grey, gray`,
          `@stool`,
        ],
        within: 4,
        unless: `speck, bit, seed, rice, bread, pasta, bean, wine, flour, ale, earl, mucus,
          pale brown`,
      },
      {
        groups: [
          `@urine`,
          `cola, coke, guinness, like|color|colour ... tea|coffee|beer|ale|whisky|whiskey,
          tea colored|coloured`,
        ],
        within: 5,
        unless: `drink, drank, after`,
      },
      {
        groups: [
          `dark|brown|tea ... @urine, @urine ... ... dark|brown|tea`,
          `itch, itchy, pale, light, white, clay`,
        ],
        within: 16,
      },
    ],
  },
  {
    key: 'diarrhea_after_antibiotics',
    tier: 'sameDay',
    label: 'diarrhea around a course of antibiotics',
    rules: [
      { groups: [`c .? diff|difficile, cdiff`] },
      {
        groups: [
          `@diarrhea, watery, runny, its water|liquid, @toiletVisit ... ;? ... #4+ time|x, runs,
          urgent|foul|frequent|constant|nonstop ... @stool, @stool ... nonstop|constantly|foul,
          run|rush|dash to ... @toilet, on|off the toilet|loo`,
          `@antibiotic`,
        ],
        within: 30,
        unless: `@longPast, in years`,
      },
    ],
  },
];
