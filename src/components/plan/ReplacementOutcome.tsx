import type { ReactElement } from 'react';
import type { Plan, PlanItem } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { ChangeDetails } from './ChangeDetails';
import { ClinicianBadge } from './ClinicianBadge';

export interface ReplacementTarget {
  item: PlanItem;
  /** The plan's items before the request. */
  previousItemIds: string[];
}

interface ReplacementOutcomeProps extends ReplacementTarget {
  updatedPlan: Plan;
}

export function ReplacementOutcome({
  item,
  previousItemIds,
  updatedPlan,
}: ReplacementOutcomeProps): ReactElement {
  const exclusion = updatedPlan.excludedItems.find(
    ({ key }) => key === item.key,
  );
  const addedItems = updatedPlan.items.filter(
    ({ id }) => !previousItemIds.includes(id),
  );

  return (
    <>
      <Card>
        <ChangeDetails
          change={{
            ...item,
            action: 'stopped',
            explanation: exclusion?.reason ?? '',
          }}
        />
      </Card>
      {addedItems.map(addedItem => (
        <Card key={addedItem.id}>
          <ChangeDetails
            change={{
              ...addedItem,
              action: 'added',
              explanation: addedItem.reason,
            }}
          />
          {addedItem.requiresClinician && (
            <ChipGroup>
              <ClinicianBadge />
            </ChipGroup>
          )}
        </Card>
      ))}
      {addedItems.length === 0 && (
        <AppText color="textMuted">
          Nothing takes its place for now. The rest of your plan stays the same.
        </AppText>
      )}
    </>
  );
}
