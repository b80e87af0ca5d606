/** The words that a typo is corrected to. */
export const SPELLING_TARGETS = `abdomen, abdominal, agonizing, agony, ambulance, anaphylaxis,
  anemia, anemic, antibiotics, anything, appendix, appetite, belly, black, blacked, bleeding,
  bloated, bloating, blood, bloody, bowel, breath, breathe, breathing, changed, chest, clothes,
  clots, coffee, collapsed, confused, consciousness, constant, constipated, constipation, cramping,
  cramps, crushing, dehydrated, diabetes, diabetic, diarrhea, diarrhoea, difficulty, disoriented,
  dizzy, doubled, dropped, everything, excruciating, exhausted, extreme, fainted, fatigue, fever,
  feverish, floor, grounds, havent, heartburn, heavy, horrible, hurting, hurts, intense, jaundice,
  lightheaded, losing, months, myself, night, overdose, painful, paper, passed, pooping, pounds,
  pregnant, pressure, puked, puking, rectal, rectum, severe, shivering, stabbing, sticky, stomach,
  stool, stools, stuck, sudden, suddenly, suicidal, suicide, swallow, swallowing, sweating,
  swelling, swollen, tarry, temperature, terrible, thermometer, threw, throat, throwing, tight,
  tightness, toilet, tongue, touch, trouble, trying, tummy, unbearable, unconscious, unexplained,
  urine, vomit, vomited, vomiting, wakes, waking, water, weeks, weight, wheezing, wiped, without,
  worst, yellow`;

/** Real words that are within correction distance of a target, and that no rule lists. */
export const CORRECTLY_SPELLED_WORDS = `ambiance, barley, beating, blending, blond, bloom, boating,
  bold, breach, breeding, brood, broody, bully, camping, camps, carp, carving, changer, charged,
  cheat, chess, cloth, confuse, cramming, crest, dehydrator, diary, doubted, dropper, exhaust,
  fainter, fiver, flour, gaps, haven, hunting, hunts, incense, lighthearted, loving, moths,
  overdone, paler, paused, pots, quiet, recital, rental, selling, shoveling, sing, snuck, spelling,
  spilt, stinky, stock, stoop, struck, stunk, suck, swearing, threat, torch, touchy, tough, toying,
  trail, tying, unbeatable, wafer, wages, waiter, waning, waves, waving, wurst`;
