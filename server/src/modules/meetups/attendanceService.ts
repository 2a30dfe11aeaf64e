import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { revokeRoomAccess } from '../../realtime/publish.ts';
import { lockRoom } from '../chat/accessRepository.ts';
import { appendSystemMessage } from '../chat/systemMessages.ts';
import { notifyEventChanged, notifyJoin } from '../notifications/notify.ts';
import { saveAttendance, selectAttendanceState, type AttendanceKey } from './attendanceRepository.ts';
import { assertUpcoming, lockHostedMeetup, lockMeetup } from './meetupAccess.ts';

interface AttendanceEnd extends AttendanceKey {
  /** A `removed` user cannot rejoin. */
  state: 'left' | 'removed';
  now: Date;
}

/** Does nothing when the user is already going. */
export function joinMeetup({ database, clock }: AppContext, key: AttendanceKey): Promise<void> {
  return database.transaction(async (transaction) => {
    const { eventId, userId } = key;
    const meetup = await lockMeetup(transaction, eventId, userId);
    const now = clock.getNow();
    assertUpcoming(meetup, now);

    const state = await selectAttendanceState(transaction, key);
    if (state === 'going') return;
    if (state === 'removed')
      throw new ProblemError('removed_from_event', `the host removed user (${userId})`);
    if (meetup.attendeeCount >= meetup.capacity) throw new ProblemError('event_full', 'Event is full');

    await saveAttendance(transaction, { ...key, state: 'going', now });
    // Delivery of the `joined` line also sends the `join` frame.
    const sequence = await appendSystemMessage(transaction, {
      eventId,
      code: 'joined',
      actorId: userId,
      now,
    });
    await notifyJoin(transaction, { eventId, joinerId: userId, sequence, now });
  });
}

/** Does nothing when the user is not going. */
export function leaveMeetup({ database, clock }: AppContext, key: AttendanceKey): Promise<void> {
  return database.transaction(async (transaction) => {
    assertGuest(await lockMeetup(transaction, key.eventId, key.userId), key.userId);
    await endAttendance(transaction, { ...key, state: 'left', now: clock.getNow() });
  });
}

export function removeAttendee(
  { database, clock }: AppContext,
  key: AttendanceKey,
  hostId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    assertGuest(await lockHostedMeetup(transaction, key.eventId, hostId), key.userId);
    const now = clock.getNow();
    const state = await selectAttendanceState(transaction, key);
    if (!state)
      throw new ProblemError('not_found', `user (${key.userId}) never joined meetup (${key.eventId})`);

    // Leaving just before the removal must not keep the right to rejoin.
    if (state === 'left') await saveAttendance(transaction, { ...key, state: 'removed', now });
    if (state !== 'going') return;

    await endAttendance(transaction, { ...key, state: 'removed', now });
    await notifyEventChanged(transaction, {
      eventId: key.eventId,
      changes: ['removed'],
      actorId: hostId,
      recipientIds: [key.userId],
      now,
    });
  });
}

/**
 * Takes the event's row lock, frees the seat and revokes chat access, with no permission check and no
 * notification. Returns false when the user was not going.
 */
export async function endAttendance(transaction: Transaction, end: AttendanceEnd): Promise<boolean> {
  const { eventId, userId, state, now } = end;
  await lockRoom(transaction, eventId);
  if ((await selectAttendanceState(transaction, end)) !== 'going') return false;
  await saveAttendance(transaction, end);
  await revokeRoomAccess(transaction, eventId, userId);
  await appendSystemMessage(transaction, { eventId, code: state, actorId: userId, now });
  return true;
}

function assertGuest({ hostId }: { hostId: string | null }, userId: string): void {
  if (hostId === userId)
    throw new ProblemError('host_cannot_leave', 'the host can cancel the meetup but not leave it');
}
