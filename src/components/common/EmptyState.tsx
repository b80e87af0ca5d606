import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { createSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** An illustration, a title and one sentence, centered in the free space. `children` is the action. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Logo size={128} discColor={colors[background]} />
        <View style={styles.iconBadge}>
          <Icon name={icon} size={24} color={foreground} />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  illustration: { marginBottom: SPACE.md },
  iconBadge: {
    ...createSurfaceStyle(colors),
    position: 'absolute',
    right: -SPACE.md,
    bottom: -SPACE.xs,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  message: { maxWidth: 320, marginBottom: SPACE.sm },
}));
