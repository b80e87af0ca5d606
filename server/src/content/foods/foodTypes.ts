import type { SuspectedFood, Symptom } from '../intakeAnswers.ts';
import type { PictureKey } from '../pictures.ts';

export const FOOD_CATEGORY_KEYS = [
  'vegetables',
  'fruits',
  'grains',
  'legumes',
  'dairy',
  'proteins',
  'nuts',
  'drinks',
  'seasonings',
  'condiments',
  'sweeteners',
  'snacks',
  'dishes',
] as const;

export type FoodCategoryKey = (typeof FOOD_CATEGORY_KEYS)[number];
type FodmapLevel = 'low' | 'moderate' | 'high';
export type Fodmap =
  | 'fructans'
  | 'galactans'
  | 'lactose'
  | 'fructose'
  | 'sorbitol'
  | 'mannitol'
  | 'other_polyols';
export type Irritant =
  | 'fat'
  | 'caffeine'
  | 'alcohol'
  | 'spice'
  | 'acid'
  | 'carbonation'
  | 'mint'
  | 'chocolate'
  | 'pungency';
export type TriggerGroup = Fodmap | Irritant;
export type Allergen =
  | 'milk'
  | 'egg'
  | 'nuts'
  | 'soy'
  | 'wheat'
  | 'barley_or_rye'
  | 'oats'
  | 'seafood'
  | 'latex_fruit';
export type Hazard =
  | 'infection_risk'
  | 'live_cultures'
  | 'mercury'
  | 'vitamin_a'
  | 'vitamin_k'
  | 'grapefruit'
  | 'star_fruit'
  | 'licorice'
  | 'swelling_fiber'
  | 'latex_related';
export type FoodGroup = Exclude<SuspectedFood, 'fatty' | 'spicy'>;

/** A food as it is written in a category file. Every field describes a usual serving of the usual recipe. */
export interface FoodEntry {
  /** Stored in users' checks and markings: never rename or remove one. */
  key: string;
  label: string;
  aliases?: string[];
  fodmapLevel: FodmapLevel;
  /** Present exactly when `fodmapLevel` is moderate or high. */
  fodmaps?: Fodmap[];
  /** Completes "Rich in fructans (from …)". */
  fodmapSource?: string;
  irritants?: Irritant[];
  /** The `suspectedFoods` answers that cover a main ingredient. */
  foodGroups?: FoodGroup[];
  /** The union over the label and every alias. */
  allergens?: Allergen[];
  /** Milk, egg and seafood are read from `allergens`. */
  animalProduct?: 'meat' | 'gelatin' | 'rennet' | 'honey';
  hazards?: Hazard[];
  easedSymptom?: Symptom;
  /** The second sentence of the general reason. */
  note?: string;
  /** A gentler amount, omitted when no useful one exists. */
  portion?: string;
  /** Keys of alternatives, best first. */
  swaps?: string[];
  pictureKey?: PictureKey;
}

export interface Food extends FoodEntry {
  category: FoodCategoryKey;
  pictureKey: PictureKey;
}
