import { describe, expect, it } from 'vitest';
import { findFood } from '../../src/modules/foods/findFood.ts';
import { findFoodMentions } from '../../src/modules/foods/foodMentions.ts';
import { FOOD_NAMES } from '../../src/modules/foods/foodNames.ts';

describe('findFoodMentions', () => {
  it.each([
    ['is garlic ok?', ['garlic']],
    ['Onions, onions and more ONIONS', ['onion']],
    [
      '- **Garlic-infused oil** keeps the flavor\n- _Chives_ work well',
      ['garlic-infused oil', 'chives'],
    ],
    ['Swap milk for lactose-free milk.', ['milk', 'lactose-free milk']],
    [
      'I had rice, milk and a banana. Bread too.',
      ['rice', 'milk', 'banana', 'bread'],
    ],
    [
      'are courgettes better than brussels sprouts',
      ['courgette', 'Brussels sprouts'],
    ],
    ['See [oats](https://example.com/garlic)', ['oats']],
    ['Can I eat a wrap?', ['wrap']],
    ['is squash ok', ['squash']],
    ['Try carrots, squash or spinach.', ['carrot', 'squash', 'spinach']],
    ['- **Orange**\n- **Kiwi**', ['orange', 'kiwi']],
    ['Dates are high in fructans.', ['dates']],
    ['I live on fast food', ['fast food']],
  ])('finds the foods in %j', (text, expectedWordings) => {
    expect(findFoodMentions(text).map(mention => mention.wording)).toEqual(
      expectedWordings,
    );
  });

  it.each([
    'What is the start date of my plan?',
    'You are on a roll, so let us wrap up.',
    'I played squash last night.',
    'Take it with a full glass of water.',
    'I eat fast. Food sits badly.',
    'My stool was orange, then green.',
    'It ramps up under my ribs when I lay down.',
    'Ensure you rest.',
    'Is my liver ok?',
    'My blood sugar is high.',
    'Try peppermint oil or ginger capsules.',
    'I have a nut allergy and eat dairy-free.',
    'There is a pea-sized lump.',
    'It looked like coffee grounds.',
    'Is gluten-free lasagna better?',
    '',
  ])('finds no food in %j', text => {
    expect(findFoodMentions(text)).toEqual([]);
  });

  it('returns wording that the checker resolves to the same food', () => {
    const mentions = FOOD_NAMES.flatMap(name =>
      findFoodMentions(`I ate ${name.text}`),
    );

    expect(
      mentions.filter(({ food, wording }) => findFood(wording) !== food),
    ).toEqual([]);
  });
});
