import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows Close instead of Back, for a screen that slides up. */
  isModal?: boolean;
}

/** The header of a pushed screen. `children` sit at the trailing edge. */
export function StackHeader({
  title,
  isModal = false,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          role="heading"
          variant="title"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  title: { flex: 1 },
});
