import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../src/components/common/Chip';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { updateDevServerSettings } from '../devServer';
import { updateDevSettings } from '../devSettings';
import { PanelSection, type SectionProps } from './PanelSection';

const PURCHASE_OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
  { value: 'unavailable', label: 'No store' },
] as const;

export function StoreSection({
  adapters,
  serverState: { isAutoRenewing },
  settings,
  runAction,
}: SectionProps): ReactElement {
  return (
    <PanelSection title="Purchases">
      <SegmentedControl
        accessibilityLabel="Purchase outcome"
        segments={PURCHASE_OUTCOMES}
        selectedValue={settings.purchaseOutcome}
        onChange={purchaseOutcome =>
          runAction(() => updateDevSettings({ purchaseOutcome }))
        }
      />
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Renew automatically"
          isSelected={isAutoRenewing}
          onPress={() =>
            runAction(() =>
              updateDevServerSettings(adapters.apiUrl, {
                isAutoRenewing: !isAutoRenewing,
              }),
            )
          }
        />
      </ChipGroup>
    </PanelSection>
  );
}
