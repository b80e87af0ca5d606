import type { FastifyInstance } from 'fastify';

/** The minimum, since 0 disables the timeout. */
const CLOSING_KEEP_ALIVE_TIMEOUT_MS = 1;

/** Stops accepting connections, and resolves once the requests in progress have their responses. */
export async function closeApp(app: FastifyInstance): Promise<void> {
  // `close` ends idle connections only. A busy one would stay open for the keep-alive timeout.
  app.server.keepAliveTimeout = CLOSING_KEEP_ALIVE_TIMEOUT_MS;
  await app.close();
}
