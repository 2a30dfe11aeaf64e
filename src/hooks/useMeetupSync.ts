import { refreshEvent } from '../services/events';
import { refreshMeetupQueries } from '../services/meetups';
import { useServerFrames } from './useSocket';

/** Keeps the user's meetups current: every change to one adds a system line to its chat room. */
export function useMeetupSync(): void {
  useServerFrames((frame) => {
    if (frame.type === 'room_revoked') refreshMeetupQueries();
    if (frame.type !== 'message' || !frame.message.systemCode) return;

    // Attendance changes are frequent in a large meetup, so they do not reload the lists.
    if (['time_changed', 'place_changed', 'cancelled'].includes(frame.message.systemCode))
      refreshMeetupQueries();
    else void refreshEvent(frame.message.eventId);
  });
}
