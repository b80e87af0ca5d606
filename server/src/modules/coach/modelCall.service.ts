import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import { incrementModelCallCount } from './modelCall.repository.ts';

const MAX_DAILY_CALL_COUNT = 100;
const MODEL_TIMEOUT_MS = 30_000;

/**
 * Counts one call against the user's daily limit and runs `call` under the model timeout.
 * Throws `coach_limit_reached` or `coach_unavailable`. `context` must not hold the user lock.
 */
export async function callCoachModel<Result>(
  context: UserContext,
  call: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (!(await incrementModelCallCount(context, MAX_DAILY_CALL_COUNT))) {
    throw new ApiError(
      'coach_limit_reached',
      'That is all your coach can answer today. Ask again tomorrow.',
    );
  }
  try {
    return await call(AbortSignal.timeout(MODEL_TIMEOUT_MS));
  } catch (error) {
    throw new ApiError('coach_unavailable', 'Coach is busy, try again', {
      cause: error,
    });
  }
}
