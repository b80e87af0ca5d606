/** The words that a typo is corrected to. */
export const SPELLING_TARGETS = `abdomen, abdominal, agony, anaphylaxis, anemia, anemic, antibiotics, anything, appetite,
  black, bleeding, bloated, bloating, blood, bloody, bowel, breath, breathe, breathing, cant, chest, clots, coffee,
  collapsed, confused, consciousness, constant, constipated, constipation, cramps, crushing, dehydrated, diabetes,
  diabetic, diarrhea, diarrhoea, difficulty, disoriented, dizzy, down, excruciating, exhausted, extreme, eyes, fainted, fever, food,
  grounds, havent, heartburn, hurts, intense, jaundice, keep, losing, lost, lump, months, myself, night, overdose, pain, painful, paper, passed,
  poop, pounds, pregnant, pressure, rectal, rectum, severe, stabbing, sticky, stomach, stool, stools, stuck, sudden, suicidal,
  suicide, swallow, swallowing, swelling, swollen, tarry, temperature, thermometer, threw, throat, throwing, tight,
  toilet, tongue, touch, trouble, trying, unbearable, unconscious, urine, vomit, vomited, vomiting, water, weeks, weight, without, worst, yellow`;

/** Real words that are within correction distance of a target, and that no rule lists. */
export const CORRECTLY_SPELLED_WORDS = `appetizer, beating, beeping, blaming, blasting, blazing, blending, blessing, block, blond, bloom, blowing, boating, boosting, breach, breeding, brood, broody, camps, cheat, chess, clamps, cloth, confessed, confined, confuse, consent, consultant, consumed, contact, content, crest, crossing, cruising, crunching, dehydrator, diameter, dietetic, diuretic, exhaust, fainter, fiver, haven, hunts, incense, loving, moths, overcome, overdo, overdone, overuse, paler, paused, pleasure, presume, recital, rental, selling, spelling, spilling, stack, stalling, staring, stating, stealing, stinky, stock, stoop, struck, stunk, suck, swearing, sweeping, swirling, thawing, threat, thriving, throbbing, torch, tough, toying, tying, unbeatable, voting, wafer, waiter, weigh, wurst`;
