import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { CODE_DIGIT_COUNT, parseCodeInput } from '../../helpers/signInCode';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { createSurfaceStyle } from '../common/Card';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so typing, autofill and paste are the system's own. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_DIGIT_COUNT }, (_value, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="display">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* `maxLength` would cut a pasted "123 456" short. */}
      <TextInput
        aria-label={`${CODE_DIGIT_COUNT}-digit code`}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        value={code}
        onChangeText={text => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    ...createSurfaceStyle(colors),
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderColor: colors.controlBorder,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // At this font size the text has no width, so any tap puts the caret after the last digit.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    fontSize: 1,
    color: 'transparent',
  },
}));
