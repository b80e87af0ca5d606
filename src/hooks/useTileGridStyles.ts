import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { useHasLargeText } from './useHasLargeText';
import { createStylesHook } from './useTheme';

interface TileGridStyles {
  gridStyle: StyleProp<ViewStyle>;
  tileStyle: StyleProp<ViewStyle>;
}

/** Lays out a tile for each metric: in one row, or in two at large text sizes. */
export function useTileGridStyles(): TileGridStyles {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return {
    gridStyle: styles.grid,
    tileStyle: [styles.tile, hasLargeText && styles.halfWidth],
  };
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
  halfWidth: { flexBasis: '40%' },
}));
