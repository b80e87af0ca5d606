import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../common/AppText';

/** The footer does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

export const EDUCATION_NOTE = 'For education only. This is not a diagnosis.';

/** One line of small print under a screen's primary action. */
export function FooterNote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText
      variant="small"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}
