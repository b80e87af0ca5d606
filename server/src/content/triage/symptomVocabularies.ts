import type { Vocabularies } from './types.ts';

/** Word groups that the symptom rules share. */
export const SYMPTOM_VOCABULARIES: Vocabularies = {
  // Body
  '@abdomen': `stomach, belly, tummy, tum, abdomen, abdominal, abdo, abd, gut, insides, intestine, navel, bellybutton,
    pelvis, pelvic, epigastric, epigastrium, quadrant, rlq, ruq, llq, luq, iliac fossa, flank, midsection, my middle|side,
    lower|upper right|left, right|left hand? side, under|below my|the right|left? rib|ribcage, l|r|left|right|1 side, tummie`,
  '@otherBodyPart': `head, headache, migraine, knee, ankle, foot, feet, toe, leg, hip, shoulder, neck, wrist, elbow, finger,
    thumb, tooth, teeth, gum, ear, nose, nosebleed, muscle, lower back, back pain|ache, sciatica`,
  '@chest': `chest, breastbone, breast bone, sternum, substernal, retrosternal`,
  '@throat': `throat, gullet, esophagus, oesophagus, food|wind pipe, windpipe, airway`,
  '@anus': `anus, anal, rectum, rectal, rectally, bum, butt, butthole, bottom, backside, arse, ass, asshole,
    back passage|end, rear end?, my behind, down there|below, hemorrhoid, haemorrhoid, piles, pr`,
  '@menstruation': `period, menstrual, menstruation, menstruating, cycle, tampon, time of the month, pms`,

  // Stool, urine and vomit
  '@diarrhea': `diarrhea, the runs|trots|squits|squirts|shits, loose|watery|liquid|runny ... stool|poo|poop|motion|bowel|bm|shit|tummy,
    stool|poo|poop|motion|bowel|bm|shit ... loose|watery|liquid|runny, pooping|pooing|shitting water, type|bristol 6|7, going|go|went|toilet|loo|bathroom ... #5+ time|x a|per|/|every day, cant get off the toilet|loo, cant leave the toilet|loo|bathroom, living|live|glued on|in|to the toilet|loo|bathroom, loose|watery x, pure|all|just liquid, running stomach|tummy, keep|constantly|been running|rushing to the toilet|loo|bathroom, stool|poo|poop|motion ... like water`,
  '@stool': `stool, poop, poo, pooh, poopy, shit, shite, shat, crap, turd, dump, feces, faeces, fecal, faecal, bm, bowel, motion,
    movement, number 2|twos, defecate, defecation, excrement, deuce, dookie, caca, kaka, potty, my business, @diarrhea,
    what came|come out`,
  '@toilet': `toilet, loo, lavatory, bathroom, restroom, washroom, wc, bog, the bowl|pan|john|paper|water, tissue, tp, wipe,
    flush, underwear, knickers, undies`,
  '@gas': `gas, wind, fart, flatus, toot`,
  '@urine': `pee, peed, wee, weed, urine, urinate, urination, piss, pass water, empty my bladder, void, spend|spent a penny, passed water, make water, pipi, tinkle`,
  '@vomit': `vomit, vomitus, vom, puke, barf, spew, hurl, chunder, upchuck, yak, emesis, retch, heave,
    throw|threw|thrown|chuck|bring|brought it|that|everything? back? up, throwup, been|being|was|be|getting violently? sick,
    my|the sick, sicked up, came|come back? up, sick #2+|twice, for|in|of sick`,
  '@constipation': `constipated, constipation, backed|blocked|bunged up`,
  '@bloating': `bloat, distended, distension, distention, swollen|swelling ... @abdomen, @abdomen ... swollen|swell|bigger`,
  '@heartburn': `heartburn, reflux, indigestion, acid, acidity, dyspepsia, gerd`,

  // Appearance
  '@blood': `blood, bleed, bled, bloodstained, bloodied, hemorrhage, haemorrhage, clot`,
  '@red': `red, reddish, crimson, scarlet, maroon, burgundy, pink, pinkish, wine|rust colored|coloured, bloody`,
  '@black': `black, blackish, tar, tarry, tarlike, coal, ink, inky, asphalt, tarmac, molasses, treacle, motor|engine oil`,
  '@yellow': `yellow, yellowish, yellowy, yellower`,
  '@redFood': `beet, beetroot, borscht, dragon fruit, dragonfruit, velvet, food dye|coloring|colouring, cheetos, takis, tomato skin`,

  // Pain
  '@pain': `pain, painful, hurt, ache, achy, cramp, crampy, sore, soreness, spasm, stomachache, bellyache, tummyache,
    colic, tender, tenderness, agony, gripe`,
  '@abdominalPain': `@abdomen ... @pain, @pain ... ... @abdomen, stomachache, bellyache, tummyache, cramp`,
  '@severe': `severe, severely, excruciating, agonizing, agonising, unbearable, unbearably, intolerable, intense, extreme,
    extremely, blinding, searing, crippling, debilitating, horrendous, horrific, violent, tearing, ripping, insane,
    unreal, unbelievable, indescribable, acute, very|too strong, very very, tremendous, immense, unrelenting,
    off the charts|scale, through the roof`,
  '@strong': `@severe, really|very|so|too|pretty|super|quite|seriously bad|badly|painful|sharp|strong|much, terrible, terribly, awful, horrible,
    dreadful, brutal, vicious, savage, ferocious, fierce, wicked, serious, sharp, strong, a lot, like hell|crazy|mad`,
  '@strongPain': `@strong @abdomen? pain|stomachache, @abdomen|pain ... hurt|ache|pain|is|was|so|got|gets ... @strong, pain @strong, lot of pain, @abdomen ... killing me`,
  '@shockSign': `clammy, cold sweat, sweating buckets|cold, drenched, heart|pulse ... racing|pounding|hammering|fast, palpitation, tachycardia, ashen, as a sheet|ghost, gone grey|gray`,
  '@dizzy': `dizzy, dizziness, faint, lightheaded, light headed, lightheadedness, woozy, giddy, wobbly, room|head ... spin|spun|swim`,
  '@mild': `mild, mildly, slight, slightly, minor, a little|bit|touch, twinge, niggle, manageable, #0-5 / 10, #0-5 out of 10`,
  '@improved': `better, improve, improvement, eased, settled, gone now, went away, calmed, cleared, resolved, helped, less,
    fewer, no longer|more, it passed, fine now, relief, relieved, stopped`,
  '@highScore': `#8-15 /|of|outta|on|over 10, #8-15 out of? 10, #8-10 on a|the ... scale`,

  // Ability and frequency
  '@difficulty': `cant, trouble, difficulty, difficult, hard|harder to|time, struggle, problem, barely, hardly, scarcely, fight to|for, effort to`,
  '@absence': `cant, no, not, havent, hasnt, didnt, nothing, without, zero, stopped, nor, neither, dont, isnt, wont, doesnt`,
  '@constant': `constant, constantly, persistent, persistently, persist, continuous, continuously, nonstop, daily, nightly, everyday,
    permanent, permanently, relentless, every single? day|night, most days|nights, all the time, always, day and night,
    24 / 7, straight, in a row, @unrelieved`,
  '@unrelieved': `@absence ever|really? go|goes|going|gone away|down, never ever|really? go|goes away|down,
    @absence shift|settle|improve|ease|budge|clear, @absence getting any? better, getting|got|gotten steadily? worse, worse and worse, worsening`,
  '@unexplained': `unexplained, unintentional, unintentionally, unintended, involuntary, unexpected, unexpectedly, unplanned,
    @absence ... try|trying|meaning|mean|dieting|diet|reason|explanation|effort|purpose|wanting|intending|explain,
    unsure why|how, @absence ... change, eat ... same|normal|normally|usual|plenty|more|loads|fine, despite, somehow`,

  // Durations
  '@several': `few, several, many, some, couple of?`,
  '@threeWeeks': `#3+|few|several|many|third|fourth|fifth|sixth +|straight|whole|solid|full? week|wk, #20+ day, for|in weeks|ages, weeks now|and,
    a|#1+|@several|for|past|last|this|all|whole|in|recent month|mo, months, week #3+ of,
    since last|early|about|the? january|february|march|april|may|june|july|august|september|october|november|december,
    since last|early|before|the? christmas|easter|thanksgiving|halloween|summer|spring|autumn|fall|winter`,
  '@oneWeek': `@threeWeeks, #7+ straight|whole|full|th? day|d, for|over|than|nearly|almost|about|been|past a|the? week, a week now|and|straight,
    #1+|@several|second|past week|wk, fortnight, day #7+, eighth|ninth|tenth day, since last week`,
  '@twoDays': `@oneWeek, #2+|@several|third|fourth|fifth straight|whole|full|rd|th? day|night|d, #36+ hour|hr|h, for|in days, days now,
    day #3+, all week|weekend, since last|the? monday|tuesday|wednesday|thursday|friday|saturday|sunday|weekend|mon|tue|tues|wed|thurs|fri|sat|sun`,
  '@manyHours': `@twoDays, #8+ hour|hr|h, all day, since, today, in|for a|over ... day, in|for hours`,
  '@night': `night, nightly, nighttime, overnight, midnight, nocturnal, sleep, asleep, #1-4 am, #1-4 a . m, #1-4 in the morning,
    at|around #1-4, small|early|wee hours`,

  // Measurements
  '@feverReading': `#38-43, #100-108, hundred and? #1-6, 1 oh|o #1-6`,
  '@weightAmount': `#5+ pound|lb, #3+ kg|kilo|kilogram, a|#1+ stone, #1+ st, a|#1+|@several dress|pant|trouser|belt|clothing|jean? size|notch|hole,
    #5+ %|percent of? my? body? weight`,
  '@clothes': `clothes, clothing, trousers, pants, jeans, skirt, dress, belt, ring, suit, waistband, wardrobe`,
  '@meal': `food, meal, bread, meat, steak, chicken, rice, toast, solid, bite, mouthful, sandwich, dinner, lunch, breakfast, things, everything`,
  '@medicine': `pill, tablet, capsule, med, medicine, medication, painkiller, laxative, tylenol, paracetamol, acetaminophen, ibuprofen,
    advil, aspirin, naproxen, imodium, loperamide, codeine, antidepressant, xanax, benadryl, senna, dulcolax`,
};
