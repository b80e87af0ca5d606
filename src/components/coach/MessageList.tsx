import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACE } from '../../constants/layout';
import type { ChatRow } from '../../helpers/chatThread';
import type { HistoryStatus } from '../../hooks/useChatThread';
import { useColors } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { CoachMessage } from './CoachMessage';
import { UserMessage } from './UserMessage';

const LATEST_BUTTON_MIN_OFFSET = 800;
/** Older pages are appended to the inverted list, which moves nothing on screen. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface HistoryProps {
  historyStatus: HistoryStatus;
  onLoadOlder: () => void;
}

interface MessageListProps extends HistoryProps {
  /** Newest first. */
  rows: ChatRow[];
}

function renderRow({ item }: { item: ChatRow }): ReactElement {
  return item.type === 'user' ? (
    <UserMessage row={item} />
  ) : (
    <CoachMessage row={item} />
  );
}

function HistoryLoader({
  historyStatus,
  onLoadOlder,
}: HistoryProps): ReactElement | null {
  const colors = useColors();

  if (historyStatus === 'complete') {
    return null;
  }
  return historyStatus === 'failed' ? (
    <TextButton
      label="Load earlier messages"
      icon="refresh"
      isSmall
      onPress={onLoadOlder}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading earlier messages"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** Returns the offset that shows the first line of the newest row. It is 0 unless the row is taller than the list. */
function getNewestRowOffset(list: FlashListRef<ChatRow>): number {
  const rowLayout = list.getLayout(0);
  // A list in a hidden tab has no layout or no height.
  if (rowLayout === undefined || list.getWindowSize().height === 0) {
    return 0;
  }
  const rowEnd = list.getFirstItemOffset() + rowLayout.height;
  return Math.max(0, rowEnd - list.getWindowSize().height);
}

function useScrollToNewest(
  listRef: RefObject<FlashListRef<ChatRow> | null>,
  newestRow: ChatRow | undefined,
): void {
  const isMotionReduced = useReducedMotion();
  const rowVersion = JSON.stringify(newestRow);

  useEffect(() => {
    // The row has its measured height in the next frame.
    const frameId = requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({
        offset: getNewestRowOffset(listRef.current),
        animated: !isMotionReduced,
      }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [listRef, rowVersion, isMotionReduced]);
}

export const MessageList = memo(function MessageList({
  rows,
  ...history
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isFarFromLatest, setIsFarFromLatest] = useState(false);
  useScrollToNewest(listRef, rows[0]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        onEndReached={history.onLoadOlder}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsFarFromLatest(
            nativeEvent.contentOffset.y > LATEST_BUTTON_MIN_OFFSET,
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListFooterComponent={<HistoryLoader {...history} />}
        contentContainerStyle={styles.content}
      />
      {isFarFromLatest && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrow-down"
            accessibilityLabel="Go to the latest message"
            onPress={() =>
              listRef.current?.scrollToOffset({ offset: 0, animated: false })
            }
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACE.sm },
  spinner: { height: MIN_TOUCH_SIZE },
  latestButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACE.sm,
  },
});
