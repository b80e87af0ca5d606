import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { getLocalDate } from '../../helpers/dates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStarterQuestions } from '../../hooks/useStarterQuestions';
import type { ChatMessage } from '../../types/api.generated';
import { Chip } from '../common/Chip';
import { ScrollingRow } from '../common/ScrollingRow';

const RECENT_MESSAGE_COUNT = 6;

interface StarterChipsProps {
  messages: ChatMessage[];
  onAsk: (text: string) => void;
}

/** Offers the starter questions that were not just asked, until the first message of the day. */
export function StarterChips({
  messages,
  onAsk,
}: StarterChipsProps): ReactElement | null {
  const { today, timezone } = useLocalDay();
  const isOnline = useIsOnline();
  const { data: questions = [] } = useStarterQuestions();
  const recentMessages = messages.slice(-RECENT_MESSAGE_COUNT);
  const hasMessageToday = recentMessages.some(
    ({ createdAt }) => getLocalDate(createdAt, timezone) >= today,
  );
  const unaskedQuestions = questions.filter(
    question => !recentMessages.some(({ text }) => text === question.text),
  );

  if (hasMessageToday || !isOnline) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ScrollingRow>
        {unaskedQuestions.map(({ text, pictureKey }) => (
          <Chip
            key={text}
            label={text}
            pictureKey={pictureKey}
            onPress={() => onAsk(text)}
          />
        ))}
      </ScrollingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACE.sm },
});
