import { useState, type ReactElement } from 'react';
import { MemoryNoteCard } from '../../components/coach/MemoryNoteCard';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { TextButton } from '../../components/common/TextButton';
import { IconTile } from '../../components/common/Tile';
import { useToast } from '../../context/ToastContext';
import {
  useClearCoachMemory,
  useCoachMemory,
} from '../../hooks/useCoachMemory';

const OTHER_SOURCES = [
  {
    icon: 'map-outline',
    title: 'Your answers and plan',
    subtitle: 'With your supplements and marked foods',
  },
  {
    icon: 'stats-chart-outline',
    title: 'Your recent check-ins',
    subtitle: 'Average scores, never your notes',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'The last 20 messages',
    subtitle: 'Never your email address',
  },
] as const;

export function CoachMemoryScreen(): ReactElement {
  const memoryQuery = useCoachMemory();
  const clearMutation = useClearCoachMemory();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    clearMutation.reset();
    setIsSheetOpen(true);
  }

  function handleCleared(): void {
    setIsSheetOpen(false);
    showToast('Memory cleared');
  }

  return (
    <Screen
      header={<StackHeader title="Coach’s memory" />}
      footer={
        memoryQuery.data?.note && (
          <TextButton
            label="Clear memory"
            icon="trash-outline"
            color="danger"
            onPress={openSheet}
          />
        )
      }
    >
      <QueryContent query={memoryQuery} skeleton={<Skeleton shapes={[240]} />}>
        {({ note }) =>
          note === null ? (
            <EmptyState
              icon="bookmark-outline"
              title="Nothing noted yet"
              message="As you chat, your coach keeps a short note so you do not have to repeat yourself."
            />
          ) : (
            <MemoryNoteCard note={note} />
          )
        }
      </QueryContent>
      <SectionHeader title="What else your coach sees" />
      <ListCard>
        {OTHER_SOURCES.map(({ icon, ...rowText }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...rowText} />
        ))}
      </ListCard>
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Clear the memory?"
        message="What your coach noted is erased for good. Your messages stay in the chat, and your coach still sees the last 20."
        confirmLabel="Yes, clear it"
        isDestructive
        isBusy={clearMutation.isPending}
        error={clearMutation.error}
        onConfirm={() =>
          clearMutation.mutate(undefined, { onSuccess: handleCleared })
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
