import type { AxiosError } from 'axios';
import type { DoctorNotice, ErrorResponse } from '../types/api.generated';

const CONNECTION_MESSAGE =
  'We could not reach Lovage. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

type ApiErrorCode = ErrorResponse['code'] | 'connection_failed' | 'timeout';

interface ApiErrorDetails extends Omit<ErrorResponse, 'code'> {
  code: ApiErrorCode;
  /** Undefined when no response arrived. */
  status?: number;
}

/** Every failed request rejects with this. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly fields: Partial<Record<string, string>>;
  readonly retryAfterSeconds: number | undefined;
  readonly doctorNotice: DoctorNotice | null;

  constructor({
    code,
    message,
    status,
    fields = {},
    retryAfterSeconds,
    doctorNotice = null,
  }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
    this.doctorNotice = doctorNotice;
  }
}

export function convertToApiError({
  response,
  code,
}: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (response === undefined) {
    return new ApiError({
      code: code === 'ETIMEDOUT' ? 'timeout' : 'connection_failed',
      message: CONNECTION_MESSAGE,
    });
  }
  // A proxy's error page has no `code`.
  const body = response.data?.code === undefined ? {} : response.data;
  return new ApiError({
    code: 'internal_error',
    message: UNEXPECTED_MESSAGE,
    ...body,
    status: response.status,
  });
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the server's message for each invalid field. */
export function getFieldErrors(error: unknown): ApiError['fields'] {
  return error instanceof ApiError ? error.fields : {};
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === undefined || error.status >= 500)
  );
}

/** Returns text for the user. Only an `ApiError` has a message that is written for them. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
