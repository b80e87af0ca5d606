import type { FastifyLoggerOptions } from 'fastify';
import { getRootCause } from '../common/errors.ts';

/** Returns the frames of `error.stack`, without the message that precedes them. */
function getStackFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .join('\n');
}

/**
 * URLs and error messages can contain user data (Drizzle includes query parameters, SMTP
 * servers echo addresses), so logs hold the route pattern and the error's type, code and frames.
 */
export const logSerializers: FastifyLoggerOptions['serializers'] = {
  req: request => ({ method: request.method, route: request.routeOptions.url }),
  err: error => {
    const rootCause = getRootCause(error);
    return {
      type: rootCause.constructor.name,
      message: rootCause.code ?? '',
      stack: getStackFrames(rootCause),
    };
  },
};
