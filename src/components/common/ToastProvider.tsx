import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { ToastContext, type ToastKind } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS: Record<ToastKind, number> = {
  success: 2500,
  error: 6000,
};

const ICONS = {
  success: { name: 'checkmark-circle', color: 'heroAccent' },
  error: { name: 'alert-circle', color: 'heroCaution' },
} as const;

interface ToastProps {
  message: string;
  kind: ToastKind;
}

function Toast({ message, kind }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={[styles.overlay, { top: insets.top + SPACE.md }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(DURATION_MS.medium)}
        style={styles.toast}
      >
        <Icon {...ICONS[kind]} />
        <AppText variant="smallStrong" color="heroText" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback(
    (message: string, kind: ToastKind = 'success') =>
      setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timeoutId = setTimeout(
      () => setToast(null),
      VISIBLE_DURATION_MS[toast.kind],
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.heroTile,
    boxShadow: `0 6px 16px ${colors.raisedShadow}`,
  },
  message: { flexShrink: 1 },
}));
