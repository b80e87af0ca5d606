import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PhasePreview } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { BlurredLines } from './BlurredLines';

/** The window width at which the longest phase title fits a third of the row. */
const MIN_THREE_COLUMN_WIDTH = 370;

export function PhasePreviewList({
  phases,
}: {
  phases: PhasePreview[];
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_THREE_COLUMN_WIDTH;

  return (
    <>
      <View style={[styles.phases, hasColumns && styles.columns]}>
        {phases.map(phase => (
          <Card
            key={phase.key}
            accessible
            style={[styles.card, hasColumns && styles.column]}
          >
            <View style={[styles.heading, !hasColumns && styles.rowHeading]}>
              <Picture pictureKey={phase.pictureKey} />
              <View style={styles.titles}>
                <AppText variant={hasColumns ? 'smallStrong' : 'bodyStrong'}>
                  {phase.title}
                </AppText>
                <AppText variant="small" color="textMuted">
                  {phase.purpose}
                </AppText>
              </View>
            </View>
            <BlurredLines />
            <View style={styles.lock}>
              <Icon name="lock-closed-outline" size={16} color="textMuted" />
            </View>
          </Card>
        ))}
      </View>
      <AppText variant="small" color="textMuted" align="center">
        The steps in each phase open with a subscription.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  phases: { gap: SPACE.sm },
  columns: { flexDirection: 'row' },
  card: { gap: 0, paddingBottom: SPACE.sm },
  column: { flex: 1, paddingHorizontal: 10, paddingTop: SPACE.md },
  heading: { flexGrow: 1, gap: SPACE.xs },
  rowHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingRight: SPACE.lg,
  },
  titles: { flexShrink: 1 },
  lock: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});
