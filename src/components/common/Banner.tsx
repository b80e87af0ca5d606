import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  /** A one-word action beside the text. Longer ones go in `children`, under the text. */
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  children,
}: BannerProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.banner,
        !hasLargeText && styles.row,
        !hasLargeText && action && styles.centeredRow,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={24} color={foreground} />
      <View style={[styles.content, !hasLargeText && styles.rowContent]}>
        <AppText variant="bodyStrong" color={action ? 'text' : foreground}>
          {title}
        </AppText>
        <AppText variant="small" color={action ? 'textMuted' : 'text'}>
          {message}
        </AppText>
        {children}
      </View>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row' },
  centeredRow: { alignItems: 'center' },
  content: { alignItems: 'flex-start', maxWidth: '100%' },
  rowContent: { flex: 1 },
});
