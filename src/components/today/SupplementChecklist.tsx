import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatProgress,
  groupBySlot,
  type Routine,
} from '../../helpers/routine';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { SlotHeading } from '../supplements/SlotHeading';
import { LogRow } from './LogRow';

export function SupplementChecklist({
  routine: { date, supplements },
}: {
  routine: Routine;
}): ReactElement | null {
  if (supplements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Supplements"
        detail={`${formatProgress(supplements)} taken`}
      />
      <ListCard>
        {groupBySlot(supplements).map(group => (
          <View key={group.slot}>
            <SlotHeading slot={group.slot} />
            {group.supplements.map(
              ({ id, name, dose, cautionCheck, ...state }) => (
                <LogRow
                  key={id}
                  title={name}
                  subtitle={dose}
                  requiresClinician={cautionCheck.requiresClinician}
                  state={state}
                  write={{
                    kind: 'supplementLog',
                    date,
                    entryId: id,
                    taken: !state.isCompleted,
                    entrySnapshot: { name, dose },
                  }}
                />
              ),
            )}
          </View>
        ))}
      </ListCard>
    </>
  );
}
