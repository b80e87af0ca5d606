import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/Tile';

// In a shorter window, each would push the controls out of view or under the keyboard.
const MIN_DISPLAY_TITLE_WINDOW_HEIGHT = 640;
const MIN_ICON_WINDOW_HEIGHT = 800;

interface ScreenHeadingProps extends PropsWithChildren {
  title: string;
  overline?: string;
  icon?: IconName;
}

/** The large title that opens an onboarding screen. `children` is the sentence under it. */
export function ScreenHeading({
  title,
  overline,
  icon,
  children,
}: ScreenHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  const hasDisplayTitle = height >= MIN_DISPLAY_TITLE_WINDOW_HEIGHT;

  return (
    <View style={hasDisplayTitle ? styles.heading : styles.compactHeading}>
      {icon && height >= MIN_ICON_WINDOW_HEIGHT && (
        <IconTile icon={icon} size={56} />
      )}
      {overline !== undefined && (
        <AppText variant="small" color="textMuted">
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant={hasDisplayTitle ? 'display' : 'title'}>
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
