import type { Bounds } from '../api/generated';

export interface Point {
  lat: number;
  lng: number;
}

/** A north-up Web Mercator camera. `zoom` is for 512-point tiles, as in Mapbox. */
export interface MapCamera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points to the right of and below the centre of the map. */
export interface Offset {
  x: number;
  y: number;
}

export type Viewport = Bounds & { zoom: number };

export const MIN_ZOOM = 3;
/** The server returns only pins at this zoom. */
export const MAX_ZOOM = 18;

const TILE_SIZE = 512;
const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Web Mercator y, scaled to degrees of longitude. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

export function getOffset(camera: MapCamera, point: Point): Offset {
  const scale = getPointsPerDegree(camera.zoom);
  return {
    x: (point.lng - camera.lng) * scale,
    y: (projectLatitude(camera.lat) - projectLatitude(point.lat)) * scale,
  };
}

export function getPointAtOffset(camera: MapCamera, { x, y }: Offset): Point {
  const scale = getPointsPerDegree(camera.zoom);
  return { lat: unprojectLatitude(projectLatitude(camera.lat) - y / scale), lng: camera.lng + x / scale };
}

/** Six decimals, about 10 cm, so that floating-point noise does not count as movement. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

export function roundCamera({ lat, lng, zoom }: MapCamera): MapCamera {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng), zoom: Number(zoom.toFixed(2)) };
}

export function getViewport(camera: MapCamera, { width, height }: Size): Viewport {
  const northWest = getPointAtOffset(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getPointAtOffset(camera, { x: width / 2, y: height / 2 });
  const clampLongitude = (lng: number): number => roundDegrees(Math.min(180, Math.max(-180, lng)));
  return {
    west: clampLongitude(northWest.lng),
    south: roundDegrees(southEast.lat),
    east: clampLongitude(southEast.lng),
    north: roundDegrees(northWest.lat),
    zoom: camera.zoom,
  };
}

/** The closest camera that shows all of `bounds` in an area of `size`. */
export function fitCameraToBounds({ west, south, east, north }: Bounds, size: Size): MapCamera {
  const [southY, northY] = [projectLatitude(south), projectLatitude(north)];
  const scale = Math.min(size.width / (east - west), size.height / (northY - southY));
  return {
    lat: unprojectLatitude((southY + northY) / 2),
    lng: (west + east) / 2,
    zoom: clampZoom(Math.log2(scale / getPointsPerDegree(0))),
  };
}

/** Great-circle distance, by the spherical law of cosines. */
export function getDistanceMeters(from: Point, to: Point): number {
  const [fromLat, toLat] = [from.lat * RADIANS_PER_DEGREE, to.lat * RADIANS_PER_DEGREE];
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) +
    Math.cos(fromLat) * Math.cos(toLat) * Math.cos((to.lng - from.lng) * RADIANS_PER_DEGREE);
  return EARTH_RADIUS_METERS * Math.acos(Math.min(1, cosine));
}

export function isWithinBounds({ lat, lng }: Point, { west, south, east, north }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
