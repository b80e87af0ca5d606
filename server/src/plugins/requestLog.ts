import type { FastifyPluginCallback } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

/** Writes one line for each request. Fastify's default is two, and each is a blocking write. */
const registerRequestLog: FastifyPluginCallback = app => {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { req: request, res: reply, responseTime: reply.elapsedTime },
      'request completed',
    );
    done();
  });
};

export const requestLogPlugin = fastifyPlugin(registerRequestLog);
