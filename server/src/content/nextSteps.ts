import type { AnswerRule } from './answerRules.ts';
import type { RemedyOutcome, WarningSign } from './intakeAnswers.ts';
import type { PictureKey } from './pictures.ts';

interface TipRule extends AnswerRule {
  title: string;
  pictureKey: PictureKey;
}

/** The first match wins. A tip adds no food or supplement and removes no food, so it suits every diet and allergy. */
export const TIP_RULES: TipRule[] = [
  {
    requires: ['marked_pain'],
    title: 'Rest with some warmth',
    pictureKey: 'relieved-face',
    text: 'Hold a warm heating pad over your clothes for 15 minutes while you are awake. If the pain turns sudden or severe, get medical care right away.',
  },
  {
    requires: ['heartburn', 'late_meals'],
    title: 'Have dinner a little earlier',
    pictureKey: 'alarm-clock',
    text: 'Try to finish eating three hours before bed tonight. An emptier stomach has less to send back up when you lie down.',
  },
  {
    requires: ['nausea', 'skipped_meals'],
    title: 'Eat a little every few hours',
    pictureKey: 'alarm-clock',
    text: 'Set a reminder for every three hours today, and have a few bites of something plain that you know sits well.',
  },
  {
    requires: ['loose_stools', 'high_caffeine'],
    title: 'Swap one cup for water',
    pictureKey: 'hot-beverage',
    text: 'Trade just one caffeinated drink for water today. Stepping down slowly gives your gut a break and makes a headache less likely.',
  },
  {
    requires: ['bloating_or_gas', 'carbonated_drinks'],
    title: 'Skip the bubbles for a day',
    pictureKey: 'droplet',
    text: ({ bloatingOrGas }) =>
      `Have still water in place of fizzy drinks today, and see whether you have less ${bloatingOrGas} by bedtime.`,
  },
  {
    requires: ['bowel_symptom', 'hard_stools'],
    title: 'Put your feet up',
    pictureKey: 'toilet',
    text: 'Next time you sit on the toilet, rest your feet on a low step so your knees are above your hips. Lean forward and breathe. It can mean less straining.',
  },
  {
    requires: ['heartburn', 'after_meals'],
    title: 'Stay upright after dinner',
    pictureKey: 'running-shoe',
    text: 'Sit tall or stroll after you eat tonight, and wait two to three hours before lying down. Gravity helps keep acid where it belongs.',
  },
  {
    requires: ['heartburn'],
    title: 'Sleep on your left side',
    pictureKey: 'bed',
    text: 'Start the night on your left side. Your stomach then sits below your esophagus, which makes it harder for acid to rise.',
  },
  {
    requires: ['under_stress'],
    title: 'Take five slow minutes',
    pictureKey: 'lungs',
    text: 'With a hand on your belly, breathe in for four counts and out for six. Practice for five minutes tonight, so it is there for your next stressful day.',
  },
  {
    requires: ['fast_eating'],
    title: 'Make one meal last 20 minutes',
    pictureKey: 'turtle',
    text: 'At your next meal, sit down and rest your fork between bites. An hour later, notice whether you feel any different.',
  },
  {
    requires: ['bloating_or_gas', 'evening'],
    title: 'Walk for ten minutes tonight',
    pictureKey: 'running-shoe',
    text: ({ bloatingOrGas }) =>
      `Head out soon after dinner at an easy pace. At bedtime, notice whether you have less ${bloatingOrGas} than most evenings.`,
  },
  {
    requires: ['nausea'],
    title: 'Sip between meals',
    pictureKey: 'droplet',
    text: 'Take small sips of cool water through the day instead of a full glass with food. A stomach that is less stretched is often less queasy.',
  },
  {
    requires: ['pain'],
    title: 'Try 15 minutes of warmth',
    pictureKey: 'relieved-face',
    text: ({ pain }) =>
      `Next time you have ${pain}, hold a warm heating pad to your belly over your clothes. Take it off before you sleep.`,
  },
  {
    requires: ['bowel_symptom', 'loose_stools'],
    title: 'Replace what you lose',
    pictureKey: 'droplet',
    text: 'Sip an extra cup of water after each loose stool today. Even mild dehydration can leave you tired.',
  },
  {
    requires: ['bowel_symptom', 'alternating_stools'],
    title: 'Save five minutes after breakfast',
    pictureKey: 'sunrise',
    text: 'The bowel is most active after the first meal of the day. Sit on the toilet then for five minutes without straining, even if nothing happens.',
  },
  {
    requires: ['bloating_or_gas'],
    title: 'Walk after your biggest meal',
    pictureKey: 'running-shoe',
    text: ({ bloatingOrGas }) =>
      `Ten easy minutes is enough. An hour later, notice whether you have less ${bloatingOrGas} than usual.`,
  },
];

export const DOCTOR_STEP_WORDING = {
  emergency: {
    title: 'Get help first',
    text: 'Please reach out now. These notes can wait until someone is with you.',
  },
  doctor: {
    title: 'What to tell your doctor',
    text: 'Call for an appointment today. You can read these out or show this screen.',
  },
  precaution: {
    title: 'What to tell your doctor',
    text: 'A call or a message before you start is a good first step. Here is what to say.',
  },
};

export const DOCTOR_QUESTIONS = {
  emergency: [],
  doctor: ['Do I need any tests before I change my diet?'],
  precaution: [
    'Could any of this be connected, and are there foods or supplements I should avoid?',
  ],
};

export const WARNING_SIGN_STATEMENTS: Record<WarningSign, string> = {
  blood_in_stool: 'I have noticed blood in my stool.',
  weight_loss: 'I have lost weight without trying.',
  night_pain: 'Belly pain has woken me at night.',
  difficulty_swallowing: 'I have had difficulty swallowing.',
};

/** Completes a sentence that starts with a list of remedies. */
export const REMEDY_OUTCOME_STATEMENTS: Record<RemedyOutcome, string> = {
  worsened: 'made things worse',
  helped: 'helped',
  no_effect: 'made no difference in four weeks or more',
  stopped_early: 'made no difference in a short try',
};
