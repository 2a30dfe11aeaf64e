import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  cancelMeetup,
  createMeetup,
  editMeetup,
  joinMeetup,
  leaveMeetup,
  listAttendees,
  listLinkedMeetups,
  removeAttendee,
  type Attendee,
  type EventCard,
  type EventDetail,
  type MeetupChanges,
  type NewMeetup,
} from '../api/generated';
import { getProblem } from '../api/problem';
import { recordNewAttendance } from '../store/notifications';
import { chatKeys } from './chatCache';
import { eventKeys } from './events';
import { favouriteKeys } from './favourites';
import { myEventKeys } from './myEvents';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { queryClient } from './queryClient';

const ATTENDEE_PAGE_SIZE = 50;
const LINKED_MEETUP_PAGE_SIZE = 3;

/** Every query that shows a meetup's fields or attendance. */
const AFFECTED_QUERY_KEYS = [
  eventKeys.details,
  eventKeys.feeds,
  myEventKeys.all,
  chatKeys.list,
  favouriteKeys.list,
];

const meetupKeys = {
  attendees: (eventId: string) => [...eventKeys.detail(eventId), 'attendees'] as const,
  linkedMeetups: (listedEventId: string) => [...eventKeys.detail(listedEventId), 'meetups'] as const,
};

export type MeetupSubmission =
  { kind: 'create'; body: NewMeetup } | { kind: 'edit'; eventId: string; body: MeetupChanges };

export function refreshMeetupQueries(): void {
  for (const queryKey of AFFECTED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
}

export function useAttendees(eventId: string, isEnabled = true): UseInfiniteQueryResult<Attendee[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: meetupKeys.attendees(eventId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAttendees({ path: { id: eventId }, query: { cursor, limit: ATTENDEE_PAGE_SIZE }, signal }))
        .data,
    select: flattenPages<Attendee>,
    enabled: isEnabled,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useLinkedMeetups(listedEventId: string): UseInfiniteQueryResult<EventCard[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: meetupKeys.linkedMeetups(listedEventId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (
        await listLinkedMeetups({
          path: { id: listedEventId },
          query: { cursor, limit: LINKED_MEETUP_PAGE_SIZE },
          signal,
        })
      ).data,
    select: flattenPages<EventCard>,
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Stores the meetup that the server returns. A refusal also refreshes, because it shows that the cache is stale. */
function useMeetupMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: EventDetail }>,
  onSuccess?: () => void,
): UseMutationResult<EventDetail, Error, Variables> {
  return useMutation({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    onSuccess,
    onSettled(meetup, error) {
      if (meetup) queryClient.setQueryData(eventKeys.detail(meetup.id), meetup);
      if (meetup || getProblem(error)) refreshMeetupQueries();
    },
  });
}

export function useSaveMeetup(): UseMutationResult<EventDetail, Error, MeetupSubmission> {
  return useMeetupMutation(
    (submission) =>
      submission.kind === 'create'
        ? createMeetup({ body: submission.body })
        : editMeetup({ path: { id: submission.eventId }, body: submission.body }),
    recordNewAttendance,
  );
}

/** `onJoined` also runs when the caller has unmounted, as the Join button does on success. */
export function useJoinMeetup(onJoined: () => void): UseMutationResult<EventDetail, Error, string> {
  return useMeetupMutation(
    (id) => joinMeetup({ path: { id } }),
    () => {
      recordNewAttendance();
      onJoined();
    },
  );
}

export function useLeaveMeetup(): UseMutationResult<EventDetail, Error, string> {
  return useMeetupMutation((id) => leaveMeetup({ path: { id } }));
}

export function useCancelMeetup(): UseMutationResult<EventDetail, Error, string> {
  return useMeetupMutation((id) => cancelMeetup({ path: { id } }));
}

export function useRemoveAttendee(eventId: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => removeAttendee({ path: { id: eventId, userId } }),
    onSuccess: refreshMeetupQueries,
  });
}
