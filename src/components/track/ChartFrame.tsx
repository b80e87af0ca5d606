import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Line, Text } from 'react-native-svg';
import { MAX_SCORE } from '../../constants/metrics';
import { DURATION_MS } from '../../constants/motion';
import { FONTS } from '../../constants/typography';
import { listAxisTicks, type ChartScale } from '../../helpers/chartLayout';
import { useColors } from '../../hooks/useTheme';

export const CHART_FONT_SIZE = 11;

const GRID_SCORES = [0, MAX_SCORE / 2, MAX_SCORE];
const DATE_AXIS_HEIGHT = 24;
/** A point on the last day is wider than its column. */
const POINT_OVERHANG = 4;
const LABEL_GAP = 6;
const TEXT_BASELINE_OFFSET = 4;

interface LayerProps extends PropsWithChildren {
  scale: ChartScale;
}

export function ChartLayer({ scale, children }: LayerProps): ReactElement {
  return (
    <Svg
      width={scale.right + POINT_OVERHANG}
      height={scale.bottom + DATE_AXIS_HEIGHT}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

function Axes({ scale }: LayerProps): ReactElement {
  const colors = useColors();
  const dateLabelY = scale.bottom + DATE_AXIS_HEIGHT - TEXT_BASELINE_OFFSET;
  const textProps = {
    fill: colors.textMuted,
    fontFamily: FONTS.regular,
    fontSize: CHART_FONT_SIZE,
  };

  return (
    <ChartLayer scale={scale}>
      {GRID_SCORES.map(score => (
        <G key={score} transform={`translate(0 ${scale.getY(score)})`}>
          <Line x1={scale.left} x2={scale.right} stroke={colors.border} />
          <Text
            {...textProps}
            transform={`translate(${scale.left - LABEL_GAP} ${TEXT_BASELINE_OFFSET})`}
            textAnchor="end"
          >
            {String(score)}
          </Text>
        </G>
      ))}
      {listAxisTicks(scale).map(({ date, label }) => (
        <Text
          {...textProps}
          key={date}
          transform={`translate(${scale.getX(date)} ${dateLabelY})`}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </ChartLayer>
  );
}

/** Grows `children` from the baseline when it mounts. */
function AnimatedLayer({ scale, children }: LayerProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleY: progress.get() }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS.long }));
  }, [progress]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin: [0, scale.bottom, 0] },
        animatedStyle,
      ]}
    >
      <ChartLayer scale={scale}>{children}</ChartLayer>
    </Animated.View>
  );
}

interface ChartFrameProps extends LayerProps {
  /** A new value replays the animation. */
  seriesKey: string;
  /** Drawn between the axes and the series. */
  annotations?: ReactNode;
}

/** The axes around the SVG series in `children`. Decorative: the view around it has the description. */
export function ChartFrame({
  scale,
  seriesKey,
  annotations,
  children,
}: ChartFrameProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.frame, { height: scale.bottom + DATE_AXIS_HEIGHT }]}
    >
      {scale.dayWidth > 0 && (
        <>
          <Axes scale={scale} />
          {annotations}
          <AnimatedLayer key={seriesKey} scale={scale}>
            {children}
          </AnimatedLayer>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
