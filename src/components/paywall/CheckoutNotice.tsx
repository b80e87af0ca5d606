import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CheckoutOutcome } from '../../hooks/useBilling';
import { REJECTED_RECEIPT_MESSAGE } from '../../hooks/useReceiptSync';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const NOTICES: Partial<
  Record<CheckoutOutcome, { tone: Tone; message: string }>
> = {
  canceled: {
    tone: 'info',
    message: 'Purchase canceled. You were not charged.',
  },
  inactive: {
    tone: 'info',
    message:
      'Nothing to restore. This store account has no active Lovage subscription.',
  },
  purchaseFailed: {
    tone: 'danger',
    message:
      'The purchase did not go through. Check your payment method and try again.',
  },
  restoreFailed: {
    tone: 'danger',
    message: 'We could not reach the store. Try Restore again in a moment.',
  },
  rejected: { tone: 'danger', message: REJECTED_RECEIPT_MESSAGE },
};

interface CheckoutNoticeProps {
  outcome: CheckoutOutcome | undefined;
}

export function CheckoutNotice({
  outcome,
}: CheckoutNoticeProps): ReactElement | null {
  const colors = useColors();
  const notice = outcome && NOTICES[outcome];
  useAnnouncement(notice?.message);

  if (notice === undefined) {
    return null;
  }
  const { foreground, background } = TONE_COLORS[notice.tone];
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <AppText
        variant="small"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {notice.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
});
