import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { formatDateRange } from '../../helpers/dateRanges';
import { formatCount } from '../../helpers/text';
import type { PeriodSummary, StartMarker } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricTiles } from './MetricTiles';
import { RegularStoolRow } from './RegularStoolRow';
import { StartedItems } from './StartedItems';

interface WeekCardProps {
  week: PeriodSummary;
  markers: StartMarker[];
}

export function WeekCard({ week, markers }: WeekCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {formatDateRange(week)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {formatCount(week.checkInCount, 'check-in')}
        </AppText>
      </View>
      <MetricTiles week={week} />
      <RegularStoolRow summary={week} />
      <StartedItems markers={markers} range={week} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
