import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useRuntime } from '../context/RuntimeContext';
import { requestSignInCode, verifySignInCode } from '../services/auth.service';

/** Takes an email, and resolves with the time in milliseconds from which the code can be resent. */
export function useCodeRequest(): UseMutationResult<number, Error, string> {
  const { clock } = useRuntime();
  return useMutation({
    mutationFn: async email => {
      const { resendAfterSeconds } = await requestSignInCode(email);
      return (
        clock.getCurrentTime().getTime() +
        resendAfterSeconds * millisecondsInSecond
      );
    },
  });
}

/** Takes a code. Success starts the session, which remounts the component tree. */
export function useCodeVerification(
  email: string,
): UseMutationResult<void, Error, string> {
  const { clock, platform, sessionStore } = useRuntime();
  return useMutation({
    mutationFn: async code => {
      const { account, token } = await verifySignInCode({
        email,
        code,
        timezone: clock.getTimezone(),
      });
      await sessionStore.startSession({ accountId: account.id, token });
    },
    onSuccess: () => platform.haptics.playFeedback('success'),
  });
}
