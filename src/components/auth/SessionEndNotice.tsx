import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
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
      message: 'Sign in to pick up where you left off.',
    },
    accountDeleted: {
      tone: 'primary',
      icon: 'checkmark-circle-outline',
      title: 'Your account is deleted',
      message: 'Your answers and history are gone with it.',
    },
    signedOut: null,
  };

/** Says why the user is back on Welcome. With nothing to explain, it renders `children`. */
export function SessionEndNotice({ children }: PropsWithChildren): ReactNode {
  const { endReason } = useRuntime().sessionStore;
  const notice = endReason && NOTICES[endReason];
  useAnnouncement(notice?.title);

  if (notice === null) {
    return children;
  }
  return (
    <View style={styles.notice}>
      <Banner {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACE.md, marginHorizontal: SPACE.xs },
});
