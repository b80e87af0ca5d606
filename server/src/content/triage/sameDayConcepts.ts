import type { SymptomConcept } from './types.ts';

export const SAME_DAY_CONCEPTS: SymptomConcept[] = [
  {
    key: 'black_stool',
    tier: 'sameDay',
    label: 'black or dark red stool',
    rules: [
      {
        groups: [
          `melena, melaena, tarry, tarlike, like ... tar, tar like,
          black ;|and? sticky|gummy|gooey|gluey|tacky, sticky|gummy|gooey|gluey|tacky ;|and? black`,
        ],
      },
      {
        groups: [
          `@black, maroon, burgundy, dark red, like charcoal, coffee ground|grind, dark ... sticky,
          dark ; sticky, sticky ... dark`,
          `@stool, toilet, loo, lavatory, bathroom, wipe, when i go|went`,
        ],
        unless: `black @clothes|leggings|top|shirt`,
      },
      {
        groups: [`very|really|super|extremely|unusually dark`, `@stool`],
        within: 4,
        unless: `iron, pepto, bismuth, charcoal, blueberry, spinach, licorice, liquorice, @redFood,
          dark green|brown`,
      },
      {
        groups: [
          `dark, darker`,
          `@stool`,
          `sticky, tacky, shiny, foul, gluey, gooey, metallic, @dizzy`,
        ],
        within: 8,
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
        groups: [
          `fever, feverish, febrile, pyrexia, pyrexial, rigors,
          high|raised|elevated|running|spiked|slight a? temp|temperature,
          have|got|had|with|and|ive|get|developed|plus|run a bit? of? a? temp|temperature,
          temp|temperature ... high|raised|elevated|spike|up|climbing|soaring,
          raging|roaring|soaring|burning|big|bad|terrible temp|temperature,
          boiling|burning|roasting to the? touch, body ... very|so|too|burning hot,
          fry an egg on my, shake|shiver uncontrollably|violently, nonstop shivering,
          spiked @feverReading, im|am|been|and|forehead|;|. is? burning up,
          shakes|shivers|shaking ... roasting|boiling|burning,
          the|have|got|with|and|shaking chills|shivers,
          forehead ... boiling|radiator|furnace|oven|stove|hot|burning|roasting|scorching|fire,
          hot to the? touch, hot and cold ;|.|and|all, chills and|;, teeth ... chatter,
          shiver|shivery|freezing ... sweat|sweaty|hot|boiling,
          hot|sweat|sweaty|boiling ... ... shiver|shivery|freezing`,
        ],
        unless: `weather, outside, oven, cook, heatwave, #97-99.9, #36-37.7 c|degrees,
          burning up my|into`,
      },
      {
        groups: [
          `temp|temperature|thermometer|mercury|t ... ... @feverReading,
          temp|temperature|thermometer ... ;|. ... @feverReading,
          @feverReading point? #1-9? f|c|degree|deg|celsius|fahrenheit|centigrade|temp|temperature,
          @feverReading and climbing|rising, @feverReading ... ... thermometer,
          running|spiked a|at|between|around? @feverReading ;|.|to|and|since|all|for|with`,
        ],
        unless: `weather, shade, outside, out there|here|today, oven, cook, heatwave, heat, sauna,
          bath, yogurt, yoghurt, kefir, ferment, brew, yoga, summer, humid, sun, tea`,
      },
      {
        groups: [
          `#38.1-41|#100.4-106 ;|.|and|this|since|now|last|tonight|today|with`,
          `hot, warm, shiver, shivery, chills, sweat, achy, burning, reading, forehead, flu`,
        ],
        unless: `im|am|age #38-41, weather, outside, heat`,
      },
      {
        groups: [
          `.|;|at|was|is|hit|its|reached|reads|says|to|with|of|around|about|got|showed|said|read|now|still
            #100.4-100.9|#101.1-101.9|#102.1-102.9|#103.1-103.9|#38.1-38.9|#39.1-39.9
            .|;|this|last|now|today|tonight|and|since|all|with`,
        ],
        unless: `weight, weigh, scale, weather, outside, bmi, waist`,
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
          `@absence|@difficulty ... keep|kept|hold|held ... ... down, @absence ... stay down|put,
          nothing stay inside|down, not even ... stay, keep|kept|hold nothing down,
          i @vomit it .|;|all|up|again|immediately, nothing stay in .|;|me|and, @vomit ;? so did,
          cracker|toast|sip|water|soup ... and it came straight|right? back,
          @meal ... @vomit ... ... water|tea, @absence ... keep|kept ... ... ... in|inside me|my,
          cant keep ... food|anything|water|fluid in,
          @absence|@difficulty ... hold|held|hang on|onto ... ... ... @fluid|food,
          every|each time i ... eat|drink|sip ... sick|@vomit, sick|@vomit within minutes|seconds,
          @absence|@difficulty ... keep|kept|hold ... @fluid|food|anything|thing in
            .|;|and|since|for|at|today, am|im sick after everything|anything|every,
          @vomit after ... everything|anything|every,
          cant ... tolerate|retain ... fluid|liquid|water|oral,
          everything|anything|whatever|water|sip|all|every ... ... come|came straight|right? back?
            up, everything|anything|whatever ... ... come|came straight|right back,
          water|sip|drink ... come|came straight|right? back,
          everything|anything|whatever|all ... eat|drink|sip|swallow ;? ... @vomit,
          @absence ... ... without @vomit, every time i eat|drink ... @vomit,
          even ... water|sip|fluid|liquid ... @vomit, @vomit ... even water|liquid|fluid,
          @vomit ... everything|nonstop|constantly|repeatedly|continuously,
          nonstop|constant|persistent|intractable|projectile|keep|kept @vomit,
          @vomit ... all day|night|morning|weekend, @vomit ... daily|regularly|frequently|often,
          @vomit ... @several|multiple time,
          @vomit ... every|most ... hour|minute|time|meal|day|morning|evening|night,
          @vomit ... #4+ time|x, @vomit x #4+,
          @vomit ... ;? ... fourth|fifth|sixth|seventh|eighth|ninth|tenth|th time, @vomit ... since`,
        ],
        unless: `keep ...
            cost|stress|weight|portion|@bloating|@gas|sugar|calorie|intake|noise|carb|@heartburn|symptom
            ... down, keep|kept come up`,
      },
      {
        groups: [
          `@vomit ... ... @twoDays, @twoDays of|with ... @vomit,
          @twoDays ... still|been|im|i ... @vomit, @twoDays @vomit, @vomit ... ;|. ... @twoDays now`,
        ],
        unless: `ago, once, came|come up`,
      },
      {
        groups: [
          `@vomit`,
          `@twoDays, @constant, still, again and again, over and over`,
        ],
        within: 8,
        unless: `@resolved, @routine, ago, once, came|come back? up,
          like|nearly|almost|might|gonna|could|to|of @vomit, hangover`,
      },
      {
        groups: [
          `@vomit the lot, @vomit it|them? all .|;|again|and, @vomit all of it|them,
          @vomit each|every ... 1|thing|drop|sip|bit,
          all|lot|everything|each|both ... came|come|comes straight|right? back|up,
          none ... stay|stayed, @absence stay|stayed in|down|with, straight|right back up|out,
          bounce, reject, refuse to stay, stay|stayed with me`,
          `@fluid, everything|anything i eat|drink|try,
          @abdomen|body ... reject|refuse everything|anything|all`,
        ],
        within: 16,
        unless: `acid, reflux, bounce back from|after`,
      },
      {
        groups: [
          `@vomit`,
          `countless, nothing left, bile, on the hour, round|around the clock,
          for|last|past #5+? hour, every half|#5-60, even ... @fluid, #4+ time|x`,
        ],
        within: 8,
        unless: `@resolved, once, ago, like|nearly|almost|might|gonna|could|to|of @vomit,
          came|come up, hangover`,
      },
      {
        groups: [`@meal ... come|came back up|out`, `@twoDays, @constant`],
        within: 10,
        unless: `@heartburn, @resolved`,
      },
      {
        groups: [
          `@fluid`,
          `@vomit it|them|that .|;|and|up|out|too|all, come|came straight|right back .|;|and|up|out,
          so has|did|does every, in ;? ... out the same way,
          it return immediately|instantly|straight,
          body|stomach ... refuse|reject everything|anything|all|even, reappear, come|came back out,
          wont stay, @vomit too|also .|;|and, same with all|every|any, wont go down`,
        ],
        within: 12,
        unless: `acid, reflux, @bloating|@pain ... come|came`,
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
          `severely|very|really|so|badly|seriously|extremely|dangerously dehydrated,
          barely|hardly|scarcely ... @urine, very little @urine, @urine very little, eye ... sunken,
          sunken eye, no tears`,
        ],
      },
      {
        groups: [
          `dehydrated, dehydration,
          mouth|tongue|lip ... dry|parched|cracked|sandpaper|cardboard|cotton,
          so|very|really|extremely thirsty, @absence ... @urine ... much, @dizzy, dry mouth,
          dizzy|lightheaded|headed ... stand|standing|stood, dark ... @urine, @urine ... dark|brown`,
          `@vomit, @diarrhea, stomach|this|tummy bug|flu, norovirus, gastro, food poisoning`,
        ],
        within: 20,
      },
      {
        groups: [
          `dark ... @urine, @urine ... dark|brown, dehydrated`,
          `@dizzy, weak, dry, parched, thirsty, hardly, barely, very little, only once`,
        ],
        within: 16,
      },
      {
        groups: [
          `@urine`,
          `hardly|barely any, only|just a trickle|dribble, only ... once today|since|all|in`,
        ],
        within: 10,
      },
      {
        groups: [
          `@urine ... ... color|colour of ... tea|cola|coke|whisky|whiskey|syrup|coffee,
          skin ... stay ... up|pinched|tented, skin tenting, too weak|sick|ill to drink,
          cant|havent ... drink|drunk ... anything|water|fluid ... @manyHours,
          cant even? drink anything|water .|;|at|now|without`,
        ],
      },
      {
        groups: [
          `@urine ... ...
            syrup|trickle|dribble|tablespoon|teaspoon|thimble|drops|orange|amber|concentrated,
          tiny|orange|little|scant|concentrated ... @urine, passing very little,
          1 ... @urine since|all|in, @dizzy ... standing|stand`,
          `lip ... split|cracked|dry, eye ... hollow|sunken,
          mouth|tongue ... dry|glued|sticky|stuck|parched|desert|sandpaper|leather, wrung|bone dry,
          wrung|dried out, thirsty, thirst, @vomit, @diarrhea, bug`,
        ],
        within: 16,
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
          `jaundice, icterus, icteric, i|im|ive|me|am ... look|turn|gone|going|become ... @yellow,
          im|am @yellow, im|am so|very|really|kinda|all|quite|a bit? @yellow, and look ... @yellow,
          @yellow tinge|tint|cast|hue`,
        ],
        unless: `@stool, @urine`,
      },
      {
        groups: [
          `@yellow, like custard|mustard, whites of my eyes`,
          `eye, eyeball, skin, face, complexion, whites, sclera, sclerae, palms, mirror,
          yellow all over, my body|color|colour, i look`,
        ],
        within: 7,
        unless: `stain, @yellow banana, banana skin, bruise`,
      },
      {
        groups: [
          `pale, clay, putty, chalky, white, grey, gray`,
          `@stool`,
          `@urine ... ... dark|brown|cola|coke|tea, dark|brown|cola|tea ... @urine`,
        ],
        within: 14,
      },
      {
        groups: [
          `look ... simpson|minion, @urine ... cola|coke|guinness,
          cola|coke|tea colored|coloured @urine,
          eye|eyeball|whites ... gone|turned|turning|look|are|is ...
            orange|golden|gold|lemon|mustard|amber,
          skin ... gone|turned|turning ... orange|golden|lemon|mustard, eye ... @absence white,
          tinge|tint|hue|cast ... ... skin|eye|whites,
          white|whites bit|part of my eye ... @absence|gone|turned|changed|look,
          @urine ... like ... tea|coffee|beer|ale`,
        ],
      },
      {
        groups: [
          `@stool is|was|are|were|has|have|look|turn|gone|went ...
            white|clay|putty|chalky|chalk|grey|gray|pale,
          white|clay|putty|chalky|grey|gray|pale colored|coloured? @stool`,
        ],
        unless: `speck, bit, seed, rice, bread, mucus, pale brown`,
      },
      {
        groups: [
          `itch, itchy`,
          `dark|brown ... @urine, @urine ... dark|brown|tea, pale|light ... @stool,
          @stool ... pale|light`,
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
      {
        groups: [
          `@diarrhea, watery, going|toilet|loo|bathroom ... #5+ time|x`,
          `@antibiotic`,
        ],
        within: 30,
        unless: `year ago, last year`,
      },
      { groups: [`c .? diff|difficile, cdiff`] },
      {
        groups: [
          `@antibiotic`,
          `explosive|urgent|foul|frequent|constant|nonstop|mushy ... @stool,
          @stool ... explosive|nonstop|constantly|foul|mush, running|rushing|dashing to ... @toilet,
          on the toilet|loo all, right|straight through me`,
        ],
        within: 30,
        unless: `@longPast`,
      },
    ],
  },
];
