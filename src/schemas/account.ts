import { z } from 'zod';
import { i18n } from '../i18n/i18n';
import { isLengthBetween, MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from './textLimits';

const displayNameSchema = z
  .string()
  .normalize('NFC')
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .refine((name) => isLengthBetween(name, MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH), {
    error: () => i18n.t('account.displayName.invalidLength'),
  })
  .regex(/[\p{L}\p{N}]/u, { error: () => i18n.t('account.displayName.missingLetter') });

export const firstSignInSchema = z.object({
  displayName: displayNameSchema,
  hasAcceptedTerms: z.boolean().refine(Boolean, { error: () => i18n.t('account.firstSignIn.termsRequired') }),
});

export const profileSchema = z.object({
  displayName: displayNameSchema,
  /** `id` is set only for a photo uploaded in this form. */
  avatar: z.object({ id: z.string().optional(), url: z.string() }).nullable(),
});
