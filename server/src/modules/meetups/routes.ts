import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader, eventCardSchema } from '../events/eventCard.ts';
import { eventDetailSchema } from '../events/schemas.ts';
import { getEventDetail } from '../events/service.ts';
import { joinMeetup, leaveMeetup, removeAttendee } from './attendanceService.ts';
import { cancelHostedMeetup, createMeetup, editMeetup } from './hostService.ts';
import { listAttendees, listLinkedMeetups, listMyEvents } from './listService.ts';
import {
  attendeeParamsSchema,
  attendeeSchema,
  meetupChangesSchema,
  myEventsQuerySchema,
  newMeetupSchema,
} from './schemas.ts';

export const meetupRoutes: Route[] = [
  defineRoute({
    operationId: 'createMeetup',
    summary: 'Create a meetup with the caller as its host and first attendee',
    method: 'post',
    path: '/events',
    access: 'member',
    body: newMeetupSchema,
    result: eventDetailSchema,
    status: 201,
    handle: async (input) => {
      const { context, body, viewer, language } = input;
      const eventId = await createMeetup(context, body, { hostId: viewer.id, language });
      return getEventDetail(context, eventId, createReader(input));
    },
  }),
  defineRoute({
    operationId: 'editMeetup',
    summary: 'Change the given fields of a meetup; host only',
    method: 'patch',
    path: '/events/:id',
    access: 'member',
    params: idParamsSchema,
    body: meetupChangesSchema,
    result: eventDetailSchema,
    handle: async (input) => {
      const { context, params, body, viewer, language } = input;
      await editMeetup(context, params.id, body, { hostId: viewer.id, language });
      return getEventDetail(context, params.id, createReader(input));
    },
  }),
  defineRoute({
    operationId: 'cancelMeetup',
    summary: 'Cancel a meetup; host only, idempotent',
    method: 'post',
    path: '/events/:id/cancel',
    access: 'member',
    params: idParamsSchema,
    result: eventDetailSchema,
    handle: async (input) => {
      await cancelHostedMeetup(input.context, input.params.id, input.viewer.id);
      return getEventDetail(input.context, input.params.id, createReader(input));
    },
  }),
  defineRoute({
    operationId: 'joinMeetup',
    summary: 'Join a meetup; atomic and idempotent',
    method: 'post',
    path: '/events/:id/join',
    access: 'member',
    params: idParamsSchema,
    result: eventDetailSchema,
    handle: async (input) => {
      await joinMeetup(input.context, { eventId: input.params.id, userId: input.viewer.id });
      return getEventDetail(input.context, input.params.id, createReader(input));
    },
  }),
  defineRoute({
    operationId: 'leaveMeetup',
    summary: 'Leave a meetup and its chat; idempotent',
    method: 'post',
    path: '/events/:id/leave',
    access: 'member',
    params: idParamsSchema,
    result: eventDetailSchema,
    handle: async (input) => {
      await leaveMeetup(input.context, { eventId: input.params.id, userId: input.viewer.id });
      return getEventDetail(input.context, input.params.id, createReader(input));
    },
  }),
  defineRoute({
    operationId: 'listAttendees',
    summary: 'Attendees whom the caller may see: the host, then in join order',
    method: 'get',
    path: '/events/:id/attendees',
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(attendeeSchema),
    handle: ({ context, params, query, viewer }) =>
      listAttendees(context.database, { eventId: params.id, viewerId: viewer.id }, query),
  }),
  defineRoute({
    operationId: 'removeAttendee',
    summary: 'Remove an attendee, who cannot rejoin; host only, idempotent',
    method: 'delete',
    path: '/events/:id/attendees/:userId',
    access: 'member',
    params: attendeeParamsSchema,
    handle: ({ context, params, viewer }) =>
      removeAttendee(context, { eventId: params.id, userId: params.userId }, viewer.id),
  }),
  defineRoute({
    operationId: 'listLinkedMeetups',
    summary: 'Upcoming meetups of people who go to a listed event together',
    method: 'get',
    path: '/events/:id/meetups',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(eventCardSchema),
    handle: (input) =>
      listLinkedMeetups(input.context.database, input.params.id, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'listMyEvents',
    summary: 'Meetups that the caller hosts, goes to or went to',
    method: 'get',
    path: '/me/events',
    access: 'member',
    query: myEventsQuerySchema,
    result: createPageSchema(eventCardSchema),
    handle: (input) =>
      listMyEvents(input.context.database, input.viewer.id, input.query, createReader(input)),
  }),
];
