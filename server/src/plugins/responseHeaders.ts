import type { FastifyPluginCallback } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Dependencies } from '../dependencies.ts';

/** The app derives its clock offset from this header and corrects `updatedAt` by it. */
const SERVER_TIME_HEADER = 'x-server-time';

const registerResponseHeaders: FastifyPluginCallback<Dependencies> = (
  app,
  { clock },
) => {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.getCurrentTime().toISOString());
    // The phone's HTTP cache is not encrypted.
    reply.header('cache-control', 'no-store');
    done();
  });
};

export const responseHeadersPlugin = fastifyPlugin(registerResponseHeaders);
