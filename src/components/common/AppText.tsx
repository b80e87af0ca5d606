import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  // Literata's descenders extend below a heading's last line, and Android clips text by default.
  const overflow = textProps.numberOfLines ? 'hidden' : 'visible';

  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align, overflow },
        style,
      ]}
      {...textProps}
    />
  );
}
