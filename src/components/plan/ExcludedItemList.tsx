import { Fragment, type ReactElement } from 'react';
import { groupExcludedItems } from '../../helpers/planText';
import type { ExcludedItem } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';

export function ExcludedItemList({
  items,
}: {
  items: ExcludedItem[];
}): ReactElement {
  if (items.length === 0) {
    return (
      <EmptyState
        icon="remove-circle-outline"
        title="Nothing left out so far"
        message="When something does not suit you, it moves here with the reason."
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">
        You may hear these recommended. Here is why they are not in your plan.
      </AppText>
      {groupExcludedItems(items).map(group => (
        <Fragment key={group.title}>
          <SectionHeader title={group.title} />
          <ListCard>
            {group.items.map(({ key, title, pictureKey, reason }) => (
              <ListRow
                key={key}
                leading={
                  <PictureTile pictureKey={pictureKey} color="cautionTint" />
                }
                title={title}
                subtitle={reason}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
