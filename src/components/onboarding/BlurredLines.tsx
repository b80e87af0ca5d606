import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

const HEIGHT = 60;
const WORD_HEIGHT = 7;

const WORD_SHAPES = [
  { x: '4%', y: 10, width: '30%' },
  { x: '41%', y: 10, width: '53%' },
  { x: '4%', y: 27, width: '48%' },
  { x: '59%', y: 27, width: '27%' },
  { x: '4%', y: 44, width: '20%' },
  { x: '31%', y: 44, width: '38%' },
];

/** Shapes that look like text out of focus. There is no text behind them. */
export function BlurredLines(): ReactElement {
  const colors = useColors();
  const filterId = useId();

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Filter id={filterId} x="-15%" y="-25%" width="130%" height="150%">
          <FeGaussianBlur stdDeviation={2.6} />
        </Filter>
        <G
          filter={`url(#${filterId})`}
          fill={colors.textMuted}
          fillOpacity={0.42}
        >
          {WORD_SHAPES.map((shape, index) => (
            <Rect
              key={index}
              {...shape}
              height={WORD_HEIGHT}
              rx={WORD_HEIGHT / 2}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
