import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_SCORE } from '../../constants/metrics';
import { splitSentences } from '../../helpers/text';
import type { GutProfile, IntakeScore } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { HeroCard, HeroTile, HeroTileRow } from '../common/HeroCard';
import { HeroHeading } from '../common/HeroHeading';
import { ProgressMeter } from '../common/ProgressMeter';

const SYMPTOM_SCORE_COUNT = 3;

function ScoreRow({ scores }: { scores: IntakeScore[] }): ReactElement {
  return (
    <HeroTileRow>
      {scores.map(({ key, label, value, severity }) => (
        <HeroTile key={key} label={label}>
          <View style={styles.value}>
            <AppText variant="heading" color="heroText">
              {value}
            </AppText>
            <AppText variant="small" color="heroMuted">
              / {MAX_SCORE}
            </AppText>
          </View>
          <ProgressMeter
            fraction={value / MAX_SCORE}
            color={severity === 'low' ? 'heroAccent' : 'heroCaution'}
            trackColor="hero"
          />
        </HeroTile>
      ))}
    </HeroTileRow>
  );
}

interface GutProfileCardProps {
  profile: GutProfile;
  scores: IntakeScore[];
}

export function GutProfileCard({
  profile,
  scores,
}: GutProfileCardProps): ReactElement {
  const sentences = splitSentences(profile.summary);

  return (
    <HeroCard>
      <HeroHeading
        overline="Your gut profile"
        title={profile.name}
        titleVariant="display"
      />
      <View style={styles.group}>
        <AppText color="heroMuted">{sentences.slice(0, -1).join(' ')}</AppText>
        <AppText variant="bodyStrong" color="heroText">
          {sentences.at(-1)}
        </AppText>
      </View>
      <View style={styles.group}>
        <ScoreRow scores={scores.slice(0, SYMPTOM_SCORE_COUNT)} />
        <ScoreRow scores={scores.slice(SYMPTOM_SCORE_COUNT)} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
