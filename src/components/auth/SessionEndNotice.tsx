import type { ComponentProps, ReactElement } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SessionEndReason } from '../../storage/sessionStore';
import { Banner } from '../common/Banner';

const NOTICES: Record<SessionEndReason, ComponentProps<typeof Banner> | null> =
  {
    expired: {
      tone: 'info',
      icon: 'time-outline',
      title: 'You were signed out',
      message: 'Sign in again to pick up where you left off.',
    },
    accountDeleted: {
      tone: 'primary',
      icon: 'checkmark-circle-outline',
      title: 'Your account is deleted',
      message: 'Your answers and history are gone with it.',
    },
    signedOut: null,
  };

/** Says why the user is back on Welcome, unless they signed out themselves. */
export function SessionEndNotice(): ReactElement | null {
  const { endReason } = useRuntime().sessionStore;
  const notice = endReason && NOTICES[endReason];
  useAnnouncement(notice?.title);
  return notice && <Banner {...notice} />;
}
