import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_SCORE } from '../../constants/metrics';
import type { GutProfile, IntakeScore } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { HeroCard, HeroTile, HeroTileRow } from '../common/HeroCard';
import { HeroHeading } from '../common/HeroHeading';
import { ProgressMeter } from '../common/ProgressMeter';

const SYMPTOM_SCORE_COUNT = 3;

function splitLastSentence(text: string): [string, string] {
  const splitIndex = text.lastIndexOf('. ') + 1;
  return [text.slice(0, splitIndex), text.slice(splitIndex).trim()];
}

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
  const [observation, conclusion] = splitLastSentence(profile.summary);

  return (
    <HeroCard>
      <HeroHeading
        overline="Your gut profile"
        title={profile.name}
        titleVariant="display"
      />
      <View style={styles.group}>
        <AppText color="heroMuted">{observation}</AppText>
        <AppText variant="bodyStrong" color="heroText">
          {conclusion}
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
