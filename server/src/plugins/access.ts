import type { FastifyContextConfig } from 'fastify';

/**
 * Who may call a route. `pastSubscriber` admits anyone who has ever subscribed:
 * it is for queued writes, whose service judges the entitlement at the time of entry.
 */
type AccessLevel = 'public' | 'member' | 'pastSubscriber' | 'subscriber';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
}

/** A route that declares no `access` gets the strictest level. */
export function getAccessLevel(
  routeConfig: FastifyContextConfig = {},
): AccessLevel {
  return routeConfig.access ?? 'subscriber';
}

export function requiresSubscription(accessLevel: AccessLevel): boolean {
  return accessLevel === 'subscriber' || accessLevel === 'pastSubscriber';
}
