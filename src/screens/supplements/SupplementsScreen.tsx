import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { SupplementList } from '../../components/supplements/SupplementList';
import { useSupplements } from '../../hooks/useSupplements';
import type { MainScreenProps } from '../../navigation/routes';

export function SupplementsScreen({
  navigation,
}: MainScreenProps<'Supplements'>): ReactElement {
  const supplementsQuery = useSupplements();

  return (
    <Screen
      header={<StackHeader title="Your supplements" />}
      footer={
        <Button
          label="Add a supplement"
          icon="add"
          onPress={() => navigation.navigate('SupplementForm')}
        />
      }
      onRefresh={supplementsQuery.refetch}
    >
      <QueryContent
        query={supplementsQuery}
        skeleton={<Skeleton shapes={['heading', 'row', 'heading', 'row']} />}
      >
        {supplements => <SupplementList supplements={supplements} />}
      </QueryContent>
    </Screen>
  );
}
