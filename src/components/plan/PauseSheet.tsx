import type { ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { useToast } from '../../context/ToastContext';
import { addDaysToDate, formatDate } from '../../helpers/dates';
import { getPlanDay } from '../../helpers/planClock';
import { formatCount } from '../../helpers/text';
import { usePausePlan } from '../../hooks/usePlan';
import type { Plan } from '../../types/api.generated';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';

interface PauseSheetProps {
  plan: Plan;
  isOpen: boolean;
  onClose: () => void;
}

export function PauseSheet({
  plan,
  isOpen,
  onClose,
}: PauseSheetProps): ReactElement {
  const { today } = useLocalDay();
  const showToast = useToast();
  const { mutate: pausePlan, isPending, error, reset } = usePausePlan();
  const { remainingDayCount } = plan.pause;
  const resumeDate = addDaysToDate(today, remainingDayCount);

  function handlePaused(): void {
    onClose();
    showToast('Plan paused');
  }

  function handleClose(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Pause your plan?"
      message={`You stay on day ${getPlanDay(plan, today).planDay} until you resume, so no plan days are used up.`}
      confirmLabel="Pause my plan"
      cancelLabel="Not now"
      isBusy={isPending}
      error={error}
      onConfirm={() => pausePlan(undefined, { onSuccess: handlePaused })}
      onClose={handleClose}
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon="hourglass-outline" tone="info" />}
          title={`${formatCount(remainingDayCount, 'pause day')} left`}
          subtitle={`Your plan resumes by itself on ${formatDate(resumeDate, 'full')}.`}
        />
        <ListRow
          leading={<IconTile icon="pulse-outline" tone="info" />}
          title="You can still check in"
          subtitle="Your streak keeps counting. Supplement reminders go quiet."
        />
      </ListCard>
    </ConfirmationSheet>
  );
}
