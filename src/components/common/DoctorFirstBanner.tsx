import type { PropsWithChildren, ReactElement } from 'react';
import type { Tone } from '../../constants/colors';
import type { DoctorNotice } from '../../types/api.generated';
import { Banner } from './Banner';
import type { IconName } from './Icon';

export const NOTICE_APPEARANCES: Record<
  DoctorNotice['level'],
  { tone: Tone; icon: IconName }
> = {
  emergency: { tone: 'danger', icon: 'warning' },
  doctor: { tone: 'danger', icon: 'medkit-outline' },
  precaution: { tone: 'caution', icon: 'medkit-outline' },
};

interface DoctorFirstBannerProps extends PropsWithChildren {
  notice: DoctorNotice | null | undefined;
}

export function DoctorFirstBanner({
  notice,
  children,
}: DoctorFirstBannerProps): ReactElement | null {
  if (!notice) {
    return null;
  }
  return (
    <Banner
      {...NOTICE_APPEARANCES[notice.level]}
      title={notice.title}
      message={notice.message}
    >
      {children}
    </Banner>
  );
}
