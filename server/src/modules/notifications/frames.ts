import { z } from 'zod';
import { pushSchema } from './schemas.ts';

export const notificationFrameSchemas = [
  z.object({ type: z.literal('push'), push: pushSchema }).meta({ id: 'PushFrame' }),
  z
    .object({
      type: z.literal('notifications_changed'),
      cause: z.enum(['created', 'event_changed', 'read']),
    })
    .meta({ id: 'NotificationsChangedFrame' }),
] as const;
