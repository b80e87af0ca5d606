import type {
  PlanChangeAction,
  PlanItemKind,
  PlanPhaseKey,
} from '../types/api.generated';
import type { Tone } from './colors';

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

export const CHANGE_APPEARANCES: Record<
  PlanChangeAction,
  { label: string; tone: Tone }
> = {
  added: { label: 'Added', tone: 'primary' },
  stepped_up: { label: 'Stepped up', tone: 'primary' },
  swapped: { label: 'Swapped out', tone: 'caution' },
  stopped: { label: 'Stopped', tone: 'caution' },
  completed: { label: 'Finished', tone: 'info' },
  kept: { label: 'Kept', tone: 'neutral' },
};
