import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { ApiError } from '../../common/errors.ts';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 60;
const MAX_FAILED_ATTEMPTS = 5;
const MAX_CODES_PER_DAY = 10;

interface SignInCodeState {
  failedAttemptCount: number;
  isUsed: boolean;
  createdAt: Date;
}

/** Throws unless another code may be sent. `recentCodes` covers the last 24 hours, newest first. */
export function assertCanSendCode(
  recentCodes: SignInCodeState[],
  now: Date,
): void {
  const [latestCode] = recentCodes;
  if (latestCode !== undefined && !latestCode.isUsed) {
    const retryAfterSeconds =
      RESEND_DELAY_SECONDS - differenceInSeconds(now, latestCode.createdAt);
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        'resend_too_soon',
        'We just sent you a code. Give it a minute to arrive.',
        { retryAfterSeconds },
      );
    }
  }
  if (recentCodes.length >= MAX_CODES_PER_DAY) {
    throw new ApiError(
      'code_limit_reached',
      'We have sent this address all the codes we can for today. Please try again tomorrow.',
    );
  }
}

/** Throws unless `signInCode` can still be compared with a guess. */
export function assertCodeIsUsable(
  signInCode: SignInCodeState | undefined,
  now: Date,
): asserts signInCode {
  if (
    signInCode === undefined ||
    signInCode.isUsed ||
    now >= addMinutes(signInCode.createdAt, CODE_LIFETIME_MINUTES)
  ) {
    throw new ApiError(
      'code_expired',
      'That code has expired. We can send you a new one.',
    );
  }
  if (signInCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
    throw new ApiError(
      'code_locked',
      'That code is locked after too many tries. We can send you a new one.',
    );
  }
}
