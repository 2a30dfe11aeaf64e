import { and, eq, lt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { roomMutes } from '../../db/schema/notifications.ts';
import type { RoomMember } from '../chat/accessRepository.ts';

export function isMuteActive(now: Date | Placeholder): SQL {
  return sql`(${roomMutes.endsAt} is null or ${roomMutes.endsAt} > ${now})`;
}

function isMuteOf({ eventId, userId }: RoomMember): SQL | undefined {
  return and(eq(roomMutes.eventId, eventId), eq(roomMutes.userId, userId));
}

export async function selectActiveMute(
  executor: Executor,
  member: RoomMember,
  now: Date,
): Promise<{ endsAt: Date | null } | undefined> {
  const [mute] = await executor
    .select()
    .from(roomMutes)
    .where(and(isMuteOf(member), isMuteActive(now)));
  return mute;
}

export async function upsertMute(executor: Executor, member: RoomMember, endsAt: Date | null): Promise<void> {
  await executor
    .insert(roomMutes)
    .values({ ...member, endsAt })
    .onConflictDoUpdate({ target: [roomMutes.eventId, roomMutes.userId], set: { endsAt } });
}

export async function deleteMute(executor: Executor, member: RoomMember): Promise<void> {
  await executor.delete(roomMutes).where(isMuteOf(member));
}

export async function deleteExpiredMutes(executor: Executor, now: Date): Promise<void> {
  await executor.delete(roomMutes).where(lt(roomMutes.endsAt, now));
}
