import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { PictureKey } from '../../types/api.generated';
import { AppText } from './AppText';
import { HeroCard } from './HeroCard';
import { HeroHeading } from './HeroHeading';
import { PictureTile } from './Tile';

interface IllustratedHeroProps {
  overline: string;
  title: string;
  message: string;
  pictureKey: PictureKey;
}

export function IllustratedHero({
  overline,
  title,
  message,
  pictureKey,
}: IllustratedHeroProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <HeroHeading overline={overline} title={title} style={styles.heading} />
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
  heading: { flex: 1 },
});
