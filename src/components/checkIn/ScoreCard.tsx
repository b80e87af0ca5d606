import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { METRICS } from '../../constants/metrics';
import { formatScores } from '../../helpers/todayText';
import type { CheckInRecord } from '../../helpers/trackingRecords';
import type { CheckInFieldProps } from '../../hooks/useCheckInForm';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ScoreField } from './ScoreField';

interface ScoreCardProps extends CheckInFieldProps {
  previousCheckIn: CheckInRecord | undefined;
  markerLabel: string;
}

export function ScoreCard({
  control,
  previousCheckIn,
  markerLabel,
}: ScoreCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {METRICS.map(metric => (
        <ScoreField
          key={metric}
          control={control}
          metric={metric}
          previousScore={previousCheckIn?.[metric]}
        />
      ))}
      {previousCheckIn && (
        <View
          accessible
          role="img"
          aria-label={`${markerLabel}: ${formatScores(previousCheckIn)}`}
          style={styles.legend}
        >
          <View style={styles.marker} />
          <AppText variant="small" color="textMuted">
            {markerLabel}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: 0, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingBottom: SPACE.sm,
  },
  marker: {
    width: 3,
    height: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
}));
