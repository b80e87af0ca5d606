import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { deleteAccount, revokeToken } from '../services/account.service';
import type { Runtime } from '../services/runtime';
import type { SessionEndReason } from '../storage/sessionStore';

async function clearDevice(
  { platform, sessionStore }: Runtime,
  reason: SessionEndReason,
): Promise<void> {
  await Promise.all([
    sessionStore.endSession(reason),
    platform.fileSharing.removeSharedFiles(),
  ]);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn() {
      // Sign-out works offline. A token that cannot be revoked is still erased, and expires unused.
      revokeToken().catch(() => undefined);
      return clearDevice(runtime, 'signedOut');
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      await deleteAccount();
      await clearDevice(runtime, 'accountDeleted');
    },
  });
}
