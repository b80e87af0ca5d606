import type { AnswerRule, SignalKey } from './answerRules.ts';
import type { FocusAreaKey } from './focusAreas.ts';

interface FocusAreaRules {
  /** The area is never chosen for a user with this signal. */
  unsafeWith?: SignalKey;
  /**
   * The first match gives the area its reason and its weight. A weight of 100 is a safety
   * matter. Those from 80 address a main symptom, from 50 a habit or a suspect, and
   * those below 50 complete the top three.
   */
  reasons: (AnswerRule & { weight: number })[];
}

export const FOCUS_AREA_RULES: Record<FocusAreaKey, FocusAreaRules> = {
  gentle_fiber: {
    unsafeWith: 'fiber_unsafe',
    reasons: [
      {
        weight: 70,
        requires: ['alternating_stools'],
        excludes: ['bowel_symptom'],
        text: 'Your stools vary from day to day, and soluble fiber can even them out.',
      },
      {
        weight: 70,
        requires: ['hard_stools'],
        excludes: ['bowel_symptom', 'bloating_or_gas'],
        text: 'A little more soluble fiber can make your stools easier to pass.',
      },
      {
        weight: 90,
        requires: ['hard_stools', 'inulin_worsened'],
        text: 'Inulin made things worse, so we use a gentler kind of fiber.',
      },
      {
        weight: 90,
        requires: ['hard_stools', 'bloating_or_gas'],
        text: ({ hardStools }) =>
          `Soluble fiber can ease ${hardStools}, and starting small limits extra gas.`,
      },
      {
        weight: 90,
        requires: ['hard_stools'],
        text: ({ hardStools }) =>
          `Soluble fiber holds water, which can ease your ${hardStools}.`,
      },
      {
        weight: 88,
        requires: ['alternating_stools'],
        text: 'You get both slow and loose days, and soluble fiber can even them out.',
      },
    ],
  },
  bowel_routine: {
    reasons: [
      {
        weight: 86,
        requires: ['hard_stools', 'fiber_unsafe'],
        text: ({ hardStools }) =>
          `Going at a regular time can ease your ${hardStools}.`,
      },
      {
        weight: 84,
        requires: ['alternating_stools', 'fiber_unsafe'],
        text: 'You get both slow and loose days, so we start with a regular time to go.',
      },
      {
        weight: 72,
        requires: ['hard_stools', 'morning'],
        text: 'Mornings are hard for you, but they are also when the bowel is most ready to move.',
      },
      {
        weight: 62,
        requires: ['hard_stools'],
        text: ({ hardStools }) =>
          `With ${hardStools}, an unhurried time to go each day can mean less straining.`,
      },
      {
        weight: 62,
        requires: ['alternating_stools'],
        text: 'A set time to go can make your changing pattern easier to predict.',
      },
    ],
  },
  firmer_stools: {
    reasons: [
      {
        weight: 100,
        requires: ['loose_stools', 'antibiotic'],
        text: 'Loose stools while you take an antibiotic are worth a call to your doctor today.',
      },
      {
        weight: 70,
        requires: ['loose_stools'],
        excludes: ['bowel_symptom'],
        text: 'Your stools run loose, and a few simple changes can give them more form.',
      },
      {
        weight: 90,
        requires: ['loose_stools', 'morning'],
        text: 'You feel worse in the morning, and firmer stools can make it easier to get out the door.',
      },
      {
        weight: 90,
        requires: ['loose_stools'],
        text: 'Loose stools can take over your day, so steadying them is a priority.',
      },
    ],
  },
  meal_rhythm: {
    reasons: [
      {
        weight: 77,
        requires: ['skipped_meals', 'late_meals'],
        text: 'You often skip meals and eat late, and digestion does best on a schedule.',
      },
      {
        weight: 76,
        requires: ['skipped_meals', 'nausea'],
        text: 'You often skip meals, and an empty stomach can add to nausea.',
      },
      {
        weight: 76,
        requires: ['late_meals', 'heartburn'],
        text: 'You eat late, and a full stomach at bedtime makes heartburn more likely.',
      },
      {
        weight: 68,
        requires: ['skipped_meals'],
        text: 'You often skip meals, which can make the next one a lot to digest.',
      },
      {
        weight: 66,
        requires: ['late_meals'],
        text: 'You eat late, which leaves little time to digest before bed.',
      },
      {
        weight: 46,
        requires: ['nausea'],
        text: 'Your nausea may ease when your stomach is never very empty or very full.',
      },
      {
        weight: 44,
        requires: ['heartburn'],
        text: 'Evenly spaced meals keep your stomach from overfilling and pushing acid up.',
      },
      {
        weight: 44,
        requires: ['alternating_stools'],
        text: 'Eating at similar times each day gives your irregular digestion a steady cue.',
      },
      {
        weight: 42,
        requires: ['loose_stools'],
        text: 'Large meals can hurry a fast gut, so we spread yours through the day.',
      },
      {
        weight: 40,
        requires: ['pain'],
        text: ({ pain }) => `Long gaps and big meals can both set off ${pain}.`,
      },
      {
        weight: 30,
        requires: ['hard_stools'],
        text: 'Each meal nudges a slow bowel along, so regular ones work in your favor.',
      },
    ],
  },
  slower_eating: {
    reasons: [
      {
        weight: 75,
        requires: ['fast_eating', 'bloating_or_gas'],
        text: ({ bloatingOrGas }) =>
          `You eat quickly, and swallowed air can mean more ${bloatingOrGas}.`,
      },
      {
        weight: 72,
        requires: ['fast_eating', 'after_meals'],
        text: 'You eat quickly and feel worse after meals. The two may be linked.',
      },
      {
        weight: 60,
        requires: ['fast_eating'],
        text: 'You eat quickly, which gives your stomach a lot to handle at once.',
      },
      {
        weight: 52,
        requires: ['after_meals'],
        text: 'You feel worse after meals, and pace is the easiest part of a meal to change.',
      },
      {
        weight: 42,
        requires: ['bloating_or_gas'],
        text: ({ bloatingOrGas }) =>
          `Slower bites mean you swallow less air, a common source of ${bloatingOrGas}.`,
      },
      {
        weight: 41,
        requires: ['heartburn'],
        text: 'A slower pace lets you notice you are full before heartburn starts.',
      },
      {
        weight: 41,
        requires: ['nausea'],
        text: 'Small, slow bites are easier on your stomach when it feels queasy.',
      },
      {
        weight: 32,
        requires: ['loose_stools'],
        text: 'A calm meal is less likely to send you rushing to the bathroom.',
      },
    ],
  },
  hydration: {
    unsafeWith: 'fluids_unsafe',
    reasons: [
      {
        weight: 78,
        requires: ['low_fluids', 'hard_stools'],
        text: 'You drink little water, and stools need it to stay soft.',
      },
      {
        weight: 78,
        requires: ['low_fluids', 'loose_stools'],
        text: 'You drink little water, and loose stools take more out of you.',
      },
      {
        weight: 56,
        requires: ['low_fluids'],
        text: 'You drink little water, and a few more cups is an easy place to start.',
      },
      {
        weight: 48,
        requires: ['loose_stools'],
        text: 'You lose extra water on loose days, and it needs replacing.',
      },
    ],
  },
  gentler_drinks: {
    reasons: [
      {
        weight: 100,
        requires: ['alcohol', 'pregnant'],
        text: 'No amount of alcohol is known to be safe in pregnancy. Your doctor can help you stop.',
      },
      {
        weight: 76,
        requires: ['carbonated_drinks', 'bloating_or_gas'],
        text: 'You have fizzy drinks most days, and those bubbles end up in your gut.',
      },
      {
        weight: 76,
        requires: ['high_caffeine', 'loose_stools'],
        text: 'You drink a lot of caffeine, which can speed up a gut that is already quick.',
      },
      {
        weight: 73,
        requires: ['alcohol', 'heartburn'],
        text: 'You drink alcohol most weeks, and it relaxes the valve that holds acid down.',
      },
      {
        weight: 72,
        requires: ['high_caffeine', 'heartburn'],
        text: 'You drink a lot of caffeine, a common heartburn trigger.',
      },
      {
        weight: 72,
        requires: ['carbonated_drinks', 'heartburn'],
        text: 'You have fizzy drinks most days, and the bubbles can push acid upward.',
      },
      {
        weight: 57,
        requires: ['high_caffeine'],
        text: 'You drink a lot of caffeine, which can unsettle a sensitive gut.',
      },
      {
        weight: 55,
        requires: ['alcohol'],
        text: 'You drink alcohol most weeks, and your gut may still feel it the next day.',
      },
      {
        weight: 53,
        requires: ['carbonated_drinks'],
        text: 'You have fizzy drinks most days, and still ones are easier on the stomach.',
      },
    ],
  },
  movement: {
    reasons: [
      {
        weight: 74,
        requires: ['low_activity', 'hard_stools'],
        text: 'You sit for most of the day, and your gut moves more when you do.',
      },
      {
        weight: 71,
        requires: ['low_activity', 'bloating_or_gas'],
        text: 'You sit for most of the day, and walking helps trapped gas move along.',
      },
      {
        weight: 69,
        requires: ['evening', 'bloating_or_gas'],
        text: ({ bloatingOrGas }) =>
          `Evenings are hard for you, and a walk after dinner can ease ${bloatingOrGas}.`,
      },
      {
        weight: 58,
        requires: ['after_meals', 'bloating_or_gas'],
        text: ({ bloatingOrGas }) =>
          `A short walk after eating can ease ${bloatingOrGas} when you need it most.`,
      },
      {
        weight: 56,
        requires: ['low_activity'],
        text: 'You sit for most of the day, and even short walks support digestion.',
      },
      {
        weight: 45,
        requires: ['hard_stools'],
        text: 'A daily walk is one of the simplest ways to get a slow gut going.',
      },
      {
        weight: 43,
        requires: ['bloating_or_gas'],
        text: 'A short walk helps gas pass through before it builds up.',
      },
      {
        weight: 36,
        requires: ['alternating_stools'],
        text: 'Walking helps on your slow days without overdoing it on the loose ones.',
      },
      {
        weight: 34,
        requires: ['pain'],
        text: 'Regular, easy walks can make an achy belly less sensitive over time.',
      },
    ],
  },
  stress: {
    reasons: [
      {
        weight: 85,
        requires: ['under_stress', 'high_stress'],
        text: 'Your stress is running high, and you have noticed that your gut feels it.',
      },
      {
        weight: 74,
        requires: ['under_stress'],
        text: 'You feel worse under stress, and calming the body can calm the gut.',
      },
      {
        weight: 64,
        requires: ['high_stress'],
        text: 'Your stress is running high, which can make the gut more sensitive.',
      },
    ],
  },
  sleep: {
    reasons: [
      {
        weight: 73,
        requires: ['short_sleep', 'low_energy'],
        text: 'You sleep less than seven hours and your energy is low. Rest helps your gut too.',
      },
      {
        weight: 59,
        requires: ['short_sleep'],
        text: 'You sleep less than seven hours, and symptoms often feel worse after a short night.',
      },
    ],
  },
  reflux_comfort: {
    reasons: [
      {
        weight: 89,
        requires: ['heartburn', 'evening'],
        text: 'You get heartburn and feel worse in the evening, so the hours before bed matter most.',
      },
      {
        weight: 88,
        requires: ['heartburn', 'after_meals'],
        text: 'You get heartburn and feel worse after meals, when staying upright helps most.',
      },
      {
        weight: 87,
        requires: ['heartburn'],
        text: 'Simple changes in timing and posture can ease your heartburn.',
      },
    ],
  },
  cramp_relief: {
    reasons: [
      {
        weight: 92,
        requires: ['marked_pain', 'doctor_visit'],
        text: 'Pain as strong as yours needs a doctor. Until then, simple comfort comes first.',
      },
      {
        weight: 81,
        requires: ['pain', 'doctor_visit'],
        text: ({ pain }) =>
          `Until a doctor has seen you about your ${pain}, simple comfort comes first.`,
      },
      {
        weight: 92,
        requires: ['marked_pain'],
        text: 'With pain as strong as yours, day-to-day comfort is a priority.',
      },
      {
        weight: 81,
        requires: ['pain'],
        text: ({ pain }) =>
          `Helping the gut muscle relax can take the edge off your ${pain}.`,
      },
    ],
  },
  nausea_relief: {
    reasons: [
      {
        weight: 89,
        requires: ['nausea', 'pregnant'],
        text: 'You feel queasy and you are pregnant, so we keep to the gentlest steps.',
      },
      {
        weight: 87,
        requires: ['nausea', 'morning'],
        text: 'You get nausea and mornings are hard, so a gentle start to the day matters.',
      },
      {
        weight: 86,
        requires: ['nausea'],
        text: 'Nausea makes every other change harder, so we work on yours early.',
      },
    ],
  },
  gas_reduction: {
    reasons: [
      {
        weight: 65,
        requires: ['bloating_or_gas', 'hard_stools'],
        text: ({ bloatingOrGas }) =>
          `While things get moving, small changes can leave you with less ${bloatingOrGas}.`,
      },
      {
        weight: 88,
        requires: ['marked_bloating_or_gas'],
        text: ({ markedBloatingOrGas }) =>
          `You are putting up with a lot of ${markedBloatingOrGas}, so relief is high on the list.`,
      },
      {
        weight: 80,
        requires: ['bloating_or_gas'],
        text: ({ bloatingOrGas }) =>
          `Small changes around meals can leave you with less ${bloatingOrGas}.`,
      },
    ],
  },
  dairy_tolerance: {
    unsafeWith: 'restriction_unsafe',
    reasons: [
      {
        weight: 78,
        requires: ['testable_dairy', 'loose_stools'],
        text: 'You suspect dairy, and its lactose can loosen stools. A short test can tell you more.',
      },
      {
        weight: 77,
        requires: ['testable_dairy', 'bloating_or_gas'],
        text: 'You suspect dairy. Most people can handle some, so we look for your amount.',
      },
      {
        weight: 61,
        requires: ['testable_dairy'],
        text: 'You suspect dairy, and a short test beats giving it up on a hunch.',
      },
    ],
  },
  food_triggers: {
    unsafeWith: 'restriction_unsafe',
    reasons: [
      {
        weight: 75,
        requires: ['testable_foods', 'testable_wheat'],
        text: ({ foods }) =>
          `You suspect ${foods}. Ask about a celiac test before you cut back on wheat.`,
      },
      {
        weight: 77,
        requires: ['testable_foods', 'after_meals'],
        text: ({ foods }) =>
          `You suspect ${foods}, and feeling worse after meals makes that worth testing.`,
      },
      {
        weight: 74,
        requires: ['testable_foods'],
        text: ({ foods }) =>
          `You suspect ${foods}, so we test before you give anything up for good.`,
      },
    ],
  },
};
