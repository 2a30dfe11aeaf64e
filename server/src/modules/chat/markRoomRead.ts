import type { AppContext } from '../../context.ts';
import { publishFrame } from '../../realtime/publish.ts';
import { markNotificationsRead } from '../notifications/markNotificationsRead.ts';
import { advanceReadPosition, selectAuthorIds } from './readPositionRepository.ts';
import type { RoomMember } from './accessRepository.ts';
import { requireRoomAccess } from './roomAccess.ts';

/** Moves the read position forward to `sequence`, or to the latest message. It never moves back. */
export function markRoomRead({ database }: AppContext, member: RoomMember, sequence?: number): Promise<void> {
  const { eventId, userId } = member;
  return database.transaction(async (transaction) => {
    await requireRoomAccess(transaction, member);
    const { previous, current } = await advanceReadPosition(transaction, member, sequence);
    await markNotificationsRead(transaction, userId, { eventId, sequence: current });
    if (current === previous) return;
    const authorIds = await selectAuthorIds(transaction, member, previous, current);
    await publishFrame(transaction, [userId, ...authorIds], {
      type: 'read',
      eventId,
      userId,
      sequence: current,
    });
  });
}
