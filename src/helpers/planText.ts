import { ITEM_KIND_LABELS, PLAN_PHASES } from '../constants/plan';
import { SLOT_LABELS } from '../constants/supplementSlots';
import type { ExcludedItem, PlanItem, PlanPhase } from '../types/api.generated';
import { formatDateRange } from './dateRanges';
import { formatDate, type IsoDate } from './dates';

/** Returns "Phase 1 of 3 · Days 1 to 28". */
export function describePhase({
  number,
  firstPlanDay,
  lastPlanDay,
}: PlanPhase): string {
  const dayRange =
    lastPlanDay === null
      ? `From day ${firstPlanDay}`
      : `Days ${firstPlanDay} to ${lastPlanDay}`;
  return `Phase ${number} of ${PLAN_PHASES.length} · ${dayRange}`;
}

/** Returns "Supplement · Morning" or "Nutrition · Until Feb 14". */
export function describeItemSchedule({
  kind,
  slot,
  endDate,
}: PlanItem): string {
  return [
    ITEM_KIND_LABELS[kind],
    slot && SLOT_LABELS[slot],
    endDate && `Until ${formatDate(endDate, 'short')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeExcludedItems([firstItem]: ExcludedItem[]): string {
  return firstItem === undefined
    ? 'Nothing so far'
    : `${firstItem.title}: ${firstItem.summary}`;
}

/** Returns "Jan 4 to Jan 31", "Jan 4" or "Since Jan 4". */
export function describePeriod({
  startDate,
  endDate,
}: {
  startDate: IsoDate;
  endDate: IsoDate | null;
}): string {
  const startLabel = formatDate(startDate, 'short');
  if (endDate === null) {
    return `Since ${startLabel}`;
  }
  return endDate === startDate
    ? startLabel
    : formatDateRange({ startDate, endDate });
}

/** Groups `items` by `summary`, in order of first appearance. */
export function groupExcludedItems(
  items: ExcludedItem[],
): { title: string; items: ExcludedItem[] }[] {
  return [...new Set(items.map(({ summary }) => summary))].map(summary => ({
    title: summary.charAt(0).toUpperCase() + summary.slice(1),
    items: items.filter(item => item.summary === summary),
  }));
}
