import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IntakeExit } from '../../types/api.generated';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface ExitStepProps {
  exit: IntakeExit;
  onClose: () => void;
}

export function ExitStep({ exit, onClose }: ExitStepProps): ReactElement {
  useAnnouncement(exit.title);
  return (
    <Screen footer={<Button label="Done" onPress={onClose} />}>
      <EmptyState
        icon="heart-outline"
        title={exit.title}
        message={exit.message}
      />
    </Screen>
  );
}
