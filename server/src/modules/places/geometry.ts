export const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  lat: number;
  lng: number;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Point, to: Point): number {
  const getHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = getHaversine(to.lat - from.lat) + latitudeScale * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function findNearest<Candidate extends Point>(
  candidates: Candidate[],
  origin: Point,
): Candidate | undefined {
  let nearest: Candidate | undefined;
  let shortestDistance = Infinity;
  for (const candidate of candidates) {
    const distance = getDistanceMeters(origin, candidate);
    if (distance < shortestDistance) [nearest, shortestDistance] = [candidate, distance];
  }
  return nearest;
}
