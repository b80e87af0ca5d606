import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../src/components/common/Chip';
import { openEncryptedStorage } from '../../src/storage/encryptedStorage';
import { openSessionStore } from '../../src/storage/sessionStore';
import type { SignInResponse } from '../../src/types/api.generated';
import type { DevAdapters } from '../DevApp';
import { updateDevSettings } from '../devSettings';
import { PanelSection, type SectionProps } from './PanelSection';

const DEMO_ACCOUNTS = [
  { key: 'free-member', label: 'Free member' },
  { key: 'day-3', label: 'Day 3' },
  { key: 'day-12-red-flag', label: 'Day 12, red flag' },
  { key: 'day-60-patterns', label: 'Day 60, patterns' },
];

async function replaceSession(
  { apiUrl, clock, secureStore }: DevAdapters,
  key: string,
): Promise<void> {
  const { data } = await axios.post<SignInResponse>(
    `${apiUrl}/dev/demo-sign-in`,
    {
      key,
      timezone: clock.getTimezone(),
    },
  );
  // The fake store's last purchase belongs to the previous account.
  await updateDevSettings({ receipt: null });
  const storage = await openEncryptedStorage(secureStore);
  const sessionStore = await openSessionStore(secureStore, storage);
  await sessionStore.endSession('signedOut');
  await sessionStore.startSession({
    accountId: data.account.id,
    token: data.token,
  });
}

export function DemoAccountsSection({
  adapters,
  runAction,
  restartApp,
}: SectionProps): ReactElement {
  const [pendingKey, setPendingKey] = useState<string | null>(null);

  async function switchAccount(key: string): Promise<void> {
    setPendingKey(key);
    await replaceSession(adapters, key).finally(() => setPendingKey(null));
    restartApp();
  }

  return (
    <PanelSection
      title={
        pendingKey === null ? 'Demo accounts' : 'Demo accounts: signing in'
      }
    >
      <ChipGroup>
        {DEMO_ACCOUNTS.map(({ key, label }) => (
          <Chip
            key={key}
            label={label}
            isSelected={key === pendingKey}
            onPress={() => runAction(() => switchAccount(key))}
          />
        ))}
      </ChipGroup>
    </PanelSection>
  );
}
