import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../constants/colors';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { foreground: ColorName; background: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'surface', background: 'danger' },
  disabled: { foreground: 'textMuted', background: 'border' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A lower button, for use inside a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } =
    VARIANT_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !hasLargeText && icon && (
        <Icon name={icon} color={foreground} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  fullHeight: { minHeight: BUTTON_HEIGHT },
  label: { flexShrink: 1 },
});
