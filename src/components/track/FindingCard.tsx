import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { MAX_SCORE } from '../../constants/metrics';
import { formatCount } from '../../helpers/text';
import { formatMean } from '../../helpers/trendText';
import type { PatternFinding } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { PictureTile } from '../common/Tile';
import { ComparisonBars, type ComparisonRow } from './ComparisonBars';
import { TitleBlock } from './TitleBlock';

const GROUP_LABELS = {
  same_day: { withFactor: 'With it', withoutFactor: 'Without it' },
  next_day: { withFactor: 'Day after', withoutFactor: 'Otherwise' },
};

function buildRow(
  label: string,
  { mean, dayCount }: { mean: number; dayCount: number },
  color: ColorName,
): ComparisonRow {
  return {
    label: `${label} (${formatCount(dayCount, 'day')})`,
    valueText: formatMean(mean),
    fraction: mean / MAX_SCORE,
    color,
  };
}

export function FindingCard({
  finding,
}: {
  finding: PatternFinding;
}): ReactElement {
  const { title, summary, pictureKey, averages, note } = finding;
  const isHelpful = finding.direction === 'decrease';
  const labels = GROUP_LABELS[finding.timing];

  return (
    <Card>
      <View accessible style={styles.header}>
        <PictureTile
          pictureKey={pictureKey}
          color={isHelpful ? 'primaryTint' : 'cautionTint'}
        />
        <TitleBlock title={title} subtitle={summary}>
          {finding.confidence === 'high' ? (
            <Badge
              label="Clear pattern"
              tone={isHelpful ? 'primary' : 'caution'}
            />
          ) : (
            <Badge label="Early sign" tone="info" />
          )}
        </TitleBlock>
      </View>
      {averages && (
        <ComparisonBars
          rows={[
            buildRow(
              labels.withFactor,
              averages.withFactor,
              isHelpful ? 'progress' : 'energy',
            ),
            buildRow(
              labels.withoutFactor,
              averages.withoutFactor,
              'comparison',
            ),
          ]}
        />
      )}
      {note !== null && (
        <AppText variant="small" color="textMuted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
