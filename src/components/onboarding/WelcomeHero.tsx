import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

const WORDMARK_HEIGHT = 44;
const MIN_LOGO_SIZE = 112;
/** The height that the headline and buttons need under the hero. */
const RESERVED_HEIGHT = 400;
const LOGO_WIDTH_RATIO = 0.68;
const RING_RADIUS_RATIO = 0.65;
const ARTWORK_HEIGHT_RATIO = 1.32;
const CURVE_DEPTH_RATIO = 0.17;

export function WelcomeHero(): ReactElement {
  const { width, height: windowHeight } = useWindowDimensions();
  const topInset = Math.max(useSafeAreaInsets().top, SPACE.xl);

  const availableHeight = windowHeight - topInset - RESERVED_HEIGHT;
  const logoSize = Math.max(
    MIN_LOGO_SIZE,
    Math.min(width * LOGO_WIDTH_RATIO, availableHeight / ARTWORK_HEIGHT_RATIO),
  );
  const logoTop = topInset + WORDMARK_HEIGHT + logoSize * 0.08;
  const height = topInset + WORDMARK_HEIGHT + logoSize * ARTWORK_HEIGHT_RATIO;
  const curveDepth = logoSize * CURVE_DEPTH_RATIO;
  const edgeHeight = height - curveDepth;

  return (
    <View style={[styles.hero, { height, paddingTop: topInset + SPACE.xs }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path
            d={`M0 0H${width}V${edgeHeight}Q${width / 2} ${height + curveDepth} 0 ${edgeHeight}Z`}
            fill={BRAND_COLORS.backdrop}
          />
          <Circle
            cx={width / 2}
            cy={logoTop + logoSize / 2}
            r={logoSize * RING_RADIUS_RATIO}
            fill={BRAND_COLORS.ring}
          />
        </Svg>
      </View>
      <AppText variant="display" color="heroText" allowFontScaling={false}>
        Lovage
      </AppText>
      <View style={[styles.logo, { top: logoTop }]}>
        <Logo size={logoSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  logo: { position: 'absolute' },
});
