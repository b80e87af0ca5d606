import type { ReactElement } from 'react';
import { describePeriod } from '../../helpers/planText';
import { formatCount } from '../../helpers/text';
import type { PlanVersionSummary } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ItemHeading } from './ItemHeading';

interface VersionCardProps {
  version: PlanVersionSummary;
  onPress: () => void;
}

export function VersionCard({
  version,
  onPress,
}: VersionCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <ItemHeading
          pictureKey={version.phase.pictureKey}
          title={`Plan ${version.version}`}
          subtitle={`${describePeriod(version)} · ${formatCount(version.planDay, 'day')}`}
          overline={version.endDate === null ? 'Current' : undefined}
        >
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </ItemHeading>
        <ChipGroup>
          {version.focusAreaTitles.map(title => (
            <Badge key={title} tone="neutral" label={title} />
          ))}
        </ChipGroup>
      </Card>
    </Touchable>
  );
}
