import { Fragment, type ReactElement } from 'react';
import { groupBySlot } from '../../helpers/routine';
import type { Supplement } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { SlotHeading } from './SlotHeading';
import { SupplementCard } from './SupplementCard';

export function SupplementList({
  supplements,
}: {
  supplements: Supplement[];
}): ReactElement {
  const groups = groupBySlot(supplements.filter(({ active }) => active));

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="add"
        title="No supplements yet"
        message="Add what you take, and it will appear on Today at the time of day you choose."
      />
    );
  }
  return (
    <>
      {groups.map(group => (
        <Fragment key={group.slot}>
          <SlotHeading slot={group.slot} />
          {group.supplements.map(supplement => (
            <SupplementCard key={supplement.id} supplement={supplement} />
          ))}
        </Fragment>
      ))}
      <AppText variant="small" color="textMuted" align="center">
        Our caution list is short. A pharmacist can review everything you take
        together.
      </AppText>
    </>
  );
}
