import { z } from 'zod';
import { instantCursorSchema, pageQueryShape } from '../../http/pagination.ts';
import { categorySchema } from '../../http/schemas.ts';
import { eventCardSchema } from '../events/eventCard.ts';
import { eventFiltersSchema } from '../events/eventFilters.ts';

const latitudeSchema = z.coerce.number().min(-90).max(90);
const longitudeSchema = z.coerce.number().min(-180).max(180);
const BOUNDS_ORDER_MESSAGE = 'west must be <= east and south must be <= north';

const boundsSchema = z
  .object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })
  .meta({ id: 'Bounds' });

function isBoundsOrdered({ west, south, east, north }: Bounds): boolean {
  return west <= east && south <= north;
}

export const markerQuerySchema = eventFiltersSchema
  .safeExtend({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
    zoom: z.coerce.number().min(0).max(24).meta({ description: 'Zoom level for 512-point tiles.' }),
  })
  .refine(isBoundsOrdered, BOUNDS_ORDER_MESSAGE);

export const nearbyQuerySchema = eventFiltersSchema
  .safeExtend({
    ...pageQueryShape,
    west: longitudeSchema.default(-180),
    south: latitudeSchema.default(-90),
    east: longitudeSchema.default(180),
    north: latitudeSchema.default(90),
    lat: latitudeSchema.optional().meta({ description: 'The origin; defaults to the centre of the bounds.' }),
    lng: longitudeSchema.optional(),
  })
  .refine(isBoundsOrdered, BOUNDS_ORDER_MESSAGE)
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng must be sent together');

const pinSchema = z
  .object({
    category: categorySchema,
    minPriceKurus: z.int().nullable(),
    isSoldOut: z.literal(true).optional(),
    attendeeCount: z.int().optional(),
    capacity: z.int().optional(),
  })
  .meta({ id: 'Pin', description: 'The cheapest event of a marker. Only a meetup has the two counts.' });

export const markerSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    eventCount: z.int().meta({ description: 'Events of this marker that are inside the viewport.' }),
    bounds: boundsSchema,
    pin: pinSchema.nullable().meta({ description: 'Null for a cluster, which splits when zoomed into.' }),
  })
  .meta({ id: 'Marker' });

export const nearbyEventSchema = z
  .object({ ...eventCardSchema.shape, distanceMeters: z.int(), isLocationApproximate: z.boolean() })
  .meta({ id: 'NearbyEvent' });

export const nearbyCursorSchema = z.tuple([z.int32(), ...instantCursorSchema.def.items]);

export type Bounds = z.infer<typeof boundsSchema>;
export type MarkerQuery = z.infer<typeof markerQuerySchema>;
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
export type NearbyCursor = z.infer<typeof nearbyCursorSchema>;
export type Pin = z.infer<typeof pinSchema>;
export type Marker = z.infer<typeof markerSchema>;
export type NearbyEvent = z.infer<typeof nearbyEventSchema>;
