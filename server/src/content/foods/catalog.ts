// The catalog is model-labelled. No clinician or laboratory has reviewed it.

import type { PictureKey } from '../pictures.ts';
import { CONDIMENTS } from './categories/condiments.ts';
import { DAIRY } from './categories/dairy.ts';
import { DISHES } from './categories/dishes.ts';
import { DRINKS } from './categories/drinks.ts';
import { FRUITS } from './categories/fruits.ts';
import { GRAINS } from './categories/grains.ts';
import { LEGUMES } from './categories/legumes.ts';
import { NUTS } from './categories/nuts.ts';
import { PROTEINS } from './categories/proteins.ts';
import { SEASONINGS } from './categories/seasonings.ts';
import { SNACKS } from './categories/snacks.ts';
import { SWEETENERS } from './categories/sweeteners.ts';
import { VEGETABLES } from './categories/vegetables.ts';
import {
  FOOD_CATEGORY_KEYS,
  type Food,
  type FoodCategoryKey,
  type FoodEntry,
} from './foodTypes.ts';

interface FoodCategory {
  label: string;
  /** Also the picture of each entry that has none. */
  pictureKey: PictureKey;
  entries: FoodEntry[];
}

export const FOOD_CATEGORIES: Record<FoodCategoryKey, FoodCategory> = {
  vegetables: {
    label: 'Vegetables',
    pictureKey: 'leafy-green',
    entries: VEGETABLES,
  },
  fruits: { label: 'Fruit', pictureKey: 'grapes', entries: FRUITS },
  grains: {
    label: 'Bread and grains',
    pictureKey: 'sheaf-of-rice',
    entries: GRAINS,
  },
  legumes: { label: 'Beans and soy', pictureKey: 'beans', entries: LEGUMES },
  dairy: {
    label: 'Dairy and eggs',
    pictureKey: 'glass-of-milk',
    entries: DAIRY,
  },
  proteins: {
    label: 'Meat and fish',
    pictureKey: 'cut-of-meat',
    entries: PROTEINS,
  },
  nuts: { label: 'Nuts and seeds', pictureKey: 'peanuts', entries: NUTS },
  drinks: { label: 'Drinks', pictureKey: 'cup-with-straw', entries: DRINKS },
  seasonings: {
    label: 'Herbs and spices',
    pictureKey: 'herb',
    entries: SEASONINGS,
  },
  condiments: {
    label: 'Sauces and oils',
    pictureKey: 'jar',
    entries: CONDIMENTS,
  },
  sweeteners: {
    label: 'Sweeteners',
    pictureKey: 'honey-pot',
    entries: SWEETENERS,
  },
  snacks: { label: 'Snacks and sweets', pictureKey: 'cookie', entries: SNACKS },
  dishes: {
    label: 'Dishes',
    pictureKey: 'fork-and-knife-with-plate',
    entries: DISHES,
  },
};

export const FOODS: readonly Food[] = FOOD_CATEGORY_KEYS.flatMap(category => {
  const { entries, pictureKey } = FOOD_CATEGORIES[category];
  return entries.map(entry => ({ category, pictureKey, ...entry }));
});

const FOODS_BY_KEY = new Map(FOODS.map(food => [food.key, food]));

export function getFood(key: string): Food {
  const food = FOODS_BY_KEY.get(key);
  if (food === undefined) {
    throw new Error(`key must be in the food catalog, received "${key}"`);
  }
  return food;
}

export function isCatalogKey(key: string): boolean {
  return FOODS_BY_KEY.has(key);
}
