import type { ReactElement } from 'react';
import { describeItemSchedule } from '../../helpers/planText';
import type { PlanItem } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { TextButton } from '../common/TextButton';
import { ActionRow } from './ActionRow';
import { EvidenceButton } from './EvidenceButton';
import { ExpandableCard } from './ExpandableCard';
import { ItemGuidance } from './ItemGuidance';
import { hasSupplementStatus, SupplementStatus } from './SupplementStatus';

interface FocusItemCardProps {
  item: PlanItem;
  isInitiallyExpanded: boolean;
  onReject: () => void;
}

export function FocusItemCard({
  item,
  isInitiallyExpanded,
  onReject,
}: FocusItemCardProps): ReactElement {
  const hasSchedule = item.slot !== null || item.endDate !== null;

  return (
    <ExpandableCard
      pictureKey={item.pictureKey}
      title={item.title}
      subtitle={hasSchedule ? describeItemSchedule(item) : item.summary}
      badge={item.isNew && <Badge label="New" />}
      isInitiallyExpanded={isInitiallyExpanded}
      pinnedContent={
        hasSupplementStatus(item) && <SupplementStatus item={item} />
      }
    >
      <Callout title="Why">{item.reason}</Callout>
      <ItemGuidance item={item} />
      <ActionRow>
        <EvidenceButton item={item} />
        <TextButton
          label="Not for me"
          accessibilityLabel={`Not for me: ${item.title}`}
          isSmall
          onPress={onReject}
        />
      </ActionRow>
    </ExpandableCard>
  );
}
