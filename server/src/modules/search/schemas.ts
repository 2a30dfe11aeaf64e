import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { MAX_QUERY_LENGTH } from '../../text/textLimits.ts';
import { eventCardSchema } from '../events/eventCard.ts';
import { artistSchema } from '../events/schemas.ts';

export const searchQuerySchema = createTextSchema(0, MAX_QUERY_LENGTH);

const venueSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    district: z.string().nullable(),
    city: z.string().meta({ description: 'In the language of the request.' }),
  })
  .meta({ id: 'Venue' });

export const searchResultsSchema = createPageSchema(eventCardSchema)
  .extend({
    artists: z.array(artistSchema).meta({ description: 'Empty after the first page.' }),
    venues: z.array(venueSchema).meta({ description: 'Empty after the first page.' }),
  })
  .meta({ id: 'SearchResults' });

export type SearchResults = z.infer<typeof searchResultsSchema>;
