import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { Colors } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

/** The outline, fill and shadow that cards, option cards and fields share. */
export function createSurfaceStyle(colors: Colors): ViewStyle {
  return {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  card: { ...createSurfaceStyle(colors), gap: SPACE.md, padding: SPACE.lg },
}));
