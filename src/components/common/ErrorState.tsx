import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const isOnline = useIsOnline();
  const retryButton = (
    <Button
      label="Try again"
      icon="refresh"
      variant="secondary"
      isCompact
      isBusy={isRetrying}
      onPress={onRetry}
    />
  );

  if (!isOnline) {
    return (
      <EmptyState
        tone="info"
        icon="cloud-offline-outline"
        title="This needs a connection"
        message="Nothing is lost. Try again when you are back online."
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      tone="caution"
      icon="alert-circle-outline"
      title="That did not load"
      message={`${getErrorMessage(error)} Nothing is lost.`}
    >
      {retryButton}
    </EmptyState>
  );
}
