import { capitalizeText, formatList } from '../../common/text.ts';
import type { Food, TriggerGroup } from '../../content/foods/foodTypes.ts';
import { TRIGGER_GROUPS } from '../../content/foods/triggerGroups.ts';

export function listTriggerGroups(food: Food): TriggerGroup[] {
  return [...(food.fodmaps ?? []), ...(food.irritants ?? [])];
}

export function formatTriggerGroups(groups: TriggerGroup[]): string {
  return formatList(groups.map(group => TRIGGER_GROUPS[group].noun));
}

function describeFodmaps({
  fodmapLevel,
  fodmaps = [],
  fodmapSource,
}: Food): string {
  const [firstFodmap, secondFodmap] = fodmaps;
  const amount = fodmapLevel === 'high' ? 'Rich in' : 'Has some';
  const source = fodmapSource === undefined ? '' : ` (from ${fodmapSource})`;
  const effect =
    firstFodmap !== undefined && secondFodmap === undefined
      ? TRIGGER_GROUPS[firstFodmap].effect
      : 'can ferment and make gas';
  return `${amount} ${formatTriggerGroups(fodmaps)}${source}, which ${effect}.`;
}

function listReasonSentences(food: Food): (string | undefined)[] {
  const effects =
    food.irritants &&
    formatList(food.irritants.map(irritant => TRIGGER_GROUPS[irritant].effect));
  if (food.fodmapLevel !== 'low') {
    return [
      describeFodmaps(food),
      food.note ?? (effects && `${capitalizeText(effects)}.`),
    ];
  }
  if (effects !== undefined) {
    return [`Low in FODMAPs, but ${effects}.`, food.note];
  }
  return [
    'Low in FODMAPs, the carbohydrates that ferment into gas.',
    food.note,
  ];
}

/** Returns the general reason: one or two sentences that are the same for every user. */
export function describeFood(food: Food): string {
  return listReasonSentences(food)
    .filter(sentence => sentence !== undefined)
    .join(' ');
}
