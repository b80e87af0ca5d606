import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';

/** On a shorter window, a display title pushes the controls out of view. */
const MIN_DISPLAY_TITLE_WINDOW_HEIGHT = 640;

interface ScreenHeadingProps extends PropsWithChildren {
  title: string;
  overline?: string;
}

/** The large title that opens an onboarding screen. `children` is the sentence under it. */
export function ScreenHeading({
  title,
  overline,
  children,
}: ScreenHeadingProps): ReactElement {
  const isTallWindow =
    useWindowDimensions().height >= MIN_DISPLAY_TITLE_WINDOW_HEIGHT;

  return (
    <View style={[styles.heading, isTallWindow && styles.tallHeading]}>
      {overline !== undefined && (
        <AppText variant="small" color="textMuted">
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant={isTallWindow ? 'display' : 'title'}>
        {title}
      </AppText>
      <AppText color="textMuted">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs },
  tallHeading: { gap: SPACE.sm, marginTop: SPACE.md },
});
