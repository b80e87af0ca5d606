import { z } from 'zod';
import { findFood } from '../../src/modules/foods/findFood.ts';

const caseSchema = z.object({ query: z.string() });

export function evaluateCase(input: unknown): object {
  const food = findFood(caseSchema.parse(input).query);
  return { key: food?.key ?? null, fodmapLevel: food?.fodmapLevel ?? null };
}
