import type { ReactElement } from 'react';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TabHeader } from '../../components/common/TabHeader';
import { PauseRow } from '../../components/plan/PauseRow';
import { RemindersRow } from '../../components/reminders/RemindersRow';
import { AccountCard } from '../../components/settings/AccountCard';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { DoctorSummaryRow } from '../../components/settings/DoctorSummaryRow';
import { ExportRow } from '../../components/settings/ExportRow';
import { RedoIntakeRow } from '../../components/settings/RedoIntakeRow';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import type { TabScreenProps } from '../../navigation/routes';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const status = useSubscriptionStatus();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <AccountCard />
      <SectionHeader title="Your plan" />
      <ListCard>
        <RemindersRow />
        {status !== 'free' && <PauseRow />}
        <SettingsRow
          icon="document-text-outline"
          title="Your result"
          subtitle="Gut profile and focus areas"
          onPress={() => navigation.navigate('SavedResult')}
        />
        <RedoIntakeRow />
        {status !== 'free' && (
          <SettingsRow
            icon="albums-outline"
            title="Earlier plans"
            subtitle="Look back at past versions"
            onPress={() => navigation.navigate('PlanHistory')}
          />
        )}
      </ListCard>
      <SectionHeader title="Your data" />
      <ListCard>
        <SettingsRow
          icon="chatbubble-ellipses-outline"
          tone="info"
          title="Coach’s memory"
          subtitle="What it remembers about you"
          onPress={() => navigation.navigate('CoachMemory')}
        />
        <DoctorSummaryRow />
        <ExportRow />
      </ListCard>
      <SectionHeader title="App and account" />
      <ListCard>
        <SettingsRow
          icon="information-circle-outline"
          tone="neutral"
          title="About"
          subtitle="Terms, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
    </Screen>
  );
}
