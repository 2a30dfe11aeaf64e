import { and } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { mapEventCard, type Reader } from '../events/eventCard.ts';
import { matchesEventFilters } from '../events/eventFilters.ts';
import { createGrid, MAX_ZOOM } from './grid.ts';
import { mergeOverlappingCells, type Cell } from './mergeOverlappingCells.ts';
import {
  isWithinBounds,
  selectCells,
  selectCheapestEvents,
  selectNearbyEvents,
  type PinRow,
} from './repository.ts';
import {
  nearbyCursorSchema,
  type Marker,
  type MarkerQuery,
  type NearbyEvent,
  type NearbyQuery,
  type Pin,
} from './schemas.ts';

/** About 20 m: the halls of one building share a pin. */
const MAX_PIN_EXTENT_DEGREES = 0.0002;
/** Six decimals, about 10 cm, keep 80 markers under 20 kB. */
const COORDINATE_SCALE = 1e6;

export async function listMarkers(executor: Executor, query: MarkerQuery, reader: Reader): Promise<Marker[]> {
  const condition = matchesEventFilters(query, reader);
  const grid = createGrid(query, query.zoom);
  const cells = mergeOverlappingCells(
    await selectCells(executor, condition, grid, query),
    grid.cellSize,
  ).filter((cell) => cell.inViewCount > 0);

  const pinCells = cells.filter((cell) => grid.zoom === MAX_ZOOM || isSinglePlace(cell));
  const pinRows = await selectCheapestEvents(executor, condition, pinCells);
  const pinsByCell = new Map(pinRows.map((row) => [pinCells[row.boundsIndex], mapPin(row)]));
  return cells.map((cell) => mapMarker(cell, pinsByCell.get(cell) ?? null));
}

function isSinglePlace({ west, south, east, north }: Cell): boolean {
  return Math.max(east - west, north - south) <= MAX_PIN_EXTENT_DEGREES;
}

function mapPin({ category, minPriceKurus, isSoldOut, attendeeCount, capacity }: PinRow): Pin {
  return {
    category,
    minPriceKurus,
    ...(isSoldOut && { isSoldOut }),
    ...(capacity !== null && { attendeeCount, capacity }),
  };
}

/** Rounds to the nearest step, then one step further if that moved against `direction`. */
function roundCoordinate(degrees: number, direction: -1 | 0 | 1 = 0): number {
  const stepCount = Math.round(degrees * COORDINATE_SCALE);
  const isAgainstDirection = Math.sign(degrees - stepCount / COORDINATE_SCALE) === direction;
  return (stepCount + (isAgainstDirection ? direction : 0)) / COORDINATE_SCALE;
}

/** Bounds round outwards, so that `/events/nearby` finds every event of the marker within them. */
function mapMarker(cell: Cell, pin: Pin | null): Marker {
  return {
    lat: roundCoordinate(cell.lat),
    lng: roundCoordinate(cell.lng),
    eventCount: cell.inViewCount,
    bounds: {
      west: roundCoordinate(cell.west, -1),
      south: roundCoordinate(cell.south, -1),
      east: roundCoordinate(cell.east, 1),
      north: roundCoordinate(cell.north, 1),
    },
    pin,
  };
}

export async function listNearbyEvents(
  executor: Executor,
  query: NearbyQuery,
  reader: Reader,
): Promise<Page<NearbyEvent>> {
  const { lat = (query.south + query.north) / 2, lng = (query.west + query.east) / 2 } = query;
  const rows = await selectNearbyEvents(
    executor,
    and(matchesEventFilters(query, reader), isWithinBounds(query)),
    { lat, lng },
    decodeCursor(query.cursor, nearbyCursorSchema),
    query.limit + 1,
  );
  return createPage(
    rows,
    query.limit,
    (row) => [row.distanceMeters, row.startsAt, row.id],
    (row) => ({
      ...mapEventCard(row, reader),
      distanceMeters: row.distanceMeters,
      isLocationApproximate: row.isLocationApproximate,
    }),
  );
}
