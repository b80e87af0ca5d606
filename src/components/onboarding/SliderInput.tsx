import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/layout';
import { MAX_SCORE } from '../../constants/metrics';
import { DURATION_MS } from '../../constants/motion';
import { findSliderStep, type Answer } from '../../helpers/intakeAnswers';
import { clampNumber } from '../../helpers/numbers';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import type { PictureKey, SliderQuestion } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Picture } from '../common/Picture';
import { ScoreSlider } from '../common/ScoreSlider';

/** The window height that everything but the illustration needs. */
const RESERVED_HEIGHT = 600;
const MIN_DISC_SIZE = 64;
const MAX_DISC_SIZE = 184;
const PICTURE_SIZE_RATIO = 0.72;
const MIN_PICTURE_SCALE = 0.45;

interface ScoreIllustrationProps {
  pictureKey: PictureKey;
  score: number;
}

/** A picture that grows with the score. */
function ScoreIllustration({
  pictureKey,
  score,
}: ScoreIllustrationProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const discSize = clampNumber(
    height - RESERVED_HEIGHT,
    MIN_DISC_SIZE,
    MAX_DISC_SIZE,
  );
  const scale =
    MIN_PICTURE_SCALE + ((1 - MIN_PICTURE_SCALE) * score) / MAX_SCORE;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: DURATION_MS.short }) }],
  }));

  return (
    <View style={[styles.disc, { width: discSize, height: discSize }]}>
      <Animated.View style={scaleStyle}>
        <Picture pictureKey={pictureKey} size={discSize * PICTURE_SIZE_RATIO} />
      </Animated.View>
    </View>
  );
}

interface SliderInputProps {
  question: SliderQuestion;
  answer: Answer;
  onChange: (score: number) => void;
}

export function SliderInput({
  question,
  answer,
  onChange,
}: SliderInputProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const step = findSliderStep(question, answer);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.readout}>
        {!hasLargeText && (
          <ScoreIllustration
            pictureKey={question.pictureKey}
            score={step?.value ?? MAX_SCORE / 2}
          />
        )}
        <AppText
          variant="display"
          color={step ? 'text' : 'textMuted'}
          allowFontScaling={false}
          style={styles.value}
        >
          {step?.value ?? '?'}
        </AppText>
        <AppText
          variant={step ? 'heading' : 'body'}
          color={step ? 'text' : 'textMuted'}
          align="center"
          style={styles.valueLabel}
        >
          {step?.label ?? 'Tap or slide to answer'}
        </AppText>
      </View>
      <View>
        <ScoreSlider
          accessibilityLabel={question.title}
          score={step?.value ?? null}
          scoreLabel={step?.label}
          color={question.key === 'stressLevel' ? 'primary' : question.key}
          onChange={onChange}
        />
        <View style={styles.scaleLabels}>
          {[0, MAX_SCORE].map(score => (
            <AppText key={score} variant="small" color="textMuted">
              {score} · {findSliderStep(question, score)?.label}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: SPACE.xs, borderRadius: RADIUS.hero },
  readout: { alignItems: 'center' },
  disc: {
    marginTop: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  value: { fontSize: 60, lineHeight: 76 },
  valueLabel: { lineHeight: 24 },
  scaleLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
