import { memo, useState, type ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { getPauseStatus } from '../../helpers/planClock';
import { usePlan } from '../../hooks/usePlan';
import { Banner } from '../common/Banner';
import { PauseSheet } from './PauseSheet';
import { ResumeBanner } from './ResumeBanner';

/** Offers a pause while one is available, and Resume during one. */
export const PauseBanner = memo(function PauseBanner(): ReactElement | null {
  const { data: plan } = usePlan();
  const { today } = useLocalDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (plan === undefined) {
    return null;
  }
  return (
    <>
      {getPauseStatus(plan, today).kind === 'available' && (
        <Banner
          tone="info"
          icon="pause-circle-outline"
          title="Waiting on a delivery?"
          message={`You can pause until day ${plan.pause.lastEligiblePlanDay}`}
          action={{ label: 'Pause', onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <ResumeBanner plan={plan} />
      <PauseSheet
        plan={plan}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});
