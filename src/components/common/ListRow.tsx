import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Decorative: omitted at large text sizes. */
  leading?: ReactNode;
  /** Defaults to a chevron on an enabled row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      <RowText
        title={title}
        subtitle={subtitle}
        titleColor={isDisabled ? 'textMuted' : titleColor}
      />
      {trailing}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && !isDisabled && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
});
