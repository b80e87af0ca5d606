import type { ReactElement } from 'react';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import type { PlanChange, PlanChangeAction } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import type { IconName } from '../common/Icon';
import { ItemHeading } from './ItemHeading';

const ACTION_BADGES: Record<
  PlanChangeAction,
  { label: string; tone: Tone; icon: IconName }
> = {
  added: { label: 'Added', tone: 'primary', icon: 'add' },
  stepped_up: { label: 'Stepped up', tone: 'primary', icon: 'arrow-up' },
  swapped: { label: 'Swapped out', tone: 'caution', icon: 'swap-horizontal' },
  stopped: { label: 'Stopped', tone: 'caution', icon: 'remove' },
  completed: { label: 'Finished', tone: 'info', icon: 'flag-outline' },
  kept: { label: 'Kept', tone: 'neutral', icon: 'checkmark' },
};

/** What happened to an item and why, as the content of a card. */
export function ChangeDetails({
  change,
}: {
  change: PlanChange;
}): ReactElement {
  const badge = ACTION_BADGES[change.action];

  return (
    <>
      <ItemHeading
        pictureKey={change.pictureKey}
        tileColor={TONE_COLORS[badge.tone].background}
        title={change.title}
        badge={<Badge {...badge} />}
      />
      {change.explanation !== '' && (
        <Callout
          title={change.action === 'completed' ? 'Result' : 'Why'}
          tone={badge.tone}
        >
          {change.explanation}
        </Callout>
      )}
    </>
  );
}
