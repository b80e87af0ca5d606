import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../src/components/common/Chip';
import { formatDate, getLocalDate } from '../../src/helpers/dates';
import { formatCount } from '../../src/helpers/text';
import { updateDevServerSettings } from '../devServer';
import { updateDevSettings } from '../devSettings';
import { PanelSection, type SectionProps } from './PanelSection';

const DAY_STEPS = [1, 7, 28];

export function ClockSection({
  adapters: { apiUrl, clock },
  serverState,
  runAction,
  restartApp,
}: SectionProps): ReactElement {
  const currentTime = new Date(
    clock.getCurrentTime().getTime() + serverState.clockOffsetMs,
  );
  const date = getLocalDate(currentTime, clock.getTimezone());

  async function advanceClock(dayCount: number): Promise<void> {
    const clockOffsetMs =
      serverState.clockOffsetMs + dayCount * millisecondsInDay;
    await updateDevServerSettings(apiUrl, { clockOffsetMs });
    await updateDevSettings({ clockOffsetMs });
    restartApp();
  }

  return (
    <PanelSection title={`Clock: ${formatDate(date, 'full')}`}>
      <ChipGroup>
        {DAY_STEPS.map(dayCount => (
          <Chip
            key={dayCount}
            label={`+${formatCount(dayCount, 'day')}`}
            onPress={() => runAction(() => advanceClock(dayCount))}
          />
        ))}
      </ChipGroup>
    </PanelSection>
  );
}
