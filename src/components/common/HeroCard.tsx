import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** The dark summary card. Text on it uses the `hero` colors in both themes. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function HeroTileRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.tiles, !hasLargeText && styles.tileRow]}>
      {children}
    </View>
  );
}

interface HeroTileProps extends PropsWithChildren {
  label: string;
}

export function HeroTile({ label, children }: HeroTileProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.tile, !hasLargeText && styles.equalWidth]}>
      <AppText variant="small" color="heroMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
  },
  tiles: { gap: SPACE.sm },
  tileRow: { flexDirection: 'row' },
  tile: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.heroTile,
  },
  equalWidth: { flex: 1 },
}));
