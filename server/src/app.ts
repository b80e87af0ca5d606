import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { StartupError } from './common/startup.ts';
import { Keyring } from './database/keyring.ts';
import type { AppOptions, Dependencies } from './dependencies.ts';
import { authenticationPlugin } from './plugins/authentication.ts';
import { entitlementGuardPlugin } from './plugins/entitlementGuard.ts';
import {
  errorHandlerPlugin,
  sendErrorResponse,
} from './plugins/errorHandler.ts';
import { logSerializers } from './plugins/logSerializers.ts';
import { openApiPlugin } from './plugins/openApi.ts';
import { requestLogPlugin } from './plugins/requestLog.ts';
import { responseHeadersPlugin } from './plugins/responseHeaders.ts';
import { compileSerializer } from './plugins/responseSerializer.ts';
import { ROUTE_MODULES } from './routes.ts';

const BODY_LIMIT_BYTES = 128 * 1024;

export function buildApp(options: AppOptions): FastifyInstance {
  const { config, logStream } = options;
  const dependencies: Dependencies = {
    ...options,
    keyring: new Keyring(config.DATA_ENCRYPTION_KEY),
  };

  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: config.LOG_LEVEL,
      serializers: logSerializers,
      stream: logStream,
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);

  app.register(requestLogPlugin);
  app.register(rateLimit, { global: false, max: config.RATE_LIMIT_PER_MINUTE });
  app.register(responseHeadersPlugin, dependencies);
  app.register(errorHandlerPlugin);
  app.register(openApiPlugin);
  app.register(authenticationPlugin, dependencies);
  app.register(entitlementGuardPlugin, dependencies);
  for (const routeModule of ROUTE_MODULES) {
    app.register(routeModule, dependencies);
  }
  return app;
}

/** Starts accepting connections and returns the server's URL. */
export async function startListening(
  app: FastifyInstance,
  host: string,
  port: number,
): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    throw new StartupError(
      `${(error as Error).message}. Free the port, or set PORT to another.`,
    );
  }
}
