import { z } from 'zod';
import {
  categorySchema,
  createTextSchema,
  hidingCauseSchema,
  instantSchema,
  languageSchema,
} from '../../http/schemas.ts';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../../text/textLimits.ts';
import { CATEGORIES } from '../../vocabulary.ts';
import { cityNameSchema } from '../places/cities.ts';

const notificationSettingsShape = {
  notifyMessages: z.boolean(),
  notifyJoins: z.boolean(),
  notifyArtists: z.boolean(),
  notifyPriceAlerts: z.boolean(),
};

export const userSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().nullable(),
    isProfileComplete: z.boolean().meta({ description: 'displayName is set and the terms are accepted.' }),
    avatarUrl: z.string().nullable(),
    language: languageSchema,
    homeCity: z.string().nullable().meta({ description: "The province's Turkish name." }),
    interests: z.array(categorySchema),
    isModerator: z.boolean(),
    hiddenBy: hidingCauseSchema
      .nullable()
      .meta({ description: 'When set, others see neither the user nor their content.' }),
    ...notificationSettingsShape,
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;

const displayNameSchema = z
  .string()
  .normalize('NFC')
  .overwrite((name) => name.replace(/[\p{Control}\p{Bidi_Control}\s]+/gu, ' '))
  .pipe(
    createTextSchema(MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH).refine(
      (name) => /[\p{Letter}\p{Number}]/u.test(name),
      'must contain a letter or a digit',
    ),
  )
  .meta({ description: '2–30 characters after whitespace is collapsed.' });

export const userChangesSchema = z
  .strictObject({
    displayName: displayNameSchema,
    termsAccepted: z.literal(true),
    avatarImageId: z.uuid().nullable().meta({ description: 'An id from POST /images; null removes it.' }),
    language: languageSchema,
    homeCity: cityNameSchema.nullable(),
    interests: z.array(categorySchema).min(1).max(CATEGORIES.length),
    ...notificationSettingsShape,
    pushToken: createTextSchema(1, 512).nullable().meta({ description: 'Stored on the calling session.' }),
  })
  .partial()
  .meta({ id: 'UserChanges' });
export type UserChanges = z.infer<typeof userChangesSchema>;
