import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATION_MS } from '../../constants/motion';
import { SheetSuspensionContext } from '../../context/SheetSuspensionContext';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { CheckInNotice } from './CheckInNotice';

/**
 * Covers `children` with the server's warning about a synced note, until it is acknowledged.
 * A `BottomSheet` would close on a stray tap, and would wait behind the sign-out sheet, which erases the queue.
 */
export function CheckInNoticeOverlay({
  children,
}: PropsWithChildren): ReactElement {
  const { queue, dismissNotice } = useSyncQueue();
  const [unreadNotice] = queue.unreadNotices;
  const hasNotice = unreadNotice !== undefined;

  return (
    <>
      {/* A flattened view would reparent the native screens when `aria-hidden` changes. */}
      <View aria-hidden={hasNotice} collapsable={false} style={styles.screens}>
        <SheetSuspensionContext value={hasNotice}>
          {children}
        </SheetSuspensionContext>
      </View>
      {hasNotice && (
        <Animated.View
          key={unreadNotice.date}
          entering={FadeIn.duration(DURATION_MS.medium)}
          style={StyleSheet.absoluteFill}
        >
          <CheckInNotice
            {...unreadNotice}
            onAcknowledge={() => void dismissNotice(unreadNotice.date)}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
