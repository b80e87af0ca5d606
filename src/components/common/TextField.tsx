import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { TextInput, View } from 'react-native';
import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import { FONTS, MAX_FONT_SCALE } from '../../constants/typography';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { createSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  characterLimit,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value.length;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="bodyStrong">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(errorMessage) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.progress}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      <InlineError message={errorMessage} />
      {characterLimit !== undefined && (
        <AppText
          variant="small"
          color={characterCount > characterLimit ? 'danger' : 'textMuted'}
          align="right"
        >
          {characterCount} of {characterLimit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: SPACE.sm },
  frame: {
    ...createSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  focusedFrame: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalidFrame: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    paddingVertical: SPACE.md,
    paddingLeft: 0,
    paddingRight: SPACE.lg,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
