import { randomUUID } from 'expo-crypto';
import type { Push, Reminder } from '../../api/generated';
import type {
  LocalNotification,
  NotificationDisplay,
  NotificationPayload,
  ShownPush,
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

  showPush(push: Push): Promise<void> {
    return this.showNotification(createPushContent(push));
  }

  async listShownPushes(): Promise<ShownPush[]> {
    return (await this.display.listShownPayloads()).flatMap(({ push }) => push ?? []);
  }

  /** Dismisses the shown pushes that are not in `outstandingPushes`, and rewrites those whose text differs. */
  async syncPushes(outstandingPushes: Push[]): Promise<void> {
    const isSessionCurrent = captureSession();
    for (const { groupKey, contentKey } of await this.listShownPushes()) {
      if (!isSessionCurrent()) return;
      const push = outstandingPushes.find((outstandingPush) => outstandingPush.groupKey === groupKey);
      if (!push) await this.display.dismiss([PUSH_ID_PREFIX + groupKey]);
      else if (createContentKey(push) !== contentKey)
        await this.showNotification({ ...createPushContent(push), isSilent: true });
    }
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

function createContentKey({ title, body, conversation }: Push): string {
  return JSON.stringify([title, body, conversation]);
}

function createPushContent(push: Push): Content {
  const { groupKey, revision, type, title, body, target, conversation, createdAt } = push;
  return {
    id: PUSH_ID_PREFIX + groupKey,
    channel: type,
    timestamp: Date.parse(createdAt),
    push: { groupKey, revision, contentKey: createContentKey(push) },
    title,
    body,
    target,
    conversation,
  };
}

function createLocalNotification({ target, push, ...content }: Content): LocalNotification {
  const accountId = useSessionStore.getState().session!.user.id;
  return { ...content, payload: { displayId: randomUUID(), accountId, target, push } };
}
