import { useState, type ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate } from '../../helpers/dates';
import { getPauseStatus } from '../../helpers/planClock';
import { formatCount } from '../../helpers/text';
import { useIsSubscribed } from '../../hooks/useEntitlement';
import { usePlan } from '../../hooks/usePlan';
import { useResumeAction } from '../../hooks/useResumeAction';
import type { Plan } from '../../types/api.generated';
import { SettingsRow } from '../settings/SettingsRow';
import { PauseSheet } from './PauseSheet';

const PAUSE_TITLE = 'Pause plan clock';

function DisabledPauseRow({ reason }: { reason: string }): ReactElement {
  return (
    <SettingsRow
      icon="pause-outline"
      tone="neutral"
      title={PAUSE_TITLE}
      subtitle={reason}
      isDisabled
      onPress={() => undefined}
    />
  );
}

function PlanClockRow({ plan }: { plan: Plan }): ReactElement {
  const status = getPauseStatus(plan, useLocalDay().today);
  const resumeAction = useResumeAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { remainingDayCount, lastEligiblePlanDay } = plan.pause;

  return (
    <>
      {status.kind === 'unavailable' && (
        <DisabledPauseRow reason={status.reason} />
      )}
      {status.kind === 'available' && (
        <SettingsRow
          icon="pause-outline"
          title={PAUSE_TITLE}
          subtitle={`${formatCount(remainingDayCount, 'pause day')} left · Start by day ${lastEligiblePlanDay}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {status.kind === 'paused' && (
        <SettingsRow
          icon="play-outline"
          tone="info"
          title="Resume plan clock"
          subtitle={`Paused on day ${plan.planDay} until ${formatDate(status.resumeDate, 'short')}`}
          trailing={null}
          isDisabled={resumeAction.isBusy}
          onPress={resumeAction.onPress}
        />
      )}
      <PauseSheet
        plan={plan}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The pause control in Settings. */
export function PauseRow(): ReactElement {
  const isSubscribed = useIsSubscribed();
  const { data: plan, isFetching } = usePlan();

  if (!isSubscribed) {
    return <DisabledPauseRow reason="Included with a subscription" />;
  }
  if (plan === undefined) {
    return (
      <DisabledPauseRow
        reason={
          isFetching ? 'Loading your plan' : 'Your plan has not loaded yet'
        }
      />
    );
  }
  return <PlanClockRow plan={plan} />;
}
