/** Reanimated skips every animation when the system's Reduce Motion setting is on. */
export const DURATION_MS = { short: 150, medium: 220, long: 300 };
