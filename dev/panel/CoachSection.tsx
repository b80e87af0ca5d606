import type { ReactElement } from 'react';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { updateDevServerSettings } from '../devServer';
import { PanelSection, type SectionProps } from './PanelSection';

const COACH_MODES = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'failing', label: 'Down' },
] as const;

export function CoachSection({
  adapters,
  serverState,
  runAction,
}: SectionProps): ReactElement {
  if (serverState.coachModelName !== null) {
    return (
      <PanelSection title={`Coach model: ${serverState.coachModelName}`} />
    );
  }
  return (
    <PanelSection title="Coach model: fake, with canned replies">
      <SegmentedControl
        accessibilityLabel="Coach mode"
        segments={COACH_MODES}
        selectedValue={serverState.coachMode}
        onChange={coachMode =>
          runAction(() =>
            updateDevServerSettings(adapters.apiUrl, { coachMode }),
          )
        }
      />
    </PanelSection>
  );
}
