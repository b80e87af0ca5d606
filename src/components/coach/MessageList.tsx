import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACE } from '../../constants/layout';
import type { ChatRow } from '../../helpers/chatThread';
import type { HistoryStatus } from '../../hooks/useChatThread';
import { useColors } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { CoachMessage } from './CoachMessage';
import { UserMessage } from './UserMessage';

const LATEST_BUTTON_MIN_DISTANCE = 800;
/** Lets the list measure its rows first. */
const SCROLL_DELAY_MS = 50;
/** Fewer rows may not fill the screen, and anchoring those to the bottom makes them jump. */
const MIN_ANCHORED_ROW_COUNT = 12;

interface HistoryProps {
  historyStatus: HistoryStatus;
  onLoadOlder: () => void;
}

interface MessageListProps extends HistoryProps {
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

function getDistanceFromEnd({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

/** Unlike `scrollToEnd`, this shows a row that is taller than the list from its first line. */
function scrollToLastRow(
  list: FlashListRef<ChatRow> | null,
  isAnimated: boolean,
): void {
  const rowCount = list?.props.data?.length ?? 0;
  void list?.scrollToIndex({ index: rowCount - 1, animated: isAnimated });
}

export const MessageList = memo(function MessageList({
  rows,
  ...history
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [listHeight, setListHeight] = useState(0);
  const [isFarFromLatest, setIsFarFromLatest] = useState(false);
  const [contentPositionOptions] = useState({
    startRenderingFromBottom: rows.length >= MIN_ANCHORED_ROW_COUNT,
    // Keeps the end of the thread in view while the keyboard resizes the list.
    autoscrollToBottomThreshold: 0.1,
    animateAutoScrollToBottom: false,
  });
  const lastRowVersion = JSON.stringify(rows.at(-1));

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    const timeoutId = setTimeout(
      () => scrollToLastRow(listRef.current, !isMotionReduced),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isLoaded, lastRowVersion, listHeight, isMotionReduced]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Neither hiding the tab nor a resize while reading old messages may scroll.
    if (layout.height > 0 && !isFarFromLatest) {
      setListHeight(layout.height);
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={contentPositionOptions}
        onLoad={() => setIsLoaded(true)}
        onStartReached={history.onLoadOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsFarFromLatest(
            getDistanceFromEnd(nativeEvent) > LATEST_BUTTON_MIN_DISTANCE,
          )
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HistoryLoader {...history} />}
        contentContainerStyle={styles.content}
      />
      {isFarFromLatest && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrow-down"
            accessibilityLabel="Go to the latest message"
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SCREEN_MARGIN },
  spinner: { height: MIN_TOUCH_SIZE },
  latestButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACE.sm,
  },
});
