import type { Condition, SuspectedFood, Symptom } from '../intakeAnswers.ts';
import type { FoodGroup, TriggerGroup } from './foodTypes.ts';

interface TriggerGroupContent {
  noun: string;
  /** Completes "Rich in lactose, which …" for a FODMAP. For an irritant it is a whole clause. */
  effect: string;
  symptoms: Symptom[];
  conditions: Condition[];
  suspectedFood?: SuspectedFood;
}

function defineFodmap(noun: string, effect: string): TriggerGroupContent {
  return {
    noun,
    effect,
    symptoms: ['bloating', 'gas', 'cramps', 'loose_stools'],
    conditions: ['ibs'],
  };
}

export const TRIGGER_GROUPS: Record<TriggerGroup, TriggerGroupContent> = {
  fructans: defineFodmap('fructans', 'ferment quickly'),
  galactans: defineFodmap('galactans', 'gut bacteria turn into gas'),
  lactose: defineFodmap('lactose', 'many adults digest only in part'),
  fructose: defineFodmap(
    'fructose',
    'ferments when the gut cannot absorb it all',
  ),
  sorbitol: defineFodmap('sorbitol', 'draws water into the gut'),
  mannitol: defineFodmap('mannitol', 'is poorly absorbed and ferments'),
  other_polyols: defineFodmap('sugar alcohols', 'draw water into the gut'),
  fat: {
    noun: 'fat',
    effect: 'the fat is slow to leave the stomach',
    symptoms: ['heartburn', 'nausea', 'loose_stools'],
    conditions: ['reflux_disease', 'liver_or_gallbladder'],
    suspectedFood: 'fatty',
  },
  caffeine: {
    noun: 'caffeine',
    effect: 'caffeine stimulates the gut',
    symptoms: ['heartburn', 'loose_stools', 'cramps'],
    conditions: ['reflux_disease'],
  },
  alcohol: {
    noun: 'alcohol',
    effect: 'alcohol irritates the gut lining',
    symptoms: ['heartburn', 'loose_stools', 'nausea', 'bloating'],
    conditions: ['reflux_disease', 'ibs', 'ibd'],
  },
  spice: {
    noun: 'spicy heat',
    effect: 'the heat can irritate a sensitive gut',
    symptoms: ['heartburn', 'cramps', 'loose_stools', 'nausea'],
    conditions: ['reflux_disease', 'ibs', 'ibd'],
    suspectedFood: 'spicy',
  },
  acid: {
    noun: 'acidity',
    effect: 'the acidity can sting a sensitive esophagus',
    symptoms: ['heartburn'],
    conditions: ['reflux_disease'],
  },
  carbonation: {
    noun: 'fizz',
    effect: 'the bubbles release gas in the stomach',
    symptoms: ['bloating', 'gas', 'heartburn'],
    conditions: ['reflux_disease'],
  },
  mint: {
    noun: 'mint',
    effect: 'mint relaxes gut muscle, including the valve that holds acid down',
    symptoms: ['heartburn'],
    conditions: ['reflux_disease'],
  },
  chocolate: {
    noun: 'cocoa',
    effect: 'cocoa relaxes the valve that holds acid down',
    symptoms: ['heartburn'],
    conditions: ['reflux_disease'],
  },
  pungency: {
    noun: 'the pungent oils in this',
    effect: 'its pungent oils can bring acid up',
    symptoms: ['heartburn'],
    conditions: ['reflux_disease'],
  },
};

/** Completes "You suspect dairy, but …" for a low-FODMAP food of that group. */
export const LOW_FODMAP_EXCEPTIONS: Record<FoodGroup, string> = {
  dairy: 'this is one of the easiest kinds to digest',
  wheat: 'this is one of the gentlest ways to eat it',
  onion_garlic: 'most people who react to them can still enjoy this',
  legumes: 'this is one of the least gassy ways to eat them',
  fruit: 'this one is low in the fruit sugars that ferment',
  sweeteners: 'this is not one of the kinds that ferment',
};
