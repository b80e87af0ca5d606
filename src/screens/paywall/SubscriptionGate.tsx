import {
  Activity,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import type { MainStackParamList, TabParamList } from '../../navigation/routes';
import { LockedStackScreen } from './LockedStackScreen';
import { isGatedTabName } from './lockedTabs';
import { LockedTabScreen } from './LockedTabScreen';

interface SubscriptionGateProps extends PropsWithChildren {
  routeName: keyof MainStackParamList | keyof TabParamList;
}

/**
 * Renders `children` for a subscriber, and a locked state for anyone else.
 * A screen that locks while it is open keeps its state, such as typed text.
 */
export function SubscriptionGate({
  routeName,
  children,
}: SubscriptionGateProps): ReactElement {
  const status = useSubscriptionStatus();
  const isUnlocked = status === 'active';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);

  if (isUnlocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  const lockedScreen = isGatedTabName(routeName) ? (
    <LockedTabScreen tabName={routeName} status={status} />
  ) : (
    <LockedStackScreen status={status} />
  );
  return (
    <>
      <Activity mode={isUnlocked ? 'visible' : 'hidden'}>
        {hasBeenUnlocked && children}
      </Activity>
      {!isUnlocked && lockedScreen}
    </>
  );
}
