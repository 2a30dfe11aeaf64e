import type { Executor, Transaction } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { lockRoom } from '../chat/accessRepository.ts';
import { selectAccessibleEvent, type EventRow } from './meetupRepository.ts';

type Meetup = EventRow & { capacity: number };

/** Throws `not_found` for a listed event and for a meetup that `viewerId` may not see. */
export async function getMeetup(executor: Executor, eventId: string, viewerId: string): Promise<Meetup> {
  const row = await selectAccessibleEvent(executor, eventId, viewerId);
  if (!row?.capacity) throw new ProblemError('not_found', `meetup (${eventId}) does not exist`);
  return { ...row, capacity: row.capacity };
}

/**
 * Takes the event's row lock, which the chat room shares. The read is a second statement, so that it
 * sees blocks and suspensions committed during the wait for the lock.
 */
export async function lockMeetup(
  transaction: Transaction,
  eventId: string,
  viewerId: string,
): Promise<Meetup> {
  await lockRoom(transaction, eventId);
  return getMeetup(transaction, eventId, viewerId);
}

export async function lockHostedMeetup(
  transaction: Transaction,
  eventId: string,
  hostId: string,
): Promise<Meetup> {
  const meetup = await lockMeetup(transaction, eventId, hostId);
  if (meetup.hostId !== hostId)
    throw new ProblemError('forbidden', `caller must be the host of meetup (${eventId})`);
  return meetup;
}

export function assertUpcoming({ id, status, effectiveEndsAt }: EventRow, now: Date): void {
  if (status === 'cancelled') throw new ProblemError('event_cancelled', `event (${id}) is cancelled`);
  if (status === 'past' || effectiveEndsAt <= now)
    throw new ProblemError('event_ended', `event (${id}) has ended`);
}
