import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';

interface TitleBlockProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Omitted at large text sizes. */
  leading?: ReactNode;
}

/** A title with `children` at the end of its line, or above it when narrow, over a full-width subtitle. */
export function TitleBlock({
  title,
  subtitle,
  leading,
  children,
}: TitleBlockProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={styles.row}>
      {!hasLargeText && leading}
      <View style={styles.text}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1 },
});
