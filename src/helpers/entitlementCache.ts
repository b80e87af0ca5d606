import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '../types/api.generated';

const MAX_CACHE_AGE_MS = millisecondsInDay;

/** Whether an active `entitlement` has reached `checkedAt` + 24 hours or `expiresAt`, whichever is first. */
export function isEntitlementStale(
  { active, checkedAt, expiresAt }: Entitlement,
  now: Date,
): boolean {
  const validUntilMs = Math.min(
    Date.parse(checkedAt) + MAX_CACHE_AGE_MS,
    expiresAt === null ? Infinity : Date.parse(expiresAt),
  );
  return active && now.getTime() >= validUntilMs;
}
