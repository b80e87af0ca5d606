import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
}

/** A title over a muted subtitle, filling the free width of a row. */
export function RowText({
  title,
  subtitle,
  titleColor,
}: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      <AppText variant="bodyStrong" color={titleColor}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="small" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
