import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import type { AnswerNotice } from '../../helpers/intakeNotices';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';
import { RowText } from '../common/RowText';
import { PictureTile } from '../common/Tile';

interface DoctorNoticeSheetProps {
  answerNotice: AnswerNotice;
  onAcknowledge: () => void;
  /** Returns to the answer without acknowledging the notice. */
  onClose: () => void;
}

export function DoctorNoticeSheet({
  answerNotice: { notice, flaggedAnswers },
  onAcknowledge,
  onClose,
}: DoctorNoticeSheetProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { tone } = NOTICE_APPEARANCES[notice.level];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <BottomSheet
      isOpen
      title={notice.title}
      onClose={onClose}
      footer={<Button label="I understand" onPress={onAcknowledge} />}
    >
      <AppText>{notice.message}</AppText>
      <View style={[styles.answers, { backgroundColor: colors[background] }]}>
        {flaggedAnswers.map(({ label, pictureKey }) => (
          <View key={label} style={styles.answer}>
            {!hasLargeText && (
              <PictureTile pictureKey={pictureKey} size={40} color="surface" />
            )}
            <RowText title={label} titleColor={foreground} />
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  answers: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  answer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
