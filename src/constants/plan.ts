import type { PlanItemKind, PlanPhaseKey } from '../types/api.generated';

/** In plan order. */
export const PLAN_PHASES: { key: PlanPhaseKey; title: string }[] = [
  { key: 'foundation', title: 'Foundation' },
  { key: 'rebalance', title: 'Rebalance' },
  { key: 'maintenance', title: 'Maintenance' },
];

export const ITEM_KIND_LABELS: Record<PlanItemKind, string> = {
  nutrition: 'Nutrition',
  lifestyle: 'Lifestyle',
  supplement: 'Supplement',
};
