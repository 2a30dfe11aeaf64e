import type { AppContext } from '../../context.ts';
import { addMilliseconds, HOUR_MS } from '../../time/istanbulTime.ts';
import type { Language } from '../../vocabulary.ts';
import { selectNextMeetups } from './reminderRepository.ts';
import { joinParts, renderEventTitle } from './renderNotification.ts';
import type { Reminder } from './schemas.ts';
import { getLocalizer } from './localizer.ts';

/** Two reminders each; notifee schedules at most 50 on Android, and iOS keeps 64. */
const MAX_MEETUP_COUNT = 24;

const LEAD_TIMES = [
  { hours: 24, translationKey: 'startsTomorrow' },
  { hours: 2, translationKey: 'startsInTwoHours' },
] as const;

/** The complete set of local reminders that the user's devices should have scheduled. */
export async function listReminders(
  { database, clock }: AppContext,
  userId: string,
  language: Language,
): Promise<Reminder[]> {
  const now = clock.getNow();
  const localizer = getLocalizer(language);
  const meetups = await selectNextMeetups(database, userId, now, MAX_MEETUP_COUNT);

  return meetups.flatMap((meetup) =>
    LEAD_TIMES.flatMap(({ hours, translationKey }) => {
      const firesAt = addMilliseconds(meetup.startsAt, -hours * HOUR_MS);
      if (firesAt <= now) return [];
      return {
        id: `reminder:${meetup.id}:${hours}`,
        eventId: meetup.id,
        title: renderEventTitle(meetup, localizer),
        body: joinParts(
          localizer.translate(translationKey, { time: localizer.formatTime(meetup.startsAt) }),
          meetup.venueName,
        ),
        firesAt: firesAt.toISOString(),
      };
    }),
  );
}
