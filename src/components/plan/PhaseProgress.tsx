import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { getPlanDay, listProgressFractions } from '../../helpers/planClock';
import type { Plan } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { SegmentedMeter } from './SegmentedMeter';

export function PhaseProgress({ plan }: { plan: Plan }): ReactElement {
  const day = getPlanDay(plan, useLocalDay().today);

  return (
    <View accessible style={styles.container}>
      <SegmentedMeter
        fractions={listProgressFractions(plan.phase, day)}
        color={day.isPaused ? 'comparison' : 'progress'}
      />
      <View style={styles.caption}>
        <AppText variant="small" color="textMuted">
          {plan.phase.purpose}
        </AppText>
        <AppText variant="smallStrong">Day {day.planDay}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
