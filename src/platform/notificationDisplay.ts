import type { NotificationTarget, NotificationType, Push } from '../api/generated';

export type NotificationChannel = NotificationType | 'reminder';

export interface ShownPush extends Pick<Push, 'groupKey' | 'revision'> {
  /** Changes with the text, which a block or a removal alters without a new revision. */
  contentKey: string;
}

/** Travels with a system notification and comes back with the user's response. */
export interface NotificationPayload {
  /** Differs for each notification shown; identifies a tap that the system reports twice. */
  displayId: string;
  accountId: string;
  target: NotificationTarget | null;
  push?: ShownPush;
}

export interface LocalNotification {
  /** Showing the same id again updates the notification in place. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** When it happened or, for a scheduled notification, when it fires. */
  timestamp: number;
  conversation?: Push['conversation'];
  /** Replaces the shown notification with this id without a sound or a banner. */
  isSilent?: boolean;
  payload: NotificationPayload;
}

export type NotificationResponse = { payload: NotificationPayload } & (
  { action: 'open' | 'markRead' } | { action: 'reply'; text: string }
);

/** The system's notification tray, scheduled notifications and app icon badge. */
export interface NotificationDisplay {
  /** Names the channels and actions in the current language. Call it before showing anything. */
  configure(): Promise<void>;
  isPermissionGranted(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  listShownPayloads(): Promise<NotificationPayload[]>;
  dismiss(ids: string[]): Promise<void>;
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes everything shown or scheduled, and the badge. */
  clear(): Promise<void>;
  /** Call once from the entry point. Includes the tap that launched the app, possibly twice. */
  onResponse(handler: (response: NotificationResponse) => Promise<void>): void;
}
