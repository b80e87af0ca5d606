import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface CalloutProps extends PropsWithChildren {
  title: string;
  tone?: Tone;
}

/** A tinted, titled paragraph inside a card, such as "Why" or "For you". */
export function Callout({
  title,
  tone = 'primary',
  children,
}: CalloutProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <AppText variant="smallStrong" color={foreground}>
        {title}
      </AppText>
      <AppText style={styles.paragraph}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: 2, padding: SPACE.md, borderRadius: RADIUS.tile },
  paragraph: { fontSize: 14, lineHeight: 20 },
});
