import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { roomMutes } from '../../db/schema/notifications.ts';
import { addMilliseconds, HOUR_MS } from '../../time/istanbulTime.ts';
import { requireRoomAccess, type RoomMember } from '../chat/roomAccess.ts';
import type { MuteDuration, RoomMute } from './schemas.ts';

const MUTE_DURATIONS_MS = { one_hour: HOUR_MS, eight_hours: 8 * HOUR_MS };

export function isMuteActive(now: Date): SQL {
  return sql`(${roomMutes.endsAt} is null or ${roomMutes.endsAt} > ${now})`;
}

export async function getRoomMute({ database, clock }: AppContext, member: RoomMember): Promise<RoomMute> {
  const [mute] = await database
    .select()
    .from(roomMutes)
    .where(and(isMuteOf(member), isMuteActive(clock.getNow())));
  return mapRoomMute(mute);
}

export async function muteRoom(
  { database, clock }: AppContext,
  member: RoomMember,
  duration: MuteDuration,
): Promise<RoomMute> {
  await requireRoomAccess(database, member);
  const endsAt =
    duration === 'indefinite' ? null : addMilliseconds(clock.getNow(), MUTE_DURATIONS_MS[duration]);
  await database
    .insert(roomMutes)
    .values({ ...member, endsAt })
    .onConflictDoUpdate({ target: [roomMutes.eventId, roomMutes.userId], set: { endsAt } });
  return mapRoomMute({ endsAt });
}

export async function unmuteRoom({ database }: AppContext, member: RoomMember): Promise<RoomMute> {
  await database.delete(roomMutes).where(isMuteOf(member));
  return mapRoomMute(undefined);
}

function isMuteOf({ eventId, userId }: RoomMember): SQL | undefined {
  return and(eq(roomMutes.eventId, eventId), eq(roomMutes.userId, userId));
}

function mapRoomMute(mute: { endsAt: Date | null } | undefined): RoomMute {
  return { isMuted: mute !== undefined, endsAt: mute?.endsAt?.toISOString() ?? null };
}
