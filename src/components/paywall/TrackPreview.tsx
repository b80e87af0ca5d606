import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_SCORE, METRIC_LABELS, METRICS } from '../../constants/metrics';
import type { SavedIntake } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressMeter } from '../common/ProgressMeter';
import { SectionHeader } from '../common/SectionHeader';

export function TrackPreview({ answers }: SavedIntake): ReactElement {
  return (
    <>
      <SectionHeader title="Your starting point" detail="From your answers" />
      <Card style={styles.card}>
        {METRICS.map(metric => (
          <View key={metric} accessible style={styles.metric}>
            <View style={styles.labels}>
              <AppText variant="bodyStrong" style={styles.name}>
                {METRIC_LABELS[metric]}
              </AppText>
              <AppText variant="heading">{answers[metric]}</AppText>
              <AppText variant="small" color="textMuted">
                of {MAX_SCORE}
              </AppText>
            </View>
            <ProgressMeter
              fraction={answers[metric] / MAX_SCORE}
              color={metric}
            />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingBottom: SPACE.xl },
  metric: { gap: SPACE.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  name: { flex: 1 },
});
