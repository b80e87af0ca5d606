import type { AnswerRule } from './answerRules.ts';

/** `name` describes a pattern and never a condition. `text` closes the summary. */
interface ProfileRule extends AnswerRule {
  key: string;
  name: string;
}

/** Replaces a profile's explanation, which would be false reassurance before a doctor's visit. */
export const DOCTOR_VISIT_CLOSING =
  'Some of what you told us needs a doctor’s eye, so that is the place to start.';

/** The first match wins. Every symptom has a profile that requires nothing else. */
export const PROFILE_RULES: ProfileRule[] = [
  {
    key: 'alternating',
    name: 'Stop and go',
    requires: ['bowel_symptom', 'alternating_stools'],
    text: 'Fixing one extreme can tip you into the other, so the aim is a steady middle.',
  },
  {
    key: 'slow_bloated',
    name: 'Slow and bloated',
    requires: ['hard_stools', 'bloating'],
    text: 'A slow gut gives gas time to build, so bloating often eases once things move.',
  },
  {
    key: 'slow_gassy',
    name: 'Slow and gassy',
    requires: ['hard_stools', 'gas'],
    text: 'Food that lingers has longer to ferment, so gas often eases once things move.',
  },
  {
    key: 'slow',
    name: 'Slow to move',
    requires: ['bowel_symptom', 'hard_stools'],
    text: 'A slow gut tends to respond better to small daily habits than to one big push.',
  },
  {
    key: 'fast_stressed',
    name: 'Quick under pressure',
    requires: ['bowel_symptom', 'loose_stools', 'under_stress'],
    excludes: ['doctor_visit'],
    text: 'Stress can speed up the bowel. That is a physical reflex, and you can learn to calm it.',
  },
  {
    key: 'fast',
    name: 'Fast and unsettled',
    requires: ['bowel_symptom', 'loose_stools'],
    text: 'When food moves through quickly, your gut has less time to absorb water.',
  },
  {
    key: 'painful',
    name: 'Sore and tender',
    requires: ['marked_pain'],
    text: 'Strong pain is tiring to live with, and worth showing to a doctor if it keeps up.',
  },
  {
    key: 'evening_heartburn',
    name: 'Late-day burn',
    requires: ['heartburn', 'evening'],
    excludes: ['morning'],
    text: 'Acid rises more easily when you are full or lying down, and evenings bring both.',
  },
  {
    key: 'bloated_heartburn',
    name: 'Full and fiery',
    requires: ['heartburn', 'bloating'],
    text: 'A stretched belly can push acid upward, so easing the fullness may ease the burn.',
  },
  {
    key: 'heartburn',
    name: 'Prone to heartburn',
    requires: ['heartburn'],
    text: 'When you eat can matter as much as what you eat. If the burning comes most days, tell a doctor.',
  },
  {
    key: 'cyclical',
    name: 'Monthly ups and downs',
    requires: ['around_period'],
    excludes: ['doctor_visit', 'pregnant'],
    text: 'Hormones affect the gut too, so the same meal can land differently from week to week.',
  },
  {
    key: 'stress_sensitive',
    name: 'Sensitive to stress',
    requires: ['under_stress'],
    excludes: ['doctor_visit'],
    text: 'You are not imagining it: the gut and brain share nerves, and tension travels both ways.',
  },
  {
    key: 'nauseous',
    name: 'Easily queasy',
    requires: ['nausea'],
    excludes: ['marked_bloating_or_gas'],
    text: 'A queasy stomach does best with small, frequent meals. If you feel sick most days, tell a doctor.',
  },
  {
    key: 'evening_pressure',
    name: 'Evening buildup',
    requires: ['bloating_or_gas', 'evening'],
    excludes: ['morning'],
    text: 'Gas can add up meal by meal, so dinner may not be the only one that matters.',
  },
  {
    key: 'meal_sensitive',
    name: 'Uneasy after meals',
    requires: ['after_meals'],
    text: 'Eating sets the whole gut moving, so the food you just ate is not always to blame.',
  },
  {
    key: 'painful_pressure',
    name: 'Tight and achy',
    requires: ['pain', 'bloating_or_gas'],
    text: 'Trapped gas stretches the gut wall, so less pressure can mean less pain.',
  },
  {
    key: 'cramping',
    name: 'Tied in knots',
    requires: ['pain'],
    text: 'The gut is lined with muscle, and like any muscle it can tense up and let go.',
  },
  {
    key: 'bloated_gassy',
    name: 'Full and gassy',
    requires: ['bloating', 'gas'],
    text: 'Most gas comes from swallowed air or fermenting food, and you can influence both.',
  },
  {
    key: 'bloated',
    name: 'Easily bloated',
    requires: ['bloating'],
    text: 'Bloating is not always extra gas. A sensitive gut can make a normal amount feel like a lot.',
  },
  {
    key: 'gassy',
    name: 'Prone to gas',
    requires: ['gas'],
    text: 'A healthy gut always makes a little, so the aim is a level that you barely notice.',
  },
];

/** The first match wins. */
export const PAYWALL_HEADLINE_RULES: AnswerRule[] = [
  {
    requires: ['doctor_visit'],
    text: 'Your plan will be here when you are ready',
  },
  {
    requires: ['morning', 'evening'],
    text: 'Your plan for calmer days is ready',
  },
  { requires: ['evening'], text: 'Your plan for calmer evenings is ready' },
  { requires: ['morning'], text: 'Your plan for easier mornings is ready' },
  {
    requires: ['after_meals'],
    text: 'Your plan for easier mealtimes is ready',
  },
  { requires: ['under_stress'], text: 'Your plan for a calmer gut is ready' },
  {
    requires: ['bowel_symptom', 'alternating_stools'],
    text: 'Your plan for a steadier rhythm is ready',
  },
  {
    requires: ['bowel_symptom', 'hard_stools'],
    text: 'Your plan to get things moving is ready',
  },
  {
    requires: ['bowel_symptom', 'loose_stools'],
    text: 'Your plan for more settled days is ready',
  },
  { requires: ['heartburn'], text: 'Your plan for easing heartburn is ready' },
  { requires: ['nausea'], text: 'Your plan for a settled stomach is ready' },
  { requires: [], text: 'Your plan for a calmer belly is ready' },
];
