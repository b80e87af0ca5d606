import type { ReactElement } from 'react';
import { formatCount } from '../../helpers/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from '../common/Banner';

interface UnsentEntriesBannerProps {
  entryCount: number;
  message: string;
}

export function UnsentEntriesBanner({
  entryCount,
  message,
}: UnsentEntriesBannerProps): ReactElement {
  const title = `${formatCount(entryCount, 'entry is', 'entries are')} only on this phone`;
  useAnnouncement(title);

  return (
    <Banner
      tone="caution"
      icon="cloud-offline-outline"
      title={title}
      message={message}
    />
  );
}
