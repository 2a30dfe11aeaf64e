import type { Bounds, City, Place } from '../api/generated';

export const DEFAULT_CITY: City = { name: 'İstanbul', label: 'İstanbul', lat: 41.03, lng: 28.985 };
export const TURKIYE_BOUNDS: Bounds = { west: 25.6, south: 35.8, east: 44.9, north: 42.2 };

export const PLACE_ZOOMS: Record<Place['kind'], number> = {
  city: 10.5,
  district: 12.5,
  neighbourhood: 13.5,
  venue: 15,
};
export const USER_LOCATION_ZOOM = 12;
export const CAMERA_ANIMATION_MS = 450;

/** A pin moved within this distance keeps its place's name and address. */
export const SAME_PLACE_RADIUS_METERS = 200;
