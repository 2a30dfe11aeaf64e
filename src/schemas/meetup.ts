import { z } from 'zod';
import { findScheduleViolation, MEETUP_LIMITS } from '../../server/src/modules/meetups/meetupRules';
import type { EventDetail } from '../api/generated';
import { MEETUP_CATEGORIES } from '../constants/categories';
import { i18n } from '../i18n/i18n';
import { isLengthBetween } from './textLimits';

export { findScheduleViolation, MEETUP_LIMITS };

function createTextSchema(field: 'title' | 'description' | 'venueName'): z.ZodString {
  const { min, max } = MEETUP_LIMITS[field];
  return z
    .string()
    .trim()
    .refine((text) => isLengthBetween(text, min, max), {
      error: () => i18n.t(`meetups.rules.${field}`, { min, max }),
    });
}

/** NaN unless `text` is a whole number. */
export function parseCapacity(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

const locationSchema = z.object({ lat: z.number(), lng: z.number(), address: z.string().nullable() });

const fieldsSchema = z.object({
  /** `id` is set only for a photo uploaded in this form. */
  photo: z.object({ id: z.string().optional(), url: z.string() }).nullable(),
  title: createTextSchema('title'),
  category: z.enum(MEETUP_CATEGORIES),
  location: locationSchema
    .nullable()
    .refine((location) => location !== null, { error: () => i18n.t('meetups.rules.locationRequired') }),
  venueName: createTextSchema('venueName'),
  startsAt: z.date(),
  endsAt: z.date().nullable(),
  capacity: z
    .string()
    .refine(
      (text) =>
        parseCapacity(text) >= MEETUP_LIMITS.capacity.min &&
        parseCapacity(text) <= MEETUP_LIMITS.capacity.max,
      { error: () => i18n.t('meetups.rules.capacity', MEETUP_LIMITS.capacity) },
    ),
  description: createTextSchema('description'),
});

export type MeetupFormValues = z.input<typeof fieldsSchema>;
export type ValidMeetupValues = z.output<typeof fieldsSchema>;

/** `savedMeetup` is the meetup being edited. */
export function createMeetupSchema(savedMeetup?: EventDetail): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const violation = findScheduleViolation(
      values,
      new Date(),
      savedMeetup && new Date(savedMeetup.startsAt),
    );
    if (violation) {
      const message = i18n.t(`meetups.rules.${violation.rule}`, MEETUP_LIMITS);
      context.addIssue({ code: 'custom', path: [violation.field], message });
    }
    if (savedMeetup && parseCapacity(values.capacity) < savedMeetup.attendeeCount) {
      context.addIssue({
        code: 'custom',
        path: ['capacity'],
        message: i18n.t('errors.capacity_below_attendee_count'),
      });
    }
  });
}
