import { z } from 'zod';
import { pageQueryShape } from '../../http/pagination.ts';
import {
  createTextSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  userSummarySchema,
} from '../../http/schemas.ts';
import { MEETUP_CATEGORIES } from '../../vocabulary.ts';
import { MEETUP_LIMITS } from './meetupRules.ts';

const { title, description, venueName, address, capacity } = MEETUP_LIMITS;
const CAPACITY_MESSAGE = `Capacity must be ${capacity.min}–${capacity.max}`;

const instantInputSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const editableFieldsSchema = z.strictObject({
  title: createTextSchema(title.min, title.max),
  category: z.enum(MEETUP_CATEGORIES).meta({ id: 'MeetupCategory' }),
  description: createTextSchema(description.min, description.max).nullish(),
  venueName: createTextSchema(venueName.min, venueName.max),
  address: createTextSchema(address.min, address.max).nullish(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  startsAt: instantInputSchema,
  endsAt: instantInputSchema.nullish(),
  capacity: z.int(CAPACITY_MESSAGE).min(capacity.min, CAPACITY_MESSAGE).max(capacity.max, CAPACITY_MESSAGE),
  imageId: z.uuid().nullish().meta({ description: 'From POST /images; null means no photo.' }),
});

export const newMeetupSchema = editableFieldsSchema
  .extend({
    id: z.uuid().optional().meta({ description: 'Client-generated. Repeating it updates the same meetup.' }),
    listedEventId: z.uuid().nullish().meta({ description: 'The listed event that the attendees go to.' }),
    imageEventId: z.uuid().optional().meta({
      description: "A listed event or the caller's own meetup whose image is used when imageId is omitted.",
    }),
  })
  .meta({ id: 'NewMeetup' });

export const meetupChangesSchema = editableFieldsSchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng must be sent together')
  .meta({ id: 'MeetupChanges' });

export const attendeeSchema = z
  .object({ ...userSummarySchema.shape, isHost: z.boolean(), joinedAt: instantSchema })
  .meta({ id: 'Attendee' });

/** `userId` is lower-cased because it is compared with ids from the database. */
export const attendeeParamsSchema = z.object({ id: z.uuid(), userId: z.uuid().toLowerCase() });

export const myEventsQuerySchema = z.strictObject({
  ...pageQueryShape,
  role: z.enum(['hosting', 'going', 'past']).meta({
    id: 'MyEventsRole',
    description: '`going` excludes hosted meetups; `past` has ended and cancelled ones, latest first.',
  }),
});

export type NewMeetup = z.infer<typeof newMeetupSchema>;
export type MeetupChanges = z.infer<typeof meetupChangesSchema>;
export type Attendee = z.infer<typeof attendeeSchema>;
export type MyEventsQuery = z.infer<typeof myEventsQuerySchema>;
