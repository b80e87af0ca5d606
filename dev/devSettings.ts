import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'devSettings';

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail' | 'unavailable';

/** The state of the fake adapters. It is stored, so it survives a reload and is shared with the dev panel. */
export interface DevSettings {
  purchaseOutcome: PurchaseOutcome;
  /** The fake store account's latest purchase. */
  receipt: string | null;
  clockOffsetMs: number;
  /** The system text size that the browser preview imitates. */
  fontScale: number;
}

const DEFAULT_SETTINGS: DevSettings = {
  purchaseOutcome: 'succeed',
  receipt: null,
  clockOffsetMs: 0,
  fontScale: 1,
};

export async function loadDevSettings(): Promise<DevSettings> {
  const json = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<DevSettings>) };
}

export async function updateDevSettings(
  changes: Partial<DevSettings>,
): Promise<void> {
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...(await loadDevSettings()), ...changes }),
  );
}
