import type { Transaction } from '../../db/client.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { appendSystemMessage } from '../chat/systemMessages.ts';
import { notifyEventChanged } from '../notifications/notify.ts';
import type { EventRow } from './meetupRepository.ts';

const SYSTEM_CODES = { time: 'time_changed', place: 'place_changed', cancelled: 'cancelled' } as const;

type MeetupChange = keyof typeof SYSTEM_CODES;
type Point = Pick<EventRow, 'lat' | 'lng'>;
type TimeAndPlace = Point & Pick<EventRow, 'startsAt' | 'endsAt' | 'venueName'>;

export interface HostAction {
  eventId: string;
  actorId: string;
  now: Date;
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** The differences that attendees must hear about. Correcting the venue name's case or accents is not one. */
export function findChanges(saved: TimeAndPlace, next: TimeAndPlace): MeetupChange[] {
  const changes: MeetupChange[] = [];
  if (
    saved.startsAt.getTime() !== next.startsAt.getTime() ||
    saved.endsAt?.getTime() !== next.endsAt?.getTime()
  )
    changes.push('time');
  if (!isSamePoint(saved, next) || normalizeText(saved.venueName) !== normalizeText(next.venueName))
    changes.push('place');
  return changes;
}

/** Writes one chat line per change and one notification per attendee; nothing when `changes` is empty. */
export async function announceChanges(
  transaction: Transaction,
  changes: MeetupChange[],
  action: HostAction,
): Promise<void> {
  for (const change of changes)
    await appendSystemMessage(transaction, { ...action, code: SYSTEM_CODES[change] });
  await notifyEventChanged(transaction, { ...action, changes });
}
