import type { Remedy, RemedyOutcome } from './intakeAnswers.ts';

export const REMEDY_OUTCOME_LABELS: Record<RemedyOutcome, string> = {
  worsened: 'Made things worse',
  helped: 'Helped',
  no_effect: 'No change',
  stopped_early: 'A short try',
};

/** For a diet that the user must follow or has chosen, whatever it did for their symptoms. */
export const REQUIRED_DIET_INSIGHTS = {
  celiac:
    'With celiac disease, stay gluten-free however you feel. Tell your doctor about symptoms that continue.',
  wheat_allergy:
    'With your wheat allergy, keep avoiding wheat however your gut feels.',
  milk_allergy:
    'With your milk allergy, keep avoiding dairy however your gut feels.',
  vegan:
    'Your vegan diet has no dairy, so the symptoms you have now come from something else.',
};

export const REQUIRED_DIET_LABEL = 'Part of your diet';

/** What each outcome suggests. No text says to take or restart a remedy: the plan decides what is safe. */
export const REMEDY_INSIGHTS: Record<Remedy, Record<RemedyOutcome, string>> = {
  probiotics: {
    worsened:
      'Added bacteria do not suit everyone, and you do not need them for a healthy gut.',
    helped:
      'Effects differ from strain to strain, so make a note of the product that worked.',
    no_effect:
      'You gave them a fair try. Studies show mixed results too, so you are far from alone.',
    stopped_early:
      'They can take a month or more to show an effect, so yours is still an open question.',
  },
  psyllium: {
    worsened:
      'Even a gentle fiber can be too much for some people. That does not rule out fiber from food.',
    helped: 'That suggests your gut responds well to soluble fiber.',
    no_effect:
      'A month without change is a fair try. Fibers differ, so that does not rule out other kinds.',
    stopped_early: 'Under four weeks of psyllium is too short to judge.',
  },
  inulin: {
    worsened:
      'It ferments fast and makes a lot of gas. Look for it on labels as chicory root.',
    helped:
      'Many people find it gassy, so your gut may handle fermentable fiber better than most.',
    no_effect:
      'It feeds gut bacteria but often does little for discomfort, so this is no surprise.',
    stopped_early:
      'There is little reason to try for longer, since it often adds gas.',
  },
  peppermint_oil: {
    worsened:
      'It also relaxes the valve above the stomach, one reason it does not suit everyone.',
    helped:
      'It relaxes gut muscle, so tension there may be part of what you feel.',
    no_effect:
      'It mainly eases muscle spasms, so those may play only a small part for you.',
    stopped_early:
      'It works mostly on cramps, which come and go, so a short try is hard to read.',
  },
  magnesium: {
    worsened:
      'It draws water into the bowel, which can tip into cramps or urgency.',
    helped:
      'It softens stools by drawing in water, which may be why you felt better.',
    no_effect:
      'It usually acts within days, so a month was long enough to know.',
    stopped_early:
      'Forms and amounts vary a lot, so one short try does not settle it.',
  },
  ginger: {
    worsened:
      'Natural does not always mean gentle. It can irritate a sensitive stomach.',
    helped:
      'It acts mostly on the stomach, a hint that some of your discomfort starts high up.',
    no_effect:
      'It has been studied mostly for nausea, and even there it does not help everyone.',
    stopped_early:
      'Teas, chews and capsules differ widely in strength, so a brief try says little.',
  },
  digestive_enzymes: {
    worsened:
      'Blends mix many ingredients, so it is hard to know which one disagreed with you.',
    helped:
      'Each enzyme works on one part of food, so the label may hold a clue to what bothers you.',
    no_effect:
      'Most people make enough of their own, and the evidence for broad blends is thin.',
    stopped_early:
      'They only work when matched to the right food, so more time alone may not have helped.',
  },
  low_fodmap: {
    worsened:
      'It is a demanding diet that can cut fiber too. More restriction is unlikely to be your answer.',
    helped:
      'Some fermentable foods may bother you, but probably not all. The strict stage is meant to be short.',
    no_effect:
      'That took real effort, and it suggests fermentable foods are not your main trigger.',
    stopped_early:
      'It is hard to keep up on your own, and a short run can miss a real effect.',
  },
  dairy_free: {
    worsened:
      'Some substitutes contain gums or added fiber that can upset the gut more than milk does.',
    helped:
      'Lactose may play a part. Many people who react to it can still manage small amounts.',
    no_effect:
      'A month without dairy changed nothing, which makes it a less likely trigger.',
    stopped_early:
      'A short break from dairy neither clears it nor points to it.',
  },
  gluten_free: {
    worsened:
      'Gluten-free products are often low in fiber and high in gums, which may not suit you.',
    helped:
      'Ask a doctor about a celiac test. It is only reliable while you are eating gluten.',
    no_effect:
      'Weeks without gluten brought no relief, so it is less likely to be behind this.',
    stopped_early:
      'That was too brief to tell. Ask a doctor about a celiac test before you try again.',
  },
};
