import type { PermissionStatus, Unsubscribe } from './device.types';

export interface NotificationContent {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Name of the Android notification channel, as shown in the system settings. */
  channelName: string;
  truckId: string;
}

export interface ScheduledNotification extends NotificationContent {
  triggerAtMs: number;
}

export interface Notifications {
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  display(notification: NotificationContent): Promise<void>;
  /** Trigger times must be in the future. Cancels every other notification that is not yet due. */
  replaceScheduled(
    notifications: readonly ScheduledNotification[],
  ): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToPresses(listener: (truckId: string) => void): Unsubscribe;
}

/** Turns on and off the periodic task that the entry point defines. */
export interface BackgroundRefresh {
  enable(): Promise<void>;
  disable(): Promise<void>;
}
