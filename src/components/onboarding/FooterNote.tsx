import type { PropsWithChildren, ReactElement } from 'react';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../common/AppText';

export const EDUCATION_NOTE = 'For education only. This is not a diagnosis.';

/** One line of small print under a screen's primary action. */
export function FooterNote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText
      variant="small"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}
