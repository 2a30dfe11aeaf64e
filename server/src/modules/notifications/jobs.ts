import { and, eq, exists, gte, lt, not, or } from 'drizzle-orm';
import { messages } from '../../db/schema/messages.ts';
import { notifications, roomMutes } from '../../db/schema/notifications.ts';
import type { Job } from '../../jobs/job.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { dispatchJob } from './dispatch.ts';
import { isRoomNotification } from './roomItems.ts';

const RETENTION_PERIOD_MS = 90 * DAY_MS;

export const pruneJob: Job = {
  name: 'prune_notifications',
  schedule: '20 1 * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    const cutoff = addMilliseconds(now, -RETENTION_PERIOD_MS);
    const hasRecentMessage = exists(
      database
        .select({ id: messages.id })
        .from(messages)
        .where(and(eq(messages.eventId, notifications.eventId), gte(messages.createdAt, cutoff))),
    );
    await database
      .delete(notifications)
      .where(and(lt(notifications.createdAt, cutoff), or(not(isRoomNotification), not(hasRecentMessage))));
    await database.delete(roomMutes).where(lt(roomMutes.endsAt, now));
  },
};

export const notificationJobs: Job[] = [dispatchJob, pruneJob];
