import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '../../src/components/common/AppText';
import { InlineError } from '../../src/components/common/InlineError';
import { fetchDevServerState } from '../devServer';
import { loadDevSettings } from '../devSettings';
import { ClockSection } from './ClockSection';
import { CoachSection } from './CoachSection';
import { DemoAccountsSection } from './DemoAccountsSection';
import type { SectionProps } from './PanelSection';
import { SignInCodeSection } from './SignInCodeSection';
import { StoreSection } from './StoreSection';

const POLL_INTERVAL_MS = 1000;

const queryClient = new QueryClient();

export function DevPanel({
  adapters,
  restartApp,
}: Pick<SectionProps, 'adapters' | 'restartApp'>): ReactElement {
  const stateQuery = useQuery(
    {
      queryKey: ['devPanel'],
      queryFn: async () => ({
        serverState: await fetchDevServerState(adapters.apiUrl),
        settings: await loadDevSettings(),
      }),
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
    },
    queryClient,
  );
  const actionMutation = useMutation(
    {
      mutationFn: (action: () => Promise<void>) => action(),
      onSettled: () => stateQuery.refetch(),
    },
    queryClient,
  );

  if (stateQuery.data === undefined || stateQuery.isError) {
    return <AppText color="textMuted">Waiting for {adapters.apiUrl}</AppText>;
  }
  const sectionProps = {
    ...stateQuery.data,
    adapters,
    restartApp,
    runAction: actionMutation.mutate,
  };
  return (
    <>
      <InlineError message={actionMutation.error?.message} />
      <SignInCodeSection {...sectionProps} />
      <StoreSection {...sectionProps} />
      <ClockSection {...sectionProps} />
      <DemoAccountsSection {...sectionProps} />
      <CoachSection {...sectionProps} />
    </>
  );
}
