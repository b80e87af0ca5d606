import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  /** Muted text at the trailing edge, such as "1 of 2 taken". `children` can hold an action instead. */
  detail?: string;
}

export function SectionHeader({
  title,
  detail,
  children,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textMuted">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginTop: SPACE.sm,
  },
  title: { flexShrink: 1 },
});
