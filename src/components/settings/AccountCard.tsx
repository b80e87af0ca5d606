import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate, getLocalDate } from '../../helpers/dates';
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

const STATUS_TEXTS: Record<
  SubscriptionStatus,
  { title: string; detail: string }
> = {
  active: {
    title: 'Subscribed',
    detail: 'Your plan, coach and tracking are open',
  },
  free: { title: 'Free account', detail: 'Your result is saved for you' },
  expired: {
    title: 'Subscription ended',
    detail: 'Everything you saved is still here',
  },
  pending: {
    title: 'Confirming your purchase',
    detail: 'There is no need to pay again',
  },
  unverified: {
    title: 'Not confirmed yet',
    detail: 'Reconnect to confirm your subscription',
  },
};

export function AccountCard(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { timezone } = useLocalDay();
  const status = useSubscriptionStatus();
  const email = useAccount().data?.email;
  const expiresAt = useEntitlement().data?.expiresAt;
  const { title, detail } = STATUS_TEXTS[status];
  const paidThroughDate =
    status === 'active' && expiresAt ? getLocalDate(expiresAt, timezone) : null;

  return (
    <HeroCard>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText
            variant="smallStrong"
            color="heroAccent"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {email}
          </AppText>
          <AppText role="heading" variant="title" color="heroText">
            {title}
          </AppText>
          <AppText variant="small" color="heroMuted">
            {paidThroughDate === null
              ? detail
              : `Paid through ${formatDate(paidThroughDate, 'withYear')}`}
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
