import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { ChatComposer } from '../../components/coach/ChatComposer';
import { ChatWelcome } from '../../components/coach/ChatWelcome';
import { MessageList } from '../../components/coach/MessageList';
import { PinnedNotice } from '../../components/coach/PinnedNotice';
import { SendFailureNotice } from '../../components/coach/SendFailureNotice';
import { StarterChips } from '../../components/coach/StarterChips';
import { Chip } from '../../components/common/Chip';
import { DoctorFirstBanner } from '../../components/common/DoctorFirstBanner';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { ShareDoctorSummaryButton } from '../../components/settings/ShareDoctorSummaryButton';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useChat } from '../../hooks/useChat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePlan } from '../../hooks/usePlan';

/** The window height, divided by the font scale, below which the layout is compact. */
const MIN_REGULAR_HEIGHT = 700;

function CoachHeader(): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const openFoodChecker = (): void => navigation.navigate('FoodChecker');

  return (
    <TabHeader title="Coach">
      {hasLargeText ? (
        <IconButton
          accessibilityLabel="Food checker"
          icon="nutrition-outline"
          onPress={openFoodChecker}
        />
      ) : (
        <Chip
          label="Food checker"
          icon="nutrition-outline"
          onPress={openFoodChecker}
        />
      )}
    </TabHeader>
  );
}

export function CoachScreen(): ReactElement {
  const chat = useChat();
  const notice = usePlan().data?.doctorNotice;
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const hasLargeText = useHasLargeText();
  const isIdle = !chat.isSending && !isKeyboardOpen && chat.draftText === '';

  return (
    // As the outermost view it ends at the tab bar, so its padding excludes the tab bar's height.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame
        header={isCompact && isKeyboardOpen ? undefined : <CoachHeader />}
      >
        {chat.rows.length === 0 ? (
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.emptyThread}
          >
            <DoctorFirstBanner notice={notice}>
              <ShareDoctorSummaryButton />
            </DoctorFirstBanner>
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
            {notice && (
              <PinnedNotice
                notice={notice}
                isCompact={isCompact}
                isKeyboardOpen={isKeyboardOpen}
              >
                <ShareDoctorSummaryButton />
              </PinnedNotice>
            )}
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
  screen: { flex: 1 },
  emptyThread: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.xs,
  },
});
