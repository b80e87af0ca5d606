import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

interface HeroHeadingProps {
  overline: string;
  title: string;
  titleVariant?: 'display' | 'title';
  style?: StyleProp<ViewStyle>;
}

/** The overline and title that open a `HeroCard`. */
export function HeroHeading({
  overline,
  title,
  titleVariant = 'title',
  style,
}: HeroHeadingProps): ReactElement {
  return (
    <View style={style}>
      <AppText variant="smallStrong" color="heroAccent">
        {overline}
      </AppText>
      <AppText role="heading" variant={titleVariant} color="heroText">
        {title}
      </AppText>
    </View>
  );
}
