import type { ReactElement } from 'react';
import { describeItemSchedule } from '../../helpers/planText';
import type { PlanItem } from '../../types/api.generated';
import { Callout } from '../common/Callout';
import { TextButton } from '../common/TextButton';
import { ActionRow } from './ActionRow';
import { EvidenceButton } from './EvidenceButton';
import { ExpandableCard } from './ExpandableCard';
import { ItemGuidance } from './ItemGuidance';
import { hasSupplementStatus, SupplementStatus } from './SupplementStatus';
import { WarningLine } from './WarningLine';

interface FocusItemCardProps {
  item: PlanItem;
  isExpandedByDefault: boolean;
  onReplace: () => void;
}

export function FocusItemCard({
  item,
  isExpandedByDefault,
  onReplace,
}: FocusItemCardProps): ReactElement {
  const hasSchedule = item.kind === 'supplement' || item.endDate !== null;

  return (
    <ExpandableCard
      pictureKey={item.pictureKey}
      title={item.title}
      overline={item.isNew ? 'New' : undefined}
      subtitle={describeItemSchedule(item)}
      preview={hasSchedule ? undefined : item.summary}
      isExpandedByDefault={isExpandedByDefault}
      pinnedContent={
        hasSupplementStatus(item) && <SupplementStatus item={item} />
      }
    >
      <Callout title="Why">{item.reason}</Callout>
      <ItemGuidance item={item} />
      <WarningLine text={item.skipIf} />
      <ActionRow>
        <EvidenceButton item={item} />
        <TextButton
          label="Not for me"
          accessibilityLabel={`Not for me: ${item.title}`}
          isSmall
          onPress={onReplace}
        />
      </ActionRow>
    </ExpandableCard>
  );
}
