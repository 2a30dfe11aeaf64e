import { z } from 'zod';
import { instantSchema } from '../../http/schemas.ts';

export const priceHistorySchema = z
  .object({
    points: z.array(z.object({ recordedAt: instantSchema, minPriceKurus: z.int().nullable() })).meta({
      description:
        'Changes of the lowest price in the last 30 days, oldest first; null while nothing was on sale.',
    }),
    lowestInDays: z.int().nullable().meta({
      description:
        'Days for which the price has not been lower than now; null unless it has been higher in them.',
    }),
  })
  .meta({ id: 'PriceHistory' });

export type PriceHistory = z.infer<typeof priceHistorySchema>;
