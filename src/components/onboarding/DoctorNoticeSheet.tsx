import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import type { AnswerNotice } from '../../helpers/intakeNotices';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';
import { TextButton } from '../common/TextButton';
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
  const { tone, icon } = NOTICE_APPEARANCES[notice.level];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <BottomSheet
      isOpen
      title={notice.title}
      onClose={onClose}
      footer={
        <>
          <Button label="I understand" onPress={onAcknowledge} />
          <TextButton label="Back to the question" onPress={onClose} />
        </>
      }
    >
      <View style={[styles.answers, { backgroundColor: colors[background] }]}>
        {flaggedAnswers.map(({ label, pictureKey }) => (
          <View key={label} style={styles.answer}>
            <PictureTile pictureKey={pictureKey} size={40} color="surface" />
            <RowText title={label} titleColor={foreground} />
            <Icon name={icon} size={22} color={foreground} />
          </View>
        ))}
      </View>
      <AppText>{notice.message}</AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  answers: {
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  answer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
