import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import {
  SheetQueueProvider,
  useIsSheetPresented,
} from '../../context/SheetQueueContext';
import { SheetSuspensionContext } from '../../context/SheetSuspensionContext';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';

const CORNER_RADIUS = 28;

interface BottomSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
}

/** For reading and choosing. Text input belongs on a `Screen`, which handles the keyboard. */
export function BottomSheet({
  isOpen,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSuspended = useContext(SheetSuspensionContext);
  const isPresented = useIsSheetPresented(isOpen && !isSuspended);

  return (
    <Modal
      aria-label={title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Animated.View
          entering={FadeInDown.duration(DURATION_MS.medium)}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, SPACE.lg) },
          ]}
        >
          <View style={styles.header}>
            <AppText
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              role="heading"
              variant="title"
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {/* A nested sheet opens over this one, so it must not wait for it. */}
            <SheetQueueProvider>{children}</SheetQueueProvider>
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        {/* `footer` can appear over the button that opened the sheet. */}
        <DoubleTapGuard />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1 },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACE.sm,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.md,
  },
}));
