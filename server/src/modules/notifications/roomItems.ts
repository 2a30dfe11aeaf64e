import { inArray } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.ts';

export const isRoomNotification = inArray(notifications.type, ['message', 'join']);
