import type { StartMarker } from '../types/api.generated';
import type { ChartScale } from './chartLayout';

const MIN_LABEL_WIDTH = 92;

interface MarkerLabel {
  /** The marker line that the label touches. */
  anchorX: number;
  left: number;
  width: number;
  align: 'left' | 'right';
  titles: string[];
}

function findFreeBox(
  anchorX: number,
  maxRight: number,
): Pick<MarkerLabel, 'left' | 'width' | 'align'> | null {
  if (maxRight - anchorX >= MIN_LABEL_WIDTH) {
    return { left: anchorX, width: maxRight - anchorX, align: 'left' };
  }
  const left = anchorX - MIN_LABEL_WIDTH;
  return anchorX <= maxRight && left >= 0
    ? { left, width: MIN_LABEL_WIDTH, align: 'right' }
    : null;
}

/**
 * Gives the `markers`, ordered oldest first, label boxes that never overlap. Works from
 * the right, and a marker with no room on either side joins the label that follows it.
 */
export function layOutMarkerLabels(
  markers: StartMarker[],
  scale: ChartScale,
): MarkerLabel[] {
  return markers.reduceRight<MarkerLabel[]>((labels, { date, titles }) => {
    const [nextLabel, ...laterLabels] = labels;
    const anchorX = scale.getStartX(date);
    const box = findFreeBox(anchorX, nextLabel?.left ?? scale.right);
    if (box !== null) {
      return [{ ...box, anchorX, titles }, ...labels];
    }
    return nextLabel === undefined
      ? labels
      : [
          { ...nextLabel, titles: [...nextLabel.titles, ...titles] },
          ...laterLabels,
        ];
  }, []);
}
