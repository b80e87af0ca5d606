import type { ReactElement } from 'react';
import { formatDate } from '../../helpers/dates';
import { getRecordKey, type QueuedWrite } from '../../helpers/syncQueue';
import { formatScores } from '../../helpers/todayText';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BannerButton } from '../common/BannerButton';

function getWriteName(write: QueuedWrite): string {
  switch (write.kind) {
    case 'checkIn':
      return 'Check-in';
    case 'supplementLog':
      return write.entrySnapshot.name;
    case 'habitLog':
      return write.title;
  }
}

/** The writes that the server refused, each with its reason, until they are dismissed. */
export function RejectedWriteList(): ReactElement[] {
  const { queue, dismissRejection } = useSyncQueue();

  return queue.rejectedWrites.map(({ write, reason }) => {
    const label = `${getWriteName(write)}, ${formatDate(write.date, 'short')}`;
    return (
      <Banner
        key={getRecordKey(write)}
        tone="caution"
        icon="alert-circle-outline"
        title={`Not saved: ${label}`}
        message={reason}
      >
        {write.kind === 'checkIn' && (
          <AppText variant="small" selectable>
            {formatScores(write)}
            {write.note !== '' && `\n“${write.note}”`}
          </AppText>
        )}
        <BannerButton
          label="Dismiss"
          accessibilityLabel={`Dismiss ${label}`}
          color="caution"
          onPress={() => void dismissRejection(write)}
        />
      </Banner>
    );
  });
}
