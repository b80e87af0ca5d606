import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { formatDayShare } from '../../helpers/trendText';
import type { PeriodSummary } from '../../types/api.generated';
import { StoolShape } from '../checkIn/StoolShape';
import { AppText } from '../common/AppText';

const TYPICAL_STOOL_TYPE = 4;

export function RegularStoolRow({
  summary: { regularStoolDayCount, stoolAnswerCount },
}: {
  summary: PeriodSummary;
}): ReactElement | null {
  if (stoolAnswerCount === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <StoolShape stoolType={TYPICAL_STOOL_TYPE} width={SPACE.lg} />
      <AppText variant="small" color="textMuted" style={styles.text}>
        Regular stools on{' '}
        <AppText variant="smallStrong">
          {formatDayShare(regularStoolDayCount, stoolAnswerCount)}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
