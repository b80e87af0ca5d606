import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';

interface IllustratedRowProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  /** Sits at the trailing edge of the title. */
  badge?: ReactNode;
  text: string;
}

/** A `ListCard` row whose text runs over several lines. `children` take the full width under it. */
export function IllustratedRow({
  illustration,
  title,
  badge,
  text,
  children,
}: IllustratedRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={styles.container}>
      <View style={styles.row}>
        {!hasLargeText && illustration}
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          <AppText color="textMuted" style={styles.text}>
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  content: { flex: 1, gap: SPACE.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  text: { fontSize: 14, lineHeight: 20 },
});
