import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { HeroCard, HeroTile, HeroTileRow } from '../common/HeroCard';

interface SummaryHeroProps {
  overline: string;
  title: string;
  /** A single count is omitted, since it would repeat `title`. */
  counts: { label: string; count: number }[];
}

export function SummaryHero({
  overline,
  title,
  counts,
}: SummaryHeroProps): ReactElement {
  return (
    <HeroCard>
      <View>
        <AppText variant="smallStrong" color="heroAccent">
          {overline}
        </AppText>
        <AppText role="heading" variant="title" color="heroText">
          {title}
        </AppText>
      </View>
      {counts.length > 1 && (
        <HeroTileRow>
          {counts.map(({ label, count }) => (
            <HeroTile key={label} label={label}>
              <AppText variant="title" color="heroText">
                {count}
              </AppText>
            </HeroTile>
          ))}
        </HeroTileRow>
      )}
    </HeroCard>
  );
}
