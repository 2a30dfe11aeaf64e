import { z } from 'zod';
import { instantSchema, userSummarySchema } from '../../http/schemas.ts';

export const blockParamsSchema = z.object({ userId: z.uuid().toLowerCase() });

export const blockedUserSchema = z
  .object({ ...userSummarySchema.shape, blockedAt: instantSchema })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockRevisionSchema = z
  .object({
    revision: z.string().meta({ description: 'Opaque. When it differs, cached content must be discarded.' }),
  })
  .meta({ id: 'BlockRevision' });
