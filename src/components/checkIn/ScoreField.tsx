import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  describeScale,
  getScoreWord,
  SEVERE_PAIN_NOTICE,
  SEVERE_PAIN_SCORE,
} from '../../constants/checkIn';
import { SPACE } from '../../constants/layout';
import { METRIC_LABELS, type Metric } from '../../constants/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CheckInFieldProps } from '../../hooks/useCheckInForm';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { InlineError } from '../common/InlineError';
import { ScoreSlider } from '../common/ScoreSlider';
import { FieldHeader } from './FieldHeader';

interface ScoreFieldProps extends CheckInFieldProps {
  metric: Metric;
  previousScore: number | undefined;
}

export const ScoreField = memo(function ScoreField({
  control,
  metric,
  previousScore,
}: ScoreFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: metric,
    rules: {
      validate: value => value !== null || 'Tap or slide to choose 0 to 10.',
    },
  });
  const score = field.value;
  const scoreWord = score === null ? undefined : getScoreWord(metric, score);
  const isSeverePain =
    metric === 'pain' && score !== null && score >= SEVERE_PAIN_SCORE;
  const notice = isSeverePain ? SEVERE_PAIN_NOTICE : null;
  useAnnouncement(notice?.message);

  return (
    <View style={(isSeverePain || fieldState.invalid) && styles.withMessage}>
      <View aria-hidden>
        <FieldHeader
          label={METRIC_LABELS[metric]}
          hint={scoreWord ?? describeScale(metric)}
        >
          {score !== null && <AppText variant="heading">{score}</AppText>}
        </FieldHeader>
      </View>
      <ScoreSlider
        accessibilityLabel={METRIC_LABELS[metric]}
        score={score}
        scoreLabel={scoreWord}
        markerScore={previousScore}
        color={metric}
        onChange={field.onChange}
      />
      <InlineError message={fieldState.error?.message} />
      {notice && (
        <Callout tone="danger" title={notice.title}>
          {notice.message}
        </Callout>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ withMessage: { paddingBottom: SPACE.md } });
