import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';

/** An account with no intake cannot reach Settings, and can be deleted here. */
export function AccountScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Your account" />}>
      <EmptyState
        icon="person-outline"
        title="No answers saved yet"
        message="Your account holds no health information until you save your result."
      />
      <ListCard>
        <DeleteAccountRow />
      </ListCard>
    </Screen>
  );
}
