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

function convertToApiError(error: FastifyError): ApiError {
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
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, response.code);
  }
  reply.code(statusCode).send(response);
}

const registerErrorHandler: FastifyPluginCallback = app => {
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'We could not find that.');
  });
};

export const errorHandlerPlugin = fastifyPlugin(registerErrorHandler);
