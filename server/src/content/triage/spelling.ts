/** The words that a typo is corrected to. */
export const SPELLING_TARGETS = `agony, anemia, anemic, anything, appetite, belly, black, blacked,
  bleeding, bloated, bloating, blood, bloody, bowel, breath, breathe, breathing, changed, chest,
  choking, clothes, clots, coffee, confused, constant, cramping, cramps, crushing, diabetes,
  diarrhea, diarrhoea, dizzy, doubled, dropped, everything, extreme, eyeballs, fainted, fainting,
  fatigue, fever, feverish, floor, fluids, grounds, havent, heartburn, heavy, horrible, hurting,
  hurts, intense, lightheaded, losing, months, myself, night, painful, paper, passed, pooping,
  pounds, pressure, puked, puking, rectal, rectum, severe, shivering, sleeping, stabbing, sticky,
  stool, stools, stuck, sudden, suddenly, suicide, swallow, swallowed, sweating, swelling, swollen,
  tablets, tarry, terrible, threw, throat, throwing, tight, tightness, toilet, tongue, touch,
  trouble, trying, tummy, urine, vomit, wakes, waking, water, weeks, weight, wheezing, wiped,
  without, worst, yellow, yellowish`;

/** Spelling targets that also match by sound. */
export const PHONETIC_TARGETS = `abdomen, abdominal, agonizing, ambulance, anaphylaxis, antibiotics,
  appendicitis, appendix, collapsed, consciousness, constipated, constipation, dehydrated, diabetic,
  difficulty, disoriented, excruciating, exhausted, hemorrhage, ibuprofen, jaundice, jaundiced,
  overdose, overdosed, paracetamol, pregnant, stomach, suicidal, swallowing, temperature,
  thermometer, unbearable, unconscious, unexplained, vomited, vomiting`;

/** Real words that are within correction distance of a target, and that no rule lists. */
export const CORRECTLY_SPELLED_WORDS = `ambiance, barley, beating, blending, blond, bloom, boating,
  bold, breach, breeding, brood, broody, bully, camping, camps, carp, carving, changer, charged,
  cheat, chess, chowing, cloth, concessions, confuse, conscientious, consensus, constituted,
  cramming, crest, dehydrator, diary, dirtied, doubted, dropper, excited, exhaust, fainter, fiver,
  flour, gaps, haven, hunting, hunts, incense, lighthearted, loving, moths, overdoes, overdone,
  overheads, overjoyed, overrides, overused, paler, paused, peking, pots, quiet, recital, rental,
  saddle, sadly, seeping, selling, shoveling, sing, snuck, spelling, spilt, stinky, stock, stoop,
  struck, stunk, suck, swearing, sweeping, systemic, temperate, threat, torch, touchy, tough,
  toying, trail, tying, unbeatable, unbreakable, unconsciously, uniqueness, unknowns, unreadable,
  wafer, wages, waiter, waning, waves, waving, wurst`;
