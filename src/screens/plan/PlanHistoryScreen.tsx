import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { VersionCard } from '../../components/plan/VersionCard';
import { usePlanVersions } from '../../hooks/usePlanHistory';
import type { MainScreenProps } from '../../navigation/routes';

export function PlanHistoryScreen({
  navigation,
}: MainScreenProps<'PlanHistory'>): ReactElement {
  const versionsQuery = usePlanVersions();

  return (
    <Screen header={<StackHeader title="Earlier plans" />}>
      <QueryContent
        query={versionsQuery}
        skeleton={<Skeleton shapes={['row', 'row']} />}
      >
        {versions => (
          <>
            <AppText color="textMuted">
              Open a plan to see its steps and their reasons.
            </AppText>
            {versions.map(version => (
              <VersionCard
                key={version.id}
                version={version}
                onPress={() =>
                  navigation.navigate('PlanVersion', { planId: version.id })
                }
              />
            ))}
            {versions.length <= 1 && (
              <EmptyState
                icon="albums-outline"
                title="No earlier plans yet"
                message="If you redo your intake, the plan you leave stays here for you to read."
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
