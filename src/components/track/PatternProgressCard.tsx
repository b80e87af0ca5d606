import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PatternProgress } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressMeter } from '../common/ProgressMeter';
import { RowText } from '../common/RowText';
import { PictureTile } from '../common/Tile';

export function PatternProgressCard({
  progress,
}: {
  progress: PatternProgress;
}): ReactElement {
  const { status, title, message, requiredCheckInCount } = progress;
  const checkInCount = requiredCheckInCount - progress.remainingCheckInCount;

  return (
    <Card accessible>
      <View style={styles.row}>
        <PictureTile
          pictureKey={
            status === 'scheduled'
              ? 'spiral-calendar'
              : 'magnifying-glass-tilted-left'
          }
          color="infoTint"
        />
        <RowText title={title} subtitle={message} />
      </View>
      {status !== 'analyzed' && (
        <View style={[styles.row, styles.centered]}>
          <ProgressMeter
            fraction={checkInCount / requiredCheckInCount}
            style={styles.meter}
          />
          <AppText variant="smallStrong">
            {checkInCount} of {requiredCheckInCount}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  centered: { alignItems: 'center' },
  meter: { flex: 1 },
});
