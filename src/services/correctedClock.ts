import type { Clock } from '../platform/platform';
import type { EncryptedStorage, StorageKey } from '../storage/encryptedStorage';

const CLOCK_OFFSET_KEY: StorageKey<number> = {
  name: 'device/clockOffsetMs',
  defaultValue: 0,
};
const OFFSET_TOLERANCE_MS = 1000;

/** The device's clock, corrected by its last known offset from the server's. */
export class CorrectedClock implements Clock {
  constructor(
    private readonly deviceClock: Clock,
    private readonly storage: EncryptedStorage,
  ) {}

  getCurrentTime(): Date {
    return new Date(
      this.getDeviceTimeMs() + this.storage.getValue(CLOCK_OFFSET_KEY),
    );
  }

  getTimezone(): string {
    return this.deviceClock.getTimezone();
  }

  getDeviceTimeMs(): number {
    return this.deviceClock.getCurrentTime().getTime();
  }

  /** Updates the offset when `serverTime` contradicts it by more than the request's round trip explains. */
  async recordServerTime(
    serverTime: Date,
    requestedAtDeviceTimeMs: number,
  ): Promise<void> {
    const receivedAtMs = this.getDeviceTimeMs();
    const roundTripMs = receivedAtMs - requestedAtDeviceTimeMs;
    const offsetMs = serverTime.getTime() - receivedAtMs;
    if (
      Math.abs(offsetMs - this.storage.getValue(CLOCK_OFFSET_KEY)) >
      roundTripMs + OFFSET_TOLERANCE_MS
    ) {
      await this.storage.setValue(CLOCK_OFFSET_KEY, offsetMs);
    }
  }
}
