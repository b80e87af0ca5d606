import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../constants/colors';
import {
  LEAF_OUTLINE,
  LEAF_VEINS,
  LEAVES,
  STEM_PATH,
} from '../../constants/sprig';

/** The Lovage sprig, as SVG elements in a 264-unit square. The stem ends at the bottom center. */
export function Sprig(): ReactElement {
  return (
    <G>
      <Path
        d={STEM_PATH}
        stroke={BRAND_COLORS.leafDark}
        strokeWidth={5}
        fill="none"
      />
      {LEAVES.map(({ transform, color }) => (
        <G key={transform} transform={transform}>
          <Path d={LEAF_OUTLINE} fill={color} />
          <Path
            d={LEAF_VEINS}
            stroke={BRAND_COLORS.disc}
            strokeOpacity={0.55}
            strokeWidth={2}
            strokeLinecap="round"
            fill="none"
          />
        </G>
      ))}
    </G>
  );
}
