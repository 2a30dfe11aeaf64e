import isPointInPolygon from 'point-in-polygon';
import { normalizeText } from '../../text/normalizeText.ts';
import { findNearest, type Point } from './geometry.ts';
import { BORDER, DISTRICTS, LOCALITIES } from './placeData.ts';

const referencePoints = [...DISTRICTS.map((row) => ({ ...row, district: row.name })), ...LOCALITIES];

/**
 * The province and district of the known place nearest to `point`, or null outside Türkiye.
 * There are no province polygons, so a point close to a boundary can resolve to the other side.
 */
export function resolveLocation(point: Point): { cityId: number; district: string } | null {
  const nearest = isPointInPolygon([point.lng, point.lat], BORDER) && findNearest(referencePoints, point);
  return nearest ? { cityId: nearest.cityId, district: nearest.district } : null;
}

/**
 * The district of `cityId` that `text` (a district name, an address or a venue name) mentions.
 * The last mention wins, because Turkish addresses end with the district and the province.
 */
export function findDistrict(cityId: number, text: string): ({ name: string } & Point) | undefined {
  const paddedText = ` ${normalizeText(text)} `;
  const [lastMention] = DISTRICTS.filter((district) => district.cityId === cityId)
    .map((district) => ({ district, index: paddedText.lastIndexOf(` ${normalizeText(district.name)} `) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => second.index - first.index);
  if (!lastMention) return undefined;
  const { name, lat, lng } = lastMention.district;
  return { name, lat, lng };
}
