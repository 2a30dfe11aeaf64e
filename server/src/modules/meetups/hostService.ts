import { randomUUID } from 'node:crypto';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Language } from '../../vocabulary.ts';
import { saveAttendance } from './attendanceRepository.ts';
import { assertUpcoming, lockHostedMeetup } from './meetupAccess.ts';
import { announceChanges, findChanges, isSamePoint, type HostAction } from './meetupChanges.ts';
import { insertMeetup, markMeetupCancelled, updateMeetup } from './meetupRepository.ts';
import {
  assertValidSchedule,
  buildLocationValues,
  buildSearchText,
  getListedEvent,
  replaceText,
  resolveImageUrls,
} from './meetupValues.ts';
import type { MeetupChanges, NewMeetup } from './schemas.ts';

interface Author {
  hostId: string;
  /** The language under which the title and description are stored. */
  language: Language;
}

/** Returns the meetup's id. A request that repeats `input.id` updates the meetup, so no correction is lost. */
export function createMeetup(
  { database, config, clock }: AppContext,
  input: NewMeetup,
  author: Author,
): Promise<string> {
  return database.transaction(async (transaction) => {
    const { id = randomUUID(), endsAt = null, description = null, address = null, listedEventId } = input;
    const { hostId, language } = author;
    const now = clock.getNow();
    assertValidSchedule({ startsAt: input.startsAt, endsAt }, now);
    const listedEvent = listedEventId ? await getListedEvent(transaction, listedEventId) : undefined;
    if (listedEvent) assertUpcoming(listedEvent, now);
    const image = { imageId: input.imageId, imageEventId: input.imageEventId ?? listedEvent?.id };

    const isInserted = await insertMeetup(transaction, {
      id,
      source: 'user',
      category: input.category,
      title: { [language]: input.title },
      description: description ? { [language]: description } : {},
      imageUrls: await resolveImageUrls(transaction, config, image, hostId),
      searchText: buildSearchText(input.title, input.venueName),
      startsAt: input.startsAt,
      endsAt,
      venueName: input.venueName,
      address: address || null,
      ...buildLocationValues(input.lat, input.lng),
      isLocationApproximate: listedEvent?.isLocationApproximate === true && isSamePoint(listedEvent, input),
      minPriceKurus: 0,
      hostId,
      listedEventId,
      capacity: input.capacity,
      createdAt: now,
      updatedAt: now,
    });

    if (isInserted) await saveAttendance(transaction, { eventId: id, userId: hostId, state: 'going', now });
    else
      await applyChanges(
        transaction,
        config,
        id,
        { ...input, endsAt, description, address },
        { ...author, now },
      );
    return id;
  });
}

export function editMeetup(
  { database, config, clock }: AppContext,
  eventId: string,
  changes: MeetupChanges,
  author: Author,
): Promise<void> {
  return database.transaction((transaction) =>
    applyChanges(transaction, config, eventId, changes, { ...author, now: clock.getNow() }),
  );
}

/** Does nothing when the meetup is already cancelled. */
export function cancelHostedMeetup(
  { database, clock }: AppContext,
  eventId: string,
  hostId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const meetup = await lockHostedMeetup(transaction, eventId, hostId);
    const now = clock.getNow();
    if (meetup.status !== 'cancelled') assertUpcoming(meetup, now);
    await cancelMeetup(transaction, { eventId, actorId: hostId, now });
  });
}

/** Cancels a scheduled meetup and notifies its attendees except `actorId`, with no permission check. */
export async function cancelMeetup(transaction: Transaction, cause: HostAction): Promise<void> {
  if (await markMeetupCancelled(transaction, cause.eventId, cause.now))
    await announceChanges(transaction, ['cancelled'], cause);
}

async function applyChanges(
  transaction: Transaction,
  config: Config,
  eventId: string,
  changes: MeetupChanges,
  { hostId, language, now }: Author & { now: Date },
): Promise<void> {
  const saved = await lockHostedMeetup(transaction, eventId, hostId);
  assertUpcoming(saved, now);
  const next = { ...saved, ...changes };
  assertValidSchedule(next, now, saved.startsAt);
  if (next.capacity < saved.attendeeCount) {
    throw new ProblemError(
      'capacity_below_attendee_count',
      `capacity (${next.capacity}) must be >= attendeeCount (${saved.attendeeCount})`,
    );
  }

  const title = replaceText(saved.title, changes.title, language);
  const isMoved = !isSamePoint(saved, next);
  await updateMeetup(transaction, eventId, {
    category: next.category,
    title,
    description: replaceText(saved.description, changes.description, language),
    imageUrls: await resolveImageUrls(transaction, config, changes, hostId),
    searchText: buildSearchText(Object.values(title).join(' '), next.venueName),
    startsAt: next.startsAt,
    endsAt: next.endsAt,
    venueName: next.venueName,
    // The saved address describes the previous point.
    address: (isMoved ? changes.address : next.address) || null,
    ...(isMoved && { ...buildLocationValues(next.lat, next.lng), isLocationApproximate: false }),
    capacity: next.capacity,
    updatedAt: now,
  });
  await announceChanges(transaction, findChanges(saved, next), { eventId, actorId: hostId, now });
}
