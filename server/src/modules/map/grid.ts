import { RADIANS_PER_DEGREE } from '../places/geometry.ts';
import type { Bounds } from './schemas.ts';

const MAX_MARKER_COUNT = 80;
/** The app's closest zoom. Nothing splits beyond it, so every marker there is a pin. */
export const MAX_ZOOM = 18;

const TILE_SIZE_POINTS = 512;
const CELL_SIZE_POINTS = 84;
const ZOOM_STEP = 0.5;
const MAX_MERCATOR_LATITUDE = 85;
/** A cell's marker depends on cells up to two away (see `mergeOverlappingCells`). */
const MARGIN_CELL_COUNT = 2;

/** Square cells on the Web Mercator plane, anchored at (0, 0) so that panning does not move them. */
export interface Grid {
  zoom: number;
  /** In degrees of longitude. */
  cellSize: number;
  /** The viewport widened to whole cells, plus the margin. */
  bounds: Bounds;
}

/** Web Mercator y, scaled to degrees of longitude. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getCellSize(zoom: number): number {
  return (360 * CELL_SIZE_POINTS) / (TILE_SIZE_POINTS * 2 ** zoom);
}

/** The finest grid, up to `requestedZoom`, of which a viewport of this size touches at most 80 cells. */
export function createGrid(viewport: Bounds, requestedZoom: number): Grid {
  const [southY, northY] = [projectLatitude(viewport.south), projectLatitude(viewport.north)];
  // The worst case over all positions, so that the grid depends only on the viewport's size.
  const countCells = (size: number): number =>
    (Math.ceil((viewport.east - viewport.west) / size) + 1) * (Math.ceil((northY - southY) / size) + 1);

  let zoom = Math.min(MAX_ZOOM, Math.floor(requestedZoom / ZOOM_STEP) * ZOOM_STEP);
  while (countCells(getCellSize(zoom)) > MAX_MARKER_COUNT) zoom -= ZOOM_STEP;

  const cellSize = getCellSize(zoom);
  const getLowerEdge = (value: number): number =>
    (Math.floor(value / cellSize) - MARGIN_CELL_COUNT) * cellSize;
  const getUpperEdge = (value: number): number =>
    (Math.floor(value / cellSize) + 1 + MARGIN_CELL_COUNT) * cellSize;
  return {
    zoom,
    cellSize,
    bounds: {
      west: getLowerEdge(viewport.west),
      south: unprojectLatitude(getLowerEdge(southY)),
      east: getUpperEdge(viewport.east),
      north: unprojectLatitude(getUpperEdge(northY)),
    },
  };
}
