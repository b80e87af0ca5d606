import { useWindowDimensions } from 'react-native';

/** Whether the window's height, divided by its font scale, is below `minRegularHeight`. */
export function useIsCompactHeight(minRegularHeight: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minRegularHeight;
}
