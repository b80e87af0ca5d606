export const SUPPLEMENT_SLOTS = ['morning', 'afternoon', 'evening'] as const;

export type SupplementSlot = (typeof SUPPLEMENT_SLOTS)[number];
