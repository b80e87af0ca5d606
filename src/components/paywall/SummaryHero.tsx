import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { PictureKey } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { PictureTile } from '../common/Tile';

interface SummaryHeroProps {
  overline: string;
  title: string;
  message: string;
  pictureKey: PictureKey;
}

export function SummaryHero({
  overline,
  title,
  message,
  pictureKey,
}: SummaryHeroProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="smallStrong" color="heroAccent">
            {overline}
          </AppText>
          <AppText role="heading" variant="title" color="heroText">
            {title}
          </AppText>
        </View>
        {!hasLargeText && (
          <PictureTile pictureKey={pictureKey} size={60} color="heroTile" />
        )}
      </View>
      <AppText color="heroMuted">{message}</AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1, gap: 2 },
});
