import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';

interface SummaryHeroProps extends PropsWithChildren {
  overline: string;
  title: string;
}

export function SummaryHero({
  overline,
  title,
  children,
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
      {children}
    </HeroCard>
  );
}
