import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;
/** The window's width divided by its font scale, below which words break in columns. */
const MIN_SCALED_WIDTH = 300;

/** Whether the system text size is large enough that side-by-side content should stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale >= LARGE_FONT_SCALE || width / fontScale < MIN_SCALED_WIDTH;
}
