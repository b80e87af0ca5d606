import axios from 'axios';

export interface DevServerSettings {
  clockOffsetMs: number;
  isAutoRenewing: boolean;
  coachMode: 'normal' | 'slow' | 'failing';
}

export interface DevServerState extends DevServerSettings {
  latestMail: { email: string; code: string } | null;
  /** Null while the fake model is in use. */
  coachModelName: string | null;
}

export async function fetchDevServerState(
  apiUrl: string,
): Promise<DevServerState> {
  const response = await axios.get<DevServerState>(`${apiUrl}/dev/state`);
  return response.data;
}

export async function updateDevServerSettings(
  apiUrl: string,
  changes: Partial<DevServerSettings>,
): Promise<void> {
  await axios.patch(`${apiUrl}/dev/state`, changes);
}
