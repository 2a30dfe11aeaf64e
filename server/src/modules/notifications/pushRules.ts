import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { events } from '../../db/schema/events.ts';
import { notifications, roomMutes } from '../../db/schema/notifications.ts';
import { sessions, users } from '../../db/schema/users.ts';
import { isUserSuspended } from '../visibility/visibility.ts';
import { isMuteActive } from './muteRepository.ts';
import { isAttending } from './roomItems.ts';

/**
 * Whether a visible notification may be pushed, over `notifications` joined to its event and user.
 * A mute silences messages and joins; a change to the event ignores both toggles and mutes.
 */
export function isPushAllowed(now: Date | Placeholder): SQL<boolean> {
  const isMuted = sql`exists (select from ${roomMutes} where ${roomMutes.eventId} = ${notifications.eventId}
    and ${roomMutes.userId} = ${notifications.userId} and ${isMuteActive(now)})`;
  const hasDevice = sql`exists (select from ${sessions} where ${sessions.userId} = ${notifications.userId}
    and ${sessions.pushToken} is not null and ${sessions.expiresAt} > ${now})`;
  return sql`(${hasDevice} and not ${isUserSuspended(notifications.userId)} and case ${notifications.type}
    when 'message' then ${users.notifyMessages} and not ${isMuted}
    when 'join' then ${users.notifyJoins} and not ${isMuted} and ${events.hostId} is not distinct from ${users.id}
    when 'artist_event' then ${users.notifyArtists}
    when 'price_alert' then ${users.notifyPriceAlerts}
    else ${events.source} = 'listed' or ${notifications.change} = 'removed' or ${isAttending(notifications.userId)} end)`;
}
