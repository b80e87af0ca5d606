import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TONE_COLORS } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { FoodResult } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { PictureTile } from '../common/Tile';
import { FoodChips } from './FoodChips';
import { FoodMarkingControl } from './FoodMarkingControl';
import { SymptomLinks } from './SymptomLinks';
import { VERDICT_APPEARANCES } from './verdictAppearances';

function ResultHeader({ result }: { result: FoodResult }): ReactElement {
  const hasLargeText = useHasLargeText();
  const appearance = VERDICT_APPEARANCES[result.verdict];

  return (
    <View style={styles.header}>
      {!hasLargeText && (
        <PictureTile
          pictureKey={result.pictureKey}
          size={64}
          color={TONE_COLORS[appearance.tone].background}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {result.label}
        </AppText>
        <ChipGroup>
          <Badge {...appearance} />
          {result.isAllergen && (
            <Badge tone="danger" icon="warning" label="Avoid" />
          )}
          {result.isEstimate && (
            <Badge tone="info" icon="sparkles" label="AI estimate" />
          )}
        </ChipGroup>
      </View>
    </View>
  );
}

interface FoodResultCardProps {
  result: FoodResult;
  onSelectSwap: (foodName: string) => void;
}

export function FoodResultCard({
  result,
  onSelectSwap,
}: FoodResultCardProps): ReactElement {
  const { relatedMetrics, portion, swaps, clinicianNote, dietNote } = result;

  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.medium)}>
      <Card>
        <ResultHeader result={result} />
        {result.isEstimate && (
          <AppText variant="small" color="textMuted">
            This is not in our food list, so the coach estimated what it usually
            contains. It can be wrong, including about allergens.
          </AppText>
        )}
        <AppText>{result.reason}</AppText>
        <Callout
          title="For you"
          tone={result.verdict === 'trigger' ? 'danger' : 'primary'}
        >
          {result.personalReason}
        </Callout>
        {relatedMetrics.length > 0 && <SymptomLinks metrics={relatedMetrics} />}
        {clinicianNote !== null && (
          <Callout tone="caution" title="Ask first">
            {clinicianNote}
          </Callout>
        )}
        {dietNote !== null && (
          <Callout tone="info" title="Good to know">
            {dietNote}
          </Callout>
        )}
        {portion !== null && (
          <View>
            <AppText variant="bodyStrong">A gentler portion</AppText>
            <AppText color="textMuted">{portion}</AppText>
          </View>
        )}
        {swaps.length > 0 && (
          <View style={styles.swaps}>
            <AppText variant="bodyStrong">Try instead</AppText>
            <FoodChips foods={swaps} onSelect={onSelectSwap} />
          </View>
        )}
        {result.canMark && <FoodMarkingControl result={result} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1, gap: SPACE.xs },
  swaps: { gap: SPACE.sm },
});
