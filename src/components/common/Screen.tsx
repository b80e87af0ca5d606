import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { RefreshControl } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The primary action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Returns the space that keeps content clear of the raised tab, or of the home indicator. */
function useBottomSpace(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(TabBarLayoutContext) !== undefined;
  return isInsideTabs ? SPACE.xxl : Math.max(insets.bottom, SPACE.lg);
}

/** A scrolling screen whose children are spaced evenly. */
export function Screen({
  header,
  footer,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const bottomSpace = useBottomSpace();
  const isOnline = useIsOnline();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasFooter = Boolean(footer);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACE.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: hasFooter ? SPACE.lg : bottomSpace },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              // Offline, a refetch waits for the connection.
              refreshing={isRefreshing && isOnline}
              onRefresh={handleRefresh}
              tintColor={colors.primary}
              colors={[colors.primary]}
              progressBackgroundColor={colors.surface}
            />
          )
        }
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: bottomSpace - SPACE.md }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomSpace }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.xs,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.md,
    backgroundColor: colors.background,
  },
}));
