import { describe, expect, it } from 'vitest';
import { evaluateCase } from '../../scripts/evaluators/foods.ts';
import { findFood, findFoodMatch } from '../../src/modules/foods/findFood.ts';
import { suggestFoods } from '../../src/modules/foods/suggestFoods.ts';

describe('findFood', () => {
  it.each([
    ['Raw Onions', 'onion'],
    ['  GARLIC ', 'garlic'],
    ['jalapeño', 'jalapeno'],
    ['jalapenos', 'jalapeno'],
    ['shepherd’s pie', 'shepherds_pie'],
    ['brownies', 'chocolate_cake'],
    ['chillies', 'chili_pepper'],
    ['Greek yoghurt', 'greek_yogurt'],
    ['courgettes', 'zucchini'],
    ['chick peas', 'chickpeas'],
    ['icecream', 'ice_cream'],
    ["mac n' cheese", 'mac_and_cheese'],
    ['fish & chips', 'fried_fish'],
    ['rice brown', 'brown_rice'],
    ['a slice of toast', 'bread'],
    ['2 boiled eggs', 'eggs'],
    ['2 eggs, boiled', 'eggs'],
    ['½ cup oats', 'oats'],
    ['100g oats', 'oats'],
    ['3 cloves of garlic', 'garlic'],
    ['a glass of red wine', 'wine'],
    ['2% milk', 'milk'],
    ['skinless chicken thighs', 'chicken'],
    ['dried oregano', 'oregano'],
    ['salmon nigiri', 'sushi'],
    ['lamb jalfrezi', 'curry'],
    ['whole wheat bagel', 'bagel'],
  ])('normalizes "%s" to %s', (query, expectedKey) => {
    expect(findFood(query)?.key).toBe(expectedKey);
  });

  it.each([
    ['garlic-infused oil', 'garlic_infused_oil'],
    ['lactose-free milk', 'lactose_free_milk'],
    ['milk, lactose free', 'lactose_free_milk'],
    ['milk chocolate', 'milk_chocolate'],
    ['chocolate milk', 'chocolate_milk'],
    ['chocolate, milk', 'milk_chocolate'],
    ['lentils', 'lentils'],
    ['lentils, canned', 'canned_lentils'],
    ['1 cup tinned lentils, rinsed', 'canned_lentils'],
    ['canned green lentils', 'canned_lentils'],
    ['a can of chickpeas', 'canned_chickpeas'],
    ['fried rice', 'fried_rice'],
    ['fried eggs', 'fried_egg'],
    ['dried apricots', 'dried_apricots'],
    ['decaf coffee', 'decaf_coffee'],
    ['GF pasta', 'gluten_free_pasta'],
    ['sugar-free chocolate', 'sugar_free_chocolate'],
    ['pickled beetroot', 'pickled_beets'],
    ['baked beans', 'baked_beans'],
    ['green onions', 'scallion'],
    ['frozen yogurt', 'frozen_yogurt'],
    ['ripe bananas', 'ripe_banana'],
    ['raw salmon', 'sashimi'],
    ['pepper', 'black_pepper'],
    ['roasted peppers', 'bell_pepper'],
    ['half & half', 'cream'],
    ['2 peanut butter cups', 'candy_bar'],
  ])('resolves the similar name "%s" to %s', (query, expectedKey) => {
    expect(findFood(query)?.key).toBe(expectedKey);
  });

  it.each([
    'fried zucchini',
    'dried kiwi',
    'decaf mocha',
    'gluten-free lasagna',
    'sugar-free cookies',
    'pickled garlic',
    'raw chicken',
    'low-fat mayonnaise',
    'spicy rice',
    'garlic chicken',
    'rice with onions',
    'rice and milk',
    'chicken bowl',
    'iced bun',
    'shrimp pizza',
    'ice cream sandwich',
    'peanut cookies',
  ])('keeps the word that changes the verdict in "%s"', query => {
    expect(findFood(query)).toBeNull();
  });

  it.each([
    'garlick',
    'beeer',
    'laptop',
    '',
    '!?',
    '🧄',
    '2 cups',
    'raw',
    'constructor',
    '__proto__',
  ])('finds nothing for "%s"', query => {
    expect(findFood(query)).toBeNull();
  });

  it('finds nothing for an oversized query', () => {
    expect(findFood('garlic '.repeat(1000))).toBeNull();
  });
});

describe('findFoodMatch', () => {
  it('returns the alias that matched', () => {
    expect(findFoodMatch('2 Grilled Courgettes')).toMatchObject({
      food: { key: 'zucchini' },
      wording: 'courgette',
    });
  });
});

describe('suggestFoods', () => {
  it.each([
    ['garlick', 'garlic'],
    ['brocoli', 'broccoli'],
    ['avacado', 'avocado'],
    ['bananna', 'banana'],
    ['cauli', 'cauliflower'],
    ['zuchini', 'zucchini'],
    ['chiken', 'chicken'],
    ['peanut buter', 'peanut_butter'],
    ['2 boiled potatoe slices', 'potato'],
  ])('ranks the intended food first for "%s"', (query, expectedKey) => {
    expect(suggestFoods(query)[0].key).toBe(expectedKey);
  });

  it('suggests each ingredient of an unlisted combination', () => {
    expect(suggestFoods('salmon with asparagus').map(food => food.key)).toEqual(
      expect.arrayContaining(['salmon', 'asparagus']),
    );
  });

  it('labels a suggestion with the name that matched', () => {
    expect(suggestFoods('cheeseburg')[0].label).toBe('Cheeseburger');
  });

  it('prefers names that share the first letter of a typo', () => {
    expect(suggestFoods('garlik').map(food => food.label)).not.toContain(
      'Marlin',
    );
  });

  it('returns at most 5 foods', () => {
    expect(suggestFoods('ch')).toHaveLength(5);
  });

  it.each(['', 'xylophone'])('suggests nothing for "%s"', query => {
    expect(suggestFoods(query)).toEqual([]);
  });
});

describe('foods evaluator', () => {
  it.each([
    ['Raw Onions', { key: 'onion', fodmapLevel: 'high' }],
    ['laptop', { key: null, fodmapLevel: null }],
  ])('evaluates "%s"', (query, expected) => {
    expect(evaluateCase({ query })).toEqual(expected);
  });
});
