import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StackHeader } from '../../components/common/StackHeader';
import { NextReminderCard } from '../../components/reminders/NextReminderCard';
import { PermissionBanner } from '../../components/reminders/PermissionBanner';
import { ReminderEditor } from '../../components/reminders/ReminderEditor';
import { SUPPLEMENT_SLOTS } from '../../constants/supplementSlots';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import { usePlan } from '../../hooks/usePlan';
import { useHasBlockedReminders } from '../../hooks/useReminderSettings';
import { LockedStackScreen } from '../paywall/LockedStackScreen';

const OFFER = {
  title: 'Nudges on your time',
  message:
    'A subscription includes discreet reminders for your check-in and supplements.',
};

export function RemindersScreen(): ReactElement {
  const status = useSubscriptionStatus();
  const hasBlockedReminders = useHasBlockedReminders();
  const isPlanPaused = usePlan().data?.status === 'paused';

  if (status !== 'active') {
    return <LockedStackScreen status={status} offer={OFFER} />;
  }
  return (
    <Screen header={<StackHeader title="Reminders" />}>
      {hasBlockedReminders ? <PermissionBanner /> : <NextReminderCard />}
      <ListCard>
        <ReminderEditor kind="checkIn" />
      </ListCard>
      <SectionHeader title="Supplements" />
      {isPlanPaused && (
        <Banner
          tone="info"
          icon="pause-circle-outline"
          title="Your plan is paused"
          message="These stay quiet until it resumes."
        />
      )}
      <ListCard>
        {SUPPLEMENT_SLOTS.map(slot => (
          <ReminderEditor key={slot} kind={slot} />
        ))}
      </ListCard>
      <AppText variant="small" color="textMuted" align="center">
        Done early? We skip that reminder for the day.
      </AppText>
    </Screen>
  );
}
