import { once } from 'node:events';
import { capitalizeText, normalizeText } from '../../src/common/text.ts';
import type {
  CoachModel,
  FoodEstimate,
  MemoryRequest,
  ReplyRequest,
} from '../../src/modules/coach/coachModel.ts';
import { findFoodMentions } from '../../src/modules/foods/foodMentions.ts';
import { buildCannedReply, formatBullets } from './cannedReplies.ts';

/** In `slow` mode no call settles before its signal aborts. In `failing` mode every call rejects. */
export const FAKE_COACH_MODES = ['normal', 'slow', 'failing'] as const;

const MAX_NOTE_LINE_COUNT = 8;
const MAX_QUOTE_LENGTH = 160;

const FOOD_TRAITS: [RegExp, Omit<FoodEstimate, 'label'>][] = [
  [
    /khachapuri|pirozhki|borek|pie|bread|cake|pastry|dumpling/,
    {
      category: 'dishes',
      fodmapLevel: 'high',
      fodmaps: ['fructans', 'lactose'],
      irritants: ['fat'],
      foodGroups: ['wheat', 'dairy'],
      allergens: ['wheat', 'milk', 'egg'],
    },
  ],
  [
    /bigos|doro wat|bobotie|stew|soup|curry|casserole|sauce/,
    {
      category: 'dishes',
      fodmapLevel: 'high',
      fodmaps: ['fructans'],
      foodGroups: ['onion_garlic'],
      animalProduct: 'meat',
    },
  ],
  [
    /salak|mangosteen|fruit|berry|berries/,
    { category: 'fruits', fodmapLevel: 'low' },
  ],
];

/** Merges the traits of the catalog foods that `name` mentions. */
function combineMentionedFoods(
  name: string,
): Omit<FoodEstimate, 'label'> | undefined {
  const foods = findFoodMentions(name).map(({ food }) => food);
  const fodmapLevel = (['high', 'moderate', 'low'] as const).find(level =>
    foods.some(food => food.fodmapLevel === level),
  );
  return (
    fodmapLevel && {
      category: 'dishes',
      fodmapLevel,
      fodmaps: foods.find(food => food.fodmapLevel === fodmapLevel)?.fodmaps,
      irritants: [...new Set(foods.flatMap(food => food.irritants ?? []))],
      allergens: [...new Set(foods.flatMap(food => food.allergens ?? []))],
    }
  );
}

export class FakeCoachModel implements CoachModel {
  mode: (typeof FAKE_COACH_MODES)[number] = 'normal';

  async generateReply(request: ReplyRequest, signal: AbortSignal) {
    await this.applyMode(signal);
    return buildCannedReply(request);
  }

  async summarizeMemory(
    { memoryNote, messages }: MemoryRequest,
    signal: AbortSignal,
  ) {
    await this.applyMode(signal);
    const quotes = messages
      .filter(
        ({ role, text }) => role === 'user' && text.length <= MAX_QUOTE_LENGTH,
      )
      .map(
        ({ text }) =>
          `You ${text.endsWith('?') ? 'asked' : 'said'}, “${text.replace(/\s+/g, ' ')}”`,
      );
    const lines = new Set(
      `${memoryNote ?? ''}\n${formatBullets(quotes)}`.trim().split('\n'),
    );
    return [...lines].slice(-MAX_NOTE_LINE_COUNT).join('\n');
  }

  /** A name that matches nothing in `FOOD_TRAITS` is not a food. */
  async estimateFood(
    name: string,
    signal: AbortSignal,
  ): Promise<FoodEstimate | null> {
    await this.applyMode(signal);
    const [, traits = combineMentionedFoods(name)] =
      FOOD_TRAITS.find(([pattern]) => pattern.test(normalizeText(name))) ?? [];
    return traits
      ? { ...traits, label: capitalizeText(name.toLowerCase()) }
      : null;
  }

  private async applyMode(signal: AbortSignal) {
    if (this.mode === 'failing') {
      throw new Error('FakeCoachModel is in failing mode');
    }
    if (this.mode === 'slow' && !signal.aborted) {
      await once(signal, 'abort');
    }
    signal.throwIfAborted();
  }
}
