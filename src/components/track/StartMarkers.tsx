import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';
import { SPACE } from '../../constants/layout';
import type { ChartScale } from '../../helpers/chartLayout';
import { layOutMarkerLabels } from '../../helpers/markerLayout';
import { useColors } from '../../hooks/useTheme';
import type { StartMarker } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { CHART_FONT_SIZE, ChartLayer } from './ChartFrame';

export const MARKER_LABEL_HEIGHT = 26;

interface StartMarkersProps {
  markers: StartMarker[];
  scale: ChartScale;
}

export function StartMarkers({
  markers,
  scale,
}: StartMarkersProps): ReactElement {
  const colors = useColors();
  const labels = layOutMarkerLabels(markers, scale);

  return (
    <>
      <ChartLayer scale={scale}>
        {markers.map(({ date }) => {
          const lineX = scale.getStartX(date);
          const hasLabel = labels.some(({ anchorX }) => anchorX === lineX);
          return (
            <Line
              key={date}
              x1={lineX}
              x2={lineX}
              y1={hasLabel ? 0 : scale.top}
              y2={scale.bottom}
              stroke={colors.controlBorder}
              strokeDasharray="3 3"
            />
          );
        })}
      </ChartLayer>
      {labels.map(({ anchorX, left, width, align, titles }) => (
        <AppText
          key={anchorX}
          color="textMuted"
          align={align}
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.label, { left, width }]}
        >
          {titles.length === 1 ? titles[0] : `${titles.length} items started`}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: SPACE.xs,
    fontSize: CHART_FONT_SIZE,
    lineHeight: MARKER_LABEL_HEIGHT / 2,
  },
});
