import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate, getLocalTime } from '../../helpers/dates';
import { useAccount } from '../../hooks/useAccount';
import {
  useEntitlement,
  useSubscriptionStatus,
  type SubscriptionStatus,
} from '../../hooks/useEntitlement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { Logo } from '../common/Logo';
import { TextButton } from '../common/TextButton';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

const STATUS_TITLES: Record<SubscriptionStatus, string> = {
  active: 'Subscribed',
  free: 'Free account',
  expired: 'Subscription ended',
  pending: 'Confirming your purchase',
  unverified: 'Not confirmed yet',
};

function describeStatus(status: SubscriptionStatus, endDate: string): string {
  return {
    active: `Paid through ${endDate}`,
    free: 'Your result is saved for you',
    expired: `On ${endDate}. Nothing is lost.`,
    pending: 'There is no need to pay again',
    unverified: 'Reconnect to confirm your subscription',
  }[status];
}

export function AccountCard(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { timezone } = useLocalDay();
  const status = useSubscriptionStatus();
  const email = useAccount().data?.email;
  const expiresAt = useEntitlement().data?.expiresAt;
  const endDate = expiresAt
    ? formatDate(getLocalTime(new Date(expiresAt), timezone).date, 'withYear')
    : '';

  return (
    <HeroCard>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="smallStrong" color="heroAccent">
            {email}
          </AppText>
          <AppText role="heading" variant="title" color="heroText">
            {STATUS_TITLES[status]}
          </AppText>
          <AppText variant="small" color="heroMuted">
            {describeStatus(status, endDate)}
          </AppText>
        </View>
        {!hasLargeText && <Logo size={56} />}
      </View>
      <View style={styles.action}>
        {status === 'free' || status === 'expired' ? (
          <TextButton
            label="See subscriptions"
            icon="lock-open-outline"
            color="heroAccent"
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <ManageSubscriptionButton color="heroText" />
        )}
      </View>
    </HeroCard>
  );
}

const useStyles = createStylesHook(colors => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
  action: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.heroTile,
  },
}));
