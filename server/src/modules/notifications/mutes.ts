import type { AppContext } from '../../context.ts';
import { addMilliseconds, HOUR_MS } from '../../time/istanbulTime.ts';
import type { RoomMember } from '../chat/accessRepository.ts';
import { requireRoomAccess } from '../chat/roomAccess.ts';
import { deleteMute, selectActiveMute, upsertMute } from './muteRepository.ts';
import type { MuteDuration, RoomMute } from './schemas.ts';

const MUTE_DURATIONS_MS = { one_hour: HOUR_MS, eight_hours: 8 * HOUR_MS };

export async function getRoomMute({ database, clock }: AppContext, member: RoomMember): Promise<RoomMute> {
  return mapRoomMute(await selectActiveMute(database, member, clock.getNow()));
}

export async function muteRoom(
  { database, clock }: AppContext,
  member: RoomMember,
  duration: MuteDuration,
): Promise<RoomMute> {
  await requireRoomAccess(database, member);
  const endsAt =
    duration === 'indefinite' ? null : addMilliseconds(clock.getNow(), MUTE_DURATIONS_MS[duration]);
  await upsertMute(database, member, endsAt);
  return mapRoomMute({ endsAt });
}

export async function unmuteRoom({ database }: AppContext, member: RoomMember): Promise<RoomMute> {
  await deleteMute(database, member);
  return mapRoomMute(undefined);
}

function mapRoomMute(mute: { endsAt: Date | null } | undefined): RoomMute {
  return { isMuted: mute !== undefined, endsAt: mute?.endsAt?.toISOString() ?? null };
}
