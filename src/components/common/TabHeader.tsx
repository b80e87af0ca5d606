import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** A muted line above the title. */
  overline?: string;
  titleVariant?: 'display' | 'title';
}

/** The header of a tab's screen. `children` sit at the trailing edge. */
export function TabHeader({
  title,
  overline,
  titleVariant = 'display',
  children,
}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            variant="small"
            color="textMuted"
          >
            {overline}
          </AppText>
        )}
        <AppText
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          role="heading"
          variant={titleVariant}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flexShrink: 1 },
});
