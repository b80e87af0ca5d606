export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The delivery time in milliseconds since the epoch, on the device's clock. */
  timestamp: number;
}

type PressListener = (notificationId: string) => void;

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user's answer is final. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces the pending notifications. Delivered ones stay in the notification center. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Removes the pending and the delivered notifications. */
  removeAllNotifications(): Promise<void>;
  /** `listener` also receives a press from before it was set, such as the one that launched the app. */
  setPressListener(listener: PressListener | null): void;
}

/** Holds the latest press until there is a listener to receive it. */
export class NotificationPressBuffer {
  private listener: PressListener | null = null;
  private pendingId: string | null = null;

  setListener(listener: PressListener | null): void {
    this.listener = listener;
    this.flushPress();
  }

  recordPress(notificationId: string): void {
    this.pendingId = notificationId;
    this.flushPress();
  }

  private flushPress(): void {
    const { listener, pendingId } = this;
    if (listener !== null && pendingId !== null) {
      this.pendingId = null;
      listener(pendingId);
    }
  }
}
