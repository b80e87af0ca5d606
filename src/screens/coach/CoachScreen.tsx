import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { ChatComposer } from '../../components/coach/ChatComposer';
import { ChatWelcome } from '../../components/coach/ChatWelcome';
import { CoachHeader } from '../../components/coach/CoachHeader';
import { MessageList } from '../../components/coach/MessageList';
import { SendFailureNotice } from '../../components/coach/SendFailureNotice';
import { StarterChips } from '../../components/coach/StarterChips';
import {
  ExpandableNotice,
  isUrgentNotice,
} from '../../components/common/ExpandableNotice';
import { QueryContent } from '../../components/common/QueryContent';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { ShareDoctorSummaryButton } from '../../components/settings/ShareDoctorSummaryButton';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useChat } from '../../hooks/useChat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePlan } from '../../hooks/usePlan';

/** The window height, divided by the font scale, below which the layout is compact. */
const MIN_REGULAR_HEIGHT = 700;

export function CoachScreen(): ReactElement {
  const chat = useChat();
  const notice = usePlan().data?.doctorNotice;
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const isCompact = useIsCompactHeight(MIN_REGULAR_HEIGHT);
  const hasLargeText = useHasLargeText();
  const isThreadEmpty = chat.rows.length === 0;
  const isIdle = !chat.isSending && !isKeyboardOpen && chat.draftText === '';

  return (
    // As the outermost view it ends at the tab bar, so its padding excludes the tab bar's height.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenFrame
        header={isCompact && isKeyboardOpen ? undefined : <CoachHeader />}
      >
        {notice && (
          <ExpandableNotice
            notice={notice}
            isExpandedByDefault={
              isUrgentNotice(notice) && isThreadEmpty && !isKeyboardOpen
            }
            isCompact={isCompact || isKeyboardOpen}
            style={styles.notice}
          >
            <ShareDoctorSummaryButton />
          </ExpandableNotice>
        )}
        {isThreadEmpty ? (
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.emptyThread}
          >
            <QueryContent
              query={chat.latestPageQuery}
              skeleton={<Skeleton shapes={[44, 132, 44, 96]} />}
            >
              {() => (
                <ChatWelcome
                  hasLogo={!isCompact && !notice}
                  onAsk={chat.sendMessage}
                />
              )}
            </QueryContent>
          </ScrollView>
        ) : (
          <>
            <MessageList
              rows={chat.rows}
              historyStatus={chat.historyStatus}
              onLoadOlder={chat.loadOlderMessages}
            />
            {isIdle && !hasLargeText && (
              <StarterChips messages={chat.messages} onAsk={chat.sendMessage} />
            )}
          </>
        )}
        {chat.failure && (
          <SendFailureNotice
            failure={chat.failure}
            onRetry={chat.sendMessage}
          />
        )}
        <ChatComposer
          text={chat.draftText}
          isSending={chat.isSending}
          hasDisclaimer={!isKeyboardOpen && !(hasLargeText && chat.failure)}
          onChangeText={chat.setDraftText}
          onSend={chat.sendMessage}
        />
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACE.xs },
  emptyThread: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.xs,
  },
});
