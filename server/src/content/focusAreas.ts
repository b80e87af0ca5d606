import type { PictureKey } from './pictures.ts';

export const FOCUS_AREA_KEYS = [
  'gentle_fiber',
  'bowel_routine',
  'firmer_stools',
  'meal_rhythm',
  'slower_eating',
  'hydration',
  'gentler_drinks',
  'movement',
  'stress',
  'sleep',
  'reflux_comfort',
  'cramp_relief',
  'nausea_relief',
  'gas_reduction',
  'dairy_tolerance',
  'food_triggers',
] as const;

export type FocusAreaKey = (typeof FOCUS_AREA_KEYS)[number];

export const FOCUS_AREAS: Record<
  FocusAreaKey,
  { title: string; pictureKey: PictureKey }
> = {
  gentle_fiber: { title: 'Gentle fiber', pictureKey: 'bowl-with-spoon' },
  bowel_routine: { title: 'A bathroom routine', pictureKey: 'alarm-clock' },
  firmer_stools: { title: 'Firmer stools', pictureKey: 'cooked-rice' },
  meal_rhythm: {
    title: 'Steadier meals',
    pictureKey: 'fork-and-knife-with-plate',
  },
  slower_eating: { title: 'Unhurried eating', pictureKey: 'turtle' },
  hydration: { title: 'Enough to drink', pictureKey: 'droplet' },
  gentler_drinks: {
    title: 'Gentler drinks',
    pictureKey: 'teacup-without-handle',
  },
  movement: { title: 'Easy movement', pictureKey: 'running-shoe' },
  stress: { title: 'Time to unwind', pictureKey: 'person-in-lotus-position' },
  sleep: { title: 'Better sleep', pictureKey: 'crescent-moon' },
  reflux_comfort: { title: 'Cooling heartburn', pictureKey: 'fire' },
  cramp_relief: { title: 'Soothing belly pain', pictureKey: 'relieved-face' },
  nausea_relief: { title: 'Settling nausea', pictureKey: 'lemon' },
  gas_reduction: { title: 'Less belly pressure', pictureKey: 'balloon' },
  dairy_tolerance: {
    title: 'Finding your dairy limit',
    pictureKey: 'glass-of-milk',
  },
  food_triggers: {
    title: 'Finding food triggers',
    pictureKey: 'magnifying-glass-tilted-left',
  },
};
