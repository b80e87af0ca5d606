import type { ReactElement } from 'react';
import { TONE_COLORS } from '../../constants/colors';
import { CHANGE_APPEARANCES } from '../../constants/plan';
import type { PlanChange } from '../../types/api.generated';
import { Callout } from '../common/Callout';
import { ItemHeading } from './ItemHeading';

/** What happened to an item and why, as the content of a card. */
export function ChangeDetails({
  change,
}: {
  change: PlanChange;
}): ReactElement {
  const { label, tone } = CHANGE_APPEARANCES[change.action];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <>
      <ItemHeading
        pictureKey={change.pictureKey}
        tileColor={background}
        title={change.title}
        overline={label}
        overlineColor={foreground}
      />
      {change.explanation !== '' && (
        <Callout
          title={change.action === 'completed' ? 'Result' : 'Why'}
          tone={tone}
        >
          {change.explanation}
        </Callout>
      )}
    </>
  );
}
