import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../../src/context.ts';
import { events } from '../../../src/db/schema/events.ts';
import { uploadImage } from '../../../src/modules/images/service.ts';
import { joinMeetup } from '../../../src/modules/meetups/attendanceService.ts';
import { createMeetup } from '../../../src/modules/meetups/hostService.ts';
import { isEventDiscoverable } from '../../../src/modules/visibility/visibility.ts';
import {
  addMilliseconds,
  DAY_MS,
  formatIstanbulDate,
  HOUR_MS,
  MINUTE_MS,
  parseIstanbulTime,
} from '../../../src/time/istanbulTime.ts';
import { findPoster, getPosterFileName } from '../../posters/posters.ts';
import { runChatSteps } from './chatSteps.ts';
import { COMMUNITY_MEETUPS } from './communityMeetups.ts';
import { DEV_LOGIN_MEETUPS } from './devLoginMeetups.ts';
import { seedPeople, type UserIds } from '../people.ts';
import type { MeetupPlan } from './meetupPlan.ts';

const STEP_INTERVAL_MS = 4 * MINUTE_MS;
/** Separates the conversations in time, so that the first plan's is the latest. */
const PLAN_INTERVAL_MS = 5 * HOUR_MS;

/** Creates the sample meetups that are missing or have ended, through the production services. */
export async function seedMeetups(context: AppContext): Promise<void> {
  const userIds = await seedPeople(context);
  const now = context.clock.getNow();
  await Promise.all(
    [...DEV_LOGIN_MEETUPS, ...COMMUNITY_MEETUPS].map(async (plan, index) => {
      const [dayOffset] = plan.schedule;
      const isCurrent = dayOffset < 0 ? undefined : gt(events.effectiveEndsAt, now);
      if (await context.database.$count(events, and(hasTitle(plan.title), isCurrent))) return;

      const lastStepOffsetMs = dayOffset < 0 ? (dayOffset - 1) * DAY_MS : -index * PLAN_INTERVAL_MS;
      await seedMeetup(context, plan, userIds, addMilliseconds(now, lastStepOffsetMs));
    }),
  );
}

async function seedMeetup(
  context: AppContext,
  plan: MeetupPlan,
  userIds: UserIds,
  lastStepAt: Date,
): Promise<void> {
  const { title, category, description, capacity, guests, chat = [] } = plan;
  const [venueName, lat, lng] = plan.place;
  const [dayOffset, time, hours] = plan.schedule;
  const hostId = userIds[plan.host];

  const listedEventId = plan.listedEventTitle && (await findListedEventId(context, plan.listedEventTitle));
  if (plan.listedEventTitle && !listedEventId) return;

  const startsAt = parseIstanbulTime(
    `${formatIstanbulDate(addMilliseconds(context.clock.getNow(), dayOffset * DAY_MS))}T${time}`,
  );
  const endsAt = addMilliseconds(startsAt, hours * HOUR_MS);
  const photo = plan.photo && (await findPoster(getPosterFileName(plan.photo, 'landscape')));
  const imageId = photo && (await uploadImage(context, hostId, photo)).id;

  let remainingStepCount = 1 + guests.length + chat.length;
  const createStepContext = (): AppContext => {
    const stepAt = addMilliseconds(lastStepAt, -STEP_INTERVAL_MS * remainingStepCount--);
    return { ...context, clock: { getNow: () => stepAt } };
  };

  const input = {
    title,
    category,
    description,
    capacity,
    venueName,
    lat,
    lng,
    startsAt,
    endsAt,
    imageId,
    listedEventId,
  };
  const eventId = await createMeetup(createStepContext(), input, { hostId, language: 'tr' });
  for (const guest of guests) await joinMeetup(createStepContext(), { eventId, userId: userIds[guest] });
  await runChatSteps(chat, { eventId, hostId, startsAt, userIds, createStepContext });
}

function hasTitle(title: string): SQL {
  return sql`${events.title} ->> 'tr' = ${title}`;
}

async function findListedEventId(
  { database, clock }: AppContext,
  title: string,
): Promise<string | undefined> {
  const [event] = await database
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.source, 'listed'), hasTitle(title), isEventDiscoverable(null, clock.getNow())))
    .orderBy(events.startsAt)
    .limit(1);
  return event?.id;
}
