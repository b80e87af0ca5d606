import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStarterQuestions } from '../../hooks/useStarterQuestions';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Logo } from '../common/Logo';
import { Skeleton } from '../common/Skeleton';
import { PictureTile } from '../common/Tile';

interface ChatWelcomeProps {
  hasLogo: boolean;
  onAsk: (text: string) => void;
}

/** The empty thread: a greeting and the starter questions. */
export function ChatWelcome({
  hasLogo,
  onAsk,
}: ChatWelcomeProps): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { data: questions, isLoading } = useStarterQuestions();

  return (
    <>
      <View style={styles.greeting}>
        {hasLogo && <Logo size={104} discColor={colors.primaryTint} />}
        <AppText role="heading" variant="title" align="center">
          What is on your mind?
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          I know your answers, your plan and your check-ins, so just ask.
        </AppText>
      </View>
      {isLoading && <Skeleton shapes={['row', 'row', 'row']} />}
      {questions && (
        <ListCard>
          {questions.map(({ text, pictureKey }) => (
            <ListRow
              key={text}
              title={text}
              leading={<PictureTile pictureKey={pictureKey} size={36} />}
              isDisabled={!isOnline}
              onPress={() => onAsk(text)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  message: { maxWidth: 280 },
});
