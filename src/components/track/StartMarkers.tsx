import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { SPACE } from '../../constants/layout';
import type { ChartScale } from '../../helpers/chartLayout';
import { layOutMarkerLabels } from '../../helpers/markerLayout';
import { useColors } from '../../hooks/useTheme';
import type { StartMarker } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { CHART_FONT_SIZE, ChartLayer } from './ChartFrame';

export const MARKER_LABEL_HEIGHT = 26;

function listLabelLines(titles: string[]): string[] {
  return titles.length === 1
    ? titles
    : [...titles.slice(0, 1), `and ${titles.length - 1} more`];
}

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
        <View key={anchorX} style={[styles.label, { left, width }]}>
          {listLabelLines(titles).map(line => (
            <AppText
              key={line}
              color="textMuted"
              align={align}
              numberOfLines={titles.length === 1 ? 2 : 1}
              allowFontScaling={false}
              style={styles.text}
            >
              {line}
            </AppText>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: SPACE.xs,
  },
  text: { fontSize: CHART_FONT_SIZE, lineHeight: MARKER_LABEL_HEIGHT / 2 },
});
