import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { deleteAccount } from '../services/account.service';
import { revokeToken } from '../services/auth.service';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { sessionStore } = useRuntime();
  return useMutation({
    mutationFn() {
      // Sign-out works offline. A token that cannot be revoked is still erased, and expires unused.
      revokeToken().catch(() => undefined);
      return sessionStore.endSession('signedOut');
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { sessionStore } = useRuntime();
  return useMutation({
    async mutationFn() {
      await deleteAccount();
      await sessionStore.endSession('accountDeleted');
    },
  });
}
