import type { RateLimitOptions } from '@fastify/rate-limit';

const MAX_DOWNLOADS_PER_MINUTE = 10;

/** Limits a route that generates a file. It counts by account, so users behind one address do not share it. */
export const DOWNLOAD_RATE_LIMIT: RateLimitOptions = {
  max: MAX_DOWNLOADS_PER_MINUTE,
  keyGenerator: request => request.userContext.userId,
};
