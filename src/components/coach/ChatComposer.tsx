import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACE,
} from '../../constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography';
import { MAX_MESSAGE_LENGTH } from '../../helpers/chatDraft';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { Touchable } from '../common/Touchable';

const MIN_COUNTED_LENGTH = 1800;
const MAX_INPUT_HEIGHT = 110;
const OFFLINE_LABEL = 'Needs connection';
const FULL_WORDING = {
  placeholder: 'Ask your coach',
  disclaimer: 'Education only. Lovage does not diagnose or treat.',
};
const SHORT_WORDING = {
  placeholder: 'Message',
  disclaimer: 'Not medical advice.',
};

interface ChatComposerProps {
  text: string;
  isSending: boolean;
  hasDisclaimer: boolean;
  onChangeText: (text: string) => void;
  onSend: (text: string) => void;
}

function CharacterCount({ length }: { length: number }): ReactElement {
  const count = `${length.toLocaleString('en-US')} of ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters`;
  return length > MAX_MESSAGE_LENGTH ? (
    <InlineError message={`Too long: ${count}`} />
  ) : (
    <AppText variant="small" color="textMuted" align="right">
      {count}
    </AppText>
  );
}

export function ChatComposer({
  text,
  isSending,
  hasDisclaimer,
  onChangeText,
  onSend,
}: ChatComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = isOnline && !isSending && length > 0 && !isTooLong;
  const wording = useHasLargeText() ? SHORT_WORDING : FULL_WORDING;
  const placeholder = isOnline ? wording.placeholder : OFFLINE_LABEL;

  return (
    <View style={styles.composer}>
      {length >= MIN_COUNTED_LENGTH && <CharacterCount length={length} />}
      {!isOnline && text !== '' && (
        <AppText variant="smallStrong" color="info">
          {OFFLINE_LABEL}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isTooLong && styles.invalidFrame,
          !isOnline && styles.disabled,
        ]}
      >
        <View style={styles.field}>
          {/* An invisible copy of the text sets the height, so the field also shrinks when it is cleared from code. */}
          <AppText aria-hidden style={[styles.text, styles.sizer]}>
            {`${text || placeholder} `}
          </AppText>
          <TextInput
            aria-label="Message"
            multiline
            readOnly={!isOnline}
            aria-disabled={!isOnline}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.progress}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={onChangeText}
            style={[styles.text, styles.input]}
          />
        </View>
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={() => onSend(text)}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          <Icon
            name={isOnline ? 'arrow-up' : 'cloud-offline-outline'}
            size={22}
            color={canSend ? 'onPrimary' : 'textMuted'}
          />
        </Touchable>
      </View>
      {hasDisclaimer && (
        <AppText
          variant="small"
          color="textMuted"
          align="center"
          style={styles.disclaimer}
        >
          {wording.disclaimer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  composer: {
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACE.sm,
  },
  frame: {
    ...createSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  invalidFrame: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.neutralTint },
  field: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    overflow: 'hidden',
  },
  text: {
    ...TEXT_VARIANTS.body,
    paddingHorizontal: SPACE.md,
    paddingVertical: (MIN_TOUCH_SIZE - TEXT_VARIANTS.body.lineHeight) / 2,
  },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlignVertical: 'top',
    color: colors.text,
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primary,
  },
  // The bottom margin clears the raised tab.
  disclaimer: {
    marginHorizontal: -SPACE.sm,
    marginBottom: SPACE.lg,
    fontSize: 12,
  },
}));
