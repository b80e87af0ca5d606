import { isSuperseded } from '../sync/syncRules.ts';

/**
 * Adds `incoming` to `logs`, or copies it over `stored` unless that is newer. The returned
 * object stays in `logs`, so every result of a batch reports the log's final value.
 */
export function mergeLog<Log extends { updatedAt: string }>(
  logs: Log[],
  stored: Log | undefined,
  incoming: Log,
): Log {
  if (stored === undefined) {
    logs.push(incoming);
    return incoming;
  }
  return isSuperseded(incoming, stored)
    ? stored
    : Object.assign(stored, incoming);
}
