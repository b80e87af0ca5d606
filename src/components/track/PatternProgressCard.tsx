import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { PatternProgress } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressMeter } from '../common/ProgressMeter';
import { PictureTile } from '../common/Tile';
import { TitleBlock } from './TitleBlock';

export function PatternProgressCard({
  progress,
}: {
  progress: PatternProgress;
}): ReactElement {
  const { status, title, message, requiredCheckInCount } = progress;
  const checkInCount = requiredCheckInCount - progress.remainingCheckInCount;
  const pictureKey =
    status === 'scheduled' ? 'spiral-calendar' : 'magnifying-glass-tilted-left';

  return (
    <Card>
      <TitleBlock
        title={title}
        subtitle={message}
        leading={<PictureTile pictureKey={pictureKey} color="infoTint" />}
      />
      {status !== 'analyzed' && (
        <View style={styles.row}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  meter: { flex: 1 },
});
