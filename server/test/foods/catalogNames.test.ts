import { expect, it } from 'vitest';
import {
  buildFoodMatch,
  FOOD_NAMES,
} from '../../src/modules/foods/foodNames.ts';
import { buildTextNotice } from '../../src/modules/triage/textNotice.ts';

it('has no name that raises a notice, so a food check can skip its triage', () => {
  const names = FOOD_NAMES.map(name => buildFoodMatch(name).wording);

  expect(names.filter(name => buildTextNotice(name) !== null)).toEqual([]);
});
