import type { ReactElement } from 'react';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { VersionDetails } from '../../components/plan/VersionDetails';
import { usePlanVersion } from '../../hooks/usePlanHistory';
import type { MainScreenProps } from '../../navigation/routes';

export function PlanVersionScreen({
  route,
}: MainScreenProps<'PlanVersion'>): ReactElement {
  const versionQuery = usePlanVersion(route.params.planId);
  const title = versionQuery.data
    ? `Plan ${versionQuery.data.version}`
    : 'Plan';

  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryContent
        query={versionQuery}
        skeleton={<Skeleton shapes={[160, 'heading', 'row', 'row', 'row']} />}
      >
        {version => <VersionDetails version={version} />}
      </QueryContent>
    </Screen>
  );
}
