import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import { MAX_SCORE } from '../../constants/metrics';
import { formatCount } from '../../helpers/text';
import { formatMean } from '../../helpers/trendText';
import type { PatternFinding } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { PictureTile } from '../common/Tile';
import { ComparisonBars, type ComparisonRow } from './ComparisonBars';
import { IconLine } from './IconLine';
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

function describeAverages({ outcome }: PatternFinding): string {
  const subject = outcome === 'overall' ? 'bloating, gas and pain' : outcome;
  return `Average ${subject}, out of ${MAX_SCORE}`;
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
      <TitleBlock
        title={title}
        subtitle={summary}
        leading={
          <PictureTile
            pictureKey={pictureKey}
            color={isHelpful ? 'primaryTint' : 'cautionTint'}
          />
        }
      >
        {finding.confidence === 'high' ? (
          <Badge
            label="Clear pattern"
            tone={isHelpful ? 'primary' : 'caution'}
          />
        ) : (
          <Badge label="Early sign" tone="info" />
        )}
      </TitleBlock>
      {averages && (
        <ComparisonBars
          caption={describeAverages(finding)}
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
        <IconLine icon="information-circle-outline">{note}</IconLine>
      )}
    </Card>
  );
}
