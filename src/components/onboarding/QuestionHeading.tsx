import { memo, useState, type ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import type { Question } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ScreenHeading } from './ScreenHeading';

function RationaleDisclosure({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="information-circle-outline" size={18} color="primary" />
        <AppText variant="smallStrong" color="primary">
          Why we ask
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={14}
          color="primary"
        />
      </Touchable>
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.short)}
          style={styles.rationale}
        >
          <AppText>{text}</AppText>
        </Animated.View>
      )}
    </>
  );
}

interface QuestionHeadingProps {
  question: Question;
  /** Whether the step counter is ahead of this question. */
  isEarlierQuestion: boolean;
}

export const QuestionHeading = memo(function QuestionHeading({
  question,
  isEarlierQuestion,
}: QuestionHeadingProps): ReactElement {
  useAnnouncement(question.title);
  return (
    <>
      <ScreenHeading
        title={question.title}
        overline={isEarlierQuestion ? 'Reviewing an earlier answer' : undefined}
      >
        {question.hint}
      </ScreenHeading>
      {question.whyWeAsk !== null && (
        <RationaleDisclosure text={question.whyWeAsk} />
      )}
    </>
  );
});

const useStyles = createStylesHook(colors => ({
  // The touch target extends into the gaps around the one-line label.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    marginVertical: -SPACE.md,
  },
  rationale: {
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.neutralTint,
  },
}));
