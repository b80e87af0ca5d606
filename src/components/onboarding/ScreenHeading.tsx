import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { AppText } from '../common/AppText';

/** Below this window height, at a font scale of 1, the largest title would push the controls out of view. */
const MIN_REGULAR_HEIGHT = 640;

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
  const isCompact = useIsCompactHeight(MIN_REGULAR_HEIGHT);

  return (
    <View style={isCompact ? styles.compactHeading : styles.heading}>
      {overline !== undefined && (
        <AppText variant="small" color="textMuted">
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
        {title}
      </AppText>
      <AppText color="textMuted">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm, marginTop: SPACE.sm, marginBottom: SPACE.xs },
  compactHeading: { gap: SPACE.xs },
});
