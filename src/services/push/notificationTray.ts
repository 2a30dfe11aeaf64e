import { randomUUID } from 'expo-crypto';
import type { Push, Reminder } from '../../api/generated';
import type {
  LocalNotification,
  NotificationDisplay,
  NotificationPayload,
} from '../../platform/notificationDisplay';
import { useSessionStore } from '../../store/session';
import { createTaskQueue } from '../../utils/taskQueue';
import { captureSession } from './captureSession';

const PUSH_ID_PREFIX = 'push:';

type Content = Omit<LocalNotification, 'payload'> & Pick<NotificationPayload, 'target' | 'push'>;

/** The signed-in account's system notifications. Nothing is shown or scheduled after its sign-out. */
export class NotificationTray {
  private readonly enqueue = createTaskQueue();

  constructor(private readonly display: NotificationDisplay) {}

  showNotification(content: Content): Promise<void> {
    return this.runIfPermitted(() => this.display.show(createLocalNotification(content)));
  }

  showPush({ groupKey, revision, type, title, body, target, conversation, createdAt }: Push): Promise<void> {
    return this.showNotification({
      id: PUSH_ID_PREFIX + groupKey,
      channel: type,
      timestamp: Date.parse(createdAt),
      push: { groupKey, revision },
      title,
      body,
      target,
      conversation,
    });
  }

  async listPushKeys(): Promise<string[]> {
    const ids = await this.display.listShownIds();
    return ids.filter((id) => id.startsWith(PUSH_ID_PREFIX)).map((id) => id.slice(PUSH_ID_PREFIX.length));
  }

  async retainPushes(groupKeys: string[]): Promise<void> {
    const staleKeys = (await this.listPushKeys()).filter((key) => !groupKeys.includes(key));
    if (staleKeys.length > 0) await this.display.dismiss(staleKeys.map((key) => PUSH_ID_PREFIX + key));
  }

  scheduleReminders(reminders: Reminder[]): Promise<void> {
    return this.runIfPermitted(() =>
      this.display.replaceScheduled(
        reminders.map(({ eventId, firesAt, ...text }) =>
          createLocalNotification({
            ...text,
            channel: 'reminder',
            timestamp: Date.parse(firesAt),
            target: { kind: 'event', id: eventId },
          }),
        ),
      ),
    );
  }

  setBadgeCount(count: number): Promise<void> {
    return this.runIfPermitted(() => this.display.setBadgeCount(count));
  }

  configure(): Promise<void> {
    return this.enqueue(() => this.display.configure());
  }

  clear(): Promise<void> {
    return this.enqueue(() => this.display.clear());
  }

  /** Resolves when the operations requested so far have ended. */
  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  private runIfPermitted(operation: () => Promise<void>): Promise<void> {
    const isSessionCurrent = captureSession();
    return this.enqueue(async () => {
      if ((await this.display.isPermissionGranted()) && isSessionCurrent()) await operation();
    });
  }
}

function createLocalNotification({ target, push, ...content }: Content): LocalNotification {
  const accountId = useSessionStore.getState().session!.user.id;
  return { ...content, payload: { displayId: randomUUID(), accountId, target, push } };
}
