import type { ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDatePhrase } from '../../helpers/checkInForm';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { NOTICE_APPEARANCES } from '../common/DoctorFirstBanner';

/** Shows the server's warning about a synced note over any screen, until it is acknowledged. */
export function CheckInNoticeSheet(): ReactElement | null {
  const { today } = useLocalDay();
  const { queue, dismissNotice } = useSyncQueue();
  const [unread] = queue.unreadNotices;

  if (unread === undefined) {
    return null;
  }
  const { date, notice } = unread;
  return (
    <BottomSheet
      isOpen
      title={notice.title}
      onClose={() => void dismissNotice(date)}
      footer={
        <Button label="I understand" onPress={() => void dismissNotice(date)} />
      }
    >
      <Callout
        title={`About your note ${formatDatePhrase(date, today)}`}
        tone={NOTICE_APPEARANCES[notice.level].tone}
      >
        {notice.message}
      </Callout>
      <AppText variant="small" color="textMuted">
        Lovage is for education and cannot assess this for you.
      </AppText>
    </BottomSheet>
  );
}
