import { z } from 'zod';
import {
  FOOD_CATEGORY_KEYS,
  type Allergen,
  type Fodmap,
  type FoodGroup,
  type Hazard,
  type Irritant,
} from '../../content/foods/foodTypes.ts';
import type { FoodEstimate } from './coachModel.ts';

const MAX_LABEL_LENGTH = 60;

/** Creates the schema of a list of traits, whose description defines each one for the model. */
function createTraitListSchema<Trait extends string>(
  definitions: Record<Trait, string>,
): z.ZodType<Trait[]> {
  return z
    .array(z.enum(Object.keys(definitions) as Trait[]))
    .describe(JSON.stringify(definitions));
}

const foodTraitsSchema = z.object({
  label: z.string().describe('Its usual short name, in sentence case.'),
  category: z.enum(FOOD_CATEGORY_KEYS),
  fodmapLevel: z.enum(['low', 'moderate', 'high']),
  fodmaps: createTraitListSchema<Fodmap>({
    fructans: 'as in onion, garlic and wheat',
    galactans: 'as in beans and lentils',
    lactose: 'as in milk and soft cheese',
    fructose: 'in excess of glucose, as in honey and mango',
    sorbitol: 'as in stone fruit',
    mannitol: 'as in mushrooms and cauliflower',
    other_polyols: 'sweeteners such as xylitol and maltitol',
  }),
  irritants: createTraitListSchema<Irritant>({
    fat: 'fried or very rich',
    caffeine: 'as much as a cup of tea or more',
    alcohol: 'not cooked off',
    spice: 'chili heat',
    acid: 'as in citrus, tomato and vinegar',
    carbonation: 'a carbonated drink',
    mint: 'peppermint or spearmint',
    chocolate: 'cocoa as a main ingredient',
    pungency: 'as in raw onion and garlic',
  }),
  foodGroups: createTraitListSchema<FoodGroup>({
    dairy: 'a milk product is a main ingredient',
    wheat: 'wheat is a main ingredient',
    onion_garlic: 'contains onion or garlic',
    legumes: 'beans, peas or lentils are a main ingredient',
    fruit: 'fruit is a main ingredient',
    sweeteners: 'contains a sugar substitute',
  }),
  allergens: createTraitListSchema<Allergen>({
    milk: 'any milk protein, butter and ghee included',
    egg: 'any egg',
    nuts: 'tree nuts or peanuts',
    soy: 'any soy, soy sauce included',
    wheat: 'any wheat, spelt included',
    barley_or_rye: 'barley, malt or rye',
    oats: 'any oats',
    seafood: 'fish or shellfish, sauces and pastes included',
    latex_fruit: 'kiwi, banana, avocado or chestnut',
  }),
  animalProduct: z.enum(['meat', 'gelatin', 'rennet', 'honey']).nullable(),
  hazards: createTraitListSchema<Hazard>({
    infection_risk: 'raw or unpasteurized animal foods, cold cuts, raw sprouts',
    live_cultures: 'fermented and not heated',
    mercury: 'high-mercury fish',
    vitamin_a: 'liver',
    vitamin_k: 'very rich in vitamin K',
    grapefruit: 'grapefruit, pomelo or bitter orange',
    star_fruit: 'star fruit',
    licorice: 'licorice root',
    swelling_fiber: 'swells in water, as chia and psyllium do',
    latex_related: 'sometimes cross-reacts with latex, as papaya and fig do',
  }),
});

export const foodEstimateOutputSchema = z.object({
  food: foodTraitsSchema.nullable(),
});

function omitEmptyList<Trait>(traits: Trait[]): Trait[] | undefined {
  return traits.length === 0 ? undefined : [...new Set(traits)];
}

/** Converts the model's output to the form of a catalog entry. Throws when it is incomplete. */
export function buildFoodEstimate(
  traits: z.infer<typeof foodTraitsSchema>,
): FoodEstimate {
  const { category, fodmapLevel } = traits;
  const label = traits.label.trim();
  if (label === '' || label.length > MAX_LABEL_LENGTH) {
    throw new Error(
      `label must have 1 to ${MAX_LABEL_LENGTH} characters, received ${label.length}`,
    );
  }
  if (fodmapLevel !== 'low' && traits.fodmaps.length === 0) {
    throw new Error(
      `fodmaps must not be empty for fodmapLevel "${fodmapLevel}"`,
    );
  }
  return {
    label,
    category,
    fodmapLevel,
    fodmaps: fodmapLevel === 'low' ? undefined : omitEmptyList(traits.fodmaps),
    irritants: omitEmptyList(traits.irritants),
    foodGroups: omitEmptyList(traits.foodGroups),
    allergens: omitEmptyList(traits.allergens),
    animalProduct: traits.animalProduct ?? undefined,
    hazards: omitEmptyList(traits.hazards),
  };
}
