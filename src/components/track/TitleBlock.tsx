import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';

interface TitleBlockProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** A title with `children` at the end of its line, or above it when narrow, over a full-width subtitle. */
export function TitleBlock({
  title,
  subtitle,
  children,
}: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
      <AppText variant="small" color="textMuted">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1 },
});
