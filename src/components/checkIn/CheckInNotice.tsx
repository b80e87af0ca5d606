import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDatePhrase } from '../../helpers/dates';
import type { UnreadNotice } from '../../helpers/syncQueue';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButtonBlocker } from '../../hooks/useBackButtonBlocker';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';
import { Screen } from '../common/Screen';
import { IconTile } from '../common/Tile';

const ICON_SIZE = 64;

interface CheckInNoticeProps extends UnreadNotice {
  onAcknowledge: () => void;
}

export function CheckInNotice({
  date,
  note,
  notice,
  onAcknowledge,
}: CheckInNoticeProps): ReactElement {
  const { today } = useLocalDay();
  useAnnouncement(`${notice.title}. ${notice.message}`);
  useEffect(() => Keyboard.dismiss(), []);
  useBackButtonBlocker();

  return (
    <Screen footer={<Button label="I understand" onPress={onAcknowledge} />}>
      <View style={styles.content}>
        <IconTile {...NOTICE_APPEARANCES[notice.level]} size={ICON_SIZE} />
        <AppText role="heading" variant="display">
          {notice.title}
        </AppText>
        <AppText>{notice.message}</AppText>
        <Callout
          tone="neutral"
          title={`Your note ${formatDatePhrase(date, today)}`}
        >
          “{note}”
        </Callout>
        <AppText variant="small" color="textMuted">
          Lovage is for education and cannot assess this for you.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
});
