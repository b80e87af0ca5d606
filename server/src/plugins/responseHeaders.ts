import type { FastifyPluginCallback } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Dependencies } from '../dependencies.ts';

/** The app derives its clock offset from this header and corrects `updatedAt` by it. */
const SERVER_TIME_HEADER = 'x-server-time';

/** OWASP's headers for a REST API. `no-store` also keeps responses out of the phone's unencrypted HTTP cache. */
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

const registerResponseHeaders: FastifyPluginCallback<Dependencies> = (
  app,
  { clock },
) => {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.getCurrentTime().toISOString());
    reply.headers(SECURITY_HEADERS);
    done();
  });
};

export const responseHeadersPlugin = fastifyPlugin(registerResponseHeaders);
