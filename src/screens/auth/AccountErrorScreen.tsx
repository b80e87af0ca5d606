import type { ReactElement } from 'react';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';

interface AccountErrorScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown when the account cannot be loaded and the device has no cached copy. */
export function AccountErrorScreen({
  error,
  onRetry,
}: AccountErrorScreenProps): ReactElement {
  return (
    <Screen footer={<SignOutButton />}>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}
