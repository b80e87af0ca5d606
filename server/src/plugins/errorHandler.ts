import type {
  FastifyError,
  FastifyPluginCallback,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { ApiError, createValidationError } from '../common/errors.ts';
import { isDatabaseUnavailable } from '../database/connectionErrors.ts';
import { findSession } from '../modules/auth/session.repository.ts';

const MAX_REPORTED_ISSUES = 50;

/** Maps each invalid field's dotted path, such as `answers.bloating`, to its first message. */
function collectFieldMessages(
  issues: FastifySchemaValidationError[],
): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_REPORTED_ISSUES)) {
    const fieldPath =
      issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    fields[fieldPath] ??= issue.message ?? 'This value is not valid.';
  }
  return fields;
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return createValidationError(collectFieldMessages(error.validation));
  }
  if (error.statusCode === 413) {
    return new ApiError(
      'payload_too_large',
      'That is too much to send at once.',
    );
  }
  if (error.statusCode === 429) {
    return new ApiError(
      'rate_limited',
      'Too many tries. Please wait a minute and try again.',
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('bad_request', 'We could not read that request.');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      'database_unavailable',
      'Lovage is briefly unavailable. Please try again in a moment.',
    );
  }
  return new ApiError(
    'internal_error',
    'Something went wrong on our side. Please try again.',
  );
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, response.code);
  }
  reply.code(statusCode).send(response);
}

/** Returns whether the session was deleted after it authenticated `request`. A failed lookup counts as false. */
function isSessionDeleted({
  session,
  userContext,
}: Partial<FastifyRequest>): Promise<boolean> {
  if (session === undefined || userContext === undefined) {
    return Promise.resolve(false);
  }
  return findSession(userContext.database, session.tokenHash).then(
    storedSession => storedSession === null,
    () => false,
  );
}

const registerErrorHandler: FastifyPluginCallback = app => {
  app.setErrorHandler<FastifyError>(async (error, request, reply) => {
    // Deleting an account makes its requests in flight fail in arbitrary ways.
    const isSignedOut =
      !isDatabaseUnavailable(error) && (await isSessionDeleted(request));
    const reportedError = isSignedOut
      ? new ApiError('unauthenticated', 'Please sign in again.')
      : error;
    sendErrorResponse(reportedError, request, reply);
    return reply;
  });
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'We could not find that.');
  });
};

export const errorHandlerPlugin = fastifyPlugin(registerErrorHandler);
