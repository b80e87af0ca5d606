import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { getPlanDay, listProgressFractions } from '../../helpers/planClock';
import type { Plan } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { ProgressMeter } from '../common/ProgressMeter';

export function PhaseProgress({ plan }: { plan: Plan }): ReactElement {
  const day = getPlanDay(plan, useLocalDay().today);

  return (
    <View accessible style={styles.container}>
      <View style={styles.segments}>
        {listProgressFractions(plan.phase, day).map((fraction, index) => (
          <ProgressMeter
            key={index}
            fraction={fraction}
            color={day.isPaused ? 'comparison' : 'progress'}
            style={styles.segment}
          />
        ))}
      </View>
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
  segments: { flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
