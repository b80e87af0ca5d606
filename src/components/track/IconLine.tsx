import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface IconLineProps extends ComponentProps<typeof AppText> {
  icon: IconName;
}

/** Small text after a decorative icon of the same color. */
export function IconLine({
  icon,
  color = 'textMuted',
  ...textProps
}: IconLineProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="small"
        color={color}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
