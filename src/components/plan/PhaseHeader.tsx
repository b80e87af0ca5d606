import type { ReactElement } from 'react';
import { describePhase } from '../../helpers/planText';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { PlanPhase } from '../../types/api.generated';
import { TabHeader } from '../common/TabHeader';
import { PictureTile } from '../common/Tile';

export function PhaseHeader({
  phase,
}: {
  phase: PlanPhase | undefined;
}): ReactElement {
  const hasLargeText = useHasLargeText();

  if (phase === undefined) {
    return <TabHeader title="Plan" />;
  }
  return (
    <TabHeader title={phase.title} overline={describePhase(phase)}>
      {!hasLargeText && <PictureTile pictureKey={phase.pictureKey} size={52} />}
    </TabHeader>
  );
}
