import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';

interface FieldHeaderProps extends PropsWithChildren {
  label: string;
  hint?: string;
}

/** A field's label, with `hint` and `children` at the trailing edge. */
export function FieldHeader({
  label,
  hint,
  children,
}: FieldHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" color="textMuted" style={styles.hint}>
          {hint}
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
    columnGap: SPACE.sm,
    minHeight: SPACE.xl,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  hint: { flexShrink: 1 },
});
