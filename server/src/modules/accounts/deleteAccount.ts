import type { AppContext } from '../../context.ts';
import { closeSockets } from '../../realtime/publish.ts';
import { anonymizeUserMessages } from '../chat/senderChanges.ts';
import { detachImagesFromEvents } from '../images/repository.ts';
import { endAttendance } from '../meetups/attendanceService.ts';
import { cancelMeetup } from '../meetups/hostService.ts';
import { eraseModerationText } from '../moderation/caseRepository.ts';
import {
  deleteUser,
  hideUserContent,
  insertBannedIdentity,
  lockUser,
  lockUserMeetups,
  selectUpcomingMeetups,
} from './deletionRepository.ts';
import { hashGoogleSub } from './googleIdentity.ts';

/** Deletes the account in one transaction. modules/legal describes the outcome to users. */
export function deleteAccount(
  { database, config, clock }: AppContext,
  userId: string,
  { shouldEraseText }: { shouldEraseText: boolean },
): Promise<void> {
  return database.transaction(async (transaction) => {
    // Sending a message locks the meetup and then references its attendees; the same order avoids a deadlock.
    await lockUserMeetups(transaction, userId);
    const user = await lockUser(transaction, userId);
    if (!user) return;
    const now = clock.getNow();

    for (const { id: eventId, hostId } of await selectUpcomingMeetups(transaction, userId, now)) {
      if (hostId === userId) await cancelMeetup(transaction, { eventId, actorId: userId, now });
      else await endAttendance(transaction, { eventId, userId, state: 'left', now });
    }
    if (user.status === 'suspended' || user.isHidden) await hideUserContent(transaction, userId);
    if (user.status === 'suspended') {
      const googleSubHash = hashGoogleSub(config, user.googleSub);
      await insertBannedIdentity(transaction, { googleSubHash, createdAt: now });
    }
    await eraseModerationText(transaction, userId);
    await detachImagesFromEvents(transaction, userId);
    await anonymizeUserMessages(transaction, userId, { shouldEraseText });
    await deleteUser(transaction, userId);
    await closeSockets(transaction, { userId });
  });
}
