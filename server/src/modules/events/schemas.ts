import { z } from 'zod';
import { ATTENDANCE_STATES } from '../../db/schema/attendances.ts';
import { hidingCauseSchema, instantSchema, languageSchema, userSummarySchema } from '../../http/schemas.ts';
import { AVAILABILITIES, FEE_STATUSES, SALE_NOTICES, SITE_IDS } from '../../vocabulary.ts';
import { eventCardSchema } from './eventCard.ts';

const offerSchema = z
  .object({
    siteId: z.enum(SITE_IDS),
    siteName: z.string(),
    url: z.string(),
    priceMinKurus: z.int().nullable(),
    priceMaxKurus: z.int().nullable(),
    tiers: z.array(z.object({ name: z.string(), priceKurus: z.int(), isSoldOut: z.boolean() })),
    feeStatus: z.enum(FEE_STATUSES),
    availability: z.enum(AVAILABILITIES),
    saleNotice: z.enum(SALE_NOTICES).nullable(),
    fetchedAt: instantSchema,
    isCheapest: z.boolean(),
  })
  .meta({ id: 'Offer' });

export const artistSchema = z
  .object({ id: z.uuid(), name: z.string(), imageUrl: z.string().nullable(), followerCount: z.int() })
  .meta({ id: 'Artist' });

export const eventDetailSchema = z
  .object({
    ...eventCardSchema.shape,
    description: z.string().nullable(),
    descriptionLanguage: languageSchema.nullable(),
    imageUrls: z.array(z.string()),
    address: z.string().nullable(),
    district: z.string().nullable(),
    isLocationApproximate: z.boolean(),
    shareUrl: z.string(),
    offers: z.array(offerSchema).meta({ description: 'Cheapest first, sold out last.' }),
    artists: z.array(artistSchema),
    host: userSummarySchema.nullable(),
    hiddenBy: hidingCauseSchema.nullable(),
    attendanceState: z.enum(ATTENDANCE_STATES).nullable().meta({ description: "The caller's own state." }),
  })
  .meta({ id: 'EventDetail' });

export type Offer = z.infer<typeof offerSchema>;
export type Artist = z.infer<typeof artistSchema>;
export type EventDetail = z.infer<typeof eventDetailSchema>;
