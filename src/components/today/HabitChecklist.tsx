import type { ReactElement } from 'react';
import { formatProgress, type Routine } from '../../helpers/routine';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { LogRow } from './LogRow';

export function HabitChecklist({
  routine: { date, habits },
}: {
  routine: Routine;
}): ReactElement | null {
  if (habits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Habits" detail={`${formatProgress(habits)} done`} />
      <ListCard>
        {habits.map(({ id, title, amount, pictureKey, ...state }) => (
          <LogRow
            key={id}
            title={title}
            subtitle={amount}
            pictureKey={pictureKey}
            state={state}
            write={{
              kind: 'habitLog',
              date,
              planItemId: id,
              done: !state.isCompleted,
              title,
            }}
          />
        ))}
      </ListCard>
    </>
  );
}
