import Slider from '@react-native-community/slider';
import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { MAX_SCORE } from '../../constants/metrics';
import { clampNumber, getScoreOffset } from '../../helpers/numbers';
import { createStylesHook, useColors } from '../../hooks/useTheme';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 8;
const MARKER_WIDTH = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScoreSliderProps {
  accessibilityLabel: string;
  /** Null until the user touches the slider. */
  score: number | null;
  /** The word for `score`, read by a screen reader. */
  scoreLabel?: string;
  /** A reference score drawn on the track, such as yesterday's. */
  markerScore?: number;
  color?: ColorName;
  onChange: (score: number) => void;
}

/**
 * A 0 to 10 slider. The transparent native slider takes the touches, and the track is drawn over it.
 * The container is the accessible control, because the native slider ignores `aria-*` props on iOS.
 */
export const ScoreSlider = memo(function ScoreSlider({
  accessibilityLabel,
  score,
  scoreLabel = '',
  markerScore,
  color = 'primary',
  onChange,
}: ScoreSliderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const offset = getScoreOffset(score ?? 0);

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const step = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(clampNumber((score ?? 0) + step, 0, MAX_SCORE));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={MAX_SCORE}
      aria-valuenow={score ?? 0}
      aria-valuetext={
        score === null
          ? 'Not answered'
          : `${score} of ${MAX_SCORE}. ${scoreLabel}`
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <View aria-hidden>
        <Slider
          value={score ?? 0}
          maximumValue={MAX_SCORE}
          step={1}
          tapToSeek
          onValueChange={onChange}
          // Touching an unanswered slider at 0 changes no value, but it is an answer.
          onSlidingComplete={onChange}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          // Replaces the system's thumb, whose shadow stays visible on iOS.
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
      </View>
      <View aria-hidden style={styles.track}>
        <View style={styles.thumbRange}>
          {score !== null && (
            <View
              style={[
                styles.fill,
                {
                  right: getScoreOffset(MAX_SCORE - score),
                  backgroundColor: colors[color],
                },
              ]}
            />
          )}
          <View
            style={[
              styles.thumb,
              {
                left: offset,
                borderColor: colors[score === null ? 'controlBorder' : color],
              },
              score === null && styles.unansweredThumb,
            ]}
          />
          {markerScore !== undefined && markerScore !== score && (
            <View
              style={[styles.marker, { left: getScoreOffset(markerScore) }]}
            />
          )}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  container: { justifyContent: 'center' },
  slider: { height: MIN_TOUCH_SIZE },
  track: {
    position: 'absolute',
    width: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  thumbRange: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
  },
  fill: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 4px ${colors.raisedShadow}`,
  },
  unansweredThumb: { borderWidth: 2, borderStyle: 'dashed' },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: TRACK_HEIGHT * 2,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
}));
