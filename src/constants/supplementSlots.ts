import type { SupplementSlot } from '../types/api.generated';

export const SUPPLEMENT_SLOTS: SupplementSlot[] = [
  'morning',
  'afternoon',
  'evening',
];

export const SLOT_LABELS: Record<SupplementSlot, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};

export const SLOT_ICONS = {
  morning: 'sunny-outline',
  afternoon: 'partly-sunny-outline',
  evening: 'moon-outline',
} as const;
