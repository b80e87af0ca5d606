import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BRAND_COLORS } from '../../constants/colors';
import { Sprig } from './Sprig';

interface LogoProps {
  size: number;
  discColor?: string;
}

export function Logo({
  size,
  discColor = BRAND_COLORS.disc,
}: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 264 264">
        <Circle cx={132} cy={132} r={132} fill={discColor} />
        <Circle cx={207} cy={66} r={26} fill={BRAND_COLORS.sun} />
        <Sprig />
      </Svg>
    </View>
  );
}
