import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import type { PastAttempts, RemedyOutcome } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { PictureTile } from '../common/Tile';
import { IllustratedRow } from './IllustratedRow';

const OUTCOME_TONES: Record<RemedyOutcome, Tone> = {
  helped: 'primary',
  worsened: 'caution',
  no_effect: 'neutral',
  stopped_early: 'info',
};

export function PastAttemptList({
  pastAttempts,
}: {
  pastAttempts: PastAttempts;
}): ReactElement {
  return (
    <ListCard>
      {pastAttempts.items.map(attempt => (
        <IllustratedRow
          key={attempt.remedyKey}
          illustration={
            <PictureTile
              pictureKey={attempt.pictureKey}
              color={TONE_COLORS[OUTCOME_TONES[attempt.outcome]].background}
            />
          }
          title={attempt.title}
          badge={
            <Badge
              label={attempt.outcomeLabel}
              tone={OUTCOME_TONES[attempt.outcome]}
            />
          }
          text={attempt.insight}
        />
      ))}
      {pastAttempts.summary !== null && (
        <AppText variant="bodyStrong" color="primary" style={styles.summary}>
          {pastAttempts.summary}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACE.md } });
