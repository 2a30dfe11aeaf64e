import { z } from 'zod';
import { pageQueryShape } from '../../http/pagination.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { MAX_QUERY_LENGTH } from '../../text/textLimits.ts';
import { cityNameSchema } from './cities.ts';

export const citySchema = z
  .object({
    name: z.string().meta({ description: 'The Turkish name, which other routes take and store.' }),
    label: z.string().meta({ description: 'In the language of the request.' }),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'City' });

export const placeSchema = z
  .object({
    kind: z.enum(['city', 'district', 'neighbourhood', 'venue']),
    name: z.string(),
    district: z.string().nullable().meta({ description: 'Of a neighbourhood or a venue.' }),
    city: z.string().meta({ description: 'In the language of the request.' }),
    address: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    isApproximate: z.boolean().meta({ description: 'The point is the centre of the district or city.' }),
  })
  .meta({ id: 'Place' });

export const placeQuerySchema = z.strictObject({
  q: createTextSchema(0, MAX_QUERY_LENGTH),
  city: cityNameSchema.optional().meta({ description: 'Ranks places in this city above their namesakes.' }),
  limit: pageQueryShape.limit,
});

export type CityOption = z.infer<typeof citySchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceQuery = z.infer<typeof placeQuerySchema>;
