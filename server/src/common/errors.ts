import { z } from 'zod';
import { doctorNoticeSchema } from './schemas.ts';

const STATUS_BY_ERROR_CODE = {
  bad_request: 400,
  code_invalid: 400,
  code_expired: 400,
  receipt_invalid: 400,
  unauthenticated: 401,
  subscription_required: 402,
  not_found: 404,
  conflict: 409,
  intake_required: 409,
  pause_unavailable: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  validation_failed: 422,
  code_locked: 429,
  code_limit_reached: 429,
  coach_limit_reached: 429,
  rate_limited: 429,
  resend_too_soon: 429,
  internal_error: 500,
  coach_unavailable: 503,
  database_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe('Text that the app can show to the user.'),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe(
        'On 422: a message for each invalid field, keyed by its dotted path.',
      ),
    retryAfterSeconds: z.int().optional(),
    doctorNotice: doctorNoticeSchema
      .nullish()
      .describe('The warning that the refused input raised.'),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ApiErrorOptions
  extends ErrorOptions, Omit<ErrorResponse, 'code' | 'message'> {}

/** An expected failure. `message` is sent to the app, so it is written for the user. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly response: ErrorResponse;

  constructor(
    code: ErrorCode,
    message: string,
    { cause, ...details }: ApiErrorOptions = {},
  ) {
    super(message, { cause });
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.response = { code, message, ...details };
  }
}

export function createValidationError(
  fields: Record<string, string>,
): ApiError {
  return new ApiError('validation_failed', 'Some details need another look.', {
    fields,
  });
}

/** Returns the innermost `cause` of `error`, or `error` when it has none. */
export function getRootCause(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}
