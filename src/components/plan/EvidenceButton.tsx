import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useToast } from '../../context/ToastContext';
import type { PlanItem, PlanItemEvidence } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';
import { ItemHeading } from './ItemHeading';
import { SegmentedMeter } from './SegmentedMeter';

const GRADE_DETAILS: Record<
  PlanItemEvidence['grade'],
  { fractions: number[]; explanation: string }
> = {
  moderate: {
    fractions: [1, 1, 1],
    explanation:
      'Clinical trials support it. This is our highest grade, though nothing works for everyone.',
  },
  low: {
    fractions: [1, 1, 0],
    explanation:
      'Research suggests it helps, but the trials are few, small or mixed.',
  },
  very_low: {
    fractions: [1, 0, 0],
    explanation:
      'The research is thin so far. Treat it as an experiment, and let your check-ins decide.',
  },
  consensus: {
    fractions: [0, 0, 0],
    explanation:
      'This is widely recommended, but has had little testing in trials.',
  },
};

function SourceRow({ sourceName, sourceUrl }: PlanItemEvidence): ReactElement {
  const showToast = useToast();
  const linkProps = sourceUrl !== null && {
    trailing: <Icon name="open-outline" color="textMuted" />,
    onPress: () =>
      void Linking.openURL(sourceUrl).catch(() =>
        showToast('We could not open your browser.', 'error'),
      ),
  };

  return (
    <ListRow
      leading={<IconTile icon="library-outline" tone="info" />}
      title="Source"
      subtitle={sourceName}
      {...linkProps}
    />
  );
}

/** The evidence grade, which opens its meaning and source. */
export function EvidenceButton({ item }: { item: PlanItem }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { evidence } = item;
  const { fractions, explanation } = GRADE_DETAILS[evidence.grade];

  return (
    <>
      <Touchable
        aria-label={`${evidence.label}: see the source`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Badge tone="info" icon="library-outline" label={evidence.label} />
        <Icon name="chevron-forward" size={14} color="info" />
      </Touchable>
      <BottomSheet
        isOpen={isSheetOpen}
        title="The evidence"
        onClose={() => setIsSheetOpen(false)}
      >
        <Card>
          <ItemHeading
            pictureKey={item.pictureKey}
            title={item.title}
            subtitle={evidence.label}
          />
          <SegmentedMeter fractions={fractions} color="info" />
          <AppText>{explanation}</AppText>
        </Card>
        <ListCard>
          <SourceRow {...evidence} />
        </ListCard>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
});
