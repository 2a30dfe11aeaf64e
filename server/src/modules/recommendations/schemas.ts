import { z } from 'zod';
import { categorySchema, createRepeatableSchema } from '../../http/schemas.ts';
import { eventCardSchema } from '../events/eventCard.ts';
import { cityNameSchema } from '../places/cities.ts';

export const recommendationQuerySchema = z.strictObject({
  interest: createRepeatableSchema(categorySchema).optional(),
  homeCity: cityNameSchema.optional(),
});

export const recommendationSchema = z
  .object({
    ...eventCardSchema.shape,
    score: z.number(),
    reason: z
      .enum(['artist', 'interest', 'city', 'soon'])
      .meta({ description: 'The largest bonus in the score, or `soon` if it has none.' }),
  })
  .meta({ id: 'Recommendation' });

export type RecommendationQuery = z.infer<typeof recommendationQuerySchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
