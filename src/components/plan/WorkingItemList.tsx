import type { ReactElement } from 'react';
import type { WorkingItem } from '../../types/api.generated';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { ItemHeading } from './ItemHeading';
import { hasSupplementStatus, SupplementStatus } from './SupplementStatus';

export function WorkingItemList({
  items,
}: {
  items: WorkingItem[];
}): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Already working for you" />
      {items.map(item => (
        <Card key={item.id}>
          <ItemHeading
            pictureKey={item.pictureKey}
            title={item.title}
            subtitle={item.reason}
          />
          {hasSupplementStatus(item) && <SupplementStatus item={item} />}
        </Card>
      ))}
    </>
  );
}
