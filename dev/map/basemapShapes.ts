import {
  getOffset,
  getPointsPerDegree,
  projectLatitude,
  type MapCamera,
  type Offset,
  type Size,
} from '../../src/utils/geometry';
import labels from './labels.json';
import outlines from './outlines.json';

const CITY_LABEL_MAX_ZOOM = 9.5;
const LABEL_CHARACTER_WIDTH = 9;
const LABEL_GAP = { x: 24, y: 44 };

type LabelRow = [name: string, lat: number, lng: number, minZoom: number, russianName?: string];
type Line = Offset[];

interface PositionedLabel extends Offset {
  key: string;
  text: string;
  isCity: boolean;
}

/** `coordinates` alternates longitude and latitude. */
function projectLine(coordinates: number[]): Line {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[index * 2] ?? 0,
    y: projectLatitude(coordinates[index * 2 + 1] ?? 0),
  }));
}

const CITIES_FIRST = labels as LabelRow[];
const CITIES_LAST = [...CITIES_FIRST].sort(
  (first, second) => Number(first[3] === 0) - Number(second[3] === 0),
);

export const COASTLINE = outlines.coastline.map(projectLine);
export const BORDER = [projectLine(outlines.border)];
export const ROADS = outlines.roads.map(projectLine);

/** An SVG path in screen coordinates, without the points that cannot affect the visible area. */
export function createPath(lines: Line[], camera: MapCamera, { width, height }: Size): string {
  const scale = getPointsPerDegree(camera.zoom);
  const cameraY = projectLatitude(camera.lat);
  // Cohen–Sutherland outcode: one bit for each screen edge that the point lies beyond.
  const getOutcode = ({ x, y }: Offset): number =>
    Number(x < 0) | (Number(x > width) << 1) | (Number(y < 0) << 2) | (Number(y > height) << 3);

  return lines
    .map((line) => {
      const points = line.map(({ x, y }) => ({
        x: width / 2 + (x - camera.lng) * scale,
        y: height / 2 + (cameraY - y) * scale,
      }));
      const outcodes = points.map(getOutcode);
      if (outcodes.reduce((shared, outcode) => shared & outcode)) return '';
      const affectsView = (index: number): boolean =>
        !outcodes[index] ||
        outcodes[index] !== outcodes[index - 1] ||
        outcodes[index] !== outcodes[index + 1];
      const visiblePoints = points.filter((_, index) => affectsView(index));
      return `M${visiblePoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
    })
    .join('');
}

/** The names in view, leaving out each one that would overlap an earlier one. */
export function layoutLabels(camera: MapCamera, size: Size, language: string): PositionedLabel[] {
  const isCityView = camera.zoom >= CITY_LABEL_MAX_ZOOM;
  const positionedLabels: PositionedLabel[] = [];
  for (const [name, lat, lng, minZoom, russianName] of isCityView ? CITIES_LAST : CITIES_FIRST) {
    if (camera.zoom < minZoom) continue;
    const offset = getOffset(camera, { lat, lng });
    if (Math.abs(offset.x) > size.width / 2 + 60 || Math.abs(offset.y) > size.height / 2 + 10) continue;
    const text = (language === 'ru' && russianName ? russianName : name).replace(/i/g, 'İ').toUpperCase();
    const label = {
      key: `${name}${lat}`,
      text,
      isCity: minZoom === 0 && !isCityView,
      x: offset.x + size.width / 2,
      y: offset.y + size.height / 2,
    };
    const isOverlapping = positionedLabels.some(
      (other) =>
        Math.abs(other.y - label.y) < LABEL_GAP.y &&
        Math.abs(other.x - label.x) <
          ((other.text.length + text.length) * LABEL_CHARACTER_WIDTH) / 2 + LABEL_GAP.x,
    );
    if (!isOverlapping) positionedLabels.push(label);
  }
  return positionedLabels;
}

/** A slanted grid that suggests streets and shows movement where nothing else is in view. */
export function createStreetPath(camera: MapCamera, { width, height }: Size): string {
  const scale = getPointsPerDegree(camera.zoom);
  const spacing = scale / 2 ** Math.ceil(camera.zoom - 5.5);
  const createLines = (origin: number, length: number, crossLength: number, slope: number): number[][] => {
    const overhang = Math.abs(slope) * crossLength;
    const firstIndex = Math.floor((origin - overhang) / spacing);
    return Array.from({ length: Math.ceil((length + 2 * overhang) / spacing) + 1 }, (_, index) => {
      const lineIndex = firstIndex + index;
      const start = (lineIndex + 0.3 * Math.sin(lineIndex * 2.4)) * spacing - origin;
      return [start, start + slope * crossLength];
    });
  };
  const slope = 0.3;
  const left = camera.lng * scale - width / 2;
  const top = -projectLatitude(camera.lat) * scale - height / 2;
  return [
    ...createLines(left - slope * top, width, height, slope).map(
      ([start, end]) => `M${start} 0L${end} ${height}`,
    ),
    ...createLines(top + slope * left, height, width, -slope).map(
      ([start, end]) => `M0 ${start}L${width} ${end}`,
    ),
  ].join('');
}
