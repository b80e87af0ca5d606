import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

const VIEW_BOX = { width: 32, height: 24 };

/** Bristol types 1 to 7. A shape with `strokeWidth` is stroked, and any other is filled. */
const SHAPES: { path: string; strokeWidth?: number }[] = [
  { path: 'M7 10l.4 -.6M15.6 17.4l.8 .2M24.4 7.4l.4 .6', strokeWidth: 7 },
  {
    path: 'M5.5 8.5a5 5 0 0 1 7.5 -1a5 5 0 0 1 7 0a5 5 0 0 1 6.8 1.2a4.2 4.2 0 0 1 -0.3 8.4a5 5 0 0 1 -7 0.4a5 5 0 0 1 -7 0a5 5 0 0 1 -6.8 -0.6a4.2 4.2 0 0 1 -0.2 -8.4z',
  },
  {
    path: 'M6 7h3l2 5l.5 -5h8l1.5 5l1 -5h4a5 5 0 0 1 0 10h-8.5l-1.5 -5l-1 5h-9a5 5 0 0 1 0 -10z',
  },
  { path: 'M4.5 15C8 7.5 12 7.5 16 12S24 16.5 27.5 9', strokeWidth: 7.5 },
  {
    path: 'M2 8a6.5 4.2 0 1 0 13 0a6.5 4.2 0 1 0 -13 0zM16 16a7 4.2 0 1 0 14 0a7 4.2 0 1 0 -14 0z',
  },
  {
    path: 'M5 19a3.4 3.4 0 0 1 0.5 -6.7a3.3 3.3 0 0 1 5 -3.3a3.6 3.6 0 0 1 7 -0.8a3.4 3.4 0 0 1 6 2.3a3 3 0 0 1 3.5 3.2a2.7 2.7 0 0 1 -0.5 5.3q-3 1.5 -5.5 0q-2.5 2 -5.5 0.3q-3 1.7 -5.5 -0.3q-2.5 1 -5 0z',
  },
  {
    path: 'M3 9q3.25 -4.5 6.5 -1t6.5 0t6.5 0t6.5 -1M3 17q3.25 -4.5 6.5 -1t6.5 0t6.5 0t6.5 -1',
    strokeWidth: 2.6,
  },
];

interface StoolShapeProps {
  stoolType: number;
  width?: number;
}

/** Decorative: the text beside it names the type. */
export function StoolShape({
  stoolType,
  width = VIEW_BOX.width,
}: StoolShapeProps): ReactElement {
  const colors = useColors();
  const shape = SHAPES[stoolType - 1];
  const isStroked = shape?.strokeWidth !== undefined;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path
          d={shape?.path}
          fill={isStroked ? 'none' : colors.stool}
          stroke={isStroked ? colors.stool : 'none'}
          strokeWidth={shape?.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
